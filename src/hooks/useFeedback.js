import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns three functions:
 * - `showMessage(text, { onUndo })` shows a snackbar.
 * - `requestConfirmation({ title, message, confirmLabel, onConfirm })` shows a dialog.
 * - `runTask(task)` awaits `task()`, and reports its error instead of rejecting.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
