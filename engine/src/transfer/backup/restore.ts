import { profileSchema, type CalendarDate, type RecordKind } from '@abt/core';
import { restoreHeldReadings } from '../../devices/heldBackup';
import { continuedProfile } from '../../profile/defaults';
import { findProfile } from '../../profile/queries';
import type { Commit, Transaction } from '../../writes/commit';
import { saveRecords } from '../../writes/edit';
import { mergeVersions } from '../../writes/merge';
import { createTask, inBatches, shareOut, type Task, type TaskOptions } from '../task';
import type { Backup } from './read';
import { noteBackup } from './status';

export interface BackupPreview {
  type: 'backup';
  madeOn: CalendarDate;
  counts: Partial<Record<RecordKind, number>>;
  heldReadingCount: number;
  /** All or nothing. Resolves with the number of entries that were missing or older. */
  store: (options?: TaskOptions) => Promise<number>;
}

/** Onboarding on a new phone makes a profile that is newer than the backup's, but knows less. */
async function continueProfile(tx: Transaction, versions: Backup['versions']) {
  const saved = profileSchema.optional().parse(versions.get('profile')?.records[0]);
  const own = await findProfile(tx.db);
  if (!saved || !own || own.createdAt <= saved.createdAt) return false;
  await saveRecords(tx, 'profile', [continuedProfile(saved, own)]);
  return true;
}

async function restore(tx: Transaction, backup: Backup, task: Task) {
  const { madeOn, settings, versions, heldReadings } = backup;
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
  if (await continueProfile(tx, versions)) kept++;
  kept += await restoreHeldReadings(tx, heldReadings);
  for (const restoreSetting of settings) await restoreSetting(tx);
  await noteBackup(tx, madeOn);
  return kept;
}

export const previewBackup = (commit: Commit, backup: Backup): BackupPreview => ({
  type: 'backup',
  madeOn: backup.madeOn,
  counts: Object.fromEntries(
    [...backup.versions].map(([kind, { records }]) => [kind, records.length]),
  ),
  heldReadingCount: backup.heldReadings.length,
  store: (options) => commit((tx) => restore(tx, backup, createTask(options))),
});
