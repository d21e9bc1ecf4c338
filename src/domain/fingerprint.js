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

/** Returns what identifies the event in `notification`. `previous` is its key's fingerprint, if any. */
export function createFingerprint(notification, previous) {
  const { key, eventTime, title, text } = notification;
  const messageTimes = [
    ...listIncomingMessages(notification).map(({ timestamp }) => timestamp),
    previous?.newestMessageTime ?? null,
  ].filter(time => time !== null);
  return {
    key,
    eventTime,
    digest: computeDigest(`${title}\n${text}`),
    newestMessageTime:
      messageTimes.length > 0 ? Math.max(...messageTimes) : null,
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
