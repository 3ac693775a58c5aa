import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { eraseAccount } from './accounts';
import { getCaller, requireSession } from './authentication';

export const accountRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  requireSession(server, services);

  server.delete('/account', async (request) => {
    const { userId } = getCaller(request);
    // Logged first, so that no erasure is missing from those to repeat after a restore.
    request.log.info({ accountId: userId }, 'erasing account');
    await eraseAccount(services.db, userId);
    return { erased: true };
  });
  done();
};
