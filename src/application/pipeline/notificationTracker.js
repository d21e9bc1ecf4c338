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

  /** Records a post at monotonic `time` and returns whether it is a new event. */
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
      updateKeyState(key, { acceptedTime: time });
    }
    return isNewEvent;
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

  /** Records the removal of every key that went away while the listener was disconnected. */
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
    /** Records a post that is too old to alert or to open a same-key window. */
    recordOldPost: notification => acceptPost(notification, -Infinity),
    recordRemoval,
    removeAbsentKeys,
    hasRecentChild,
    isActive: key => getKeyState(key).isActive,
    /** Returns a signal that aborts when the call of `key` stops ringing. */
    getCallSignal: key => getKeyState(key).callController.signal,
  };
}
