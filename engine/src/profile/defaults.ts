import { DEFAULT_STEP_GOAL, PROFILE_ID, type Profile } from '@abt/core';

/** What onboarding does not ask for. */
export const DEFAULTS = {
  id: PROFILE_ID,
  stepGoal: DEFAULT_STEP_GOAL,
  weightGoalKg: null,
  weightGoalStartKg: null,
  companionName: null,
  companionLook: 'sprout',
} as const;

/** For a person who onboarded twice: a default of the later profile is no choice of theirs. */
export function continuedProfile(earlier: Profile, later: Profile): Profile {
  const chooserOf = (field: keyof typeof DEFAULTS) =>
    later[field] === DEFAULTS[field] ? earlier : later;
  const { weightGoalKg, weightGoalStartKg } = chooserOf('weightGoalKg');
  return {
    ...later,
    stepGoal: chooserOf('stepGoal').stepGoal,
    weightGoalKg,
    weightGoalStartKg,
    companionName: chooserOf('companionName').companionName,
    companionLook: chooserOf('companionLook').companionLook,
    createdAt: earlier.createdAt,
  };
}
