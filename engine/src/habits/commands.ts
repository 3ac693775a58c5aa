import {
  addDays,
  ageOn,
  catalogueHabit,
  defaultTarget,
  EARLIEST_HABIT_START,
  EVERY_DAY,
  HABIT_TARGET_LIMITS,
  habitCheckId,
  hasTarget,
  isInLimits,
  lastDays,
  MAX_HABIT_CHANGES,
  pausedFrom,
  PROFILE_ID,
  resumedFrom,
  suitsAge,
  userHabitId,
  withPlan,
  type AdoptedHabit,
  type HabitCategory,
  type HabitMetric,
  type HabitPlan,
  type UserHabit,
} from '@abt/core';
import { and, eq, gt } from 'drizzle-orm';
import { Refusal } from '../refusal';
import type { Transaction } from '../writes/commit';
import { deleteRecords, requireRecord, saveRecords } from '../writes/edit';
import { findAdoptedHabit } from './adoptions';
import { daysOfHabit } from './days';
import { userHabits } from './tables';

export interface OwnHabit {
  ownTitle: string;
  ownCategory: HabitCategory;
}
export type HabitChanges = Partial<OwnHabit & Omit<HabitPlan, 'from'>>;

export async function requireHabit(tx: Transaction, habitId: string) {
  const habit = await findAdoptedHabit(tx.db, habitId, tx.today);
  if (!habit) throw new Refusal('gone');
  return habit;
}

/** For a change that leaves the days before `from` as they were, and their streaks with them. */
async function saveHabit(tx: Transaction, habit: UserHabit, from = tx.today) {
  if (Math.max(habit.plans.length, habit.pauses.length) > MAX_HABIT_CHANGES) {
    throw new Refusal('habitChangedTooOften');
  }
  await saveRecords(tx, 'userHabit', [habit]);
  tx.touch('userHabit', [from]);
}

function validPlan({ from, weekdays, target }: HabitPlan, metric?: HabitMetric | null): HabitPlan {
  if (weekdays.length === 0) throw new Refusal('habitWithoutDays');
  const isTargetValid = hasTarget(metric)
    ? target !== null && isInLimits(target, HABIT_TARGET_LIMITS[metric])
    : target === null;
  if (!isTargetValid) throw new Refusal('habitTarget');
  return { from, weekdays: EVERY_DAY.filter((day) => weekdays.includes(day)), target };
}

async function start(tx: Transaction, habitId: string, plan: HabitPlan, own?: OwnHabit) {
  const startedOn = plan.from;
  if (startedOn > tx.today) throw new Refusal('inFuture');
  if (startedOn < EARLIEST_HABIT_START) throw new Refusal('habitStart');
  const id = userHabitId(habitId, startedOn);
  const fresh = { ownTitle: null, ownCategory: null, removedOn: null, pauses: [] };
  await saveHabit(tx, { ...fresh, ...own, id, habitId, startedOn, plans: [plan] }, startedOn);
  // It starts at 0, even if it was checked and removed earlier today.
  await deleteRecords(tx, 'habitCheck', [habitCheckId(habitId, tx.today)]);
  return id;
}

/** Returns the adoption's id. A habit that is adopted already stays as it is. */
export async function adoptHabit(tx: Transaction, habitId: string, plan: Partial<HabitPlan> = {}) {
  const adopted = await findAdoptedHabit(tx.db, habitId, tx.today);
  if (adopted) return adopted.id;
  const habit = catalogueHabit(habitId);
  const age = ageOn((await requireRecord(tx, 'profile', PROFILE_ID)).birthDate, tx.today);
  if (!habit || !suitsAge(habit, age)) throw new Refusal('habitNotOffered');
  const {
    from = tx.today,
    weekdays = habit.weekdays ?? EVERY_DAY,
    target = defaultTarget(habit, age),
  } = plan;
  return start(tx, habitId, validPlan({ from, weekdays, target }, habit.metric));
}

export type NewOwnHabit = OwnHabit & Partial<Omit<HabitPlan, 'target'>>;

export async function createOwnHabit(tx: Transaction, habitId: string, habit: NewOwnHabit) {
  const { from = tx.today, weekdays = EVERY_DAY, ...own } = habit;
  await start(tx, habitId, validPlan({ from, weekdays, target: null }), own);
  return habitId;
}

/** New weekdays or a new target apply from today on. */
export async function changeHabit(tx: Transaction, habitId: string, changes: HabitChanges) {
  const habit = await requireHabit(tx, habitId);
  const { weekdays = habit.weekdays, target = habit.target, ...own } = changes;
  const plan = validPlan({ from: tx.today, weekdays, target }, habit.metric);
  await saveHabit(tx, withPlan(habit.ownTitle === null ? habit : { ...habit, ...own }, plan));
}

/** A day that is done already stays in the streak, so the pause then begins tomorrow. */
export async function beginPause(tx: Transaction, habit: AdoptedHabit) {
  const [day] = await daysOfHabit(tx.db, habit, lastDays(1, tx.today));
  await saveHabit(tx, pausedFrom(habit, addDays(tx.today, day?.method ? 1 : 0)));
}

export async function pauseHabit(tx: Transaction, habitId: string) {
  const habit = await requireHabit(tx, habitId);
  if (habit.status === 'active') await beginPause(tx, habit);
}

export async function resumeHabit(tx: Transaction, habitId: string) {
  await saveHabit(tx, resumedFrom(await requireHabit(tx, habitId), tx.today));
}

/** Also deletes the adoptions that it hid. Returns the records as they were. */
export async function removeHabit(tx: Transaction, habitId: string): Promise<UserHabit[]> {
  const habit = await requireHabit(tx, habitId);
  const hidden = await tx.db
    .select()
    .from(userHabits)
    .where(and(eq(userHabits.habitId, habitId), gt(userHabits.startedOn, habit.startedOn)));
  await saveHabit(tx, { ...habit, removedOn: tx.today });
  const hiddenIds = hidden.map(({ id }) => id);
  return [habit, ...(await deleteRecords(tx, 'userHabit', hiddenIds))];
}
