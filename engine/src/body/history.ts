import {
  addDays,
  groupBy,
  seriesResolution,
  TREND_MEMORY_DAYS,
  withTrend,
  type BodyMeasure,
  type BodyMeasurement,
  type BodyPoint,
  type BodySeries,
  type CalendarDate,
  type DailyValue,
  type DateRange,
} from '@abt/core';
import { and, asc, between, desc, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../store/store';
import { visibleWeights } from './queries';

/** One measure of a measurement, with what its norm band depends on. */
export type MeasuredValue = DailyValue &
  Pick<BodyMeasurement, 'takenAt' | 'offsetMin' | 'weightKg'>;

const { date, takenAt, offsetMin, weightKg } = visibleWeights;

const hasValueWithin = (measure: BodyMeasure, { from, to }: DateRange) =>
  and(between(date, from, to), isNotNull(visibleWeights[measure]));

const valuesWithin = (db: Db, measure: BodyMeasure, range: DateRange, order: typeof asc) =>
  db
    .select({ date, takenAt, offsetMin, weightKg, value: sql<number>`${visibleWeights[measure]}` })
    .from(visibleWeights)
    .where(hasValueWithin(measure, range))
    .orderBy(order(date), order(takenAt), order(visibleWeights.updatedAt));

const endValue =
  (order: typeof asc) =>
  async (db: Db, measure: BodyMeasure, range: DateRange): Promise<MeasuredValue | null> =>
    (await valuesWithin(db, measure, range, order).limit(1).get()) ?? null;

export const firstValueWithin = endValue(asc);
export const lastValueWithin = endValue(desc);

/** The dates with a reading, earliest first. The trend follows each day's first, before meals. */
export async function trendDaysWithin(db: Db, measure: BodyMeasure, { from, to }: DateRange) {
  const remembered = { from: addDays(from, -TREND_MEMORY_DAYS), to };
  const readings = await valuesWithin(db, measure, remembered, asc).all();
  const days = [...groupBy(readings, (reading) => reading.date)].map(([day, ofDay]) => ({
    date: day,
    value: ofDay[0].value,
    low: ofDay.reduce((low, { value }) => Math.min(low, value), Infinity),
    high: ofDay.reduce((high, { value }) => Math.max(high, value), 0),
  }));
  return withTrend(days).filter((day) => day.date >= from);
}

async function dailyPoints(db: Db, measure: BodyMeasure, range: DateRange): Promise<BodyPoint[]> {
  const days = await trendDaysWithin(db, measure, range);
  return days.map(({ date: day, low, high, trend }) => ({
    from: day,
    to: day,
    low,
    high,
    smooth: trend,
  }));
}

/** SQLite does the summing, so that years of rows never reach JavaScript. */
function summedPoints(db: Db, measure: BodyMeasure, range: DateRange, daysPerPoint: number) {
  const value = visibleWeights[measure];
  return db
    .select({
      from: sql<CalendarDate>`min(${date})`,
      to: sql<CalendarDate>`max(${date})`,
      low: sql<number>`min(${value})`,
      high: sql<number>`max(${value})`,
      smooth: sql<number>`avg(${value})`,
    })
    .from(visibleWeights)
    .where(hasValueWithin(measure, range))
    .groupBy(sql`CAST((julianday(${range.to}) - julianday(${date})) / ${daysPerPoint} AS INTEGER)`)
    .orderBy(sql`min(${date})`)
    .all();
}

export interface MeasureHistory extends BodySeries {
  /** Null for a range without readings. */
  ends: { first: MeasuredValue; last: MeasuredValue } | null;
}

export async function measureHistory(
  db: Db,
  measure: BodyMeasure,
  range: DateRange,
): Promise<MeasureHistory> {
  const resolution = seriesResolution(range);
  const [points, first, last] = await Promise.all([
    resolution.daysPerPoint === 1
      ? dailyPoints(db, measure, range)
      : summedPoints(db, measure, range, resolution.daysPerPoint),
    firstValueWithin(db, measure, range),
    lastValueWithin(db, measure, range),
  ]);
  return { ...resolution, points, ends: first && last && { first, last } };
}
