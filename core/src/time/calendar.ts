import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A local day can be shorter or longer: step through dates with `addDays`. */
export const DAY_MS = 24 * HOUR_MS;

/** `YYYY-MM-DD`. It names a day in no particular zone, and sorts as text. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date().regex(/^(19|2)/);

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const ALL_TIME: DateRange = { from: '1900-01-01', to: '2999-12-31' };

/** Days since 1 January 1970. */
export const dayNumber = (date: CalendarDate): number => Date.parse(date) / DAY_MS;

export const dateOfDayNumber = (day: number): CalendarDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  dayNumber(to) - dayNumber(from);

export const datesIn = ({ from, to }: DateRange): CalendarDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const lastDays = (count: number, to: CalendarDate): DateRange => ({
  from: addDays(to, 1 - count),
  to,
});

export const isWithin = (date: CalendarDate, { from, to }: DateRange): boolean =>
  date >= from && date <= to;

/** Monday is 1 and Sunday 7. */
export const isoWeekday = (date: CalendarDate): number => new Date(date).getUTCDay() || 7;
export const isoWeekdaysSchema = z.array(z.int().min(1).max(7)).max(7);

export function startOfMonth(date: CalendarDate, monthsLater = 0): CalendarDate {
  const day = new Date(date);
  return dateOfDayNumber(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthsLater) / DAY_MS);
}

/** In years, with a fraction. It is a whole number exactly on each birthday. */
export function ageOn(birthDate: CalendarDate, date: CalendarDate): number {
  const birth = new Date(birthDate);
  const birthday = (age: number) =>
    Date.UTC(birth.getUTCFullYear() + age, birth.getUTCMonth(), birth.getUTCDate());
  const day = new Date(date);
  const turning = day.getUTCFullYear() - birth.getUTCFullYear();
  const years = day.getTime() >= birthday(turning) ? turning : turning - 1;
  return years + (day.getTime() - birthday(years)) / (birthday(years + 1) - birthday(years));
}
