import { schemaOf, stampOfReport, type Fields, type Stamp } from '@abt/core';
import { loadVersions } from '../store/records';
import type { Transaction } from './commit';
import { planIngest, type MeasurementKind } from './ingest';

// For a source that can take back what it reported.

/** A source's stamps count up from 0, while a person's are times. */
export const isBySource = ({ updatedAt }: Stamp) => updatedAt < Date.UTC(1971, 0);

/**
 * Ingests the drafts and deletes the withdrawn records. What the source withdrew, it can report
 * again. What a person edited or deleted stays as they left it.
 */
export async function restate<Kind extends MeasurementKind>(
  tx: Transaction,
  kind: Kind,
  { drafts, withdrawnIds }: { drafts: readonly Fields<Kind>[]; withdrawnIds: readonly string[] },
) {
  const outcome = await (await planIngest(tx, kind, drafts)).apply();
  if (outcome.deleted.length + withdrawnIds.length === 0) return outcome;

  const versions = await loadVersions(tx, kind, [...outcome.deleted, ...withdrawnIds]);
  const nextStamp = (id: string) => ({
    updatedAt: stampOfReport(versions.stampOf(id)),
    writerId: tx.writerId,
    dirty: true,
  });
  const buried = new Set(outcome.deleted);
  const returns = ({ id }: Fields<Kind>) => {
    const tombstone = versions.deleted.get(id);
    return buried.has(id) && tombstone !== undefined && isBySource(tombstone);
  };
  const mayGo = (id: string) => {
    const record: Fields<MeasurementKind> | undefined = versions.live.get(id);
    return record !== undefined && !('edited' in record && record.edited);
  };

  await versions.put(
    drafts
      .filter(returns)
      .map((draft) => ({ ...schemaOf(kind).parse(draft), ...nextStamp(draft.id) })),
  );
  await versions.bury(withdrawnIds.filter(mayGo).map((id) => ({ id, ...nextStamp(id) })));
  return outcome;
}
