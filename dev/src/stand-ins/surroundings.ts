import type { SimulatedAppState } from './appState';
import type { MovableClock } from './clock';

/** What the stand-ins of one simulated phone share. */
export interface Surroundings {
  clock: MovableClock;
  appState: SimulatedAppState;
  /** For what a real phone or device remembers when the app restarts. */
  storage: {
    getItem: (key: string) => string | null;
    setItem: (key: string, value: string) => void;
  };
}
