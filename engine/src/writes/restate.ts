import { getWithdrawalStamp, type Fields } from '@abt/core';
import { loadVersions } from '../store/records';
import type { Transaction } from './commit';
import { ingestKind, type MeasurementKind } from './ingest';

const isEdited = (record: Fields<MeasurementKind>) => 'edited' in record && record.edited;

/**
 * For a source that can withdraw what it reported: ingests `drafts` and deletes the records in
 * `withdrawnIds`, except those that the user has edited.
 */
export async function restate<Kind extends MeasurementKind>(
  tx: Transaction,
  kind: Kind,
  { drafts, withdrawnIds }: { drafts: readonly Fields<Kind>[]; withdrawnIds: readonly string[] },
) {
  const outcome = await ingestKind(tx, kind, drafts);
  if (withdrawnIds.length === 0) return outcome;

  const versions = await loadVersions(tx, kind, withdrawnIds);
  const withdrawnRecords = [...versions.live.values()].filter((record) => !isEdited(record));
  await versions.bury(
    withdrawnRecords.map((record) => ({
      id: record.id,
      updatedAt: getWithdrawalStamp(record),
      writerId: tx.writerId,
      dirty: true,
    })),
  );
  return outcome;
}
