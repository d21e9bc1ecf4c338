import { filter, finalize, from, lastValueFrom, map, mergeMap, of } from 'rxjs';
import { isOwnNotification } from '../../domain/notification';
import { getEffectiveState } from '../../domain/premium';
import { resolveAlert } from '../../domain/ruleResolution';
import { createNotificationTracker } from './notificationTracker';
import { isDndActive } from './suppressionCheck';

const SUMMARY_WAIT_MS = 500;
const MAX_MISSED_POST_AGE_MS = 60000;

/** Turns the listener's events into one alert for each real event. */
export function startNotificationPipeline(context, { calls, repeats, speech }) {
  const { adapters, store, dispatcher, createDeliveryStream } = context;
  const { clock } = adapters;
  const tracker = createNotificationTracker(store);

  function dropRedundantSummary(notification, monotonicTime) {
    if (!notification.isGroupSummary || notification.isRingingCall) {
      return of(notification);
    }
    const decisionTime = monotonicTime + SUMMARY_WAIT_MS;
    return from(clock.sleep(SUMMARY_WAIT_MS)).pipe(
      filter(() => !tracker.hasRecentChild(notification, decisionTime)),
      map(() => notification),
    );
  }

  function createNotificationAlert(notification) {
    const alert = resolveAlert(
      notification,
      getEffectiveState(store.getState()),
      { isDndActive: isDndActive(adapters) },
    );
    return { ...alert, callSignal: tracker.getCallSignal(notification.key) };
  }

  /** Resolves to the settled alert, or to null when the post is dropped. */
  function deliverPost(notification, monotonicTime) {
    const settledAlerts = of(notification).pipe(
      filter(() => store.getState().isAccessGranted),
      filter(() => !isOwnNotification(notification)),
      filter(() => tracker.acceptPost(notification, monotonicTime)),
      mergeMap(() => dropRedundantSummary(notification, monotonicTime)),
      map(createNotificationAlert),
      mergeMap(createDeliveryStream),
      // This follows the history event synchronously, so one transaction stores both.
      finalize(() => tracker.completePost(notification)),
    );
    return lastValueFrom(settledAlerts, { defaultValue: null });
  }

  async function continueAlert(alert, notification) {
    if (alert.outcome !== 'suppressed' && tracker.isActive(notification.key)) {
      repeats.restartRepeats(alert, notification.key);
    }
    if (alert.outcome === 'played') {
      await alert.playbackEnd;
      await speech.readNotification(alert, notification);
    }
  }

  async function handlePost(event) {
    const notification = tracker.orderMessages(event.notification);
    const alert = await deliverPost(notification, event.monotonicTime);
    if (alert === null) {
      return;
    }
    if (notification.isRingingCall) {
      await calls.continueCall(alert, notification);
    } else {
      await continueAlert(alert, notification);
    }
  }

  function handleListenerConnected({ activeNotifications, monotonicTime }) {
    const queuedMs = clock.getMonotonicTime() - monotonicTime;
    const connectedAt = clock.getTime() - queuedMs;
    const isRecent = ({ postedAt }) =>
      connectedAt - postedAt <= MAX_MISSED_POST_AGE_MS;
    tracker.removeAbsentKeys(activeNotifications, monotonicTime);
    activeNotifications
      .filter(notification => !isRecent(notification))
      .forEach(tracker.recordOldPost);
    return Promise.all(
      activeNotifications
        .filter(isRecent)
        .map(notification => handlePost({ notification, monotonicTime })),
    );
  }

  dispatcher.addEventHandler(['notificationPosted'], handlePost);
  dispatcher.addEventHandler(
    ['notificationRemoved'],
    ({ key, isSnoozed, monotonicTime }) =>
      tracker.recordRemoval(key, { isSnoozed, time: monotonicTime }),
  );
  dispatcher.addEventHandler(['listenerConnected'], handleListenerConnected);
}
