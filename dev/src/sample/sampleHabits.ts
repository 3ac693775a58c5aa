import type { DateRange } from '@abt/core';
import type { Engine } from '@abt/engine';

export function loadSampleHabits(_engine: Engine, _range: DateRange, _random: () => number) {
  return Promise.resolve();
}
