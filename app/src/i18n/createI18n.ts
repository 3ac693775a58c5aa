// Forced, since the entry that detects the need matches against every locale at each launch.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import type { Language } from './language';
import { textsIn, type Texts } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

/** Needs no React, so notifications and documents use it too. */
export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
