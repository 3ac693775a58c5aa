import { z } from 'zod';
import { numberIn } from '../numbers/limits';
import { massIn, type Units } from '../numbers/units';
import { readingShape } from '../records/origin';

/** What can be typed. */
export const BODY_LIMITS = {
  weightKg: { min: 20, max: 300 },
  fatPct: { min: 1, max: 80 },
  musclePct: { min: 1, max: 80 },
  boneKg: { min: 0.5, max: 8 },
  waterPct: { min: 1, max: 80 },
};

/** Some scales count nearly all but fat and bone as muscle. */
export const REPORTED_MUSCLE_LIMITS = { min: 1, max: 95 };

export const COMPOSITION_MEASURES = ['fatPct', 'musclePct', 'waterPct', 'boneKg'] as const;
export type CompositionMeasure = (typeof COMPOSITION_MEASURES)[number];

export const NO_COMPOSITION = { fatPct: null, musclePct: null, waterPct: null, boneKg: null };

export const BODY_MEASURES = ['weightKg', ...COMPOSITION_MEASURES] as const;
export type BodyMeasure = (typeof BODY_MEASURES)[number];

export const isMass = (measure: BodyMeasure): boolean =>
  measure === 'weightKg' || measure === 'boneKg';

/** Kilograms, pounds or per cent. */
export const measureIn = (units: Units, measure: BodyMeasure, value: number): number =>
  isMass(measure) ? massIn(units, value) : value;

export const bodyMeasurementSchema = z.object({
  ...readingShape,
  weightKg: numberIn(BODY_LIMITS.weightKg),
  fatPct: numberIn(BODY_LIMITS.fatPct).nullable(),
  musclePct: numberIn(REPORTED_MUSCLE_LIMITS).nullable(),
  boneKg: numberIn(BODY_LIMITS.boneKg).nullable(),
  waterPct: numberIn(BODY_LIMITS.waterPct).nullable(),
});
export type BodyMeasurement = z.infer<typeof bodyMeasurementSchema>;
