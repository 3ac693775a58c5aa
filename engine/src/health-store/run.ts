import {
  addDays,
  localDate,
  momentAt,
  momentOn,
  type CalendarDate,
  type DateRange,
  type Instant,
  type Moment,
  type Span,
} from '@abt/core';
import type { Db } from '../store/store';
import type { Commit, Transaction } from '../writes/commit';
import type { HealthStore, HealthType } from './port';

/** What the steps of one import share. */
export interface Run {
  store: HealthStore;
  db: Db;
  /** Throws once the run has been called off. */
  commit: Commit;
  types: readonly HealthType[];
  now: Instant;
  today: CalendarDate;
  timeZone: string;
}

/** Each step reads the store first and returns its write, so no transaction waits for the store. */
export type Write = (tx: Transaction) => Promise<unknown>;

export const momentIn = (run: Run, at: Instant, offsetMin: number | null = null): Moment =>
  offsetMin === null ? momentAt(at, run.timeZone) : { at, offsetMin };

export const dateIn = (run: Run, at: Instant, offsetMin: number | null = null): CalendarDate =>
  localDate(momentIn(run, at, offsetMin));

export const spanIn = ({ timeZone }: Run, { from, to }: DateRange): Span => ({
  start: momentOn(from, '00:00', timeZone).at,
  end: momentOn(addDays(to, 1), '00:00', timeZone).at,
});

/**
 * Of the things that the store no longer returns, those that it has really lost. A refused or
 * limited read is empty too, so only what lies after a record that it still shows counts as lost.
 */
export async function surelyLost<T extends { start: Instant }>(
  { store }: Run,
  type: HealthType,
  missing: readonly T[],
): Promise<T[]> {
  if (missing.length === 0) return [];
  const earliest = await store.earliest(type);
  return missing.filter(({ start }) => earliest !== null && start >= earliest);
}
