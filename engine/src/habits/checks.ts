import { canUndoCheck, dayKindOn, habitCheckId, type CalendarDate } from '@abt/core';
import { Refusal } from '../refusal';
import { findRecords } from '../store/records';
import type { Transaction } from '../writes/commit';
import { deleteRecords, saveRecords } from '../writes/edit';
import { beginPause, requireHabit } from './commands';

/** A date that is checked already keeps its check, with the day on which that was made. */
export async function checkHabit(tx: Transaction, habitId: string, dates: readonly CalendarDate[]) {
  const { startedOn } = await requireHabit(tx, habitId);
  if (dates.some((date) => date > tx.today)) throw new Refusal('inFuture');
  if (dates.some((date) => date < startedOn)) throw new Refusal('beforeAdoption');
  const checks = new Map(
    dates.map((date) => {
      const id = habitCheckId(habitId, date);
      return [id, { id, habitId, date, madeOn: tx.today }];
    }),
  );
  for (const { id } of await findRecords(tx, 'habitCheck', [...checks.keys()])) checks.delete(id);
  await saveRecords(tx, 'habitCheck', [...checks.values()]);
}

export async function uncheckHabit(tx: Transaction, habitId: string, date: CalendarDate) {
  const habit = await requireHabit(tx, habitId);
  const [check] = await findRecords(tx, 'habitCheck', [habitCheckId(habitId, date)]);
  if (!check) return;
  if (!canUndoCheck(check, tx.today)) throw new Refusal('checkIsFinal');
  await deleteRecords(tx, 'habitCheck', [check.id]);

  // The pause waited until tomorrow for this check. Without it, today would break the streak.
  if (habit.status === 'paused' && date === tx.today && dayKindOn(habit, date) === 'due') {
    await beginPause(tx, habit);
  }
}
