import type { Device } from '@lca/app/src/device/device';

export function createStandInApple(device: Device): Device['apple'] {
  return device.apple;
}
