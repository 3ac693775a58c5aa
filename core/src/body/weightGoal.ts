import { roundToTenths } from '../numbers/statistics';
import { massIn, massToKg, type Units } from '../numbers/units';
import { ADULT_AGE, type Profile } from '../profile/profile';
import { addDays, ageOn, type CalendarDate } from '../time/calendar';
import { bmi } from './bmi';
import type { WeeklyRate } from './weeklyRate';

export const LOWEST_GOAL_BMI = 18.5;

/** A rate from four weeks says nothing about a date further off. */
const FURTHEST_ARRIVAL_WEEKS = 104;

/** In the person's unit. */
const MILESTONE_STEPS = [1, 2, 5, 10, 20, 50];
const WIDEST_MILESTONE_STEP = 100;
const MOST_MILESTONE_STEPS = 5;

export const mayHaveWeightGoal = ({ birthDate }: Pick<Profile, 'birthDate'>, today: CalendarDate) =>
  ageOn(birthDate, today) >= ADULT_AGE;

export const isWeightGoalTooLow = (weightKg: number, { heightCm }: Pick<Profile, 'heightCm'>) =>
  bmi({ weightKg, heightCm }) < LOWEST_GOAL_BMI;

export interface WeightGoal {
  startKg: number;
  goalKg: number;
}

/** Null also for a goal that a corrected height or birth date no longer allows. */
export function weightGoalOf(profile: Profile, today: CalendarDate): WeightGoal | null {
  const { weightGoalKg: goalKg, weightGoalStartKg: startKg } = profile;
  if (goalKg === null || startKg === null) return null;
  if (!mayHaveWeightGoal(profile, today) || isWeightGoalTooLow(goalKg, profile)) return null;
  return { startKg, goalKg };
}

/** Moving a goal along the same way keeps the milestones passed. Turning round starts afresh. */
export function startOfGoal(goalKg: number, trendKg: number, previous: WeightGoal | null): number {
  const isSameWay = previous && (previous.goalKg - previous.startKg) * (goalKg - trendKg) > 0;
  const hasProgress = previous && (trendKg - previous.startKg) * (goalKg - trendKg) > 0;
  return isSameWay && hasProgress ? previous.startKg : trendKg;
}

/** Round weights on the way, none crowding its ends, and then the goal. */
function milestonesKg({ startKg, goalKg }: WeightGoal, units: Units): number[] {
  const way = Math.sign(goalKg - startKg);
  const [start, goal] = [way * massIn(units, startKg), way * massIn(units, goalKg)];
  const step =
    MILESTONE_STEPS.find((size) => goal - start <= MOST_MILESTONE_STEPS * size) ??
    WIDEST_MILESTONE_STEP;
  const marks = [];
  for (let mark = step * Math.ceil(start / step + 0.5); mark <= goal - step / 2; mark += step) {
    marks.push(massToKg(units, way * mark));
  }
  return [...marks, goalKg];
}

export interface GoalProgress extends WeightGoal {
  isReached: boolean;
  remainingKg: number;
  /** The last is the goal. `share` is how much of the way from the one before is done. */
  milestones: { kg: number; isReached: boolean; share: number }[];
  /** Null unless the trend points to the goal. */
  arrival: { weeks: number; date: CalendarDate } | null;
}

/** The trend counts, so that one light morning reaches nothing and one heavy one undoes nothing. */
export function goalProgress(
  goal: WeightGoal,
  { trendKg, rate }: { trendKg: number; rate: WeeklyRate },
  { units, today }: { units: Units; today: CalendarDate },
): GoalProgress {
  const way = goal.goalKg > goal.startKg ? 1 : -1;
  const kgUntil = (kg: number) => Math.max(0, way * (kg - trendKg));
  const hasReached = (kg: number) => roundToTenths(massIn(units, kgUntil(kg))) === 0;
  const isReached = hasReached(goal.goalKg);
  const remainingKg = kgUntil(goal.goalKg);

  const milestones = milestonesKg(goal, units).map((kg, index, all) => {
    const legKg = Math.abs(kg - (all[index - 1] ?? goal.startKg));
    const share = hasReached(kg) ? 1 : Math.max(0, 1 - kgUntil(kg) / legKg);
    return { kg, isReached: hasReached(kg), share };
  });

  const isOnCourse = !isReached && rate.direction === (way === 1 ? 'up' : 'down');
  const weeks = isOnCourse
    ? Math.max(1, Math.round(remainingKg / Math.abs(rate.kgPerWeek)))
    : Infinity;
  const arrival =
    weeks <= FURTHEST_ARRIVAL_WEEKS ? { weeks, date: addDays(today, 7 * weeks) } : null;
  return { ...goal, isReached, remainingKg, milestones, arrival };
}
