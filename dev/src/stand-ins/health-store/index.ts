import type { HealthStorePorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';

export function createHealthStoreStandIns(_surroundings: Surroundings) {
  const ports: HealthStorePorts = {};
  return { ports };
}
