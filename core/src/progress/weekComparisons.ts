import type { DailyValue } from '../body/trend';
import type { DateRange } from '../time/calendar';
import { compareWeek, compareWeightTrend, type Comparison, type WeighedDay } from './comparison';

/** A smaller difference is steady, however regular the person is. */
export const LEAST_DIFFERENCES = {
  steps: 500,
  asleepMin: 15,
  systolic: 3,
  diastolic: 3,
  habitsDonePct: 10,
};

/** The dates that have a value, earliest first, in a week and the four before it. */
export type ReviewDays = Record<keyof typeof LEAST_DIFFERENCES, readonly DailyValue[]> & {
  weightKg: readonly WeighedDay[];
};

export type WeekComparisons = Record<keyof ReviewDays, Comparison>;

export function weekComparisons(days: ReviewDays, week: DateRange): WeekComparisons {
  const of = (measure: keyof typeof LEAST_DIFFERENCES) =>
    compareWeek(days[measure], week, LEAST_DIFFERENCES[measure]);
  return {
    steps: of('steps'),
    asleepMin: of('asleepMin'),
    weightKg: compareWeightTrend(days.weightKg, week),
    systolic: of('systolic'),
    diastolic: of('diastolic'),
    habitsDonePct: of('habitsDonePct'),
  };
}

export const REVIEW_TOPICS = ['steps', 'sleep', 'weight', 'pressure', 'habits'] as const;
export type ReviewTopic = (typeof REVIEW_TOPICS)[number];

/** What speaks for each topic. For pressure it is the diastolic if that alone changed, or rose. */
export function topicComparisons(all: WeekComparisons): Record<ReviewTopic, Comparison> {
  const { systolic, diastolic } = all;
  const diastolicSpeaks =
    systolic.change === 'steady' ? diastolic.change !== 'steady' : diastolic.change === 'higher';
  return {
    steps: all.steps,
    sleep: all.asleepMin,
    weight: all.weightKg,
    pressure: diastolicSpeaks ? diastolic : systolic,
    habits: all.habitsDonePct,
  };
}
