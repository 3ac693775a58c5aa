import { groupBy, meanPressure, type DateRange } from '@abt/core';
import type { PressureChart } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { fittedDomain } from '../../ui/chart/axes';
import { Chart } from '../../ui/chart/Chart';
import { Curve, Dots } from '../../ui/chart/marks';
import { Quantity } from '../../ui/Quantity';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { pressureText } from './pressureTexts';
import { usePlacedColumns } from './usePlacedColumns';

const HEIGHT = 140;
const LEAST_SPAN_BPM = 15;

/** The pulse that came with the readings, in the colour of each one's pressure. */
export function PulseCard({ chart, range }: { chart: PressureChart; range: DateRange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { columns, xAxis } = usePlacedColumns(chart, range);
  const points = columns.flatMap((column) =>
    column.pulse === null ? [] : { ...column, y: column.pulse },
  );
  const meanPulse = meanPressure(chart.total)?.pulse;
  if (!meanPulse) return null;

  const pulses = points.map(({ y }) => y);
  const amount = (bpm: number) => ({ value: format.number(bpm), unit: t('common.unit.bpm') });
  return (
    <Card>
      <Stack>
        <Text variant="note" color="muted">
          {t(chart.total.pulseCount > 1 ? 'heart.pulseMean' : 'heart.pulse')}
        </Text>
        <Quantity amounts={amount(meanPulse)} />
      </Stack>
      <Chart
        label={t('heart.pulseChart', {
          range: format.range(range),
          least: Math.min(...pulses),
          most: Math.max(...pulses),
        })}
        height={HEIGHT}
        xAxis={xAxis}
        yDomain={fittedDomain(pulses, LEAST_SPAN_BPM)}
        formatY={format.number}
        readouts={points.map((point) => ({
          x: point.x,
          describe: () => ({
            value: format.facts(format.text(amount(point.y)), pressureText(point)),
            detail: point.detail(),
          }),
        }))}
      >
        <Curve points={points} color={colors.line} maxGap={1.5 * Math.max(1, chart.slotDays)} />
        {[...groupBy(points, ({ color }) => color)].map(([color, ofColor]) => (
          <Dots key={color} points={ofColor} color={color} />
        ))}
      </Chart>
      <Text variant="note" color="muted">
        {t('heart.pulseLegend')}
      </Text>
    </Card>
  );
}
