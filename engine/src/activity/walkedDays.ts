import {
  addDays,
  ALL_TIME,
  ASSUMED_WEIGHT_KG,
  walkedDistanceM,
  walkedKcal,
  type CalendarDate,
  type DateRange,
  type DayCount,
} from '@abt/core';
import { firstWeightWithin, lastWeightWithin, weightsWithin } from '../body/queries';
import { findProfile } from '../profile/queries';
import type { Db } from '../store/store';
import { dayCountsWithin } from './queries';

export interface WalkedDay extends DayCount {
  date: CalendarDate;
  steps: number;
  distanceM: number;
  kcal: number;
  /** No weight was known by that date. */
  isKcalEstimated: boolean;
}

/** The dates that have steps, earliest first, each with the last weight on or before it. */
export async function walkedDaysWithin(db: Db, range: DateRange): Promise<WalkedDay[]> {
  const [profile, counts, weightBefore, weights, firstWeight] = await Promise.all([
    findProfile(db),
    dayCountsWithin(db, range),
    lastWeightWithin(db, { ...ALL_TIME, to: addDays(range.from, -1) }),
    weightsWithin(db, range),
    firstWeightWithin(db, ALL_TIME),
  ]);
  if (!profile) return [];

  let known = weightBefore;
  const upcoming = weights.values();
  let next = upcoming.next().value;
  return counts.map((count) => {
    const { date, steps } = count.counted;
    for (; next && next.date <= date; next = upcoming.next().value) known = next;
    const weightKg = (known ?? firstWeight)?.weightKg ?? ASSUMED_WEIGHT_KG;
    const distanceM = walkedDistanceM({ steps, heightCm: profile.heightCm });
    return {
      ...count,
      date,
      steps,
      distanceM,
      kcal: walkedKcal({ distanceM, weightKg }),
      isKcalEstimated: !known,
    };
  });
}
