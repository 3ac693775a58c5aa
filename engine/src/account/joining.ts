import type { Context } from '../context';
import { startOver, updateCheckpoint } from '../sync/checkpoint';
import { holdsRows } from '../sync/outbox';
import type { Transaction } from '../writes/commit';
import type { Identity } from './ports';
import type { Session } from './session';
import { storedState, type Account } from './state';

/** Ties the phone's records to the account that has signed in, asking first if they are another's. */
export function createJoining({ db, commit, spawn, wipe }: Context, { change, runner }: Session) {
  let isMakingRoom = false;

  async function join(tx: Transaction, account: Account) {
    const { owner } = await storedState.read(tx.db);
    if (owner?.id !== account.id)
      await updateCheckpoint(tx, { adoptsProfile: true, lastSyncAt: null });
    await startOver(tx);
    await change(tx, { mode: 'cloud', owner: account, newcomer: null });
  }

  return {
    admit: async ({ accountId, email }: Identity) => {
      if (accountId === null) return;
      const account = { id: accountId, email, isErased: false };
      await commit(async (tx) => {
        const { owner } = await storedState.read(tx.db);
        const holdsAnothers = owner && owner.id !== account.id && (await holdsRows(tx.sql));
        await (holdsAnothers
          ? change(tx, { mode: 'undecided', newcomer: account })
          : join(tx, account));
      });
      spawn(runner.run());
    },

    decide: async (choice: 'upload' | 'wipe') => {
      const { newcomer } = await storedState.read(db);
      if (!newcomer) return;
      if (choice === 'wipe') {
        isMakingRoom = true;
        await wipe().finally(() => (isMakingRoom = false));
      }
      await commit((tx) => join(tx, newcomer));
      spawn(runner.run());
    },

    /** True during the one wipe that must leave the session alone. */
    isMakingRoom: () => isMakingRoom,
  };
}
