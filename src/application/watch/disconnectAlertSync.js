import { millisecondsInDay } from 'date-fns/constants';
import { getEffectiveState } from '../../domain/premium';
import { createDisconnectAlertConfig } from '../../domain/watchMessages';

/** Keeps the watch able to raise the disconnect alert, which the phone cannot send to it. */
export function startDisconnectAlertSync({ adapters, store, dispatcher }) {
  const { watchLink, clock } = adapters;
  let lastSyncTime = clock.getMonotonicTime();

  async function syncConfig() {
    const state = getEffectiveState(store.getState());
    lastSyncTime = clock.getMonotonicTime();
    if (state.watch.connectionState !== 'notPaired') {
      await watchLink.putDisconnectAlert(
        createDisconnectAlertConfig(state, clock.getTime()),
      );
    }
  }

  // The config covers one week. Renewing it on a notification needs no alarm.
  async function renewConfigDaily() {
    if (clock.getMonotonicTime() - lastSyncTime >= millisecondsInDay) {
      await syncConfig();
    }
  }

  dispatcher.addStateHandler(
    ({ settings, mute, customPatterns, entitlement, watch }) => [
      settings,
      mute,
      customPatterns,
      entitlement.premium,
      watch,
    ],
    syncConfig,
  );
  dispatcher.addEventHandler(['scheduleInvalidated'], syncConfig);
  dispatcher.addEventHandler(['notificationPosted'], renewConfigDaily);
}
