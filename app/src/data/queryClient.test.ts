import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient, createRefresh } from './queryClient';

test('a change during a screen’s first read reaches that screen', async () => {
  const client = createQueryClient();
  let steps = 4000;
  const screen = new QueryObserver(client, {
    queryKey: ['steps'],
    queryFn: async () => steps,
  });
  screen.subscribe(() => undefined);

  steps = 8200;
  createRefresh(client)();

  await expect.poll(() => screen.getCurrentResult().data).toBe(8200);
});

test('during a stream of changes the screens read less often, and end on the last value', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const client = createQueryClient();
  let imported = 0;
  const queryFn = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 50, imported)));
  const screen = new QueryObserver(client, { queryKey: ['count'], queryFn });
  screen.subscribe(() => undefined);
  const refresh = createRefresh(client);

  while (imported < 200) {
    imported++;
    refresh();
    await vi.advanceTimersByTimeAsync(20);
  }
  expect(screen.getCurrentResult().data).toBeGreaterThan(180);
  await vi.advanceTimersByTimeAsync(500);

  expect(screen.getCurrentResult().data).toBe(200);
  expect(queryFn.mock.calls.length).toBeLessThan(30);
});

test('a change drops what a closed screen read, and keeps what an opening one has so far', async () => {
  const client = createQueryClient();
  const refresh = createRefresh(client);
  let steps = 0;
  const read = (name) => ({ queryKey: [name], queryFn: async () => steps });
  await Promise.all([client.fetchQuery(read('opening')), client.fetchQuery(read('closed'))]);
  new QueryObserver(client, read('closed')).subscribe(() => undefined)();

  steps = 8200;
  refresh();

  await expect.poll(() => client.getQueryData(['opening'])).toBe(8200);
  expect(client.getQueryData(['closed'])).toBeUndefined();
});
