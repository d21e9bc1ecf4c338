import { NO_RULE } from '../../domain/ruleResolution';
import { getDurationMs } from '../../domain/segments';
import { getSoundDurationMs } from '../../domain/sounds';

const RING_GAP_MS = 1000;
const MAX_RINGING_MS = 60000;

/** Awaits `output`, and calls `stopOutput` if the call ends first. */
async function stopOnCallEnd(callSignal, output, stopOutput) {
  if (callSignal.aborted) {
    stopOutput();
  }
  callSignal.addEventListener('abort', stopOutput);
  try {
    await output;
  } finally {
    callSignal.removeEventListener('abort', stopOutput);
  }
}

export function createCalls(context, { speech }) {
  const { adapters, store, tracker, playbackQueue, deliverAlert } = context;
  const { clock } = adapters;

  /** Repeats `firstRing`, which has just started, until a ring is suppressed or the limit is reached. */
  async function repeatRing(firstRing) {
    const startTime = clock.getMonotonicTime();
    const { soundId } = firstRing;
    const soundDurationMs = getSoundDurationMs(
      store.getState().uploadedSounds,
      soundId,
    );
    let soundEndTime = startTime + soundDurationMs;
    let ring = firstRing;
    while (ring.outcome === 'played') {
      await ring.playbackEnd;
      await clock.sleep(RING_GAP_MS);
      const now = clock.getMonotonicTime();
      if (now + getDurationMs(ring.segments) > startTime + MAX_RINGING_MS) {
        playbackQueue.stopPlayback();
        return;
      }
      const hasSoundEnded = now >= soundEndTime;
      if (hasSoundEnded) {
        soundEndTime = now + soundDurationMs;
      }
      ring = await playbackQueue.playImmediately({
        ...ring,
        outcome: null,
        soundId: hasSoundEnded ? soundId : null,
      });
    }
  }

  function continueRinging(firstRing) {
    const ringing = firstRing.isRingRepeated
      ? repeatRing(firstRing)
      : firstRing.playbackEnd;
    playbackQueue.pauseUntil(ringing);
    return stopOnCallEnd(
      firstRing.callSignal,
      ringing,
      playbackQueue.stopPlayback,
    );
  }

  async function announceCaller(firstRing, notification) {
    await firstRing.playbackEnd;
    const announcement = speech.announceCaller(firstRing, notification);
    await stopOnCallEnd(firstRing.callSignal, announcement, speech.stopSpeech);
  }

  /** Plays a call's alert, repeatedly for a contact with a rule, and announces the caller. */
  async function ringCall(alert, notification) {
    const callSignal = tracker.getCallSignal(notification.key);
    const firstRing = await deliverAlert({ ...alert, callSignal });
    if (firstRing.outcome === 'played') {
      await Promise.all([
        continueRinging(firstRing),
        announceCaller(firstRing, notification),
      ]);
    } else if (firstRing.reason === NO_RULE) {
      await announceCaller(firstRing, notification);
    }
  }

  return { ringCall };
}
