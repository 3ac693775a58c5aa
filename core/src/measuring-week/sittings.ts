import { addDays, type CalendarDate } from '../time/calendar';
import { localDate, localTime, type Moment, type TimeOfDay } from '../time/moment';

export const DAY_PARTS = ['morning', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Both ends are included. The evening runs past midnight, for those who go to bed late. */
export const SITTING_HOURS = {
  morning: { from: '04:00', to: '11:59' },
  evening: { from: '17:00', to: '03:59' },
};

export const READINGS_PER_SITTING = 2;

/** The rest before a sitting's first reading, and the pause before its second. */
export const restMinutes = (readingsTaken: number): number => (readingsTaken === 0 ? 5 : 1);

/** Null in the afternoon, between the two sittings. */
function dayPartAt(time: TimeOfDay): DayPart | null {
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

/** A reminder comes within its sitting's hours and on its date, so never after midnight. */
export const REMINDER_HOURS = {
  morning: SITTING_HOURS.morning,
  evening: { ...SITTING_HOURS.evening, to: '23:59' },
};

export const suitsSitting = (part: DayPart, time: TimeOfDay): boolean =>
  time >= REMINDER_HOURS[part].from && time <= REMINDER_HOURS[part].to;
