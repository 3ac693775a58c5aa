import { dayCount, groupBy, type DateRange, type DayCount } from '@abt/core';
import { between } from 'drizzle-orm';
import type { Db } from '../store/store';
import { activityDays } from './tables';

/** The dates that have steps, earliest first. */
export async function dayCountsWithin(db: Db, { from, to }: DateRange): Promise<DayCount[]> {
  const rows = await db
    .select()
    .from(activityDays)
    .where(between(activityDays.date, from, to))
    .orderBy(activityDays.date);
  return [...groupBy(rows, ({ date }) => date).values()].flatMap(
    (ofDate) => dayCount(ofDate) ?? [],
  );
}
