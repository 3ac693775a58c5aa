import type { Entry } from '../records/origin';
import { addDays, daysBetween, HOUR_MS, type CalendarDate } from '../time/calendar';
import { localDate, localTime, type Moment, type TimeOfDay } from '../time/moment';
import { correctedMoment, momentOn } from '../time/zone';
import {
  bedMoment,
  elapsedMin,
  wakeDate,
  wakeMoment,
  type SleepSession,
  type SleepSpan,
} from './sleepSession';

/** A span as a person tells it. `date` is the wake date. */
export interface SleepTimes {
  date: CalendarDate;
  bedTime: TimeOfDay;
  wakeTime: TimeOfDay;
}

export const sleepTimes = (span: SleepSpan): SleepTimes => ({
  date: wakeDate(span),
  bedTime: localTime(bedMoment(span)),
  wakeTime: localTime(wakeMoment(span)),
});

/** A bed time later than the wake time is on the day before, unless a flight west was recorded. */
function bedDateOf({ date, bedTime, wakeTime }: SleepTimes, recorded?: SleepSpan): CalendarDate {
  const known = recorded && sleepTimes(recorded);
  if (recorded && known?.bedTime === bedTime && known.wakeTime === wakeTime) {
    return addDays(localDate(bedMoment(recorded)), daysBetween(known.date, date));
  }
  return bedTime > wakeTime ? addDays(date, -1) : date;
}

/** `recorded` is the span that the times correct. */
export function sleepSpanOn(times: SleepTimes, timeZone: string, recorded?: SleepSpan): SleepSpan {
  const place = (end: typeof bedMoment, date: CalendarDate, time: TimeOfDay) =>
    recorded
      ? correctedMoment(end(recorded), { date, time }, timeZone)
      : momentOn(date, time, timeZone);
  const wake = place(wakeMoment, times.date, times.wakeTime);
  const bed = place(bedMoment, bedDateOf(times, recorded), times.bedTime);
  return {
    start: bed.at,
    startOffsetMin: bed.offsetMin,
    end: wake.at,
    endOffsetMin: wake.offsetMin,
  };
}

const COMMON_NIGHT = { bedTime: '23:00', wakeTime: '07:00' };
const UP_EARLY_MS = 3 * HOUR_MS;

/** Where a new entry starts: the times of the last known night, and never in the future. */
export function suggestedSleepTimes(
  lastNight: SleepSpan | undefined,
  now: Moment,
  timeZone: string,
): SleepTimes {
  const times = { ...(lastNight ? sleepTimes(lastNight) : COMMON_NIGHT), date: localDate(now) };
  const { start, end } = sleepSpanOn(times, timeZone);
  if (end <= now.at) return times;
  return now.at > Math.max(start + HOUR_MS, end - UP_EARLY_MS)
    ? { ...times, wakeTime: localTime(now) }
    : { ...times, date: addDays(times.date, -1) };
}

/** A source's light sleep gives way to a correction, and goes when the other stages are cleared. */
export function correctedSession(
  recorded: SleepSession,
  changes: Partial<Entry<SleepSession>>,
): SleepSession {
  const session = { ...recorded, ...changes, edited: true };
  const hasStages = ({ deepMin, awakeMin }: SleepSession) => (deepMin ?? awakeMin) !== null;
  if (hasStages(recorded) && !hasStages(session)) {
    return { ...session, lightMin: null, remMin: null };
  }
  const restMin = elapsedMin(session) - (session.deepMin ?? 0) - (session.awakeMin ?? 0);
  const fitted = (minutes: number | null) => (minutes === null ? null : Math.min(minutes, restMin));
  return { ...session, lightMin: fitted(session.lightMin), remMin: fitted(session.remMin) };
}
