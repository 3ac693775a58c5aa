import type { Context } from '../context';

export interface DevicesPorts {}

export function createDevices(_context: Context, _ports: DevicesPorts) {
  return {};
}
