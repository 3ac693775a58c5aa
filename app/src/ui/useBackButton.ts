import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsCovered } from './overlay/Layer';
import { useIsNavigationReady } from './useIsNavigationReady';

/** Calls `onPress` for Android's back button, while the caller is in the front layer. */
export function useBackButton(onPress: () => void) {
  const handlePress = useEffectEvent(onPress);
  const isCovered = useIsCovered();
  // BackHandler calls its newest listener first, so ours must subscribe after the navigator's.
  const isNavigationReady = useIsNavigationReady();
  const isEnabled = Platform.OS === 'android' && isNavigationReady && !isCovered;

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
