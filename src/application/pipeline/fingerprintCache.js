import { createFingerprint, isDuplicate } from '../../domain/fingerprint';
import { setMostRecent } from './boundedMap';

/** Indexes the stored fingerprints by key and writes each change back to the store. */
export function createFingerprintCache(store) {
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

  /** Returns false for a duplicate; otherwise records the fingerprint and returns true. */
  function recordIfNew(notification) {
    const previous = getIndex().get(notification.key);
    const fingerprint = createFingerprint(notification, previous);
    if (isDuplicate(notification, fingerprint, previous)) {
      return false;
    }
    setMostRecent(getIndex(), notification.key, fingerprint);
    saveIndex();
    return true;
  }

  function deleteFingerprint(key) {
    if (getIndex().delete(key)) {
      saveIndex();
    }
  }

  /** Without an event time, a fingerprint cannot tell tomorrow's reminder from today's. */
  function hasEventTime(key) {
    return getIndex().get(key)?.eventTime !== 0;
  }

  function listKeysWithoutEventTime() {
    return [...getIndex().keys()].filter(key => !hasEventTime(key));
  }

  return {
    recordIfNew,
    deleteFingerprint,
    hasEventTime,
    listKeysWithoutEventTime,
  };
}
