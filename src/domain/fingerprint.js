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

function listMessageTimes(notification) {
  return listIncomingMessages(notification).map(({ timestamp }) => timestamp);
}

/** Returns the incoming message that the app lists last, or undefined. */
function findLastListedMessage(notification) {
  return listIncomingMessages(notification)
    .sort((first, second) => first.index - second.index)
    .at(-1);
}

/** Returns what identifies the event in `notification`. `previous` is its key's fingerprint, if any. */
export function createFingerprint(notification, previous) {
  const { key, eventTime, title, text } = notification;
  const seenTimes = listMessageTimes(notification).concat(
    previous?.newestMessageTime ?? [],
  );
  return {
    key,
    eventTime,
    digest: computeDigest(`${title}\n${text}`),
    newestMessageTime: seenTimes.length > 0 ? Math.max(...seenTimes) : null,
    lastMessageTime:
      findLastListedMessage(notification)?.timestamp ??
      previous?.lastMessageTime,
  };
}

/**
 * Returns the message that is new without having the newest timestamp, or null. Senders
 * set timestamps: it was delivered late, or a seen message came from a clock that is ahead.
 */
function findLateMessage(notification, previous) {
  const message = findLastListedMessage(notification);
  const newestSeenTime = previous?.newestMessageTime ?? -Infinity;
  if (
    message === undefined ||
    message.timestamp >= newestSeenTime ||
    message.timestamp === previous.lastMessageTime
  ) {
    return null;
  }
  const hasArrivedLater =
    listMessageTimes(notification).includes(previous.lastMessageTime) ||
    newestSeenTime > notification.postedAt;
  return hasArrivedLater ? message : null;
}

/** Returns `notification` with a late message last, so that its sender selects the rule. */
export function orderMessagesByArrival(notification, previous) {
  const lateMessage = findLateMessage(notification, previous);
  if (lateMessage === null) {
    return notification;
  }
  const otherMessages = notification.messages.filter(
    message => message !== lateMessage,
  );
  return { ...notification, messages: [...otherMessages, lateMessage] };
}

/** Returns whether `notification`, with `fingerprint`, repeats the event of `previous`. */
export function isDuplicate(notification, fingerprint, previous) {
  if (isChat(notification)) {
    return (
      fingerprint.newestMessageTime === (previous?.newestMessageTime ?? null) &&
      findLateMessage(notification, previous) === null
    );
  }
  return (
    fingerprint.eventTime === previous?.eventTime &&
    fingerprint.digest === previous.digest
  );
}
