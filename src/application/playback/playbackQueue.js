import { Subject } from 'rxjs';
import { suppressAlert } from '../../domain/alert';
import { BURST_WINDOW_MS, isBurst } from '../../domain/burst';
import { getDurationMs } from '../../domain/segments';
import { getSoundDurationMs } from '../../domain/sounds';
import { waitWithTimeout } from '../timeout';
import { createAlertOutput } from './alertOutput';

const ALERT_GAP_MS = 300;

/** Plays alerts one after another, because a new vibration cancels the one that is playing. */
export function createPlaybackQueue(context) {
  const { adapters, store } = context;
  const { clock } = adapters;
  const output = createAlertOutput(context);
  const interruptions = new Subject();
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

  async function waitForPlaybackEnd({ segments, soundId, isRingRepeated }) {
    const playback = { segments, startTime: clock.getMonotonicTime() };
    // A contact's call pattern repeats while its sound goes on.
    const soundDurationMs = isRingRepeated
      ? 0
      : getSoundDurationMs(store.getState().uploadedSounds, soundId);
    const durationMs = Math.max(getDurationMs(segments), soundDurationMs);
    store.setState({ playback });
    await waitWithTimeout(clock, interruptions, durationMs);
    if (store.getState().playback === playback) {
      store.setState({ playback: null });
    }
  }

  async function startOutput(alert) {
    const result = await output.startAlert(alert);
    if (result.outcome !== 'played') {
      recentStarts = recentStarts.filter(start => start.alert !== alert);
      return result;
    }
    const playbackEnd = waitForPlaybackEnd(result);
    pauseUntil(playbackEnd.then(() => clock.sleep(ALERT_GAP_MS)));
    return { ...result, playbackEnd };
  }

  function playAlert(alert) {
    const result = startOutput(alert);
    pauseUntil(result);
    return result;
  }

  function startNextEntry() {
    if (pauseCount === 0 && waitingEntries.length > 0) {
      const { alert, resolve } = waitingEntries.shift();
      recentStarts.push({ alert, time: clock.getMonotonicTime() });
      resolve(playAlert(alert));
    }
  }

  /** Resolves to the settled alert when its turn has come and playback has started. */
  function enqueueAlert(alert) {
    const now = clock.getMonotonicTime();
    recentStarts = recentStarts.filter(
      ({ time }) => now - time < BURST_WINDOW_MS,
    );
    const waitingAlerts = waitingEntries.map(entry => entry.alert);
    const recentAlerts = recentStarts.map(start => start.alert);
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
    interruptions.next();
    return playAlert(alert);
  }

  function stopPlayback() {
    if (pauseCount > 0) {
      interruptions.next();
      output.stopAlert();
    }
  }

  return { enqueueAlert, playImmediately, stopPlayback, pauseUntil };
}
