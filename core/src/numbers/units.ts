export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;
const M_PER_MILE = 1609.344;

/** Kilograms or pounds. */
export const massIn = (units: Units, kg: number): number =>
  units === 'metric' ? kg : kg / KG_PER_LB;

export const massToKg = (units: Units, mass: number): number =>
  units === 'metric' ? mass : mass * KG_PER_LB;

/** Kilometres or miles. */
export const distanceIn = (units: Units, metres: number): number =>
  metres / (units === 'metric' ? 1000 : M_PER_MILE);

export interface FeetAndInches {
  feet: number;
  inches: number;
}

export function toFeetAndInches(heightCm: number): FeetAndInches {
  const inches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}

export const toCentimetres = ({ feet, inches }: FeetAndInches): number =>
  (feet * 12 + inches) * CM_PER_INCH;
