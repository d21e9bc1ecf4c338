import { NativeModules } from 'react-native';

const { ThrumInstalledApps } = NativeModules;

/** An app is `{ packageName, label, iconUri }`; `iconUri` is null without an icon. */
export const installedApps = {
  /** Resolves to the apps that have a launcher entry, except Thrum. */
  listLauncherApps: () => ThrumInstalledApps.listLauncherApps(),

  /** Resolves to the app, or null when it is not installed or not visible. */
  getApp: packageName => ThrumInstalledApps.getApp(packageName),

  /** Resolves once the app's system notification settings are open. */
  openNotificationSettings: packageName =>
    ThrumInstalledApps.openNotificationSettings(packageName),
};
