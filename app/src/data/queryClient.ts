import { QueryClient } from '@tanstack/react-query';

/** The database is on the phone: it needs no network, and tells us when it changes. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

/** Returns a function that reads again what is on screen. Calls during a refresh share one more. */
export function createRefresh(client: QueryClient): () => void {
  let isRunning = false;
  let isDue = false;

  async function run() {
    isRunning = true;
    while (isDue) {
      // A first read is not started anew, and may have begun before the change.
      isDue = client.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
      // Dropped, so that a screen never opens on outdated values.
      client.removeQueries({ type: 'inactive', fetchStatus: 'idle' });
      await client.invalidateQueries({ refetchType: 'all' });
    }
    isRunning = false;
  }

  return () => {
    isDue = true;
    if (!isRunning) void run();
  };
}
