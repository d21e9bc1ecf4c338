import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { ScrollScreen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { TabHeader } from '../../components/TabHeader';
import {
  useIsAdvancedMode,
  useIsPremium,
  useStore,
} from '../../hooks/useRuntime';
import { FeaturesCard } from './FeaturesCard';
import { PatternsCard } from './PatternsCard';

function AdvancedModeCard() {
  const { t } = useTranslation();
  const isAdvancedMode = useIsAdvancedMode();
  const updateSettings = useStore(state => state.updateSettings);
  const AdvancedModeRow = useIsPremium() ? SwitchRow : LockedRow;
  return (
    <Card>
      <AdvancedModeRow
        icon="tune-vertical"
        title={t('advancedMode.title')}
        subtitle={t('advancedMode.subtitle')}
        isOn={isAdvancedMode}
        onChange={advancedMode => updateSettings({ advancedMode })}
      />
    </Card>
  );
}

export function CustomizeScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={
        <TabHeader
          title={t('customize.title')}
          subtitle={t('customize.subtitle')}
        />
      }
    >
      <PatternsCard />
      <FeaturesCard />
      <AdvancedModeCard />
    </ScrollScreen>
  );
}
