import type { Device } from '@lca/app/src/device/device';

export function createStandInNotifications(device: Device): Device['notifications'] {
  return device.notifications;
}
