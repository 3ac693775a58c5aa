import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag } from '../store/columns';
import { HEALTH_TYPES } from './port';

// All of this belongs to one phone and never syncs.

/** A row for each type that is switched on. */
export const storeCursors = sqliteTable('health_store_cursors', {
  type: text({ enum: HEALTH_TYPES }).primaryKey(),
  token: text(),
  /** The date of the oldest record that the store shows. Null while it shows none. */
  earliestDate: text(),
  /** The history is read from today backwards, and has come this far. */
  readBackTo: text(),
  /** When that pass began. */
  passStartedAt: integer(),
  /** The store has deleted something without saying from which day. */
  hasUndatedDeletion: flag().default(false),
});

/**
 * What the store holds of sleep, weight, body fat and pressure. A deletion names only an id, and a
 * night or a weigh-in is made of several samples, so records are rebuilt from this copy.
 */
export const storeSamples = sqliteTable(
  'health_store_samples',
  {
    type: text({ enum: HEALTH_TYPES }).notNull(),
    id: text().notNull(),
    start: integer().notNull(),
    json: text().notNull(),
    /** Body fat on a day without a weight. */
    isSkipped: flag(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('health_store_samples_start').on(table.type, table.start),
    index('health_store_samples_skipped')
      .on(table.isSkipped)
      .where(sql`isSkipped = 1`),
  ],
);

/** The days and nights that came from this phone's store, as against a backup or another phone. */
export const storeReports = sqliteTable(
  'health_store_reports',
  {
    id: text().primaryKey(),
    type: text({ enum: HEALTH_TYPES }).notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    steps: integer(),
  },
  (table) => [index('health_store_reports_start').on(table.type, table.start)],
);

export const storeWatches = sqliteTable('health_store_watches', {
  name: text().primaryKey(),
  lastReportAt: integer().notNull(),
});
