import { activityDayId, datesIn, overlapMs, type CalendarDate, type DateRange } from '@abt/core';
import { heartRateDayId } from '../heart-rate';
import { reportsWithin, type Report } from './ledger';
import type { DailyType, StoreBucket } from './port';
import { FROM_STORE, widened } from './records/origin';
import { dateIn, spanIn, surelyLost, type Run } from './run';

/** Why days are read. `oldest` is the step of the history that reaches the store's first record. */
export type Occasion = 'history' | 'oldest' | 'change' | 'deletion';

const ID_OF = {
  steps: (date: CalendarDate) => activityDayId({ date, ...FROM_STORE }),
  heartRate: (date: CalendarDate) => heartRateDayId(date, FROM_STORE.source),
};

/** Holds the days that the store returned against those that it reported earlier. */
export async function compareDays<Day extends StoreBucket>(
  run: Run,
  type: DailyType,
  { range, occasion, days }: { range: DateRange; occasion: Occasion; days: readonly Day[] },
) {
  const span = spanIn(run, range);
  const reports = await reportsWithin(run.db, type, widened(span, 2));
  const earlier = new Map(reports.map((report) => [report.id, report]));
  const returned = new Map(days.map((day) => [dateIn(run, day.at, day.offsetMin), day]));

  // After a journey, reading a past day again would move some of it to its neighbour.
  const wasReadElsewhere = (report: Report) => {
    const known = earlier.get(report.id) ?? reports.find((other) => overlapMs(other, report) > 0);
    return known !== undefined && known.start !== report.start;
  };
  // A history that once reached further back now starts in the middle of a day.
  const isCutOff = ({ id, start }: Report) =>
    occasion === 'oldest' &&
    start === span.start &&
    earlier.has(id) &&
    reports.some((other) => other.start < start);

  const slots = datesIn(range)
    .map((date) => ({
      date,
      day: returned.get(date),
      report: {
        type,
        id: ID_OF[type](date),
        ...spanIn(run, { from: date, to: date }),
        steps: null,
      },
    }))
    .filter(
      ({ report }) => occasion === 'change' || !(wasReadElsewhere(report) || isCutOff(report)),
    );
  const missing = slots.flatMap(({ day, report }) => (day ? [] : (earlier.get(report.id) ?? [])));
  const lost = occasion === 'deletion' ? missing : await surelyLost(run, type, missing);
  return {
    earlier,
    present: slots.flatMap(({ day, ...slot }) => (day ? { ...slot, day } : [])),
    lostIds: lost.map(({ id }) => id),
  };
}
