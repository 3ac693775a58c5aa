import { MEASURING_WEEK_DAYS, type Sitting } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export function useWeekTexts() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    running: ({ day }: Sitting) => t('measuringWeek.running', { day, days: MEASURING_WEEK_DAYS }),
    whatIsNext: ({ state, part, date, time }: Sitting) =>
      state === 'due'
        ? t(`measuringWeek.due.${part}`)
        : t('measuringWeek.next', { when: `${format.day(date)} ${format.time(time)}` }),
  };
}
