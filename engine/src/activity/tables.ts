import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, originColumns } from '../store/columns';

export const activityDays = sqliteTable(
  'activity_days',
  {
    ...originColumns(),
    date: text().notNull(),
    steps: integer().notNull(),
    hourlySteps: text({ mode: 'json' }).$type<number[]>(),
    countedAt: integer().notNull(),
  },
  (table) => [index('activity_days_date').on(table.date), dirtyIndex('activity_days', table)],
);
