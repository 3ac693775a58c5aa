import type { BodyMeasurement, DateRange, Entry } from '@abt/core';
import type { Context } from '../context';
import { refuseFuture, typedOrigin } from '../readings/commands';
import type { Page } from '../store/page';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { latestWeight, weightDuplicates, weightsPage, weightsWithin } from './queries';

async function save(tx: Transaction, measurement: BodyMeasurement) {
  refuseFuture(tx, measurement.takenAt);
  await saveRecords(tx, 'bodyMeasurement', [measurement]);
  return measurement;
}

export function createBody(context: Context) {
  const { db, commit } = context;
  return {
    latest: () => latestWeight(db),
    within: (range: DateRange) => weightsWithin(db, range),
    entries: (page: Page) => weightsPage(db, page),

    add: (entry: Entry<BodyMeasurement>) =>
      commit((tx) => save(tx, { ...entry, ...typedOrigin(context) })),
    edit: (id: string, changes: Partial<Entry<BodyMeasurement>>) =>
      commit(async (tx) =>
        save(tx, { ...(await requireRecord(tx, 'bodyMeasurement', id)), ...changes, edited: true }),
      ),
    remove: (id: string) =>
      deleteWithUndo(commit, 'bodyMeasurement', id, weightDuplicates.hiddenBy),
  };
}
