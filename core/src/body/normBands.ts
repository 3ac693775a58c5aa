import type { Limits } from '../numbers/limits';
import { roundToTenths } from '../numbers/statistics';
import type { Units } from '../numbers/units';
import { ADULT_AGE, type Sex } from '../profile/profile';
import type { ReferencePerson } from './bmi';
import { measureIn, type CompositionMeasure } from './bodyMeasurement';

// The sources of these figures are in docs/body.md.

type AdultAges = 'under40' | 'from40' | 'from60';

/** Whom a band describes, besides their sex. */
export type ReferenceGroup =
  | { by: 'sex' }
  | { by: 'adultAges'; ages: AdultAges }
  | { by: 'teenAge'; age: number }
  | { by: 'weight'; side: NormState; weightKg: Limits };

export type NormState = 'below' | 'normal' | 'above';

export type NormVerdict =
  | { state: NormState; band: Limits; group: ReferenceGroup }
  | { state: null; reason: 'totalMuscle' | 'underAge' };

const band = (min: number, max: number): Limits => ({ min, max });

const BY_ADULT_AGES = {
  fatPct: {
    male: { under40: band(8, 19.9), from40: band(11, 21.9), from60: band(13, 24.9) },
    female: { under40: band(21, 32.9), from40: band(23, 33.9), from60: band(24, 35.9) },
  },
  musclePct: {
    male: { under40: band(33.3, 54), from40: band(33.1, 50), from60: band(32.9, 47) },
    female: { under40: band(24.3, 39), from40: band(24.1, 36), from60: band(23.9, 33) },
  },
};

const TEEN_FAT_PCT: Partial<Record<number, Record<Sex, Limits>>> = {
  13: { male: band(11.6, 22), female: band(16.2, 29.4) },
  14: { male: band(11, 21.3), female: band(16.1, 29.6) },
  15: { male: band(10.5, 20.7), female: band(15.8, 29.9) },
  16: { male: band(10.2, 20.3), female: band(15.6, 30.1) },
  17: { male: band(9.9, 20.1), female: band(15.2, 30.1) },
};

const WATER_PCT = { male: band(50, 65), female: band(45, 60) };

/** The average bone mass of people below, within and above a range of weights. */
const BONE_KG = {
  male: { weightKg: band(65, 95), below: 2.66, normal: 3.29, above: 3.69 },
  female: { weightKg: band(50, 75), below: 1.95, normal: 2.4, above: 2.95 },
};
const BONE_SPREAD = 0.15;

/** Above this, a scale has counted nearly all but fat and bone, which no skeletal band fits. */
export const MOST_SKELETAL_MUSCLE_PCT = 60;

/** Compares the numbers as they are shown, so that the word never contradicts them. */
function sideOf(value: number, { min, max }: Limits, shown = roundToTenths): NormState {
  if (shown(value) < shown(min)) return 'below';
  return shown(value) > shown(max) ? 'above' : 'normal';
}

type WeighedPerson = ReferencePerson & { weightKg: number };

function normOf(
  measure: CompositionMeasure,
  { sex, age, weightKg }: WeighedPerson,
): { band: Limits; group: ReferenceGroup } | undefined {
  if (age < ADULT_AGE) {
    const bands = measure === 'fatPct' ? TEEN_FAT_PCT[Math.floor(age)] : undefined;
    return bands && { band: bands[sex], group: { by: 'teenAge', age: Math.floor(age) } };
  }
  if (measure === 'waterPct') return { band: WATER_PCT[sex], group: { by: 'sex' } };
  if (measure === 'boneKg') {
    const averages = BONE_KG[sex];
    const side = sideOf(weightKg, averages.weightKg);
    return {
      band: band(averages[side] * (1 - BONE_SPREAD), averages[side] * (1 + BONE_SPREAD)),
      group: { by: 'weight', side, weightKg: averages.weightKg },
    };
  }
  const ages = age < 40 ? 'under40' : age < 60 ? 'from40' : 'from60';
  return { band: BY_ADULT_AGES[measure][sex][ages], group: { by: 'adultAges', ages } };
}

export function normVerdict(
  measure: CompositionMeasure,
  value: number,
  person: WeighedPerson,
  units: Units,
): NormVerdict {
  const shown = (exact: number) => roundToTenths(measureIn(units, measure, exact));
  if (measure === 'musclePct' && shown(value) > MOST_SKELETAL_MUSCLE_PCT) {
    return { state: null, reason: 'totalMuscle' };
  }
  const norm = normOf(measure, person);
  if (!norm) return { state: null, reason: 'underAge' };
  return { ...norm, state: sideOf(value, norm.band, shown) };
}
