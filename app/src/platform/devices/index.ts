import type { DevicesPorts } from '@abt/engine';

export function createDevicesPorts(): DevicesPorts {
  return {};
}
