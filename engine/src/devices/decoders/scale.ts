import { BODY_LIMITS, KG_PER_LB, REPORTED_MUSCLE_LIMITS } from '@abt/core';
import { hasBit, ifWithin, readFields } from './fields';
import { knownUser, type ScaleReading, type Stamped } from './reading';

type Measure = 'weightKg' | 'fatPct' | 'musclePct' | 'muscleKg' | 'softLeanKg' | 'waterKg';

/** One indication. A weighing is a weight frame, one or two composition frames, or both. */
export interface ScaleFrame extends Stamped, Partial<Record<Measure, number | null>> {
  part: 'weight' | 'composition' | 'halfComposition';
}

const FAILED = 0xffff;
const PERCENT_STEP = 0.1;

/** Scales fill what they have not measured with zeros. */
const measured = (raw: number, step: number) => (raw === 0 || raw === FAILED ? null : raw * step);
const kgPerStep = (flags: number) => (hasBit(flags, 0) ? 0.01 * KG_PER_LB : 0.005);

/** Weight Measurement, 0x2A9D. */
export const decodeWeightFrame = (bytes: Uint8Array) =>
  readFields(bytes, (read): ScaleFrame => {
    const flags = read.u8();
    const weightKg = measured(read.u16(), kgPerStep(flags));
    const takenAt = hasBit(flags, 1) ? read.dateTime() : null;
    const userId = hasBit(flags, 2) ? knownUser(read.u8()) : null;
    if (hasBit(flags, 3)) read.take(4); // BMI and height.
    return { part: 'weight', weightKg, takenAt, userId };
  });

/** Body Composition Measurement, 0x2A9C. */
export const decodeCompositionFrame = (bytes: Uint8Array) =>
  readFields(bytes, (read): ScaleFrame => {
    const flags = read.u16();
    const field = (bit: number, step = kgPerStep(flags)) =>
      hasBit(flags, bit) ? measured(read.u16(), step) : null;
    const { basalKj, fatFreeKg, impedance, height, ...values } = {
      fatPct: measured(read.u16(), PERCENT_STEP),
      takenAt: hasBit(flags, 1) ? read.dateTime() : null,
      userId: hasBit(flags, 2) ? knownUser(read.u8()) : null,
      basalKj: field(3, 1),
      musclePct: field(4, PERCENT_STEP),
      muscleKg: field(5),
      fatFreeKg: field(6),
      softLeanKg: field(7),
      waterKg: field(8),
      impedance: field(9, 1),
      weightKg: field(10),
      height: field(11, 1),
    };
    return { part: hasBit(flags, 12) ? 'halfComposition' : 'composition', ...values };
  });

const valueIn = (frames: readonly ScaleFrame[], name: Measure | keyof Stamped) =>
  frames.reduce<number | null>((found, frame) => found ?? frame[name] ?? null, null);

/** Whether a frame belongs to the same weighing as the frames just before it. */
export function continuesWeighing(frames: readonly ScaleFrame[], frame: ScaleFrame): boolean {
  const agrees = (name: 'weightKg' | keyof Stamped, tolerance: number) => {
    const [known, given] = [valueIn(frames, name), valueIn([frame], name)];
    return known === null || given === null || Math.abs(known - given) <= tolerance;
  };
  const ofSamePart = frames.filter(({ part }) => part === frame.part);
  if (frames.length === 0 || ofSamePart.length >= (frame.part === 'halfComposition' ? 2 : 1)) {
    return false;
  }
  // Composition without a weight is the rest of an earlier weighing, never the start of this one.
  if (frame.part === 'weight' && valueIn(frames, 'weightKg') === null) return false;
  return agrees('weightKg', 0.1) && agrees('takenAt', 30_000) && agrees('userId', 0);
}

/** Null while the frames hold no possible weight. An impossible share leaves the rest standing. */
export function weighingOf(frames: readonly ScaleFrame[]): ScaleReading | null {
  const weightKg = ifWithin(valueIn(frames, 'weightKg'), BODY_LIMITS.weightKg);
  if (weightKg === null) return null;
  const fatPct = ifWithin(valueIn(frames, 'fatPct'), BODY_LIMITS.fatPct);
  // Without fat the scale had no contact with the feet, and its other fields mean nothing.
  const analysed = (name: Measure, derive = (value: number) => value) => {
    const value = valueIn(frames, name);
    return fatPct === null || value === null ? null : derive(value);
  };
  const share = (kg: number) => (kg / weightKg) * 100;
  const leanKg = weightKg * (1 - (fatPct ?? 0) / 100);
  const musclePct = analysed('musclePct') ?? analysed('muscleKg', share);
  const boneKg = analysed('softLeanKg', (softKg) => leanKg - softKg);
  return {
    takenAt: valueIn(frames, 'takenAt'),
    userId: valueIn(frames, 'userId'),
    weightKg,
    fatPct,
    musclePct: ifWithin(musclePct, REPORTED_MUSCLE_LIMITS),
    waterPct: ifWithin(analysed('waterKg', share), BODY_LIMITS.waterPct),
    boneKg: ifWithin(boneKg, BODY_LIMITS.boneKg),
  };
}
