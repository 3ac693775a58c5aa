import { ALL_TIME } from '@abt/core';
import { expect, test } from 'vitest';
import { FIRST_PAGE, weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';
import { dump, hourlyPressureTable, importFile, preview } from './support';

const TABLE = 'Date,kg,Steps\n2027-03-01 07:30,80,9000\n2027-03-02 07:30,81,4000';
const weights = async (engine) => (await engine.body.entries(FIRST_PAGE)).toReversed();
const steps = async (engine) =>
  (await engine.activity.daysWithin(ALL_TIME)).map((day) => day.steps);

test('the preview says what is new and for which dates, and changes nothing', async () => {
  const phone = await createTestPhone();
  await phone.engine.body.add(weight(phone.moment('2027-03-01T07:30:20'), 80));
  const before = await dump(phone);

  const dates = { from: '2027-03-01', to: '2027-03-02' };
  expect((await preview(phone.engine, TABLE)).found).toEqual([
    { kind: 'activityDay', dates, new: 2, known: 0, completed: 0, deleted: 0 },
    { kind: 'bodyMeasurement', dates, new: 1, known: 1, completed: 0, deleted: 0 },
  ]);
  expect(await dump(phone)).toEqual(before);
});

test('importing twice changes nothing, also after an edit and in another zone', async () => {
  const phone = await createTestPhone();
  const { engine } = phone;
  expect(await importFile(engine, TABLE)).toBe(4);
  await engine.body.edit((await weights(engine))[0].id, { weightKg: 79 });
  const before = await dump(phone);

  phone.clock.travelTo('America/New_York');
  expect(await importFile(engine, TABLE)).toBe(0);
  expect(await dump(phone)).toEqual(before);
});

test('equal readings of one day stay apart, and are not doubled by a second import', async () => {
  const { engine } = await createTestPhone();
  const table = 'Date,BP\n2027-03-01,120/80\n2027-03-01,120/80';
  expect([await importFile(engine, table), await importFile(engine, table)]).toEqual([2, 0]);
});

test('a deleted record is offered back, and returns only if wanted', async () => {
  const { engine } = await createTestPhone();
  await importFile(engine, TABLE);
  await engine.body.remove((await weights(engine))[0].id);

  const again = await preview(engine, TABLE);
  expect(again.found[1]).toMatchObject({ new: 0, known: 1, deleted: 1 });
  expect(await again.store()).toBe(0);
  expect(await again.store({ bringBackDeleted: true })).toBe(1);
  expect(await weights(engine)).toHaveLength(2);
});

test('a second file adds to the first and lowers nothing, and undo takes back just that, after a restart', async () => {
  const phone = await createTestPhone();
  await importFile(phone.engine, TABLE);
  await importFile(
    phone.engine,
    'Date,kg,Fat,Steps\n2027-03-01T06:30Z,80,21,5000\n2027-03-02T06:30Z,,,7000\n2027-03-03T06:30Z,82,,',
  );
  expect(await steps(phone.engine)).toEqual([9000, 7000]);
  expect(await weights(phone.engine)).toMatchObject([{ fatPct: 21 }, {}, { weightKg: 82 }]);

  const engine = await phone.restart();
  expect(await engine.transfer.lastImport()).toEqual({
    fileName: 'table.csv',
    date: '2027-03-10',
    count: 3,
  });
  await engine.transfer.undoImport();
  expect(await steps(engine)).toEqual([9000, 4000]);
  expect(await weights(engine)).toMatchObject([{ fatPct: null }, { weightKg: 81 }]);
  expect(await engine.transfer.lastImport()).toBeNull();
});

test('a longer night without stages keeps the stages of the first import', async () => {
  const { engine } = await createTestPhone();
  await importFile(engine, 'Date,Bedtime,Wake time,Deep,Awake\n2027-03-02,23:00,06:30,90,20');
  await importFile(engine, 'Date,Bedtime,Wake time\n2027-03-02,23:00,07:00');

  expect((await engine.sleep.latestDay()).night).toMatchObject({
    totalMin: 480,
    stages: { deepMin: 90, awakeMin: 20 },
  });
});

test('undo spares what was edited since, and what it removed counts as new again', async () => {
  const { engine } = await createTestPhone();
  await importFile(engine, TABLE);
  await engine.body.edit((await weights(engine))[0].id, { note: 'mine' });
  await engine.transfer.undoImport();

  expect(await weights(engine)).toMatchObject([{ note: 'mine' }]);
  expect(await importFile(engine, TABLE)).toBe(3);
});

test('import freezes: 10,000 rows show progress, let other work run, and 185/95 from 2022 does not warn', async () => {
  const { engine } = await createTestPhone();
  const progress = [];
  let turns = 0;
  const timer = setInterval(() => turns++, 0);
  const found = await preview(engine, hourlyPressureTable(10_000), {
    onProgress: (done) => progress.push(done),
  });
  expect(await found.store({ onProgress: (done) => progress.push(1 + done) })).toBe(10_000);
  clearInterval(timer);

  expect(progress.length).toBeGreaterThan(1);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(turns).toBeGreaterThan(1);
  expect(await engine.heart.within({ from: '2022-01-05', to: '2022-01-05' })).toContainEqual(
    expect.objectContaining({ systolic: 185 }),
  );
  expect(await engine.heart.pendingWarning()).toBeNull();
});

test.each([
  ['cancelling', ({ cancellation }) => cancellation.abort(), /cancelled/, []],
  // A disk that takes no write cannot lose the mark of the unfinished import either.
  [
    'a full disk',
    ({ disk }) => disk.setFull(true),
    /disk is full/,
    [['unfinishedImport', '"table.csv"']],
  ],
])('%s halfway leaves the data as it was', async (_, interrupt, message, marks) => {
  const database = (await createTestPhone()).ports.sql;
  const cancellation = new AbortController();
  let inserts = 0;
  function values(statement, params) {
    if (statement.includes('INTO pressure_readings') && ++inserts === 3)
      interrupt({ ...phone, cancellation });
    return database.values(statement, params);
  }
  const phone = await createTestPhone({ sql: { values } });
  const before = await dump(phone);

  const found = await preview(phone.engine, hourlyPressureTable(1500));
  const error = await found.store({ signal: cancellation.signal }).catch((failure) => failure);
  expect((error.cause ?? error).message).toMatch(message);
  expect(await dump(phone)).toEqual({
    ...before,
    local_values: [...before.local_values, ...marks],
  });
});

test('a file can be imported before onboarding', async () => {
  const { engine } = await createTestPhone({ profile: null });
  await importFile(engine, TABLE);
  expect(await engine.body.entries(FIRST_PAGE)).toMatchObject([{ source: 'file' }, {}]);
});

test('an app that was ended while it stored a file says so at its next start', async () => {
  const database = (await createTestPhone()).ports.sql;
  let end;
  const ended = new Promise((resolve) => (end = resolve));
  function values(statement, params) {
    if (!statement.includes('INTO pressure_readings')) return database.values(statement, params);
    end(database.values('ROLLBACK', []));
    return new Promise(() => undefined);
  }
  const table = hourlyPressureTable(3);
  void importFile((await createTestPhone({ sql: { values } })).engine, table, { name: 'bp.csv' });
  await ended;

  const { engine } = await createTestPhone({ sql: database });
  expect(await engine.transfer.interruptedFile()).toBe('bp.csv');
  expect(await importFile(engine, table)).toBe(3);
  expect(await engine.transfer.interruptedFile()).toBeNull();
});
