import { BODY_LIMITS, isInLimits, KG_PER_LB, NO_COMPOSITION } from '@abt/core';
import { hasBit, readFields, type FieldReader } from './fields';
import type { ScaleReading } from './reading';

function readV1(read: FieldReader) {
  const flags = read.u8();
  return {
    isInPounds: hasBit(flags, 0),
    isSettled: hasBit(flags, 5),
    isVacated: hasBit(flags, 7),
    rawWeight: read.u16(),
    takenAt: read.dateTime(),
  };
}

function readV2(read: FieldReader) {
  const flags = read.u16();
  const takenAt = read.dateTime();
  read.u16(); // Impedance. Composition estimated from it is too far off to show.
  return {
    isInPounds: hasBit(flags, 0),
    isSettled: hasBit(flags, 13),
    isVacated: hasBit(flags, 15),
    rawWeight: read.u16(),
    takenAt,
  };
}

export const MI_LAYOUTS = { v1: { length: 10, read: readV1 }, v2: { length: 13, read: readV2 } };
export type MiScaleVersion = keyof typeof MI_LAYOUTS;

/**
 * The finished weighings in a packet; history brings up to two in one. A live frame from a vacated
 * scale only repeats the last weight.
 */
export function decodeMiScale(
  version: MiScaleVersion,
  channel: 'live' | 'history',
  bytes: Uint8Array,
): ScaleReading[] {
  const { length, read } = MI_LAYOUTS[version];
  if (bytes.length % length !== 0) return [];
  const frames = Array.from({ length: bytes.length / length }, (_, index) =>
    readFields(bytes.subarray(index * length), read),
  );
  return frames.flatMap((frame) => {
    if (!frame?.isSettled || (frame.isVacated && channel === 'live')) return [];
    const weightKg = frame.isInPounds ? (frame.rawWeight / 100) * KG_PER_LB : frame.rawWeight / 200;
    return isInLimits(weightKg, BODY_LIMITS.weightKg)
      ? { ...NO_COMPOSITION, userId: null, takenAt: frame.takenAt, weightKg }
      : [];
  });
}
