import { DAY_MS, type Instant, type Span } from '@abt/core';
import { resolveDateOrder, type OrderDependentDate } from './dateOrder';
import type { Job } from './job';
import { DATE_ORDERS, type DateOrder, type WrittenDate } from './spelling/dates';
import { parseTime } from './spelling/times';
import { countLineEnds, normalizeLineEnds } from './spelling/words';

// Fitbit writes month first, but a file that another program has rewritten may not.

/** `parseTime` allows a leading two-digit year only with hyphens. Here evidence can confirm one. */
export const parseFitbitTime = (text: string) =>
  parseTime(text.replace(/^(\d\d)[./](\d\d?)[./](\d\d?)\b/, '$1-$2-$3'));

/** A file covers a month from the date in its name. The margins allow for times in UTC. */
export function getFileSpan(fileName: string): Span | undefined {
  const nameDate = /\d{4}-\d\d-\d\d/.exec(fileName)?.[0];
  if (!nameDate) return undefined;
  const midnight = Date.parse(nameDate);
  return { start: midnight - DAY_MS, end: midnight + 31 * DAY_MS };
}

/** The midnights that can belong to `timestamp` in some time zone. */
export const getSpanAround = (timestamp: Instant): Span => ({
  start: timestamp - 2 * DAY_MS,
  end: timestamp + DAY_MS,
});

/** Returns the orders that put `date` in the first of `expectedSpans` that any order matches. */
export function findConfirmedOrders(date: WrittenDate, expectedSpans: (Span | undefined)[]) {
  for (const span of expectedSpans) {
    if (!span) continue;
    const orders = DATE_ORDERS.filter(
      (order) => date[order] >= span.start && date[order] <= span.end,
    );
    if (orders.length > 0) return orders;
  }
  return undefined;
}

export async function resolveFitbitDateOrder(
  dates: readonly OrderDependentDate[],
  fileText: string,
  job: Job,
): Promise<DateOrder> {
  const isAsExported = dates.every(
    ({ text, confirmedOrders }) => text.includes('/') && confirmedOrders?.includes('monthFirst'),
  );
  if (isAsExported) return 'monthFirst';

  // `dates` are numbered by entry, but the question names a line.
  return resolveDateOrder(dates, (question) => {
    const text = normalizeLineEnds(fileText).replaceAll('\\/', '/');
    const line = 1 + countLineEnds(text, 0, text.indexOf(question.example));
    return job.ask({ ...question, line });
  });
}
