import {
  isInLimits,
  PRESSURE_LIMITS,
  PRESSURE_NUMBERS,
  type DateRange,
  type Entry,
  type PressureReading,
} from '@abt/core';
import type { Context } from '../context';
import { refuseFuture, typedOrigin } from '../readings/commands';
import { Refusal } from '../refusal';
import type { Page } from '../store/page';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { pressureChart } from './chart';
import {
  firstHeartDate,
  latestReading,
  pressureDuplicates,
  readingsPage,
  readingsWithin,
} from './queries';
import { dismissWarnings, pendingWarning, queueWarnings, type Warning } from './warnings';

export type { PressureChart, PressureColumn } from './chart';
export type { Warning };

/**
 * A number that a person types is held to the typing limits and warns, also in an imported reading.
 * A cuff's 270/130 can still be given a note, and does not warn again for it.
 */
async function save(tx: Transaction, reading: PressureReading, before?: PressureReading) {
  const typed = PRESSURE_NUMBERS.filter((name) => reading[name] !== before?.[name]);
  for (const name of typed) {
    const value = reading[name];
    if (value !== null && !isInLimits(value, PRESSURE_LIMITS[name])) {
      throw new Refusal('pressureLimits');
    }
  }
  refuseFuture(tx, reading.takenAt);
  await saveRecords(tx, 'pressureReading', [reading]);
  if (typed.length > 0) await queueWarnings(tx, [{ ...reading, source: 'manual' }]);
  return { ...reading, isHidden: await pressureDuplicates.isHidden(tx, reading.id) };
}

export function createHeart(context: Context) {
  const { db, commit, unsavedWarnings } = context;
  context.onWipe({
    before() {
      unsavedWarnings.clear();
      return Promise.resolve();
    },
  });
  return {
    latest: () => latestReading(db),
    firstDate: () => firstHeartDate(db),
    within: (range: DateRange) => readingsWithin(db, range),
    chart: (range: DateRange) => pressureChart(db, range),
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

    pendingWarning: () => pendingWarning(db, unsavedWarnings),
    dismissWarning: ({ readingIds }: Warning) =>
      commit((tx) => dismissWarnings(tx, unsavedWarnings, readingIds)),
  };
}
