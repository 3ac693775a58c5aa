import { DAY_MS, localDate, localTime, nightsOf } from '@abt/core';
import { expect, test, vi } from 'vitest';
import { createHealthConnect } from './healthConnect';

// Replies are shaped as the library's Kotlin source builds them.

const NOW = Date.parse('2027-03-10T17:00Z');
const SPAN = { start: Date.parse('2027-03-09T00:00Z'), end: NOW };
const TIME = '2027-03-10T06:00:00.123456789Z';
const metadata = (id, more = {}) => ({ id, dataOrigin: 'com.example', device: null, ...more });
const failure = (code) => Object.assign(new Error(code), { code });
const page = (records, pageToken = null) => ({ records, pageToken });
const adapter = (library, system = {}) =>
  createHealthConnect(
    { initialize: async () => true, ...library },
    { now: () => NOW, hasPermission: async () => false, ...system },
  );
const reading = (records) => adapter({ readRecords: async () => page(records) });

test.each([
  [1, 'unsupported'],
  [2, 'needsInstall'],
  [3, 'available'],
])('SDK status %i is %s', async (status, availability) => {
  expect(await adapter({ getSdkStatus: async () => status }).availability()).toBe(availability);
});

test('the way on leads to Google Play until Health Connect is there', async () => {
  const [openUrl, openHealthConnectSettings] = [vi.fn(), vi.fn()];
  const getSdkStatus = vi.fn().mockResolvedValueOnce(2).mockResolvedValueOnce(3);
  const store = adapter({ getSdkStatus, openHealthConnectSettings }, { openUrl });

  await store.openSettings();
  await store.openSettings();

  expect(openUrl).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('play.google.com'));
  expect(openHealthConnectSettings).toHaveBeenCalledOnce();
});

test.each([null, ''])('paging ends at the token %j', async (last) => {
  const fat = (id) => ({ time: TIME, percentage: 19.5, metadata: metadata(id) });
  const readRecords = vi
    .fn()
    .mockResolvedValueOnce(page([fat('a')], 'second'))
    .mockResolvedValueOnce(page([], 'third'))
    .mockResolvedValueOnce(page([fat('b')], last));

  const samples = await adapter({ readRecords }).samples('bodyFat', SPAN);

  expect(samples).toMatchObject([{ id: 'a', fatPct: 19.5 }, { id: 'b' }]);
  expect(readRecords.mock.calls.map(([, { pageToken }]) => pageToken)).toEqual([
    undefined,
    'second',
    'third',
  ]);
});

test('weight is read in kilograms, with the zone where the record has one', async () => {
  const weight = { inGrams: 80_000, inKilograms: 80, inPounds: 176.37 };
  const store = reading([
    {
      time: TIME,
      weight,
      zoneOffset: { id: '+05:30', totalSeconds: 19_800 },
      metadata: metadata('a'),
    },
    { time: TIME, weight, zoneOffset: null, metadata: metadata('b') },
  ]);

  expect(await store.samples('weight', SPAN)).toMatchObject([
    { weightKg: 80, start: Date.parse('2027-03-10T06:00:00.123Z'), startOffsetMin: 330 },
    { startOffsetMin: null },
  ]);
});

test('every sleep stage number has its meaning, also the one that the library lacks', async () => {
  const hour = (n) => `2027-03-10T0${n}:00:00Z`;
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((n) => ({
    stage: n,
    startTime: hour(n),
    endTime: hour(n + 1),
  }));
  const night = async (stages) => {
    const session = { startTime: hour(0), endTime: hour(8), stages, metadata: metadata('a') };
    const [sample] = await reading([session]).samples('sleep', SPAN);
    return nightsOf(sample.stages)[0];
  };

  expect(await night(stages)).toMatchObject({
    deepMin: 60,
    lightMin: 240,
    remMin: 60,
    awakeMin: 180,
  });
  expect(await night([])).toMatchObject({ deepMin: null, lightMin: null, awakeMin: null });
});

test('totals keep their local time, and a total of 0 is no data', async () => {
  const store = adapter({
    aggregateGroupByPeriod: async () => [
      {
        startTime: '2027-03-09T00:00',
        result: { COUNT_TOTAL: 0, BPM_MIN: 0, BPM_AVG: 0, BPM_MAX: 0 },
      },
      {
        startTime: '2027-03-10T00:00',
        result: { COUNT_TOTAL: 7639, BPM_MIN: 50, BPM_AVG: 70, BPM_MAX: 150 },
      },
    ],
    aggregateGroupByDuration: async () => [
      { startTime: '2027-03-10T08:00:00Z', zoneOffset: '-08:00', result: { COUNT_TOTAL: 5 } },
      { startTime: '2027-03-10T09:00:00Z', zoneOffset: 'Z', result: { COUNT_TOTAL: 6 } },
      { startTime: '2027-03-10T10:00:00Z', zoneOffset: 'Z', result: { COUNT_TOTAL: 0 } },
    ],
  });

  expect((await store.stepTotals(SPAN, 'day')).map(localDate)).toEqual(['2027-03-10']);
  expect((await store.stepTotals(SPAN, 'hour')).map(localTime)).toEqual(['00:00', '09:00']);
  expect(await store.heartRateDays(SPAN)).toMatchObject([{ minBpm: 50, meanBpm: 70, maxBpm: 150 }]);
});

test('an empty store gives empty answers', async () => {
  const store = reading([]);
  expect(await store.earliest('steps')).toBeNull();
  expect(await store.samples('sleep', SPAN)).toEqual([]);
  expect(await store.watches('steps', SPAN)).toEqual([]);
  expect(await store.pulses([{ ...SPAN, writer: 'com.example' }])).toEqual([]);
});

test('where reading past 30 days is forbidden outright, the history starts within them', async () => {
  const readRecords = async (_, { timeRangeFilter }) => {
    if (Date.parse(timeRangeFilter.startTime) < NOW - 30 * DAY_MS)
      throw failure('PERMISSION_ERROR');
    return page([{ time: TIME, percentage: 20, metadata: metadata('a') }]);
  };
  expect(await adapter({ readRecords }).earliest('bodyFat')).toBe(Date.parse(TIME));
});

test.each(['PERMISSION_ERROR', 'UNDERLYING_ERROR'])(
  '%s is never taken for no data',
  async (code) => {
    const fail = () => Promise.reject(failure(code));
    const store = adapter({ readRecords: fail, getChanges: fail, aggregateGroupByPeriod: fail });

    await expect(store.earliest('weight')).rejects.toThrow(code);
    await expect(store.samples('weight', SPAN)).rejects.toThrow(code);
    await expect(store.stepTotals(SPAN, 'day')).rejects.toThrow(code);
    await expect(store.changes('weight', 'token')).rejects.toThrow(code);
  },
);

test('access shows a revocation, and a grant to write is none to read', async () => {
  const getGrantedPermissions = async () => [
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'write', recordType: 'Weight' },
  ];
  expect(await adapter({ getGrantedPermissions }).access(['steps', 'weight', 'sleep'])).toEqual({
    allowed: ['steps'],
    inBackground: false,
    history: 'unknown',
    isLocked: false,
  });
});

test('permission dialogs never overlap, and a failed one does not block the next', async () => {
  let dismiss;
  const requestPermission = vi
    .fn()
    .mockImplementationOnce(() => new Promise((_, reject) => (dismiss = reject)))
    .mockResolvedValueOnce([]);
  const store = adapter({ requestPermission });

  const requests = Promise.allSettled([
    store.requestAccess(['steps']),
    store.requestAccess(['sleep']),
  ]);
  await new Promise(setImmediate);
  expect(requestPermission).toHaveBeenCalledOnce();
  dismiss(failure('UNKNOWN_ERROR'));

  expect((await requests).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test.each([
  [[], [['Steps']]],
  [['Steps'], [['Steps'], ['ReadHealthDataHistory', 'BackgroundAccessPermission']]],
])('with %j allowed, the dialogs are %j', async (allowed, dialogs) => {
  const requestPermission = vi.fn(async (asked) =>
    asked.filter(({ recordType }) => allowed.includes(recordType)),
  );

  await adapter({ requestPermission }).requestAccess(['steps']);

  expect(
    requestPermission.mock.calls.map(([asked]) => asked.map(({ recordType }) => recordType)),
  ).toEqual(dialogs);
});

test('the search for pulses skips the pages that a watch fills', async () => {
  const beat = (at, beatsPerMinute) => {
    const time = new Date(at).toISOString();
    return { startTime: time, endTime: time, samples: [{ time, beatsPerMinute }] };
  };
  const readRecords = vi.fn(async (_, { timeRangeFilter }) =>
    page([beat(Date.parse(timeRangeFilter.startTime), 64)], 'more'),
  );
  const spans = [NOW, NOW - DAY_MS].map((start) => ({ start, end: start + 1, writer: 'app' }));

  const pulses = await adapter({ readRecords }).pulses(spans);

  expect(pulses.map(({ at }) => at)).toEqual([NOW - DAY_MS, NOW]);
  expect(readRecords).toHaveBeenCalledTimes(2);
});

test('a watch is known by its device, or failing that by its app', async () => {
  const garmin = 'com.garmin.android.apps.connectmobile';
  const store = reading(
    [
      { device: { type: 1, manufacturer: 'Google', model: 'Pixel Watch 3' } },
      { device: { type: 4, manufacturer: null, model: '' }, dataOrigin: 'com.ouraring.oura' },
      { device: null, dataOrigin: garmin },
      { device: { type: 2, manufacturer: 'Google', model: 'Pixel 9' }, dataOrigin: garmin },
      { device: null },
    ].map((more) => ({ startTime: TIME, endTime: TIME, metadata: metadata('a', more) })),
  );

  const names = (await store.watches('heartRate', SPAN)).map(({ name }) => name);

  expect(names).toEqual(['Google Pixel Watch 3', 'Oura', 'Garmin']);
});
