import { z } from 'zod';
import { STEP_LIMITS } from '../activity/activityDay';
import { deriveId, idSchema } from '../records/id';
import { calendarDateSchema, isoWeekdaysSchema, type CalendarDate } from '../time/calendar';

export const HABIT_CATEGORIES = ['fitness', 'nutrition', 'wellbeing'] as const;
export type HabitCategory = (typeof HABIT_CATEGORIES)[number];

export const HABIT_TITLE_MAX_LENGTH = 60;

/** How many plans, and how many pauses, a habit can hold: one a week for nineteen years. */
export const MAX_HABIT_CHANGES = 1000;

/** Streaks are counted day by day from the start, so it cannot lie just anywhere. */
export const EARLIEST_HABIT_START = '2000-01-01';

const planSchema = z.object({
  from: calendarDateSchema,
  weekdays: isoWeekdaysSchema.min(1),
  /** Steps, or minutes asleep. Other habits have none. */
  target: z.int().min(1).max(STEP_LIMITS.max).nullable(),
});
export type HabitPlan = z.infer<typeof planSchema>;

const pauseSchema = z.object({
  from: calendarDateSchema,
  /** The first day that is no longer paused. */
  resumedOn: calendarDateSchema.nullable(),
});

/** One adoption of a habit. Adopting it again after removal makes a new record. */
export const userHabitSchema = z.object({
  id: idSchema,
  /** Of the catalogue, or random for a habit that the person wrote. */
  habitId: idSchema,
  ownTitle: z.string().min(1).max(HABIT_TITLE_MAX_LENGTH).nullable(),
  ownCategory: z.enum(HABIT_CATEGORIES).nullable(),
  startedOn: calendarDateSchema.refine((date) => date >= EARLIEST_HABIT_START),
  removedOn: calendarDateSchema.nullable(),
  /** Earliest first. Each holds until the next. */
  plans: z.array(planSchema).min(1).max(MAX_HABIT_CHANGES),
  pauses: z.array(pauseSchema).max(MAX_HABIT_CHANGES),
});
export type UserHabit = z.infer<typeof userHabitSchema>;

/** With the date in it, adopting a habit on a new phone cannot overwrite the account's history. */
export const userHabitId = (habitId: string, startedOn: CalendarDate): string =>
  deriveId('userHabit', habitId, startedOn);
