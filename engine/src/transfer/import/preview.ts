import type { DateRange, Fields } from '@abt/core';
import { datesOf } from '../../store/records';
import type { Commit } from '../../writes/commit';
import { MEASUREMENT_KINDS, type MeasurementKind } from '../../writes/ingest';
import { createTask, inBatches, shareOut, type Task, type TaskOptions } from '../task';
import type { Found } from './findings';
import { writeImport, type PlannedBatch } from './lastImport';
import { deduplicateDrafts, planBatch, type Verdict } from './plan';

interface FoundOfKind extends Record<Verdict, number> {
  kind: MeasurementKind;
  dates: DateRange;
}

export interface ImportPreview extends Omit<Found, 'records'> {
  type: 'import';
  fileName: string;
  found: FoundOfKind[];
  /** All or nothing. Resolves with the number of records written. */
  store: (options?: TaskOptions & { bringBackDeleted?: boolean }) => Promise<number>;
}

export async function previewImport(
  { commit, commitFile }: { commit: Commit; commitFile: Commit },
  fileName: string,
  { records, ...report }: Found,
  task: Task,
): Promise<ImportPreview> {
  const lists: { kind: MeasurementKind; drafts: Fields<MeasurementKind>[] }[] = [];
  for (const kind of MEASUREMENT_KINDS) {
    const drafts = await deduplicateDrafts(kind, records[kind], task.part(0, 0));
    if (drafts.length > 0) lists.push({ kind, drafts });
  }

  async function plan(inTransaction: Commit, planning: Task) {
    const batches: PlannedBatch[] = [];
    for (const [{ kind, drafts }, part] of shareOut(
      planning,
      lists,
      (list) => list.drafts.length,
    )) {
      const ids = new Set(drafts.map(({ id }) => id));
      await inBatches(part, drafts, async (batch) => {
        batches.push({
          kind,
          changes: await inTransaction((tx) => planBatch(tx, kind, batch, ids)),
        });
      });
    }
    return batches;
  }

  const planned = await plan(commit, task);
  const found = lists.map(({ kind, drafts }) => {
    const counts = { new: 0, completed: 0, deleted: 0, known: drafts.length };
    for (const { changes } of planned.filter((batch) => batch.kind === kind)) {
      for (const { verdict } of changes) counts[verdict]++;
      counts.known -= changes.length;
    }
    const [from = '', to = ''] = [drafts[0], drafts.at(-1)].flatMap(datesOf);
    return { kind, dates: { from, to }, ...counts };
  });

  // Plans again, because a sync can have brought records while the preview was open.
  const store: ImportPreview['store'] = ({ bringBackDeleted = false, ...options } = {}) =>
    commitFile(async (tx) => {
      const storing = createTask(options);
      const batches = await plan((work) => work(tx), storing.part(0, 0.2));
      const wanted = batches.map(({ kind, changes }) => ({
        kind,
        changes: changes.filter(({ verdict }) => bringBackDeleted || verdict !== 'deleted'),
      }));
      return writeImport(tx, fileName, wanted, storing.part(0.2, 1));
    });

  return { type: 'import', fileName, found, ...report, store };
}
