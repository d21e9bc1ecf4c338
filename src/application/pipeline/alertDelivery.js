import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { firstValueFrom, map, mergeMap, of, tap } from 'rxjs';
import { applyWatchFallback, isSettled } from '../../domain/alert';
import { NO_RULE } from '../../domain/ruleResolution';
import { applyWatchModes, needsWatchStatus } from '../../domain/watchModes';
import { applyCurrentSuppression } from './suppressionCheck';

function mergeMapUnlessSettled(step) {
  return mergeMap(alert => (isSettled(alert) ? of(alert) : step(alert)));
}

/**
 * Returns `deliverAlert(alert)`, the path that alerts of every source share. It
 * resolves to the settled alert when playback starts; a played one has the promise
 * `playbackEnd`. A step with nothing to wait for returns `of(alert)`, which keeps
 * the path to the vibrator synchronous.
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

  function logAlert(alert) {
    if (alert.reason !== NO_RULE) {
      store.getState().logAlert(alert);
    }
  }

  return function deliverAlert(newAlert) {
    return firstValueFrom(
      of(newAlert).pipe(
        map(alert => applyCurrentSuppression(context, alert)),
        mergeMapUnlessSettled(checkWatchModes),
        mergeMapUnlessSettled(waitForDelay),
        mergeMapUnlessSettled(startPlayback),
        tap(logAlert),
      ),
    );
  };
}
