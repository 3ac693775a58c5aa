import { daysBetween, type CalendarDate } from '../time/calendar';

export interface DailyValue {
  date: CalendarDate;
  value: number;
}

const DAILY_PULL = 0.1;

/** After a longer break the trend starts afresh. */
export const TREND_MAX_GAP_DAYS = 30;

/** What lies further back moves the trend by less than a ten-thousandth of its distance. */
export const TREND_MEMORY_DAYS = 120;

function trendAfter(last: (DailyValue & { trend: number }) | undefined, next: DailyValue): number {
  if (!last) return next.value;
  const days = daysBetween(last.date, next.date);
  if (days > TREND_MAX_GAP_DAYS) return next.value;
  let { trend } = last;
  for (let day = 1; day <= days; day++) {
    const filled = last.value + ((next.value - last.value) * day) / days;
    trend += DAILY_PULL * (filled - trend);
  }
  return trend;
}

/**
 * Each day the trend moves a tenth of the way to that day's value (Walker, The Hacker's Diet).
 * Missed days are filled on a straight line and not returned. Takes one value a date, in order.
 */
export function withTrend<Day extends DailyValue>(
  days: readonly Day[],
): (Day & { trend: number })[] {
  const smoothed: (Day & { trend: number })[] = [];
  for (const day of days) smoothed.push({ ...day, trend: trendAfter(smoothed.at(-1), day) });
  return smoothed;
}
