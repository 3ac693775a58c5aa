import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine, useEngineQuery } from '../../data/engine';

export const useAccountStatus = () =>
  useEngineQuery(['account'], ({ account }) => account.status());

export const useUnsyncedCount = () =>
  useEngineQuery(['account', 'unsynced'], ({ account }) => account.countUnsynced());

export function useSyncActivity() {
  const { account } = useEngine();
  return useSyncExternalStore(account.onActivity, account.activity);
}

/** The sign-in page and the mail speak the app's language. */
export const usePageLanguage = () => (useTranslation().i18n.language === 'de' ? 'de' : 'en');
