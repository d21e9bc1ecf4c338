import { filter, from, lastValueFrom, map, mergeMap, of } from 'rxjs';
import { isOwnNotification } from '../../domain/notification';
import { getEffectiveState } from '../../domain/premium';
import { resolveAlert } from '../../domain/ruleResolution';

const SUMMARY_WAIT_MS = 500;
const MAX_MISSED_POST_AGE_MS = 60000;

/** Turns the listener's events into one alert for each real event. */
export function startNotificationPipeline(context, { calls, repeats, speech }) {
  const { adapters, store, dispatcher, tracker, deliverAlert } = context;
  const { clock, notificationListener } = adapters;

  function dropRedundantSummary(notification) {
    if (!notification.isGroupSummary || notification.isRingingCall) {
      return of(notification);
    }
    return from(clock.sleep(SUMMARY_WAIT_MS)).pipe(
      filter(
        () => !tracker.hasRecentChild(notification, clock.getMonotonicTime()),
      ),
      map(() => notification),
    );
  }

  async function raiseAlert(notification) {
    const alert = resolveAlert(
      notification,
      getEffectiveState(store.getState()),
      {
        isDndActive: notificationListener.isDndActive(),
      },
    );
    if (notification.isRingingCall) {
      await calls.ringCall(alert, notification);
      return;
    }
    const result = await deliverAlert(alert);
    if (result.outcome !== 'suppressed' && tracker.isActive(notification.key)) {
      repeats.restartRepeats(result, notification.key);
    }
    await result.playbackEnd;
    if (result.outcome === 'played') {
      await speech.readNotification(result, notification);
    }
  }

  function handlePosts(notifications, monotonicTime) {
    const raisedAlerts = from(notifications).pipe(
      filter(() => store.getState().isAccessGranted),
      filter(notification => !isOwnNotification(notification)),
      filter(notification => tracker.acceptPost(notification, monotonicTime)),
      mergeMap(dropRedundantSummary),
      mergeMap(raiseAlert),
    );
    return lastValueFrom(raisedAlerts, { defaultValue: null });
  }

  function handleListenerConnected({ activeNotifications, monotonicTime }) {
    const now = clock.getTime();
    const isRecent = ({ postedAt }) => now - postedAt <= MAX_MISSED_POST_AGE_MS;
    tracker.removeAbsentKeys(activeNotifications, monotonicTime);
    activeNotifications
      .filter(notification => !isRecent(notification))
      .forEach(tracker.recordOldPost);
    return handlePosts(activeNotifications.filter(isRecent), monotonicTime);
  }

  dispatcher.addEventHandler(['notificationPosted'], event =>
    handlePosts([event.notification], event.monotonicTime),
  );
  dispatcher.addEventHandler(
    ['notificationRemoved'],
    ({ key, isSnoozed, monotonicTime }) =>
      tracker.recordRemoval(key, { isSnoozed, time: monotonicTime }),
  );
  dispatcher.addEventHandler(['listenerConnected'], handleListenerConnected);
}
