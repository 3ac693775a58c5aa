import type { Context } from '../context';

export interface HealthStorePorts {}

export function createHealthStore(_context: Context, _ports: HealthStorePorts) {
  return {};
}
