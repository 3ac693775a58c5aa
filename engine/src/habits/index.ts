import type { Context } from '../context';

export function createHabits(_context: Context) {
  return {};
}
