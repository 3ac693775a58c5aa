import {
  chunked,
  criticalReason,
  raisesWarning,
  sorted,
  type CriticalReason,
  type PressureReading,
} from '@abt/core';
import { inArray } from 'drizzle-orm';
import { heldPressureReadings } from '../devices/queries';
import type { Db } from '../store/store';
import type { Transaction } from '../writes/commit';
import { pendingWarnings, pressureReadings } from './tables';

/** Named in `Change.local` when a commit has queued a warning. */
export const WARNING_QUEUED = 'warningQueued';

/** One warning stands for all the critical readings that wait. */
export interface Warning {
  /** A cuff whose clock was never set leaves it undated. */
  reading: PressureReading & { isUndated?: boolean };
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

/** Newest first. A cuff's reading warns while it is still held back from the diary. */
async function waitingReadings(db: Db): Promise<Warning['reading'][]> {
  const pending = db.select().from(pendingWarnings);
  const ids = new Set((await pending).map(({ readingId }) => readingId));
  if (ids.size === 0) return [];
  const stored = await db
    .select()
    .from(pressureReadings)
    .where(inArray(pressureReadings.id, pending));
  const held = (await heldPressureReadings(db)).filter(({ id }) => ids.has(id));
  return sorted([...stored, ...held].filter(criticalReason), (a, b) => b.takenAt - a.takenAt);
}

/** About the newest very high pressure, or failing that the newest critical pulse. */
export async function pendingWarning(db: Db): Promise<Warning | null> {
  const readings = await waitingReadings(db);
  const reading = readings.find((each) => criticalReason(each) === 'pressure') ?? readings[0];
  const reason = reading && criticalReason(reading);
  return reason ? { reading, reason, readingIds: readings.map(({ id }) => id) } : null;
}

export async function dismissWarning(tx: Transaction, { readingIds }: Warning) {
  await tx.db.delete(pendingWarnings).where(inArray(pendingWarnings.readingId, readingIds));
  tx.touchLocal('warningDismissed');
}
