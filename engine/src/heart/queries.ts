import {
  PRESSURE_THRESHOLDS,
  UNCRITICAL_PULSE,
  type CalendarDate,
  type DateRange,
  type PressureReading,
} from '@abt/core';
import { and, between, desc, min, sql } from 'drizzle-orm';
import { alias, QueryBuilder, unionAll, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { duplicateRule, HIDING } from '../readings/duplicates';
import { filterByMaxDate, type Page } from '../store/page';
import type { Db } from '../store/store';
import { heartRateDays, pressureReadings } from './tables';

const { crisis } = PRESSURE_THRESHOLDS;

const isCritical = ({
  systolic,
  diastolic,
  pulse,
}: Record<'systolic' | 'diastolic' | 'pulse', SQLiteColumn>) =>
  sql`(${systolic} >= ${crisis.systolic} OR ${diastolic} >= ${crisis.diastolic}
    OR coalesce(${pulse} NOT BETWEEN ${UNCRITICAL_PULSE.min} AND ${UNCRITICAL_PULSE.max}, 0))`;

/** A critical reading is never hidden by one that is not. */
export const pressureDuplicates = duplicateRule(
  pressureReadings,
  sql`${isCritical(pressureReadings)} AND NOT ${isCritical(alias(pressureReadings, HIDING))}`,
);

/** Every reader selects from this, never from the table. */
export const visibleReadings = new QueryBuilder()
  .select()
  .from(pressureReadings)
  .where(pressureDuplicates.isVisible)
  .as('readings');

/** Earliest first. */
export const readingsWithin = (db: Db, { from, to }: DateRange) =>
  db
    .select()
    .from(visibleReadings)
    .where(between(visibleReadings.date, from, to))
    .orderBy(visibleReadings.date, visibleReadings.takenAt)
    .all();

export const readingsPage = (db: Db, page: Page): Promise<PressureReading[]> =>
  db
    .select()
    .from(visibleReadings)
    .where(filterByMaxDate(page, visibleReadings.date, visibleReadings.takenAt))
    .orderBy(desc(visibleReadings.takenAt), desc(visibleReadings.updatedAt))
    .limit(page.limit)
    .offset(page.offset)
    .all();

export const latestReading = async (db: Db) =>
  (await readingsPage(db, { offset: 0, limit: 1 }))[0] ?? null;

/** The first date with a pressure reading or with a watch's heart rate. */
export async function firstHeartDate(db: Db): Promise<CalendarDate | null> {
  const firsts = await unionAll(
    db.select({ date: min(pressureReadings.date) }).from(pressureReadings),
    db.select({ date: min(heartRateDays.date) }).from(heartRateDays),
  );
  return firsts.flatMap(({ date }) => date ?? []).sort()[0] ?? null;
}

/** Hidden ones are the same measurements from a less trusted source. */
export async function countReadingsWithin(db: Db, { from, to }: DateRange) {
  const inRange = between(pressureReadings.date, from, to);
  const [stored, visible] = await Promise.all([
    db.$count(pressureReadings, inRange),
    db.$count(pressureReadings, and(inRange, pressureDuplicates.isVisible)),
  ]);
  return { visible, hidden: stored - visible };
}
