import { suppressAlert } from '../../domain/alert';
import { BURST_WINDOW_MS, isBurst } from '../../domain/burst';
import { createAlertOutput } from './alertOutput';

const ALERT_GAP_MS = 300;

/** A repeat can still be stopped, so it must not suppress an alert of another source. */
function listCompetingAlerts(entries, newAlert) {
  return entries
    .map(entry => entry.alert)
    .filter(
      ({ source }) => source !== 'repeat' || newAlert.source === 'repeat',
    );
}

/** Plays alerts one after another, because a new vibration cancels the one that is playing. */
export function createPlaybackQueue(context) {
  const { clock } = context.adapters;
  const output = createAlertOutput(context);
  const waitingEntries = [];
  let recentStarts = [];
  let pauseCount = 0;

  /** Keeps waiting alerts from starting until `promise` settles. */
  async function pauseUntil(promise) {
    pauseCount += 1;
    await Promise.allSettled([promise]);
    pauseCount -= 1;
    startNextEntry();
  }

  async function waitForEndAndGap({ outcome, playbackEnd }) {
    if (outcome === 'played') {
      await playbackEnd;
      await clock.sleep(ALERT_GAP_MS);
    }
  }

  async function startWaitingAlert(alert) {
    recentStarts.push({ alert, time: clock.getMonotonicTime() });
    const result = await output.startAlert(alert);
    if (result.outcome !== 'played') {
      recentStarts = recentStarts.filter(start => start.alert !== alert);
    }
    return result;
  }

  function startNextEntry() {
    if (pauseCount === 0 && waitingEntries.length > 0) {
      const { alert, resolve } = waitingEntries.shift();
      const result = startWaitingAlert(alert);
      pauseUntil(result.then(waitForEndAndGap));
      resolve(result);
    }
  }

  /** Resolves to the settled alert when it has been dequeued and playback has started. */
  function enqueueAlert(alert) {
    const now = clock.getMonotonicTime();
    recentStarts = recentStarts.filter(
      ({ time }) => now - time < BURST_WINDOW_MS,
    );
    const waitingAlerts = listCompetingAlerts(waitingEntries, alert);
    const recentAlerts = listCompetingAlerts(recentStarts, alert);
    if (isBurst(alert, { waitingAlerts, recentAlerts })) {
      return Promise.resolve(suppressAlert(alert, 'burst'));
    }
    return new Promise(resolve => {
      waitingEntries.push({ alert, resolve });
      startNextEntry();
    });
  }

  /** Like `enqueueAlert`, but replaces what is playing. */
  function playImmediately(alert) {
    const result = output.startAlert(alert);
    pauseUntil(result.then(waitForEndAndGap));
    return result;
  }

  function stopPlayback() {
    if (pauseCount > 0) {
      output.stopAlert();
    }
  }

  return { enqueueAlert, playImmediately, stopPlayback, pauseUntil };
}
