import { dateOfDayNumber, DAY_MS, sum } from '@abt/core';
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

/** How `dates` follow each other under `order`. The wrong order scatters a diary's dates. */
function measureSequence(dates: readonly OrderDependentDate[], order: DateOrder) {
  const midnights = dates.map(({ date }) => date[order]).filter((midnight) => midnight >= 0);
  const gaps = midnights.map((midnight, index) => midnight - (midnights[index - 1] ?? midnight));
  return {
    dayCount: new Set(midnights).size,
    totalGapMs: sum(gaps.map(Math.abs)),
    isSorted: gaps.every((gap) => gap >= 0) || gaps.every((gap) => gap <= 0),
  };
}

/** Whether a minority of days rules out `order`, though the rest fit it better than `fittingOrder`. */
function isRuledOutByTypo(
  dates: readonly OrderDependentDate[],
  order: DateOrder,
  fittingOrder: DateOrder,
) {
  const conflicts = dates.filter((date) => !allowsOrder(date, order));
  if (conflicts.some(({ confirmedOrders }) => confirmedOrders)) return false;

  const ruledOut = measureSequence(dates, order);
  const fitting = measureSequence(dates, fittingOrder);
  if (measureSequence(conflicts, fittingOrder).dayCount >= ruledOut.dayCount) return false;
  return ruledOut.totalGapMs < fitting.totalGapMs || (ruledOut.isSorted && !fitting.isSorted);
}

/** Returns the order that all `dates` allow. Calls `ask` for several, none or a likely typo. */
export async function resolveDateOrder(
  dates: readonly OrderDependentDate[],
  ask: (question: DateOrderQuestion) => Promise<DateOrder>,
): Promise<DateOrder> {
  const fitting = DATE_ORDERS.filter((order) => dates.every((date) => allowsOrder(date, order)));
  const isDotted = dates.every(({ text }) => /\d\. ?\d+\./.test(text));
  if (isDotted && fitting.includes('dayFirst')) return 'dayFirst';

  const possible = DATE_ORDERS.filter((order) => dates.some((date) => allowsOrder(date, order)));
  const plausible = possible.filter((order) =>
    fitting.some(
      (fittingOrder) => order === fittingOrder || isRuledOutByTypo(dates, order, fittingOrder),
    ),
  );
  // Dotted dates are nearly always day first, so a date that rules this out may be a typo.
  const options = fitting.length > 0 && !isDotted ? plausible : possible;
  const disputed = dates.filter(
    ({ date }) => new Set(options.map((order) => date[order])).size > 1,
  );
  // A typo has only one meaning, and as the example it would suggest the wrong answer.
  const example =
    disputed.find(({ date }) => options.every((order) => date[order] >= 0)) ?? disputed[0];
  if (!example) return options[0] ?? 'dayFirst';

  const { line, text, date } = example;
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
