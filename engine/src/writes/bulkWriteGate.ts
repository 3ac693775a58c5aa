import type { AppState } from '../ports';
import { delayWhileOpen } from '../waiting';

/** A caller that never resumes must not stop sync. */
const PAUSE_TIMEOUT_MS = 5000;

/**
 * The store's queue is FIFO, so during a sync or a health-store import each statement of a query
 * waits for one more transaction. With these paused, the whole query waits for at most one.
 */
export function createBulkWriteGate(appState: AppState) {
  const pauses = new Set<Promise<unknown>>();

  /** Returns the function that resumes. A pause also ends when the app leaves the foreground. */
  function pauseBulkWrites(): () => void {
    const controller = new AbortController();
    const pause: Promise<unknown> = delayWhileOpen(
      PAUSE_TIMEOUT_MS,
      controller.signal,
      appState,
    ).then(() => pauses.delete(pause));
    pauses.add(pause);
    return () => controller.abort();
  }

  async function waitUntilResumed(): Promise<void> {
    while (pauses.size > 0) await Promise.all(pauses);
  }

  return { pauseBulkWrites, waitUntilResumed };
}
