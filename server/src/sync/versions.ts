import { isNewer, type RecordKind, type Tombstone, type Versions } from '@abt/core';
import { and, eq, getTableColumns, sql, type Column } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { recordTables, tombstones } from './tables';

export type VersionTable = (typeof recordTables)[RecordKind] | typeof tombstones;

/** The columns that phones see, by their names in a record. */
export function syncedColumns(table: VersionTable) {
  const { userId, revision, ...columns } = getTableColumns(table);
  return Object.entries<Column>(columns);
}

/** PostgreSQL's text holds no NUL and no half of a surrogate pair. They become U+FFFD. */
const storableJson = (value: unknown) =>
  JSON.stringify(value).replace(/\\(?:\\|u0000|ud[89a-f]..)/g, (escape) =>
    escape === '\\\\' ? escape : '\uFFFD',
  );

/**
 * Keeps the versions that are newer than the stored ones, and gives them the revisions after
 * `revision`. Returns the last one given. The caller holds the account's lock.
 */
export async function storeVersions(
  tx: Queries,
  { userId, revision }: { userId: string; revision: number },
  kind: RecordKind,
  incoming: Versions,
): Promise<number> {
  const records = recordTables[kind];
  const withIds = (table: VersionTable, versions: Tombstone[]) =>
    and(
      eq(table.userId, userId),
      'kind' in table ? eq(table.kind, kind) : undefined,
      sql`${table.id} = ANY(${sql.param(versions.map(({ id }) => id))})`,
    );
  const candidates = [...incoming.records, ...incoming.tombstones];
  const stampsIn = (table: VersionTable) =>
    tx
      .select({ id: table.id, updatedAt: table.updatedAt, writerId: table.writerId })
      .from(table)
      .where(withIds(table, candidates));

  const stored: Tombstone[] = await stampsIn(records).unionAll(stampsIn(tombstones));
  const newest = new Map(stored.map((version) => [version.id, version]));
  for (const candidate of candidates) {
    const rival = newest.get(candidate.id);
    if (!rival || isNewer(candidate, rival)) newest.set(candidate.id, candidate);
  }
  const isNewest = (version: Tombstone) => newest.get(version.id) === version;

  const replaced = stored.filter((version) => !isNewest(version));
  if (replaced.length > 0) {
    for (const table of [records, tombstones])
      await tx.delete(table).where(withIds(table, replaced));
  }

  async function append(table: VersionTable, after: number, rows: Tombstone[]) {
    if (rows.length === 0) return after;
    const columns = syncedColumns(table);
    const names = sql.raw(columns.map(([name]) => `"${name}"`).join());
    const types = sql.raw(
      columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`).join(),
    );
    await tx.insert(table).select(
      sql`SELECT ${userId}::uuid, ${after}::bigint + ordinality, ${names}
        FROM ROWS FROM (json_to_recordset(${storableJson(rows)}) AS (${types})) WITH ORDINALITY`,
    );
    return after + rows.length;
  }

  return append(
    tombstones,
    await append(records, revision, incoming.records.filter(isNewest)),
    incoming.tombstones.filter(isNewest).map((stone) => ({ ...stone, kind })),
  );
}
