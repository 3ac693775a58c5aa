import { isWithin, type WeeklyRate } from '@abt/core';
import type { MeasureHistory, WeightOverview } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import type { Headline } from '../entries/PeriodCard';
import type { PeriodControl } from '../entries/usePeriod';
import { useBodyFormat } from './useBodyFormat';

const MOST_WEEKS_COUNTED = 12;

/** The current month shows the weights behind the rate, and names it. Other periods, the change. */
export function useWeightHeadline(
  { length, range }: PeriodControl,
  { ends }: MeasureHistory,
  { rate, goal }: WeightOverview,
): Headline | null {
  const { t } = useTranslation();
  const today = useToday();
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  if (!ends) return null;

  function rateSentence(current: WeeklyRate) {
    if (current.direction) {
      const amount = bodyFormat.weight(Math.abs(current.kgPerWeek));
      return t(`body.rate.${current.direction}`, { amount });
    }
    const { missingDays: count, from } = current;
    return from > today
      ? t('body.rate.missingUntil', { count, date: format.date(from, 'dayMonth') })
      : t('body.rate.missing', { count });
  }

  const arrivalSentence = (weeks: number) =>
    weeks <= MOST_WEEKS_COUNTED
      ? t('body.goal.inWeeks', { count: weeks })
      : t('body.goal.inMonths', { count: Math.round((12 * weeks) / 52) });

  const isCurrent = length === 'month' && isWithin(today, range);
  const arrival = goal?.arrival ? ` ${arrivalSentence(goal.arrival.weeks)}` : '';
  return {
    amounts: bodyFormat.amount('weightKg', ends.last.value),
    sentence: isCurrent ? rateSentence(rate) + arrival : bodyFormat.change('weightKg', ends),
  };
}
