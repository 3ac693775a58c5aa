import {
  DAY_MS,
  dayNumber,
  groupBy,
  isWithin,
  lastDays,
  sleepDays,
  visibleSessions,
  wakeDate,
  type CalendarDate,
  type DateRange,
  type SleepDay,
  type SleepSession,
  type Span,
} from '@abt/core';
import { between, desc, sql } from 'drizzle-orm';
import { filterByMaxDate, type Page } from '../store/page';
import type { Db } from '../store/store';
import { sleepSessions } from './tables';

/** Covers any UTC offset, and the neighbours that hide a session or join its block. */
const MARGIN_MS = 2 * DAY_MS;

/** Hidden duplicates included. */
export const sessionsAround = (db: Db, { start, end }: Span): Promise<SleepSession[]> =>
  db
    .select()
    .from(sleepSessions)
    .where(between(sleepSessions.end, start - MARGIN_MS, end + MARGIN_MS))
    .all();

const spanOf = ({ from, to }: DateRange): Span => ({
  start: dayNumber(from) * DAY_MS,
  end: (dayNumber(to) + 1) * DAY_MS,
});

/** The dates that have sleep, earliest first. */
export async function sleepDaysWithin(db: Db, range: DateRange): Promise<SleepDay[]> {
  const sessions = await sessionsAround(db, spanOf(range));
  return sleepDays(sessions).filter(({ date }) => isWithin(date, range));
}

const WAKE_DATE = sql<CalendarDate>`date(
  ${sleepSessions.end} / 1000 + ${sleepSessions.endOffsetMin} * 60, 'unixepoch')`;

const selectWakeDates = (db: Db) => db.selectDistinct({ date: WAKE_DATE }).from(sleepSessions);

async function wakeDatesPage(db: Db, page: Page): Promise<CalendarDate[]> {
  const newestFirst = selectWakeDates(db)
    .where(filterByMaxDate(page, WAKE_DATE, sleepSessions.end))
    .orderBy(desc(sleepSessions.end));
  return (await newestFirst.limit(page.limit).offset(page.offset)).map(({ date }) => date);
}

export async function firstSleepDate(db: Db): Promise<CalendarDate | null> {
  const [first] = await selectWakeDates(db).orderBy(sleepSessions.end).limit(1);
  return first?.date ?? null;
}

export async function latestSleepDay(db: Db): Promise<SleepDay | null> {
  const [date] = await wakeDatesPage(db, { offset: 0, limit: 1 });
  // The newest session may be hidden by one that ended before midnight.
  return date ? ((await sleepDaysWithin(db, lastDays(2, date))).at(-1) ?? null) : null;
}

/** The visible sessions that ended on one date, newest first. */
export interface SleepEntries {
  id: CalendarDate;
  sessions: SleepSession[];
}

export async function sleepEntriesPage(db: Db, page: Page): Promise<SleepEntries[]> {
  const dates = await wakeDatesPage(db, page);
  const [from, to] = [dates.at(-1), dates[0]];
  if (!from || !to) return [];
  const sessions = visibleSessions(await sessionsAround(db, spanOf({ from, to })));
  const byDate = groupBy(sessions.toReversed(), wakeDate);
  return dates.map((id) => ({ id, sessions: byDate.get(id) ?? [] }));
}
