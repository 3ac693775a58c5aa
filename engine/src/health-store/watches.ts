import { DAY_MS, sorted, type Instant } from '@abt/core';
import { desc, gte, sql } from 'drizzle-orm';
import type { Db } from '../store/store';
import { isDailyType, type HealthType, type StoreWatch } from './port';
import type { Run } from './run';
import { storeWatches } from './tables';

/** A watch that has been silent for longer is no longer listed. */
const LISTED_FOR_MS = 29 * DAY_MS;

export const reportingWatches = (db: Db, now: Instant): Promise<StoreWatch[]> =>
  db
    .select()
    .from(storeWatches)
    .where(gte(storeWatches.lastReportAt, now - LISTED_FOR_MS))
    .orderBy(desc(storeWatches.lastReportAt))
    .all();

/** Neither store lists its devices, so they are collected from the newest records. */
export async function noteWatches({ store, commit, now }: Run, type: HealthType) {
  if (!isDailyType(type) && type !== 'sleep') return;
  const sightings = await store.watches(type, { start: now - LISTED_FOR_MS, end: now + DAY_MS });
  const newest = new Map(
    sorted(sightings, (a, b) => a.lastReportAt - b.lastReportAt).map(({ name, lastReportAt }) => [
      name,
      { name, lastReportAt: Math.min(lastReportAt, now) },
    ]),
  );
  if (newest.size === 0) return;
  await commit(({ db }) =>
    db
      .insert(storeWatches)
      .values([...newest.values()])
      .onConflictDoUpdate({
        target: storeWatches.name,
        set: { lastReportAt: sql`max(lastReportAt, excluded.lastReportAt)` },
      }),
  );
}
