import { isNewer, type RecordKind, type Stamp, type Stamped, type Tombstone } from '@abt/core';
import { loadVersions } from '../store/records';
import type { Transaction } from './commit';

/**
 * Takes valid versions that were stamped elsewhere, one per id, and keeps the newer of each. What
 * comes from a backup is `dirty`; what comes from the server is not. It sets that flag on the versions
 * that it keeps, and returns their number.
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
  const newer = <Version extends Stamp & { id: string }>(candidates: readonly Version[]) =>
    candidates
      .filter((candidate) => {
        const stored = versions.stampOf(candidate.id);
        if (!stored) return true;
        // A version that the server turns out to have need not be sent.
        return stored.dirty && !dirty ? !isNewer(stored, candidate) : isNewer(candidate, stored);
      })
      .map((version) => Object.assign(version, { dirty }));

  const records = newer(incoming.records);
  const tombstones = newer(incoming.tombstones);
  await versions.put(records);
  await versions.bury(tombstones);
  return records.length + tombstones.length;
}
