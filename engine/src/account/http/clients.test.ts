import { expect, test, vi } from 'vitest';
import { createHttpClients } from './clients';

test('a build without a server URL reports the server as unreachable, without a request', async () => {
  const fetch = vi.fn();
  const { authClient } = createHttpClients({ serverUrl: null, fetch, keychain: {} });

  await expect(authClient.signInUrl({}, 'verifier')).rejects.toMatchObject({
    reason: 'unreachable',
  });
  expect(fetch).not.toHaveBeenCalled();
});
