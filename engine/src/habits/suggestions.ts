import { lastDays, suggestHabits, SUGGESTION_BASELINE_DAYS, type HabitSuggestion } from '@abt/core';
import { z } from 'zod';
import { dayCountsWithin } from '../activity/queries';
import { latestWeight } from '../body/queries';
import { latestReading } from '../heart/queries';
import { findProfile } from '../profile/queries';
import { sleepDaysWithin } from '../sleep/queries';
import { localValue } from '../store/localValue';
import type { Db } from '../store/store';
import type { Time } from '../time';
import type { Transaction } from '../writes/commit';
import { allAdoptions } from './adoptions';

const dismissedIds = localValue('dismissedSuggestions', z.array(z.string()), []);

export async function dismissSuggestion(tx: Transaction, habitId: string) {
  await dismissedIds.write(tx, [...new Set(await dismissedIds.read(tx.db)).add(habitId)]);
}

export async function suggestions(db: Db, time: Time): Promise<HabitSuggestion[]> {
  const today = time.today();
  const recent = lastDays(SUGGESTION_BASELINE_DAYS + 1, today);
  const [profile, counts, nights, weight, pressure, adoptions, dismissed] = await Promise.all([
    findProfile(db),
    dayCountsWithin(db, recent),
    sleepDaysWithin(db, recent),
    latestWeight(db),
    latestReading(db),
    allAdoptions(db, today),
    dismissedIds.read(db),
  ]);
  if (!profile) return [];
  return suggestHabits({
    now: time.now(),
    today,
    profile,
    stepDays: counts.map(({ counted }) => counted),
    nights,
    weight,
    pressure,
    adoptedCount: adoptions.filter(({ status }) => status !== 'removed').length,
    decidedIds: new Set([...dismissed, ...adoptions.map(({ habitId }) => habitId)]),
  });
}
