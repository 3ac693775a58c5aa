import { momentAt, type ReportedStage } from '@abt/core';
import type { StoreRecord, StoreSample, StoreWatch } from '@abt/engine';
import type { CorrelationSample } from '@kingstinct/react-native-healthkit';

export const STEPS = 'HKQuantityTypeIdentifierStepCount';
export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
export const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
export const BODY_FAT = 'HKQuantityTypeIdentifierBodyFatPercentage';
export const PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
export const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
export const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';

export interface NativeSample extends Pick<
  CorrelationSample,
  'uuid' | 'startDate' | 'endDate' | 'sourceRevision' | 'device'
> {
  metadata: { HKTimeZone?: string };
}

/** Any app may write any text as the zone. */
function offsetMinIn(timeZone: string | undefined, date: Date): number | null {
  try {
    return timeZone ? momentAt(date.getTime(), timeZone).offsetMin : null;
  } catch {
    return null;
  }
}

export const recordOf = (sample: NativeSample): StoreRecord => ({
  id: sample.uuid,
  writer: sample.sourceRevision.source.bundleIdentifier,
  start: sample.startDate.getTime(),
  end: sample.endDate.getTime(),
  startOffsetMin: offsetMinIn(sample.metadata.HKTimeZone, sample.startDate),
  endOffsetMin: offsetMinIn(sample.metadata.HKTimeZone, sample.endDate),
});

/** By HealthKit's number. Apple calls light sleep "core". */
const STAGES: ReportedStage[] = ['inBed', 'asleep', 'awake', 'light', 'deep', 'rem'];

export function sleepOf(sample: NativeSample & { value: number }): StoreSample<'sleep'> {
  const record = recordOf(sample);
  const stage = STAGES[sample.value] ?? 'asleep';
  return { ...record, stages: [{ start: record.start, end: record.end, stage }] };
}

/** A correlation takes no unit, and comes in the one that the user prefers. */
const MMHG_PER: Record<string, number> = { mmHg: 1, kPa: 7.50062 };

export function pressureOf(
  sample: NativeSample & Pick<CorrelationSample, 'objects'>,
): StoreSample<'pressure'> | null {
  const parts = sample.objects.filter((part) => 'quantityType' in part);
  const [systolic, diastolic] = [SYSTOLIC, DIASTOLIC].map((type) => {
    const part = parts.find(({ quantityType }) => quantityType === type);
    return part && part.quantity * (MMHG_PER[part.unit] ?? NaN);
  });
  return systolic && diastolic ? { ...recordOf(sample), systolic, diastolic } : null;
}

export function watchOf({ device, sourceRevision, endDate }: NativeSample): StoreWatch | null {
  const isWearable =
    /watch|\b(ring|band)\b/i.test(
      [sourceRevision.productType, device?.name, device?.model].join(),
    ) || /garmin|oura|polar|whoop|huami/i.test(sourceRevision.source.bundleIdentifier);
  if (!isWearable) return null;
  return { name: device?.name || sourceRevision.source.name, lastReportAt: endDate.getTime() };
}
