import { clamp } from '../numbers/limits';
import { sum } from '../numbers/statistics';
import { daysBetween } from '../time/calendar';
import type { DailyValue } from './trend';

const CORRELATION = { min: 0, max: 0.6 };

/**
 * A heavy or lazy day tends to follow another, so a run of days says less than as many separate
 * ones. This is the factor by which that widens a variance, from the lag-1 autocorrelation.
 */
export function persistence(residuals: readonly DailyValue[]): number {
  const squares = sum(residuals.map(({ value }) => value ** 2));
  const products = residuals.map(({ date, value }, index) => {
    const next = residuals[index + 1];
    return next && daysBetween(date, next.date) === 1 ? value * next.value : 0;
  });
  const correlation = squares === 0 ? 0 : clamp(sum(products) / squares, CORRELATION);
  return (1 + correlation) / (1 - correlation);
}

/** The two-sided 2 % quantile of Student's t, by the Cornish-Fisher expansion. */
export function getCriticalT(degreesOfFreedom: number): number {
  const z = 2.326;
  return z + (z ** 3 + z) / (4 * degreesOfFreedom);
}

/** Widens a variance, as few days underestimate their autocorrelation. Fitted to simulations. */
export const getShortDiaryFactor = (dayCount: number): number => 1 + (10 / dayCount) ** 2;
