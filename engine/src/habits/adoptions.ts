import {
  countedAdoptions,
  describeAdoption,
  HABIT_MOMENTS,
  sorted,
  type AdoptedHabit,
  type CalendarDate,
} from '@abt/core';
import type { Db } from '../store/store';
import { userHabits } from './tables';

/** Removed ones included, earliest first. */
export async function allAdoptions(db: Db, today: CalendarDate): Promise<AdoptedHabit[]> {
  const records = await db.select().from(userHabits);
  return countedAdoptions(records).flatMap((record) => describeAdoption(record, today) ?? []);
}

const placeInDay = ({ moment }: AdoptedHabit) => HABIT_MOMENTS.indexOf(moment ?? 'daytime');

/** Active and paused, from morning to night. */
export async function adoptedHabits(db: Db, today: CalendarDate): Promise<AdoptedHabit[]> {
  const habits = (await allAdoptions(db, today)).filter(({ status }) => status !== 'removed');
  return sorted(habits, (a, b) => placeInDay(a) - placeInDay(b));
}

export const findAdoptedHabit = async (db: Db, habitId: string, today: CalendarDate) =>
  (await adoptedHabits(db, today)).find((habit) => habit.habitId === habitId);
