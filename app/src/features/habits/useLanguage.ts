import { useTranslation } from 'react-i18next';
import type { Language } from '../../i18n/language';

/** The catalogue carries both languages itself, since reminders and exports need it too. */
export const useLanguage = () => useTranslation().i18n.language as Language;
