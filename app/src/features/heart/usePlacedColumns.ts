import {
  groupBy,
  meanPressure,
  pressureCategory,
  takenMoment,
  type DateRange,
  type MeanPressure,
  type PressureSummary,
} from '@abt/core';
import type { PressureChart, PressureColumn } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { dateAxis, xOfDate, type XAxis } from '../../ui/chart/axes';
import { useTheme } from '../../ui/theme';
import { CATEGORY_LOOKS } from './CategoryStatus';

export interface PlacedColumn extends MeanPressure {
  x: number;
  color: string;
  summary: PressureSummary;
  /** When it was measured. */
  detail: () => string;
}

/** What the pressure chart and the pulse chart share. A day's readings stand side by side. */
export function usePlacedColumns({ columns, slotDays }: PressureChart, range: DateRange) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const format = useFormat();

  function detailOf({ span, summary: { count }, reading }: PressureColumn) {
    if (reading) return format.moment(takenMoment(reading));
    const readings = t('heart.readings', { count });
    return format.facts(format.range(span), count > 1 ? t('heart.mean', { readings }) : readings);
  }

  /** The range may cut its first and last span short. They get a whole slot all the same. */
  function middleOf({ from, to }: DateRange) {
    const half = (Math.max(1, slotDays) - 1) / 2;
    return from === range.from ? xOfDate(to) - half : xOfDate(from) + half;
  }

  const placed: PlacedColumn[] = [...groupBy(columns, ({ span }) => span.from).values()].flatMap(
    (neighbours) =>
      neighbours.flatMap((column, index) => {
        const { span, summary } = column;
        const mean = meanPressure(summary);
        if (!mean) return [];
        return {
          ...mean,
          summary,
          x: middleOf(span) + (index - (neighbours.length - 1) / 2) * slotDays,
          color: tones[CATEGORY_LOOKS[pressureCategory(mean)].tone].mark,
          detail: () => detailOf(column),
        };
      }),
  );
  const { domain, labels } = dateAxis(range, format);
  const edges = [...domain, ...placed.flatMap(({ x }) => [x - slotDays / 2, x + slotDays / 2])];
  const xAxis: XAxis = { domain: [Math.min(...edges), Math.max(...edges)], labels };
  return { columns: placed, xAxis };
}
