import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';
import { FeedbackContext } from '../hooks/useFeedback';
import { useServices } from '../hooks/useRuntime';

const MESSAGE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 8000;
// Clears the tab bar and a screen's footer button.
const SNACKBAR_POSITION = { bottom: 72, paddingHorizontal: 8 };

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
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={message.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
          action={
            message.onUndo && {
              label: t('common.undo'),
              onPress: message.onUndo,
            }
          }
          onDismiss={feedback.hideMessage}
          wrapperStyle={SNACKBAR_POSITION}
        >
          {message.text}
        </Snackbar>
      )}
      {confirmation && (
        <ConfirmDialog
          isVisible
          cancelLabel={t('common.cancel')}
          {...confirmation}
          onConfirm={handleConfirm}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </FeedbackContext>
  );
}
