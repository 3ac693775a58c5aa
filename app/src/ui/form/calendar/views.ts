import { startOfMonth, type CalendarDate } from '@abt/core';

export const GRID_HEIGHT = 300;

const MONTHS_PER_YEAR = 12;
const YEARS_PER_PAGE = 12;

export const MONTHS_PER_PAGE = {
  days: 1,
  months: MONTHS_PER_YEAR,
  years: YEARS_PER_PAGE * MONTHS_PER_YEAR,
};

export type CalendarView = keyof typeof MONTHS_PER_PAGE;

const getYear = (date: CalendarDate) => new Date(date).getUTCFullYear();

/** The first days of the months in the year of `month`. */
export const listMonths = (month: CalendarDate) =>
  Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    startOfMonth(month, index - new Date(month).getUTCMonth()),
  );

/** `month` in each year of its page. The last page ends with the year of `today`. */
export function listYears(month: CalendarDate, today: CalendarDate) {
  const laterYearCount = (getYear(today) - getYear(month)) % YEARS_PER_PAGE;
  const ownIndex = YEARS_PER_PAGE - 1 - laterYearCount;
  return Array.from({ length: YEARS_PER_PAGE }, (_, index) =>
    startOfMonth(month, (index - ownIndex) * MONTHS_PER_YEAR),
  );
}

export function hasNextPage(view: CalendarView, month: CalendarDate, today: CalendarDate) {
  if (view === 'days') return month < startOfMonth(today);
  return getYear(startOfMonth(month, MONTHS_PER_PAGE[view])) <= getYear(today);
}
