import { mean, sum } from '../numbers/statistics';
import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { localTime, wallClockOf, type Moment, type TimeOfDay } from '../time/moment';
import type { SleepDay } from './sleepDays';

/** Mean minutes a day, over at least one day. The parts add up to the total. */
export function meanSleep(days: readonly SleepDay[]) {
  const perDay = (minutes: (day: SleepDay) => number) => sum(days.map(minutes)) / days.length;
  return {
    totalMin: perDay((day) => day.totalMin),
    asleepMin: perDay((day) => day.asleepMin),
    parts: {
      deep: perDay(({ night }) => night.stages?.deepMin ?? 0),
      light: perDay(({ night }) => night.stages?.lightMin ?? 0),
      plain: perDay(({ night }) => (night.stages ? 0 : night.asleepMin)),
      naps: perDay((day) => day.asleepMin - day.night.asleepMin),
      awake: perDay((day) => day.totalMin - day.asleepMin),
    },
  };
}

export type SleepPart = keyof ReturnType<typeof meanSleep>['parts'];

/** A night without any deep sleep is one where only the time awake is known. */
export const meanDeepMin = (days: readonly SleepDay[]) =>
  mean(days.flatMap(({ night }) => night.stages?.deepMin || []));

/** Two groups of times that lie about five hours apart fall below this. */
const LEAST_AGREEMENT = 0.8;

/**
 * The mean around the clock's dial, so that 23:30 and 00:30 give midnight. Null where the times are
 * too scattered to have one, as with changing shifts.
 */
export function usualTime(moments: readonly Moment[]): TimeOfDay | null {
  const radiansPerMs = (2 * Math.PI) / DAY_MS;
  const angles = moments.map((moment) => (wallClockOf(moment) % DAY_MS) * radiansPerMs);
  const [x, y] = [sum(angles.map(Math.cos)), sum(angles.map(Math.sin))];
  if (Math.hypot(x, y) <= LEAST_AGREEMENT * angles.length) return null;
  const minutes = Math.round(Math.atan2(y, x) / radiansPerMs / MINUTE_MS);
  return localTime({ at: minutes * MINUTE_MS, offsetMin: 0 });
}
