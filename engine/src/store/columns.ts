import { SOURCES } from '@abt/core';
import { sql } from 'drizzle-orm';
import { index, integer, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

export const flag = () => integer({ mode: 'boolean' }).notNull();

export const stampColumns = () => ({
  updatedAt: integer().notNull(),
  writerId: text().notNull(),
  /** The server has not confirmed this version. */
  dirty: flag(),
});

export const recordColumns = () => ({ id: text().primaryKey(), ...stampColumns() });

export const originColumns = () => ({
  ...recordColumns(),
  source: text({ enum: SOURCES }).notNull(),
  deviceId: text(),
});

export const readingColumns = () => ({
  ...originColumns(),
  edited: flag(),
  takenAt: integer().notNull(),
  offsetMin: integer().notNull(),
  date: text()
    .notNull()
    .generatedAlwaysAs(sql`date(takenAt / 1000 + offsetMin * 60, 'unixepoch')`, { mode: 'stored' }),
  note: text(),
});

/** Lets a sync find what is left to push without reading the table. */
export const dirtyIndex = (tableName: string, table: { id: SQLiteColumn }) =>
  index(`${tableName}_dirty`)
    .on(table.id)
    .where(sql`dirty = 1`);
