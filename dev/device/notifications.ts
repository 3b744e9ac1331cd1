import type { Device } from '@lca/app/src/device/device';
import type { LocalNotification, Notifications, TapListener } from '@lca/app/src/device/notifications/types';
import { showToast } from '@lca/app/src/ui/toast';
import type { AlertData } from '@lca/contract/alerts';
import { Platform } from 'react-native';

const TOKEN_STORAGE_KEY = 'stand-in-device-token';
const POLL_INTERVAL_MS = 1500;

/** Shown as toasts without the system's permission. A toast for another type would replace the app's own. */
const TOAST_TYPES: AlertData['type'][] = ['breaker_live', 'key_listing', 'key_lot'];

/** Replaces the push service: polls the fake notifier, and shows its messages as local notifications. */
export function createStandInNotifications({
  notifications,
  storage,
  serverUrl,
  createId,
}: Device): Notifications {
  async function fetchMessages(): Promise<LocalNotification[]> {
    const deviceToken = await storage.getItem(TOKEN_STORAGE_KEY);
    if (!deviceToken) return [];
    const response = await fetch(`${serverUrl}/dev/notifications/fetch`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ deviceToken }),
    }).catch(() => null);
    return response?.ok ? ((await response.json()) as LocalNotification[]) : [];
  }

  async function showNewMessages(onTap: TapListener): Promise<void> {
    for (const message of await fetchMessages()) {
      if ((await notifications.getPermission()) === 'granted') {
        await notifications.showNotification(message);
      } else if (TOAST_TYPES.includes(message.data.type)) {
        const action = { label: 'Open', onPress: () => onTap(message.data) };
        showToast({ title: message.title, detail: message.body, action });
      }
    }
  }

  return {
    ...notifications,
    async getDeviceToken() {
      const token = (await storage.getItem(TOKEN_STORAGE_KEY)) ?? createId();
      await storage.setItem(TOKEN_STORAGE_KEY, token);
      return { token, platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }) };
    },
    subscribeToTaps(listener) {
      const unsubscribe = notifications.subscribeToTaps(listener);
      const timer = setInterval(() => void showNewMessages(listener), POLL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
