import type { CalendarDate } from '@abt/core';
import { gte } from 'drizzle-orm';
import type { Context } from '../context';
import { replaceRows } from '../store/rows';
import { countStreaks, findFirstInvalidDate, type HabitProgress } from './streaks';
import { streakCheckpoints } from './tables';

/** A call of `countStreaks` that is running, or whose checkpoints are not saved yet. */
interface PendingCount {
  today: CalendarDate;
  result: ReturnType<typeof countStreaks>;
  /** For each commit since the count began, the first date that it invalidated. */
  invalidDates: CalendarDate[];
}

/**
 * Returns the function that lists the adopted habits with their streaks, and maintains the
 * checkpoints. Concurrent callers share one count unless a commit lies between them.
 */
export function createProgressReader({ db, time, commit, beforeCommit, spawn }: Context) {
  const pendingCounts = new Set<PendingCount>();

  beforeCommit(async (tx, change) => {
    const invalidDate = findFirstInvalidDate(change);
    if (invalidDate === null) return;
    for (const count of pendingCounts) count.invalidDates.push(invalidDate);
    await tx.db.delete(streakCheckpoints).where(gte(streakCheckpoints.date, invalidDate));
  });

  async function saveCheckpoints({ result, invalidDates }: PendingCount) {
    const [outcome] = await Promise.allSettled([result]);
    // The count's callers handle its rejection.
    if (outcome.status === 'rejected' || outcome.value.passed.length === 0) return;
    await commit(({ sql }) => {
      const validCheckpoints = outcome.value.passed.filter(({ date }) =>
        invalidDates.every((invalidDate) => date < invalidDate),
      );
      return replaceRows(sql, streakCheckpoints, validCheckpoints);
    });
  }

  function startCount(today: CalendarDate): PendingCount {
    const count = { today, result: countStreaks(db, today), invalidDates: [] };
    pendingCounts.add(count);
    spawn(saveCheckpoints(count).finally(() => pendingCounts.delete(count)));
    return count;
  }

  return async function listProgress(): Promise<HabitProgress[]> {
    const today = time.today();
    const currentCount = [...pendingCounts].find(
      (count) => count.today === today && count.invalidDates.length === 0,
    );
    const { habits } = await (currentCount ?? startCount(today)).result;
    return habits;
  };
}
