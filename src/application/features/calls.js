import { NO_RULE } from '../../domain/ruleResolution';
import { getDurationMs } from '../../domain/segments';
import { getSoundDurationMs } from '../../domain/sounds';

const RING_GAP_MS = 1000;
const MAX_RINGING_MS = 60000;

export function createCalls(context, { speech }) {
  const { adapters, store, playbackQueue } = context;
  const { clock } = adapters;

  /** Repeats `firstRing`, which has just started, until a ring does not play or the limit is reached. */
  async function repeatRing(firstRing) {
    const startTime = clock.getMonotonicTime();
    const { soundId, callSignal } = firstRing;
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
        break;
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
    // The sound can outlast the last ring. The end of the call has already stopped it.
    if (!callSignal.aborted) {
      playbackQueue.stopPlayback();
    }
  }

  async function continueRinging(firstRing) {
    const { callSignal, isRingRepeated, playbackEnd } = firstRing;
    if (callSignal.aborted) {
      playbackQueue.stopPlayback();
      return;
    }
    const ringing = isRingRepeated ? repeatRing(firstRing) : playbackEnd;
    playbackQueue.pauseUntil(ringing);
    callSignal.addEventListener('abort', playbackQueue.stopPlayback);
    try {
      await ringing;
    } finally {
      callSignal.removeEventListener('abort', playbackQueue.stopPlayback);
    }
  }

  async function announceCaller(firstRing, notification) {
    await firstRing.playbackEnd;
    await speech.announceCaller(firstRing, notification);
  }

  /** Repeats the settled `firstRing` for a contact with a rule, and announces the caller. */
  async function continueCall(firstRing, notification) {
    // Speech must neither announce a call that has ended nor continue during an answered one.
    firstRing.callSignal.addEventListener('abort', speech.stopSpeech);
    if (firstRing.outcome === 'played') {
      await Promise.all([
        continueRinging(firstRing),
        announceCaller(firstRing, notification),
      ]);
    } else if (firstRing.reason === NO_RULE) {
      await announceCaller(firstRing, notification);
    }
  }

  return { continueCall };
}
