import { NativeModules } from 'react-native';

const { ThrumNotificationListener } = NativeModules;

/** The three predicates are synchronous, so their result is never stale. */
export const notificationListener = {
  isAccessGranted: () => ThrumNotificationListener.isAccessGranted(),

  isConnected: () => ThrumNotificationListener.isConnected(),

  isDndActive: () => ThrumNotificationListener.isDndActive(),

  /** Resolves once the system screen is open, not when the user returns. */
  openAccessSettings: () => ThrumNotificationListener.openAccessSettings(),

  /** Resolves once requested. A successful rebind queues `listenerConnected`. */
  requestRebind: () => ThrumNotificationListener.requestRebind(),
};
