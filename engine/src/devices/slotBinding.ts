import { sorted } from '@abt/core';
import { findRecords } from '../store/records';
import type { Connection } from '../store/store';
import type { Commit, Transaction } from '../writes/commit';
import type { Undo } from '../writes/edit';
import { holdOrRelease, isStoredOrDeleted, removeHeldReading, revertRelease } from './held';
import { updatePairing } from './pairings';
import { allHeldReadings } from './queries';
import type { HeldReading, Pairing } from './tables';

/** Makers number slots from 0 or from 1, so the user identifies a slot by its newest reading. */
export interface SlotOption {
  slot: number;
  newestReading: HeldReading;
  readingCount: number;
}

const filterUnclaimedWithSlot = (heldReadings: HeldReading[], bleId: string) =>
  heldReadings.filter(
    (held): held is HeldReading & { slot: number } =>
      held.bleId === bleId && held.isUnclaimed && held.slot !== null,
  );

/** Undated readings sort last, because their `takenAt` is only the arrival time. */
const compareNewestFirst = (a: HeldReading, b: HeldReading) =>
  Number(a.isUndated) - Number(b.isUndated) || b.record.takenAt - a.record.takenAt;

/** On a new phone the user's own readings are already stored, but their slot must be offered too. */
export async function rememberSlot(tx: Transaction, pairing: Pairing, id: string, slot: number) {
  const { bleId, memory } = pairing;
  if (pairing.slot !== null || memory.slotsByRecordId?.[id] === slot) return;
  const slotsByRecordId = { ...memory.slotsByRecordId, [id]: slot };
  await updatePairing(tx, bleId, { memory: { ...memory, slotsByRecordId } });
}

async function listStoredWithSlot(connection: Connection, { bleId, memory }: Pairing) {
  const { slotsByRecordId = {} } = memory;
  const ids = Object.keys(slotsByRecordId);
  const records = [
    ...(await findRecords(connection, 'pressureReading', ids)),
    ...(await findRecords(connection, 'bodyMeasurement', ids)),
  ];
  return records.flatMap((record) => {
    const slot = slotsByRecordId[record.id];
    if (slot === undefined) return [];
    return { id: record.id, bleId, slot, record, isUndated: false, isUnclaimed: false };
  });
}

/** The most recently used slot comes first. Empty once `pairing.slot` is bound. */
export async function listSlotOptions(
  connection: Connection,
  pairing: Pairing,
  heldReadings: HeldReading[],
): Promise<SlotOption[]> {
  if (pairing.slot !== null) return [];
  const stored = await listStoredWithSlot(connection, pairing);
  const storedIds = new Set(stored.map(({ id }) => id));
  const unclaimed = filterUnclaimedWithSlot(heldReadings, pairing.bleId);
  const readings = [...stored, ...unclaimed.filter(({ id }) => !storedIds.has(id))];
  const optionsBySlot = new Map<number, SlotOption>();
  for (const held of sorted(readings, compareNewestFirst)) {
    const option = optionsBySlot.get(held.slot);
    if (option) option.readingCount++;
    else optionsBySlot.set(held.slot, { slot: held.slot, newestReading: held, readingCount: 1 });
  }
  return [...optionsBySlot.values()];
}

/**
 * Claims the held readings of `slot` and deletes those of the other slots. These are not marked
 * as declined, so a device that repeats its memory delivers them again if the binding is reset.
 */
export async function bindSlot(commit: Commit, bleId: string, slot: number): Promise<Undo> {
  // Excludes the records that a sync delivered while they were held: undo must keep those.
  const newRecords: HeldReading['record'][] = [];
  const previouslyHeld = await commit(async (tx) => {
    const readings = filterUnclaimedWithSlot(await allHeldReadings(tx.db), bleId);
    await updatePairing(tx, bleId, { slot });
    for (const held of readings) {
      if (held.slot === slot) {
        if (!(await isStoredOrDeleted(tx, held.record))) newRecords.push(held.record);
        await holdOrRelease(tx, { ...held, isUnclaimed: false });
      } else {
        await removeHeldReading(tx, held.id);
      }
    }
    return readings.toReversed();
  });
  return () =>
    commit(async (tx) => {
      await updatePairing(tx, bleId, { slot: null });
      for (const record of newRecords) await revertRelease(tx, record);
      for (const held of previouslyHeld) await holdOrRelease(tx, held);
    });
}
