import { recordSchemas } from '@abt/core';
import { z } from 'zod';
import type { Db } from '../store/store';
import type { Transaction } from '../writes/commit';
import { holdOrRelease } from './held';
import { isFromOtherSlot, isKnown } from './intake/readings';
import { allHeldReadings, findPairing } from './queries';
import type { HeldReading } from './tables';

// Held readings do not sync, but go into backups: many devices send a reading only once.

export const heldReadingSchema = z
  .object({
    bleId: z.string(),
    slot: z.int().nullable(),
    record: z.union([recordSchemas.pressureReading, recordSchemas.bodyMeasurement]),
    isUndated: z.boolean(),
    isUnclaimed: z.boolean(),
  })
  .transform((held): HeldReading => ({ ...held, id: held.record.id }));

/** In the order of arrival, which restoring them in turn preserves. */
export const listHeldReadingsForBackup = async (db: Db) =>
  (await allHeldReadings(db)).map(({ id, ...held }) => held).reverse();

/** Skips readings that this phone holds or has decided on. Returns the number of restored ones. */
export async function restoreHeldReadings(tx: Transaction, heldReadings: readonly HeldReading[]) {
  let restoredCount = 0;
  for (const held of heldReadings) {
    if (await isKnown(tx, held.record)) continue;
    const pairing = await findPairing(tx.db, held.bleId);
    if (pairing && held.isUnclaimed && isFromOtherSlot(pairing, { userId: held.slot })) continue;
    await holdOrRelease(tx, held);
    restoredCount++;
  }
  return restoredCount;
}
