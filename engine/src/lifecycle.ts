import { createListeners } from './listeners';
import type { BasePorts } from './ports';

type Job = () => Promise<unknown>;

/** Runs the jobs that subjects register for the app's opening and for the background task. */
export function createLifecycle({ appState, reportError }: BasePorts) {
  const openingJobs = createListeners<Job>();
  const backgroundJobs = createListeners<Job>();
  const stoppers = createListeners<() => void>();
  const running = new Set<Promise<unknown>>();

  /** For work that nobody waits for. A failure is reported and stops nothing else. */
  function spawn(work: Promise<unknown>): void {
    const tracked = work.catch(reportError).finally(() => running.delete(tracked));
    running.add(tracked);
  }

  /** Resolves once all spawned work has ended. */
  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running);
  }

  function open(isActive: boolean) {
    if (isActive) for (const job of openingJobs.all()) spawn(job());
  }

  /** Call when the screens mount. Returns the function that stops timers and connections. */
  function start(): () => void {
    open(appState.isActive());
    const stopListening = appState.onChange(open);
    return () => {
      stopListening();
      for (const stop of stoppers.all()) stop();
    };
  }

  /** One job after another, so that a sync carries what the import before it brought. */
  async function runInBackground(): Promise<void> {
    for (const job of backgroundJobs.all()) await job().catch(reportError);
    await idle();
  }

  return {
    /** At launch and on each return to the foreground. */
    onOpen: openingJobs.add,
    onBackgroundRun: backgroundJobs.add,
    onStop: stoppers.add,
    spawn,
    idle,
    start,
    runInBackground,
  };
}
