import { z } from 'zod';
import { numberIn } from '../numbers/limits';
import { originShape } from '../records/origin';
import { calendarDateSchema } from '../time/calendar';
import { MEASURED_PRESSURE_LIMITS } from './pressureReading';

const bpmSchema = numberIn(MEASURED_PRESSURE_LIMITS.pulse);

/** A day of a watch's heart rate. It includes exercise, so it never warns. */
export const heartRateDaySchema = z.object({
  ...originShape,
  date: calendarDateSchema,
  minBpm: bpmSchema,
  meanBpm: bpmSchema,
  maxBpm: bpmSchema,
});
export type HeartRateDay = z.infer<typeof heartRateDaySchema>;
