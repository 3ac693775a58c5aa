import {
  datesIn,
  dayNumber,
  daysBetween,
  startOfMonth,
  type CalendarDate,
  type DateRange,
} from '@abt/core';
import type { Format } from '../../i18n/format';

export interface XAxis {
  domain: [number, number];
  /** Every label that could be shown. The chart thins them out to fit. */
  labels: { x: number; text: string }[];
}

/** The middle of a date on a `dateAxis`, whose unit is one day. */
export const xOfDate = (date: CalendarDate): number => dayNumber(date) + 0.5;

export const MONTH_SLOT = 30;
export const xOfMonth = (firstDay: CalendarDate): number => dayNumber(firstDay) + MONTH_SLOT / 2;

const MOST_DAYS_BY_NAME = 7;
const MOST_DAYS_BY_DATE = 100;
const MOST_DAYS_BY_MONTH = 730;

function monthStartsIn({ from, to }: DateRange): CalendarDate[] {
  const starts = [];
  for (let start = startOfMonth(from); start <= to; start = startOfMonth(start, 1)) {
    if (start >= from) starts.push(start);
  }
  return starts;
}

function dateLabels(range: DateRange, format: Format): XAxis['labels'] {
  const days = daysBetween(range.from, range.to) + 1;
  if (days <= MOST_DAYS_BY_DATE) {
    const style = days <= MOST_DAYS_BY_NAME ? 'weekday' : 'dayMonth';
    return datesIn(range).map((date) => ({ x: xOfDate(date), text: format.date(date, style) }));
  }
  const months = monthStartsIn(range);
  if (days <= MOST_DAYS_BY_MONTH) {
    const style = days <= 366 ? 'month' : 'shortMonthYear';
    return months.map((date) => ({ x: xOfMonth(date), text: format.date(date, style) }));
  }
  return months
    .filter((date) => date.endsWith('-01-01'))
    .map((date) => ({ x: xOfDate(date), text: format.date(date, 'year') }));
}

export const dateAxis = (range: DateRange, format: Format): XAxis => ({
  domain: [dayNumber(range.from), dayNumber(range.to) + 1],
  labels: dateLabels(range, format),
});

/** The values' extremes, widened around their middle to at least `minSpan`. */
export function fittedDomain(values: readonly number[], minSpan: number): [number, number] {
  const low = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const high = values.reduce((a, b) => Math.max(a, b), values[0] ?? 0);
  const padding = Math.max(0, minSpan - (high - low)) / 2;
  return [low - padding, high + padding];
}
