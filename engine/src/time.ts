import { localDate, momentAt } from '@abt/core';
import type { Clock } from './ports';

export function createTime(clock: Clock) {
  const moment = () => momentAt(clock.now(), clock.timeZone());
  return { now: clock.now, timeZone: clock.timeZone, moment, today: () => localDate(moment()) };
}

export type Time = ReturnType<typeof createTime>;
