import { datesIn, lastDays, sleepTimes } from '@abt/core';
import { expect, test } from 'vitest';
import { FIRST_PAGE, reported, sleep } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const TODAY = '2027-03-10';
const STAGES = { deepMin: 90, lightMin: 340, awakeMin: 20, remMin: 100 };
const listed = async (engine, page = FIRST_PAGE) =>
  (await engine.sleep.entries(page)).flatMap(({ sessions }) => sessions);

test('a night keeps its times and its date after a journey', async () => {
  const { engine, clock } = await createTestPhone();
  await engine.sleep.add(sleep(TODAY, '23:00', '07:00'));

  clock.travelTo('America/New_York');

  const [day] = await engine.sleep.daysWithin(lastDays(1, TODAY));
  expect(sleepTimes(day.night)).toEqual({ date: TODAY, bedTime: '23:00', wakeTime: '07:00' });
  expect(day.totalMin).toBe(480);
});

test.each([
  ['2027-03-28', '2027-03-31', 390],
  ['2027-10-31', '2027-11-03', 510],
])(
  'the clock change on %s counts elapsed time, in a week of seven dates',
  async (date, today, minutes) => {
    const { engine } = await createTestPhone({ now: `${today}T12:00` });
    const week = lastDays(7, today);
    for (const each of datesIn(week)) await engine.sleep.add(sleep(each, '23:00', '06:30'));

    const days = await engine.sleep.daysWithin(week);

    expect(new Set(days.map((day) => day.date)).size).toBe(7);
    expect(days.filter(({ totalMin }) => totalMin !== 450)).toMatchObject([
      { date, totalMin: minutes },
    ]);
  },
);

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'every read finds the wake date in %s',
  async (timeZone) => {
    const { engine } = await createTestPhone({ now: `${TODAY}T23:59`, timeZone });
    await engine.sleep.add(sleep(TODAY, '18:00', '00:05', { timeZone }));
    await engine.sleep.add(sleep(TODAY, '23:00', '23:55', { timeZone }));

    expect(await engine.sleep.firstDate()).toBe(TODAY);
    expect(await engine.sleep.latestDay()).toMatchObject({ date: TODAY, totalMin: 420 });
    expect(await engine.sleep.entries(FIRST_PAGE)).toMatchObject([
      { id: TODAY, sessions: [{}, {}] },
    ]);
  },
);

test('typed sleep may touch other typed sleep, but not overlap it or lie ahead', async () => {
  const { engine } = await createTestPhone();
  const night = await engine.sleep.add(sleep(TODAY, '23:00', '06:30'));

  await expect(engine.sleep.add(sleep(TODAY, '06:29', '08:00'))).rejects.toThrow('sleepOverlaps');
  await expect(engine.sleep.add(sleep(TODAY, '17:00', '18:06'))).rejects.toThrow('inFuture');
  await expect(engine.sleep.add(sleep('2027-03-08', '12:00', '06:00'))).rejects.toThrow('tooLong');
  await engine.sleep.add(sleep(TODAY, '06:30', '08:00'));
  await engine.sleep.edit(night.id, sleep(TODAY, '22:00', '06:30'));
  await expect(engine.sleep.edit(night.id, sleep(TODAY, '22:00', '07:00'))).rejects.toThrow(
    'sleepOverlaps',
  );

  expect(await engine.sleep.latestDay()).toMatchObject({ totalMin: 600 });
});

test('a correction changes a tracker’s other stages only where they no longer fit', async () => {
  const { engine, moment } = await createTestPhone();
  const night = reported('device', sleep(TODAY, '23:00', '06:30', STAGES));
  await engine.ingest({ sleepSession: [night] });

  await engine.sleep.edit(night.id, { deepMin: 80 });
  expect(await listed(engine)).toMatchObject([{ ...night, deepMin: 80, edited: true }]);

  await engine.sleep.edit(night.id, { end: moment(`${TODAY}T02:00`).at });
  expect(await listed(engine)).toMatchObject([{ deepMin: 80, lightMin: 80, remMin: 80 }]);

  await engine.sleep.edit(night.id, { deepMin: null, awakeMin: null });
  expect((await engine.sleep.latestDay()).night).toMatchObject({ stages: null, remMin: 0 });
});

test('saving tells when a tracker’s night hides the typed one', async () => {
  const { engine } = await createTestPhone();
  await engine.ingest({ sleepSession: [reported('device', sleep(TODAY, '23:00', '06:30'))] });

  expect((await engine.sleep.add(sleep(TODAY, '22:30', '07:00'))).isHidden).toBe(true);
  expect((await engine.sleep.add(sleep(TODAY, '14:00', '14:30'))).isHidden).toBe(false);
});

test('deleting a night deletes the copies that it hid, and undo hides them again', async () => {
  const { engine } = await createTestPhone();
  const night = reported('device', sleep('2027-03-09', '16:00', '23:55', STAGES));
  const copy = reported('healthStore', sleep(TODAY, '16:05', '00:05'));
  await engine.ingest({ sleepSession: [copy, night] });
  expect(await engine.sleep.latestDay()).toMatchObject({ date: '2027-03-09', totalMin: 475 });

  const undo = await engine.sleep.remove(night.id);
  expect(await engine.sleep.firstDate()).toBeNull();

  await undo();
  expect(await listed(engine)).toMatchObject([{ id: night.id }]);
});

test('pages of the list hold every visible session once, newest first', async () => {
  const { engine } = await createTestPhone();
  const dates = datesIn(lastDays(10, TODAY));
  const visible = dates.flatMap((date) => [
    reported('device', sleep(date, '23:00', '06:30')),
    reported('healthStore', sleep(date, '13:00', '13:30')),
  ]);
  const copies = dates.map((date) => reported('file', sleep(date, '23:10', '06:40')));
  await engine.ingest({ sleepSession: [...copies, ...visible] });

  const pages = await Promise.all(
    [0, 4, 8, 12].map((offset) => listed(engine, { offset, limit: 4 })),
  );

  expect(pages.flat()).toMatchObject(visible.toReversed());
});
