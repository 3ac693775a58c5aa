import { datesIn, daysBetween, lastDays, massToKg, parseDecimal, withTrend } from '@abt/core';
import { expect, test } from 'vitest';
import { createFormat } from '../../app/src/i18n/format';
import { dateAxis } from '../../app/src/ui/chart/axes';
import { FIRST_PAGE, reported, weight } from '../support/entries';
import { openTestDatabase } from '../support/sqlite';
import { createTestPhone } from '../support/testPhone';

const TODAY = '2027-03-10';

const importDaily = ({ engine, moment }, dates, kgOn) =>
  engine.ingest({
    bodyMeasurement: dates.map((date, day) =>
      reported('file', weight(moment(`${date}T07:00`), kgOn(day)), date),
    ),
  });

test('every weight from 44.1 to 661.3 lb is shown as typed after ten unit switches', async () => {
  const { engine, moment } = await createTestPhone({ profile: { units: 'imperial' } });
  const typed = Array.from({ length: 6173 }, (_, step) => ((441 + step) / 10).toFixed(1));
  const { at, offsetMin } = moment(`${TODAY}T07:00`);
  await engine.ingest({
    bodyMeasurement: typed.map((text, step) => {
      const kg = massToKg('imperial', parseDecimal(text));
      return reported('manual', weight({ at: at - step * 3_600_000, offsetMin }, kg), `w${step}`);
    }),
  });
  for (let turn = 0; turn < 10; turn++) {
    await engine.profile.update({ units: turn % 2 ? 'imperial' : 'metric' });
  }

  const { units } = await engine.profile.get();
  const format = createFormat({ t: String, tag: 'en', units, today: TODAY });
  const entries = await engine.body.entries({ offset: 0, limit: 10_000 });
  expect(entries.map(({ weightKg }) => format.mass(weightKg).value)).toEqual(typed);
});

test('six years of weights have year labels, and keep their true extremes and their gap', async () => {
  const phone = await createTestPhone();
  const range = lastDays(2191 + 90, TODAY);
  const dates = datesIn(range).filter((_, day) => day < 1000 || day >= 1090);
  await importDaily(phone, dates, (day) => ({ 300: 71.3, 1500: 96.7 })[day] ?? 82 + Math.sin(day));

  const { points, maxGapDays, ends } = await phone.engine.body.history('weightKg', range);

  expect(points.length).toBeLessThan(120);
  expect(Math.min(...points.map(({ low }) => low))).toBe(71.3);
  expect(Math.max(...points.map(({ high }) => high))).toBe(96.7);
  const afterGaps = points
    .slice(1)
    .filter(({ from }, index) => daysBetween(points[index].to, from) > maxGapDays);
  expect(afterGaps).toMatchObject([{ from: dates[1000] }]);
  expect([ends.first.date, ends.last.date]).toEqual([range.from, TODAY]);
  const { labels } = dateAxis(range, createFormat({ t: String, tag: 'en', today: TODAY }));
  expect(labels.map(({ text }) => text).join(' ')).toBe('2021 2022 2023 2024 2025 2026 2027');
});

test('a month’s trend is that of the whole history', async () => {
  const phone = await createTestPhone();
  const dates = datesIn(lastDays(400, TODAY)).filter((_, day) => day % 3 === 0);
  const kgOn = (day) => 110 - day / 5 + Math.sin(day);
  await importDaily(phone, dates, kgOn);

  const { points } = await phone.engine.body.history('weightKg', lastDays(30, TODAY));

  const whole = withTrend(dates.map((date, day) => ({ date, value: kgOn(day) })));
  expect(points.map(({ smooth }) => smooth)).toEqual(
    whole.slice(-10).map(({ trend }) => expect.closeTo(trend, 3)),
  );
});

test('the trend takes a day’s first visible weight, and the chart its extremes', async () => {
  const { engine, moment } = await createTestPhone();
  await engine.body.add(weight(moment('2027-03-09T07:00'), 80));
  await engine.body.add(weight(moment('2027-03-10T17:00'), 83));
  await engine.body.add(weight(moment('2027-03-10T07:01'), 81));
  await engine.ingest({
    bodyMeasurement: [reported('file', weight(moment('2027-03-10T07:00'), 70, { fatPct: 20 }))],
  });

  expect(await engine.body.overview()).toMatchObject({ latest: { weightKg: 83 }, trendKg: 80.1 });
  const { points } = await engine.body.history('weightKg', lastDays(1, TODAY));
  expect(points).toEqual([{ from: TODAY, to: TODAY, low: 81, high: 83, smooth: 80.1 }]);
  expect((await engine.body.history('weightKg', lastDays(365, TODAY))).points).toMatchObject([
    { low: 80 },
  ]);
  expect(await engine.body.latest('fatPct')).toBeNull();
});

test('each composition value keeps its own latest measurement, through edit and undo', async () => {
  const { engine, moment } = await createTestPhone();
  const { body } = engine;
  await body.add(weight(moment('2026-01-05T07:00'), 84, { fatPct: 24, boneKg: 3.3 }));
  const { id } = await body.add(weight(moment('2027-03-01T07:00'), 81.237, { fatPct: 21 }));
  await body.add(weight(moment('2027-03-10T07:00'), 80));
  expect(await body.latest('boneKg')).toMatchObject({
    date: '2026-01-05',
    value: 3.3,
    weightKg: 84,
  });
  expect(await body.latest('waterPct')).toBeNull();

  await body.edit(id, { fatPct: 22 });
  const undo = await body.remove(id);
  expect(await body.latest('fatPct')).toMatchObject({ value: 24 });
  await undo();
  expect(await body.latest('fatPct')).toMatchObject({
    date: '2027-03-01',
    value: 22,
    weightKg: 81.237,
  });
});

test('an impossible weight changes nothing', async () => {
  const { engine, moment } = await createTestPhone();
  await expect(engine.body.add(weight(moment('2027-03-10T18:06'), 80))).rejects.toThrow('inFuture');
  await expect(engine.body.add(weight(moment('2027-03-10T07:00'), 300.1))).rejects.toThrow(
    'weightKg',
  );
  await expect(engine.body.edit('unknown', { weightKg: 80 })).rejects.toThrow('gone');
  expect(await engine.body.entries(FIRST_PAGE)).toEqual([]);
});

test('what Today and Body read at first neither sorts nor scans the table', async () => {
  const database = await openTestDatabase();
  const plans = [];
  const values = async (sql, params) => {
    if (sql.startsWith('select') && sql.includes('body_measurements')) {
      plans.push(
        ...(await database.values(`EXPLAIN QUERY PLAN ${sql}`, params)).map((row) => row[3]),
      );
    }
    return database.values(sql, params);
  };
  const { engine, moment } = await createTestPhone({ sql: { values } });
  await engine.body.add(weight(moment('2027-03-10T07:00'), 80));
  await engine.idle();
  plans.length = 0;

  await engine.body.overview();
  await engine.body.history('weightKg', lastDays(30, TODAY));
  await engine.body.latest('fatPct');

  expect(plans.filter((step) => /^SCAN \w+$|B-TREE FOR ORDER BY/.test(step))).toEqual([]);
  expect(plans.join()).toContain('body_measurements_fatPct');
});
