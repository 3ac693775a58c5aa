import { DAY_MS, MINUTE_MS, type Tokens } from '@abt/core';
import { eq } from 'drizzle-orm';
import { transaction, type Queries } from '../database/connect';
import { Refusal } from '../refusal';
import { randomSecret, sha256 } from '../secrets';
import type { Services } from '../services';
import { erasedSessions, sessions } from './tables';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const REFRESH_LIFE_MS = 180 * DAY_MS;
/** Of a refresh that was sent several times, any of the latest replies may be the one that arrived. */
const SUCCESSORS_KEPT = 8;

const getSessionKey = (token: string) => token.slice(0, token.indexOf('.'));
export const hashSessionKey = (token: string) => sha256(getSessionKey(token));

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

/** For a `token` that has no valid session. */
export async function createSessionRefusal(db: Queries, token: string): Promise<Refusal> {
  const erased = await db.$count(erasedSessions, eq(erasedSessions.keyHash, hashSessionKey(token)));
  return new Refusal(erased > 0 ? 'erased' : 'unauthorized');
}

export async function startSession(tx: Queries, userId: string, now: number): Promise<Tokens> {
  const key = randomSecret(16);
  const { tokens, stored } = issueTokens(key, now, []);
  await tx.insert(sessions).values({ keyHash: sha256(key), userId, ...stored });
  return tokens;
}

export async function endSession(db: Queries, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.keyHash, hashSessionKey(token)));
}

/**
 * A refresh token stays valid until a successor is used, so a lost reply costs nothing. If it comes
 * after that, two parties hold the session, and it ends for both.
 */
export async function refreshSession({ db, now }: Services, refreshToken: string): Promise<Tokens> {
  const isThisSession = eq(sessions.keyHash, hashSessionKey(refreshToken));
  const presented = sha256(refreshToken);

  const renewed = await transaction(db, async (tx) => {
    const [session] = await tx.select().from(sessions).where(isThisSession).for('update');
    if (!session?.refreshHashes.includes(presented) || session.expiresAt.getTime() <= now()) {
      await endSession(tx, refreshToken);
      return null;
    }
    const [lastUsed, ...successors] = session.refreshHashes;
    const siblings = presented === lastUsed ? successors.slice(1 - SUCCESSORS_KEPT) : [];
    const { tokens, stored } = issueTokens(getSessionKey(refreshToken), now(), [
      presented,
      ...siblings,
    ]);
    await tx.update(sessions).set(stored).where(isThisSession);
    return tokens;
  });

  if (!renewed) throw await createSessionRefusal(db, refreshToken);
  return renewed;
}
