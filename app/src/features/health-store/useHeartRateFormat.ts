import type { HeartRateRange } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export function useHeartRateFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    extremes: ({ minBpm, maxBpm }: HeartRateRange) => ({
      value: [...new Set([format.number(minBpm), format.number(maxBpm)])].join('–'),
      unit: t('common.unit.bpm'),
    }),
    mean: ({ meanBpm }: HeartRateRange) =>
      t('healthStore.heartRate.mean', { mean: format.number(meanBpm) }),
  };
}
