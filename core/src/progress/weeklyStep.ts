import { z } from 'zod';
import type { AdoptedHabit } from '../habits/adoptedHabit';
import { hasTarget } from '../habits/targets';
import type { Limits } from '../numbers/limits';
import { sum } from '../numbers/statistics';
import { isoWeekday, type DateRange } from '../time/calendar';
import { valuesIn } from './comparison';
import type { ReviewDays } from './weekComparisons';

/** The target was reached on `reachedDays` of the `days` with a value. */
const adjustmentSchema = z.object({
  from: z.int(),
  to: z.int(),
  reachedDays: z.int(),
  days: z.int(),
});
const habitId = z.string();

export const weeklyStepSchema = z.discriminatedUnion('kind', [
  adjustmentSchema.extend({ kind: z.literal('stepGoal') }),
  adjustmentSchema.extend({
    kind: z.literal('habitTarget'),
    habitId,
    metric: z.enum(['steps', 'sleep']),
  }),
  z.object({ kind: z.literal('pauseHabit'), habitId }),
  z.object({ kind: z.literal('adoptHabit'), habitId, target: z.int().optional() }),
]);
export type WeeklyStep = z.infer<typeof weeklyStepSchema>;

export interface WeeklyStepInputs {
  week: DateRange;
  days: Pick<ReviewDays, 'steps' | 'asleepMin'>;
  stepGoal: number;
  sleepHours: Limits;
  /** The active ones. `openDays` were due in the week and not done. */
  habits: readonly (AdoptedHabit & { openDays: number })[];
  suggestion: { habitId: string; target?: number } | null;
}

/** A target moves by `notch`, and never beyond these limits. */
type Ladder = Limits & { notch: number };

/** The review stops asking for more at 10,000 steps, where the benefit levels off. */
const STEPS_LADDER = { notch: 500, min: 2000, max: 10_000 };
const sleepLadder = ({ min }: Limits) => ({ notch: 15, min: 60 * (min - 1), max: 60 * min });

const LEAST_DAYS = 4;
const MANY_HABITS = 3;
const MOST_HABITS = 6;
const MOST_OPEN_DAYS = 5;

/** One notch up if it was nearly always reached, and up to two down if it hardly ever was. */
function adjustment(from: number, values: number[], { notch, min, max }: Ladder) {
  const days = values.length;
  if (days < LEAST_DAYS) return [];
  const reachedDays = values.filter((value) => value >= from).length;
  const typical = sum(values) / days;
  const higher = Math.min(max, from + notch);
  const lower = Math.max(min, from - 2 * notch, notch * Math.round(typical / notch));
  if (reachedDays >= days - 1 && typical >= higher && higher > from) {
    return [{ from, to: higher, reachedDays, days }];
  }
  const wasOutOfReach = reachedDays <= 2 && reachedDays < days / 2;
  return wasOutOfReach && lower < from ? [{ from, to: lower, reachedDays, days }] : [];
}

function targetSteps({ week, days, stepGoal, sleepHours, habits }: WeeklyStepInputs) {
  const ofHabits = habits.flatMap(({ habitId, metric, target, weekdays, plans }) => {
    const wasInForce = plans.every(({ from }) => from <= week.to);
    if (!hasTarget(metric) || target === null || !wasInForce) return [];
    const [all, ladder] =
      metric === 'steps' ? [days.steps, STEPS_LADDER] : [days.asleepMin, sleepLadder(sleepHours)];
    const due = all.filter(({ date }) => weekdays.includes(isoWeekday(date)));
    return adjustment(target, valuesIn(due, week), ladder).map(
      (change) => ({ kind: 'habitTarget', habitId, metric, ...change }) as const,
    );
  });
  const ofGoal = adjustment(stepGoal, valuesIn(days.steps, week), STEPS_LADDER).map(
    (change) => ({ kind: 'stepGoal', ...change }) as const,
  );
  return [...ofHabits, ...ofGoal];
}

/** Easing what was out of reach comes before asking for more. Null if nothing needs to change. */
export function weeklyStep(inputs: WeeklyStepInputs): WeeklyStep | null {
  const { habits, suggestion } = inputs;
  const targets = targetSteps(inputs);
  const easier = targets.find(({ from, to }) => to < from);
  if (easier) return easier;

  // A habit of one's own may be a medicine, and a doctor may have asked for the measuring.
  const neglected = habits.find(
    ({ openDays, ownTitle, metric }) => openDays > MOST_OPEN_DAYS && ownTitle === null && !metric,
  );
  if (neglected && habits.length >= MANY_HABITS) {
    return { kind: 'pauseHabit', habitId: neglected.habitId };
  }
  const hasRoom = habits.length < MOST_HABITS;
  return targets[0] ?? (suggestion && hasRoom ? { kind: 'adoptHabit', ...suggestion } : null);
}
