import { chunked, HOUR_MS, type Span } from '@abt/core';
import { HISTORY_START, type HealthStore, type HealthType, type StorePulse } from '@abt/engine';
import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { createQueries, type QueryLibrary } from './healthKitQueries';
import {
  BODY_FAT,
  DIASTOLIC,
  HEART_RATE,
  recordOf,
  SLEEP,
  STEPS,
  SYSTOLIC,
  watchOf,
  WEIGHT,
} from './healthKitSamples';

export type HealthKitLibrary = QueryLibrary &
  Pick<
    typeof HealthKit,
    | 'isHealthDataAvailable'
    | 'isProtectedDataAvailable'
    | 'requestAuthorization'
    | 'getEarliestAuthorizedSampleDates'
    | 'queryStatisticsCollectionForQuantity'
    | 'configureBackgroundTypes'
    | 'clearBackgroundTypes'
    | 'disableAllBackgroundDelivery'
    | 'subscribeToChanges'
  > & { UpdateFrequency: Pick<typeof HealthKit.UpdateFrequency, 'immediate'> };

interface IosSystem {
  openUrl: (url: string) => Promise<unknown>;
  now: () => number;
}

/** Asking for the pressure correlation is not allowed, and its two parts must be asked together. */
const PERMISSIONS = {
  steps: [STEPS],
  sleep: [SLEEP],
  weight: [WEIGHT],
  bodyFat: [BODY_FAT],
  pressure: [SYSTOLIC, DIASTOLIC],
  heartRate: [HEART_RATE],
} as const;

const ALL = 0;
const CHANGES_PER_PAGE = 1000;
const SAMPLES_FOR_WATCHES = 200;
const SPANS_PER_FILTER = 100;

const permissionsFor = (types: readonly HealthType[]) => types.flatMap((type) => PERMISSIONS[type]);

const overlapping = ({ start, end }: Span) => ({
  date: { startDate: new Date(start), endDate: new Date(end) },
});
const startingWithin = (span: Span) => ({
  date: { ...overlapping(span).date, strictStartDate: true },
});
const since = (start: number) => ({ date: { startDate: new Date(start), strictStartDate: true } });

export function createHealthKit(library: HealthKitLibrary, system: IosSystem): HealthStore {
  const queries = createQueries(library);
  let subscription: { remove: () => unknown } | undefined;

  /** A sample that crosses the span's edge brings a bucket outside it, with a part of that day. */
  const bucketsWithin = (span: Span, statistics: readonly HealthKit.QueryStatisticsResponse[]) =>
    statistics.flatMap((values) => {
      const at = values.startDate?.getTime() ?? NaN;
      return at >= span.start && at < span.end ? { bucket: { at, offsetMin: null }, values } : [];
    });

  return {
    name: 'appleHealth',
    availability: () =>
      Promise.resolve(library.isHealthDataAvailable() ? 'available' : 'unsupported'),
    requestAccess: (types) => library.requestAuthorization({ toRead: permissionsFor(types) }),
    openSettings: () => system.openUrl('x-apple-health://'),

    async access(types) {
      const isLocked = !library.isProtectedDataAvailable();
      const limits = isLocked
        ? {}
        : await library.getEarliestAuthorizedSampleDates(permissionsFor(types));
      const history = Object.keys(limits).length > 0 ? 'limited' : 'full';
      return { allowed: null, inBackground: true, history, isLocked };
    },

    async earliest(type) {
      const filter = since(HISTORY_START);
      const [first] = await queries[type].raw({ limit: 1, ascending: true, filter });
      return first?.startDate.getTime() ?? null;
    },

    samples: (type, span) => queries[type].samples({ limit: ALL, filter: startingWithin(span) }),

    async stepTotals(span, per) {
      const statistics = await library.queryStatisticsCollectionForQuantity(
        STEPS,
        ['cumulativeSum'],
        new Date(span.start),
        { [per]: 1 },
        { unit: 'count', filter: overlapping(span) },
      );
      return bucketsWithin(span, statistics).flatMap(({ bucket, values: { sumQuantity } }) =>
        sumQuantity ? { ...bucket, steps: sumQuantity.quantity } : [],
      );
    },

    async heartRateDays(span) {
      const statistics = await library.queryStatisticsCollectionForQuantity(
        HEART_RATE,
        ['discreteMin', 'discreteAverage', 'discreteMax'],
        new Date(span.start),
        { day: 1 },
        { unit: 'count/min', filter: overlapping(span) },
      );
      return bucketsWithin(span, statistics).flatMap(({ bucket, values }) => {
        const { minimumQuantity: min, averageQuantity: mean, maximumQuantity: max } = values;
        if (!min || !mean || !max) return [];
        return { ...bucket, minBpm: min.quantity, meanBpm: mean.quantity, maxBpm: max.quantity };
      });
    },

    async pulses(spans) {
      const pulses: StorePulse[] = [];
      for (const some of chunked(spans, SPANS_PER_FILTER)) {
        const samples = await library.queryQuantitySamples(HEART_RATE, {
          limit: ALL,
          unit: 'count/min',
          filter: { OR: some.map(startingWithin) },
        });
        for (const sample of samples) {
          const { start, writer } = recordOf(sample);
          pulses.push({ at: start, writer, bpm: sample.quantity });
        }
      }
      return pulses;
    },

    async watches(type, span) {
      const options = { limit: SAMPLES_FOR_WATCHES, ascending: false, filter: overlapping(span) };
      return (await queries[type].raw(options)).flatMap((sample) => watchOf(sample) ?? []);
    },

    // HealthKit gives an anchor only with a result. A narrow filter keeps that result small.
    async startToken(type) {
      const filter = since(system.now() - HOUR_MS);
      return (await queries[type].changes({ limit: ALL, filter })).token;
    },

    changes: (type, anchor) => queries[type].changes({ limit: CHANGES_PER_PAGE, anchor }),

    async wakeOnPressure(listener) {
      if (listener) {
        await library.configureBackgroundTypes([SYSTOLIC], library.UpdateFrequency.immediate);
      } else {
        await library.clearBackgroundTypes();
        if (subscription) await library.disableAllBackgroundDelivery();
      }
      // Only now: configuring drops the callbacks that were there.
      subscription?.remove();
      subscription = listener ? library.subscribeToChanges(SYSTOLIC, listener) : undefined;
    },
  };
}
