import type { WeightGoal } from '../body/weightGoal';
import { isLowPressure, pressureCategory } from '../heart/pressureCategory';
import { isInLimits, type Limits } from '../numbers/limits';
import { isWithin, type CalendarDate, type DateRange } from '../time/calendar';
import { valuesIn } from './comparison';
import {
  REVIEW_TOPICS,
  topicComparisons,
  type ReviewDays,
  type ReviewTopic,
  type WeekComparisons,
} from './weekComparisons';

export type WeekHighlight =
  | { kind: 'improved'; topic: ReviewTopic }
  | { kind: 'restfulNights' | 'habitDays' | 'diaryDays'; count: number }
  | { kind: 'bestDay'; date: CalendarDate; steps: number };

export interface ReviewedPerson {
  sleepHours: Limits;
  weightGoal: WeightGoal | null;
}

const MOST_OF_A_WEEK = 5;

/** A fall is no achievement where it was normal already, is low now or is still very high. */
function hasPressureEased(comparisons: WeekComparisons): boolean {
  const meanOf = (when: 'usual' | 'value') => ({
    systolic: comparisons.systolic[when] ?? NaN,
    diastolic: comparisons.diastolic[when] ?? NaN,
  });
  return (
    topicComparisons(comparisons).pressure.change === 'lower' &&
    pressureCategory(meanOf('usual')) !== 'normal' &&
    pressureCategory(meanOf('value')) !== 'crisis' &&
    !isLowPressure(meanOf('value'))
  );
}

/** Without a goal of the person's own, no change of weight is praised. */
function hasNearedGoal({ weightKg: { change, usual } }: WeekComparisons, goal: WeightGoal | null) {
  if (!goal || usual === null) return false;
  return goal.goalKg > goal.startKg
    ? change === 'higher' && usual < goal.goalKg
    : change === 'lower' && usual > goal.goalKg;
}

/** One thing that went well: a real improvement if there is one. Null for a week without entries. */
export function weekHighlight(
  { week, days, comparisons }: { week: DateRange; days: ReviewDays; comparisons: WeekComparisons },
  { sleepHours, weightGoal }: ReviewedPerson,
): WeekHighlight | null {
  const { steps, sleep, habits } = topicComparisons(comparisons);
  const hasImproved = {
    steps: steps.change === 'higher',
    sleep: sleep.change === 'higher' && (sleep.value ?? 0) <= 60 * sleepHours.max,
    weight: hasNearedGoal(comparisons, weightGoal),
    pressure: hasPressureEased(comparisons),
    habits: habits.change === 'higher',
  };
  const topic = REVIEW_TOPICS.find((each) => hasImproved[each]);
  if (topic) return { kind: 'improved', topic };

  const nights = valuesIn(days.asleepMin, week).filter((min) => isInLimits(min / 60, sleepHours));
  if (nights.length >= MOST_OF_A_WEEK) return { kind: 'restfulNights', count: nights.length };
  const habitDays = valuesIn(days.habitsDonePct, week).filter((done) => done > 0);
  if (habitDays.length >= MOST_OF_A_WEEK) return { kind: 'habitDays', count: habitDays.length };

  const entered = (all: ReviewDays['steps']) =>
    all.filter(({ date, value }) => isWithin(date, week) && value > 0);
  const [best] = entered(days.steps).sort((a, b) => b.value - a.value);
  if (best) return { kind: 'bestDay', date: best.date, steps: best.value };
  const { size: count } = new Set(entered(Object.values(days).flat()).map(({ date }) => date));
  return count > 0 ? { kind: 'diaryDays', count } : null;
}
