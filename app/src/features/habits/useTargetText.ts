import type { TargetMetric } from '@abt/core';
import { useFormat } from '../../i18n/useFormat';
import { useStepsFormat } from '../activity/useStepsFormat';

export function useTargetText(): (metric: TargetMetric, amount: number) => string {
  const format = useFormat();
  const steps = useStepsFormat();
  return (metric, amount) =>
    metric === 'steps' ? steps.text(amount) : format.text(format.duration(amount));
}
