import type { DateRange } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { dateAxis, fittedDomain, xOfDate } from '../../ui/chart/axes';
import { Chart } from '../../ui/chart/Chart';
import { Bars, Dots } from '../../ui/chart/marks';
import { Quantity } from '../../ui/Quantity';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useHeartRateChart } from './queries';
import { useHeartRateFormat } from './useHeartRateFormat';

const HEIGHT = 150;
const LEAST_SPAN_BPM = 30;
const MOST_COLUMNS_WITH_LARGE_DOTS = 14;

export function HeartRateCard({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const { extremes, mean } = useHeartRateFormat();
  const chart = useHeartRateChart(range);
  if (!chart) return null;

  const { total, slotDays } = chart;
  const columns = chart.columns.map((column) => ({
    ...column,
    x: (xOfDate(column.span.from) + xOfDate(column.span.to)) / 2,
  }));

  return (
    <Card>
      <Stack>
        <Text variant="note" color="muted">
          {t('healthStore.heartRate.title')}
        </Text>
        <Quantity amounts={extremes(total)} />
      </Stack>
      <Chart
        label={t('healthStore.heartRate.chart', {
          range: format.range(range),
          least: format.number(total.minBpm),
          most: format.number(total.maxBpm),
        })}
        height={HEIGHT}
        xAxis={dateAxis(range, format)}
        yDomain={fittedDomain([total.minBpm, total.maxBpm], LEAST_SPAN_BPM)}
        formatY={format.number}
        readouts={columns.map((column) => ({
          x: column.x,
          describe: () => ({
            value: format.text(extremes(column)),
            detail: format.facts(format.range(column.span), mean(column)),
          }),
        }))}
      >
        <Bars
          slot={slotDays}
          maxWidth={12}
          radius={6}
          bars={columns.map(({ x, minBpm, maxBpm }) => ({
            x,
            from: minBpm,
            to: maxBpm,
            color: colors.heart,
          }))}
        />
        <Dots
          points={columns.map(({ x, meanBpm }) => ({ x, y: meanBpm }))}
          color={colors.card}
          radius={columns.length > MOST_COLUMNS_WITH_LARGE_DOTS ? 2 : 3.5}
        />
      </Chart>
      <Text variant="note" color="muted">
        {t('healthStore.heartRate.legend', { mean: format.number(total.meanBpm) })}
      </Text>
      <Button
        small
        variant="plain"
        label={t('healthStore.heartRate.allDays')}
        onPress={() => navigation.navigate('HeartRateEntries')}
      />
    </Card>
  );
}
