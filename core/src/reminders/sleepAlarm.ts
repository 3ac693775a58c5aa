import { z } from 'zod';
import { idSchema } from '../records/id';
import { isoWeekdaysSchema } from '../time/calendar';
import { timeOfDaySchema } from '../time/moment';

/** No weekday means once. Whether an alarm is on belongs to each phone. */
export const sleepAlarmSchema = z.object({
  id: idSchema,
  time: timeOfDaySchema,
  weekdays: isoWeekdaysSchema,
});
export type SleepAlarm = z.infer<typeof sleepAlarmSchema>;
