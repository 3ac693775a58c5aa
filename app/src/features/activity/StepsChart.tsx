import { groupBy, startOfMonth, sum, type DateRange } from '@abt/core';
import type { WalkedDay } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { dateAxis, MONTH_SLOT, xOfDate, xOfMonth } from '../../ui/chart/axes';
import { Chart } from '../../ui/chart/Chart';
import { ChartKey, KeyEntry } from '../../ui/chart/ChartKey';
import { Bars, ReferenceLine } from '../../ui/chart/marks';
import { useTheme } from '../../ui/theme';
import { useStepsFormat } from './useStepsFormat';

export function StepsChart({
  days,
  range,
  byMonth,
}: {
  days: WalkedDay[];
  range: DateRange;
  byMonth: boolean;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const stepsFormat = useStepsFormat();
  const { stepGoal } = useProfile();

  const columns = byMonth
    ? [...groupBy(days, ({ date }) => date.slice(0, 7)).values()].map((ofMonth) => {
        const month = startOfMonth(ofMonth[0].date);
        return {
          x: xOfMonth(month),
          steps: sum(ofMonth.map(({ steps }) => steps)) / ofMonth.length,
          detail: () => t('activity.monthlyMean', { month: format.date(month, 'monthYear') }),
        };
      })
    : days.map(({ date, steps, distanceM }) => ({
        x: xOfDate(date),
        steps,
        detail: () => format.facts(format.day(date), format.text(format.distance(distanceM))),
      }));
  const counts = columns.map(({ steps }) => steps);
  const summary = () =>
    t('activity.chart', {
      range: format.range(range),
      least: format.number(Math.min(...counts)),
      most: format.number(Math.max(...counts)),
      goal: format.number(stepGoal),
    });

  return (
    <>
      <Chart
        label={days.length === 0 ? t('entries.noneInPeriod') : summary()}
        xAxis={dateAxis(range, format)}
        yDomain={[0, Math.max(stepGoal * 1.1, ...counts)]}
        formatY={format.number}
        readouts={columns.map(({ x, steps, detail }) => ({
          x,
          describe: () => ({ value: stepsFormat.text(steps), detail: detail() }),
        }))}
      >
        <Bars
          slot={byMonth ? MONTH_SLOT : 1}
          bars={columns.map(({ x, steps }) => ({
            x,
            from: 0,
            to: steps,
            color: steps >= stepGoal ? colors.activity : colors.belowGoal,
          }))}
        />
        <ReferenceLine value={stepGoal} />
      </Chart>
      <ChartKey>
        <KeyEntry shape="dashes" label={`${t('activity.goal')} ${format.number(stepGoal)}`} />
      </ChartKey>
    </>
  );
}
