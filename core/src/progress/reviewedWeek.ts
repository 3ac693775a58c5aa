import { addDays, isoWeekday, lastDays, type CalendarDate, type DateRange } from '../time/calendar';

export const BASELINE_WEEKS = 4;

/** Monday to Sunday. With 0 weeks back it is the last week that has ended. */
export const reviewedWeek = (today: CalendarDate, weeksBack = 0): DateRange =>
  lastDays(7, addDays(today, -isoWeekday(today) - 7 * weeksBack));

/** The weeks that a week is compared with. */
export const baselineOf = (week: DateRange): DateRange =>
  lastDays(7 * BASELINE_WEEKS, addDays(week.from, -1));
