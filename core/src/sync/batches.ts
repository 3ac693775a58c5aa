import { z } from 'zod';
import {
  RECORD_KINDS,
  recordSchemas,
  getRecordSchema,
  type RecordKind,
  type Stamped,
} from '../records/kinds';
import { stampSchema, tombstoneSchema, type Tombstone } from '../records/stamp';

/**
 * Records of one kind, or their tombstones, as one list per field: that is quicker to read than
 * one object per row, and packs better. The values are judged row by row, in `readBatch`.
 */
export const batchSchema = z.object({
  kind: z.string().max(64),
  deleted: z.boolean(),
  columns: z
    .object({ id: z.array(z.string()) })
    .catchall(z.custom<unknown[]>(Array.isArray))
    .refine((columns) =>
      Object.values(columns).every(({ length }) => length === columns.id.length),
    ),
});
export type Batch = z.infer<typeof batchSchema>;

export function toBatch(kind: RecordKind, deleted: boolean, rows: readonly Tombstone[]): Batch {
  const { shape } = deleted ? tombstoneSchema : recordSchemas[kind];
  const columns: Batch['columns'] = { id: [] };
  for (const field of Object.keys({ ...shape, ...stampSchema.shape })) {
    columns[field] = rows.map((row: Record<string, unknown>) => row[field]);
  }
  return { kind, deleted, columns };
}

export const isRecordKind = (kind: string): kind is RecordKind =>
  RECORD_KINDS.some((known) => known === kind);

export interface Versions {
  records: Stamped<RecordKind>[];
  tombstones: Tombstone[];
}

export function readBatch(kind: RecordKind, { deleted, columns }: Batch) {
  const versions: Versions = { records: [], tombstones: [] };
  const invalidIds: string[] = [];
  const fields = Object.entries(columns);

  columns.id.forEach((id, index) => {
    const row: Record<string, unknown> = {};
    for (const [field, values] of fields) row[field] = values[index];

    const stamp = tombstoneSchema.safeParse(row).data;
    const record = deleted ? undefined : getRecordSchema(kind).safeParse(row).data;
    if (stamp && deleted) versions.tombstones.push(stamp);
    else if (stamp && record) versions.records.push(Object.assign(record, stamp));
    else invalidIds.push(id);
  });
  return { versions, invalidIds };
}
