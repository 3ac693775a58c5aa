import { sum } from '../numbers/statistics';
import { addDays, dayNumber, isWithin, type CalendarDate, type DateRange } from '../time/calendar';
import type { DailyValue } from './trend';
import { getCriticalT, getShortDiaryFactor, persistence } from './variation';

/** Four weeks with both ends, so that someone who weighs in once a week has five weights. */
export const rateWindow = (to: CalendarDate): DateRange => ({ from: addDays(to, -28), to });

const LEAST_WEIGHED_DAYS = 3;
const LEAST_SPAN_DAYS = 7;

/** Anything slower would be shown as 0.0. */
const LEAST_KG_PER_WEEK = 0.05;

/** Few weights estimate their variance poorly, so it is pooled with this prior. */
const NOISE_PRIOR = { standardDeviationKg: 0.6, degreesOfFreedom: 4 };

export type WeeklyRate =
  | { direction: 'down' | 'steady' | 'up'; kgPerWeek: number }
  /** It takes `missingDays` more weighed days, the last of them not before `from`. */
  | { direction: null; missingDays: number; from: CalendarDate };

/** Only consecutive days are correlated, so the short-diary factor applies by their share. */
function getSmallSampleFactor(days: readonly DailyValue[]): number {
  const dayNumbers = days.map(({ date }) => dayNumber(date));
  const consecutiveShare =
    dayNumbers.filter((day, index) => dayNumbers[index + 1] === day + 1).length / dayNumbers.length;
  return getShortDiaryFactor(days.length) ** consecutiveShare;
}

/** The least-squares slope, and the half-width of its 98 % confidence interval. */
function fitSlope(days: readonly DailyValue[]) {
  const meanDay = sum(days.map(({ date }) => dayNumber(date))) / days.length;
  const meanKg = sum(days.map(({ value }) => value)) / days.length;
  const centred = days.map(({ date, value }) => ({
    date,
    x: dayNumber(date) - meanDay,
    y: value - meanKg,
  }));
  const spread = sum(centred.map(({ x }) => x * x));
  const kgPerDay = sum(centred.map(({ x, y }) => x * y)) / spread;

  const residuals = centred.map(({ date, x, y }) => ({ date, value: y - kgPerDay * x }));
  const ownSquares = sum(residuals.map(({ value }) => value ** 2));
  const priorSquares = NOISE_PRIOR.degreesOfFreedom * NOISE_PRIOR.standardDeviationKg ** 2;
  const degreesOfFreedom = days.length - 2 + NOISE_PRIOR.degreesOfFreedom;
  const variance = (ownSquares * persistence(residuals) + priorSquares) / degreesOfFreedom;
  const standardError = Math.sqrt((variance * getSmallSampleFactor(days)) / spread);
  return { kgPerDay, marginKgPerDay: getCriticalT(degreesOfFreedom) * standardError };
}

/**
 * The slope of the four weeks up to `date`. It is fitted to the weights and not to their trend,
 * which starts flat and would understate a new diary's rate for weeks.
 */
export function weeklyRate(weights: readonly DailyValue[], date: CalendarDate): WeeklyRate {
  const window = rateWindow(date);
  const days = weights.filter((day) => isWithin(day.date, window));
  const from = addDays(days[0]?.date ?? date, LEAST_SPAN_DAYS);
  if (days.length < LEAST_WEIGHED_DAYS || days.every((day) => day.date < from)) {
    return { direction: null, missingDays: Math.max(1, LEAST_WEIGHED_DAYS - days.length), from };
  }

  const { kgPerDay, marginKgPerDay } = fitSlope(days);
  const kgPerWeek = 7 * kgPerDay;
  const isSteady = Math.abs(kgPerWeek) < LEAST_KG_PER_WEEK || Math.abs(kgPerDay) < marginKgPerDay;
  if (isSteady) return { direction: 'steady', kgPerWeek };
  return { direction: kgPerWeek < 0 ? 'down' : 'up', kgPerWeek };
}
