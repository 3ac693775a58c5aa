import { eq, sql } from 'drizzle-orm';
import type { Db } from '../store/store';
import { declinedReadings, heldReadings, pairings } from './tables';

/** In the order of pairing. */
export const allPairings = (db: Db) =>
  db
    .select()
    .from(pairings)
    .orderBy(sql`rowid`)
    .all();

export const findPairing = (db: Db, bleId: string) =>
  db.select().from(pairings).where(eq(pairings.bleId, bleId)).get();

/** The last to arrive comes first. */
export const allHeldReadings = (db: Db) =>
  db
    .select()
    .from(heldReadings)
    .orderBy(sql`rowid DESC`)
    .all();

export const findHeldReading = (db: Db, id: string) =>
  db.select().from(heldReadings).where(eq(heldReadings.id, id)).get();

/** For the critical warning, which does not wait until a reading is dated or claimed. */
export const heldPressureReadings = async (db: Db) =>
  (await allHeldReadings(db)).flatMap(({ record, isUndated, isUnclaimed }) =>
    'systolic' in record ? { ...record, isUndated, isUnclaimed } : [],
  );

export const wasDeclined = async (db: Db, id: string) =>
  (await db.select().from(declinedReadings).where(eq(declinedReadings.id, id))).length > 0;
