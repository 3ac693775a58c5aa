import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueryClient } from './queryClient';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const SLOW_QUERY = {
  queryKey: ['steps'],
  queryFn: () => new Promise((resolve) => setTimeout(resolve, 500, 4000)),
};

test('a first fetch pauses bulk writes until shortly after its result', async () => {
  const resumeBulkWrites = vi.fn();
  void createQueryClient(() => resumeBulkWrites).fetchQuery(SLOW_QUERY);

  await vi.advanceTimersByTimeAsync(500);
  expect(resumeBulkWrites).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(100);
  expect(resumeBulkWrites).toHaveBeenCalledOnce();
});

test('a refetch does not pause bulk writes', () => {
  const pauseBulkWrites = vi.fn();
  const client = createQueryClient(pauseBulkWrites);
  client.setQueryData(SLOW_QUERY.queryKey, 3000);

  void client.fetchQuery({ ...SLOW_QUERY, staleTime: 0 });

  expect(client.isFetching()).toBe(1);
  expect(pauseBulkWrites).not.toHaveBeenCalled();
});
