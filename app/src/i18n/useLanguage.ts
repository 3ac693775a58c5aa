import { useTranslation } from 'react-i18next';
import type { Language } from './language';

/** For texts outside i18next: the habit catalogue and the server's sign-in page. */
export const useLanguage = () => useTranslation().i18n.language as Language;
