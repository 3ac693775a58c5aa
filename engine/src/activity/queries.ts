import {
  dayCount,
  groupBy,
  type ActivityDay,
  type CalendarDate,
  type DateRange,
  type DayCount,
} from '@abt/core';
import { between, desc, inArray, min } from 'drizzle-orm';
import { filterByMaxDate, type Page } from '../store/page';
import type { Db } from '../store/store';
import { activityDays } from './tables';

const byDate = (rows: ActivityDay[]) => [...groupBy(rows, ({ date }) => date)];

/** The dates that have steps, earliest first. */
export async function dayCountsWithin(db: Db, { from, to }: DateRange): Promise<DayCount[]> {
  const rows = await db
    .select()
    .from(activityDays)
    .where(between(activityDays.date, from, to))
    .orderBy(activityDays.date);
  return byDate(rows).flatMap(([, ofDate]) => dayCount(ofDate) ?? []);
}

export async function firstActivityDate(db: Db): Promise<CalendarDate | null> {
  const [first] = await db.select({ date: min(activityDays.date) }).from(activityDays);
  return first?.date ?? null;
}

/** What each source says of one date. */
export interface StepEntries {
  id: CalendarDate;
  counted: ActivityDay | null;
  others: ActivityDay[];
}

export async function stepEntriesPage(db: Db, page: Page): Promise<StepEntries[]> {
  const { date } = activityDays;
  const dates = db
    .selectDistinct({ date })
    .from(activityDays)
    .where(filterByMaxDate(page, date))
    .orderBy(desc(date))
    .limit(page.limit)
    .offset(page.offset);
  const rows = await db.select().from(activityDays).where(inArray(date, dates)).orderBy(desc(date));
  return byDate(rows).map(([id, ofDate]) => {
    const counted = dayCount(ofDate)?.counted ?? null;
    return { id, counted, others: ofDate.filter((row) => row !== counted && row.steps > 0) };
  });
}
