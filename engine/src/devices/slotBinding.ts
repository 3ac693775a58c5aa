import { sorted } from '@abt/core';
import type { Commit } from '../writes/commit';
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

/** The most recently used slot comes first. Empty once `pairing.slot` is bound. */
export function listSlotOptions(pairing: Pairing, heldReadings: HeldReading[]): SlotOption[] {
  if (pairing.slot !== null) return [];
  const readings = filterUnclaimedWithSlot(heldReadings, pairing.bleId);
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
