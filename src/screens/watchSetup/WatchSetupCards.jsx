import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { DetailText } from '../../components/Text';
import { useStore } from '../../hooks/useRuntime';
import { ConnectionCard } from './ConnectionCard';
import { InstallCard } from './InstallCard';

const SUGGESTED_DELAY_SEC = 2;

function DoubleVibrationCard() {
  const { t } = useTranslation();
  const delaySec = useStore(state => state.settings.delaySec);
  const updateSettings = useStore(state => state.updateSettings);
  return (
    <Card title={t('watchSetup.doubleVibration.title')}>
      <CardContent>
        <DetailText>{t('watchSetup.doubleVibration.message')}</DetailText>
      </CardContent>
      <SwitchRow
        title={t('watchSetup.doubleVibration.delayTitle', {
          seconds: delaySec || SUGGESTED_DELAY_SEC,
        })}
        subtitle={t('watchSetup.doubleVibration.delaySubtitle')}
        isOn={delaySec > 0}
        onChange={isOn =>
          updateSettings({ delaySec: isOn ? SUGGESTED_DELAY_SEC : 0 })
        }
      />
    </Card>
  );
}

export function WatchSetupCards() {
  return (
    <>
      <InstallCard />
      <ConnectionCard />
      <DoubleVibrationCard />
    </>
  );
}
