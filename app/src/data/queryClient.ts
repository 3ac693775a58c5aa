import type { Engine } from '@abt/engine';
import { QueryClient } from '@tanstack/react-query';

/** A suspended screen starts its next query only after React has rendered the last result. */
const NEXT_QUERY_GRACE_MS = 100;

export const isFetchingFirstResult = (client: QueryClient): boolean =>
  client.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;

/** The database is on the phone: it needs no network, and tells us when it changes. */
export function createQueryClient(pauseBulkWrites: Engine['pauseBulkWrites']): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  // A screen is blank until its queries have a first result, so these go before a sync or an import.
  let resumeBulkWrites: (() => void) | null = null;
  client.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated') return;
    if (isFetchingFirstResult(client)) {
      resumeBulkWrites ??= pauseBulkWrites();
    } else if (resumeBulkWrites) {
      setTimeout(resumeBulkWrites, NEXT_QUERY_GRACE_MS);
      resumeBulkWrites = null;
    }
  });
  return client;
}
