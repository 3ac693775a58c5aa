import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button. The component that mounted last gets it. */
export function useBackButton(onPress: () => void, enabled = true) {
  const handle = useEffectEvent(onPress);
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
