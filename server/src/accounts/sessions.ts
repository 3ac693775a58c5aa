import { DAY_MS, MINUTE_MS, type Tokens } from '@abt/core';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { transaction, type Queries } from '../database/connect';
import { Refusal } from '../refusal';
import { randomSecret, sha256 } from '../secrets';
import type { Services } from '../services';
import type { Cursor } from '../sync/cursor';
import { accounts, erasedSessions, sessions } from './tables';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const REFRESH_LIFE_MS = 180 * DAY_MS;
/** Of a refresh that was sent several times, any of the latest replies may be the one that arrived. */
const SUCCESSORS_KEPT = 8;

const keyOf = (token: string) => token.slice(0, token.indexOf('.'));
const keyHashOf = (token: string) => sha256(keyOf(token));

function issueTokens(key: string, now: number, stillValid: string[]) {
  const tokens: Tokens = {
    accessToken: `${key}.${randomSecret()}`,
    refreshToken: `${key}.${randomSecret()}`,
  };
  const stored = {
    accessHash: sha256(tokens.accessToken),
    accessExpiresAt: new Date(now + ACCESS_LIFE_MS),
    refreshHashes: [...stillValid, sha256(tokens.refreshToken)],
    expiresAt: new Date(now + REFRESH_LIFE_MS),
  };
  return { tokens, stored };
}

async function refusalOf(db: Queries, token: string): Promise<Refusal> {
  const erased = await db.$count(erasedSessions, eq(erasedSessions.keyHash, keyHashOf(token)));
  return new Refusal(erased > 0 ? 'erased' : 'unauthorized');
}

export async function startSession(tx: Queries, userId: string, now: number): Promise<Tokens> {
  const key = randomSecret(16);
  const { tokens, stored } = issueTokens(key, now, []);
  await tx.insert(sessions).values({ keyHash: sha256(key), userId, ...stored });
  return tokens;
}

export async function endSession(db: Queries, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.keyHash, keyHashOf(token)));
}

/**
 * A refresh token stays valid until a successor is used, so a lost reply costs nothing. If it comes
 * after that, two parties hold the session, and it ends for both.
 */
export async function refreshSession({ db, now }: Services, refreshToken: string): Promise<Tokens> {
  const isThisSession = eq(sessions.keyHash, keyHashOf(refreshToken));
  const presented = sha256(refreshToken);

  const renewed = await transaction(db, async (tx) => {
    const [session] = await tx.select().from(sessions).where(isThisSession).for('update');
    if (!session?.refreshHashes.includes(presented) || session.expiresAt.getTime() <= now()) {
      await endSession(tx, refreshToken);
      return null;
    }
    const [lastUsed, ...successors] = session.refreshHashes;
    const siblings = presented === lastUsed ? successors.slice(1 - SUCCESSORS_KEPT) : [];
    const { tokens, stored } = issueTokens(keyOf(refreshToken), now(), [presented, ...siblings]);
    await tx.update(sessions).set(stored).where(isThisSession);
    return tokens;
  });

  if (!renewed) throw await refusalOf(db, refreshToken);
  return renewed;
}

export interface Caller {
  userId: string;
  /** Comes with the session, so that a poll without changes takes one query. */
  head: Cursor;
}

export function createAuthenticate({ db, now }: Services) {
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

  // Requests that arrive together share one query. Nothing is cached, so revoking works at once.
  const loader = new DataLoader(
    async (keyHashes: readonly string[]) => {
      const found = await findSessions.execute({ keyHashes });
      return keyHashes.map((keyHash) => found.find((session) => session.keyHash === keyHash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: (load) => setImmediate(load) },
  );

  return async (accessToken: string): Promise<Caller> => {
    const session = await loader.load(keyHashOf(accessToken));
    if (!session) throw await refusalOf(db, accessToken);
    if (session.accessHash !== sha256(accessToken) || session.accessExpiresAt.getTime() <= now()) {
      throw new Refusal('unauthorized');
    }
    return session;
  };
}
