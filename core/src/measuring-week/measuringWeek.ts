import { z } from 'zod';
import { idSchema } from '../records/id';
import { addDays, calendarDateSchema, type DateRange } from '../time/calendar';
import { timeOfDaySchema } from '../time/moment';

export const MEASURING_WEEK_DAYS = 7;

/** A week holds no readings. Whatever was measured on its days belongs to it. */
export const measuringWeekSchema = z.object({
  id: idSchema,
  startDate: calendarDateSchema,
  /** Set when the person ends the week before its last sitting. */
  stoppedOn: calendarDateSchema.nullable(),
  morningTime: timeOfDaySchema,
  eveningTime: timeOfDaySchema,
});
export type MeasuringWeek = z.infer<typeof measuringWeekSchema>;

/** When the person is reminded. */
export type SittingTimes = Pick<MeasuringWeek, 'morningTime' | 'eveningTime'>;
export const DEFAULT_SITTING_TIMES: SittingTimes = { morningTime: '07:00', eveningTime: '19:00' };

export function measuredDays({ startDate, stoppedOn }: MeasuringWeek): DateRange {
  const seventh = addDays(startDate, MEASURING_WEEK_DAYS - 1);
  return { from: startDate, to: stoppedOn !== null && stoppedOn < seventh ? stoppedOn : seventh };
}
