import { deriveId, type CalendarDate, type DateRange, type Source } from '@abt/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { heartRateDays } from '../heart/tables';
import type { Page } from '../store/page';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { heartRateChart, heartRatePage, type HeartRateRange } from './queries';

export type { HeartRateRange };

export const heartRateDayId = (date: CalendarDate, source: Source) =>
  deriveId('heartRateDay', date, source);

async function ofSameDate(tx: Transaction, id: string) {
  const { date } = await requireRecord(tx, 'heartRateDay', id);
  return tx.db.select().from(heartRateDays).where(eq(heartRateDays.date, date));
}

export function createHeartRate({ db, commit }: Context) {
  return {
    chart: (range: DateRange) => heartRateChart(db, range),
    entries: (page: Page) => heartRatePage(db, page),

    /** A correction is a typed row of its own, which outranks whatever the store reports later. */
    correct: (date: CalendarDate, range: HeartRateRange) =>
      commit((tx) =>
        saveRecords(tx, 'heartRateDay', [
          { ...range, id: heartRateDayId(date, 'manual'), source: 'manual', deviceId: null, date },
        ]),
      ),
    remove: (id: string) => deleteWithUndo(commit, 'heartRateDay', id, ofSameDate),
  };
}
