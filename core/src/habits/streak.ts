import type { CalendarDate } from '../time/calendar';
import { isCountedDay, type HabitDay } from './habitDays';

export interface Streaks {
  streak: number;
  bestStreak: number;
}

export const NO_STREAKS: Streaks = { streak: 0, bestStreak: 0 };

/** Takes the streaks one day further. */
export function streaksAfter(before: Streaks, day: HabitDay, today: CalendarDate): Streaks {
  if (!isCountedDay(day, today)) return before;
  const streak = day.method === null ? 0 : before.streak + 1;
  return { streak, bestStreak: Math.max(streak, before.bestStreak) };
}

const EARLY_MILESTONES = [3, 7, 14, 30, 66];

export const isStreakMilestone = (streak: number): boolean =>
  EARLY_MILESTONES.includes(streak) || (streak > 0 && (streak % 100 === 0 || streak % 365 === 0));
