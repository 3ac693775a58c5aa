import {
  chartSpans,
  combineSummaries,
  MOST_CHART_COLUMNS,
  PRESSURE_THRESHOLDS,
  summaryOfReading,
  type DateRange,
  type Pressure,
  type PressureReading,
  type PressureSummary,
} from '@abt/core';
import { between, count, sql } from 'drizzle-orm';
import type { Db } from '../store/store';
import { readingsWithin, visibleReadings } from './queries';

/** One reading, or all those of some days. */
export interface PressureColumn {
  span: DateRange;
  summary: PressureSummary;
  reading: PressureReading | null;
}

export interface PressureChart {
  /** Earliest first. Days without readings have none. */
  columns: PressureColumn[];
  /** The days that a column has to itself: a fraction where readings share their day. */
  slotDays: number;
  total: PressureSummary;
}

async function summariseSpans(db: Db, spans: DateRange[]): Promise<PressureColumn[]> {
  const { date, systolic, diastolic, pulse } = visibleReadings;
  const reaching = (limit: Pressure) =>
    sql<number>`count(*) FILTER (WHERE ${systolic} >= ${limit.systolic} OR ${diastolic} >= ${limit.diastolic})`;
  const span = { from: sql<string>`span.value ->> 'from'`, to: sql<string>`span.value ->> 'to'` };
  const rows = await db
    .select({
      span,
      totals: {
        count: count(),
        systolicTotal: sql<number>`sum(${systolic})`,
        diastolicTotal: sql<number>`sum(${diastolic})`,
        highestSystolic: sql<number>`max(${systolic})`,
        lowestDiastolic: sql<number>`min(${diastolic})`,
        pulseCount: count(pulse),
        pulseTotal: sql<number>`total(${pulse})`,
      },
      atLeast: {
        elevated: reaching(PRESSURE_THRESHOLDS.elevated),
        stage1: reaching(PRESSURE_THRESHOLDS.stage1),
        stage2: reaching(PRESSURE_THRESHOLDS.stage2),
        crisis: reaching(PRESSURE_THRESHOLDS.crisis),
      },
    })
    .from(sql`json_each(${JSON.stringify(spans)}) AS span`)
    // A cross join keeps this order, so each span is one walk along the index and nothing is sorted.
    .crossJoin(visibleReadings)
    .where(between(date, span.from, span.to))
    .groupBy(sql`span.rowid`)
    .orderBy(sql`span.rowid`);

  return rows.map(({ span, totals, atLeast }) => {
    const categories = {
      normal: totals.count - atLeast.elevated,
      elevated: atLeast.elevated - atLeast.stage1,
      stage1: atLeast.stage1 - atLeast.stage2,
      stage2: atLeast.stage2 - atLeast.crisis,
      crisis: atLeast.crisis,
    };
    return { span, summary: { ...totals, categories }, reading: null };
  });
}

/** Every reading by itself where the chart has room for that, and otherwise means. */
export async function pressureChart(db: Db, range: DateRange): Promise<PressureChart> {
  const { days, spans } = chartSpans(range);
  const means = await summariseSpans(db, spans);
  const total = combineSummaries(means.map(({ summary }) => summary));
  const mostInSpan = Math.max(1, ...means.map(({ summary }) => summary.count));
  if (days > 1 || mostInSpan * spans.length > MOST_CHART_COLUMNS) {
    return { columns: means, slotDays: days, total };
  }
  const columns = (await readingsWithin(db, range)).map((reading) => ({
    span: { from: reading.date, to: reading.date },
    summary: summaryOfReading(reading),
    reading,
  }));
  return { columns, slotDays: 1 / mostInSpan, total };
}
