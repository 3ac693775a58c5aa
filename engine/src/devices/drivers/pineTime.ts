import { decodeCounter } from '../decoders';
import { clockOn, readBattery } from './common';
import type { Driver } from './driver';

const STEP_COUNT = {
  service: '00030000-78fc-48fe-8e23-433b3a1942d0',
  characteristic: '00030001-78fc-48fe-8e23-433b3a1942d0',
};

/** InfiniTime 1.7 and later. It keeps no history, so a day without a sync is lost. */
export const pineTime: Driver = {
  type: 'tracker',
  sleeps: false,
  matches: ({ name }) => name === 'InfiniTime',
  label: () => 'PineTime',
  fits: (link) => link.has(STEP_COUNT),

  async *read(link, { now }) {
    const steps = decodeCounter(await link.read(STEP_COUNT));
    if (steps !== null) yield { type: 'stepCounter', steps };
    await clockOn(link, {}).set(now());
    yield await readBattery(link);
    yield { type: 'caughtUp' };
  },
};
