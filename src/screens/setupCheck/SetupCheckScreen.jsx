import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHasWatch, useServices } from '../../hooks/useRuntime';
import { useSetupChecks } from '../../hooks/useSetupChecks';
import { useTask } from '../../hooks/useTask';
import { CheckRow } from './CheckRow';
import { HelpCard } from './HelpCard';
import { TestReportSheet } from './TestReportSheet';

function SummaryBanner({ failingChecks }) {
  const { t } = useTranslation();
  return failingChecks.length === 0 ? (
    <Banner
      tone="success"
      title={t('setupCheck.ready')}
      message={t('setupCheck.readyMessage')}
    />
  ) : (
    <Banner
      tone="warning"
      title={t('setupCheck.problems', { count: failingChecks.length })}
      message={t(`setupCheck.checks.${failingChecks[0].id}.consequence`)}
    />
  );
}

export function SetupCheckScreen({ navigation }) {
  const { t } = useTranslation();
  const { setupCheck } = useServices();
  const { checks, failingChecks } = useSetupChecks();
  const hasWatch = useHasWatch();
  const [report, setReport] = useState(null);
  const [sendTest, isSending] = useTask(async () =>
    setReport(await setupCheck.sendTestNotification()),
  );

  function renderChecks(device) {
    return checks
      .filter(check => check.device === device)
      .map(check => <CheckRow key={check.id} check={check} />);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('setupCheck.title')} />}
      footer={
        <Button
          icon="vibrate"
          label={t('setupCheck.sendTest')}
          isBusy={isSending}
          onPress={sendTest}
        />
      }
    >
      <SummaryBanner failingChecks={failingChecks} />
      <Card title={t('targets.phone.label')}>{renderChecks('phone')}</Card>
      <Card title={t('targets.watch.label')}>
        {renderChecks('watch')}
        {!hasWatch && (
          <Row
            leading={<Icon name="watch" size={24} />}
            title={t('setupCheck.noWatch')}
            subtitle={t('watchSetup.title')}
            onPress={() => navigation.navigate('WatchSetup')}
          />
        )}
      </Card>
      <HelpCard />
      {report && (
        <TestReportSheet report={report} onClose={() => setReport(null)} />
      )}
    </ScrollScreen>
  );
}
