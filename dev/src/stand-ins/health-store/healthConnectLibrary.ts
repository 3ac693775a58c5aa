import type { HealthConnectLibrary } from '@abt/app/src/platform/health-store/healthConnect';
import { RECORD_TYPES } from '@abt/app/src/platform/health-store/healthConnectRecords';
import { DAY_MS, groupBy, HOUR_MS, MINUTE_MS, momentAt, type Instant } from '@abt/core';
import { HEALTH_TYPES, type HealthType } from '@abt/engine';
import { heartRateRange, stepTotal, type HealthRecord } from './contents';
import type { StoreSystem } from './system';

// Answers as react-native-health-connect's Kotlin source does, also where its types say otherwise.

interface Request {
  timeRangeFilter: { startTime?: string; endTime?: string };
}

const WRITERS = {
  phone: { dataOrigin: 'android', device: { type: 2, manufacturer: 'Google', model: 'Pixel 9' } },
  watch: {
    dataOrigin: 'com.fitbit.FitbitMobile',
    device: { type: 1, manufacturer: 'Google', model: 'Pixel Watch 3' },
  },
  scale: { dataOrigin: 'com.example.scale', device: null },
  cuff: { dataOrigin: 'com.example.cuff', device: { type: 0, manufacturer: null, model: null } },
};
const STAGE_NUMBERS = { awake: 1, asleep: 2, light: 4, deep: 5, rem: 6, inBed: 0 };
const MOST_GROUPS = 5000;
const CHANGES_PER_PAGE = 1000;
const TOKEN_LIFE_MS = 30 * DAY_MS;

const iso = (at: Instant) => new Date(at).toISOString();
const failure = (code: string, message: string) => Object.assign(new Error(message), { code });
const wallClock = (at: Instant, zone: string) => at + momentAt(at, zone).offsetMin * MINUTE_MS;
const offsetId = (ms: number) =>
  ms === 0 ? 'Z' : `${ms < 0 ? '-' : '+'}${iso(Math.abs(ms)).slice(11, 16)}`;
const spanOf = ({ timeRangeFilter: { startTime = '', endTime = '' } }: Request) => ({
  start: Date.parse(startTime),
  end: Date.parse(endTime),
});

function typeOf(recordType: string | undefined): HealthType {
  const type = HEALTH_TYPES.find((each) => RECORD_TYPES[each] === recordType);
  if (!type) throw failure('INVALID_RECORD_TYPE', 'Record type is not valid');
  return type;
}

function nativeRecord({ id, type, writer, start, end, timeZone, value, ...more }: HealthRecord) {
  const offset = (at: Instant) => ({ totalSeconds: 60 * momentAt(at, timeZone).offsetMin });
  const metadata = { id, ...WRITERS[writer] };
  const instant = { metadata, time: iso(start), zoneOffset: offset(start) };
  const interval = {
    metadata,
    startTime: iso(start),
    endTime: iso(end),
    startZoneOffset: offset(start),
    endZoneOffset: offset(end),
  };
  const stages = (more.stages ?? []).map((stage) => ({
    startTime: iso(stage.start),
    endTime: iso(stage.end),
    stage: STAGE_NUMBERS[stage.stage],
  }));
  return {
    steps: { ...interval, count: value },
    sleep: { ...interval, stages },
    weight: { ...instant, weight: { inKilograms: value, inGrams: 1000 * value } },
    bodyFat: { ...instant, percentage: value },
    pressure: {
      ...instant,
      systolic: { inMillimetersOfMercury: value },
      diastolic: { inMillimetersOfMercury: more.diastolic },
    },
    heartRate: { ...interval, samples: [{ time: iso(start), beatsPerMinute: value }] },
  }[type];
}

export function simulateHealthConnect(system: StoreSystem): HealthConnectLibrary {
  const { settings, clock, contents } = system;
  let isInitialized = false;

  function granted() {
    if (!isInitialized) throw failure('CLIENT_NOT_INITIALIZED', 'The client is not initialized');
    return [
      ...HEALTH_TYPES.filter(system.isGranted).map((type) => RECORD_TYPES[type]),
      ...(settings().allowsBackground ? (['BackgroundAccessPermission'] as const) : []),
    ].map((recordType) => ({ accessType: 'read', recordType }));
  }

  /** An app may always read what it wrote itself, so a read of records can come back empty. */
  const seesOtherApps = () => system.appState.isActive() || settings().allowsBackground;

  async function beginRead(call: string, recordType: string | undefined) {
    const type = typeOf(recordType);
    await system.beginRead(call, type);
    const mayRead = granted().some((permission) => permission.recordType === recordType);
    if (!mayRead || (call === 'aggregate' && !seesOtherApps())) {
      throw failure('PERMISSION_ERROR', `The caller may not read ${type}`);
    }
    if (settings().isFailing) throw failure('UNDERLYING_ERROR', 'API call quota exceeded');
    return type;
  }

  /** Groups go by the local time of each record, and empty ones are included. */
  async function groups(request: Request & { recordType: string }, lengthMs: number) {
    const type = await beginRead('aggregate', request.recordType);
    const span = spanOf(request);
    const first = wallClock(span.start, clock.timeZone());
    const count = Math.ceil((wallClock(span.end, clock.timeZone()) - first) / lengthMs);
    if (count > MOST_GROUPS) throw failure('ARGUMENT_VALIDATION_ERROR', 'Too many groups');
    const byGroup = groupBy(
      system.readable(type, { start: span.start - DAY_MS, end: span.end + DAY_MS }),
      ({ start, timeZone }) => Math.floor((wallClock(start, timeZone) - first) / lengthMs),
    );
    return Array.from({ length: count }, (_, index) => {
      const records = byGroup.get(index) ?? [];
      const { min, mean, max } = heartRateRange(records);
      const { start = span.start, timeZone = clock.timeZone() } = records[0] ?? {};
      return {
        localStart: first + index * lengthMs,
        offsetMs: wallClock(start, timeZone) - start,
        result:
          type === 'steps'
            ? { COUNT_TOTAL: stepTotal(records) }
            : { BPM_MIN: min, BPM_AVG: Math.floor(mean), BPM_MAX: max },
      };
    });
  }

  const library = {
    getSdkStatus: () => Promise.resolve(settings().isInstalled ? 3 : 2),
    initialize: () => Promise.resolve((isInitialized = true)),
    getGrantedPermissions: () => Promise.resolve().then(granted),
    openHealthConnectSettings: () => undefined,
    requestPermission(permissions: { recordType: string }[]) {
      const asked = permissions.map(({ recordType }) => recordType);
      system.ask(HEALTH_TYPES.filter((type) => asked.includes(RECORD_TYPES[type])));
      return Promise.resolve().then(granted);
    },

    async readRecords(
      recordType: string,
      options: Parameters<HealthConnectLibrary['readRecords']>[1],
    ) {
      const { pageSize = 1000, pageToken, ascendingOrder = true, dataOriginFilter } = options;
      const all = system
        .readable(await beginRead('records', recordType), spanOf(options))
        .filter(seesOtherApps)
        .filter(({ writer }) => dataOriginFilter?.includes(WRITERS[writer].dataOrigin) ?? true);
      const offset = Number(pageToken ?? 0);
      const page = (ascendingOrder ? all : all.reverse()).slice(offset, offset + pageSize);
      return {
        records: page.map(nativeRecord),
        pageToken: offset + pageSize < all.length ? String(offset + pageSize) : null,
      };
    },

    aggregateGroupByPeriod: async (request: Request & { recordType: string }) =>
      (await groups(request, DAY_MS)).map(({ localStart, result }) => ({
        result,
        startTime: iso(localStart).slice(0, 16),
      })),
    aggregateGroupByDuration: async (request: Request & { recordType: string }) =>
      (await groups(request, HOUR_MS)).map(({ localStart, offsetMs, result }) => ({
        result,
        startTime: iso(localStart - offsetMs),
        zoneOffset: offsetId(offsetMs),
      })),

    async getChanges({
      changesToken,
      recordTypes,
    }: Parameters<HealthConnectLibrary['getChanges']>[0]) {
      const [
        recordType = recordTypes?.[0],
        revision = contents.revision(),
        issuedAt = clock.now(),
      ] = changesToken?.split(' ') ?? [];
      const all = contents.changesSince(await beginRead('changes', recordType), Number(revision));
      const page = all.slice(0, CHANGES_PER_PAGE);
      const visible = page.filter(
        ({ record }) => seesOtherApps() && record.start >= system.readableFrom(),
      );
      return {
        upsertionChanges: visible.flatMap(({ record, isDeletion }) =>
          isDeletion ? [] : { record: { ...nativeRecord(record), recordType } },
        ),
        deletionChanges: visible.flatMap(({ record, isDeletion }) =>
          isDeletion ? { recordId: record.id } : [],
        ),
        nextChangesToken: [recordType, page.at(-1)?.revision ?? revision, clock.now()].join(' '),
        hasMore: all.length > page.length,
        changesTokenExpired: clock.now() - Number(issuedAt) > TOKEN_LIFE_MS,
      };
    },
  } satisfies Record<keyof HealthConnectLibrary, unknown>;
  return library as unknown as HealthConnectLibrary;
}
