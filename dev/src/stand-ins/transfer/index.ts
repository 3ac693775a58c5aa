import type { TransferPorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';

export interface TransferSetup {}

export function createTransferStandIns(_surroundings: Surroundings) {
  const ports: TransferPorts = {};
  return { ports };
}
