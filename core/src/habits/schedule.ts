import { groupBy, sorted } from '../lists';
import { isoWeekday, type CalendarDate } from '../time/calendar';
import type { HabitPlan, UserHabit } from './userHabit';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export type HabitStatus = 'active' | 'paused' | 'removed';

export function habitStatus({ removedOn, pauses }: UserHabit): HabitStatus {
  if (removedOn !== null) return 'removed';
  return pauses.some(({ resumedOn }) => resumedOn === null) ? 'paused' : 'active';
}

export const planOn = ({ plans }: UserHabit, date: CalendarDate): HabitPlan =>
  plans.reduce((inForce, plan) => (plan.from <= date ? plan : inForce));

/** Only a `due` day can add to a streak or break it. */
export type DayKind = 'due' | 'dayOff' | 'paused' | 'notAdopted';

export function dayKindOn(habit: UserHabit, date: CalendarDate): DayKind {
  const { startedOn, removedOn, pauses } = habit;
  if (date < startedOn || (removedOn !== null && date > removedOn)) return 'notAdopted';
  if (pauses.some(({ from, resumedOn }) => date >= from && (!resumedOn || date < resumedOn))) {
    return 'paused';
  }
  const isPlanned = planOn(habit, date).weekdays.includes(isoWeekday(date));
  return isPlanned && date !== removedOn ? 'due' : 'dayOff';
}

/** Earlier days keep the plan that they had. */
export const withPlan = (habit: UserHabit, plan: HabitPlan): UserHabit => ({
  ...habit,
  plans: [...habit.plans.filter(({ from }) => from < plan.from), plan],
});

export const pausedFrom = (habit: UserHabit, from: CalendarDate): UserHabit => ({
  ...habit,
  pauses: [...habit.pauses.filter(({ resumedOn }) => resumedOn), { from, resumedOn: null }],
});

export const resumedFrom = (habit: UserHabit, date: CalendarDate): UserHabit => ({
  ...habit,
  pauses: habit.pauses
    .map(({ from, resumedOn }) => ({ from, resumedOn: resumedOn ?? date }))
    .filter(({ from, resumedOn }) => from < resumedOn),
});

function successive([first, ...later]: readonly UserHabit[]): UserHabit[] {
  if (!first) return [];
  const [next] = later;
  if (first.removedOn === null || !next) return [first];
  const removedOn = next.startedOn < first.removedOn ? next.startedOn : first.removedOn;
  return [{ ...first, removedOn }, ...successive(later)];
}

const earliestFirst = (a: UserHabit, b: UserHabit) =>
  a.startedOn + a.habitId < b.startedOn + b.habitId ? -1 : 1;

/**
 * Two phones can each adopt a habit before they sync. The earliest adoption that still stands
 * hides the later ones, and a removed one ends where the next begins. Earliest first.
 */
export function countedAdoptions(adoptions: readonly UserHabit[]): UserHabit[] {
  const byHabit = groupBy(sorted(adoptions, earliestFirst), ({ habitId }) => habitId);
  return sorted([...byHabit.values()].flatMap(successive), earliestFirst);
}
