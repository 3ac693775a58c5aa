import { isInLimits, MEASURED_PRESSURE_LIMITS, sorted } from '@abt/core';
import { findRecords } from '../../store/records';
import type { Transaction } from '../../writes/commit';
import { restate } from '../../writes/restate';
import type { StorePulse, StoreSample } from '../port';
import type { Run } from '../run';
import { readingOf, recordIdOf, withdrawnIdsOf, type SampleChange } from './origin';

/** A cuff's app stamps pulse and pressure alike. Anything further apart may be from a run. */
const SAME_MEASUREMENT_MS = 1000;

/** Adds the heart rate that the same app wrote at the same moment. */
export async function withPulses(run: Run, samples: readonly StoreSample<'pressure'>[]) {
  if (samples.length === 0 || !run.types.includes('heartRate')) return samples;
  const pulses = await run.store.pulses(
    samples.map(({ start, writer }) => ({
      start: start - SAME_MEASUREMENT_MS,
      end: start + SAME_MEASUREMENT_MS,
      writer,
    })),
  );
  return samples.map((sample) => {
    const distance = ({ at }: StorePulse) => Math.abs(at - sample.start);
    const belongs = (pulse: StorePulse) =>
      distance(pulse) < SAME_MEASUREMENT_MS &&
      pulse.writer === sample.writer &&
      isInLimits(pulse.bpm, MEASURED_PRESSURE_LIMITS.pulse);
    const [nearest] = sorted(pulses.filter(belongs), (a, b) => distance(a) - distance(b));
    return nearest ? { ...sample, pulse: Math.round(nearest.bpm) } : sample;
  });
}

export async function buildPressureDrafts(
  tx: Transaction,
  run: Run,
  samples: readonly StoreSample<'pressure'>[],
) {
  const records = await findRecords(tx, 'pressureReading', samples.map(recordIdOf));
  const stored = new Map(records.map((record) => [record.id, record]));
  return samples.map((sample) => {
    const reading = readingOf(run, sample);
    return {
      ...reading,
      systolic: Math.round(sample.systolic),
      diastolic: Math.round(sample.diastolic),
      pulse: sample.pulse ?? stored.get(reading.id)?.pulse ?? null,
      irregularPulse: false,
    };
  });
}

export async function rebuildPressure(tx: Transaction, run: Run, change: SampleChange<'pressure'>) {
  const drafts = await buildPressureDrafts(tx, run, change.fresh);
  await restate(tx, 'pressureReading', { drafts, withdrawnIds: withdrawnIdsOf(change) });
}
