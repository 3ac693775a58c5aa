import type { Context } from '../context';
import type { Commit } from '../writes/commit';
import { updateConnection } from './connection';
import { CalledOff, importOnce } from './importOnce';
import type { HealthStore } from './port';

interface Round {
  /** Somebody has asked for an import since the current one began. */
  isDue: boolean;
  isAskedFor: boolean;
  isCalledOff: boolean;
}

/** Runs one import at a time. Requests that arrive meanwhile share one more. */
export function createImporter(
  context: Context,
  store: HealthStore,
  reportError: (error: unknown) => void,
) {
  let current: { round: Round; done: Promise<void> } | null = null;

  async function work(round: Round) {
    const commit: Commit = (write) =>
      context.commit((tx) => (round.isCalledOff ? Promise.reject(new CalledOff()) : write(tx)));
    try {
      while (round.isDue && !round.isCalledOff) {
        const { isAskedFor } = round;
        round.isDue = round.isAskedFor = false;
        await importOnce({ ...context, commit, store, isAskedFor }).catch((error: unknown) => {
          if (round.isCalledOff) return;
          reportError(error);
          return context.commit((tx) => updateConnection(tx, { hasFailed: true }));
        });
      }
    } finally {
      if (current?.round === round) current = null;
    }
  }

  return {
    run({ isAskedFor } = { isAskedFor: false }): Promise<void> {
      if (current) {
        current.round.isDue = true;
        current.round.isAskedFor ||= isAskedFor;
        return current.done;
      }
      const round = { isDue: true, isAskedFor, isCalledOff: false };
      current = { round, done: work(round) };
      return current.done;
    },

    /** The running import saves nothing more. Nobody waits for it: the store may be slow to answer. */
    callOff: () => {
      if (current) current.round.isCalledOff = true;
      current = null;
    },
  };
}
