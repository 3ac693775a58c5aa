import { isInLimits, PRESSURE_LIMITS, PRESSURE_NUMBERS, type PressureReading } from '@abt/core';
import type { Context } from '../context';
import { refuseFuture } from '../readings/commands';
import { Refusal } from '../refusal';
import type { Transaction } from '../writes/commit';
import { saveRecords } from '../writes/edit';
import { pressureDuplicates } from './queries';
import { queueUnsavedWarnings } from './unsavedWarnings';
import { queueWarnings } from './warnings';

interface TypedChange {
  reading: PressureReading;
  /** Absent for a new reading. */
  before?: PressureReading;
}

/** Refuses a changed number outside the typing limits. Returns whether any number changed. */
function checkTypedNumbers({ reading, before }: TypedChange): boolean {
  const typedNames = PRESSURE_NUMBERS.filter((name) => reading[name] !== before?.[name]);
  for (const name of typedNames) {
    const value = reading[name];
    if (value !== null && !isInLimits(value, PRESSURE_LIMITS[name])) {
      throw new Refusal('pressureLimits');
    }
  }
  return typedNames.length > 0;
}

/**
 * A critical number that a person types warns, also in an imported reading, and also if the commit
 * fails. A cuff's 270/130 can still be given a note, and does not warn again for it.
 */
export async function saveTypedReading(
  { commit, randomId, unsavedWarnings }: Context,
  buildChange: (tx: Transaction) => TypedChange | Promise<TypedChange>,
) {
  const warningCandidates: PressureReading[] = [];
  try {
    return await commit(async (tx) => {
      const change = await buildChange(tx);
      const { reading } = change;
      if (checkTypedNumbers(change)) warningCandidates.push({ ...reading, source: 'manual' });
      refuseFuture(tx, reading.takenAt);
      await saveRecords(tx, 'pressureReading', [reading]);
      await queueWarnings(tx, warningCandidates);
      return { ...reading, isHidden: await pressureDuplicates.isHidden(tx, reading.id) };
    });
  } catch (error) {
    // Each attempt gets its own id, so that its dismissal cannot silence a retry with other numbers.
    const attempts = warningCandidates.map((reading) => ({ ...reading, id: randomId() }));
    await commit((tx) => queueUnsavedWarnings(tx, unsavedWarnings, attempts));
    throw error;
  }
}
