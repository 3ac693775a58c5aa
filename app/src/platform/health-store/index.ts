import type { HealthStorePorts } from '@abt/engine';

export function createHealthStorePorts(): HealthStorePorts {
  return {};
}
