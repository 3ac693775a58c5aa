import { eq } from 'drizzle-orm';
import type { Db } from '../store/store';
import type { Transaction } from '../writes/commit';
import { HEALTH_TYPES, type HealthType } from './port';
import { storeCursors } from './tables';

export type Cursor = typeof storeCursors.$inferSelect;

/** Named in `Change.local`. */
export const HEALTH_STORE = 'healthStore';

/** Health Connect allows 5,000 buckets in one reply, and this many days have 1,440 hours. */
export const DAYS_PER_STEP = 60;

export async function readCursors(db: Db): Promise<Cursor[]> {
  const cursors = await db.select().from(storeCursors);
  return HEALTH_TYPES.flatMap((type) => cursors.filter((cursor) => cursor.type === type));
}

export const moveCursor = (tx: Transaction, type: HealthType, changes: Partial<Cursor>) =>
  tx.db.update(storeCursors).set(changes).where(eq(storeCursors.type, type));
