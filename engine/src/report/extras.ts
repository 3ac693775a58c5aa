import type { DailyValue, DateRange } from '@abt/core';
import { dayCountsWithin } from '../activity/queries';
import { trendDaysWithin } from '../body/history';
import { sleepDaysWithin } from '../sleep/queries';
import { readInChunks } from '../store/dateChunks';
import type { Db } from '../store/store';

export const REPORT_EXTRAS = ['weight', 'sleep', 'activity'] as const;
export type ReportExtra = (typeof REPORT_EXTRAS)[number];

export interface ExtraSeries {
  extra: ReportExtra;
  /** Kilograms, minutes asleep or steps. One value a date, earliest first. */
  values: DailyValue[];
}

type Reader = (db: Db, range: DateRange) => Promise<ExtraSeries['values']>;

const READERS: Record<ReportExtra, Reader> = {
  weight: (db, range) => trendDaysWithin(db, 'weightKg', range),
  sleep: async (db, range) =>
    (await sleepDaysWithin(db, range)).map(({ date, asleepMin }) => ({ date, value: asleepMin })),
  activity: async (db, range) =>
    (await dayCountsWithin(db, range)).map(({ counted: { date, steps } }) => ({
      date,
      value: steps,
    })),
};

export const readExtras = (db: Db, range: DateRange, extras: readonly ReportExtra[]) =>
  Promise.all(
    extras.map(async (extra) => ({
      extra,
      values: await readInChunks(range, (chunk) => READERS[extra](db, chunk)),
    })),
  );
