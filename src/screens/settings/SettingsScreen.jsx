import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useEffectiveState, useStore } from '../../hooks/useRuntime';
import { DisplayCard } from './DisplayCard';
import { QuietTimeCard } from './QuietTimeCard';
import { SetupSummaryCard } from './SetupSummaryCard';
import { VibrationCard } from './VibrationCard';
import { WatchAlertsCard } from './WatchAlertsCard';
import { WatchCard } from './WatchCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useEffectiveState(state => state.settings);
  const updateSettings = useStore(state => state.updateSettings);
  return (
    <ScrollScreen
      header={
        <TabHeader
          title={t('settings.title')}
          subtitle={t('settings.subtitle')}
        />
      }
    >
      <SetupSummaryCard />
      <QuietTimeCard settings={settings} onChange={updateSettings} />
      <VibrationCard settings={settings} onChange={updateSettings} />
      <WatchCard settings={settings} onChange={updateSettings} />
      <WatchAlertsCard settings={settings} onChange={updateSettings} />
      <DisplayCard settings={settings} onChange={updateSettings} />
      <Card>
        <Row
          icon="backup-restore"
          title={t('backup.title')}
          subtitle={t('backup.subtitle')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </ScrollScreen>
  );
}
