import { memoizeByReference } from '../../domain/memoize';
import { isOwnNotification } from '../../domain/notification';

const MAX_NOTIFYING_APP_COUNT = 1000;

const collectPackageNames = memoizeByReference(
  apps => new Set(apps.map(({ packageName }) => packageName)),
);

/** Loads the launcher's apps, and the others that have posted a notification. */
export function startAppList({ adapters, store, dispatcher }) {
  const { installedApps, logger } = adapters;
  // Only a screen asks for the list, so a background start never reads it.
  let latestRequest = null;

  async function readApps() {
    const launcherApps = await installedApps.listLauncherApps();
    const launcherPackageNames = collectPackageNames(launcherApps);
    const otherApps = await Promise.all(
      [...collectPackageNames(store.getState().notifyingApps)]
        .filter(packageName => !launcherPackageNames.has(packageName))
        .map(packageName => installedApps.getApp(packageName)),
    );
    return [...launcherApps, ...otherApps.filter(app => app !== null)];
  }

  async function loadApps() {
    const request = readApps();
    latestRequest = request;
    try {
      const apps = await request;
      if (latestRequest === request) {
        store.setState({ apps, appsStatus: 'loaded' });
      }
    } catch (error) {
      logger.logError('Listing installed apps failed', error);
      if (latestRequest === request) {
        store.setState({ appsStatus: 'failed' });
      }
    }
  }

  async function reloadApps() {
    if (latestRequest !== null) {
      await loadApps();
    }
  }

  async function recordNotifyingApp(notification) {
    const { packageName } = notification;
    const { notifyingApps, apps } = store.getState();
    if (
      isOwnNotification(notification) ||
      collectPackageNames(notifyingApps).has(packageName)
    ) {
      return;
    }
    store.setState({
      notifyingApps: [...notifyingApps, { packageName }].slice(
        -MAX_NOTIFYING_APP_COUNT,
      ),
    });
    if (!collectPackageNames(apps).has(packageName)) {
      await reloadApps();
    }
  }

  dispatcher.addEventHandler(['notificationPosted'], ({ notification }) =>
    recordNotifyingApp(notification),
  );
  dispatcher.addEventHandler(['listenerConnected'], ({ activeNotifications }) =>
    Promise.all(activeNotifications.map(recordNotifyingApp)),
  );
  dispatcher.addEventHandler(['appResumed'], reloadApps);

  return {
    loadApps,
    openNotificationSettings: packageName =>
      installedApps.openNotificationSettings(packageName),
  };
}
