import { SITTING_HOURS, type DayPart } from '@abt/core';
import type { Format } from '../../i18n/format';

export function sittingHours(format: Format): Record<DayPart, string> {
  const hoursOf = (part: DayPart) =>
    `${format.time(SITTING_HOURS[part].from)}–${format.time(SITTING_HOURS[part].to)}`;
  return { morning: hoursOf('morning'), evening: hoursOf('evening') };
}
