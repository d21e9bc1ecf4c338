export const OWN_PACKAGE_NAME = 'app.thrum';
const CATEGORIES_TITLED_BY_SENDER = ['msg', 'email', 'call', 'missed_call'];

export function isOwnNotification({ packageName }) {
  return packageName === OWN_PACKAGE_NAME;
}

/** Returns whether `notification` shows a continuing state instead of an event. */
export function isStatusNotification(notification) {
  const { isOngoing, hasProgress, isMedia, isRingingCall } = notification;
  return (isOngoing || hasProgress || isMedia) && !isRingingCall;
}

export function isChat({ messages }) {
  return messages.length > 0;
}

export function listIncomingMessages({ messages }) {
  return messages.filter(({ senderName }) => senderName !== null);
}

/** Returns the name of the person whom `notification` is from, or null. */
export function getSenderName(notification) {
  if (isChat(notification)) {
    return listIncomingMessages(notification).at(-1)?.senderName ?? null;
  }
  const { category, isRingingCall, title } = notification;
  return isRingingCall || CATEGORIES_TITLED_BY_SENDER.includes(category)
    ? title
    : null;
}
