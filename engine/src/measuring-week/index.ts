import type { Context } from '../context';

export function createMeasuringWeek(_context: Context) {
  return {};
}
