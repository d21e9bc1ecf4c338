import { isChat, listIncomingMessages } from './notification';

// The largest 16-bit prime. A longer digest would let one-time codes be recovered by search.
const DIGEST_MODULUS = 65521;
const DIGEST_MULTIPLIER = 257;

function computeDigest(text) {
  let digest = 0;
  for (let index = 0; index < text.length; index += 1) {
    digest =
      (digest * DIGEST_MULTIPLIER + text.charCodeAt(index)) % DIGEST_MODULUS;
  }
  return digest;
}

/** Returns the timestamp of the last incoming message if it arrived after the one at `seenTime`, else `seenTime`. */
function getNewestMessageTime(notification, seenTime) {
  const times = listIncomingMessages(notification).map(
    ({ timestamp }) => timestamp,
  );
  const lastTime = times.at(-1) ?? seenTime;
  // Senders set timestamps, so a later message can have an earlier one: it was
  // delivered late, or the seen message came from a clock that is ahead.
  const hasArrivedLater =
    seenTime === null ||
    lastTime > seenTime ||
    times.includes(seenTime) ||
    seenTime > notification.postedAt;
  return hasArrivedLater ? lastTime : seenTime;
}

/** Returns what identifies the event in `notification`. `previous` is its key's fingerprint, if any. */
export function createFingerprint(notification, previous) {
  const { key, eventTime, title, text } = notification;
  return {
    key,
    eventTime,
    digest: computeDigest(`${title}\n${text}`),
    newestMessageTime: getNewestMessageTime(
      notification,
      previous?.newestMessageTime ?? null,
    ),
  };
}

/** Returns whether `notification`, with `fingerprint`, repeats the event of `previous`. */
export function isDuplicate(notification, fingerprint, previous) {
  if (isChat(notification)) {
    return (
      fingerprint.newestMessageTime === (previous?.newestMessageTime ?? null)
    );
  }
  return (
    fingerprint.eventTime === previous?.eventTime &&
    fingerprint.digest === previous.digest
  );
}
