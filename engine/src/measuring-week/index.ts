import {
  DAY_PARTS,
  deriveId,
  sittingAt,
  suitsSitting,
  type CalendarDate,
  type MeasuringWeek,
  type SittingTimes,
} from '@abt/core';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Transaction } from '../writes/commit';
import { deleteRecords, deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { allWeeks, findWeek, latestWeek } from './queries';

async function saveWithTimes(tx: Transaction, week: MeasuringWeek) {
  if (!DAY_PARTS.every((part) => suitsSitting(part, week[`${part}Time`]))) {
    throw new Refusal('sittingTime');
  }
  await saveRecords(tx, 'measuringWeek', [week]);
  return week;
}

export function createMeasuringWeek({ db, commit, time }: Context) {
  return {
    latest: () => latestWeek(db, time.moment()),
    find: (id: string) => findWeek(db, id, time.moment()),
    /** All but the latest, newest first. */
    earlier: async () => (await allWeeks(db, time.moment())).slice(1),

    start: (plan: SittingTimes & { startDate: CalendarDate }) =>
      commit(async (tx) => {
        if ((await latestWeek(tx.db, time.moment()))?.next) throw new Refusal('weekRunning');
        const id = deriveId('measuringWeek', plan.startDate);
        return saveWithTimes(tx, { ...plan, id, stoppedOn: null });
      }),

    setTimes: (id: string, times: SittingTimes) =>
      commit(async (tx) =>
        saveWithTimes(tx, { ...(await requireRecord(tx, 'measuringWeek', id)), ...times }),
      ),

    /** A week that is stopped before its first day leaves nothing behind. */
    stop: (id: string) =>
      commit(async (tx) => {
        const week = await requireRecord(tx, 'measuringWeek', id);
        const stoppedOn = sittingAt(time.moment()).date;
        if (stoppedOn < week.startDate) await deleteRecords(tx, 'measuringWeek', [id]);
        else await saveRecords(tx, 'measuringWeek', [{ ...week, stoppedOn }]);
      }),

    /** Its readings stay in the diary. */
    remove: (id: string) => deleteWithUndo(commit, 'measuringWeek', id),
  };
}
