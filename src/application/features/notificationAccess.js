const REBIND_TIMEOUT_MS = 3000;

/** Mirrors notification access and the listener's connection in the store. */
export function startNotificationAccess({ adapters, store, dispatcher }) {
  const { notificationListener, clock } = adapters;

  function refreshAccess() {
    store.setState({
      isAccessGranted: notificationListener.isAccessGranted(),
      isListenerConnected: notificationListener.isConnected(),
    });
  }

  // After an update or a vendor's kill, Android can leave a granted listener unbound.
  async function rebindIfDisconnected() {
    const { isAccessGranted, isListenerConnected } = store.getState();
    if (isAccessGranted && !isListenerConnected) {
      await notificationListener.requestRebind();
    }
  }

  /** When Android ignores the rebind, only switching access off and on again helps. */
  async function reconnectListener() {
    await rebindIfDisconnected();
    await clock.sleep(REBIND_TIMEOUT_MS);
    if (!notificationListener.isConnected()) {
      await notificationListener.openAccessSettings();
    }
  }

  refreshAccess();
  dispatcher.addEventHandler(
    [
      'appResumed',
      'listenerConnected',
      'listenerDisconnected',
      'accessRevoked',
    ],
    refreshAccess,
  );
  dispatcher.addEventHandler(['appResumed'], rebindIfDisconnected);

  return {
    openAccessSettings: () => notificationListener.openAccessSettings(),
    reconnectListener,
  };
}
