import type { ReportedStage } from '@abt/core';
import type { HealthType, StoreRecord, StoreSample, StoreWatch } from '@abt/engine';
import type { Metadata, RecordResult } from 'react-native-health-connect';

export const RECORD_TYPES = {
  steps: 'Steps',
  sleep: 'SleepSession',
  weight: 'Weight',
  bodyFat: 'BodyFat',
  pressure: 'BloodPressure',
  heartRate: 'HeartRate',
} as const;

export type NativeRecord<Type extends HealthType> = RecordResult<(typeof RECORD_TYPES)[Type]>;

/** The library sends null where its types say optional, and offsets that its types leave out. */
type ZoneOffset = { totalSeconds: number } | null | undefined;

interface Interval {
  metadata?: Metadata;
  startTime: string;
  endTime: string;
  startZoneOffset?: ZoneOffset;
  endZoneOffset?: ZoneOffset;
}

const offsetMinOf = (offset: ZoneOffset) => (offset ? Math.round(offset.totalSeconds / 60) : null);

const intervalOf = (record: Interval): StoreRecord => ({
  id: record.metadata?.id ?? record.startTime,
  writer: record.metadata?.dataOrigin ?? '',
  start: Date.parse(record.startTime),
  end: Date.parse(record.endTime),
  startOffsetMin: offsetMinOf(record.startZoneOffset),
  endOffsetMin: offsetMinOf(record.endZoneOffset),
});

const instantOf = (record: { metadata?: Metadata; time: string; zoneOffset?: ZoneOffset }) =>
  intervalOf({
    metadata: record.metadata,
    startTime: record.time,
    endTime: record.time,
    startZoneOffset: record.zoneOffset,
    endZoneOffset: record.zoneOffset,
  });

/** 7, awake in bed, is missing from the library's constants. 0 is unknown and 2 plain sleep. */
const STAGES: Record<number, ReportedStage> = {
  1: 'awake',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

function sleepOf(record: NativeRecord<'sleep'>): StoreSample<'sleep'> {
  const session = intervalOf(record);
  const stages = (record.stages ?? []).map(({ startTime, endTime, stage }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
    stage: STAGES[stage] ?? 'asleep',
  }));
  return {
    ...session,
    stages: [{ start: session.start, end: session.end, stage: 'asleep' }, ...stages],
  };
}

const TRANSLATIONS: { [Type in HealthType]: (record: NativeRecord<Type>) => StoreSample<Type> } = {
  steps: intervalOf,
  heartRate: intervalOf,
  sleep: sleepOf,
  weight: (record) => ({ ...instantOf(record), weightKg: record.weight.inKilograms }),
  bodyFat: (record) => ({ ...instantOf(record), fatPct: record.percentage }),
  pressure: (record) => ({
    ...instantOf(record),
    systolic: record.systolic.inMillimetersOfMercury,
    diastolic: record.diastolic.inMillimetersOfMercury,
  }),
};

export const sampleOf = <Type extends HealthType>(type: Type, record: NativeRecord<Type>) =>
  TRANSLATIONS[type](record);

/** Watch, ring and fitness band. The library's enum has no watch. */
const WEARABLE_TYPES: readonly number[] = [1, 4, 6];

const WEARABLE_APPS: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.whoop.android': 'WHOOP',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar',
};

/** Many apps name no device. A heart rate from a watch maker's app then stands for its watch. */
export function watchOf(type: HealthType, { metadata, endTime }: Interval): StoreWatch | null {
  const { device, dataOrigin = '' } = metadata ?? {};
  const appName = WEARABLE_APPS[dataOrigin];
  const isWearable = device?.type
    ? WEARABLE_TYPES.includes(device.type)
    : type === 'heartRate' && appName !== undefined;
  if (!isWearable) return null;
  const deviceName = [device?.manufacturer, device?.model].join(' ').trim();
  return { name: deviceName || (appName ?? dataOrigin), lastReportAt: Date.parse(endTime) };
}
