import { createNativeBridge } from './createNativeBridge';

export function createFakeStorage() {
  const bridge = createNativeBridge();

  const storage = {
    values: new Map(),
    /** The keys of each completed `setMany`. */
    writes: [],
    unreadableKeys: new Set(),
    failsWrites: false,

    async getItem(key) {
      await bridge.waitForDispatch();
      if (storage.unreadableKeys.has(key)) {
        throw new Error(`Cannot read storage key "${key}".`);
      }
      return storage.values.get(key) ?? null;
    },

    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      const keys = Object.keys(valuesByKey);
      await bridge.waitForDispatch();
      if (storage.failsWrites) {
        throw new Error(`Cannot write storage keys ${keys.join(', ')}.`);
      }
      entries.forEach(([key, value]) => storage.values.set(key, value));
      storage.writes.push(keys);
    },

    handleProcessDeath: bridge.dropPendingCalls,
  };
  return storage;
}
