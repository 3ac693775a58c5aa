import { addDays, lastDays, startOfMonth, type CalendarDate, type DateRange } from './calendar';

export type PeriodLength = 'day' | 'week' | 'month' | 'year' | 'all';

export interface Period {
  length: PeriodLength;
  /** 0 is the period that ends today. */
  pagesBack: number;
}

const DAYS = { day: 1, week: 7, month: 30 };

/** Periods roll back from today, so that the newest is never nearly empty. A year is 12 months. */
export function rangeOfPeriod(
  { length, pagesBack }: Period,
  today: CalendarDate,
  firstDate: CalendarDate | null,
): DateRange {
  if (length === 'all') {
    const { from } = lastDays(DAYS.week, today);
    return { from: firstDate !== null && firstDate < from ? firstDate : from, to: today };
  }
  if (length === 'year') {
    return {
      from: startOfMonth(today, -12 * pagesBack - 11),
      to: addDays(startOfMonth(today, -12 * pagesBack + 1), -1),
    };
  }
  return lastDays(DAYS[length], addDays(today, -pagesBack * DAYS[length]));
}
