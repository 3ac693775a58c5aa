import {
  datesIn,
  habitDay,
  type AdoptedHabit,
  type CalendarDate,
  type DateRange,
  type HabitDay,
  type HabitMetric,
  type RecordKind,
} from '@abt/core';
import { and, between, count, inArray, sql } from 'drizzle-orm';
import { dayCountsWithin } from '../activity/queries';
import { visibleWeights } from '../body/queries';
import { visibleReadings } from '../heart/queries';
import { sleepDaysWithin } from '../sleep/queries';
import type { Db } from '../store/store';
import { habitChecks } from './tables';

/** The records that decide whether a habit is due and done. */
export const HABIT_INPUT_KINDS: readonly RecordKind[] = [
  'userHabit',
  'habitCheck',
  'activityDay',
  'sleepSession',
  'bodyMeasurement',
  'pressureReading',
];

type MetricReader = (db: Db, range: DateRange) => Promise<[CalendarDate, number][]>;

const countOf =
  (readings: typeof visibleWeights | typeof visibleReadings): MetricReader =>
  async (db, { from, to }) => {
    const days = await db
      .select({ date: readings.date, readings: count() })
      .from(readings)
      .where(between(readings.date, from, to))
      .groupBy(readings.date);
    return days.map((day) => [day.date, day.readings]);
  };

const METRIC_READERS: Record<HabitMetric, MetricReader> = {
  steps: async (db, range) =>
    (await dayCountsWithin(db, range)).map(({ counted }) => [counted.date, counted.steps]),
  sleep: async (db, range) =>
    (await sleepDaysWithin(db, range)).map(({ date, asleepMin }) => [date, asleepMin]),
  weighIn: countOf(visibleWeights),
  bpReading: countOf(visibleReadings),
};

/** Each habit's checks as `[date, madeOn]`. One JSON row per habit loads faster than one per check. */
async function readChecksByHabit(db: Db, habitIds: string[], { from, to }: DateRange) {
  const { habitId, date, madeOn } = habitChecks;
  const rows = await db
    .select({ habitId, checks: sql<string>`json_group_array(json_array(${date}, ${madeOn}))` })
    .from(habitChecks)
    .where(and(between(date, from, to), inArray(habitId, habitIds)))
    .groupBy(habitId);
  return new Map(
    rows.map((row) => [row.habitId, JSON.parse(row.checks) as [CalendarDate, CalendarDate][]]),
  );
}

/** Each habit with every date of the range, earliest first. */
export async function habitDaysWithin<Habit extends AdoptedHabit>(
  db: Db,
  habits: readonly Habit[],
  range: DateRange,
): Promise<{ habit: Habit; days: HabitDay[] }[]> {
  if (habits.length === 0) return [];
  const dates = datesIn(range);
  const checks = await readChecksByHabit(
    db,
    habits.map(({ habitId }) => habitId),
    range,
  );
  return Promise.all(
    habits.map(async (habit) => {
      const evidence = {
        measured: new Map(habit.metric && (await METRIC_READERS[habit.metric](db, range))),
        madeOn: new Map(checks.get(habit.habitId)),
      };
      return { habit, days: dates.map((date) => habitDay(habit, date, evidence)) };
    }),
  );
}

export const daysOfHabit = async (db: Db, habit: AdoptedHabit, range: DateRange) =>
  (await habitDaysWithin(db, [habit], range)).flatMap(({ days }) => days);
