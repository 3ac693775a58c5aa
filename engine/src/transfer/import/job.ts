import type { Instant, Units } from '@abt/core';
import type { Findings } from './findings';
import type { Ask, Question } from './questions';

/** What reading depends on besides the file. */
export interface Situation {
  now: Instant;
  timeZone: string;
  /** Null before onboarding. */
  units: Units | null;
  ask: Ask;
}

type InFile<Each> = Each extends unknown ? Omit<Each, 'file'> : never;

/** What a reader of one file works with. */
export interface Job extends Omit<Situation, 'ask'> {
  fileName: string;
  findings: Findings;
  ask: <const Asked extends InFile<Question>>(question: Asked) => Promise<Asked['options'][number]>;
}
