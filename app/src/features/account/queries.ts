import { useSyncExternalStore } from 'react';
import { useEngine, useEngineQuery } from '../../data/engine';

export const useAccountStatus = () =>
  useEngineQuery(['account'], ({ account }) => account.status());

export const useUnsyncedCount = () =>
  useEngineQuery(['account', 'unsynced'], ({ account }) => account.countUnsynced());

export function useSyncActivity() {
  const { account } = useEngine();
  return useSyncExternalStore(account.onActivity, account.activity);
}
