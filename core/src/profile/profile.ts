import { z } from 'zod';
import { BODY_LIMITS } from '../body/bodyMeasurement';
import { integerIn, numberIn } from '../numbers/limits';
import { UNITS } from '../numbers/units';
import { calendarDateSchema } from '../time/calendar';
import { instantSchema } from '../time/moment';

export const PROFILE_ID = 'profile';
export const DEFAULT_STEP_GOAL = 8000;
export const ADULT_AGE = 18;

export const PROFILE_LIMITS = {
  heightCm: { min: 100, max: 250 },
  age: { min: 13, max: 120 },
  stepGoal: { min: 1000, max: 50_000 },
};

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const COMPANION_LOOKS = ['sprout', 'blossom', 'antennae', 'ears'] as const;
export type CompanionLook = (typeof COMPANION_LOOKS)[number];
export const COMPANION_NAME_MAX_LENGTH = 20;

export const profileSchema = z.object({
  id: z.literal(PROFILE_ID),
  sex: z.enum(SEXES),
  birthDate: calendarDateSchema,
  heightCm: numberIn(PROFILE_LIMITS.heightCm),
  units: z.enum(UNITS),
  stepGoal: integerIn(PROFILE_LIMITS.stepGoal),
  weightGoalKg: numberIn(BODY_LIMITS.weightKg).nullable(),
  /** The weight when the goal was set. Milestones count from it. */
  weightGoalStartKg: numberIn(BODY_LIMITS.weightKg).nullable(),
  companionName: z.string().min(1).max(COMPANION_NAME_MAX_LENGTH).nullable(),
  companionLook: z.enum(COMPANION_LOOKS),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
