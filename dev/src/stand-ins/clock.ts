import type { Clock } from '@abt/engine';
import { createListeners } from '@abt/engine';

export interface ClockSetting {
  aheadMs: number;
  timeZone: string;
}

/** A clock that can be moved and taken on a journey. It runs as fast as `source` does. */
export function createMovableClock(source: () => number, initial: ClockSetting) {
  let setting = initial;
  const listeners = createListeners<(setting: ClockSetting) => void>();
  const change = (changes: Partial<ClockSetting>) => {
    setting = { ...setting, ...changes };
    for (const listener of listeners.all()) listener(setting);
  };
  const clock: Clock = { now: () => source() + setting.aheadMs, timeZone: () => setting.timeZone };

  return {
    ...clock,
    advance: (ms: number) => change({ aheadMs: setting.aheadMs + ms }),
    moveTo: (instant: number) => change({ aheadMs: instant - source() }),
    travelTo: (timeZone: string) => change({ timeZone }),
    onMove: listeners.add,
  };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
