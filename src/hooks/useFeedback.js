import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns these functions:
 * - `showMessage(text, { onUndo })` shows a snackbar, and `hideMessage()` hides it.
 * - `requestConfirmation({ title, message, confirmLabel, onConfirm })` shows a dialog.
 * - `runTask(task)` awaits `task()`, and reports its error instead of rejecting.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
