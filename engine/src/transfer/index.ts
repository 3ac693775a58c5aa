import type { RecordKind } from '@abt/core';
import type { Context } from '../context';
import { findProfile } from '../profile/queries';
import { findBackup, readBackup } from './backup/read';
import { previewBackup, type BackupPreview } from './backup/restore';
import { backupStatus, dismissNudge, noteBackup } from './backup/status';
import { writeBackup } from './backup/write';
import { exportCsv } from './export/exportCsv';
import type { CsvLanguage } from './export/headers';
import { contentsOf } from './import/archives';
import type { Situation } from './import/job';
import { lastImport, undoImport } from './import/lastImport';
import { previewImport, type ImportPreview } from './import/preview';
import type { Ask } from './import/questions';
import { readContents } from './import/readContents';
import { createInterruption } from './interruption';
import type { PickedFile, TransferPorts } from './ports';
import { createTask, type TaskOptions } from './task';

export { CSV_LANGUAGES } from './export/headers';
export { FileRefusal, type FileFault } from './files/limits';
export { EVERYONE, type Question } from './import/questions';
export type { Skipped, SkipReason } from './import/skipped';
export type { Files, OutgoingFile } from './ports';
export { createTask, forEachPaced, type Task } from './task';
export type { BackupPreview, CsvLanguage, ImportPreview, PickedFile, TaskOptions, TransferPorts };

/** Recognises a file and reads it, without the database. */
export async function readFile(file: PickedFile, situation: Situation, task = createTask()) {
  const contents = await contentsOf(file);
  const backupContent = await findBackup(contents);
  return backupContent
    ? { backup: await readBackup(backupContent, task) }
    : { found: await readContents(contents, situation, task) };
}

export function createTransfer(
  { db, sql, commit, time, spawn, onWipe }: Context,
  { files }: TransferPorts,
) {
  const interruption = createInterruption(db, commit);
  onWipe({ after: files.removeCopies });
  // What an import or a wipe left behind, if the app was ended in the middle of it.
  spawn(findProfile(db).then((profile) => (profile ? files.removePicked() : files.removeCopies())));

  return {
    pickFile: files.pick,

    /** Changes nothing until the result's `store` is called. Closes the file. */
    async preview(
      file: PickedFile,
      { ask, ...options }: TaskOptions & { ask: Ask },
    ): Promise<ImportPreview | BackupPreview> {
      try {
        const task = createTask(options);
        const units = (await findProfile(db))?.units ?? null;
        const situation = { now: time.now(), timeZone: time.timeZone(), units, ask };
        const { backup, found } = await readFile(file, situation, task.part(0, 0.9));
        const commitFile = interruption.storing(file.name);
        return backup
          ? previewBackup(commitFile, backup)
          : await previewImport({ commit, commitFile }, file.name, found, task.part(0.9, 1));
      } finally {
        file.close();
      }
    },
    /** The name of the file that was being stored when the app was ended. */
    interruptedFile: interruption.fileName,
    dismissInterruption: interruption.dismiss,
    lastImport: () => lastImport.read(db),
    undoImport: (options?: TaskOptions) => commit((tx) => undoImport(tx, createTask(options))),

    async exportCsv(scope: RecordKind | 'all', language: CsvLanguage, options?: TaskOptions) {
      const diary = { db, sql, now: time.moment(), today: time.today(), language };
      await files.share(await exportCsv(diary, scope, createTask(options)));
    },

    async backUp(options?: TaskOptions) {
      await files.share(await commit((tx) => writeBackup(tx, createTask(options))));
    },
    confirmBackupSaved: () => commit((tx) => noteBackup(tx, tx.today)),
    backupStatus: () => backupStatus(db, time),
    dismissBackupNudge: () => commit(dismissNudge),
  };
}
