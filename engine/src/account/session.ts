import type { Context } from '../context';
import { Refusal } from '../refusal';
import { failedWith } from '../sync/ports';
import { createRunner, type Job } from '../sync/runner';
import { syncOnce } from '../sync/syncOnce';
import { triggerSyncs } from '../sync/triggers';
import type { Transaction } from '../writes/commit';
import type { AccountPorts } from './ports';
import { storedState, type AccountState } from './state';

/** Keeps the phone's standing with the server, and does what follows from it: sync, or deletion. */
export function createSession(context: Context, { authClient, syncClient, network }: AccountPorts) {
  const { db, commit, spawn } = context;
  const runner = createRunner(context, network, findJob);
  triggerSyncs(context, network, runner, async () => (await storedState.read(db)).mode === 'cloud');

  /** What was under way for the old state cannot write into the new one. */
  async function change(tx: Transaction, changes: Partial<AccountState>) {
    await storedState.write(tx, { ...(await storedState.read(tx.db)), ...changes });
    runner.interrupt();
  }

  const eraseAccount: Job = async (run) => {
    await syncClient.deleteAccount(run.signal).catch((error: unknown) => {
      // The reply to an earlier attempt was lost, or another phone was quicker.
      if (!failedWith(error, 'erased')) throw error;
    });
    await run.commit(async (tx) => {
      const state = await storedState.read(tx.db);
      const deletion = state.deletion && ({ ...state.deletion, status: 'done' } as const);
      await storedState.write(tx, { ...state, deletion });
    });
    await context.wipe();
  };

  const whileSignedIn =
    ({ owner }: AccountState, job: Job): Job =>
    async (run) => {
      try {
        await job(run);
      } catch (error) {
        const isErased = failedWith(error, 'erased');
        if (!isErased && !failedWith(error, 'unauthorized')) throw error;
        const mode = isErased ? 'erased' : 'expired';
        await run.commit((tx) => change(tx, { mode, owner: owner && { ...owner, isErased } }));
        await authClient.forgetSession();
      }
    };

  async function findJob(): Promise<Job | null> {
    const state = await storedState.read(db);
    if (state.deletion?.status === 'done') return context.wipe;
    if (state.mode !== 'cloud') return null;
    return whileSignedIn(state, state.deletion ? eraseAccount : (run) => syncOnce(run, syncClient));
  }

  return {
    runner,
    change,
    /** The records stay, on the phone and in the account. */
    goLocal: async (changes?: Partial<AccountState>) => {
      await commit((tx) => change(tx, { mode: 'local', newcomer: null, ...changes }));
      spawn(authClient.endSession());
    },
    refuseWhileDeleting: async () => {
      const { deletion } = await storedState.read(db);
      if (deletion?.status === 'pending') throw new Refusal('deletionPending');
    },
  };
}

export type Session = ReturnType<typeof createSession>;
