import { isoWeekdaysSchema } from '@abt/core';
import { useTranslation } from 'react-i18next';

export function useWeekdaysSchema() {
  const { t } = useTranslation();
  return isoWeekdaysSchema.min(1, { error: t('habits.refusals.habitWithoutDays') });
}
