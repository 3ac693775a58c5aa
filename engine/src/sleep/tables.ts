import { index, integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, flag, originColumns } from '../store/columns';

export const sleepSessions = sqliteTable(
  'sleep_sessions',
  {
    ...originColumns(),
    edited: flag(),
    start: integer().notNull(),
    startOffsetMin: integer().notNull(),
    end: integer().notNull(),
    endOffsetMin: integer().notNull(),
    deepMin: integer(),
    lightMin: integer(),
    awakeMin: integer(),
    remMin: integer(),
  },
  (table) => [index('sleep_sessions_end').on(table.end), dirtyIndex('sleep_sessions', table)],
);
