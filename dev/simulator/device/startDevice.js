import { createStore } from 'zustand';
import { createFakeAdapters } from '../../createFakeAdapters';
import { SAMPLE_APPS } from '../../sampleData/sampleApps';
import { drawAppIcon } from '../iconFont';
import { createBrowserStorage } from './browserStorage';
import { createDialogSystemUi } from './createDialogSystemUi';
import {
  INITIAL_DEVICE_STATE,
  readDeviceState,
  restoreDeviceState,
} from './deviceState';
import { monitorPlayback } from './monitorPlayback';
import { startClockDriver } from './startClockDriver';

async function createPreviewAdapters(browserStorage, deviceState) {
  const adapters = createFakeAdapters({
    apps: await Promise.all(
      SAMPLE_APPS.map(async app => ({
        ...app,
        iconUri: await drawAppIcon(app),
      })),
    ),
    startTime: Date.now() + deviceState.clockOffsetMs,
    systemUi: createDialogSystemUi(),
  });
  const { installedApps, logger, storage, systemUi, watchLink } = adapters;
  const { setMany } = storage;

  storage.values = browserStorage.readAppValues();
  storage.setMany = async valuesByKey => {
    await setMany(valuesByKey);
    browserStorage.writeAppValues(valuesByKey);
  };
  logger.logError = (message, error) => {
    const isSimulatedFault =
      storage.failsWrites || installedApps.listMode === 'failing';
    console[isSimulatedFault ? 'warn' : 'error'](message, error);
  };
  // The dialog also pairs a watch, so onboarding can be finished without the panel.
  watchLink.openStore = async () => {
    systemUi.openScreen('watchStore');
  };

  await restoreDeviceState(adapters, deviceState);
  return adapters;
}

/** Starts the simulated phone and watch from the state that the last page load left. */
export async function startDevice() {
  const browserStorage = createBrowserStorage();
  const deviceStore = createStore(() => ({
    ...INITIAL_DEVICE_STATE,
    ...browserStorage.readDeviceState(),
  }));
  const adapters = await createPreviewAdapters(
    browserStorage,
    deviceStore.getState(),
  );
  const readDisplay = () => ({
    time: adapters.clock.getTime(),
    widgetContent: adapters.widget.content,
  });
  const displayStore = createStore(readDisplay);
  const clockDriver = startClockDriver(adapters.clock, publishState);

  // The fakes are plain mutable objects, so their state is polled.
  function publishState() {
    const previousState = deviceStore.getState();
    const state = {
      ...previousState,
      ...readDeviceState(adapters),
      clockOffsetMs: clockDriver.getOffsetMs(),
    };
    if (JSON.stringify(state) !== JSON.stringify(previousState)) {
      deviceStore.setState(state);
    }
    displayStore.setState(readDisplay());
  }

  deviceStore.subscribe(browserStorage.writeDeviceState);

  return {
    adapters,
    clockDriver,
    deviceStore,
    displayStore,
    playbackStore: monitorPlayback(adapters),
    publishState,
    reloadWithState: browserStorage.reloadWithState,
  };
}
