import type * as Localization from 'expo-localization';
import type { PhoneLocale } from '../shell';

export function readLocale(
  localization: Pick<typeof Localization, 'getLocales' | 'getCalendars'>,
): PhoneLocale {
  const locales = localization.getLocales();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    regionCode: locales[0].regionCode,
    uses24HourClock: localization.getCalendars()[0].uses24hourClock ?? true,
  };
}
