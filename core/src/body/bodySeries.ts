import { daysBetween, type DateRange } from '../time/calendar';
import { TREND_MAX_GAP_DAYS } from './trend';

/** The readings of one day, or of several on a long chart. Its ends are dates with a reading. */
export interface BodyPoint extends DateRange {
  low: number;
  high: number;
  /** A day's trend, or the mean of several days. */
  smooth: number;
}

export interface BodySeries {
  daysPerPoint: number;
  /** The line breaks between points that lie further apart. */
  maxGapDays: number;
  points: BodyPoint[];
}

const MOST_POINTS = 120;
const MOST_DAYS_PER_POINT = 28;

/** A chart has about the same number of points whether it shows three months or ten years. */
export function seriesResolution({ from, to }: DateRange): Omit<BodySeries, 'points'> {
  const fits = (daysPerPoint: number) => daysBetween(from, to) < MOST_POINTS * daysPerPoint;
  const daysPerPoint = [1, 7, 14].find(fits) ?? MOST_DAYS_PER_POINT;
  return {
    daysPerPoint,
    maxGapDays: daysPerPoint === 1 ? TREND_MAX_GAP_DAYS : TREND_MAX_GAP_DAYS + MOST_DAYS_PER_POINT,
  };
}
