import { z } from 'zod';
import { DAY_MS, MINUTE_MS, type CalendarDate } from './calendar';

/** Milliseconds since 1970, UTC. */
export type Instant = number;
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** Minutes east of UTC. */
export const offsetMinSchema = z
  .int()
  .min(-18 * 60)
  .max(18 * 60);

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** An instant with the offset where it happened, so that it keeps its local time after travel. */
export interface Moment {
  at: Instant;
  offsetMin: number;
}

/** What a clock without a zone shows, passed through `Date.UTC`. */
export type WallClock = number;

export const wallClockOf = ({ at, offsetMin }: Moment): WallClock => at + offsetMin * MINUTE_MS;

/** Equals `dayNumber(localDate(moment))`, without formatting and parsing a date. */
export const getLocalDayNumber = (moment: Moment): number =>
  Math.floor(wallClockOf(moment) / DAY_MS);

export const localDate = (moment: Moment): CalendarDate =>
  new Date(wallClockOf(moment)).toISOString().slice(0, 10);

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');

export function localTime(moment: Moment): TimeOfDay {
  const wallClock = new Date(wallClockOf(moment));
  return `${formatTwoDigits(wallClock.getUTCHours())}:${formatTwoDigits(wallClock.getUTCMinutes())}`;
}

/** Clocks disagree a little, so a few minutes ahead still counts as now. */
export const isInFuture = (at: Instant, now: Instant): boolean => at > now + 5 * MINUTE_MS;
