import type { DevicesPorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';

export function createDevicesStandIns(_surroundings: Surroundings) {
  const ports: DevicesPorts = {};
  return { ports };
}
