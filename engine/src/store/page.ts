import { DAY_MS, dayNumber, type CalendarDate } from '@abt/core';
import { and, lt, lte, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** A slice of a list that runs from the newest entry to the oldest. */
export interface Page {
  /** The list starts at this local date, and `offset` counts from there. */
  maxDate?: CalendarDate;
  offset: number;
  limit: number;
}

/**
 * The condition for a page's `maxDate`. A list that is ordered by an `instant` passes that column
 * too, so that SQLite seeks in its index and reads no later row.
 */
export function filterByMaxDate(
  { maxDate }: Page,
  date: SQLWrapper,
  instant?: SQLiteColumn,
): SQL | undefined {
  if (maxDate === undefined) return undefined;
  // By then, `maxDate` has ended at every UTC offset.
  const endOfNextUtcDay = (dayNumber(maxDate) + 2) * DAY_MS;
  return and(lte(date, maxDate), instant && lt(instant, endOfNextUtcDay));
}
