function createAppRecord({ packageName, label, iconUri = null }) {
  return { packageName, label, iconUri };
}

export function createFakeInstalledApps({ systemUi, apps }) {
  const installedApps = {
    /** An app with `hasLauncherEntry: false` is found only by `getApp`. */
    apps,

    /** `normal`, `failing`, or `stalled` for a call that never settles. */
    listMode: 'normal',

    async listLauncherApps() {
      if (installedApps.listMode === 'failing') {
        throw new Error('The package manager is unavailable.');
      }
      if (installedApps.listMode === 'stalled') {
        return new Promise(() => {});
      }
      return installedApps.apps
        .filter(app => app.hasLauncherEntry !== false)
        .map(createAppRecord);
    },

    async getApp(packageName) {
      const matchingApp = installedApps.apps.find(
        app => app.packageName === packageName,
      );
      return matchingApp ? createAppRecord(matchingApp) : null;
    },

    async openNotificationSettings(packageName) {
      systemUi.openScreen('appNotificationSettings', { packageName });
    },
  };
  return installedApps;
}
