import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { Row } from '../../components/Row';
import { SliderField } from '../../components/SliderField';
import { SwitchRow } from '../../components/SwitchRow';
import {
  CHARGING_MODES,
  SCREEN_ON_MODES,
  SCREEN_TIMEOUT_SEC_RANGE,
} from '../../domain/schemas';
import { useConnectionState, useIsPremium } from '../../hooks/useRuntime';
import { ChoiceField } from './ChoiceField';

const INITIAL_SCREEN_TIMEOUT_SEC = 15;

export function WatchCard({ settings, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connectionState = useConnectionState();
  const TimeoutRow = useIsPremium() ? SwitchRow : LockedRow;
  const { wakeWatchScreen, watchScreenTimeoutSec: timeoutSec } = settings;
  const hasTimeout = wakeWatchScreen && timeoutSec !== null;
  const setTimeoutSec = watchScreenTimeoutSec =>
    onChange({ watchScreenTimeoutSec });
  const getModeLabel = mode => t(`settings.modes.${mode}`);

  return (
    <Card title={t('targets.watch.label')}>
      <Row
        title={t('watchSetup.title')}
        subtitle={t(`connection.${connectionState}.label`)}
        onPress={() => navigation.navigate('WatchSetup')}
      />
      <SwitchRow
        title={t('settings.wakeScreen')}
        isOn={wakeWatchScreen}
        onChange={isOn => onChange({ wakeWatchScreen: isOn })}
      />
      <TimeoutRow
        title={t('settings.screenTimeout.title')}
        subtitle={
          wakeWatchScreen
            ? t('settings.screenTimeout.subtitle')
            : t('settings.screenTimeout.needsWake')
        }
        disabled={!wakeWatchScreen}
        isOn={hasTimeout}
        onChange={isOn =>
          setTimeoutSec(isOn ? INITIAL_SCREEN_TIMEOUT_SEC : null)
        }
      />
      {hasTimeout && (
        <SliderField
          label={t('settings.screenTimeout.duration')}
          range={SCREEN_TIMEOUT_SEC_RANGE}
          step={5}
          value={timeoutSec}
          valueText={t('units.seconds', { value: timeoutSec })}
          onChange={setTimeoutSec}
        />
      )}
      <ChoiceField
        label={t('settings.screenOnMode')}
        options={SCREEN_ON_MODES}
        getOptionLabel={getModeLabel}
        value={settings.screenOnMode}
        onChange={screenOnMode => onChange({ screenOnMode })}
      />
      <ChoiceField
        label={t('settings.chargingMode')}
        options={CHARGING_MODES}
        getOptionLabel={getModeLabel}
        value={settings.chargingMode}
        onChange={chargingMode => onChange({ chargingMode })}
      />
    </Card>
  );
}
