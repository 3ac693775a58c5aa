import {
  ALL_TIME,
  groupBy,
  sum,
  type CalendarDate,
  type DateRange,
  type ReviewDays,
} from '@abt/core';
import { dayCountsWithin, firstActivityDate } from '../activity/queries';
import { firstValueWithin, trendDaysWithin } from '../body/history';
import { adoptedHabits, dailyHabitTallies, habitTallyWithin } from '../habits/queries';
import { countReadingsWithin, firstHeartDate, readingsWithin } from '../heart/queries';
import { firstSleepDate, sleepDaysWithin } from '../sleep/queries';
import type { Db } from '../store/store';

export async function reviewDays(
  db: Db,
  range: DateRange,
  today: CalendarDate,
): Promise<ReviewDays> {
  const [counts, nights, weightKg, readings, tallies] = await Promise.all([
    dayCountsWithin(db, range),
    sleepDaysWithin(db, range),
    trendDaysWithin(db, 'weightKg', range),
    readingsWithin(db, range),
    dailyHabitTallies(db, range, today),
  ]);
  // A day counts once, or a worried evening of ten readings would outweigh the week.
  const dailyMeans = (side: 'systolic' | 'diastolic') =>
    [...groupBy(readings, ({ date }) => date)].map(([date, ofDay]) => ({
      date,
      value: sum(ofDay.map((reading) => reading[side])) / ofDay.length,
    }));
  return {
    steps: counts.map(({ counted: { date, steps } }) => ({ date, value: steps })),
    asleepMin: nights.map(({ date, asleepMin }) => ({ date, value: asleepMin })),
    weightKg,
    systolic: dailyMeans('systolic'),
    diastolic: dailyMeans('diastolic'),
    habitsDonePct: tallies
      .filter(({ due }) => due > 0)
      .map(({ date, due, checked }) => ({ date, value: (100 * checked) / due })),
  };
}

/** Stops at the first find, since Today asks after every change. */
export const hasEntriesWithin = async (db: Db, range: DateRange, today: CalendarDate) =>
  (await dayCountsWithin(db, range)).some(({ counted }) => counted.steps > 0) ||
  (await firstValueWithin(db, 'weightKg', range)) !== null ||
  (await countReadingsWithin(db, range)).visible > 0 ||
  (await sleepDaysWithin(db, range)).length > 0 ||
  (await habitTallyWithin(db, range, today)).checked > 0;

export async function findFirstEntryDate(
  db: Db,
  today: CalendarDate,
): Promise<CalendarDate | null> {
  const [habits, weight, ...firstDates] = await Promise.all([
    adoptedHabits(db, today),
    firstValueWithin(db, 'weightKg', ALL_TIME),
    firstActivityDate(db),
    firstSleepDate(db),
    firstHeartDate(db),
  ]);
  const dates = [...firstDates, weight?.date ?? null, ...habits.map(({ startedOn }) => startedOn)];
  return dates.filter((date) => date !== null).sort()[0] ?? null;
}
