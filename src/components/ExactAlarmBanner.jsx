import { useTranslation } from 'react-i18next';
import { useFeedback } from '../hooks/useFeedback';
import { useServices, useStore } from '../hooks/useRuntime';
import { Banner } from './Banner';

/** Asks for exact alarms while they are not allowed. `message` says what would be late. */
export function ExactAlarmBanner({ message }) {
  const { t } = useTranslation();
  const { power } = useServices();
  const { runTask } = useFeedback();
  const isAllowed = useStore(state => state.power.canScheduleExactAlarms);
  if (isAllowed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title={t('exactAlarms.title')}
      message={message}
      actionLabel={t('exactAlarms.allow')}
      onAction={() => runTask(power.openExactAlarmSettings)}
    />
  );
}
