import {
  criticalReason,
  elapsedMin,
  isInFuture,
  getRecordSchema,
  stampOfReport,
  type Fields,
} from '@abt/core';
import { queueWarnings } from '../heart/warnings';
import { loadVersions, type StoredRecord } from '../store/records';
import type { Transaction } from './commit';

// Measurements that a device or a health store reports.

export const MEASUREMENT_KINDS = [
  'activityDay',
  'sleepSession',
  'bodyMeasurement',
  'pressureReading',
  'heartRateDay',
] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

/** Each draft has an id derived from what it is, so that reporting it again finds its row. */
export type Drafts = { [Kind in MeasurementKind]?: readonly Fields<Kind>[] };

/** The ids of the drafts, by what became of them. `deleted` ones were deleted by the user. */
type IngestOutcome = Record<'added' | 'revised' | 'unchanged' | 'deleted' | 'invalid', string[]>;

/** These depend on when and where a source is read, not on what it measured. */
const CIRCUMSTANCES = new Set([
  'countedAt',
  'offsetMin',
  'startOffsetMin',
  'endOffsetMin',
  'deviceId',
]);

export function isPossible(
  tx: Pick<Transaction, 'now' | 'today'>,
  draft: Fields<MeasurementKind>,
): boolean {
  if ('date' in draft) return draft.date <= tx.today;
  return !isInFuture('end' in draft ? draft.end : draft.takenAt, tx.now);
}

/** Grows with the part of a day or night that `record` covers. 0 for a single reading. */
export function getCoverage(record: Fields<MeasurementKind>): number {
  if ('steps' in record) return record.steps;
  if ('maxBpm' in record) return Math.round(record.maxBpm - record.minBpm);
  return 'end' in record ? elapsedMin(record) : 0;
}

function revises(draft: Fields<MeasurementKind>, stored: Record<string, unknown>): boolean {
  const isIdentifiedByItsBytes = draft.source === 'device' && 'takenAt' in draft;
  if (stored.edited === true || isIdentifiedByItsBytes) return false;
  return Object.entries(draft).some(
    ([field, value]) =>
      value !== stored[field] &&
      !CIRCUMSTANCES.has(field) &&
      JSON.stringify(value) !== JSON.stringify(stored[field]),
  );
}

const getCriticalReason = (record?: Fields<MeasurementKind>) =>
  record && 'systolic' in record ? criticalReason(record) : null;

/** Stores the drafts that are new or changed, and skips invalid ones. */
export async function ingestKind<Kind extends MeasurementKind>(
  tx: Transaction,
  kind: Kind,
  drafts: readonly Fields<Kind>[],
) {
  const outcome: IngestOutcome = {
    added: [],
    revised: [],
    unchanged: [],
    deleted: [],
    invalid: [],
  };
  const valid = new Map<string, Fields<Kind>>();
  for (const draft of drafts) {
    const { data } = getRecordSchema(kind).safeParse(draft);
    if (data && isPossible(tx, data)) valid.set(data.id, data);
    else outcome.invalid.push(draft.id);
  }

  const versions = await loadVersions(tx, kind, [...valid.keys()]);
  const rows: StoredRecord<Kind>[] = [];
  for (const [id, draft] of valid) {
    const stored = versions.live.get(id);
    if (versions.isDeletedByUser(id)) outcome.deleted.push(id);
    else if (stored && !revises(draft, stored)) outcome.unchanged.push(id);
    else {
      outcome[stored ? 'revised' : 'added'].push(id);
      rows.push(
        Object.assign(draft, {
          // Of two phones' independent reports, the more complete one must win a merge.
          updatedAt: Math.max(stampOfReport(versions.stampOf(id)), getCoverage(draft)),
          writerId: tx.writerId,
          dirty: true,
        }),
      );
    }
  }

  await versions.put(rows);

  // A revision, such as a late pulse, must not repeat the warning for the stored version.
  const written: Fields<MeasurementKind>[] = rows;
  await queueWarnings(
    tx,
    written
      .filter((record) => 'systolic' in record)
      .filter(
        (reading) => criticalReason(reading) !== getCriticalReason(versions.live.get(reading.id)),
      ),
  );
  return outcome;
}

export async function ingest(tx: Transaction, drafts: Drafts) {
  const outcomes: Partial<Record<MeasurementKind, IngestOutcome>> = {};
  for (const kind of MEASUREMENT_KINDS) {
    const ofKind = drafts[kind];
    if (ofKind?.length) outcomes[kind] = await ingestKind(tx, kind, ofKind);
  }
  return outcomes;
}
