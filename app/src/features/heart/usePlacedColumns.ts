import {
  groupBy,
  meanPressure,
  pressureCategory,
  takenMoment,
  type MeanPressure,
  type PressureSummary,
} from '@abt/core';
import type { PressureChart, PressureColumn } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { xOfDate } from '../../ui/chart/axes';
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
export function usePlacedColumns({ columns, slotDays }: PressureChart): PlacedColumn[] {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const format = useFormat();

  function detailOf({ span, summary: { count }, reading }: PressureColumn) {
    if (reading) return format.moment(takenMoment(reading));
    const readings = t('heart.readings', { count });
    return format.facts(format.range(span), count > 1 ? t('heart.mean', { readings }) : readings);
  }

  return [...groupBy(columns, ({ span }) => span.from).values()].flatMap((neighbours) =>
    neighbours.flatMap((column, index) => {
      const { span, summary } = column;
      const mean = meanPressure(summary);
      if (!mean) return [];
      const middle = (xOfDate(span.from) + xOfDate(span.to)) / 2;
      return {
        ...mean,
        summary,
        x: middle + (index - (neighbours.length - 1) / 2) * slotDays,
        color: tones[CATEGORY_LOOKS[pressureCategory(mean)].tone].mark,
        detail: () => detailOf(column),
      };
    }),
  );
}
