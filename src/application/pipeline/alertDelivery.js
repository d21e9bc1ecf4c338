import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { catchError, firstValueFrom, map, mergeMap, of, tap } from 'rxjs';
import { applyWatchFallback, failAlert, isSettled } from '../../domain/alert';
import { NO_RULE } from '../../domain/ruleResolution';
import { REPEAT_STOPPED } from '../../domain/suppression';
import { applyWatchModes, needsWatchStatus } from '../../domain/watchModes';
import { applyCurrentSuppression } from './suppressionCheck';

const UNLOGGED_REASONS = [NO_RULE, REPEAT_STOPPED];

function mergeMapUnlessSettled(step) {
  return mergeMap(alert => (isSettled(alert) ? of(alert) : step(alert)));
}

/**
 * The path that alerts of every source share. A step with nothing to wait for
 * returns `of(alert)`, which keeps the path to the vibrator synchronous.
 */
export function createAlertDelivery(context) {
  const { adapters, store, watchClient, playbackQueue } = context;

  function checkWatchModes(alert) {
    const { settings } = store.getState();
    if (!needsWatchStatus(alert, settings)) {
      return of(alert);
    }
    return watchClient
      .requestStatus()
      .then(status =>
        status === null
          ? applyWatchFallback(alert)
          : applyWatchModes(alert, settings, status),
      );
  }

  function waitForDelay(alert) {
    const { delaySec } = store.getState().settings;
    return alert.source === 'notification' && delaySec > 0
      ? adapters.clock.sleep(secondsToMilliseconds(delaySec)).then(() => alert)
      : of(alert);
  }

  function startPlayback(alert) {
    return alert.isSuppressible && alert.source !== 'call'
      ? playbackQueue.enqueueAlert(alert)
      : playbackQueue.playImmediately(alert);
  }

  function failOnError(alert, error) {
    adapters.logger.logError(
      `Delivering a ${alert.source} alert failed`,
      error,
    );
    return of(failAlert(alert, 'internalError'));
  }

  function logAlert(alert) {
    if (!UNLOGGED_REASONS.includes(alert.reason)) {
      store.getState().logAlert(alert);
    }
  }

  /** Emits the settled alert when playback starts. A played one has the promise `playbackEnd`. */
  function createDeliveryStream(newAlert) {
    return of(newAlert).pipe(
      map(alert => applyCurrentSuppression(context, alert)),
      mergeMapUnlessSettled(checkWatchModes),
      mergeMapUnlessSettled(waitForDelay),
      mergeMapUnlessSettled(startPlayback),
      catchError(error => failOnError(newAlert, error)),
      tap(logAlert),
    );
  }

  return {
    createDeliveryStream,
    deliverAlert: alert => firstValueFrom(createDeliveryStream(alert)),
  };
}
