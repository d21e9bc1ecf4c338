import { Subject } from 'rxjs';
import { getDurationMs } from '../../domain/segments';
import { getSoundDurationMs } from '../../domain/sounds';
import { waitWithTimeout } from '../timeout';

/** Times the current playback, whose end neither device reports, and mirrors it in the store. */
export function createPlaybackTimer({ adapters, store }) {
  const { clock } = adapters;
  const interruptions = new Subject();
  let currentPlaybackId = 0;

  /** Ends the current playback, also one that is still starting. Returns the id of the next. */
  function interruptPlayback() {
    interruptions.next();
    currentPlaybackId += 1;
    return currentPlaybackId;
  }

  function isInterrupted(playbackId) {
    return playbackId !== currentPlaybackId;
  }

  async function waitForEnd({ segments, soundId, isRingRepeated }, playbackId) {
    if (isInterrupted(playbackId)) {
      return;
    }
    const playback = { segments, startTime: clock.getMonotonicTime() };
    // A contact's call pattern repeats while its sound continues.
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

  return { interruptPlayback, isInterrupted, waitForEnd };
}
