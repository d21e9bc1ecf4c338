import notifyKit, {
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';

const CHANNEL_ID = 'setup-check';
const NOTIFICATION_ID = 'setup-check';

export const testNotification = {
  /** Asks for POST_NOTIFICATIONS and resolves to whether it is granted. */
  async requestPermission() {
    const { authorizationStatus } = await notifyKit.requestPermission();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  },

  async post({ channelName, title, body }) {
    // Low importance has no vibration of its own, so the user feels only Thrum's.
    await notifyKit.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
    });
    await notifyKit.displayNotification({
      id: NOTIFICATION_ID,
      title,
      body,
      android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
    });
  },

  cancel: () => notifyKit.cancelNotification(NOTIFICATION_ID),
};
