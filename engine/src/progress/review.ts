import {
  ageOn,
  baselineOf,
  recommendedSleepHours,
  reviewedWeek,
  weekComparisons,
  weekHighlight,
  weightGoalOf,
  type DateRange,
  type WeekComparisons,
  type WeekHighlight,
  type WeeklyStep,
} from '@abt/core';
import { findProfile } from '../profile/queries';
import { Refusal } from '../refusal';
import type { Db } from '../store/store';
import type { Time } from '../time';
import { hasEntriesBefore, reviewDays } from './reviewDays';
import { acceptedStep, proposedStep } from './steps';

export interface WeeklyReview {
  week: DateRange;
  hasEarlier: boolean;
  comparisons: WeekComparisons;
  /** Null for a week without entries. */
  highlight: WeekHighlight | null;
  /** Only the latest week proposes a step. An earlier one keeps the step that was accepted. */
  step: WeeklyStep | null;
  isStepAccepted: boolean;
}

export async function weeklyReview(db: Db, time: Time, weeksBack: number): Promise<WeeklyReview> {
  const today = time.today();
  const week = reviewedWeek(today, weeksBack);
  const [profile, days, accepted, hasEarlier] = await Promise.all([
    findProfile(db),
    reviewDays(db, { from: baselineOf(week).from, to: week.to }, today),
    acceptedStep(week).read(db),
    hasEntriesBefore(db, week.from, today),
  ]);
  if (!profile) throw new Refusal('gone');

  const sleepHours = recommendedSleepHours(ageOn(profile.birthDate, week.to));
  const comparisons = weekComparisons(days, week);
  const highlight = weekHighlight(
    { week, days, comparisons },
    { sleepHours, weightGoal: weightGoalOf(profile, today) },
  );
  const step =
    weeksBack === 0 && !accepted
      ? await proposedStep(db, time, { week, days, sleepHours, stepGoal: profile.stepGoal })
      : accepted;
  return { week, hasEarlier, comparisons, highlight, step, isStepAccepted: accepted !== null };
}
