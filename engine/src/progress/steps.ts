import {
  PROFILE_ID,
  reviewedWeek,
  weeklyStep,
  weeklyStepSchema,
  type DateRange,
  type WeeklyStep,
  type WeeklyStepInputs,
} from '@abt/core';
import { adoptHabit, changeHabit, pauseHabit } from '../habits/commands';
import { adoptedHabits, openHabitDays } from '../habits/queries';
import { suggestions } from '../habits/suggestions';
import { localValue } from '../store/localValue';
import type { Db } from '../store/store';
import type { Time } from '../time';
import type { Transaction } from '../writes/commit';
import { requireRecord, saveRecords } from '../writes/edit';

/** Kept, or accepting a step would make the same week propose the next one. */
export const acceptedStep = (week: DateRange) =>
  localValue(`weeklyStep.${week.from}`, weeklyStepSchema.nullable(), null);

export async function proposedStep(
  db: Db,
  time: Time,
  inputs: Omit<WeeklyStepInputs, 'habits' | 'suggestion'>,
): Promise<WeeklyStep | null> {
  const [adopted, open, [suggested]] = await Promise.all([
    adoptedHabits(db, time.today()),
    openHabitDays(db, inputs.week),
    suggestions(db, time),
  ]);
  const habits = adopted
    .filter(({ status }) => status === 'active')
    .map((habit) => ({
      ...habit,
      openDays: open.find(({ userHabitId }) => userHabitId === habit.id)?.openDates.length ?? 0,
    }));
  const suggestion = suggested ? { habitId: suggested.habit.id, target: suggested.target } : null;
  return weeklyStep({ ...inputs, habits, suggestion });
}

async function take(tx: Transaction, step: WeeklyStep): Promise<unknown> {
  switch (step.kind) {
    case 'stepGoal': {
      const profile = await requireRecord(tx, 'profile', PROFILE_ID);
      return saveRecords(tx, 'profile', [{ ...profile, stepGoal: step.to }]);
    }
    case 'habitTarget':
      return changeHabit(tx, step.habitId, { target: step.to });
    case 'pauseHabit':
      return pauseHabit(tx, step.habitId);
    case 'adoptHabit':
      return adoptHabit(tx, step.habitId, { target: step.target });
  }
}

export async function acceptStep(tx: Transaction, step: WeeklyStep): Promise<void> {
  await take(tx, step);
  await acceptedStep(reviewedWeek(tx.today)).write(tx, step);
}
