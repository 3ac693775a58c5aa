import { getRecordSchema, isFamiliarWeight } from '@abt/core';
import { eq } from 'drizzle-orm';
import { refuseFuture } from '../readings/commands';
import { Refusal } from '../refusal';
import { loadVersions } from '../store/records';
import type { Commit, Transaction } from '../writes/commit';
import type { Undo } from '../writes/edit';
import { createUndoableStamp, isUndoableBy } from '../writes/undoableStamp';
import { DEVICES_CHANGED, updatePairing } from './pairings';
import { allHeldReadings, findHeldReading, findPairing } from './queries';
import { declinedReadings, heldReadings, type HeldReading } from './tables';

export const kindOf = (reading: { systolic: number } | { weightKg: number }) =>
  'systolic' in reading ? 'pressureReading' : 'bodyMeasurement';

export async function removeHeldReading(tx: Transaction, id: string) {
  await tx.db.delete(heldReadings).where(eq(heldReadings.id, id));
  tx.touchLocal(DEVICES_CHANGED);
}

export async function isStoredOrDeleted(tx: Transaction, record: HeldReading['record']) {
  const versions = await loadVersions(tx, kindOf(record), [record.id]);
  return versions.live.has(record.id) || versions.isDeletedByUser(record.id);
}

async function storeReleasedRecord(tx: Transaction, record: HeldReading['record']) {
  if (await isStoredOrDeleted(tx, record)) return;
  const kind = kindOf(record);
  const versions = await loadVersions(tx, kind, [record.id]);
  const stamp = createUndoableStamp(tx, versions.stampOf(record.id));
  await versions.put([{ ...getRecordSchema(kind).parse(record), ...stamp, dirty: true }]);
}

/**
 * Deletes `record` if it is still the version that this phone released, and returns whether it did.
 * Unlike a user's deletion, this lets `record` be released again.
 */
export async function revertRelease(tx: Transaction, record: HeldReading['record']) {
  const { id } = record;
  const versions = await loadVersions(tx, kindOf(record), [id]);
  const stored = versions.live.get(id);
  if (!stored || !isUndoableBy(tx.writerId, stored)) return false;
  await versions.bury([{ id, ...createUndoableStamp(tx, stored), dirty: true }]);
  return true;
}

/** Holds a reading while a doubt remains. Then it becomes a record, without warning once more. */
export async function holdOrRelease(tx: Transaction, held: HeldReading) {
  if (held.isUndated || held.isUnclaimed) {
    await tx.db
      .insert(heldReadings)
      .values(held)
      .onConflictDoUpdate({ target: heldReadings.id, set: held });
    tx.touchLocal(DEVICES_CHANGED);
  } else {
    await removeHeldReading(tx, held.id);
    await storeReleasedRecord(tx, held.record);
  }
}

async function requireHeld(tx: Transaction, id: string) {
  const held = await findHeldReading(tx.db, id);
  if (!held) throw new Refusal('gone');
  return held;
}

function isSamePerson({ slot, record }: HeldReading, other: HeldReading) {
  if (slot !== null || other.slot !== null) return slot === other.slot;
  return 'weightKg' in record && 'weightKg' in other.record
    ? isFamiliarWeight(other.record.weightKg, [record.weightKg])
    : record.id === other.id;
}

/** "Mine" also settles the rest from that device: the same slot, or much the same weight. */
export async function claimReading(tx: Transaction, id: string) {
  const claimed = await requireHeld(tx, id);
  const { bleId, slot } = claimed;
  const isUnbound = (await findPairing(tx.db, bleId))?.slot === null;
  if (isUnbound) await updatePairing(tx, bleId, { slot });
  for (const other of await allHeldReadings(tx.db)) {
    if (other.bleId !== bleId || !other.isUnclaimed) continue;
    if (isSamePerson(claimed, other)) await holdOrRelease(tx, { ...other, isUnclaimed: false });
  }
}

export async function dateReading(
  tx: Transaction,
  id: string,
  when: { takenAt: number; offsetMin: number },
) {
  refuseFuture(tx, when.takenAt);
  const held = await requireHeld(tx, id);
  await holdOrRelease(tx, { ...held, record: { ...held.record, ...when }, isUndated: false });
}

export async function declineReadings(commit: Commit, ids: readonly string[]): Promise<Undo> {
  const declined = await commit(async (tx) => {
    const wanted = new Set(ids);
    const readings = (await allHeldReadings(tx.db)).filter(({ id }) => wanted.has(id));
    for (const { id } of readings) {
      await removeHeldReading(tx, id);
      await tx.db.insert(declinedReadings).values({ id });
    }
    return readings.toReversed();
  });
  return () =>
    commit(async (tx) => {
      for (const held of declined) {
        await tx.db.delete(declinedReadings).where(eq(declinedReadings.id, held.id));
        await holdOrRelease(tx, held);
      }
    });
}
