import { HOUR_MS, isWithin, lastDays, summarisePressure } from '@abt/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pressure, reported } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const TODAY = '2027-03-10';

test('SQLite sums up each span as the rules would, without hidden duplicates', async () => {
  const { engine } = await createTestPhone();
  const draft = fc.record({
    source: fc.constantFrom('device', 'healthStore', 'file'),
    hoursAgo: fc.nat(24 * 500),
    systolic: fc.constantFrom(119, 120, 129, 130, 139, 140, 179, 180),
    diastolic: fc.constantFrom(60, 79, 80, 89, 90, 119, 120),
    pulse: fc.option(fc.integer({ min: 35, max: 135 })),
  });
  const pressureReading = fc.sample(draft, { seed: 1, numRuns: 2000 }).map((each) => {
    const taken = { at: engine.time.now() - each.hoursAgo * HOUR_MS, offsetMin: 60 };
    return reported(each.source, pressure(taken, each.systolic, each.diastolic, each.pulse));
  });
  await engine.ingest({ pressureReading });

  for (const range of [30, 365, 3650].map((days) => lastDays(days, TODAY))) {
    const readings = await engine.heart.within(range);
    const { columns, total } = await engine.heart.chart(range);
    expect(total).toEqual(summarisePressure(readings));
    for (const { span, summary } of columns) {
      expect(summary).toEqual(
        summarisePressure(readings.filter(({ date }) => isWithin(date, span))),
      );
    }
  }
});

test('readings have a bar each while they fit, and a mean keeps a very high one in sight', async () => {
  const { engine, moment } = await createTestPhone();
  const month = lastDays(30, TODAY);
  await engine.heart.add(pressure(moment('2027-03-09T08:00'), 185, 95));
  await engine.heart.add(pressure(moment('2027-03-09T12:00'), 110, 70));
  expect((await engine.heart.chart(month)).columns).toMatchObject([
    { reading: { systolic: 185 } },
    { reading: { systolic: 110 } },
  ]);

  await engine.heart.add(pressure(moment('2027-03-09T20:00'), 110, 70));
  expect((await engine.heart.chart(lastDays(7, TODAY))).columns).toHaveLength(3);
  expect((await engine.heart.chart(month)).columns).toMatchObject([
    { reading: null, summary: { count: 3, highestSystolic: 185, categories: { crisis: 1 } } },
  ]);
});

test('a reading stays on its own date after a journey', async () => {
  const { engine, moment, clock } = await createTestPhone();
  await engine.heart.add(pressure(moment('2027-03-10T00:30'), 120, 80));
  clock.travelTo('America/Los_Angeles');

  const { columns } = await engine.heart.chart(lastDays(7, TODAY));
  expect(columns).toMatchObject([{ span: { from: TODAY, to: TODAY } }]);
});

test('the charts page back to the first reading or the first day of heart rate', async () => {
  const { engine, moment } = await createTestPhone();
  expect(await engine.heart.firstDate()).toBeNull();

  await engine.heart.add(pressure(moment('2027-02-01T08:00'), 120, 80));
  expect(await engine.heart.firstDate()).toBe('2027-02-01');

  const day = { date: '2026-12-24', minBpm: 50, meanBpm: 70, maxBpm: 120 };
  await engine.ingest({ heartRateDay: [reported('healthStore', day)] });
  expect(await engine.heart.firstDate()).toBe('2026-12-24');
});
