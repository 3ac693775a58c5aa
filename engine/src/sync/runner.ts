import { MINUTE_MS } from '@abt/core';
import type { Context } from '../context';
import { createListeners } from '../listeners';
import { ServerFailure, type Network } from './ports';
import type { Run, SyncActivity } from './run';

const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

const AT_REST: SyncActivity = { isRunning: false, progress: null, problem: null, rejected: [] };

/** Spread out, so that phones do not all come back at once after an outage. */
const backoffMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 - Math.random() / 2);

export type Job = (run: Run) => Promise<void>;

/** Runs one job at a time, and tells how it goes. `findJob` gives null if there is nothing to do. */
export function createRunner(
  context: Context,
  network: Network,
  findJob: () => Promise<Job | null>,
) {
  const watchers = createListeners<() => void>();
  const failureWatchers = createListeners<(retryInMs: number) => void>();
  let activity = AT_REST;
  let controller = new AbortController();
  let failures = 0;
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  function show(news: Partial<SyncActivity>) {
    activity = { ...activity, ...news };
    for (const watcher of watchers.all()) watcher();
  }

  const runUntil = (signal: AbortSignal): Run => ({
    db: context.db,
    sql: context.sql,
    signal,
    commit: (work) =>
      context.commitBulk((tx) =>
        signal.aborted ? Promise.reject(new Error('Interrupted')) : work(tx),
      ),
    report(news) {
      if (!signal.aborted) show(news);
    },
  });

  async function problemOf(error: unknown): Promise<SyncActivity['problem']> {
    if (!(error instanceof ServerFailure)) return 'failed';
    if (error.reason === 'outdated') return 'outdated';
    return (await network.isOnline()) ? 'unreachable' : 'offline';
  }

  async function attempt() {
    waiting = null;
    const run = runUntil(controller.signal);
    const job = await findJob();
    if (!job) return;
    run.report({ isRunning: true });
    try {
      await job(run);
      failures = 0;
      run.report({ problem: null });
    } catch (error) {
      if (run.signal.aborted) return;
      run.report({ problem: await problemOf(error) });
      const isExpected = error instanceof ServerFailure;
      const retryInMs = Math.max(backoffMs(failures++), isExpected ? error.retryAfterMs : 0);
      for (const watcher of failureWatchers.all()) watcher(retryInMs);
      if (!isExpected) throw error;
    } finally {
      run.report({ isRunning: false, progress: null });
    }
  }

  return {
    /** Calls during a run share one more. Trouble with the server shows in the activity alone. */
    run: (): Promise<void> => {
      waiting ??= last.then(attempt);
      last = Promise.allSettled([waiting]);
      return waiting;
    },
    /** Call it inside the transaction that changes what there is to do. */
    interrupt: () => {
      controller.abort();
      controller = new AbortController();
      failures = 0;
      show(AT_REST);
    },
    activity: () => activity,
    onActivity: watchers.add,
    onFailure: failureWatchers.add,
  };
}

export type Runner = ReturnType<typeof createRunner>;
