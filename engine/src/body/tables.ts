import { index, real, sqliteTable } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, readingColumns } from '../store/columns';

export const bodyMeasurements = sqliteTable(
  'body_measurements',
  {
    ...readingColumns(),
    weightKg: real().notNull(),
    fatPct: real(),
    musclePct: real(),
    boneKg: real(),
    waterPct: real(),
  },
  (table) => [
    index('body_measurements_time').on(table.takenAt, table.source),
    index('body_measurements_date').on(table.date, table.takenAt),
    dirtyIndex('body_measurements', table),
  ],
);
