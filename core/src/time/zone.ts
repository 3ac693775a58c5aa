import { DAY_MS, MINUTE_MS, type CalendarDate } from './calendar';
import {
  localDate,
  localTime,
  wallClockOf,
  type Instant,
  type Moment,
  type TimeOfDay,
} from './moment';

/** Reads numeric fields in a fixed locale: the only part of Intl's zones that Hermes gets right. */
function createOffsetLookup(timeZone: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const exact = (at: Instant) => {
    const fields = format.format(at).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields;
    const wallClockMin = Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS;
    return wallClockMin - Math.floor(at / MINUTE_MS);
  };

  // Intl is slow on phones, so it is asked once a day unless the clocks change on that day.
  const byDay = new Map<number, number>();
  const atStartOf = (day: number) => {
    const offset = byDay.get(day) ?? exact(day * DAY_MS);
    byDay.set(day, offset);
    return offset;
  };
  return (at: Instant) => {
    const day = Math.floor(at / DAY_MS);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : exact(at);
  };
}

const lookups = new Map<string, (at: Instant) => number>();

function offsetMinAt(at: Instant, timeZone: string): number {
  const lookup = lookups.get(timeZone) ?? createOffsetLookup(timeZone);
  lookups.set(timeZone, lookup);
  return lookup(at);
}

export const momentAt = (at: Instant, timeZone: string): Moment => ({
  at,
  offsetMin: offsetMinAt(at, timeZone),
});

/**
 * `wallClockMs` is a clock's reading passed through `Date.UTC`. A time that a clock change repeats
 * means its first occurrence, and one that it skips moves forward.
 */
export function momentOfWallClock(wallClockMs: number, timeZone: string): Moment {
  const assuming = (offsetMin: number) => momentAt(wallClockMs - offsetMin * MINUTE_MS, timeZone);
  const fits = (moment: Moment) => wallClockOf(moment) === wallClockMs;
  const beforeChange = assuming(offsetMinAt(wallClockMs - DAY_MS, timeZone));
  if (fits(beforeChange)) return beforeChange;
  const afterChange = assuming(offsetMinAt(wallClockMs + DAY_MS, timeZone));
  return fits(afterChange) ? afterChange : beforeChange;
}

export const momentOn = (date: CalendarDate, time: TimeOfDay, timeZone: string): Moment =>
  momentOfWallClock(Date.parse(`${date}T${time}Z`), timeZone);

/** An untouched time keeps its seconds, and one from another zone is corrected on that zone's clock. */
export function correctedMoment(
  recorded: Moment,
  { date, time }: { date: CalendarDate; time: TimeOfDay },
  timeZone: string,
): Moment {
  if (date === localDate(recorded) && time === localTime(recorded)) return recorded;
  const { at, offsetMin } = recorded;
  if (momentAt(at, timeZone).offsetMin === offsetMin) return momentOn(date, time, timeZone);
  return { at: Date.parse(`${date}T${time}Z`) - offsetMin * MINUTE_MS, offsetMin };
}
