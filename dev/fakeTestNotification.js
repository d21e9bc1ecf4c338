const PACKAGE_NAME = 'app.thrum';
const NOTIFICATION_KEY = `${PACKAGE_NAME}|setup-check`;

export function createFakeTestNotification({
  clock,
  notificationListener,
  systemUi,
}) {
  const testNotification = {
    isPermissionGranted: true,

    async requestPermission() {
      if (!testNotification.isPermissionGranted) {
        const response = await systemUi.openScreen('notificationPermission');
        testNotification.isPermissionGranted = response === true;
      }
      return testNotification.isPermissionGranted;
    },

    async post({ title, body }) {
      // Android discards the notification without an error.
      if (!testNotification.isPermissionGranted) {
        return;
      }
      await notificationListener.postNotification({
        packageName: PACKAGE_NAME,
        key: NOTIFICATION_KEY,
        title,
        text: body,
        eventTime: clock.getTime(),
        isSilent: true,
        bypassesDnd: !notificationListener.isDndActive(),
      });
    },

    async cancel() {
      if (notificationListener.activeNotifications.has(NOTIFICATION_KEY)) {
        await notificationListener.removeNotification(NOTIFICATION_KEY);
      }
    },
  };
  return testNotification;
}
