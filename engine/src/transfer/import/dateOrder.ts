import { dateOfDayNumber, DAY_MS } from '@abt/core';
import type { Question } from './questions';
import { DATE_ORDERS, type DateOrder, type WrittenDate } from './spelling/dates';

/** A numeric date whose meaning depends on the order of its fields. */
export interface OrderDependentDate {
  line: number;
  text: string;
  date: WrittenDate;
  /** The orders that other data in the file confirms. Absent if there is no such data. */
  confirmedOrders?: readonly DateOrder[];
}

type DateOrderQuestion = Omit<Extract<Question, { topic: 'dateOrder' }>, 'file'>;

const allowsOrder = ({ date, confirmedOrders }: OrderDependentDate, order: DateOrder) =>
  confirmedOrders?.includes(order) ?? date[order] >= 0;

/** Returns the order that all `dates` allow. Calls `ask` if several orders do, or none. */
export async function resolveDateOrder(
  dates: readonly OrderDependentDate[],
  ask: (question: DateOrderQuestion) => Promise<DateOrder>,
): Promise<DateOrder> {
  const fitting = DATE_ORDERS.filter((order) => dates.every((date) => allowsOrder(date, order)));
  const isDotted = dates.every(({ text }) => /\d\. ?\d+\./.test(text));
  if (isDotted && fitting.includes('dayFirst')) return 'dayFirst';

  const possible = DATE_ORDERS.filter((order) => dates.some((date) => allowsOrder(date, order)));
  // Dotted dates are nearly always day first, so a date that rules this out may be a typo.
  const options = fitting.length > 0 && !isDotted ? fitting : possible;
  const disputed = dates.find(({ date }) => new Set(options.map((order) => date[order])).size > 1);
  if (!disputed) return options[0] ?? 'dayFirst';

  const { line, text, date } = disputed;
  const meanings = options
    .filter((order) => date[order] >= 0)
    .map((order) => [order, dateOfDayNumber(date[order] / DAY_MS)] as const);
  return ask({
    topic: 'dateOrder',
    line,
    example: text,
    options,
    meanings: Object.fromEntries(meanings),
  });
}
