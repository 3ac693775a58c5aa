import {
  DAY_MS,
  dayNumber,
  isWithin,
  sleepDays,
  type DateRange,
  type SleepDay,
  type SleepSession,
  type Span,
} from '@abt/core';
import { between } from 'drizzle-orm';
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

/** The dates that have sleep, earliest first. */
export async function sleepDaysWithin(db: Db, range: DateRange): Promise<SleepDay[]> {
  const span = { start: dayNumber(range.from) * DAY_MS, end: (dayNumber(range.to) + 1) * DAY_MS };
  return sleepDays(await sessionsAround(db, span)).filter(({ date }) => isWithin(date, range));
}
