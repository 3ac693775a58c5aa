import type { Fields } from '@abt/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MeasurementKind } from '../writes/ingest';

export interface ImportedVersion {
  id: string;
  /** Of the importing transaction. */
  writerId?: string;
  /** Earlier releases stored this instead of `writerId`. */
  updatedAt?: number;
  previous?: Fields<MeasurementKind>;
}

/** What the last import wrote, so that it can be undone. */
export const importedBatches = sqliteTable('imported_batches', {
  number: integer().primaryKey(),
  kind: text().$type<MeasurementKind>().notNull(),
  versions: text({ mode: 'json' }).$type<ImportedVersion[]>().notNull(),
});
