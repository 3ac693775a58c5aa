import type { Context } from '../context';

export interface AccountPorts {}

export function createAccount(_context: Context, _ports: AccountPorts) {
  return {};
}
