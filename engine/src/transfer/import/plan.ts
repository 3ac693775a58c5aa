import {
  groupBy,
  MINUTE_MS,
  roundToTenths,
  getRecordSchema,
  sleepStages,
  sorted,
  type Fields,
  type Stamp,
  type Stamped,
} from '@abt/core';
import { loadVersions, type StoredRecord } from '../../store/records';
import { recordTables } from '../../store/recordTables';
import { selectRows } from '../../store/rows';
import type { Transaction } from '../../writes/commit';
import { getCoverage, type MeasurementKind } from '../../writes/ingest';
import { createUndoableStamp } from '../../writes/undoableStamp';
import { forEachPaced, type Task } from '../task';

type Measurement = Fields<MeasurementKind>;

/** `completed`: the file adds to an earlier import's record. `deleted`: by the user. */
export type Verdict = 'new' | 'completed' | 'known' | 'deleted';

export interface Planned<Kind extends MeasurementKind> {
  verdict: Exclude<Verdict, 'known'>;
  record: Stamped<Kind>;
  previous?: Fields<Kind>;
}

const minuteOf = (at: number) => Math.floor(at / MINUTE_MS);

/** Equal for one measurement, by whichever way it came. */
function likeness(record: Measurement): string {
  if ('steps' in record) return [record.date, record.steps].join();
  if ('date' in record) return [record.date, record.minBpm, record.maxBpm].join();
  if ('end' in record) return [minuteOf(record.start), minuteOf(record.end)].join();
  const values =
    'weightKg' in record ? roundToTenths(record.weightKg) : [record.systolic, record.diastolic];
  return [minuteOf(record.takenAt), values].join();
}

function timeOf(record: Measurement) {
  if ('date' in record) return { column: 'date', value: record.date };
  return 'end' in record
    ? { column: 'end', value: record.end }
    : { column: 'takenAt', value: record.takenAt };
}

/** A longer sleep session without stages keeps those of the stored session. */
function getStagesToKeep(stored: Measurement, draft: Measurement) {
  if (!('end' in stored && 'end' in draft) || sleepStages(draft)) return {};
  const { deepMin, lightMin, awakeMin, remMin } = stored;
  return { deepMin, lightMin, awakeMin, remMin };
}

/** A file never lowers or blanks what another brought. Null if it adds nothing. */
function completed<Kind extends MeasurementKind>(
  kind: Kind,
  stored: Fields<Kind>,
  draft: Fields<Kind>,
) {
  const isEdited = 'edited' in stored && stored.edited;
  if (stored.source !== 'file' || draft.source !== 'file' || isEdited) return null;
  if (getCoverage(draft) < getCoverage(stored)) return null;
  if (getCoverage(draft) > getCoverage(stored)) {
    return { ...draft, ...getStagesToKeep(stored, draft), id: stored.id };
  }
  const held: Record<string, unknown> = stored;
  const added = Object.entries(draft).filter(
    ([field, value]) => value !== null && held[field] === null,
  );
  if (added.length === 0) return null;
  return getRecordSchema(kind).safeParse({ ...stored, ...Object.fromEntries(added) }).data ?? null;
}

/** One draft for each id, earliest first. */
export async function deduplicateDrafts<Kind extends MeasurementKind>(
  kind: Kind,
  drafts: readonly Fields<Kind>[],
  task: Task,
) {
  const byId = new Map<string, Fields<Kind>>();
  await forEachPaced(task, drafts, (draft) => {
    const earlier = byId.get(draft.id);
    byId.set(draft.id, earlier ? (completed(kind, earlier, draft) ?? earlier) : draft);
  });
  const timed = [...byId.values()].map((draft) => ({ draft, time: timeOf(draft).value }));
  return sorted(timed, (a, b) => Number(a.time > b.time) - Number(a.time < b.time)).map(
    ({ draft }) => draft,
  );
}

async function storedAround<Kind extends MeasurementKind>(
  tx: Transaction,
  kind: Kind,
  batch: readonly Fields<Kind>[],
) {
  const [first, last] = [batch[0], batch.at(-1)];
  if (!first || !last) return [];
  const edge = (record: Measurement, marginMs: number) => {
    const { value } = timeOf(record);
    return typeof value === 'number' ? value + marginMs : value;
  };
  return selectRows<StoredRecord<Kind>>(
    tx.sql,
    recordTables[kind],
    `WHERE "${timeOf(first).column}" BETWEEN ? AND ?`,
    [edge(first, -MINUTE_MS), edge(last, MINUTE_MS)],
  );
}

/**
 * What a batch of `deduplicateDrafts` would change. Drafts that are known already are left out.
 * `draftIds` are those of all the batches.
 */
export async function planBatch<Kind extends MeasurementKind>(
  tx: Transaction,
  kind: Kind,
  batch: readonly Fields<Kind>[],
  draftIds: ReadonlySet<string>,
): Promise<Planned<Kind>[]> {
  const { live, deleted, isDeletedByUser } = await loadVersions(
    tx,
    kind,
    batch.map(({ id }) => id),
  );
  const others = (await storedAround(tx, kind, batch)).filter(({ id }) => !draftIds.has(id));
  const alike = groupBy(others, likeness);
  const stamped = (record: Fields<Kind>, previous?: Stamp) => ({
    ...record,
    ...createUndoableStamp(tx, previous),
  });

  return batch.flatMap((draft): Planned<Kind> | [] => {
    const stored = live.get(draft.id) ?? alike.get(likeness(draft))?.pop();
    if (stored) {
      const record = completed<Kind>(kind, stored, draft);
      return record
        ? { verdict: 'completed', record: stamped(record, stored), previous: stored }
        : [];
    }
    const verdict = isDeletedByUser(draft.id) ? 'deleted' : 'new';
    return { verdict, record: stamped(draft, deleted.get(draft.id)) };
  });
}
