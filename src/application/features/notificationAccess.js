const BIND_TIMEOUT_MS = 3000;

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
  function isGrantedButDisconnected() {
    const { isAccessGranted, isListenerConnected } = store.getState();
    return isAccessGranted && !isListenerConnected;
  }

  async function rebindIfDisconnected() {
    if (isGrantedButDisconnected()) {
      await notificationListener.requestRebind();
    }
  }

  /** A new process gives Android time to bind the listener by itself. */
  async function rebindAfterStart() {
    if (isGrantedButDisconnected()) {
      await clock.sleep(BIND_TIMEOUT_MS);
      await rebindIfDisconnected();
    }
  }

  // A post proves a connection, so a `listenerConnected` that failed loses no later post.
  function refreshAccessIfOutdated() {
    const { isAccessGranted, isListenerConnected } = store.getState();
    if (!isAccessGranted || !isListenerConnected) {
      refreshAccess();
    }
  }

  /** When Android ignores the rebind, only switching access off and on again helps. */
  async function reconnectListener() {
    await rebindIfDisconnected();
    await clock.sleep(BIND_TIMEOUT_MS);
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
  dispatcher.addEventHandler(['notificationPosted'], refreshAccessIfOutdated);
  dispatcher.addEventHandler(['runtimeStarted'], rebindAfterStart);
  dispatcher.addEventHandler(['appResumed'], rebindIfDisconnected);

  return {
    openAccessSettings: () => notificationListener.openAccessSettings(),
    reconnectListener,
  };
}
