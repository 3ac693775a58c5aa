import { z } from 'zod';
import { idSchema } from '../records/id';
import { calendarDateSchema } from '../time/calendar';

export const measuringWeekSchema = z.object({
  id: idSchema,
  startDate: calendarDateSchema,
  /** Set when the person ends the week before its seventh day. */
  stoppedOn: calendarDateSchema.nullable(),
});
export type MeasuringWeek = z.infer<typeof measuringWeekSchema>;
