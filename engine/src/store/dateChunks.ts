import { addDays, type DateRange } from '@abt/core';

/** At four readings a day, one query returns about 500 rows. */
const DAYS_PER_QUERY = 120;

/** Consecutive ranges of at most `dayCount` days, earliest first. */
export function* splitRange(range: DateRange, dayCount = DAYS_PER_QUERY): Generator<DateRange> {
  for (let { from } = range; from <= range.to; from = addDays(from, dayCount)) {
    const to = addDays(from, dayCount - 1);
    yield { from, to: to < range.to ? to : range.to };
  }
}

/** Reads `range` in several queries, so that no result is large enough to block the JS thread. */
export async function readInChunks<Row>(
  range: DateRange,
  readRows: (chunk: DateRange) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitRange(range)) {
    for (const row of await readRows(chunk)) rows.push(row);
  }
  return rows;
}
