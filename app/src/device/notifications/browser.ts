import type { LocalNotification, Notifications, PermissionStatus, TapListener } from './types';

const tapListeners = new Set<TapListener>();

function readPermission(): PermissionStatus {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function createNotification({ id, title, body, data }: LocalNotification): void {
  // The tag merges the copies from several open tabs.
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    for (const listener of tapListeners) listener(data);
  });
}

export const browserNotifications: Notifications = {
  getPermission: () => Promise.resolve(readPermission()),
  async requestPermission() {
    if (readPermission() === 'undetermined') await Notification.requestPermission();
    return readPermission();
  },
  getDeviceToken: () => Promise.resolve(null),
  showNotification: (notification) => Promise.resolve(notification).then(createNotification),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
