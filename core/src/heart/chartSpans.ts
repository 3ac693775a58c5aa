import {
  addDays,
  daysBetween,
  isoWeekday,
  startOfMonth,
  type CalendarDate,
  type DateRange,
} from '../time/calendar';

/** More bars than this cannot be told apart on a small phone. */
export const MOST_CHART_COLUMNS = 62;

const nextOfMonths = (months: number) => (date: CalendarDate) =>
  startOfMonth(date, months - ((Number(date.slice(5, 7)) - 1) % months));

const YEAR = { unit: 'year', days: 365, next: nextOfMonths(12) } as const;
const SHORTEST_FIRST = [
  { unit: 'day', days: 1, next: (date: CalendarDate) => addDays(date, 1) },
  { unit: 'week', days: 7, next: (date: CalendarDate) => addDays(date, 8 - isoWeekday(date)) },
  { unit: 'month', days: 30, next: nextOfMonths(1) },
  { unit: 'quarter', days: 91, next: nextOfMonths(3) },
] as const;

/** Cuts a range into the shortest calendar units that a chart has room for. */
export function chartSpans({ from, to }: DateRange) {
  const length = daysBetween(from, to) + 1;
  const { unit, days, next } =
    SHORTEST_FIRST.find((each) => length <= each.days * MOST_CHART_COLUMNS) ?? YEAR;
  const spans: DateRange[] = [];
  for (let start = from; start <= to; start = next(start)) {
    const end = addDays(next(start), -1);
    spans.push({ from: start, to: end < to ? end : to });
  }
  return { unit, days, spans };
}
