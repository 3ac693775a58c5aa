import { meanSleep, type Limits, type PeriodLength, type SleepDay } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { Headline } from '../entries/PeriodCard';
import { useSleepFormat } from './useSleepFormat';

function placeOf(hours: number, { min, max }: Limits) {
  if (hours < min) return 'below';
  return hours > max ? 'above' : 'within';
}

export function useSleepHeadline(
  length: PeriodLength,
  days: SleepDay[],
  recommended: Limits,
): Headline | null {
  const { t } = useTranslation();
  const format = useFormat();
  const sleepFormat = useSleepFormat();
  const night = days[0]?.night;
  if (!night) return null;
  if (length === 'day') {
    return { amounts: format.duration(night.totalMin), sentence: sleepFormat.block(night) };
  }
  const asleepMin = Math.round(meanSleep(days).asleepMin);
  const place = t(`sleep.recommended.${placeOf(asleepMin / 60, recommended)}`, { ...recommended });
  return {
    amounts: format.duration(asleepMin),
    sentence: t('sleep.mean', { count: days.length, place }),
  };
}
