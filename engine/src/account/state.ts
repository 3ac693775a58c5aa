import { z } from 'zod';
import { storedCheckpoint } from '../sync/checkpoint';
import { localValue } from '../store/localValue';
import type { Db } from '../store/store';

const accountSchema = z.object({ id: z.string(), email: z.string(), isErased: z.boolean() });
export type Account = z.infer<typeof accountSchema>;

const stateSchema = z.object({
  /**
   * Only `cloud` talks to the server. `expired` waits for a new sign-in, `undecided` for a choice
   * after signing in to another account, and `erased` for one after the account was deleted elsewhere.
   */
  mode: z.enum(['local', 'cloud', 'expired', 'undecided', 'erased']),
  /** Whose records this phone holds. It outlasts signing out. */
  owner: accountSchema.nullable(),
  /** Who has signed in, while `undecided`. */
  newcomer: accountSchema.nullable(),
  /** `done` once the server has erased the account, until the phone is wiped. */
  deletion: z.object({ requestedAt: z.number(), status: z.enum(['pending', 'done']) }).nullable(),
});
export type AccountState = z.infer<typeof stateSchema>;

export const storedState = localValue('account', stateSchema, {
  mode: 'local',
  owner: null,
  newcomer: null,
  deletion: null,
});

export async function accountStatus(db: Db) {
  const { mode, owner, newcomer, deletion } = await storedState.read(db);
  const { lastSyncAt } = await storedCheckpoint.read(db);
  return {
    mode,
    email: owner?.email ?? null,
    newcomerEmail: newcomer?.email ?? null,
    /** Whether the server may hold data of this phone, signed in or not. */
    hasAccount: owner?.isErased === false,
    isDeletionPending: deletion !== null,
    lastSyncAt,
  };
}
