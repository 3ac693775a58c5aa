import { COMPOSITION_MEASURES } from '@abt/core';
import { sql } from 'drizzle-orm';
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
    index('body_measurements_time').on(table.takenAt, table.updatedAt, table.source),
    index('body_measurements_date').on(table.date, table.takenAt),
    // The latest fat value may lie behind years of plain weights.
    ...COMPOSITION_MEASURES.map((measure) =>
      index(`body_measurements_${measure}`)
        .on(table.date, table.takenAt)
        .where(sql.raw(`${measure} IS NOT NULL`)),
    ),
    dirtyIndex('body_measurements', table),
  ],
);
