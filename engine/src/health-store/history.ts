import { addDays, DAY_MS, daysBetween, lastDays, type CalendarDate } from '@abt/core';
import { DAYS_PER_STEP, HEALTH_STORE, moveCursor, type Cursor } from './cursors';
import { readDays } from './days';
import { isDailyType } from './port';
import { dateIn, type Run, type Write } from './run';
import { readSamples } from './samples';

// The pass through a type's history. It runs from today backwards, so Today fills first.

/** Some apps delete and rewrite all day, so a deletion does not start a new pass each time. */
const RECHECK_PAUSE_MS = 7 * DAY_MS;

/** About a year. A larger transaction would keep the screens from the database for too long. */
const MAX_STEPS_PER_COMMIT = 6;

const readBackTo = (cursor: Cursor, today: CalendarDate) => cursor.readBackTo ?? addDays(today, 1);

export const daysLeft = (cursor: Cursor, today: CalendarDate): number =>
  cursor.earliestDate === null
    ? 0
    : Math.max(0, daysBetween(cursor.earliestDate, readBackTo(cursor, today)));

/** From 0 to 1, by the type that lags most. Null when no history is left to read. */
export function historyProgress(cursors: readonly Cursor[], today: CalendarDate): number | null {
  const sharesLeft = cursors
    .filter((cursor) => daysLeft(cursor, today) > 0)
    .map((cursor) => daysLeft(cursor, today) / daysLeft({ ...cursor, readBackTo: null }, today));
  return sharesLeft.length === 0 ? null : 1 - Math.max(...sharesLeft);
}

export const isRecheckDue = (run: Run, cursor: Cursor, isAskedFor: boolean): boolean =>
  cursor.hasUndatedDeletion &&
  (isAskedFor || run.now - (cursor.passStartedAt ?? 0) >= RECHECK_PAUSE_MS);

/**
 * Finds out how far back the store goes. It does so on every import, because neither system says
 * when the user has allowed more history.
 */
export async function planHistory(run: Run, cursor: Cursor, { anew }: { anew: boolean }) {
  const earliest = await run.store.earliest(cursor.type);
  const earliestDate = earliest === null ? null : dateIn(run, earliest);
  const reachesFurther =
    earliestDate !== null && (cursor.earliestDate === null || earliestDate < cursor.earliestDate);
  const pass = (anew || reachesFurther) && {
    readBackTo: null,
    passStartedAt: run.now,
    hasUndatedDeletion: false,
  };
  if (!pass && earliestDate === cursor.earliestDate) return;
  await run.commit(async (tx) => {
    await moveCursor(tx, cursor.type, { token: cursor.token, earliestDate, ...pass });
    tx.touchLocal(HEALTH_STORE);
  });
}

/**
 * Each commit makes the screens and the streaks read again, so later commits hold several steps.
 * The first ones hold one, so that Today fills at once and a short run makes progress.
 */
export const getStepsPerCommit = (finishedStepCount: number): number =>
  Math.min(MAX_STEPS_PER_COMMIT, Math.max(1, Math.floor(finishedStepCount / 2)));

/** Reads the next `stepCount` steps. They are saved with the cursor, so an interruption skips none. */
export async function stepBack(run: Run, cursor: Cursor, stepCount: number): Promise<Write> {
  const { type } = cursor;
  const writes: Write[] = [];
  let position = cursor;
  while (writes.length < stepCount && daysLeft(position, run.today) > 0) {
    const range = lastDays(
      Math.min(DAYS_PER_STEP, daysLeft(position, run.today)),
      addDays(readBackTo(position, run.today), -1),
    );
    const write = await (isDailyType(type)
      ? readDays(run, type, range, range.from === cursor.earliestDate ? 'oldest' : 'history')
      : readSamples(run, type, range));
    writes.push(write);
    position = { ...position, readBackTo: range.from };
  }
  return async (tx) => {
    for (const write of writes) await write(tx);
    await moveCursor(tx, type, { readBackTo: position.readBackTo });
    tx.touchLocal(HEALTH_STORE);
  };
}
