import { z } from 'zod';
import { integerIn } from '../numbers/limits';
import { deriveId } from '../records/id';
import { originShape } from '../records/origin';
import { calendarDateSchema } from '../time/calendar';
import { instantSchema } from '../time/moment';

export const STEP_LIMITS = { min: 0, max: 100_000 };

/** One source's count for one date. */
export const activityDaySchema = z.object({
  ...originShape,
  date: calendarDateSchema,
  steps: integerIn(STEP_LIMITS),
  /** By the hour on the local clock. */
  hourlySteps: z.array(integerIn(STEP_LIMITS)).length(24).nullable(),
  /** When this count was first known. It decides between a typed total and a later report. */
  countedAt: instantSchema,
});
export type ActivityDay = z.infer<typeof activityDaySchema>;

export const activityDayId = (day: Pick<ActivityDay, 'date' | 'source' | 'deviceId'>): string =>
  deriveId('activityDay', day.date, day.source, day.deviceId);
