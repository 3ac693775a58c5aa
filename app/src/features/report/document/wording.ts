import {
  localDate,
  localTime,
  takenMoment,
  type CalendarDate,
  type DateRange,
  type PressureReading,
  type Profile,
} from '@abt/core';
import { createI18n } from '../../../i18n/createI18n';
import { createFormat } from '../../../i18n/format';
import { resolveLanguage, type Language } from '../../../i18n/language';
import type { PhoneLocale } from '../../../shell';

export interface DocumentSettings {
  language: Language;
  /** Empty if the person gave none. */
  name: string;
  profile: Profile;
  locale: PhoneLocale;
  today: CalendarDate;
}

/** The report has a language of its own, and its dates outlast the day: never "Yesterday". */
export function createWording({ language, name, profile, locale, today }: DocumentSettings) {
  const { units, birthDate, sex } = profile;
  const { t } = createI18n(language);
  const { tag } = resolveLanguage(language, locale);
  const uses24HourClock = locale.uses24HourClock || language === 'de';
  const format = createFormat({ t, tag, units, uses24HourClock, today });
  const date = (value: CalendarDate) => format.date(value, 'dayMonthYear');
  return {
    t,
    format,
    date,
    person: format.facts(
      name,
      t('report.document.born', { date: date(birthDate) }),
      t(`report.document.sex.${sex}`),
    ),
    range: ({ from, to }: DateRange) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
    dateOf: (reading: PressureReading) => date(localDate(takenMoment(reading))),
    timeOf: (reading: PressureReading) => format.time(localTime(takenMoment(reading))),
    readings: (count: number) => t('heart.readings', { count }),
  };
}

export type Wording = ReturnType<typeof createWording>;
