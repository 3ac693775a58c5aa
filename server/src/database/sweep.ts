import { lt } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import { rateLimits } from '../limits/tables';
import type { Services } from '../services';
import { signIns } from '../sign-in/tables';

/** Removes what has expired. Any number of instances may do so at once. */
export async function sweep({ db, now }: Services): Promise<void> {
  await db.delete(signIns).where(lt(signIns.expiresAt, new Date(now())));
  await db.delete(sessions).where(lt(sessions.expiresAt, new Date(now())));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now()));
}
