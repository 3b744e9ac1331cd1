import type { Device } from '@lca/app/src/device/device';
import { createStandInApple } from './apple';
import { createStandInNotifications } from './notifications';

/** Replaces the abilities that need Apple or a push service. */
export function addStandIns(device: Device): Device {
  return { ...device, apple: createStandInApple(device), notifications: createStandInNotifications(device) };
}
