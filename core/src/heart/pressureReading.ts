import { z } from 'zod';
import { integerIn } from '../numbers/limits';
import { readingShape } from '../records/origin';

export const PRESSURE_NUMBERS = ['systolic', 'diastolic', 'pulse'] as const;
type PressureNumber = (typeof PRESSURE_NUMBERS)[number];

/** What can be typed, or read from another app's file. */
export const PRESSURE_LIMITS = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 180 },
  pulse: { min: 25, max: 250 },
};

/** Wider, because a cuff's real 270/130 must be kept and must warn. */
export const MEASURED_PRESSURE_LIMITS = {
  systolic: { min: 40, max: 320 },
  diastolic: { min: 20, max: 250 },
  pulse: { min: 20, max: 300 },
};

export const isAboveTypingLimits = (name: PressureNumber, typed: number | null): boolean =>
  typed !== null && typed > PRESSURE_LIMITS[name].max;

/** One more digit would make it a number that no cuff shows: 98 is complete, 12 and 27 are not. */
export const isCompleteNumber = (name: PressureNumber, typed: number | null): boolean =>
  typed !== null && typed * 10 > MEASURED_PRESSURE_LIMITS[name].max;

export const pressureReadingSchema = z
  .object({
    ...readingShape,
    systolic: integerIn(MEASURED_PRESSURE_LIMITS.systolic),
    diastolic: integerIn(MEASURED_PRESSURE_LIMITS.diastolic),
    pulse: integerIn(MEASURED_PRESSURE_LIMITS.pulse).nullable(),
    irregularPulse: z.boolean(),
  })
  .refine(({ systolic, diastolic }) => systolic > diastolic, {
    error: 'systolicNotAboveDiastolic',
    path: ['diastolic'],
  });
export type PressureReading = z.infer<typeof pressureReadingSchema>;
