import type { HealthType, StoreChanges, StoreSample } from '@abt/engine';
import type * as HealthKit from '@kingstinct/react-native-healthkit';
import {
  BODY_FAT,
  HEART_RATE,
  PRESSURE,
  pressureOf,
  recordOf,
  SLEEP,
  sleepOf,
  STEPS,
  WEIGHT,
  type NativeSample,
} from './healthKitSamples';

export type QueryLibrary = Pick<
  typeof HealthKit,
  `query${'Quantity' | 'Category' | 'Correlation'}Samples${'' | 'WithAnchor'}`
>;

type Sorted = HealthKit.QueryOptionsWithSortOrder;
type Anchored = HealthKit.QueryOptionsWithAnchor;

interface NativeQuery<Native> {
  sorted: (options: Sorted) => Promise<readonly Native[]>;
  anchored: (options: Anchored) => Promise<{
    samples: readonly Native[];
    deletedSamples: readonly { uuid: string }[];
    newAnchor: string;
  }>;
}

interface Query<Type extends HealthType> {
  raw: (options: Sorted) => Promise<readonly NativeSample[]>;
  samples: (options: Sorted) => Promise<StoreSample<Type>[]>;
  changes: (options: Anchored) => Promise<StoreChanges<Type>>;
}

function translated<Native extends NativeSample, Sample>(
  { sorted, anchored }: NativeQuery<Native>,
  translate: (sample: Native) => Sample | null,
) {
  const all = (samples: readonly Native[]) =>
    samples.map(translate).filter((each) => each !== null);
  return {
    raw: sorted,
    samples: async (options: Sorted) => all(await sorted(options)),
    async changes(options: Anchored) {
      const { samples, deletedSamples, newAnchor } = await anchored(options);
      return {
        written: all(samples),
        deletedIds: deletedSamples.map(({ uuid }) => uuid),
        token: newAnchor,
        // HealthKit does not say whether more is to come, so only an empty page ends the paging.
        hasMore: samples.length + deletedSamples.length > 0 && newAnchor !== options.anchor,
      };
    },
  };
}

/** HealthKit has three families of calls. This gives all types the same face. */
export function createQueries(library: QueryLibrary): { [Type in HealthType]: Query<Type> } {
  // Without a unit, values come in the one that the user prefers.
  const quantity = <Id extends typeof STEPS | typeof HEART_RATE | typeof WEIGHT | typeof BODY_FAT>(
    id: Id,
    unit: HealthKit.UnitForIdentifier<Id>,
  ) => ({
    sorted: (options: Sorted) => library.queryQuantitySamples(id, { ...options, unit }),
    anchored: (options: Anchored) =>
      library.queryQuantitySamplesWithAnchor(id, { ...options, unit }),
  });
  const sleep = {
    sorted: (options: Sorted) => library.queryCategorySamples(SLEEP, options),
    anchored: (options: Anchored) => library.queryCategorySamplesWithAnchor(SLEEP, options),
  };
  const pressure = {
    sorted: (options: Sorted) => library.queryCorrelationSamples(PRESSURE, options),
    async anchored(options: Anchored) {
      const page = await library.queryCorrelationSamplesWithAnchor(PRESSURE, options);
      return { ...page, samples: page.correlations };
    },
  };

  return {
    steps: translated(quantity(STEPS, 'count'), recordOf),
    heartRate: translated(quantity(HEART_RATE, 'count/min'), recordOf),
    sleep: translated(sleep, sleepOf),
    pressure: translated(pressure, pressureOf),
    weight: translated(quantity(WEIGHT, 'kg'), (sample) => ({
      ...recordOf(sample),
      weightKg: sample.quantity,
    })),
    // HealthKit's "%" is a fraction of 1.
    bodyFat: translated(quantity(BODY_FAT, '%'), (sample) => ({
      ...recordOf(sample),
      fatPct: 100 * sample.quantity,
    })),
  };
}
