import { activityDayId, type CalendarDate, type DateRange } from '@abt/core';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Page } from '../store/page';
import { deleteRecords, deleteWithUndo, saveRecords } from '../writes/edit';
import { firstActivityDate, stepEntriesPage } from './queries';
import { walkedDaysWithin } from './walkedDays';

export type { StepEntries } from './queries';
export type { WalkedDay } from './walkedDays';

const typedKey = (date: CalendarDate) => ({ date, source: 'manual', deviceId: null }) as const;

export function createActivity({ db, commit }: Context) {
  return {
    daysWithin: (range: DateRange) => walkedDaysWithin(db, range),
    firstDate: () => firstActivityDate(db),
    entries: (page: Page) => stepEntriesPage(db, page),

    /** Sets a date's typed total. `movedFrom` is the date that it had by mistake. */
    setSteps: ({
      date,
      steps,
      movedFrom,
    }: {
      date: CalendarDate;
      steps: number;
      movedFrom?: CalendarDate;
    }) =>
      commit(async (tx) => {
        if (date > tx.today) throw new Refusal('inFuture');
        if (movedFrom) await deleteRecords(tx, 'activityDay', [activityDayId(typedKey(movedFrom))]);
        const key = typedKey(date);
        await saveRecords(tx, 'activityDay', [
          { ...key, id: activityDayId(key), steps, hourlySteps: null, countedAt: tx.now },
        ]);
      }),
    remove: (id: string) => deleteWithUndo(commit, 'activityDay', id),
  };
}
