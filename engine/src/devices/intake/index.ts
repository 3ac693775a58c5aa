import { deriveId, type Moment } from '@abt/core';
import type { Context } from '../../context';
import type { Transaction } from '../../writes/commit';
import { updatePairing } from '../pairings';
import { findPairing } from '../queries';
import type { Pairing } from '../tables';
import type { QueuedEvent, RecordReport, TransferEvent } from './events';
import { createRecordIntake } from './records';
import { createTimelessIds } from './timelessIds';
import { saveDay, saveNight, saveStepCounter } from './tracked';
import { warnOfUnsavedReadings } from './unsavedWarnings';

/** Saves what one device reports, each report in a commit of its own. */
export function createIntake(context: Context, { bleId, driver }: Pairing) {
  const { commit, time } = context;
  const timelessIds = createTimelessIds();
  const records = createRecordIntake(time.timeZone);
  const unsaved: QueuedEvent[] = [];

  async function apply(tx: Transaction, { event, arrived }: QueuedEvent): Promise<void> {
    const pairing = await findPairing(tx.db, bleId);
    if (!pairing) return;
    const update = (changes: Partial<Pairing>) => updatePairing(tx, bleId, changes);
    switch (event.type) {
      case 'connected':
        records.begin(pairing);
        // A trial write. A full disk must show before a device hands over what it sends only once.
        return update({ bleId });
      case 'clock':
        return records.checkClock(tx, pairing, { shown: event.shown, moment: arrived });
      case 'record':
        return records.add(tx, pairing, event, arrived);
      case 'composition':
        return records.addComposition(tx, event.composition);
      case 'day':
        return saveDay(tx, pairing, event.day);
      case 'stepCounter':
        return saveStepCounter(tx, pairing, event.steps, arrived);
      case 'night':
        return saveNight(tx, pairing, event.night, time.timeZone());
      case 'battery':
        return update({ batteryPct: event.batteryPct ?? pairing.batteryPct });
      case 'registered':
        return update({ slot: event.consent.slot, consentCode: event.consent.code });
      case 'remember':
        return update({ memory: { ...pairing.memory, ...event.memory } });
      case 'caughtUp':
        await records.finish(tx);
        return update({ lastSyncAt: arrived.at });
    }
  }

  /** Rejects if a commit fails. What is unsaved then waits in memory for the next call. */
  async function flush() {
    for (const { event, arrived } of [...unsaved]) {
      await commit((tx) => apply(tx, { event, arrived }));
      unsaved.shift();
    }
  }

  function deriveRecordId({ reading, identity }: RecordReport, arrived: Moment) {
    const idOfBytes = deriveId(driver, ...identity);
    return reading?.takenAt === null ? timelessIds.next(idOfBytes, arrived.at) : idOfBytes;
  }

  function addEvent(event: TransferEvent) {
    const arrived = time.moment();
    if (event.type === 'connected') timelessIds.beginTransfer();
    unsaved.push({
      event: event.type === 'record' ? { ...event, id: deriveRecordId(event, arrived) } : event,
      arrived,
    });
  }

  return {
    add: addEvent,
    flush,
    warnOfUnsavedReadings: () => warnOfUnsavedReadings(context, bleId, unsaved),
    hasJustHeld: records.hasJustHeld,
    hasUnsaved: () => unsaved.length > 0,
  };
}
