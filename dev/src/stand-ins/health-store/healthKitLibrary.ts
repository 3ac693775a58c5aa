import type { HealthKitLibrary } from '@abt/app/src/platform/health-store/healthKit';
import { DAY_MS, groupBy, HOUR_MS, localDate, momentAt, momentOn, sorted } from '@abt/core';
import { heartRateRange, stepTotal } from './contents';
import { healthKitSamples, TYPE_OF_IDENTIFIER, type Identifier } from './healthKitSamples';
import type { StoreSystem } from './system';

// Answers as @kingstinct/react-native-healthkit's Swift source does.

interface Filter {
  date?: { startDate?: Date; endDate?: Date };
  OR?: Filter[];
}

interface Options {
  limit: number;
  filter?: Filter;
  unit?: string;
  ascending?: boolean;
  anchor?: string;
}

const spansOf = (filter: Filter = {}) =>
  (filter.OR ?? [filter]).map(({ date }) => ({
    start: date?.startDate?.getTime() ?? -Infinity,
    end: date?.endDate?.getTime() ?? Infinity,
  }));

const limited = <T>(items: T[], limit: number) => (limit > 0 ? items.slice(0, limit) : items);

export function simulateHealthKit(system: StoreSystem) {
  const { settings, clock, contents } = system;
  const observer: { isInBackground: boolean; callback?: () => void } = { isInBackground: false };

  /** Null for a refused type, which looks like one without data. */
  async function beginRead(call: string, identifier: Identifier) {
    const type = TYPE_OF_IDENTIFIER[identifier];
    await system.beginRead(call, type);
    if (!settings().asked.includes(type)) throw new Error('Code=5 Authorization not determined');
    if (settings().isLocked) throw new Error('Code=6 Protected health data is inaccessible');
    if (settings().isFailing) throw new Error('The connection to healthd was interrupted');
    return system.isGranted(type) ? type : null;
  }

  async function querySamples(identifier: Identifier, { filter, unit, limit, ascending }: Options) {
    const type = await beginRead('records', identifier);
    const spans = spansOf(filter);
    const around = {
      start: Math.min(...spans.map(({ start }) => start)) - (type === 'sleep' ? DAY_MS : 0),
      end: Math.max(...spans.map(({ end }) => end)),
    };
    const isAsked = (at: number) => spans.some(({ start, end }) => at >= start && at < end);
    const records = (type ? system.readable(type, around) : []).filter(
      ({ start }) => type === 'sleep' || isAsked(start),
    );
    const samples = limited(ascending ? records : records.reverse(), limit)
      .flatMap<{ startDate: Date }>((record) => healthKitSamples(record, unit))
      .filter(({ startDate }) => isAsked(startDate.getTime()));
    const direction = ascending ? 1 : -1;
    return limited(
      sorted(samples, (a, b) => direction * (a.startDate.getTime() - b.startDate.getTime())),
      limit,
    );
  }

  async function queryWithAnchor(identifier: Identifier, { anchor, filter, unit, limit }: Options) {
    const type = await beginRead('changes', identifier);
    const from = Math.max(system.readableFrom(), ...spansOf(filter).map(({ start }) => start));
    const all = (type ? contents.changesSince(type, Number(anchor ?? 0)) : []).filter(
      ({ record, isDeletion }) => isDeletion || record.end >= from,
    );
    const page = limited(all, limit);
    const samplesOf = (deletions: boolean) =>
      page
        .filter(({ isDeletion }) => isDeletion === deletions)
        .flatMap<{ uuid: string }>(({ record }) => healthKitSamples(record, unit));
    return {
      samples: samplesOf(false),
      deletedSamples: samplesOf(true).map(({ uuid }) => ({ uuid })),
      newAnchor: String(page.length < all.length ? page.at(-1)?.revision : contents.revision()),
    };
  }

  async function queryStatistics(
    identifier: Identifier,
    _statistics: unknown,
    anchorDate: Date,
    interval: { hour?: number },
    { filter }: Pick<Options, 'filter'>,
  ) {
    const type = await beginRead('aggregate', identifier);
    const bucketStart = (at: number) =>
      interval.hour
        ? at - ((at - anchorDate.getTime()) % HOUR_MS)
        : momentOn(localDate(momentAt(at, clock.timeZone())), '00:00', clock.timeZone()).at;
    const records = spansOf(filter).flatMap((span) => (type ? system.readable(type, span) : []));
    return [...groupBy(records, ({ start }) => bucketStart(start))].map(([start, ofBucket]) => {
      const startDate = new Date(start);
      if (type === 'steps') return { startDate, sumQuantity: { quantity: stepTotal(ofBucket) } };
      const { min, mean, max } = heartRateRange(ofBucket);
      return {
        startDate,
        minimumQuantity: { quantity: min },
        averageQuantity: { quantity: mean },
        maximumQuantity: { quantity: max },
      };
    });
  }

  const observeInBackground = (isInBackground: boolean) => {
    Object.assign(observer, { isInBackground, callback: undefined });
    return Promise.resolve(true);
  };

  const library = {
    UpdateFrequency: { immediate: 1 },
    isHealthDataAvailable: () => settings().isInstalled,
    isProtectedDataAvailable: () => !settings().isLocked,
    requestAuthorization({ toRead }: { toRead: Identifier[] }) {
      if (toRead.includes('HKCorrelationTypeIdentifierBloodPressure')) {
        return Promise.reject(new Error('Authorization to read a correlation is disallowed'));
      }
      system.ask(toRead.map((identifier) => TYPE_OF_IDENTIFIER[identifier]));
      return Promise.resolve(true);
    },
    getEarliestAuthorizedSampleDates: (identifiers: Identifier[]) =>
      Promise.resolve(
        settings().allowsHistory
          ? {}
          : Object.fromEntries(identifiers.map((each) => [each, new Date(system.readableFrom())])),
      ),

    queryQuantitySamples: querySamples,
    queryCategorySamples: querySamples,
    queryCorrelationSamples: querySamples,
    queryQuantitySamplesWithAnchor: queryWithAnchor,
    queryCategorySamplesWithAnchor: queryWithAnchor,
    async queryCorrelationSamplesWithAnchor(identifier: Identifier, options: Options) {
      const { samples, ...page } = await queryWithAnchor(identifier, options);
      return { ...page, correlations: samples };
    },
    queryStatisticsCollectionForQuantity: queryStatistics,

    configureBackgroundTypes: () => observeInBackground(true),
    clearBackgroundTypes: () => observeInBackground(false),
    disableAllBackgroundDelivery: () => observeInBackground(false),
    subscribeToChanges(_identifier: Identifier, callback: () => void) {
      observer.callback = callback;
      return { remove: () => delete observer.callback };
    },
  } satisfies Record<keyof HealthKitLibrary, unknown>;

  return {
    library: library as unknown as HealthKitLibrary,
    announcePressure() {
      if (observer.isInBackground || system.appState.isActive()) observer.callback?.();
    },
  };
}
