import type { Limits } from '../numbers/limits';
import { DEFAULT_STEP_GOAL, PROFILE_LIMITS } from '../profile/profile';
import { recommendedSleepHours } from '../sleep/sleepDays';
import type { Bilingual, CatalogueHabit, HabitMetric } from './catalogue';

/** Steps, and minutes asleep. Any weight or pressure reading checks its habit. */
export const HABIT_TARGET_LIMITS = {
  steps: PROFILE_LIMITS.stepGoal,
  sleep: { min: 4 * 60, max: 12 * 60 },
} satisfies Partial<Record<HabitMetric, Limits>>;

export type TargetMetric = keyof typeof HABIT_TARGET_LIMITS;

export const hasTarget = (metric: HabitMetric | null | undefined): metric is TargetMetric =>
  metric === 'steps' || metric === 'sleep';

export function defaultTarget({ metric }: CatalogueHabit, age: number): number | null {
  if (!hasTarget(metric)) return null;
  return metric === 'steps' ? DEFAULT_STEP_GOAL : 60 * recommendedSleepHours(age).min;
}

export function habitTitle({ texts, metric }: CatalogueHabit, target: number | null): Bilingual {
  const amount = (target ?? 0) / (metric === 'sleep' ? 60 : 1);
  const titleIn = (language: keyof Bilingual) =>
    texts[language].title.replace('{target}', () =>
      amount.toLocaleString(language, { maximumFractionDigits: 2 }),
    );
  return { en: titleIn('en'), de: titleIn('de') };
}
