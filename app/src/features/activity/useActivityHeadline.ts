import { mean, type PeriodLength } from '@abt/core';
import type { WalkedDay } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import type { Headline } from '../entries/PeriodCard';
import { useStepsFormat } from './useStepsFormat';

export function useActivityHeadline(length: PeriodLength, days: WalkedDay[]): Headline | null {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = useStepsFormat();
  const today = useToday();
  const { stepGoal } = useProfile();

  function sentence(walked: number) {
    const goal = format.number(stepGoal);
    if (length !== 'day') return t('activity.mean', { count: days.length });
    if (walked >= stepGoal) return t('activity.goalReached', { goal });
    return days[0]?.date === today
      ? t('activity.toGoal', { goal, steps: steps.text(stepGoal - walked) })
      : t('activity.shareOfGoal', { goal, percent: Math.floor((100 * walked) / stepGoal) });
  }

  const daily = mean(days.map((day) => day.steps));
  return daily === null ? null : { amounts: steps.amount(daily), sentence: sentence(daily) };
}
