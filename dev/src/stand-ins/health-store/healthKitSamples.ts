import { KG_PER_LB } from '@abt/core';
import type { HealthType } from '@abt/engine';
import type { HealthRecord } from './contents';

const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

export const TYPE_OF_IDENTIFIER = {
  HKQuantityTypeIdentifierStepCount: 'steps',
  HKCategoryTypeIdentifierSleepAnalysis: 'sleep',
  HKQuantityTypeIdentifierBodyMass: 'weight',
  HKQuantityTypeIdentifierBodyFatPercentage: 'bodyFat',
  HKCorrelationTypeIdentifierBloodPressure: 'pressure',
  [SYSTOLIC]: 'pressure',
  [DIASTOLIC]: 'pressure',
  HKQuantityTypeIdentifierHeartRate: 'heartRate',
} satisfies Record<string, HealthType>;
export type Identifier = keyof typeof TYPE_OF_IDENTIFIER;

const from = (name: string, bundleIdentifier: string, productType = 'iPhone17,1') => ({
  sourceRevision: { source: { name, bundleIdentifier }, productType },
});
const WRITERS = {
  phone: { ...from('iPhone', 'com.apple.health.1'), device: { name: 'iPhone', model: 'iPhone' } },
  watch: {
    ...from('My Apple Watch', 'com.apple.health.2', 'Watch7,1'),
    device: { name: 'Apple Watch', model: 'Watch' },
  },
  scale: from('Scale', 'com.example.scale'),
  cuff: from('Cuff', 'com.example.cuff'),
};
const STAGE_NUMBERS = { inBed: 0, asleep: 1, awake: 2, light: 3, deep: 4, rem: 5 };

/** The user of this phone prefers pounds. A night is a sample for each stage. */
export function healthKitSamples(record: HealthRecord, unit: string | undefined) {
  const { id, type, writer, start, end, timeZone, value, diastolic } = record;
  const sample = {
    ...WRITERS[writer],
    uuid: id,
    startDate: new Date(start),
    endDate: new Date(end),
    metadata: {},
  };
  switch (type) {
    case 'sleep':
      return (record.stages ?? [{ start, end, stage: 'asleep' }]).map((stage, index) => ({
        ...sample,
        uuid: `${id}-${index}`,
        startDate: new Date(stage.start),
        endDate: new Date(stage.end),
        metadata: { HKTimeZone: timeZone },
        value: STAGE_NUMBERS[stage.stage],
      }));
    case 'pressure': {
      const objects = [
        { quantityType: DIASTOLIC, quantity: diastolic, unit: 'mmHg' },
        { quantityType: SYSTOLIC, quantity: value, unit: 'mmHg' },
      ];
      return [{ ...sample, objects }];
    }
    case 'weight':
      return [{ ...sample, quantity: unit === 'kg' ? value : value / KG_PER_LB }];
    default:
      return [{ ...sample, quantity: type === 'bodyFat' ? value / 100 : value }];
  }
}
