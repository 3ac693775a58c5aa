import {
  isClockWrong,
  MINUTE_MS,
  momentOfStamp,
  type ClockCheck,
  type Moment,
  type WallClock,
} from '@abt/core';
import type { Transaction } from '../../writes/commit';
import { findRecords } from '../../store/records';
import type { Composition } from '../decoders/reading';
import { holdOrRelease, kindOf, revertRelease } from '../held';
import { updatePairing } from '../pairings';
import { findHeldReading } from '../queries';
import type { HeldReading, Pairing } from '../tables';
import type { IdentifiedRecord } from './events';
import { addComposition, isLikelyUsersWeight, saveReading } from './readings';

/** An undated reading, with the wrong time that its device gave it. */
interface Guess {
  held: HeldReading;
  stamp: WallClock | null;
}

/** A later record can lie further ahead, on the device's own clock, than time has passed since. */
const wasNotNewest = (guess: Guess, stamp: WallClock | null, arrived: Moment) =>
  guess.stamp !== null &&
  stamp !== null &&
  stamp - guess.stamp > arrived.at - guess.held.record.takenAt + 5 * MINUTE_MS;

async function withdrawDate(tx: Transaction, { held }: Guess) {
  const stillHeld = await findHeldReading(tx.db, held.id);
  if (stillHeld) return holdOrRelease(tx, { ...stillHeld, isUndated: true });
  const [record] = await findRecords(tx, kindOf(held.record), [held.id]);
  if (!record || !(await revertRelease(tx, record))) return;
  await holdOrRelease(tx, { ...held, record, isUnclaimed: false });
}

/** Dates and stores the records of one cuff or scale, which depends on those around them. */
export function createRecordIntake(timeZone: () => string) {
  const newTransfer = (wrongClock: ClockCheck | null) => ({
    wrongClocks: wrongClock ? [wrongClock] : [],
    wasClockRead: false,
    lastId: null as string | null,
    newestUndated: null as Guess | null,
    heldIds: new Set<string>(),
  });
  let transfer = newTransfer(null);
  /** A transfer that broke off looks like one that ended, so this may prove wrong. */
  let datedByArrival: Guess | null = null;

  return {
    hasJustHeld: (id: string) => transfer.heldIds.has(id),

    begin({ correctedClock }: Pairing) {
      transfer = newTransfer(correctedClock);
    },

    async checkClock(tx: Transaction, { bleId }: Pairing, check: ClockCheck) {
      transfer.wasClockRead = true;
      if (!isClockWrong(check)) return;
      await updatePairing(tx, bleId, { correctedClock: check });
      transfer.wrongClocks.unshift(check);
    },

    async add(
      tx: Transaction,
      pairing: Pairing,
      { id, reading }: IdentifiedRecord,
      arrived: Moment,
    ) {
      transfer.lastId = transfer.newestUndated = null;
      if (!reading) return;
      const stamp = reading.takenAt;
      const phone = { now: arrived, timeZone: timeZone() };
      const taken = stamp === null ? null : momentOfStamp(stamp, transfer.wrongClocks, phone);
      const held = await saveReading(tx, pairing, { id, reading, arrived, taken });

      transfer.lastId = id;
      if (held) transfer.heldIds.add(id);
      // Where the clock can be read, a stamp that does not fit it is not from just now.
      if (!held?.isUndated || (stamp !== null && transfer.wasClockRead)) return;
      transfer.newestUndated = { held, stamp };
      if (datedByArrival && wasNotNewest(datedByArrival, stamp, arrived)) {
        await withdrawDate(tx, datedByArrival);
      }
      datedByArrival = null;
    },

    async addComposition(tx: Transaction, composition: Composition) {
      if (transfer.lastId !== null) await addComposition(tx, transfer.lastId, composition);
    },

    /** The last record is what woke the device, and its weight may vouch for those before it. */
    async finish(tx: Transaction) {
      const { newestUndated, heldIds } = transfer;
      const newest = newestUndated && (await findHeldReading(tx.db, newestUndated.held.id));
      if (newest?.isUndated) {
        await holdOrRelease(tx, { ...newest, isUndated: false });
        datedByArrival = newestUndated;
      }
      for (const id of [...heldIds].reverse()) {
        const held = await findHeldReading(tx.db, id);
        if (held?.slot !== null || !('weightKg' in held.record)) continue;
        if (await isLikelyUsersWeight(tx, held.record)) {
          await holdOrRelease(tx, { ...held, isUnclaimed: false });
        }
      }
    },
  };
}
