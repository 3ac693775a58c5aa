import { HOME_LIMIT, pressureCategory, type DateRange } from '@abt/core';
import type { PressureChart } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Chart } from '../../ui/chart/Chart';
import { Bars, ReferenceLine } from '../../ui/chart/marks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CATEGORY_LOOKS } from './CategoryStatus';
import { pressureText } from './pressureTexts';
import { usePlacedColumns, type PlacedColumn } from './usePlacedColumns';

export function PressureBars({ chart, range }: { chart: PressureChart; range: DateRange }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const format = useFormat();
  const { columns, xAxis } = usePlacedColumns(chart, range);
  const means = columns.filter(({ count }) => count > 1);
  const { count, highestSystolic: highest, lowestDiastolic: lowest } = chart.total;

  /** A mean must not swallow a very high reading. */
  const extremesOf = ({ x, summary }: PlacedColumn) => ({
    x,
    from: summary.lowestDiastolic,
    to: summary.highestSystolic,
    color: tones[summary.categories.crisis > 0 ? CATEGORY_LOOKS.crisis.tone : 'grey'].mark,
  });
  const readoutOf = (column: PlacedColumn) => ({
    x: column.x,
    describe: () => ({
      value: format.facts(pressureText(column), t(`heart.category.${pressureCategory(column)}`)),
      detail: column.detail(),
    }),
  });
  const label = () =>
    t('heart.chart', {
      range: format.range(range),
      readings: t('heart.readings', { count }),
      highest,
      lowest,
    });

  return (
    <>
      <Chart
        label={count === 0 ? t('entries.noneInPeriod') : label()}
        xAxis={xAxis}
        yDomain={[Math.min(lowest, HOME_LIMIT.diastolic), Math.max(highest, HOME_LIMIT.systolic)]}
        formatY={format.number}
        readouts={columns.map(readoutOf)}
      >
        {count > 0 && <ReferenceLine value={HOME_LIMIT.systolic} />}
        {count > 0 && <ReferenceLine value={HOME_LIMIT.diastolic} />}
        <Bars slot={chart.slotDays} maxWidth={1.5} bars={means.map(extremesOf)} />
        <Bars
          slot={chart.slotDays}
          maxWidth={10}
          bars={columns.map(({ x, systolic, diastolic, color }) => ({
            x,
            from: diastolic,
            to: systolic,
            color,
          }))}
        />
      </Chart>
      {count > 0 && (
        <Text variant="note" color="muted">
          {t(means.length > 0 ? 'heart.legend.means' : 'heart.legend.readings', {
            limit: pressureText(HOME_LIMIT),
          })}
        </Text>
      )}
    </>
  );
}
