import {
  ALL_TIME,
  type BodyMeasure,
  type BodyMeasurement,
  type DateRange,
  type Entry,
} from '@abt/core';
import type { Context } from '../context';
import { refuseFuture, typedOrigin } from '../readings/commands';
import type { Page } from '../store/page';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { removeWeightGoal, setWeightGoal } from './goal';
import { firstValueWithin, lastValueWithin, measureHistory } from './history';
import { weightOverview } from './overview';
import { weightDuplicates, weightsPage } from './queries';

export type { MeasuredValue, MeasureHistory } from './history';
export type { WeightOverview } from './overview';

async function save(tx: Transaction, measurement: BodyMeasurement) {
  refuseFuture(tx, measurement.takenAt);
  await saveRecords(tx, 'bodyMeasurement', [measurement]);
  return { ...measurement, isHidden: await weightDuplicates.isHidden(tx, measurement.id) };
}

export function createBody(context: Context) {
  const { db, commit, time } = context;
  return {
    overview: () => weightOverview(db, time.today()),
    first: (measure: BodyMeasure) => firstValueWithin(db, measure, ALL_TIME),
    latest: (measure: BodyMeasure) => lastValueWithin(db, measure, ALL_TIME),
    history: (measure: BodyMeasure, range: DateRange) => measureHistory(db, measure, range),
    entries: (page: Page) => weightsPage(db, page),

    add: (entry: Entry<BodyMeasurement>) =>
      commit((tx) => save(tx, { ...entry, ...typedOrigin(context) })),
    edit: (id: string, changes: Partial<Entry<BodyMeasurement>>) =>
      commit(async (tx) =>
        save(tx, { ...(await requireRecord(tx, 'bodyMeasurement', id)), ...changes, edited: true }),
      ),
    remove: (id: string) =>
      deleteWithUndo(commit, 'bodyMeasurement', id, weightDuplicates.hiddenBy),

    setGoal: (goalKg: number) => commit((tx) => setWeightGoal(tx, goalKg)),
    removeGoal: () => removeWeightGoal(commit),
  };
}
