import type { PressureReading } from '../heart/pressureReading';
import { groupBy, sorted } from '../lists';
import { takenMoment } from '../records/origin';
import { datesIn, isWithin, type CalendarDate } from '../time/calendar';
import type { Moment, TimeOfDay } from '../time/moment';
import { measuredDays, type MeasuringWeek } from './measuringWeek';
import { DAY_PARTS, READINGS_PER_SITTING, sittingAt, type DayPart } from './sittings';

export interface Sitting {
  date: CalendarDate;
  /** From 1 to 7. */
  day: number;
  part: DayPart;
  time: TimeOfDay;
  /** The first two of its hours. */
  readings: PressureReading[];
  /** `passed` with fewer than two readings. One alone still counts. */
  state: 'done' | 'passed' | 'due' | 'upcoming';
}

export interface WeekProgress {
  week: MeasuringWeek;
  sittings: Sitting[];
  /** The sitting whose hours are running, done or not. */
  current: Sitting | null;
  /** The sitting that is due, or else the next to come. Null once the week is over. */
  next: Sitting | null;
  /** All of the week's readings, in a sitting or not, earliest first. */
  readings: PressureReading[];
}

const PLACE_IN_DAY = { morning: 0, afternoon: 1, evening: 2 };

/** Sorts as text in the order of time. */
const keyOf = ({ date, part }: ReturnType<typeof sittingAt>) =>
  `${date} ${PLACE_IN_DAY[part ?? 'afternoon']}`;

export const isStillDue = ({ state }: Sitting): boolean => state === 'due' || state === 'upcoming';

/** `candidates` may reach beyond the week. */
export function weekProgress(
  week: MeasuringWeek,
  candidates: readonly PressureReading[],
  now: Moment,
): WeekProgress {
  const days = measuredDays(week);
  const readings = sorted(candidates, (a, b) => a.takenAt - b.takenAt).filter((reading) =>
    isWithin(sittingAt(takenMoment(reading)).date, days),
  );
  const bySitting = groupBy(readings, (reading) => keyOf(sittingAt(takenMoment(reading))));
  const present = keyOf(sittingAt(now));

  function stateOf(key: string, taken: number): Sitting['state'] {
    if (taken === READINGS_PER_SITTING) return 'done';
    if (key < present || week.stoppedOn !== null) return 'passed';
    return key === present ? 'due' : 'upcoming';
  }

  const sittings = datesIn(days).flatMap((date, index) =>
    DAY_PARTS.map((part) => {
      const key = keyOf({ date, part });
      const taken = bySitting.get(key)?.slice(0, READINGS_PER_SITTING) ?? [];
      const state = stateOf(key, taken.length);
      return { date, day: index + 1, part, time: week[`${part}Time`], readings: taken, state };
    }),
  );
  const current = sittings.find((sitting) => keyOf(sitting) === present) ?? null;
  return { week, sittings, current, next: sittings.find(isStillDue) ?? null, readings };
}
