import type { CalendarDate, RecordKind } from '@abt/core';
import { localValues } from '../../store/tables';
import type { Commit, Transaction } from '../../writes/commit';
import { mergeVersions } from '../../writes/merge';
import { createTask, inBatches, shareOut, type Task, type TaskOptions } from '../task';
import type { Backup } from './read';
import { noteBackup } from './status';

export interface BackupPreview {
  type: 'backup';
  madeOn: CalendarDate;
  counts: Partial<Record<RecordKind, number>>;
  /** All or nothing. Resolves with the number of records that were missing or older. */
  store: (options?: TaskOptions) => Promise<number>;
}

async function restore(tx: Transaction, { madeOn, settings, versions }: Backup, task: Task) {
  let kept = 0;
  for (const [[kind, all], part] of shareOut(
    task,
    [...versions],
    ([, { records }]) => records.length,
  )) {
    const merge = async (batch: Partial<typeof all>) => {
      kept += await mergeVersions(
        tx,
        kind,
        { records: [], tombstones: [], ...batch },
        { dirty: true },
      );
    };
    await inBatches(part, all.records, (records) => merge({ records }));
    await inBatches(part.part(1, 1), all.tombstones, (tombstones) => merge({ tombstones }));
  }
  // Settings have no stamp: one that was chosen on this phone stays.
  for (const setting of settings) {
    await tx.db.insert(localValues).values(setting).onConflictDoNothing();
    tx.touchLocal(setting.key);
  }
  await noteBackup(tx, madeOn);
  return kept;
}

export const previewBackup = (commit: Commit, backup: Backup): BackupPreview => ({
  type: 'backup',
  madeOn: backup.madeOn,
  counts: Object.fromEntries(
    [...backup.versions].map(([kind, { records }]) => [kind, records.length]),
  ),
  store: (options) => commit((tx) => restore(tx, backup, createTask(options))),
});
