import { z } from 'zod';
import { idSchema } from '../records/id';
import { addDays, isoWeekday, isoWeekdaysSchema } from '../time/calendar';
import { localDate, timeOfDaySchema, type Instant, type Moment } from '../time/moment';
import { momentAt, momentOn } from '../time/zone';

/** No weekday means once. Whether an alarm is on belongs to each phone. */
export const sleepAlarmSchema = z.object({
  id: idSchema,
  time: timeOfDaySchema,
  weekdays: isoWeekdaysSchema,
});
export type SleepAlarm = z.infer<typeof sleepAlarmSchema>;
export type AlarmPlan = Omit<SleepAlarm, 'id'>;

/** Alarms follow the wall clock of the zone that the phone is in. */
export function nextRing({ time, weekdays }: AlarmPlan, after: Instant, timeZone: string): Moment {
  for (let date = localDate(momentAt(after, timeZone)); ; date = addDays(date, 1)) {
    const ring = momentOn(date, time, timeZone);
    const isItsDay = weekdays.length === 0 || weekdays.includes(isoWeekday(date));
    if (isItsDay && ring.at > after) return ring;
  }
}
