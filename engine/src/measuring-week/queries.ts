import {
  addDays,
  isStillDue,
  measuredDays,
  weekProgress,
  type MeasuringWeek,
  type Moment,
  type Sitting,
  type WeekProgress,
} from '@abt/core';
import { desc, eq } from 'drizzle-orm';
import { readingsWithin } from '../heart/queries';
import type { Db } from '../store/store';
import { measuringWeeks } from './tables';

const newestFirst = (db: Db) =>
  db.select().from(measuringWeeks).orderBy(desc(measuringWeeks.startDate));

async function progressOf(db: Db, week: MeasuringWeek, now: Moment): Promise<WeekProgress> {
  const { from, to } = measuredDays(week);
  // The last evening runs into the next date.
  return weekProgress(week, await readingsWithin(db, { from, to: addDays(to, 1) }), now);
}

export async function findWeek(db: Db, id: string, now: Moment): Promise<WeekProgress | null> {
  const [week] = await db.select().from(measuringWeeks).where(eq(measuringWeeks.id, id));
  return week ? progressOf(db, week, now) : null;
}

/** Only the newest week can be running, also where two phones each started one. */
export async function latestWeek(db: Db, now: Moment): Promise<WeekProgress | null> {
  const [week] = await newestFirst(db).limit(1);
  return week ? progressOf(db, week, now) : null;
}

/** Newest first. */
export const allWeeks = async (db: Db, now: Moment): Promise<WeekProgress[]> =>
  Promise.all((await newestFirst(db)).map((week) => progressOf(db, week, now)));

/** The sittings that lack a reading and can still get it. The first one's time may have passed. */
export const sittingsStillDue = async (db: Db, now: Moment): Promise<Sitting[]> =>
  (await latestWeek(db, now))?.sittings.filter(isStillDue) ?? [];
