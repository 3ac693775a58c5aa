import { eq } from 'drizzle-orm';
import { asUser, type Database, type Queries } from '../database/connect';
import { CONSENT_VERSION } from '../sign-in/privacyNotice';
import { signIns } from '../sign-in/tables';
import { newTag } from '../sync/cursor';
import { pastTags, recordTables, tombstones } from '../sync/tables';
import { accounts, erasedSessions, sessions } from './tables';

const ID = { userId: accounts.userId };

/** Creates the address's account, or renews the consent of the one that it has. */
export function openAccount(tx: Queries, email: string, now: number) {
  const consent = { consentedAt: new Date(now), consentVersion: CONSENT_VERSION };
  return tx
    .insert(accounts)
    .values({ email, tag: newTag(), ...consent })
    .onConflictDoUpdate({ target: accounts.email, set: consent })
    .returning(ID);
}

export const findAccount = (tx: Queries, email: string) =>
  tx.select(ID).from(accounts).where(eq(accounts.email, email)).for('share');

/** The lock makes a racing push come wholly before, or find no account. False if there was none. */
export const eraseAccount = (db: Database, userId: string): Promise<boolean> =>
  asUser(db, userId, async (tx) => {
    const isThisAccount = eq(accounts.userId, userId);
    const [account] = await tx.select().from(accounts).where(isThisAccount).for('update');
    if (!account) return false;

    for (const table of [...Object.values(recordTables), tombstones, pastTags]) {
      await tx.delete(table).where(eq(table.userId, userId));
    }
    const ended = await tx
      .delete(sessions)
      .where(eq(sessions.userId, userId))
      .returning({ keyHash: sessions.keyHash });
    if (ended.length > 0) await tx.insert(erasedSessions).values(ended);
    await tx.delete(signIns).where(eq(signIns.email, account.email));
    await tx.delete(accounts).where(isThisAccount);
    return true;
  });
