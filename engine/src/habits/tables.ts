import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, recordColumns } from '../store/columns';

export const userHabits = sqliteTable('user_habits', {
  ...recordColumns(),
  habitId: text().notNull(),
});

export const habitChecks = sqliteTable(
  'habit_checks',
  { ...recordColumns(), userHabitId: text().notNull(), date: text().notNull() },
  (table) => [dirtyIndex('habit_checks', table)],
);
