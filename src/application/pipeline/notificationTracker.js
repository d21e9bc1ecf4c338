import { orderMessagesByArrival } from '../../domain/fingerprint';
import { isChat, isStatusNotification } from '../../domain/notification';
import { setMostRecent } from './boundedMap';
import { createFingerprintCache } from './fingerprintCache';

const SAME_KEY_WINDOW_MS = 2000;
const RECENT_CHILD_WINDOW_MS = 10000;

// Times are monotonic. `isAccepted` covers only the time since the key last became active.
const UNKNOWN_KEY_STATE = {
  isActive: false,
  isAccepted: false,
  callController: null,
  parentGroupId: null,
  waitingPost: null,
  acceptedTime: -Infinity,
  removedTime: -Infinity,
};

function getGroupId({ packageName, groupKey }) {
  return groupKey === null ? null : `${packageName}|${groupKey}`;
}

/** Follows each notification key, to accept one post for each real event. */
export function createNotificationTracker(store) {
  const fingerprints = createFingerprintCache(store);
  const statesByKey = new Map();

  function getKeyState(key) {
    return statesByKey.get(key) ?? UNKNOWN_KEY_STATE;
  }

  function updateKeyState(key, changes) {
    const previousState = getKeyState(key);
    setMostRecent(statesByKey, key, { ...previousState, ...changes });
    if (
      previousState.callController !== null &&
      changes.callController === null
    ) {
      // Dialers reuse one key, and the next call can look identical.
      fingerprints.deleteFingerprint(key);
      previousState.callController.abort();
    }
  }

  function isRepeatedUpdate(notification, keyState, time) {
    if (notification.isRingingCall) {
      return keyState.callController !== null;
    }
    const isSilentUpdate =
      notification.onlyAlertOnce &&
      keyState.isAccepted &&
      !isChat(notification);
    return isSilentUpdate || time - keyState.acceptedTime < SAME_KEY_WINDOW_MS;
  }

  /** Records a post at monotonic `time` and returns whether it is a new event. `completePost` must follow. */
  function acceptPost(notification, time) {
    const { key, isGroupSummary, isRingingCall } = notification;
    const previousState = getKeyState(key);
    const isEvent = !isStatusNotification(notification);
    updateKeyState(key, {
      isActive: true,
      isAccepted: previousState.isAccepted || isEvent,
      callController: isRingingCall
        ? (previousState.callController ?? new AbortController())
        : null,
      parentGroupId: isGroupSummary ? null : getGroupId(notification),
    });
    const isNewEvent =
      isEvent &&
      fingerprints.recordIfNew(notification) &&
      !isRepeatedUpdate(notification, previousState, time);
    if (isNewEvent) {
      updateKeyState(key, { acceptedTime: time, waitingPost: notification });
    }
    return isNewEvent;
  }

  /**
   * Saves the key's fingerprint unless its newest accepted post still waits. If the
   * process dies first, the next one receives that post again and finds no duplicate.
   */
  function completePost(notification) {
    const { key } = notification;
    if (getKeyState(key).waitingPost === notification) {
      updateKeyState(key, { waitingPost: null });
    }
    if (getKeyState(key).waitingPost === null) {
      fingerprints.saveFingerprint(key);
    }
  }

  /** Records a post that is too old to alert or to open a same-key window. */
  function recordOldPost(notification) {
    acceptPost(notification, -Infinity);
    completePost(notification);
  }

  function recordRemoval(key, { isSnoozed, time }) {
    updateKeyState(key, {
      isActive: false,
      isAccepted: false,
      callController: null,
      removedTime: time,
    });
    if (isSnoozed || !fingerprints.hasEventTime(key)) {
      fingerprints.deleteFingerprint(key);
    }
  }

  /** Records the removal of every key that became inactive while the listener was disconnected. */
  function removeAbsentKeys(activeNotifications, time) {
    const activeKeys = new Set(activeNotifications.map(({ key }) => key));
    [...statesByKey.keys()]
      .filter(key => getKeyState(key).isActive)
      .concat(fingerprints.listKeysWithoutEventTime())
      .filter(key => !activeKeys.has(key))
      .forEach(key => recordRemoval(key, { isSnoozed: false, time }));
  }

  /** Returns whether the group of `summary` has an active child or recently had one. */
  function hasRecentChild(summary, time) {
    const groupId = getGroupId(summary);
    return (
      groupId !== null &&
      [...statesByKey.values()].some(
        ({ parentGroupId, isActive, removedTime }) =>
          parentGroupId === groupId &&
          (isActive || time - removedTime < RECENT_CHILD_WINDOW_MS),
      )
    );
  }

  return {
    acceptPost,
    completePost,
    recordOldPost,
    recordRemoval,
    removeAbsentKeys,
    hasRecentChild,
    /** Compares with the key's previous post, so it must precede `acceptPost`. */
    orderMessages: notification =>
      orderMessagesByArrival(
        notification,
        fingerprints.findFingerprint(notification.key),
      ),
    isActive: key => getKeyState(key).isActive,
    /** Returns a signal that aborts when the call of `key` stops ringing, or null without a call. */
    getCallSignal: key => getKeyState(key).callController?.signal ?? null,
  };
}
