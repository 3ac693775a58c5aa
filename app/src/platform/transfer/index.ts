import type { TransferPorts } from '@abt/engine';

export function createTransferPorts(): TransferPorts {
  return {};
}
