import { companionState, lastDays, MAX_AGE_DAYS, type CompanionState } from '@abt/core';
import { dayCountsWithin } from '../activity/queries';
import { latestWeight } from '../body/queries';
import type { Context } from '../context';
import { tallyRecentHabits } from '../habits/queries';
import type { HabitProgress } from '../habits/streaks';
import { latestReading } from '../heart/queries';
import { findProfile } from '../profile/queries';
import { Refusal } from '../refusal';
import { sleepDaysWithin } from '../sleep/queries';

export function createCompanion({ db, time }: Context, listHabits: () => Promise<HabitProgress[]>) {
  async function state(): Promise<CompanionState> {
    const today = time.today();
    const recent = lastDays(MAX_AGE_DAYS.steps + 1, today);
    const [profile, counts, nights, weight, pressure, habits] = await Promise.all([
      findProfile(db),
      dayCountsWithin(db, recent),
      sleepDaysWithin(db, recent),
      latestWeight(db),
      latestReading(db),
      listHabits(),
    ]);
    if (!profile) throw new Refusal('gone');
    const stepDays = counts.map(({ counted }) => counted);
    const sleep = nights.at(-1) ?? null;
    return companionState({
      now: time.now(),
      today,
      profile,
      stepDays,
      sleep,
      weight,
      pressure,
      habits: tallyRecentHabits(habits, today),
    });
  }
  return { state };
}
