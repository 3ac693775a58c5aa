import { compareWithHomeLimit, HOME_LIMIT, meanPressure, pressureCategory } from '@abt/core';
import type { PressureChart } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import type { Headline } from '../entries/PeriodCard';
import { pressureText, withVeryHigh } from './pressureTexts';

export function usePressureHeadline({ columns, total }: PressureChart): Headline | null {
  const { t } = useTranslation();
  const mean = meanPressure(total);
  if (!mean) return null;

  const leastDays = new Set(columns.map(({ span }) => span.from)).size;
  const kind = mean.count === 1 ? 'one' : (compareWithHomeLimit(mean, leastDays) ?? 'mean');
  const sentence = t(`heart.headline.${kind}`, {
    category: t(`heart.category.${pressureCategory(mean)}`),
    readings: t('heart.readings', { count: mean.count }),
    limit: pressureText(HOME_LIMIT),
  });
  return {
    amounts: { value: pressureText(mean), unit: t('common.unit.mmHg') },
    sentence: kind === 'one' ? sentence : withVeryHigh(t, sentence, total),
  };
}
