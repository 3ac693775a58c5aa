import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, flag, originColumns, readingColumns } from '../store/columns';

export const pressureReadings = sqliteTable(
  'pressure_readings',
  {
    ...readingColumns(),
    systolic: integer().notNull(),
    diastolic: integer().notNull(),
    pulse: integer(),
    irregularPulse: flag(),
  },
  (table) => [
    index('pressure_readings_time').on(table.takenAt, table.updatedAt, table.source),
    index('pressure_readings_date').on(table.date, table.takenAt),
    dirtyIndex('pressure_readings', table),
  ],
);

export const heartRateDays = sqliteTable(
  'heart_rate_days',
  {
    ...originColumns(),
    date: text().notNull(),
    minBpm: real().notNull(),
    meanBpm: real().notNull(),
    maxBpm: real().notNull(),
  },
  (table) => [index('heart_rate_days_date').on(table.date), dirtyIndex('heart_rate_days', table)],
);

/** Readings whose warning the user of this phone has not dismissed yet. */
export const pendingWarnings = sqliteTable('pending_warnings', { readingId: text().primaryKey() });
