import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { extractNotificationData } from './notification-data';
import type { Notifications, PermissionStatus, TapListener } from './types';

/** Equal to `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'alerts';

// Without a handler, a notification that arrives while the app is in the foreground is discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Alerts',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToTaps(listener: TapListener): () => void {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    ExpoNotifications.clearLastNotificationResponse();
    listener(extractNotificationData(notification.request));
  }
  // A tap that starts the app precedes every listener.
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const phoneNotifications: Notifications = {
  getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
  },
  async getDeviceToken() {
    await createAndroidChannel();
    const pushToken = await ExpoNotifications.getDevicePushTokenAsync();
    return { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  async showNotification({ id, title, body, data }) {
    await createAndroidChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },
  subscribeToTaps,
};
