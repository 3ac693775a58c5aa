import { chartSpans, sum, type DateRange, type HeartRateDay } from '@abt/core';
import { and, between, count, desc, sql } from 'drizzle-orm';
import { heartRateDays } from '../heart/tables';
import { getSourceRank } from '../readings/duplicates';
import { filterByMaxDate, type Page } from '../store/page';
import type { Db } from '../store/store';

export interface HeartRateRange {
  minBpm: number;
  meanBpm: number;
  maxBpm: number;
}

export interface HeartRateChart {
  /** Earliest first. Days without a heart rate have none. */
  columns: (HeartRateRange & { span: DateRange })[];
  slotDays: number;
  total: HeartRateRange;
}

const { date, source, minBpm, meanBpm, maxBpm } = heartRateDays;

/** Of a date's rows, the one from the most trusted source counts. */
const isCounted = sql`NOT EXISTS (SELECT 1 FROM ${heartRateDays} AS other WHERE other.date = ${date}
  AND ${getSourceRank(sql`other.source`)} < ${getSourceRank(source)})`;

export const heartRatePage = (db: Db, page: Page): Promise<HeartRateDay[]> =>
  db
    .select()
    .from(heartRateDays)
    .where(and(filterByMaxDate(page, date), isCounted))
    .orderBy(desc(date))
    .limit(page.limit)
    .offset(page.offset)
    .all();

/** Null without any heart rate in the range. */
export async function heartRateChart(db: Db, range: DateRange): Promise<HeartRateChart | null> {
  const { days: slotDays, spans } = chartSpans(range);
  const span = { from: sql<string>`span.value ->> 'from'`, to: sql<string>`span.value ->> 'to'` };
  const columns = await db
    .select({
      span,
      days: count(),
      minBpm: sql<number>`min(${minBpm})`,
      meanBpm: sql<number>`avg(${meanBpm})`,
      maxBpm: sql<number>`max(${maxBpm})`,
    })
    .from(sql`json_each(${JSON.stringify(spans)}) AS span`)
    .crossJoin(heartRateDays)
    .where(and(between(date, span.from, span.to), isCounted))
    .groupBy(sql`span.rowid`)
    .orderBy(sql`span.rowid`);
  if (columns.length === 0) return null;

  const total = {
    minBpm: Math.min(...columns.map((column) => column.minBpm)),
    meanBpm:
      sum(columns.map((column) => column.meanBpm * column.days)) /
      sum(columns.map((column) => column.days)),
    maxBpm: Math.max(...columns.map((column) => column.maxBpm)),
  };
  return { columns, slotDays, total };
}
