import { HABIT_CATEGORIES, type UserHabit } from '@abt/core';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, recordColumns } from '../store/columns';

export const userHabits = sqliteTable('user_habits', {
  ...recordColumns(),
  habitId: text().notNull(),
  ownTitle: text(),
  ownCategory: text({ enum: HABIT_CATEGORIES }),
  startedOn: text().notNull(),
  removedOn: text(),
  plans: text({ mode: 'json' }).$type<UserHabit['plans']>().notNull(),
  pauses: text({ mode: 'json' }).$type<UserHabit['pauses']>().notNull(),
});

export const habitChecks = sqliteTable(
  'habit_checks',
  {
    ...recordColumns(),
    habitId: text().notNull(),
    date: text().notNull(),
    madeOn: text().notNull(),
  },
  (table) => [index('habit_checks_date').on(table.date), dirtyIndex('habit_checks', table)],
);

/** Where a streak stood at the end of a date. A cache of this phone: any row may be dropped. */
export const streakCheckpoints = sqliteTable(
  'streak_checkpoints',
  {
    userHabitId: text().notNull(),
    date: text().notNull(),
    streak: integer().notNull(),
    bestStreak: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.userHabitId] })],
);
