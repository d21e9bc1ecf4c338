import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedbackContext } from '../hooks/useFeedback';
import { useServices } from '../hooks/useRuntime';
import { MessageBar } from './MessageBar';

/** Provides `useFeedback`. */
export function FeedbackProvider({ ConfirmDialog, children }) {
  const { t } = useTranslation();
  const { logger } = useServices();
  const [message, setMessage] = useState(null);
  const [confirmation, setConfirmation] = useState(null);

  const feedback = useMemo(() => {
    function showMessage(text, { onUndo } = {}) {
      setMessage(previous => ({ id: (previous?.id ?? 0) + 1, text, onUndo }));
    }

    async function runTask(task) {
      try {
        await task();
      } catch (error) {
        logger.logError('A task that the user started failed', error);
        showMessage(t('common.taskFailed'));
      }
    }

    return {
      showMessage,
      hideMessage: () => setMessage(null),
      runTask,
      requestConfirmation: setConfirmation,
    };
  }, [logger, t]);

  function handleConfirm() {
    setConfirmation(null);
    confirmation.onConfirm();
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      <MessageBar message={message} onDismiss={feedback.hideMessage} />
      {confirmation && (
        <ConfirmDialog
          cancelLabel={t('common.cancel')}
          {...confirmation}
          onConfirm={handleConfirm}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </FeedbackContext>
  );
}
