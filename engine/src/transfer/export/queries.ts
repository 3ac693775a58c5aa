import {
  DAY_MS,
  visibleSessions,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '@abt/core';
import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { sessionsAround } from '../../sleep/queries';
import { readInChunks } from '../../store/dateChunks';
import type { Db } from '../../store/store';
import type { CsvRow } from './csv';

const toUtcDate = (value: CalendarDate | Instant): CalendarDate =>
  new Date(value).toISOString().slice(0, 10);

/** Reads the dates from a table's first to its last in chunks. `column` holds dates or instants. */
export async function readAllDates(
  db: Db,
  column: SQLiteColumn,
  readRows: (chunk: DateRange) => Promise<CsvRow[]>,
): Promise<CsvRow[]> {
  const bounds = await db
    .select({
      first: sql<CalendarDate | Instant | null>`min(${column})`,
      last: sql<CalendarDate | Instant>`max(${column})`,
    })
    .from(column.table)
    .get();
  if (!bounds || bounds.first === null) return [];
  return readInChunks({ from: toUtcDate(bounds.first), to: toUtcDate(bounds.last) }, readRows);
}

/** The visible sessions whose end lies within `range` in UTC. */
export async function readVisibleSessions(db: Db, range: DateRange) {
  const span = { start: Date.parse(range.from), end: Date.parse(range.to) + DAY_MS };
  const sessions = visibleSessions(await sessionsAround(db, span));
  return sessions.filter(({ end }) => end >= span.start && end < span.end);
}
