import { isNewer, type RecordKind, type Stamp, type Stamped, type Tombstone } from '@abt/core';
import { loadVersions, type StoredRecord } from '../store/records';
import type { Transaction } from './commit';
import { getStampAboveUndo } from './undoableStamp';

/**
 * Takes valid versions that were stamped elsewhere, one per id, and keeps the newer of each. What
 * comes from a backup is `dirty`; what comes from the server is not. It sets that flag on the versions
 * that it keeps, and returns their number. A record is restamped to survive an unrelated undo.
 */
export async function mergeVersions<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  incoming: { records: readonly Stamped<Kind>[]; tombstones: readonly Tombstone[] },
  { dirty }: { dirty: boolean },
): Promise<number> {
  const versions = await loadVersions(
    tx,
    kind,
    [...incoming.records, ...incoming.tombstones].map(({ id }) => id),
  );

  const restamped = new Map<string, StoredRecord<Kind>>();
  function restampAboveUndo(record?: Stamped<Kind>, tombstone?: Tombstone) {
    const stamp = record && tombstone && getStampAboveUndo(record, tombstone);
    if (stamp) restamped.set(record.id, Object.assign({}, record, stamp, { dirty: true }));
  }
  for (const record of incoming.records) {
    restampAboveUndo(record, versions.deleted.get(record.id));
  }
  for (const tombstone of incoming.tombstones) {
    restampAboveUndo(versions.live.get(tombstone.id), tombstone);
  }

  const selectNewer = <Version extends Stamp & { id: string }>(candidates: readonly Version[]) =>
    candidates
      .filter((candidate) => {
        const stored = versions.stampOf(candidate.id);
        if (!stored) return true;
        if (restamped.has(candidate.id)) return false;
        // A version that the server turns out to have need not be sent.
        return stored.dirty && !dirty ? !isNewer(stored, candidate) : isNewer(candidate, stored);
      })
      .map((version) => Object.assign(version, { dirty }));

  const records = [...selectNewer(incoming.records), ...restamped.values()];
  const tombstones = selectNewer(incoming.tombstones);
  await versions.put(records);
  await versions.bury(tombstones);
  return records.length + tombstones.length;
}
