import {
  measureIn,
  type BodyMeasure,
  type BodyPoint,
  type DateRange,
  type Limits,
} from '@abt/core';
import type { MeasureHistory } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { dateAxis, xOfDate } from '../../ui/chart/axes';
import { Chart } from '../../ui/chart/Chart';
import { ChartKey, KeyEntry } from '../../ui/chart/ChartKey';
import { Curve, ReferenceLine } from '../../ui/chart/marks';
import { useTheme } from '../../ui/theme';
import { chartDomain } from './chartDomain';
import { READING_OPACITY, Readings, VisibleBand } from './chartMarks';
import { useBodyFormat } from './useBodyFormat';

interface Props {
  measure: BodyMeasure;
  range: DateRange;
  history: MeasureHistory;
  goal?: number;
  band?: Limits;
}

/** Keeps a scale's last digit from filling the chart. */
const minSpanOf = (measure: BodyMeasure) => (measure === 'boneKg' ? 0.6 : 2);

const xOf = ({ from, to }: BodyPoint) => (xOfDate(from) + xOfDate(to)) / 2;

/** Readings as pale marks from the lowest to the highest, under the line of their trend or mean. */
export function MeasureChart({ measure, range, history, goal, band }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { units } = useProfile();
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  const { points, daysPerPoint, maxGapDays } = history;

  const y = (value: number) => measureIn(units, measure, value);
  const extremes = points.flatMap(({ low, high }) => [low, high]);
  const references = [goal, band?.min, band?.max].filter((value) => value !== undefined);
  const [low, high] = chartDomain(extremes, references, minSpanOf(measure));
  const showsGoal = goal !== undefined && goal >= low && goal <= high;
  const showsBand = band !== undefined && band.min <= high && band.max >= low;
  const line = t(daysPerPoint === 1 ? 'body.chart.trend' : 'body.chart.mean');

  const summary = () =>
    t('body.chart.summary', {
      measure: t(`body.measure.${measure}`),
      range: format.range(range),
      lowest: bodyFormat.text(measure, Math.min(...extremes)),
      highest: bodyFormat.text(measure, Math.max(...extremes)),
    });
  const describe = (point: BodyPoint) => ({
    value: bodyFormat.span(measure, { min: point.low, max: point.high }),
    detail: format.facts(format.range(point), `${line} ${bodyFormat.text(measure, point.smooth)}`),
  });

  return (
    <>
      <Chart
        label={points.length === 0 ? t('entries.noneInPeriod') : summary()}
        xAxis={dateAxis(range, format)}
        yDomain={[y(low), y(high)]}
        formatY={format.upToTenths}
        readouts={points.map((point) => ({ x: xOf(point), describe: () => describe(point) }))}
      >
        {showsBand && <VisibleBand min={y(band.min)} max={y(band.max)} />}
        <Readings
          daysPerPoint={daysPerPoint}
          spans={points.map((point) => ({ x: xOf(point), from: y(point.low), to: y(point.high) }))}
        />
        <Curve
          color={colors.body}
          maxGap={maxGapDays}
          points={points.map((point) => ({ x: xOf(point), y: y(point.smooth) }))}
        />
        {showsGoal && <ReferenceLine value={y(goal)} />}
      </Chart>
      <ChartKey>
        <KeyEntry
          shape={daysPerPoint === 1 ? 'dot' : 'box'}
          color={colors.body}
          opacity={READING_OPACITY}
          label={t('body.chart.readings')}
        />
        <KeyEntry shape="line" color={colors.body} label={line} />
        {showsGoal && <KeyEntry shape="dashes" label={t('body.goal.short')} />}
        {showsBand && <KeyEntry color={tones.green.soft} label={t('body.chart.band')} />}
      </ChartKey>
    </>
  );
}
