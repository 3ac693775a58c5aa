import type { Context } from '../context';
import type { Commit } from '../writes/commit';
import { updateConnection } from './connection';
import { CalledOff, importOnce } from './importOnce';
import type { HealthStore } from './port';

interface Round {
  /** Somebody has asked for an import since the current one began. */
  isDue: boolean;
  isAskedFor: boolean;
  needsForeground: boolean;
  isCalledOff: boolean;
}

/** Runs one import at a time. Requests that arrive meanwhile share one more. */
export function createImporter(
  context: Context,
  store: HealthStore,
  reportError: (error: unknown) => void,
) {
  let current: { round: Round; done: Promise<void> } | null = null;

  /** The running import saves nothing more. Nobody waits for it: the store may be slow to answer. */
  function callOff() {
    if (current) current.round.isCalledOff = true;
    current = null;
  }

  context.appState.onChange((isActive) => {
    if (!isActive && current?.round.needsForeground) callOff();
  });

  async function work(round: Round) {
    const keepToForeground = () => void (round.needsForeground = true);
    const commit: Commit = (write) =>
      context.commitBulk((tx) => (round.isCalledOff ? Promise.reject(new CalledOff()) : write(tx)));
    try {
      while (round.isDue && !round.isCalledOff) {
        const { isAskedFor } = round;
        round.isDue = round.isAskedFor = false;
        const setting = { ...context, commit, store, isAskedFor, keepToForeground };
        await importOnce(setting).catch((error: unknown) => {
          if (round.isCalledOff) return;
          reportError(error);
          // On a full disk the commit below rejects too, which would drop the import that is due.
          if (round.isDue) return;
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
      const round = { isDue: true, isAskedFor, needsForeground: false, isCalledOff: false };
      current = { round, done: work(round) };
      return current.done;
    },
    callOff,
  };
}
