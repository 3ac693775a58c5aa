import {
  goalProgress,
  localDate,
  rateWindow,
  takenMoment,
  weeklyRate,
  weightGoalOf,
  type BodyMeasurement,
  type CalendarDate,
  type GoalProgress,
  type WeeklyRate,
} from '@abt/core';
import { findProfile } from '../profile/queries';
import type { Db } from '../store/store';
import { trendDaysWithin } from './history';
import { latestWeight } from './queries';

/** Where the weight stands today. */
export interface WeightOverview {
  latest: BodyMeasurement;
  trendKg: number;
  rate: WeeklyRate;
  goal: GoalProgress | null;
}

/** Null before the first weight. */
export async function weightOverview(db: Db, today: CalendarDate): Promise<WeightOverview | null> {
  const [profile, latest] = await Promise.all([findProfile(db), latestWeight(db)]);
  if (!profile || !latest) return null;
  const days = await trendDaysWithin(db, 'weightKg', rateWindow(localDate(takenMoment(latest))));
  const course = { trendKg: days.at(-1)?.trend ?? latest.weightKg, rate: weeklyRate(days, today) };
  const goal = weightGoalOf(profile, today);
  return {
    ...course,
    latest,
    goal: goal && goalProgress(goal, course, { units: profile.units, today }),
  };
}
