import {
  addDays,
  ALL_TIME,
  COMPOSITION_MEASURES,
  FAMILIAR_WEIGHT_DAYS,
  isFamiliarWeight,
  localDate,
  MINUTE_MS,
  stampOfReport,
  takenMoment,
  type BodyMeasurement,
  type Moment,
} from '@abt/core';
import { firstWeightWithin, lastWeightWithin, weightsWithin } from '../../body/queries';
import { queueWarnings } from '../../heart/warnings';
import { loadVersions } from '../../store/records';
import type { Transaction } from '../../writes/commit';
import { ingest } from '../../writes/ingest';
import type { Composition, CuffReading, ScaleReading } from '../decoders/reading';
import { holdOrRelease, isStoredOrDeleted, kindOf } from '../held';
import { findHeldReading, wasDeclined } from '../queries';
import { rememberSlot } from '../slotBinding';
import type { HeldReading, Pairing } from '../tables';

/** With no weight to compare, one from the last minutes is that of whoever holds the phone. */
const JUST_NOW_MS = 10 * MINUTE_MS;

export async function isLikelyUsersWeight({ db, now }: Transaction, weighing: BodyMeasurement) {
  const date = localDate(takenMoment(weighing));
  const around = await weightsWithin(db, {
    from: addDays(date, -FAMILIAR_WEIGHT_DAYS),
    to: addDays(date, FAMILIAR_WEIGHT_DAYS),
  });
  const nearest =
    around[0] ??
    (await lastWeightWithin(db, { ...ALL_TIME, to: date })) ??
    (await firstWeightWithin(db, ALL_TIME));
  if (!nearest) return now - weighing.takenAt <= JUST_NOW_MS;
  const knownKg = [nearest, ...around].map(({ weightKg }) => weightKg);
  return isFamiliarWeight(weighing.weightKg, knownKg);
}

export async function isKnown(tx: Transaction, record: HeldReading['record']) {
  const { id } = record;
  if (await isStoredOrDeleted(tx, record)) return true;
  return Boolean(await findHeldReading(tx.db, id)) || wasDeclined(tx.db, id);
}

interface Arrival {
  id: string;
  reading: CuffReading | ScaleReading;
  arrived: Moment;
  /** Null if there is no telling. */
  taken: Moment | null;
}

export const isFromOtherSlot = ({ slot }: Pairing, { userId }: { userId: number | null }) =>
  userId !== null && slot !== null && userId !== slot;

export function buildRecord(
  { deviceId }: Pairing,
  { id, reading: { takenAt, userId, ...values }, arrived, taken }: Arrival,
) {
  const { at, offsetMin } = taken ?? arrived;
  const origin = { id, source: 'device', deviceId, edited: false } as const;
  return { ...origin, ...values, takenAt: at, offsetMin, note: null };
}

/** A reading from another phone's backup has that phone's `bleId` until its device repeats it. */
async function reassignHeldReading(tx: Transaction, id: string, bleId: string) {
  const held = await findHeldReading(tx.db, id);
  if (held && held.bleId !== bleId) await holdOrRelease(tx, { ...held, bleId });
}

/** Stores a reading, holds it or, if it is a repeat or another user's, drops it. */
export async function saveReading(
  tx: Transaction,
  pairing: Pairing,
  arrival: Arrival,
): Promise<HeldReading | undefined> {
  const { id, reading, taken } = arrival;
  if (isFromOtherSlot(pairing, reading)) return;
  const record = buildRecord(pairing, arrival);
  const { bleId, slot: usersSlot } = pairing;
  const slot = reading.userId;
  if (await isKnown(tx, record)) {
    await reassignHeldReading(tx, id, bleId);
    if (slot !== null) await rememberSlot(tx, pairing, id, slot);
    return;
  }

  const isUsers =
    slot === null && 'weightKg' in record
      ? await isLikelyUsersWeight(tx, record)
      : slot === usersSlot;
  if (isUsers && taken) {
    await ingest(tx, { [kindOf(record)]: [record] });
    return;
  }
  const held = { id, bleId, slot, record, isUndated: !taken, isUnclaimed: !isUsers };
  await holdOrRelease(tx, held);
  if ('systolic' in record) await queueWarnings(tx, [record]);
  return held;
}

export async function addComposition(tx: Transaction, id: string, composition: Composition) {
  if (composition.fatPct === null) return;
  const held = await findHeldReading(tx.db, id);
  if (held) return holdOrRelease(tx, { ...held, record: { ...held.record, ...composition } });

  const versions = await loadVersions(tx, 'bodyMeasurement', [id]);
  const stored = versions.live.get(id);
  const addsSomething = COMPOSITION_MEASURES.some(
    (measure) => stored?.[measure] === null && composition[measure] !== null,
  );
  if (!stored || stored.edited || !addsSomething) return;
  const stamp = { updatedAt: stampOfReport(stored), writerId: tx.writerId, dirty: true };
  await versions.put([{ ...stored, ...composition, ...stamp }]);
}
