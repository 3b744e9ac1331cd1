import type { AlertContent, DeviceToken } from '@lca/contract/alerts';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** A notification replaces an earlier one with the same `id`. */
export type LocalNotification = AlertContent & { id: string };

/** `data` comes from outside the app, so it must be validated. */
export type TapListener = (data: unknown) => void;

export interface Notifications {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to null where there is no push service. */
  getDeviceToken: () => Promise<DeviceToken | null>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Also reports the tap that started the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: TapListener) => () => void;
}
