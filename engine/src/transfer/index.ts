import type { Context } from '../context';

export interface TransferPorts {}

export function createTransfer(_context: Context, _ports: TransferPorts) {
  return {};
}
