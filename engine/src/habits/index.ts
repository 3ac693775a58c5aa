import type { CalendarDate, DateRange, HabitPlan } from '@abt/core';
import type { Context } from '../context';
import { saveRecords, type Undo } from '../writes/edit';
import { findAdoptedHabit } from './adoptions';
import { checkHabit, uncheckHabit } from './checks';
import {
  adoptHabit,
  changeHabit,
  createOwnHabit,
  pauseHabit,
  removeHabit,
  resumeHabit,
  type HabitChanges,
  type NewOwnHabit,
} from './commands';
import { daysOfHabit } from './days';
import { bundledLearnMore } from './learnMore';
import { createProgressReader } from './progressReader';
import { dueToday } from './queries';
import { dismissSuggestion, suggestions } from './suggestions';

export type { LearnMoreRecord } from './learnMore';
export { dueToday, type TodaysHabit } from './queries';
export type { HabitProgress } from './streaks';

export function createHabits(context: Context) {
  const { db, time, commit, randomId } = context;
  const list = createProgressReader(context);

  return {
    list,
    today: async () => dueToday(await list()),
    async daysWithin(habitId: string, range: DateRange) {
      const habit = await findAdoptedHabit(db, habitId, time.today());
      return habit ? daysOfHabit(db, habit, range) : [];
    },
    learnMore: bundledLearnMore,
    suggestions: () => suggestions(db, time),
    dismissSuggestion: (habitId: string) => commit((tx) => dismissSuggestion(tx, habitId)),

    adopt: (habitId: string, plan?: Partial<HabitPlan>) =>
      commit((tx) => adoptHabit(tx, habitId, plan)),
    /** Returns its `habitId`. */
    createOwn: (habit: NewOwnHabit) => commit((tx) => createOwnHabit(tx, randomId(), habit)),
    change: (habitId: string, changes: HabitChanges) =>
      commit((tx) => changeHabit(tx, habitId, changes)),
    pause: (habitId: string) => commit((tx) => pauseHabit(tx, habitId)),
    resume: (habitId: string) => commit((tx) => resumeHabit(tx, habitId)),
    async remove(habitId: string): Promise<Undo> {
      const before = await commit((tx) => removeHabit(tx, habitId));
      return () => commit((tx) => saveRecords(tx, 'userHabit', before));
    },

    check: (habitId: string, dates: readonly CalendarDate[] = [time.today()]) =>
      commit((tx) => checkHabit(tx, habitId, dates)),
    uncheck: (habitId: string, date: CalendarDate = time.today()) =>
      commit((tx) => uncheckHabit(tx, habitId, date)),
  };
}
