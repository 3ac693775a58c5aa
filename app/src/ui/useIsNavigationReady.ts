import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

export function useIsNavigationReady() {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onReady) => container?.addListener('ready', onReady) ?? (() => undefined),
    () => container?.isReady() ?? false,
  );
}
