import {
  groupBy,
  meanSleep,
  startOfMonth,
  sum,
  type DateRange,
  type Limits,
  type SleepDay,
} from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { dateAxis, MONTH_SLOT, xOfDate, xOfMonth } from '../../ui/chart/axes';
import { Chart } from '../../ui/chart/Chart';
import { ChartKey, KeyEntry } from '../../ui/chart/ChartKey';
import { Bars, ReferenceBand } from '../../ui/chart/marks';
import { useTheme } from '../../ui/theme';
import { PartLabel, usePartColors } from './parts';
import { useSleepFormat } from './useSleepFormat';

/** Time awake lies on top, so that the sleep below it can be read against the recommended band. */
const BOTTOM_UP = ['deep', 'light', 'plain', 'naps', 'awake'] as const;

interface Props {
  days: SleepDay[];
  range: DateRange;
  byMonth: boolean;
  recommended: Limits;
}

export function SleepChart({ days, range, byMonth, recommended }: Props) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const partColors = usePartColors();
  const format = useFormat();
  const sleepFormat = useSleepFormat();

  const columns = byMonth
    ? [...groupBy(days, ({ date }) => date.slice(0, 7)).values()].map((ofMonth) => {
        const month = startOfMonth(ofMonth[0].date);
        return {
          ...meanSleep(ofMonth),
          x: xOfMonth(month),
          when: () => t('sleep.monthlyMean', { month: format.date(month, 'monthYear') }),
        };
      })
    : days.map((day) => ({
        ...meanSleep([day]),
        x: xOfDate(day.date),
        when: () => format.facts(format.day(day.date), sleepFormat.span(day.night)),
      }));

  type Column = (typeof columns)[number];
  const partsOf = (...some: Column[]) =>
    BOTTOM_UP.filter((part) => some.some(({ parts }) => parts[part] >= 1));

  const barsOf = (column: Column) =>
    partsOf(column).map((part, index, stack) => {
      const from = sum(stack.slice(0, index).map((below) => column.parts[below])) / 60;
      return { x: column.x, from, to: from + column.parts[part] / 60, color: partColors[part] };
    });

  function describe(column: Column) {
    const parts = partsOf(column).map(
      (part) => `${t(`sleep.parts.${part}`)}\u00A0${sleepFormat.minutes(column.parts[part])}`,
    );
    return {
      value: sleepFormat.asleep(column.asleepMin),
      detail: parts.length > 1 ? `${column.when()}\n${format.facts(...parts)}` : column.when(),
    };
  }

  const asleep = columns.map(({ asleepMin }) => asleepMin);
  const summary = () =>
    t('sleep.chart', {
      range: format.range(range),
      least: sleepFormat.duration(Math.min(...asleep)),
      most: sleepFormat.duration(Math.max(...asleep)),
    });

  return (
    <>
      <Chart
        label={days.length === 0 ? t('entries.noneInPeriod') : summary()}
        xAxis={dateAxis(range, format)}
        yDomain={[0, Math.max(recommended.max, ...columns.map(({ totalMin }) => totalMin / 60))]}
        formatY={(hours) =>
          format.text({ value: format.number(hours), unit: t('common.unit.hour') })
        }
        readouts={columns.map((column) => ({ x: column.x, describe: () => describe(column) }))}
      >
        <ReferenceBand from={recommended.min} to={recommended.max} color={tones.green.mark} />
        <Bars slot={byMonth ? MONTH_SLOT : 1} radius={1.5} bars={columns.flatMap(barsOf)} />
      </Chart>
      <ChartKey>
        {partsOf(...columns).map((part) => (
          <PartLabel key={part} part={part} />
        ))}
        <KeyEntry color={tones.green.soft} label={t('sleep.recommended.band')} />
      </ChartKey>
    </>
  );
}
