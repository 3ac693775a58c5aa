import type { BodyMeasurement, CompositionMeasure, PressureReading, WallClock } from '@abt/core';

export interface Stamped {
  /** By the device's own clock, which may be wrong. */
  takenAt: WallClock | null;
  /** The user slot, as the device numbers it. */
  userId: number | null;
}

export type Composition = Pick<BodyMeasurement, CompositionMeasure>;
export type ScaleReading = Stamped & Composition & { weightKg: number };
export type CuffReading = Stamped &
  Pick<PressureReading, 'systolic' | 'diastolic' | 'pulse' | 'irregularPulse'>;

const UNKNOWN_USER = 0xff;

export const knownUser = (userId: number) => (userId === UNKNOWN_USER ? null : userId);
