import { Subject } from 'rxjs';
import { createAlert } from '../../domain/alert';
import { isOwnNotification } from '../../domain/notification';
import { DEFAULT_PATTERN_ID } from '../../domain/patterns';
import { waitWithTimeout } from '../timeout';

const LISTENER_TIMEOUT_MS = 5000;

/** Observes whether notifications reach the listener. */
export function startSetupCheck({
  adapters,
  store,
  dispatcher,
  translateText,
  deliverAlert,
}) {
  const { testNotification, clock } = adapters;
  const ownNotifications = new Subject();

  dispatcher.addEventHandler(['notificationPosted'], ({ notification }) => {
    store.setState({ lastNotificationTime: clock.getTime() });
    if (isOwnNotification(notification)) {
      ownNotifications.next(notification);
    }
  });

  /**
   * Posts a real notification and resolves to `{ stage }`, how far it got:
   * `permissionDenied`, `notReceived`, or `received` with the settled `alert`.
   */
  async function sendTestNotification() {
    if (!(await testNotification.requestPermission())) {
      return { stage: 'permissionDenied' };
    }
    const [notification] = await Promise.all([
      waitWithTimeout(clock, ownNotifications, LISTENER_TIMEOUT_MS),
      testNotification.post({
        channelName: translateText('setupCheck.title'),
        title: translateText('setupCheck.notification.title'),
        body: translateText('setupCheck.notification.body'),
      }),
    ]);
    await testNotification.cancel();
    if (notification === null) {
      return { stage: 'notReceived' };
    }
    const alert = await deliverAlert(
      createAlert(store.getState(), {
        source: 'test',
        patternId: DEFAULT_PATTERN_ID,
      }),
    );
    return { stage: 'received', alert };
  }

  return { sendTestNotification };
}
