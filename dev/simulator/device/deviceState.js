export const INITIAL_DEVICE_STATE = {
  clockOffsetMs: 0,
  isAccessGranted: false,
  isListenerConnected: false,
  isDndActive: false,
  activeNotifications: [],
  watchConnectionState: 'notPaired',
  watchStatus: { charging: false, docked: false, screenOn: false },
  isWatchSleepModeActive: false,
  watchReplyDelayMs: 0,
  isOnline: true,
  purchaseState: null,
  powerStatus: { canScheduleExactAlarms: true, isBatteryRestricted: false },
  isSpeechEngineInstalled: true,
  hasCallInProgress: false,
  canPostNotifications: false,
  uses24HourFormat: true,
  isStorageFull: false,
  appListMode: 'normal',
  isSilencedByPackageName: {},
  savedBackup: null,
};

/** Returns the part of the fakes' state that the panel shows and a reload keeps. */
export function readDeviceState(adapters) {
  const { billing, notificationListener, speechEngine, watchLink } = adapters;
  return {
    isAccessGranted: notificationListener.isAccessGranted(),
    isListenerConnected: notificationListener.isConnected(),
    isDndActive: notificationListener.isDndActive(),
    activeNotifications: [...notificationListener.activeNotifications.values()],
    watchConnectionState: watchLink.connectionState,
    watchStatus: watchLink.status,
    isWatchSleepModeActive: watchLink.isSleepModeActive,
    watchReplyDelayMs: watchLink.replyDelayMs,
    isOnline: billing.isOnline,
    purchaseState: billing.purchaseState,
    powerStatus: { ...adapters.powerSettings.status },
    isSpeechEngineInstalled: speechEngine.isEngineInstalled,
    hasCallInProgress: speechEngine.hasCallInProgress,
    canPostNotifications: adapters.testNotification.isPermissionGranted,
    uses24HourFormat: adapters.deviceInfo.uses24HourFormat,
    isStorageFull: adapters.storage.failsWrites,
    appListMode: adapters.installedApps.listMode,
  };
}

export async function restoreDeviceState(adapters, state) {
  const { billing, notificationListener, speechEngine, watchLink } = adapters;
  watchLink.connectionState = state.watchConnectionState;
  watchLink.setStatus(state.watchStatus);
  watchLink.isSleepModeActive = state.isWatchSleepModeActive;
  watchLink.replyDelayMs = state.watchReplyDelayMs;
  billing.isOnline = state.isOnline;
  billing.purchaseState = state.purchaseState;
  speechEngine.isEngineInstalled = state.isSpeechEngineInstalled;
  speechEngine.hasCallInProgress = state.hasCallInProgress;
  adapters.powerSettings.status = { ...state.powerStatus };
  adapters.testNotification.isPermissionGranted = state.canPostNotifications;
  adapters.deviceInfo.uses24HourFormat = state.uses24HourFormat;
  adapters.storage.failsWrites = state.isStorageFull;
  adapters.installedApps.listMode = state.appListMode;

  notificationListener.setDndActive(state.isDndActive);
  state.activeNotifications.forEach(notification =>
    notificationListener.activeNotifications.set(
      notification.key,
      notification,
    ),
  );
  if (state.isAccessGranted) {
    await notificationListener.grantAccess();
  }
  if (!state.isListenerConnected) {
    await notificationListener.disconnectListener();
  }
}
