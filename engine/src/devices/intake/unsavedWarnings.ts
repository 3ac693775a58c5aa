import { isClockWrong, momentOfStamp, raisesWarning } from '@abt/core';
import type { Context } from '../../context';
import { queueUnsavedWarnings } from '../../heart/unsavedWarnings';
import { findPairing } from '../queries';
import type { QueuedEvent } from './events';
import { buildRecord, isFromOtherSlot, isKnown } from './readings';

/** Warns of the critical readings in `unsavedEvents`. It only reads, so it works on a full disk. */
export const warnOfUnsavedReadings = (
  { commit, time, unsavedWarnings }: Context,
  bleId: string,
  unsavedEvents: readonly QueuedEvent[],
) =>
  commit(async (tx) => {
    const pairing = await findPairing(tx.db, bleId);
    if (!pairing) return;
    const wrongClocks = pairing.correctedClock ? [pairing.correctedClock] : [];

    for (const { event, arrived } of unsavedEvents) {
      if (event.type === 'clock') {
        const clockCheck = { shown: event.shown, moment: arrived };
        if (isClockWrong(clockCheck)) wrongClocks.unshift(clockCheck);
      }
      if (event.type !== 'record' || !event.reading) continue;
      const { id, reading } = event;
      if (isFromOtherSlot(pairing, reading)) continue;

      const phoneTime = { now: arrived, timeZone: time.timeZone() };
      const taken =
        reading.takenAt === null ? null : momentOfStamp(reading.takenAt, wrongClocks, phoneTime);
      const record = buildRecord(pairing, { id, reading, arrived, taken });
      if ('systolic' in record && raisesWarning(record, tx.now) && !(await isKnown(tx, record))) {
        const flags = { isUndated: taken === null, isUnclaimed: reading.userId !== pairing.slot };
        await queueUnsavedWarnings(tx, unsavedWarnings, [{ ...record, ...flags }]);
      }
    }
  });
