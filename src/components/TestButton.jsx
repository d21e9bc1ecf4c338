import { useTranslation } from 'react-i18next';
import { useAlertSummary } from '../hooks/useAlertSummary';
import { useFeedback } from '../hooks/useFeedback';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';

/** Calls `playTest`, which resolves to a settled alert, and shows the result. */
export function TestButton({ playTest }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const summarizeAlert = useAlertSummary();
  const [startTest, isTesting] = useTask(async () =>
    showMessage(summarizeAlert(await playTest())),
  );
  return (
    <Button
      icon="vibrate"
      label={t('common.test')}
      isBusy={isTesting}
      onPress={startTest}
    />
  );
}
