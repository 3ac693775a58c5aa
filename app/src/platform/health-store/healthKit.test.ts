import { DAY_MS } from '@abt/core';
import { expect, test, vi } from 'vitest';
import { createHealthKit } from './healthKit';
import { DIASTOLIC, SYSTOLIC } from './healthKitSamples';

// Replies are shaped as the library's Swift source builds them.

const NOW = Date.parse('2027-03-10T17:00Z');
const SPAN = { start: NOW - 2 * DAY_MS, end: NOW };
const adapter = (library) => createHealthKit(library, { now: () => NOW });
const from = (name, bundleIdentifier, productType) => ({
  sourceRevision: { source: { name, bundleIdentifier }, productType },
});
const sample = (more) => ({
  uuid: 'a',
  startDate: new Date(NOW - 1000),
  endDate: new Date(NOW),
  metadata: {},
  ...from('App', 'com.example', 'iPhone17,1'),
  ...more,
});

test('pressure is asked for by both its parts, and nothing is asked to write', async () => {
  const requestAuthorization = vi.fn();
  await adapter({ requestAuthorization }).requestAccess(['pressure']);
  expect(requestAuthorization).toHaveBeenCalledWith({ toRead: [SYSTOLIC, DIASTOLIC] });
});

test('access claims no knowledge of refusals, and reports a lock and a limited history', async () => {
  const access = (isOpen, limits) =>
    adapter({
      isProtectedDataAvailable: () => isOpen,
      getEarliestAuthorizedSampleDates: async () => limits,
    }).access(['pressure']);

  expect(await access(true, {})).toMatchObject({ allowed: null, history: 'full', isLocked: false });
  expect(await access(true, { [SYSTOLIC]: new Date(NOW) })).toMatchObject({ history: 'limited' });
  expect(await access(false, {})).toMatchObject({ isLocked: true });
});

test('weight is asked for in kilograms, and body fat comes as a fraction', async () => {
  const store = adapter({
    queryQuantitySamples: async (_, { unit }) => [
      sample({ quantity: { kg: 80, '%': 0.175 }[unit] }),
    ],
  });
  expect(await store.samples('weight', SPAN)).toMatchObject([{ weightKg: 80 }]);
  expect(await store.samples('bodyFat', SPAN)).toMatchObject([{ fatPct: 17.5 }]);
});

test('pressure is picked by type and converted, and half a reading is none', async () => {
  const reading = (unit, diastolic, systolic) =>
    sample({
      objects: [
        { quantityType: DIASTOLIC, quantity: diastolic, unit },
        ...(systolic ? [{ quantityType: SYSTOLIC, quantity: systolic, unit }] : []),
      ],
    });
  const queryCorrelationSamples = async () => [
    reading('mmHg', 80, 120),
    reading('kPa', 12, 20),
    reading('mmHg', 80),
    reading('cmAq', 110, 160),
  ];

  expect(await adapter({ queryCorrelationSamples }).samples('pressure', SPAN)).toMatchObject([
    { systolic: 120, diastolic: 80 },
    { systolic: expect.closeTo(150, 1), diastolic: expect.closeTo(90, 1) },
  ]);
});

test('sleep values have HealthKit’s meaning, and a zone counts only if it exists', async () => {
  const zones = ['Asia/Kolkata', 'Middle/Earth'];
  const queryCategorySamples = async () =>
    [0, 1, 2, 3, 4, 5].map((value) => sample({ value, metadata: { HKTimeZone: zones[value] } }));

  const samples = await adapter({ queryCategorySamples }).samples('sleep', SPAN);

  expect(samples.map(({ stages }) => stages[0].stage).join()).toBe(
    'inBed,asleep,awake,light,deep,rem',
  );
  expect(samples.slice(0, 3).map(({ startOffsetMin }) => startOffsetMin)).toEqual([
    330,
    null,
    null,
  ]);
});

test('buckets without a value, or outside the span, are left out', async () => {
  const store = adapter({
    queryStatisticsCollectionForQuantity: async () => [
      { startDate: new Date(SPAN.start - DAY_MS), sumQuantity: { quantity: 12 } },
      { startDate: new Date(SPAN.start), sumQuantity: { quantity: 7639.4 } },
      { startDate: new Date(SPAN.start + DAY_MS) },
      { startDate: new Date(SPAN.end), sumQuantity: { quantity: 3 } },
    ],
  });
  expect(await store.stepTotals(SPAN, 'day')).toEqual([
    { at: SPAN.start, offsetMin: null, steps: 7639.4 },
  ]);
  expect(await store.heartRateDays(SPAN)).toEqual([]);
});

test('paging goes on until a page has neither samples nor deletions', async () => {
  const pages = {
    first: { correlations: [sample({ objects: [] })], deletedSamples: [], newAnchor: 'second' },
    second: { correlations: [], deletedSamples: [{ uuid: 'b' }], newAnchor: 'third' },
    third: { correlations: [], deletedSamples: [], newAnchor: 'fourth' },
  };
  const store = adapter({
    queryCorrelationSamplesWithAnchor: async (_, { anchor }) => pages[anchor],
  });

  expect(
    await Promise.all(Object.keys(pages).map((anchor) => store.changes('pressure', anchor))),
  ).toEqual([
    { written: [], deletedIds: [], token: 'second', hasMore: true },
    { written: [], deletedIds: ['b'], token: 'third', hasMore: true },
    { written: [], deletedIds: [], token: 'fourth', hasMore: false },
  ]);
});

test('a revoked type reads as empty', async () => {
  const none = async () => [];
  const store = adapter({ queryQuantitySamples: none, queryStatisticsCollectionForQuantity: none });
  expect(await store.earliest('steps')).toBeNull();
  expect(await store.stepTotals(SPAN, 'hour')).toEqual([]);
  expect(await store.watches('heartRate', SPAN)).toEqual([]);
});

test('an error is never taken for no data', async () => {
  const fail = () => Promise.reject(new Error('Protected health data is inaccessible'));
  const store = adapter({ queryQuantitySamples: fail, queryQuantitySamplesWithAnchor: fail });
  await expect(store.earliest('weight')).rejects.toThrow('inaccessible');
  await expect(store.samples('weight', SPAN)).rejects.toThrow('inaccessible');
  await expect(store.changes('weight', 'anchor')).rejects.toThrow('inaccessible');
});

test('a watch is known by its device or its app', async () => {
  const queryQuantitySamples = async () => [
    sample({ ...from('Mine', 'com.apple.health.2', 'Watch7,1'), device: { name: 'Apple Watch' } }),
    sample(from('Oura', 'com.ouraring.oura', 'iPhone17,1')),
    sample({ ...from('iPhone', 'com.apple.health.1', 'iPhone17,1'), device: { name: 'iPhone' } }),
    sample(from('WW', 'com.weightwatchers.app', 'iPhone17,1')),
  ];
  const watches = await adapter({ queryQuantitySamples }).watches('steps', SPAN);
  expect(watches.map(({ name }) => name)).toEqual(['Apple Watch', 'Oura']);
});
