import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient } from './queryClient';
import { createRefresh } from './refresh';

const ignorePause = () => () => undefined;

test('a change during a screen’s first read reaches that screen', async () => {
  const client = createQueryClient(ignorePause);
  let steps = 4000;
  const screen = new QueryObserver(client, {
    queryKey: ['steps'],
    queryFn: async () => steps,
  });
  screen.subscribe(() => undefined);

  steps = 8200;
  createRefresh(client, ignorePause)();

  await expect.poll(() => screen.getCurrentResult().data).toBe(8200);
});

test('during a stream of changes the screens read less often, and end on the last value', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const client = createQueryClient(ignorePause);
  let imported = 0;
  const queryFn = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 50, imported)));
  const screen = new QueryObserver(client, { queryKey: ['count'], queryFn });
  screen.subscribe(() => undefined);
  const refresh = createRefresh(client, ignorePause);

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
  const client = createQueryClient(ignorePause);
  const refresh = createRefresh(client, ignorePause);
  let steps = 0;
  const read = (name) => ({ queryKey: [name], queryFn: async () => steps });
  await Promise.all([client.fetchQuery(read('opening')), client.fetchQuery(read('closed'))]);
  new QueryObserver(client, read('closed')).subscribe(() => undefined)();

  steps = 8200;
  refresh();

  await expect.poll(() => client.getQueryData(['opening'])).toBe(8200);
  expect(client.getQueryData(['closed'])).toBeUndefined();
});

/** A screen whose query takes 500 ms, after a stream of bulk changes has throttled its refresh. */
async function createThrottledScreen() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const client = createQueryClient(ignorePause);
  const habit = { isChecked: false };
  const screen = new QueryObserver(client, {
    queryKey: ['habit'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 500, habit.isChecked)),
    initialData: false,
  });
  screen.subscribe(() => undefined);
  const resumeBulkWrites = vi.fn();
  const pauseBulkWrites = vi.fn(() => resumeBulkWrites);
  const refreshQueries = createRefresh(client, pauseBulkWrites);
  for (let changeCount = 0; changeCount < 16; changeCount++) {
    refreshQueries({ isBulk: true });
    await vi.advanceTimersByTimeAsync(100);
  }
  return { habit, screen, refreshQueries, pauseBulkWrites, resumeBulkWrites };
}

test('bulk changes do not pause bulk writes', async () => {
  const { pauseBulkWrites } = await createThrottledScreen();

  expect(pauseBulkWrites).not.toHaveBeenCalled();
});

test('the user’s change skips the delay that bulk changes caused', async () => {
  const { habit, screen, refreshQueries } = await createThrottledScreen();

  habit.isChecked = true;
  refreshQueries({ isBulk: false });
  await vi.advanceTimersByTimeAsync(500);

  expect(screen.getCurrentResult().data).toBe(true);
});

test('the user’s change pauses bulk writes until it is refetched', async () => {
  const { refreshQueries, resumeBulkWrites } = await createThrottledScreen();

  refreshQueries({ isBulk: false });

  await vi.advanceTimersByTimeAsync(499);
  expect(resumeBulkWrites).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(resumeBulkWrites).toHaveBeenCalledOnce();
});
