import { DAY_MS } from '@abt/core';
import { packets } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createHardware } from './peripheral';

const STEP_COUNT = {
  service: '00030000-78fc-48fe-8e23-433b3a1942d0',
  characteristic: '00030001-78fc-48fe-8e23-433b3a1942d0',
};

/** A PineTime. Like the real one, it gives yesterday's count until the day's first step. */
export function createWatch(surroundings: Surroundings) {
  const hardware = createHardware(surroundings, 'InfiniTime', { steps: 0, day: 0 });
  const { state, update } = hardware;
  return {
    ...hardware,
    kind: 'watch' as const,
    sleeps: false,
    advert: {},
    accept: () => [
      { ...STEP_COUNT, read: () => packets.u32Bytes(state.steps) },
      hardware.battery,
      hardware.clockAt(),
    ],
    walk(steps: number) {
      const day = Math.floor(hardware.time() / DAY_MS);
      update({ day, steps: steps + (day === state.day ? state.steps : 0) });
    },
    restart: () => update({ steps: 0 }),
  };
}
