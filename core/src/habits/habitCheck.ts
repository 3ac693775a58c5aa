import { z } from 'zod';
import { deriveId, idSchema } from '../records/id';
import { calendarDateSchema, type CalendarDate } from '../time/calendar';

/**
 * A check made by hand. Automatic checks are no records: each phone reads them off the
 * measurements, so there is nothing for two phones to disagree about.
 */
export const habitCheckSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: calendarDateSchema,
  /** The day on which it was made, and can be undone. */
  madeOn: calendarDateSchema,
});
export type HabitCheck = z.infer<typeof habitCheckSchema>;

export const habitCheckId = (habitId: string, date: CalendarDate): string =>
  deriveId('habitCheck', habitId, date);
