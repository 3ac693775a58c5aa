import {
  BODY_LIMITS,
  COMPOSITION_MEASURES,
  deriveId,
  elapsedMin,
  isInLimits,
  MAX_SLEEP_MIN,
  NO_COMPOSITION,
  NOTE_MAX_LENGTH,
  PRESSURE_LIMITS,
  REPORTED_MUSCLE_LIMITS,
  roundToTenths,
  type BodyMeasurement,
  type CompositionMeasure,
  type PressureReading,
  type SleepSession,
} from '@abt/core';
import type { FileTime } from './fileTime';
import type { SkipReason } from './skipped';
import type { StageMinutes } from './sleepSamples';

// Each function turns what a file says into a record, or gives the reason why it makes none.

export const FROM_FILE = { source: 'file', deviceId: null } as const;

const COMPOSITION_LIMITS = {
  ...BODY_LIMITS,
  musclePct: REPORTED_MUSCLE_LIMITS,
  // Less than that is the litres or glasses that somebody drank.
  waterPct: { ...BODY_LIMITS.waterPct, min: 20 },
};

const readingAt = ({ at, offsetMin }: FileTime, note: string | null) => ({
  edited: false,
  ...FROM_FILE,
  takenAt: at,
  offsetMin,
  note: note?.replaceAll('\0', '').normalize().trim().slice(0, NOTE_MAX_LENGTH) || null,
});

export type Weighing = Pick<BodyMeasurement, 'weightKg' | 'note' | CompositionMeasure>;

export const weightAlone = (weightKg: number): Weighing => ({
  weightKg,
  ...NO_COMPOSITION,
  note: null,
});

/** An impossible share is left out, and the weight kept. */
export function weightDraft(time: FileTime, weighing: Weighing): BodyMeasurement | SkipReason {
  const { weightKg } = weighing;
  if (Number.isNaN(weightKg)) return 'unreadableNumber';
  if (!isInLimits(weightKg, BODY_LIMITS.weightKg)) return 'outOfRange';
  const id = deriveId('file', 'bodyMeasurement', time.written, roundToTenths(weightKg));
  const draft = { id, ...weighing, ...readingAt(time, weighing.note) };
  for (const measure of COMPOSITION_MEASURES) {
    if (!isInLimits(draft[measure] ?? NaN, COMPOSITION_LIMITS[measure])) draft[measure] = null;
  }
  return draft;
}

export type WrittenPressure = Record<'systolic' | 'diastolic' | 'pulse', number | null> &
  Pick<PressureReading, 'irregularPulse' | 'note'>;

/** `repeat` tells apart equal readings that a file gives for the same minute or day. */
export function pressureDraft(
  time: FileTime,
  written: WrittenPressure,
  repeat: number,
): PressureReading | SkipReason {
  if (written.systolic === null || written.diastolic === null) return 'noPressurePair';
  const systolic = Math.round(written.systolic);
  const diastolic = Math.round(written.diastolic);
  const pulse = written.pulse ? Math.round(written.pulse) : null;
  if (Number.isNaN(systolic + diastolic)) return 'unreadableNumber';
  const isPossible =
    systolic > diastolic &&
    isInLimits(systolic, PRESSURE_LIMITS.systolic) &&
    isInLimits(diastolic, PRESSURE_LIMITS.diastolic) &&
    (pulse === null || isInLimits(pulse, PRESSURE_LIMITS.pulse));
  if (!isPossible) return 'outOfRange';
  return {
    id: deriveId('file', 'pressureReading', time.written, systolic, diastolic, repeat),
    systolic,
    diastolic,
    pulse,
    irregularPulse: written.irregularPulse,
    ...readingAt(time, written.note),
  };
}

const NO_STAGES = { deepMin: null, lightMin: null, awakeMin: null, remMin: null };

/** Apps round each stage by itself, so that their sum can pass the night's length by a minute. */
function fittedStages({ deep, light, rem, awake }: StageMinutes, totalMin: number) {
  const deepMin = Math.round(deep);
  const awakeMin = Math.round(awake);
  const lightMin = Math.min(Math.round(light + rem), totalMin - deepMin - awakeMin);
  const areUsable = lightMin >= 0 && deepMin + awakeMin + lightMin > 0;
  const remMin = Math.min(Math.round(rem), lightMin) || null;
  return areUsable ? { deepMin, lightMin, awakeMin, remMin } : NO_STAGES;
}

export function sleepDraft(
  start: FileTime,
  end: FileTime,
  stages: StageMinutes,
): SleepSession | SkipReason {
  const span = {
    start: start.at,
    startOffsetMin: start.offsetMin,
    end: end.at,
    endOffsetMin: end.offsetMin,
  };
  if (end.at <= start.at || elapsedMin(span) > MAX_SLEEP_MIN) return 'sleepLength';
  const id = deriveId('file', 'sleepSession', start.written);
  return { id, ...FROM_FILE, edited: false, ...span, ...fittedStages(stages, elapsedMin(span)) };
}
