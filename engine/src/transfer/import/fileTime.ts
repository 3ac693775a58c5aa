import { HOUR_MS, MINUTE_MS, momentAt, momentOfWallClock, type Moment } from '@abt/core';
import type { Situation } from './job';
import type { DateOrder } from './spelling/dates';
import type { WrittenTime } from './spelling/times';

export interface FileTime extends Moment {
  /** The time as the file has it, so that a record's id is the same wherever it is imported. */
  written: number;
}

const NOON_MS = 12 * HOUR_MS;

/** Without an offset, or in UTC, a time does not say where it was: then `timeZone` stands in. */
export function placeInTime(
  time: WrittenTime | null,
  { timeZone, now }: Pick<Situation, 'timeZone' | 'now'>,
  order: DateOrder,
): FileTime | null {
  const midnight = time?.date?.[order] ?? NaN;
  if (!time || Number.isNaN(midnight)) return null;
  const { clockMs, offsetMin } = time;
  const wallClock = midnight + (clockMs ?? NOON_MS);

  if (offsetMin !== null) {
    const at = wallClock - offsetMin * MINUTE_MS;
    return { at, offsetMin: offsetMin || momentAt(at, timeZone).offsetMin, written: at };
  }
  const moment = momentOfWallClock(wallClock, timeZone);
  const isNoonToCome = clockMs === null && moment.at > now && moment.at - NOON_MS <= now;
  return { at: isNoonToCome ? now : moment.at, offsetMin: moment.offsetMin, written: wallClock };
}
