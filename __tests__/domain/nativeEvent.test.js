import { parseNativeEvent } from '../../src/domain/nativeEvent';
import { createNotification } from '../../test/domain/builders';

function createPostedEvent(fields) {
  return {
    type: 'notificationPosted',
    monotonicTime: 1,
    notification: createNotification(fields),
  };
}

it('reads an absent eventTime as 0', () => {
  const event = parseNativeEvent(createPostedEvent({ eventTime: null }));

  expect(event.notification.eventTime).toBe(0);
});

it('names an invalid field without its value', () => {
  const event = createPostedEvent({ text: 481516 });

  expect(() => parseNativeEvent(event)).toThrow(
    new Error('Native event has invalid notification.text'),
  );
});

it('refuses an unknown type', () => {
  expect(() => parseNativeEvent({ type: 'other', monotonicTime: 1 })).toThrow(
    'invalid type',
  );
});

it('keeps the valid active notifications beside a malformed one', () => {
  const event = parseNativeEvent({
    type: 'listenerConnected',
    monotonicTime: 1,
    activeNotifications: [
      { key: 'malformed' },
      createNotification({ key: 'valid' }),
    ],
  });

  expect(event.activeNotifications).toMatchObject([{ key: 'valid' }]);
});
