const APP_KEY_PREFIX = 'app:';
const DEVICE_KEY = 'simulator:device';

/** Keeps the app's storage and the simulated device's state in `localStorage`. */
export function createBrowserStorage() {
  let isReloading = false;

  function writeItem(key, value) {
    // The page keeps running for a moment after `location.reload()`.
    if (!isReloading) {
      localStorage.setItem(key, value);
    }
  }

  function listAppKeys() {
    return Object.keys(localStorage).filter(key =>
      key.startsWith(APP_KEY_PREFIX),
    );
  }

  const browserStorage = {
    readAppValues: () =>
      new Map(
        listAppKeys().map(key => [
          key.slice(APP_KEY_PREFIX.length),
          localStorage.getItem(key),
        ]),
      ),

    writeAppValues(valuesByKey) {
      Object.entries(valuesByKey).forEach(([key, value]) =>
        writeItem(APP_KEY_PREFIX + key, value),
      );
    },

    readDeviceState: () => JSON.parse(localStorage.getItem(DEVICE_KEY)),

    writeDeviceState(deviceState) {
      writeItem(DEVICE_KEY, JSON.stringify(deviceState));
    },

    /** Replaces everything stored, then reloads the page. */
    reloadWithState({ appValues, deviceState }) {
      listAppKeys().forEach(key => localStorage.removeItem(key));
      browserStorage.writeAppValues(appValues);
      browserStorage.writeDeviceState(deviceState);
      isReloading = true;
      window.location.reload();
    },
  };
  return browserStorage;
}
