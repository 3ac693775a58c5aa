import {
  measuredDays,
  periodResult,
  weekResult,
  type DateRange,
  type PressureReading,
  type PressureResult,
  type Sitting,
} from '@abt/core';
import type { Context } from '../context';
import { pressureChart, type PressureColumn } from '../heart/chart';
import { countReadingsWithin, readingsWithin } from '../heart/queries';
import { findWeek } from '../measuring-week/queries';
import { Refusal } from '../refusal';
import { readInChunks } from '../store/dateChunks';
import { readExtras, type ExtraSeries, type ReportExtra } from './extras';

export { REPORT_EXTRAS, type ExtraSeries, type ReportExtra } from './extras';

/** Thirteen years of four readings a day, on some 450 pages. */
const MOST_READINGS = 20_000;

export type ReportScope = { weekId: string } | DateRange;

export interface Report {
  range: DateRange;
  /** Null unless it is about a measuring week. */
  sittings: Sitting[] | null;
  /** Counted or not, earliest first. */
  readings: PressureReading[];
  result: PressureResult;
  hiddenDuplicates: number;
  columns: PressureColumn[];
  extras: ExtraSeries[];
}

export function createReport({ db, time }: Context) {
  async function weekOf(weekId: string) {
    const progress = await findWeek(db, weekId, time.moment());
    if (!progress) throw new Refusal('gone');
    return { progress, range: measuredDays(progress.week) };
  }

  return {
    async read(scope: ReportScope, extras: readonly ReportExtra[]): Promise<Report> {
      const { progress, range } =
        'weekId' in scope ? await weekOf(scope.weekId) : { progress: null, range: scope };
      const { visible, hidden } = await countReadingsWithin(db, range);
      if (visible > MOST_READINGS) throw new Refusal('reportTooLong');
      const readings =
        progress?.readings ?? (await readInChunks(range, (chunk) => readingsWithin(db, chunk)));
      if (readings.length === 0) throw new Refusal('reportEmpty');
      return {
        range,
        sittings: progress?.sittings ?? null,
        readings,
        result: progress ? weekResult(progress) : periodResult(readings),
        hiddenDuplicates: hidden,
        columns: (await pressureChart(db, range)).columns,
        extras: await readExtras(db, range, extras),
      };
    },
  };
}
