import type { DateRange, Entry, PressureReading } from '@abt/core';
import type { Context } from '../context';
import { typedOrigin } from '../readings/commands';
import type { Page } from '../store/page';
import { deleteWithUndo, requireRecord } from '../writes/edit';
import { pressureChart } from './chart';
import {
  firstHeartDate,
  latestReading,
  pressureDuplicates,
  readingsPage,
  readingsWithin,
} from './queries';
import { saveTypedReading } from './typedReadings';
import { trackUnsavedWarnings } from './unsavedWarnings';
import { dismissWarnings, pendingWarning, type Warning } from './warnings';

export type { PressureChart, PressureColumn } from './chart';
export type { Warning };

export function createHeart(context: Context) {
  const { db, commit, unsavedWarnings } = context;
  trackUnsavedWarnings(context);
  return {
    latest: () => latestReading(db),
    firstDate: () => firstHeartDate(db),
    within: (range: DateRange) => readingsWithin(db, range),
    chart: (range: DateRange) => pressureChart(db, range),
    entries: (page: Page) => readingsPage(db, page),

    add: (entry: Entry<PressureReading>) =>
      saveTypedReading(context, () => ({ reading: { ...entry, ...typedOrigin(context) } })),
    edit: (id: string, changes: Partial<Entry<PressureReading>>) =>
      saveTypedReading(context, async (tx) => {
        const before = await requireRecord(tx, 'pressureReading', id);
        return { reading: { ...before, ...changes, edited: true }, before };
      }),
    remove: (id: string) =>
      deleteWithUndo(commit, 'pressureReading', id, pressureDuplicates.hiddenBy),

    pendingWarning: () => pendingWarning(db, unsavedWarnings),
    dismissWarning: ({ readingIds }: Warning) =>
      commit((tx) => dismissWarnings(tx, unsavedWarnings, readingIds)),
  };
}
