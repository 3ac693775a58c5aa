import type { DailyValue } from '../body/trend';
import { getCriticalT, getShortDiaryFactor, persistence } from '../body/variation';
import { weeklyRate } from '../body/weeklyRate';
import { mean, sum } from '../numbers/statistics';
import { addDays, isWithin, lastDays, type DateRange } from '../time/calendar';
import { BASELINE_WEEKS, baselineOf } from './reviewedWeek';

export type WeekChange = 'lower' | 'steady' | 'higher';

/** Days with a value. */
export interface DaysNeeded {
  inWeek: number;
  before: number;
}

/** One measure in a week, against the four weeks before. */
export interface Comparison {
  /** Means of the days with a value. */
  value: number | null;
  usual: number | null;
  /** The mean of each earlier week, and last of this one. */
  weeks: (number | null)[];
  /** Null while days are `missing`. */
  change: WeekChange | null;
  missing: DaysNeeded;
}

const DAYS_NEEDED = { inWeek: 3, before: 7 };
const WEIGHED_DAYS_NEEDED = { inWeek: 1, before: 2 };

/** A trend does not stray this far by chance, however uneven its course. */
const CLEAR_SHARE_OF_WEIGHT = 0.01;
const LEAST_WEIGHT_DIFFERENCE_KG = 0.2;
const WEIGHT_STANDARD_ERRORS = 1.3;

export const valuesIn = (days: readonly DailyValue[], range: DateRange): number[] =>
  days.filter(({ date }) => isWithin(date, range)).map(({ value }) => value);

function compare(
  days: readonly DailyValue[],
  week: DateRange,
  needed: DaysNeeded,
  hasChanged: (value: number, usual: number) => boolean,
): Comparison {
  const [inWeek, before] = [valuesIn(days, week), valuesIn(days, baselineOf(week))];
  const [value, usual] = [mean(inWeek), mean(before)];
  const missing = {
    inWeek: Math.max(0, needed.inWeek - inWeek.length),
    before: Math.max(0, needed.before - before.length),
  };
  const weeks = Array.from({ length: BASELINE_WEEKS + 1 }, (_, index) =>
    mean(valuesIn(days, lastDays(7, addDays(week.to, 7 * (index - BASELINE_WEEKS))))),
  );
  const evidence = { value, usual, weeks, missing };
  if (value === null || usual === null || missing.inWeek + missing.before > 0) {
    return { ...evidence, change: null };
  }
  if (!hasChanged(value, usual)) return { ...evidence, change: 'steady' };
  return { ...evidence, change: value > usual ? 'higher' : 'lower' };
}

/** A change must exceed the person's own variation, by a t-test, and `leastDifference`. */
export const compareWeek = (
  days: readonly DailyValue[],
  week: DateRange,
  leastDifference: number,
) =>
  compare(days, week, DAYS_NEEDED, (value, usual) => {
    const residuals = days
      .filter(({ date }) => isWithin(date, { ...week, from: baselineOf(week).from }))
      .map((day) => ({ ...day, value: day.value - (day.date < week.from ? usual : value) }));
    const inWeek = valuesIn(days, week).length;
    const degreesOfFreedom = residuals.length - 2;
    const variance = sum(residuals.map((day) => day.value ** 2)) / degreesOfFreedom;
    const widening = persistence(residuals) * getShortDiaryFactor(residuals.length);
    const standardError = Math.sqrt(
      variance * widening * (1 / inWeek + 1 / (residuals.length - inWeek)),
    );
    const ordinary = getCriticalT(degreesOfFreedom) * standardError;
    return Math.abs(value - usual) >= Math.max(leastDifference, ordinary);
  });

export type WeighedDay = DailyValue & { trend: number };

/** From the steps between weighings, so that a steady loss adds nothing to it. Needs three. */
function scatterOf(weights: readonly number[]): number {
  const steps = weights.slice(1).map((kg, index) => kg - (weights[index] ?? kg));
  const meanStep = sum(steps) / steps.length;
  return Math.sqrt(sum(steps.map((step) => (step - meanStep) ** 2)) / (2 * (steps.length - 1)));
}

/**
 * A t-test would take a steady loss for variation, so the weekly rate judges the trend. The scatter
 * guards whoever weighs seldom, since one weight then moves the trend far.
 */
export function compareWeightTrend(days: readonly WeighedDay[], week: DateRange): Comparison {
  const trend = days.map((day) => ({ date: day.date, value: day.trend }));
  return compare(trend, week, WEIGHED_DAYS_NEEDED, (value, usual) => {
    const difference = Math.abs(value - usual);
    const rateAgrees = weeklyRate(days, week.to).direction === (value > usual ? 'up' : 'down');
    const least = rateAgrees ? LEAST_WEIGHT_DIFFERENCE_KG : CLEAR_SHARE_OF_WEIGHT * usual;
    const inWeek = valuesIn(days, week).length;
    const standardError =
      scatterOf(days.map((day) => day.value)) * Math.sqrt(1 / inWeek + 1 / (days.length - inWeek));
    return difference >= Math.max(least, WEIGHT_STANDARD_ERRORS * standardError);
  });
}
