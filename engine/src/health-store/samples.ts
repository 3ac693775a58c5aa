import type { DateRange } from '@abt/core';
import type { Transaction } from '../writes/commit';
import { editSamples, samplesWithin, type SampleEdit } from './ledger';
import type { SampleType, StoreSample } from './port';
import { rebuildNights } from './records/nights';
import type { SampleChange } from './records/origin';
import { rebuildPressure, withPulses } from './records/pressure';
import { rebuildBodyFat, rebuildWeights } from './records/weighIns';
import { spanIn, surelyLost, type Run, type Write } from './run';

// Sleep, weight, body fat and pressure, which are read sample by sample.

interface Handling<Type extends SampleType> {
  /** Fetches what the store keeps elsewhere. */
  complete?: (
    run: Run,
    samples: readonly StoreSample<Type>[],
  ) => Promise<readonly StoreSample<Type>[]>;
  rebuild: (tx: Transaction, run: Run, change: SampleChange<Type>) => Promise<void>;
}

const HANDLING: { [Type in SampleType]: Handling<Type> } = {
  sleep: { rebuild: rebuildNights },
  weight: { rebuild: rebuildWeights },
  bodyFat: { rebuild: rebuildBodyFat },
  pressure: { complete: withPulses, rebuild: rebuildPressure },
};

export async function takeSamples<Type extends SampleType>(
  run: Run,
  type: Type,
  edit: SampleEdit<Type>,
): Promise<Write> {
  const { complete, rebuild } = HANDLING[type];
  const written = (await complete?.(run, edit.written)) ?? edit.written;
  return async (tx) => {
    const change = await editSamples(tx, type, { ...edit, written });
    if (change.outdated.length + change.fresh.length > 0) await rebuild(tx, run, change);
  };
}

export async function readSamples(run: Run, type: SampleType, range: DateRange): Promise<Write> {
  const span = spanIn(run, range);
  const written = await run.store.samples(type, span);
  const present = new Set(written.map(({ id }) => id));
  const missing = (await samplesWithin(run.db, type, span)).filter(({ id }) => !present.has(id));
  const deletedIds = (await surelyLost(run, type, missing)).map(({ id }) => id);
  return takeSamples(run, type, { written, deletedIds });
}

/** For pressure readings whose pulse was written, or allowed, only after them. */
export async function readLatePulses(run: Run, range: DateRange): Promise<Write> {
  const known = run.types.includes('pressure')
    ? await samplesWithin(run.db, 'pressure', spanIn(run, range))
    : [];
  const written = known.filter(({ pulse }) => pulse === undefined);
  return takeSamples(run, 'pressure', { written, deletedIds: [] });
}
