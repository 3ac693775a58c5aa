import type { AccountPorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';

export interface AccountSetup {}

export function createAccountStandIns(_surroundings: Surroundings) {
  const ports: AccountPorts = {};
  return { ports };
}
