import { MINUTE_MS } from '@abt/core';
import cors from '@fastify/cors';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyError } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/accountRoutes';
import { sessionRoutes } from './accounts/sessionRoutes';
import { sweep } from './database/sweep';
import { logFailure, serializers } from './logging';
import { Refusal } from './refusal';
import type { Services } from './services';
import { signInRoutes } from './sign-in/routes';
import { syncRoutes } from './sync/routes';

const SWEEP_EVERY_MS = 30 * MINUTE_MS;

function nameOfStatus(status: number): string {
  if (status >= 500) return 'unavailable';
  return status === 413 ? 'tooLarge' : 'malformed';
}

export async function buildServer(services: Services, stream: { write: (line: string) => void }) {
  const { db, settings } = services;
  const server = Fastify({
    logger: { serializers, stream },
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line at most, so it needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: 4096,
    requestTimeout: 30_000,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setNotFoundHandler((_, reply) => reply.code(404).send({ error: 'notFound' }));
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    reply.code(logFailure(request, error));
    if (error instanceof Refusal) return reply.headers(error.headers).send({ error: error.code });
    return reply.send({ error: nameOfStatus(reply.statusCode) });
  });
  server.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  if (settings.WEB_REDIRECT_URI) {
    const { origin } = new URL(settings.WEB_REDIRECT_URI);
    await server.register(cors, {
      origin,
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }

  server.get('/health', async () => {
    await db.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
  await server.register(signInRoutes, services);
  await server.register(sessionRoutes, services);
  await server.register(accountRoutes, services);
  await server.register(syncRoutes, services);

  const sweeping = setInterval(() => {
    sweep(services).catch((err: unknown) => server.log.error({ err }, 'sweep failed'));
  }, SWEEP_EVERY_MS);
  server.addHook('onClose', () => clearInterval(sweeping));

  return server;
}
