import {
  decodeSlice,
  encodeSlice,
  getStorageKey,
  mergeSlice,
  STORED_SLICE_NAMES,
} from '../domain/storedSlices';

const INVALID_VALUE = Symbol('invalid stored value');

/** Hydrates the store, then writes each slice that changes. docs/storage.md has the guarantees. */
export function startPersistence({ adapters, store }) {
  const { storage, clock, logger } = adapters;
  // What storage holds for each slice. A slice that is absent is unread, and is never written.
  const storedValues = new Map();
  // Copies of invalid values, written in the same transaction that replaces them.
  let recoveryEntries = {};

  async function readSlice(sliceName) {
    const key = getStorageKey(sliceName);
    try {
      const text = await storage.getItem(key);
      const { value, isIntact } = decodeSlice(sliceName, text);
      storedValues.set(sliceName, isIntact ? value : INVALID_VALUE);
      if (!isIntact) {
        recoveryEntries[`${key}.recovery.${clock.getTime()}`] = text;
        store.setState({ recoveryNotice: { isVisible: true } });
      }
      store.setState(state => ({
        [sliceName]: mergeSlice(sliceName, value, state[sliceName]),
      }));
    } catch (error) {
      logger.logError(`Reading storage key ${key} failed`, error);
    }
  }

  function listUnreadSliceNames() {
    return STORED_SLICE_NAMES.filter(name => !storedValues.has(name));
  }

  async function readUnreadSlices() {
    const sliceNames = listUnreadSliceNames();
    if (sliceNames.length > 0) {
      await Promise.all(sliceNames.map(readSlice));
      store.setState({
        hasStorageReadError: listUnreadSliceNames().length > 0,
      });
    }
  }

  async function writeChangedSlices() {
    const state = store.getState();
    const sliceNames = [...storedValues.keys()].filter(
      name => storedValues.get(name) !== state[name],
    );
    if (sliceNames.length === 0) {
      return;
    }
    const entries = sliceNames.map(name => [
      getStorageKey(name),
      encodeSlice(state[name]),
    ]);
    await storage.setMany({
      ...recoveryEntries,
      ...Object.fromEntries(entries),
    });
    recoveryEntries = {};
    sliceNames.forEach(name => storedValues.set(name, state[name]));
  }

  async function synchronizeSlices() {
    await readUnreadSlices();
    try {
      await writeChangedSlices();
      if (store.getState().hasStorageWriteError) {
        store.setState({ hasStorageWriteError: false });
      }
    } catch (error) {
      logger.logError('Writing to storage failed', error);
      store.setState({ hasStorageWriteError: true });
    }
  }

  const hydration = readUnreadSlices();
  let lastFlush = hydration;
  let isFlushPending = false;

  /** Retries what failed and writes what changed. At most one flush runs and one is pending. */
  function flushChanges() {
    if (!isFlushPending) {
      isFlushPending = true;
      lastFlush = lastFlush.then(() => {
        isFlushPending = false;
        return synchronizeSlices();
      });
    }
    return lastFlush;
  }

  store.subscribe((state, previousState) => {
    if (STORED_SLICE_NAMES.some(name => state[name] !== previousState[name])) {
      flushChanges();
    }
  });

  return { hydration, flushChanges };
}
