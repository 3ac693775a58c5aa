import { countRows, pushSchema, SYNC_PAGE_ROWS } from '@abt/core';
import compress from '@fastify/compress';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getCaller, requireSession } from '../accounts/authentication';
import { limit } from '../limits/rateLimits';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { cursorSchema } from './cursor';
import { pull, pullReply } from './pull';
import { push } from './push';

/** Packed or unpacked. A full page in which every note is as long as it can be has 6.4 MB. */
const PUSH_LIMIT_BYTES = 8 * 2 ** 20;

const querystring = z.object({ since: cursorSchema.optional() });

export const syncRoutes: FastifyPluginAsyncZod<Services> = async (server, services) => {
  const { db } = services;

  await server.register(compress, {
    globalCompression: false,
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
  });
  requireSession(server, services);

  server.get('/sync', { schema: { querystring } }, async (request, reply) => {
    const { userId, head } = getCaller(request);
    const { since } = request.query;
    reply.type('application/json; charset=utf-8');
    if (since?.tag === head.tag && since.revision === head.revision) {
      return pullReply([], head.revision, head);
    }
    await limit(services, 'pagesPerAccount', userId);
    reply.compress(await pull(db, userId, since));
    return reply;
  });

  server.post(
    '/sync',
    {
      schema: { querystring, body: pushSchema },
      bodyLimit: PUSH_LIMIT_BYTES,
      onRequest: (request) => limit(services, 'pagesPerAccount', getCaller(request).userId),
    },
    async (request) => {
      const { userId } = getCaller(request);
      const { rows } = request.body;
      if (countRows(rows) > SYNC_PAGE_ROWS) throw new Refusal('tooLarge');
      await limit(services, 'rowsPerAccount', userId, countRows(rows));
      return push(db, userId, request.query.since, rows);
    },
  );
};
