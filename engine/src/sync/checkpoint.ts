import { z } from 'zod';
import { localValue } from '../store/localValue';
import type { Transaction } from '../writes/commit';
import { markAllDirty } from './outbox';

const checkpointSchema = z.object({
  /** The server's cursor. Null before anything was read. */
  since: z.string().nullable(),
  /** Nothing is pushed until the account has been read to its end once. */
  hasReadAll: z.boolean(),
  /** The account's profile replaces the phone's, whichever is newer. */
  adoptsProfile: z.boolean(),
  lastSyncAt: z.number().nullable(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

export const storedCheckpoint = localValue('syncCheckpoint', checkpointSchema, {
  since: null,
  hasReadAll: false,
  adoptsProfile: false,
  lastSyncAt: null,
});

export const updateCheckpoint = async (tx: Transaction, changes: Partial<Checkpoint>) =>
  storedCheckpoint.write(tx, { ...(await storedCheckpoint.read(tx.db)), ...changes });

/** Assumes nothing about what the server has: the next sync reads all of it, and sends the rest. */
export async function startOver(tx: Transaction): Promise<void> {
  await markAllDirty(tx.sql);
  await updateCheckpoint(tx, { since: null, hasReadAll: false });
}
