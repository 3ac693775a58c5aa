import {
  addDays,
  ALL_TIME,
  isoWeekday,
  isWithin,
  lastDays,
  NO_STREAKS,
  streaksAfter,
  type AdoptedHabit,
  type CalendarDate,
  type HabitDay,
  type Streaks,
} from '@abt/core';
import { eq, lt, max } from 'drizzle-orm';
import { splitRange } from '../store/dateChunks';
import type { Db } from '../store/store';
import type { Change } from '../writes/commit';
import { adoptedHabits } from './adoptions';
import { HABIT_INPUT_KINDS, habitDaysWithin } from './days';
import { streakCheckpoints } from './tables';

// A streak is counted from the day of adoption on. A checkpoint notes where the count stood on a
// Sunday, so that a read goes through two weeks at most, however long the history is.

type Checkpoint = typeof streakCheckpoints.$inferSelect;

export interface HabitProgress extends AdoptedHabit, Streaks {
  /** The last seven dates. */
  week: HabitDay[];
}

/** A sleep session can join or hide its neighbours, and so change the dates before its own. */
const REACH_BACK_DAYS = 2;

const earliestOf = (dates: readonly CalendarDate[]) => dates.reduce((a, b) => (b < a ? b : a));

/** Counting years in one go, as after a restore, would keep the screen from answering. */
const DAYS_PER_READ = 365;

async function latestCheckpoints(db: Db, before: CalendarDate) {
  const { date } = streakCheckpoints;
  const latest = db
    .select({ date: max(date) })
    .from(streakCheckpoints)
    .where(lt(date, before));
  const rows = await db.select().from(streakCheckpoints).where(eq(date, latest));
  return new Map(rows.map((row) => [row.userHabitId, row]));
}

/** The adopted habits with their streaks, and the checkpoints that the count passed on its way. */
export async function countStreaks(db: Db, today: CalendarDate) {
  const week = lastDays(7, today);
  const [adopted, checkpoints] = await Promise.all([
    adoptedHabits(db, today),
    latestCheckpoints(db, week.from),
  ]);
  const startOf = ({ id, startedOn }: AdoptedHabit) =>
    checkpoints.get(id) ?? { ...NO_STREAKS, date: addDays(startedOn, -1) };
  const uncounted = {
    from: earliestOf([week.from, ...adopted.map((habit) => startOf(habit).date)]),
    // After a flight to the west, tomorrow can be checked already.
    to: addDays(today, 1),
  };

  const passed: Checkpoint[] = [];
  function countOn({ habit, days }: { habit: HabitProgress; days: HabitDay[] }): HabitProgress {
    const start = startOf(habit);
    let streaks: Streaks = { streak: habit.streak, bestStreak: habit.bestStreak };
    for (const day of days.filter(({ date }) => date > start.date)) {
      streaks = streaksAfter(streaks, day, today);
      if (day.date < week.from && isoWeekday(day.date) === 7) {
        passed.push({ userHabitId: habit.id, date: day.date, ...streaks });
      }
    }
    const ofWeek = days.filter(({ date }) => isWithin(date, week));
    return { ...habit, ...streaks, week: [...habit.week, ...ofWeek] };
  }

  let habits = adopted.map((habit): HabitProgress => {
    const { streak, bestStreak } = startOf(habit);
    return { ...habit, streak, bestStreak, week: [] };
  });
  for (const chunk of splitRange(uncounted, DAYS_PER_READ)) {
    habits = (await habitDaysWithin(db, habits, chunk)).map(countOn);
  }
  return { habits, passed };
}

/** The first date whose checkpoint `change` invalidates, or null if it affects no habit. */
export function findFirstInvalidDate({ records }: Change): CalendarDate | null {
  // A habit that changed without naming a date, as in a sync, may differ from its first day on.
  if (records.get('userHabit')?.size === 0) return ALL_TIME.from;
  const dates = HABIT_INPUT_KINDS.flatMap((kind) => [...(records.get(kind) ?? [])]);
  return dates.length > 0 ? addDays(earliestOf(dates), -REACH_BACK_DAYS) : null;
}
