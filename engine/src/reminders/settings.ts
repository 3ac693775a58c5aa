import { instantSchema, timeOfDaySchema } from '@abt/core';
import { z } from 'zod';
import { localValue } from '../store/localValue';

// Reminders belong to the phone that they were set on, or every phone of an account would chime.

/** By the id of the user's habit. */
export const habitReminderTimes = localValue(
  'reminders.habitTimes',
  z.record(z.string(), timeOfDaySchema.nullable()),
  {},
);

export const remindsOfSittings = localValue('reminders.sittings', z.boolean(), true);

export const COUNTDOWNS = ['alarmTest', 'measureAgain'] as const;
export type Countdown = (typeof COUNTDOWNS)[number];

/** When each ends. Starting one again replaces it. */
export const countdowns = localValue(
  'reminders.countdowns',
  z.partialRecord(z.enum(COUNTDOWNS), instantSchema),
  {},
);
