import {
  isEditStamp,
  localDate,
  takenMoment,
  wakeDate,
  type CalendarDate,
  type Fields,
  type RecordKind,
  type Stamped,
  type Tombstone,
} from '@abt/core';
import { getTableName } from 'drizzle-orm';
import type { Transaction } from '../writes/commit';
import { recordTables } from './recordTables';
import { replaceRows, selectRows } from './rows';
import type { Connection } from './store';
import { tombstones } from './tables';

// An id has a row in its kind's table or a tombstone, never both.

export type StoredRecord<Kind extends RecordKind> = Stamped<Kind> & { dirty: boolean };
export type StoredTombstone = Tombstone & { dirty: boolean };

const WITH_IDS = 'WHERE id IN (SELECT value FROM json_each(?))';
const idsOf = (rows: readonly { id: string }[]) => JSON.stringify(rows.map(({ id }) => id));

export function datesOf(record: Fields<RecordKind> | undefined): CalendarDate[] {
  if (!record) return [];
  if ('takenAt' in record) return [localDate(takenMoment(record))];
  if ('endOffsetMin' in record) return [wakeDate(record)];
  return 'date' in record ? [record.date] : [];
}

export const findRecords = <Kind extends RecordKind>(
  { sql }: Connection,
  kind: Kind,
  ids: readonly string[],
) => selectRows<StoredRecord<Kind>>(sql, recordTables[kind], WITH_IDS, [JSON.stringify(ids)]);

/** Loads what is stored under some ids, for a write that decides on their next versions. */
export async function loadVersions<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  ids: readonly string[],
) {
  const { sql } = tx;
  const table = recordTables[kind];
  const byId = <Row extends { id: string }>(rows: Row[]) =>
    new Map<string, Row>(rows.map((row) => [row.id, row]));
  const live = byId(await findRecords(tx, kind, ids));
  const deleted = byId(
    await selectRows<StoredTombstone>(sql, tombstones, `${WITH_IDS} AND kind = ?`, [
      JSON.stringify(ids),
      kind,
    ]),
  );

  return {
    live,
    deleted,
    stampOf: (id: string) => live.get(id) ?? deleted.get(id),

    /** False for a record that its source withdrew, or whose import was undone. */
    isDeletedByUser: (id: string) => {
      const tombstone = deleted.get(id);
      return tombstone !== undefined && isEditStamp(tombstone);
    },

    async put(records: readonly StoredRecord<Kind>[]) {
      if (records.length === 0) return;
      await replaceRows(sql, table, records);
      if (deleted.size > 0) {
        await sql.values(`DELETE FROM tombstones ${WITH_IDS} AND kind = ?`, [idsOf(records), kind]);
      }
      tx.touch(
        kind,
        records.flatMap((record) => [...datesOf(record), ...datesOf(live.get(record.id))]),
      );
    },

    async bury(stones: readonly StoredTombstone[]) {
      if (stones.length === 0) return;
      await sql.values(`DELETE FROM ${getTableName(table)} ${WITH_IDS}`, [idsOf(stones)]);
      await replaceRows(
        sql,
        tombstones,
        stones.map((stone) => ({ ...stone, kind })),
      );
      tx.touch(
        kind,
        stones.flatMap(({ id }) => datesOf(live.get(id))),
      );
    },
  };
}
