import { millisecondsInDay } from 'date-fns/constants';
import { getEffectiveState } from '../../domain/premium';
import { createDisconnectAlertConfig } from '../../domain/watchMessages';

/** Keeps the watch able to raise the disconnect alert, which the phone cannot send to it. */
export function startDisconnectAlertSync({ adapters, store, dispatcher }) {
  const { watchLink, clock, logger } = adapters;
  let renewalTime = Infinity;

  async function syncConfig() {
    const state = getEffectiveState(store.getState());
    if (state.watch.connectionState === 'notPaired') {
      return;
    }
    renewalTime = clock.getMonotonicTime() + millisecondsInDay;
    try {
      await watchLink.putDisconnectAlert(
        createDisconnectAlertConfig(state, clock.getTime()),
      );
    } catch (error) {
      logger.logError('watchLink.putDisconnectAlert failed', error);
      renewalTime = clock.getMonotonicTime();
    }
  }

  // The config covers one week. Renewing it on a notification needs no alarm.
  async function renewConfigIfDue() {
    if (clock.getMonotonicTime() >= renewalTime) {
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
  dispatcher.addEventHandler(['notificationPosted'], renewConfigIfDue);
}
