import type { CalendarDate, DateRange } from '@abt/core';
import { dayCountsWithin } from '../activity/queries';
import { weightsWithin } from '../body/queries';
import { sleepDaysWithin } from '../sleep/queries';
import type { Db } from '../store/store';

export const REPORT_EXTRAS = ['weight', 'sleep', 'activity'] as const;
export type ReportExtra = (typeof REPORT_EXTRAS)[number];

export interface ExtraSeries {
  extra: ReportExtra;
  /** Kilograms, minutes asleep or steps. Earliest first. */
  values: { date: CalendarDate; value: number }[];
}

type Reader = (db: Db, range: DateRange) => Promise<ExtraSeries['values']>;

const READERS: Record<ReportExtra, Reader> = {
  weight: async (db, range) =>
    (await weightsWithin(db, range)).map(({ date, weightKg }) => ({ date, value: weightKg })),
  sleep: async (db, range) =>
    (await sleepDaysWithin(db, range)).map(({ date, asleepMin }) => ({ date, value: asleepMin })),
  activity: async (db, range) =>
    (await dayCountsWithin(db, range)).map(({ counted: { date, steps } }) => ({
      date,
      value: steps,
    })),
};

export const readExtras = (db: Db, range: DateRange, extras: readonly ReportExtra[]) =>
  Promise.all(extras.map(async (extra) => ({ extra, values: await READERS[extra](db, range) })));
