import { addDays } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const A_SUNDAY = '2023-12-31';

/** Names ISO weekdays. */
export function useWeekdays() {
  const { t } = useTranslation();
  const format = useFormat();
  const name = (day: number, style: 'weekday' | 'longWeekday') =>
    format.date(addDays(A_SUNDAY, day), style);

  /** "Every day", "Mon–Fri" or "Sat, Sun". */
  function text(chosen: readonly number[]): string {
    const days = WEEKDAYS.filter((day) => chosen.includes(day));
    if (days.length === WEEKDAYS.length) return t('reminders.everyDay');
    const [first, last] = [Math.min(...days), Math.max(...days)];
    return days.length > 2 && last - first + 1 === days.length
      ? `${name(first, 'weekday')}–${name(last, 'weekday')}`
      : days.map((day) => name(day, days.length === 1 ? 'longWeekday' : 'weekday')).join(', ');
  }
  return { name, text };
}
