import type { RecordKind } from '@abt/core';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { dirtyIndex, stampColumns } from './columns';

/** A deleted record leaves its table, so that no reader has to filter and no value lingers. */
export const tombstones = sqliteTable(
  'tombstones',
  { kind: text().$type<RecordKind>().notNull(), id: text().notNull(), ...stampColumns() },
  (table) => [primaryKey({ columns: [table.kind, table.id] }), dirtyIndex('tombstones', table)],
);

export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
