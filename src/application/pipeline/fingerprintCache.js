import { createFingerprint, isDuplicate } from '../../domain/fingerprint';
import { setMostRecent } from './boundedMap';

/** Indexes the stored fingerprints by key. A new one stays in memory until it is saved. */
export function createFingerprintCache(store) {
  const unsavedByKey = new Map();
  let indexedFingerprints = null;
  let fingerprintsByKey = null;

  function getIndex() {
    const { fingerprints } = store.getState();
    if (fingerprints !== indexedFingerprints) {
      indexedFingerprints = fingerprints;
      fingerprintsByKey = new Map(
        fingerprints.map(fingerprint => [fingerprint.key, fingerprint]),
      );
    }
    return fingerprintsByKey;
  }

  function saveIndex() {
    indexedFingerprints = [...fingerprintsByKey.values()];
    store.setState({ fingerprints: indexedFingerprints });
  }

  function findFingerprint(key) {
    return unsavedByKey.get(key) ?? getIndex().get(key);
  }

  /** Returns false for a duplicate; otherwise records the fingerprint and returns true. */
  function recordIfNew(notification) {
    const { key } = notification;
    const previous = findFingerprint(key);
    const fingerprint = createFingerprint(notification, previous);
    const isNew = !isDuplicate(notification, fingerprint, previous);
    if (isNew) {
      unsavedByKey.set(key, fingerprint);
    } else if (!unsavedByKey.has(key)) {
      // A key that is still reposted must not be evicted. The next save stores the order.
      setMostRecent(getIndex(), key, previous);
    }
    return isNew;
  }

  function saveFingerprint(key) {
    if (unsavedByKey.has(key)) {
      setMostRecent(getIndex(), key, unsavedByKey.get(key));
      unsavedByKey.delete(key);
      saveIndex();
    }
  }

  function deleteFingerprint(key) {
    unsavedByKey.delete(key);
    if (getIndex().delete(key)) {
      saveIndex();
    }
  }

  /** Without an event time, a fingerprint is equal for every occurrence of a recurring notification. */
  function hasEventTime(key) {
    return findFingerprint(key)?.eventTime !== 0;
  }

  function listKeysWithoutEventTime() {
    return [...getIndex().keys()].filter(key => !hasEventTime(key));
  }

  return {
    findFingerprint,
    recordIfNew,
    saveFingerprint,
    deleteFingerprint,
    hasEventTime,
    listKeysWithoutEventTime,
  };
}
