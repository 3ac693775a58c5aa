import { z } from 'zod';

/** Both ends are included. */
export interface Limits {
  min: number;
  max: number;
}

export const isInLimits = (value: number, { min, max }: Limits): boolean =>
  value >= min && value <= max;

export const clamp = (value: number, { min, max }: Limits): number =>
  Math.min(max, Math.max(min, value));

export const numberIn = ({ min, max }: Limits) => z.number().min(min).max(max);
export const integerIn = ({ min, max }: Limits) => z.int().min(min).max(max);
