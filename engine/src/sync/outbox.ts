import { groupBy, RECORD_KINDS, type RecordKind, type Stamped, type Tombstone } from '@abt/core';
import { getTableName } from 'drizzle-orm';
import { recordTables } from '../store/recordTables';
import { selectRows } from '../store/rows';
import type { SqlDriver } from '../store/store';
import { tombstones } from '../store/tables';

// The dirty rows: all versions that the server has not confirmed.

/** Where a dirty row is. A row that changes meanwhile may move, and then goes with the next sync. */
export interface Place {
  /** Null for a tombstone. */
  kind: RecordKind | null;
  rowid: number;
}

export type Parcel = { kind: RecordKind } & (
  { deleted: false; rows: Stamped<RecordKind>[] } | { deleted: true; rows: Tombstone[] }
);

const TABLE_KINDS = [...RECORD_KINDS, null];
const tableNameOf = (kind: Place['kind']) => getTableName(kind ? recordTables[kind] : tombstones);

export async function markAllDirty(sql: SqlDriver): Promise<void> {
  for (const kind of TABLE_KINDS) {
    await sql.values(`UPDATE ${tableNameOf(kind)} SET dirty = 1 WHERE dirty = 0`, []);
  }
}

async function count(sql: SqlDriver, clause: string): Promise<number> {
  const counts = TABLE_KINDS.map((kind) => `(SELECT count(*) FROM ${tableNameOf(kind)} ${clause})`);
  const [row] = await sql.values(`SELECT ${counts.join(' + ')}`, []);
  return Number(row?.[0]);
}

export const countDirty = (sql: SqlDriver) => count(sql, 'WHERE dirty = 1');

export const holdsRows = async (sql: SqlDriver) => (await count(sql, '')) > 0;

/** In the order of writing, which packs better than that of the ids. */
export async function listDirty(sql: SqlDriver): Promise<Place[]> {
  const places: Place[] = [];
  for (const kind of TABLE_KINDS) {
    const [row] = await sql.values(
      `SELECT json_group_array(rowid ORDER BY rowid) FROM ${tableNameOf(kind)} WHERE dirty = 1`,
      [],
    );
    for (const rowid of JSON.parse(String(row?.[0])) as number[]) places.push({ kind, rowid });
  }
  return places;
}

export async function loadParcels(sql: SqlDriver, places: Place[]): Promise<Parcel[]> {
  const clause = 'WHERE rowid IN (SELECT value FROM json_each(?))';
  const parcels: Parcel[] = [];
  for (const [kind, ofKind] of groupBy(places, (place) => place.kind)) {
    const rowids = [JSON.stringify(ofKind.map(({ rowid }) => rowid))];
    if (kind) {
      const rows = await selectRows<Stamped<RecordKind>>(sql, recordTables[kind], clause, rowids);
      parcels.push({ kind, deleted: false, rows });
    } else {
      const stones = await selectRows<typeof tombstones.$inferSelect>(
        sql,
        tombstones,
        clause,
        rowids,
      );
      for (const [buried, rows] of groupBy(stones, (stone) => stone.kind)) {
        parcels.push({ kind: buried, deleted: true, rows });
      }
    }
  }
  return parcels;
}

/** A row that was edited while it was being sent has another stamp by now, and stays dirty. */
export async function markSent(sql: SqlDriver, { kind, deleted }: Parcel, sent: Tombstone[]) {
  const stamps = JSON.stringify(
    sent.map(({ id, updatedAt, writerId }) => [id, updatedAt, writerId]),
  );
  const isSent = `(id, updatedAt, writerId) IN
    (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`;
  await (deleted
    ? sql.values(`UPDATE tombstones SET dirty = 0 WHERE ${isSent} AND kind = ?`, [stamps, kind])
    : sql.values(`UPDATE ${tableNameOf(kind)} SET dirty = 0 WHERE ${isSent}`, [stamps]));
}
