import type { AccountPorts } from '@abt/engine';

export function createAccountPorts(): AccountPorts {
  return {};
}
