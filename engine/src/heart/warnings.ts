import {
  chunked,
  criticalReason,
  raisesWarning,
  type CriticalReason,
  type PressureReading,
} from '@abt/core';
import { desc, inArray } from 'drizzle-orm';
import type { Db } from '../store/store';
import type { Transaction } from '../writes/commit';
import { pendingWarnings, pressureReadings } from './tables';

/** Named in `Change.local` when a commit has queued a warning. */
export const WARNING_QUEUED = 'warningQueued';

/** One warning stands for all the critical readings that wait. */
export interface Warning {
  reading: PressureReading;
  reason: CriticalReason;
  readingIds: string[];
}

export async function queueWarnings(tx: Transaction, readings: readonly PressureReading[]) {
  const rows = readings
    .filter((reading) => raisesWarning(reading, tx.now))
    .map(({ id }) => ({ readingId: id }));
  for (const chunk of chunked(rows, 1000)) {
    await tx.db.insert(pendingWarnings).values(chunk).onConflictDoNothing();
    tx.touchLocal(WARNING_QUEUED);
  }
}

/** About the newest very high pressure, or failing that the newest critical pulse. */
export async function pendingWarning(db: Db): Promise<Warning | null> {
  const readings = await db
    .select()
    .from(pressureReadings)
    .where(inArray(pressureReadings.id, db.select().from(pendingWarnings)))
    .orderBy(desc(pressureReadings.takenAt));
  const reading =
    readings.find((each) => criticalReason(each) === 'pressure') ?? readings.find(criticalReason);
  const reason = reading && criticalReason(reading);
  return reason ? { reading, reason, readingIds: readings.map(({ id }) => id) } : null;
}

export async function dismissWarning(tx: Transaction, { readingIds }: Warning) {
  await tx.db.delete(pendingWarnings).where(inArray(pendingWarnings.readingId, readingIds));
  tx.touchLocal('warningDismissed');
}
