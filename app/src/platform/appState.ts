import type { AppState } from '@abt/engine';
import type { AppStateStatic } from 'react-native';

/** iOS is "inactive" under a system dialog, while the app is still in front of the user. */
export function createAppState(
  native: Pick<AppStateStatic, 'currentState' | 'addEventListener'>,
): AppState {
  const isActive = () => native.currentState !== 'background';
  return {
    isActive,
    onChange(listener) {
      let wasActive = isActive();
      const subscription = native.addEventListener('change', (state) => {
        if (state === 'inactive' || (state === 'active') === wasActive) return;
        wasActive = !wasActive;
        listener(wasActive);
      });
      return () => subscription.remove();
    },
  };
}
