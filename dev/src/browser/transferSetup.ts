import type { TransferSetup } from '../stand-ins/transfer';

export const transferSetup: TransferSetup = {};
