import { getRecordSchema, stampOfEdit, type Fields, type RecordKind, type Stamp } from '@abt/core';
import { Refusal } from '../refusal';
import { findRecords, loadVersions } from '../store/records';
import type { Commit, Transaction } from './commit';

// Changes that a person makes.

const editStamp = ({ now, writerId }: Transaction, previous: Stamp | undefined) => ({
  updatedAt: stampOfEdit(now, previous),
  writerId,
  dirty: true,
});

/** Refuses with `gone` if the record has been deleted meanwhile, say on another phone. */
export async function requireRecord<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  id: string,
): Promise<Fields<Kind>> {
  const [record] = await findRecords(tx, kind, [id]);
  if (!record) throw new Refusal('gone');
  return record;
}

/** Creates, replaces or brings back. Throws if a record is invalid. */
export async function saveRecords<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  records: readonly Fields<Kind>[],
) {
  const versions = await loadVersions(
    tx,
    kind,
    records.map(({ id }) => id),
  );
  await versions.put(
    records.map((record) => ({
      ...getRecordSchema(kind).parse(record),
      ...editStamp(tx, versions.stampOf(record.id)),
    })),
  );
}

/** Returns the records as they were. */
export async function deleteRecords<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  ids: readonly string[],
): Promise<Fields<Kind>[]> {
  const versions = await loadVersions(tx, kind, ids);
  const records = [...versions.live.values()];
  await versions.bury(records.map((record) => ({ id: record.id, ...editStamp(tx, record) })));
  return records;
}

export type Undo = () => Promise<void>;

/** Deletes a record together with the duplicates that it hid, or they would take its place. */
export async function deleteWithUndo(
  commit: Commit,
  kind: RecordKind,
  id: string,
  hiddenBy?: (tx: Transaction, id: string) => Promise<{ id: string }[]>,
): Promise<Undo> {
  const deleted = await commit(async (tx) => {
    const ids = new Set([id]);
    for (const next of ids)
      for (const hidden of (await hiddenBy?.(tx, next)) ?? []) ids.add(hidden.id);
    return deleteRecords(tx, kind, [...ids]);
  });
  return () => commit((tx) => saveRecords(tx, kind, deleted));
}
