import { createListeners } from '@abt/engine';

export function createSimulatedAppState() {
  let active = true;
  const listeners = createListeners<(isActive: boolean) => void>();
  return {
    isActive: () => active,
    onChange: listeners.add,
    /** `true` opens the app, also when it is open already. */
    setActive: (isActive: boolean) => {
      active = isActive;
      for (const listener of listeners.all()) listener(isActive);
    },
  };
}

export type SimulatedAppState = ReturnType<typeof createSimulatedAppState>;
