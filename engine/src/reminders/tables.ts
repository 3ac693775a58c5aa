import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from '../store/columns';

export const sleepAlarms = sqliteTable('sleep_alarms', {
  ...recordColumns(),
  time: text().notNull(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
});
