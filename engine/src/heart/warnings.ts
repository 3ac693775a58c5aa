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
  /** The flags are those of a held reading. */
  reading: PressureReading & { isUndated?: boolean; isUnclaimed?: boolean };
  reason: CriticalReason;
  readingIds: string[];
}

/** By reading id. They live in memory while their readings cannot be committed. */
export type UnsavedWarnings = Map<string, { reading: Warning['reading']; isDismissed: boolean }>;

export async function queueWarnings(tx: Transaction, readings: readonly PressureReading[]) {
  const rows = readings
    .filter((reading) => raisesWarning(reading, tx.now))
    .map(({ id }) => ({ readingId: id }));
  for (const chunk of chunked(rows, 1000)) {
    await tx.db.insert(pendingWarnings).values(chunk).onConflictDoNothing();
    tx.touchLocal(WARNING_QUEUED);
  }
}

/** Includes held readings, which warn before they are dated or claimed. */
async function loadQueuedReadings(db: Db): Promise<Warning['reading'][]> {
  const pending = db.select().from(pendingWarnings);
  const ids = new Set((await pending).map(({ readingId }) => readingId));
  if (ids.size === 0) return [];
  const stored = await db
    .select()
    .from(pressureReadings)
    .where(inArray(pressureReadings.id, pending));
  const held = (await heldPressureReadings(db)).filter(({ id }) => ids.has(id));
  return [...stored, ...held];
}

/** About the newest very high pressure, or failing that the newest critical pulse. */
export async function pendingWarning(
  db: Db,
  unsavedWarnings: UnsavedWarnings,
): Promise<Warning | null> {
  const unsaved = [...unsavedWarnings.values()]
    .filter(({ isDismissed }) => !isDismissed)
    .map(({ reading }) => reading);
  // A reading that is committed during this query is in both lists.
  const saved = (await loadQueuedReadings(db)).filter(
    ({ id }) => !unsaved.some((reading) => reading.id === id),
  );
  const readings = sorted(
    [...saved, ...unsaved].filter(criticalReason),
    (a, b) => b.takenAt - a.takenAt,
  );
  const reading = readings.find((each) => criticalReason(each) === 'pressure') ?? readings[0];
  const reason = reading && criticalReason(reading);
  return reason ? { reading, reason, readingIds: readings.map(({ id }) => id) } : null;
}

/** Writes nothing if all of `readingIds` are unsaved, so that it then succeeds on a full disk. */
export async function dismissWarnings(
  tx: Transaction,
  unsavedWarnings: UnsavedWarnings,
  readingIds: string[],
) {
  for (const id of readingIds) {
    const unsavedWarning = unsavedWarnings.get(id);
    if (unsavedWarning) unsavedWarning.isDismissed = true;
  }
  const hasReadingId = inArray(pendingWarnings.readingId, readingIds);
  const savedRows = await tx.db.select().from(pendingWarnings).where(hasReadingId);
  if (savedRows.length > 0) await tx.db.delete(pendingWarnings).where(hasReadingId);
  tx.touchLocal('warningDismissed');
}
