import type { Engine } from '@abt/engine';
import type { QueryClient } from '@tanstack/react-query';
import { isFetchingFirstResult } from './queryClient';

/** A tap and what follows from it are shown at once. More rounds in a row mean an import or a sync. */
const UNTHROTTLED_ROUNDS = 3;
/** Such work shares the database with the screens, and so gets three quarters of its time. */
const DELAY_FACTOR = 3;
const MAX_DELAY_MS = 2000;

/**
 * Returns a function that refetches what is on screen. Calls during a refetch share one more.
 * Unless `isBulk` is set, the user waits for the result, so bulk writes pause until it is shown.
 */
export function createRefresh(client: QueryClient, pauseBulkWrites: Engine['pauseBulkWrites']) {
  let currentLoop: Promise<void> | null = null;
  let isStale = false;
  let roundCount = 0;
  let wasLastChangeBulk = false;
  let skipDelay: (() => void) | undefined;

  // A screen that is still opening observes nothing yet. Without its reads it would start over.
  const wasShown = new WeakSet();
  client.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved') wasShown.add(query);
  });

  const delayNextRound = (refetchMs: number) =>
    new Promise<void>((resolve) => {
      skipDelay = resolve;
      setTimeout(resolve, Math.min(DELAY_FACTOR * refetchMs, MAX_DELAY_MS));
    });

  async function refetchWhileStale() {
    let refetchMs = 0;
    while (isStale) {
      if (roundCount >= UNTHROTTLED_ROUNDS) await delayNextRound(refetchMs);
      roundCount++;
      const start = performance.now();
      // A first fetch is not restarted, and may have begun before the change.
      isStale = isFetchingFirstResult(client);
      // Dropped, so that a screen never opens on outdated values.
      client.removeQueries({
        type: 'inactive',
        fetchStatus: 'idle',
        predicate: (query) => wasShown.has(query),
      });
      await client.invalidateQueries({ refetchType: 'all' });
      refetchMs = performance.now() - start;
    }
    roundCount = 0;
    currentLoop = null;
  }

  return function refreshQueries({ isBulk } = { isBulk: false }): void {
    if (wasLastChangeBulk && !isBulk) {
      roundCount = 0;
      skipDelay?.();
    }
    wasLastChangeBulk = isBulk;
    isStale = true;
    currentLoop ??= refetchWhileStale();
    if (isBulk) return;
    const resumeBulkWrites = pauseBulkWrites();
    void currentLoop.finally(resumeBulkWrites);
  };
}
