import type { CatalogueHabit } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** "Morning · 2 min". */
export function useHabitFacts(): (habit: CatalogueHabit) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ moment, minutes, metric }) =>
    format.facts(
      t(`habits.moment.${moment}`),
      minutes !== undefined && format.text(format.duration(minutes)),
      metric && t('habits.checksItself'),
    );
}
