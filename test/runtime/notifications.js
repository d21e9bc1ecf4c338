import { chatNotification } from '../testData';

export const ringingCall = {
  ...chatNotification,
  key: 'call',
  text: 'Incoming voice call',
  category: 'call',
  isOngoing: true,
  isRingingCall: true,
};

export const answeredCall = { ...ringingCall, isRingingCall: false };

/** Returns the chat with Ann after her message number `messageNumber`. */
export function createChatMessage(messageNumber, fields) {
  return {
    ...chatNotification,
    text: `Message ${messageNumber}`,
    eventTime: messageNumber,
    messages: [{ timestamp: messageNumber, senderName: 'Ann' }],
    ...fields,
  };
}

/** Returns `{ rules, notifications }` for `appCount` different apps, so that no alert is a burst of another. */
export function createDistinctApps(appCount, ruleFields) {
  const rules = Array.from({ length: appCount }, (_, index) => ({
    packageName: `com.example.app${index}`,
    label: `App ${index}`,
    enabled: true,
    patternId: 'tap',
    ...ruleFields,
  }));
  const notifications = rules.map(({ packageName }) => ({
    packageName,
    key: packageName,
    eventTime: 1,
  }));
  return { rules, notifications };
}

/** Queues all of `notifications` before the runtime handles the first. */
export function postNotifications({ notificationListener }, notifications) {
  return Promise.all(notifications.map(notificationListener.postNotification));
}
