import type { Preferences } from '@abt/engine';
import type { PhoneLocale } from '../shell';

const DEFAULT_TAGS = { en: 'en-GB', de: 'de-DE' };
export type Language = keyof typeof DEFAULT_TAGS;

const languageOf = (tag: string) => tag.split('-')[0] ?? tag;
const isSpoken = (language: string): language is Language => language in DEFAULT_TAGS;

/** The language of the texts, and the phone's own variant of it for numbers and dates. */
export function resolveLanguage(choice: Preferences['language'], { languageTags }: PhoneLocale) {
  const language =
    choice === 'system' ? (languageTags.map(languageOf).find(isSpoken) ?? 'en') : choice;
  return {
    language,
    tag: languageTags.find((tag) => languageOf(tag) === language) ?? DEFAULT_TAGS[language],
  };
}
