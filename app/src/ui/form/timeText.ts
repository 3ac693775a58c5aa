import type { TimeOfDay } from '@abt/core';

export type DayHalf = 'am' | 'pm';

/** Reads `7`, `730`, `07:30` or `7.30`. On a 12-hour clock, `half` places the hours 1 to 12. */
export function parseTime(text: string, half: DayHalf | null): TimeOfDay | null {
  const [, hourText, minutes = '00'] = /^(\d{1,2}?)[:., ]?([0-5]\d)?$/.exec(text.trim()) ?? [];
  const typedHour = Number(hourText);
  if (!(typedHour < 24)) return null;
  const needsHalf = half !== null && typedHour >= 1 && typedHour <= 12;
  const hour = needsHalf ? (typedHour % 12) + (half === 'pm' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export const halfOf = (time: TimeOfDay): DayHalf => (time < '12:00' ? 'am' : 'pm');

export const onTwelveHourDial = (time: TimeOfDay): string =>
  `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
