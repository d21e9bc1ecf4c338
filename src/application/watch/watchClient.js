import { Subject } from 'rxjs';
import { waitWithTimeout } from '../timeout';

const REPLY_TIMEOUT_MS = 5000;
// Shorter than the timeout, so that a late delivery cannot play after the phone's fallback.
const MESSAGE_LIFETIME_MS = 4000;

/** Sends requests to the watch. Each resolves to the reply, or to null when it is unreachable. */
export function createWatchClient({ watchLink, clock, idGenerator }) {
  const missingSoundIds = new Subject();
  let watchClockOffsetMs = 0;
  let isStopped = false;

  async function requestReply(sendRequest, timeoutMs = REPLY_TIMEOUT_MS) {
    try {
      const reply = await waitWithTimeout(clock, sendRequest(), timeoutMs);
      if (reply !== null) {
        watchClockOffsetMs = reply.watchTime - clock.getTime();
      }
      return reply;
    } catch {
      // The link rejects whenever no watch is reachable, which History reports.
      return null;
    }
  }

  async function sendVibration(message) {
    const startTime = clock.getMonotonicTime();
    const sendAttempt = elapsedMs =>
      requestReply(
        () =>
          watchLink.send({
            ...message,
            requestId: idGenerator.createUuid(),
            expiresAt:
              clock.getTime() +
              watchClockOffsetMs +
              MESSAGE_LIFETIME_MS -
              elapsedMs,
          }),
        REPLY_TIMEOUT_MS - elapsedMs,
      );

    isStopped = false;
    let reply = await sendAttempt(0);
    const elapsedMs = clock.getMonotonicTime() - startTime;
    // An early `expired` means that the clock offset was wrong; the reply has corrected it.
    const hasExpiredEarly =
      reply?.result === 'expired' && elapsedMs < MESSAGE_LIFETIME_MS;
    if (hasExpiredEarly && !isStopped) {
      reply = await sendAttempt(elapsedMs);
    }
    // Requests travel independently, so the stop may have arrived first.
    if (reply?.result === 'ok' && isStopped) {
      stopVibration();
    }
    if (reply?.soundError === 'soundMissing') {
      missingSoundIds.next(message.soundId);
    }
    return reply;
  }

  function stopVibration() {
    isStopped = true;
    return requestReply(() => watchLink.send({ type: 'stop' }));
  }

  return {
    sendVibration,
    stopVibration,
    requestStatus: () => requestReply(() => watchLink.requestStatus()),
    missingSoundIds,
  };
}
