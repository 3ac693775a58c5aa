import { activityDayId, type CalendarDate, type DateRange } from '@abt/core';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { saveRecords } from '../writes/edit';
import { dayCountsWithin } from './queries';

export function createActivity({ db, commit }: Context) {
  return {
    countsWithin: (range: DateRange) => dayCountsWithin(db, range),

    /** Sets the day's typed total. */
    setSteps: ({ date, steps }: { date: CalendarDate; steps: number }) =>
      commit(async (tx) => {
        if (date > tx.today) throw new Refusal('inFuture');
        const key = { date, source: 'manual', deviceId: null } as const;
        await saveRecords(tx, 'activityDay', [
          { ...key, id: activityDayId(key), steps, hourlySteps: null, countedAt: tx.now },
        ]);
      }),
  };
}
