import { groupBy, localTime, type DateRange } from '@abt/core';
import { findRecords } from '../store/records';
import { restate } from '../writes/restate';
import { compareDays, type Occasion } from './compareDays';
import { editReports } from './ledger';
import type { DailyType, StoreBucket } from './port';
import { FROM_STORE } from './records/origin';
import { dateIn, momentIn, spanIn, type Run, type Write } from './run';
import { readLatePulses } from './samples';

// Steps and heart rate, which are read as the store's own totals for each day.

function byHourOfDay(run: Run, hours: readonly (StoreBucket & { steps: number })[] | undefined) {
  if (!hours) return null;
  const counts = Array.from({ length: 24 }, () => 0);
  for (const { at, offsetMin, steps } of hours) {
    const hour = Number(localTime(momentIn(run, at, offsetMin)).slice(0, 2));
    counts[hour] = (counts[hour] ?? 0) + Math.round(steps);
  }
  return counts;
}

async function readSteps(run: Run, range: DateRange, occasion: Occasion): Promise<Write> {
  const span = spanIn(run, range);
  // The hours are rounded one by one, so their sum can miss the total that the store's app shows.
  const days = (await run.store.stepTotals(span, 'day')).filter(({ steps }) => steps >= 1);
  const hours = days.length > 0 ? await run.store.stepTotals(span, 'hour') : [];
  const hoursByDate = groupBy(hours, ({ at, offsetMin }) => dateIn(run, at, offsetMin));
  const { earlier, present, lostIds } = await compareDays(run, 'steps', { range, occasion, days });
  const reports = present.map(({ report, date, day }) => ({
    ...report,
    date,
    steps: Math.round(day.steps),
  }));

  return async (tx) => {
    const rows = await findRecords(tx, 'activityDay', [...reports.map(({ id }) => id), ...lostIds]);
    // Another phone's store shares the row. Between the two, the larger count stands.
    const foreignSteps = new Map(
      rows.flatMap(({ id, steps }) => (steps === earlier.get(id)?.steps ? [] : [[id, steps]])),
    );
    const counting = reports.filter(({ id, steps }) => steps >= (foreignSteps.get(id) ?? 0));
    const { invalid } = await restate(tx, 'activityDay', {
      drafts: counting.map(({ id, date, steps }) => ({
        ...FROM_STORE,
        id,
        date,
        steps,
        hourlySteps: byHourOfDay(run, hoursByDate.get(date)),
        countedAt: tx.now,
      })),
      withdrawnIds: lostIds.filter((id) => !foreignSteps.has(id)),
    });
    await editReports(
      tx,
      reports.filter(({ id }) => !invalid.includes(id)),
      lostIds,
    );
  };
}

async function readHeartRate(run: Run, range: DateRange, occasion: Occasion): Promise<Write> {
  const days = await run.store.heartRateDays(spanIn(run, range));
  const { present, lostIds } = await compareDays(run, 'heartRate', { range, occasion, days });
  const writePulses = await readLatePulses(run, range);

  return async (tx) => {
    const drafts = present.map(({ report: { id }, date, day: { minBpm, meanBpm, maxBpm } }) => ({
      ...FROM_STORE,
      id,
      date,
      minBpm,
      meanBpm,
      maxBpm,
    }));
    await restate(tx, 'heartRateDay', { drafts, withdrawnIds: lostIds });
    await editReports(
      tx,
      present.map(({ report }) => report),
      lostIds,
    );
    await writePulses(tx);
  };
}

export const readDays = (run: Run, type: DailyType, range: DateRange, occasion: Occasion) =>
  (type === 'steps' ? readSteps : readHeartRate)(run, range, occasion);
