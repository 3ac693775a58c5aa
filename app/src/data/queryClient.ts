import { QueryClient } from '@tanstack/react-query';

/** The database is on the phone: it needs no network, and tells us when it changes. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

/** A tap and what follows from it are shown at once. More rounds in a row mean an import or a sync. */
const PROMPT_ROUNDS = 3;
/** Such work shares the database with the screens, and so gets three quarters of its time. */
const REST_PER_READING = 3;
const LONGEST_REST_MS = 2000;

const restAfter = (readingMs: number) =>
  new Promise((resolve) =>
    setTimeout(resolve, Math.min(REST_PER_READING * readingMs, LONGEST_REST_MS)),
  );

/** Returns a function that reads again what is on screen. Calls during a refresh share one more. */
export function createRefresh(client: QueryClient): () => void {
  let isRunning = false;
  let isDue = false;
  // A screen that is still opening observes nothing yet. Without its reads it would start over.
  const wasShown = new WeakSet();
  client.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved') wasShown.add(query);
  });

  async function run() {
    isRunning = true;
    for (let round = 1, readingMs = 0; isDue; round++) {
      if (round > PROMPT_ROUNDS) await restAfter(readingMs);
      const start = performance.now();
      // A first read is not started anew, and may have begun before the change.
      isDue = client.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
      // Dropped, so that a screen never opens on outdated values.
      client.removeQueries({
        type: 'inactive',
        fetchStatus: 'idle',
        predicate: (query) => wasShown.has(query),
      });
      await client.invalidateQueries({ refetchType: 'all' });
      readingMs = performance.now() - start;
    }
    isRunning = false;
  }

  return () => {
    isDue = true;
    if (!isRunning) void run();
  };
}
