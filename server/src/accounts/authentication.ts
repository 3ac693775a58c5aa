import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../database/connect';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { Services } from '../services';
import type { Cursor } from '../sync/cursor';
import { createSessionRefusal, hashSessionKey } from './sessions';
import { accounts, sessions } from './tables';

interface Caller {
  userId: string;
  /** Loaded with the session, so that a poll without changes takes one query. */
  head: Cursor;
}

/** Concurrent requests share one query. Nothing is cached, so a revocation applies at once. */
function createSessionLoader(db: Database) {
  const findSessions = db
    .select({
      keyHash: sessions.keyHash,
      accessHash: sessions.accessHash,
      accessExpiresAt: sessions.accessExpiresAt,
      userId: sessions.userId,
      head: { revision: accounts.revision, tag: accounts.tag },
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.userId, sessions.userId))
    .where(sql`${sessions.keyHash} = ANY(${sql.placeholder('keyHashes')})`)
    .prepare('find_sessions');

  return new DataLoader(
    async (keyHashes: readonly string[]) => {
      const rows = await findSessions.execute({ keyHashes });
      return keyHashes.map((keyHash) => rows.find((session) => session.keyHash === keyHash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: (load) => setImmediate(load) },
  );
}

/** Makes every route of the plugin `server` check the access token before it reads the body. */
export function requireSession(server: FastifyInstance, { db, now }: Services): void {
  const sessionLoader = createSessionLoader(db);

  server.decorateRequest('caller', null);
  server.addHook('onRequest', async (request) => {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const session = await sessionLoader.load(hashSessionKey(accessToken));
    if (!session) throw await createSessionRefusal(db, accessToken);
    if (session.accessHash !== sha256(accessToken) || session.accessExpiresAt.getTime() <= now()) {
      throw new Refusal('unauthorized');
    }
    request.setDecorator<Caller>('caller', session);
  });
}

export const getCaller = (request: FastifyRequest) => request.getDecorator<Caller>('caller');
