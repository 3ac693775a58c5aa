import {
  datesIn,
  isOpenDay,
  NO_STREAKS,
  streaksAfter,
  tallyOfDays,
  type CalendarDate,
  type DateRange,
  type HabitDay,
  type HabitTally,
} from '@abt/core';
import { readInChunks } from '../store/dateChunks';
import type { Db } from '../store/store';
import { adoptedHabits, allAdoptions } from './adoptions';
import { daysOfHabit, habitDaysWithin } from './days';
import type { HabitProgress } from './streaks';

export { adoptedHabits } from './adoptions';

export type TodaysHabit = HabitProgress & HabitDay;

export const dueToday = (habits: readonly HabitProgress[]): TodaysHabit[] =>
  habits.flatMap((habit) => {
    const day = habit.week.at(-1);
    return habit.status === 'active' && day?.kind === 'due' ? { ...habit, ...day } : [];
  });

/** For the companion. A removed habit no longer weighs on it. */
export function tallyRecentHabits(
  habits: readonly HabitProgress[],
  today: CalendarDate,
): HabitTally {
  const due = dueToday(habits);
  const checked = due.filter(({ method }) => method);
  const days = habits.flatMap(({ week }) => week);
  return {
    ...tallyOfDays(days, today),
    checkedToday: checked.map(({ habitId, title, streak }) => ({ habitId, title, streak })),
    openToday: due.length - checked.length,
  };
}

/** Due and checked habits on each date. One that was removed counts for the days that it had. */
export async function dailyHabitTallies(db: Db, range: DateRange, today: CalendarDate) {
  const habits = await habitDaysWithin(db, await allAdoptions(db, today), range);
  return datesIn(range).map((date, index) => {
    const ofDate = habits.flatMap(({ days }) => days[index] ?? []);
    return { date, ...tallyOfDays(ofDate, today) };
  });
}

export async function habitTallyWithin(db: Db, range: DateRange, today: CalendarDate) {
  const habits = await habitDaysWithin(db, await allAdoptions(db, today), range);
  const allDays = habits.flatMap(({ days }) => days);
  return tallyOfDays(allDays, today);
}

/** Each adopted habit with the dates on which it is due and not yet done. */
export async function openHabitDays(db: Db, range: DateRange) {
  const habits = await habitDaysWithin(db, await adoptedHabits(db, range.from), range);
  return habits.map(({ habit: { id, habitId, title, metric, status }, days }) => ({
    userHabitId: id,
    habitId,
    title,
    metric,
    openDates: status === 'active' ? days.filter(isOpenDay).map(({ date }) => date) : [],
  }));
}

/** Every adoption with all its checks. A removed one has the streak with which it ended. */
export async function habitHistories(db: Db, today: CalendarDate) {
  return Promise.all(
    (await allAdoptions(db, today)).map(async (habit) => {
      const lifetime = { from: habit.startedOn, to: habit.removedOn ?? today };
      const days = await readInChunks(lifetime, (chunk) => daysOfHabit(db, habit, chunk));
      return {
        ...habit,
        ...days.reduce((streaks, day) => streaksAfter(streaks, day, today), NO_STREAKS),
        checks: days.flatMap(({ date, method }) => (method ? { date, method } : [])),
      };
    }),
  );
}
