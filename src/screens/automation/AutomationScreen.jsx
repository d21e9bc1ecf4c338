import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StepList } from '../../components/StepList';
import { useAlertSummary } from '../../hooks/useAlertSummary';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { AccessCard } from './AccessCard';
import { CommandsCard } from './CommandsCard';

const TASKER_STEPS = ['addStep', 'actionStep', 'extrasStep', 'targetStep'];

function RefusalBanner() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDayFormat();
  const refusal = useStore(state => state.automation.lastRefusal);
  if (refusal === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t(`automation.refusals.${refusal.cause}`)}
      message={t('automation.lastRefusal', {
        action: refusal.action,
        time: formatDayAndTime(refusal.at),
      })}
    />
  );
}

function TestCommandButton() {
  const { t } = useTranslation();
  const { automation } = useServices();
  const { showMessage } = useFeedback();
  const summarizeAlert = useAlertSummary();
  const [sendTest, isSending] = useTask(async () => {
    const result = await automation.sendTestCommand();
    if (result === null) {
      showMessage(t('automation.test.notReceived'));
    } else if (result.refusalCause) {
      showMessage(
        t('automation.test.refused', {
          cause: t(`automation.refusals.${result.refusalCause}`),
        }),
      );
    } else {
      showMessage(
        t('automation.test.received', { result: summarizeAlert(result.alert) }),
      );
    }
  });
  return (
    <Button
      icon="send"
      label={t('automation.test.button')}
      isBusy={isSending}
      onPress={sendTest}
    />
  );
}

export function AutomationScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<StackHeader title={t('automation.title')} />}
      footer={<TestCommandButton />}
    >
      <RefusalBanner />
      <AccessCard />
      <CommandsCard />
      <Card title={t('automation.tasker.title')}>
        <CardContent>
          <StepList
            steps={TASKER_STEPS.map(step => t(`automation.tasker.${step}`))}
          />
        </CardContent>
      </Card>
    </ScrollScreen>
  );
}
