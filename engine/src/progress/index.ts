import type { Context } from '../context';

export function createProgress(_context: Context) {
  return {};
}
