import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from '../store/columns';

export const measuringWeeks = sqliteTable('measuring_weeks', {
  ...recordColumns(),
  startDate: text().notNull(),
  stoppedOn: text(),
  morningTime: text().notNull(),
  eveningTime: text().notNull(),
});
