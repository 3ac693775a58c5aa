import type { CalendarDate } from '@abt/core';
import type { DateOrder } from './spelling/dates';

export const COLUMN_CHOICES = [
  'weight',
  'steps',
  'systolic',
  'diastolic',
  'pulse',
  'pressure',
  'fat',
  'muscle',
  'water',
  'bone',
  'other',
] as const;

interface About<Topic, Option> {
  topic: Topic;
  file: string;
  line: number;
  /** What the file says there. */
  example: string;
  options: readonly Option[];
}

/** What a file leaves open. */
export type Question =
  | (About<'dateOrder', DateOrder> & { meanings: Partial<Record<DateOrder, CalendarDate>> })
  | About<'massUnit', 'kg' | 'lb' | 'st'>
  | (About<'column', (typeof COLUMN_CHOICES)[number]> & { column: string })
  | (About<'valueColumn', string> & { examples: string[] })
  | About<'stageUnit' | 'awakeUnit', 'h' | 'min'>
  | About<'stepRows', 'add' | 'largest'>
  | About<'spans', 'sleep' | 'other'>
  | (About<'person', string> & { rowCounts: number[] });

/** The option of the `person` question that takes every row. */
export const EVERYONE = '*';

/** Resolves with one of the question's options. */
export type Ask = (question: Question) => Promise<string>;
