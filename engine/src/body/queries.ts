import type { BodyMeasurement, DateRange } from '@abt/core';
import { asc, between, desc } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';
import { duplicateRule } from '../readings/duplicates';
import { filterByMaxDate, type Page } from '../store/page';
import type { Db } from '../store/store';
import { bodyMeasurements } from './tables';

export const weightDuplicates = duplicateRule(bodyMeasurements);

/** Every reader selects from this, never from the table. */
export const visibleWeights = new QueryBuilder()
  .select()
  .from(bodyMeasurements)
  .where(weightDuplicates.isVisible)
  .as('weights');

const within = (db: Db, { from, to }: DateRange, order: typeof asc) =>
  db
    .select()
    .from(visibleWeights)
    .where(between(visibleWeights.date, from, to))
    .orderBy(order(visibleWeights.date), order(visibleWeights.takenAt));

/** Earliest first. */
export const weightsWithin = (db: Db, range: DateRange) => within(db, range, asc).all();
export const firstWeightWithin = (db: Db, range: DateRange) =>
  within(db, range, asc).limit(1).get();
export const lastWeightWithin = (db: Db, range: DateRange) =>
  within(db, range, desc).limit(1).get();

export const weightsPage = (db: Db, page: Page): Promise<BodyMeasurement[]> =>
  db
    .select()
    .from(visibleWeights)
    .where(filterByMaxDate(page, visibleWeights.date, visibleWeights.takenAt))
    .orderBy(desc(visibleWeights.takenAt), desc(visibleWeights.updatedAt))
    .limit(page.limit)
    .offset(page.offset)
    .all();

export const latestWeight = async (db: Db) =>
  (await weightsPage(db, { offset: 0, limit: 1 }))[0] ?? null;
