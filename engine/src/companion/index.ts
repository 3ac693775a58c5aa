import type { Context } from '../context';

export function createCompanion(_context: Context) {
  return {};
}
