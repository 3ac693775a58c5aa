import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export function useStepsFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = (steps: number) => ({
    value: format.number(steps),
    unit: t('activity.unit', { count: Math.round(steps) }),
  });
  return { amount, text: (steps: number) => format.text(amount(steps)) };
}
