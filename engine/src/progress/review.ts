import {
  ageOn,
  baselineOf,
  recommendedSleepHours,
  reviewedWeek,
  summarisePressure,
  weekComparisons,
  weekHighlight,
  weightGoalOf,
  type CalendarDate,
  type DateRange,
  type PressureSummary,
  type WeekComparisons,
  type WeekHighlight,
  type WeeklyStep,
} from '@abt/core';
import { readingsWithin } from '../heart/queries';
import { findProfile } from '../profile/queries';
import { Refusal } from '../refusal';
import type { Db } from '../store/store';
import type { Time } from '../time';
import { findFirstEntryDate, reviewDays } from './reviewDays';
import { acceptedStep, proposedStep } from './steps';

export interface WeeklyReview {
  week: DateRange;
  /** The date of the diary's oldest entry or habit. Null for an empty diary. */
  firstDate: CalendarDate | null;
  comparisons: WeekComparisons;
  pressure: PressureSummary;
  /** Null for a week without entries. */
  highlight: WeekHighlight | null;
  /** After a very high reading, the latest week's next step is to show it to a doctor. */
  callsForDoctor: boolean;
  /** Only the latest week proposes a step. An earlier one keeps the step that was accepted. */
  step: WeeklyStep | null;
  isStepAccepted: boolean;
}

export async function weeklyReview(db: Db, time: Time, weeksBack: number): Promise<WeeklyReview> {
  const today = time.today();
  const week = reviewedWeek(today, weeksBack);
  const [profile, days, readings, accepted, firstDate] = await Promise.all([
    findProfile(db),
    reviewDays(db, { from: baselineOf(week).from, to: week.to }, today),
    readingsWithin(db, week),
    acceptedStep(week).read(db),
    findFirstEntryDate(db, today),
  ]);
  if (!profile) throw new Refusal('gone');

  const sleepHours = recommendedSleepHours(ageOn(profile.birthDate, week.to));
  const comparisons = weekComparisons(days, week);
  const highlight = weekHighlight(
    { week, days, comparisons },
    { sleepHours, weightGoal: weightGoalOf(profile, today) },
  );
  const pressure = summarisePressure(readings);
  const callsForDoctor = weeksBack === 0 && pressure.categories.crisis > 0;
  const step =
    weeksBack === 0 && !accepted && !callsForDoctor
      ? await proposedStep(db, time, { week, days, sleepHours, stepGoal: profile.stepGoal })
      : accepted;
  const isStepAccepted = accepted !== null;
  return {
    week,
    firstDate,
    comparisons,
    pressure,
    highlight,
    callsForDoctor,
    step,
    isStepAccepted,
  };
}
