import { DAY_MS, groupBy, MINUTE_MS, sorted, type Span } from '@abt/core';
import {
  HISTORY_START,
  type HealthStore,
  type HealthType,
  type StoreBucket,
  type StorePulse,
} from '@abt/engine';
import type * as HealthConnect from 'react-native-health-connect';
import {
  createHealthConnectAccess,
  type AccessLibrary,
  type AndroidSystem,
} from './healthConnectAccess';
import { RECORD_TYPES, sampleOf, watchOf, type NativeRecord } from './healthConnectRecords';

export type HealthConnectLibrary = AccessLibrary &
  Pick<
    typeof HealthConnect,
    'readRecords' | 'aggregateGroupByDuration' | 'aggregateGroupByPeriod' | 'getChanges'
  >;

const ALWAYS_READABLE_MS = 29 * DAY_MS;
const SMALL_PAGE = 200;
const DAYS = { period: 'DAYS', length: 1 } as const;
const HOURS = { duration: 'HOURS', length: 1 } as const;

const between = ({ start, end }: Span) =>
  ({
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  }) as const;

/** A day comes as local time without an offset, an hour as an instant with one: `+01:00` or `Z`. */
function bucketOf({
  startTime,
  zoneOffset,
}: {
  startTime: string;
  zoneOffset?: string;
}): StoreBucket {
  if (!startTime.endsWith('Z')) return { at: Date.parse(`${startTime}Z`), offsetMin: 0 };
  const offsetMin = zoneOffset ? 0 - Date.parse(`1970-01-01T00:00${zoneOffset}`) / MINUTE_MS : null;
  return { at: Date.parse(startTime), offsetMin };
}

export function createHealthConnect(
  library: HealthConnectLibrary,
  system: AndroidSystem,
): HealthStore {
  const readPage = <Type extends HealthType>(
    type: Type,
    span: Span,
    options: Omit<HealthConnect.ReadRecordsOptions, 'timeRangeFilter'>,
  ) => library.readRecords(RECORD_TYPES[type], { timeRangeFilter: between(span), ...options });

  async function earliestSince(type: HealthType, start: number) {
    const { records } = await readPage(
      type,
      { start, end: system.now() + DAY_MS },
      { pageSize: 1 },
    );
    return records[0] ? sampleOf(type, records[0]).start : null;
  }

  /** One call serves all of a cuff's readings. Where a watch fills the page, it skips ahead. */
  async function pulsesOf(writer: string, spans: readonly Span[]) {
    const pulses: StorePulse[] = [];
    let waiting = sorted(spans, (a, b) => a.start - b.start);
    const end = waiting.at(-1)?.end ?? 0;
    for (let next = waiting[0]; next; next = waiting[0]) {
      const { records, pageToken } = await readPage(
        'heartRate',
        { start: next.start, end },
        { dataOriginFilter: [writer], pageSize: SMALL_PAGE },
      );
      // A cuff writes a single value. A series comes from a watch.
      for (const [sample, ...others] of records.map(({ samples }) => samples)) {
        if (!sample || others.length > 0) continue;
        pulses.push({ at: Date.parse(sample.time), writer, bpm: sample.beatsPerMinute });
      }
      const last = records.at(-1);
      const readTo = pageToken && last ? Date.parse(last.startTime) : end;
      waiting = waiting.slice(1).filter((span) => span.end > readTo);
    }
    return pulses;
  }

  return {
    name: 'healthConnect',
    ...createHealthConnectAccess(library, system),

    // Without the history permission, a read that reaches further back may fail outright.
    earliest: (type) =>
      earliestSince(type, HISTORY_START).catch((error: unknown) => {
        const isForbidden =
          error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
        if (!isForbidden) throw error;
        return earliestSince(type, system.now() - ALWAYS_READABLE_MS);
      }),

    async samples(type, span) {
      const samples = [];
      // A night that starts within the span ends up to a day after it.
      const asked = { start: span.start, end: span.end + (type === 'sleep' ? DAY_MS : 0) };
      let pageToken: string | undefined;
      do {
        const page = await readPage(type, asked, pageToken ? { pageToken } : {});
        samples.push(...page.records.map((record) => sampleOf(type, record)));
        // The last page has null, or an empty text up to Android 13.
        pageToken = page.pageToken;
      } while (pageToken);
      return samples.filter(({ start }) => start >= span.start && start < span.end);
    },

    async stepTotals(span, per) {
      const request = { recordType: 'Steps', timeRangeFilter: between(span) } as const;
      const groups = await (per === 'day'
        ? library.aggregateGroupByPeriod({ ...request, timeRangeSlicer: DAYS })
        : library.aggregateGroupByDuration({ ...request, timeRangeSlicer: HOURS }));
      // No data comes as 0.
      return groups
        .filter(({ result }) => result.COUNT_TOTAL > 0)
        .map((group) => ({ ...bucketOf(group), steps: group.result.COUNT_TOTAL }));
    },

    async heartRateDays(span) {
      const groups = await library.aggregateGroupByPeriod({
        recordType: 'HeartRate',
        timeRangeFilter: between(span),
        timeRangeSlicer: DAYS,
      });
      return groups
        .filter(({ result }) => result.BPM_MAX > 0)
        .map(({ result, ...group }) => ({
          ...bucketOf(group),
          minBpm: result.BPM_MIN,
          meanBpm: result.BPM_AVG,
          maxBpm: result.BPM_MAX,
        }));
    },

    async pulses(spans) {
      const byWriter = [...groupBy(spans, ({ writer }) => writer)];
      return (await Promise.all(byWriter.map(([writer, own]) => pulsesOf(writer, own)))).flat();
    },

    async watches(type, span) {
      const { records } = await readPage(type, span, {
        ascendingOrder: false,
        pageSize: SMALL_PAGE,
      });
      return records.flatMap((record) => watchOf(type, record) ?? []);
    },

    startToken: async (type) =>
      (await library.getChanges({ recordTypes: [RECORD_TYPES[type]] })).nextChangesToken,

    async changes(type, changesToken) {
      const page = await library.getChanges({ changesToken });
      if (page.changesTokenExpired) return null;
      return {
        // A token covers one record type.
        written: page.upsertionChanges.map(({ record }) =>
          sampleOf(type, record as unknown as NativeRecord<typeof type>),
        ),
        deletedIds: page.deletionChanges.map(({ recordId }) => recordId),
        token: page.nextChangesToken,
        hasMore: page.hasMore,
      };
    },
  };
}
