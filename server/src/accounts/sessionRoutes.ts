import type { ExchangeReply } from '@abt/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { transaction } from '../database/connect';
import { clientOf, limit } from '../limits/rateLimits';
import type { Services } from '../services';
import { redeemGrant } from '../sign-in/signIns';
import { findAccount, openAccount } from './accounts';
import { endSession, refreshSession, startSession } from './sessions';

const exchangeSchema = z.object({ code: z.string(), verifier: z.string().min(43).max(128) });
const refreshSchema = z.object({ refreshToken: z.string() });

export const sessionRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  const { db, now } = services;
  server.addHook('onRequest', (request) => limit(services, 'tokensPerClient', clientOf(request)));

  server.post('/session', { schema: { body: exchangeSchema } }, async ({ body }) => {
    const { email, purpose } = await redeemGrant(services, body.code, body.verifier);
    return transaction(db, async (tx): Promise<ExchangeReply> => {
      const [account] = await (purpose === 'sync'
        ? openAccount(tx, email, now())
        : findAccount(tx, email));
      if (!account) return { email, session: null };
      const tokens = await startSession(tx, account.userId, now());
      return { email, session: { accountId: account.userId, ...tokens } };
    });
  });

  server.post('/session/refresh', { schema: { body: refreshSchema } }, ({ body }) =>
    refreshSession(services, body.refreshToken),
  );

  server.post('/session/revoke', { schema: { body: refreshSchema } }, async ({ body }, reply) => {
    await endSession(db, body.refreshToken);
    return reply.code(204).send();
  });

  done();
};
