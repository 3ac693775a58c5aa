import { criticalReason, type DateRange, type Entry, type PressureReading } from '@abt/core';
import type { Context } from '../context';
import { refuseFuture, typedOrigin } from '../readings/commands';
import type { Page } from '../store/page';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { latestReading, pressureDuplicates, readingsPage, readingsWithin } from './queries';
import { dismissWarning, pendingWarning, queueWarnings, type Warning } from './warnings';

export type { Warning };

/** Numbers that a person types warn, also in an imported reading. A new note does not warn again. */
async function save(tx: Transaction, reading: PressureReading, before?: PressureReading) {
  refuseFuture(tx, reading.takenAt);
  await saveRecords(tx, 'pressureReading', [reading]);
  if (!before || criticalReason(before) !== criticalReason(reading)) {
    await queueWarnings(tx, [{ ...reading, source: 'manual' }]);
  }
  return reading;
}

export function createHeart(context: Context) {
  const { db, commit } = context;
  return {
    latest: () => latestReading(db),
    within: (range: DateRange) => readingsWithin(db, range),
    entries: (page: Page) => readingsPage(db, page),

    add: (entry: Entry<PressureReading>) =>
      commit((tx) => save(tx, { ...entry, ...typedOrigin(context) })),
    edit: (id: string, changes: Partial<Entry<PressureReading>>) =>
      commit(async (tx) => {
        const before = await requireRecord(tx, 'pressureReading', id);
        return save(tx, { ...before, ...changes, edited: true }, before);
      }),
    remove: (id: string) =>
      deleteWithUndo(commit, 'pressureReading', id, pressureDuplicates.hiddenBy),

    pendingWarning: () => pendingWarning(db),
    dismissWarning: (warning: Warning) => commit((tx) => dismissWarning(tx, warning)),
  };
}
