import { calendarDateSchema, reviewedWeek, type DateRange, type WeeklyStep } from '@abt/core';
import type { Context } from '../context';
import { localValue } from '../store/localValue';
import { weeklyReview } from './review';
import { hasEntriesWithin } from './reviewDays';
import { acceptStep } from './steps';

export type { WeeklyReview } from './review';

/** The Monday of the last week whose review was opened or turned down. */
const answeredWeek = localValue('answeredReview', calendarDateSchema.nullable(), null);

export function createProgress({ db, time, commit }: Context) {
  return {
    review: (weeksBack = 0) => weeklyReview(db, time, weeksBack),
    /** The week whose review Today offers. */
    async offeredWeek(): Promise<DateRange | null> {
      const week = reviewedWeek(time.today());
      const isOpen = (await answeredWeek.read(db)) !== week.from;
      return isOpen && (await hasEntriesWithin(db, week, time.today())) ? week : null;
    },

    closeOffer: () => commit((tx) => answeredWeek.write(tx, reviewedWeek(tx.today).from)),
    accept: (step: WeeklyStep) => commit((tx) => acceptStep(tx, step)),
  };
}
