import { clamp } from '../numbers/limits';
import { roundToTenths } from '../numbers/statistics';
import { massIn, massToKg } from '../numbers/units';
import type { Profile, Sex } from '../profile/profile';
import { takenMoment } from '../records/origin';
import { ageOn } from '../time/calendar';
import { localDate } from '../time/moment';
import type { BodyMeasurement } from './bodyMeasurement';

const ceilToTenths = (value: number) => Math.ceil(value * 10 - 1e-9) / 10;

/** Rounded to tenths, so that the number shown is the number classified. */
export function bmi({ weightKg, heightCm }: { weightKg: number; heightCm: number }): number {
  return roundToTenths((weightKg * 10_000) / (heightCm * heightCm));
}

/** The lowest weight, in whole tenths of the person's unit, whose BMI is shown as `index`. */
export function lowestKgWithBmi(
  index: number,
  { heightCm, units }: Pick<Profile, 'heightCm' | 'units'>,
): number {
  const exactKg = ((index - 0.05) * heightCm * heightCm) / 10_000;
  return massToKg(units, ceilToTenths(massIn(units, exactKg)));
}

export const BMI_CATEGORIES = ['underweight', 'normal', 'overweight', 'obese'] as const;
export type BmiCategory = (typeof BMI_CATEGORIES)[number];

/** The lowest BMI of each category, in tenths like the BMI itself. */
export type BmiCutoffs = Record<Exclude<BmiCategory, 'underweight'>, number>;

export interface ReferencePerson {
  sex: Sex;
  /** On the day of the measurement. */
  age: number;
}

export const personAt = (
  measurement: Pick<BodyMeasurement, 'takenAt' | 'offsetMin'>,
  { sex, birthDate }: Pick<Profile, 'sex' | 'birthDate'>,
): ReferencePerson => ({ sex, age: ageOn(birthDate, localDate(takenMoment(measurement))) });

// IOTF cut-offs (Cole and Lobstein 2012) by half year, from 13 to the adult values at 18.
const CUTOFF_AGES = { min: 13, max: 18 };
const CUTOFFS: Record<Sex, Record<keyof BmiCutoffs, number[]>> = {
  male: {
    normal: [15.84, 16.11, 16.39, 16.68, 16.98, 17.26, 17.53, 17.79, 18.04, 18.28, 18.5],
    overweight: [21.89, 22.24, 22.6, 22.95, 23.28, 23.59, 23.89, 24.18, 24.46, 24.73, 25],
    obese: [26.87, 27.26, 27.64, 28, 28.32, 28.61, 28.89, 29.15, 29.43, 29.71, 30],
  },
  female: {
    normal: [16.23, 16.55, 16.86, 17.16, 17.43, 17.68, 17.9, 18.08, 18.24, 18.38, 18.5],
    overweight: [22.49, 22.9, 23.27, 23.6, 23.89, 24.13, 24.34, 24.53, 24.7, 24.85, 25],
    obese: [27.57, 28.03, 28.42, 28.74, 29.01, 29.22, 29.4, 29.55, 29.7, 29.85, 30],
  },
};

export function bmiCutoffs({ sex, age }: ReferencePerson): BmiCutoffs {
  const position = 2 * (clamp(age, CUTOFF_AGES) - CUTOFF_AGES.min);
  const interpolate = (values: number[]) => {
    const [below = NaN, above = below] = values.slice(Math.floor(position));
    return ceilToTenths(below + (above - below) * (position % 1));
  };
  const { normal, overweight, obese } = CUTOFFS[sex];
  return {
    normal: interpolate(normal),
    overweight: interpolate(overweight),
    obese: interpolate(obese),
  };
}

export function bmiCategory(value: number, person: ReferencePerson): BmiCategory {
  const cutoffs = bmiCutoffs(person);
  if (value >= cutoffs.obese) return 'obese';
  if (value >= cutoffs.overweight) return 'overweight';
  return value >= cutoffs.normal ? 'normal' : 'underweight';
}
