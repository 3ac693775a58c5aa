import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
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
