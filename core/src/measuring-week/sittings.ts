import { addDays, MINUTE_MS, type CalendarDate } from '../time/calendar';
import { localDate, localTime, type Instant, type Moment, type TimeOfDay } from '../time/moment';

export const DAY_PARTS = ['morning', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Both ends are included. The evening runs past midnight, for those who go to bed late. */
export const SITTING_HOURS = {
  morning: { from: '04:00', to: '11:59' },
  evening: { from: '17:00', to: '03:59' },
};

export const READINGS_PER_SITTING = 2;

/** The rest before a sitting's first reading, and the pause before its second. */
export const WAIT_MINUTES = { rest: 5, pause: 1 };

const STILL_SEATED_MS = 15 * MINUTE_MS;

/** Whoever comes back much later for the second reading has to rest again. */
export const waitBefore = (
  previous: Instant | undefined,
  now: Instant,
): keyof typeof WAIT_MINUTES =>
  previous !== undefined && now - previous <= STILL_SEATED_MS ? 'pause' : 'rest';

/** Null in the afternoon, between the two sittings. */
export function dayPartAt(time: TimeOfDay): DayPart | null {
  const { morning, evening } = SITTING_HOURS;
  if (time >= evening.from || time <= evening.to) return 'evening';
  return time <= morning.to ? 'morning' : null;
}

/** The sitting that a moment belongs to, by the clock of the place where it happened. */
export function sittingAt(moment: Moment): { date: CalendarDate; part: DayPart | null } {
  const time = localTime(moment);
  const isPastMidnight = time <= SITTING_HOURS.evening.to;
  return { date: addDays(localDate(moment), isPastMidnight ? -1 : 0), part: dayPartAt(time) };
}

/** A reminder comes on its sitting's date, and early enough for the rest and both readings. */
export const REMINDER_HOURS = {
  morning: { ...SITTING_HOURS.morning, to: '11:30' },
  evening: { ...SITTING_HOURS.evening, to: '23:30' },
};

export const suitsSitting = (part: DayPart, time: TimeOfDay): boolean =>
  time >= REMINDER_HOURS[part].from && time <= REMINDER_HOURS[part].to;
