import { localTime, wakeMoment } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { createStorePhone, PLATFORMS } from './storePhone';

const EVENING = ['03-09T23:00', 'light', '01:00', 'deep', '02:30'];
const NIGHT = [...EVENING, 'awake', '02:50', 'rem', '04:00', 'light', '06:30'];

describe.each(PLATFORMS)('%s', (platform) => {
  test('a night has its stages, with REM inside light sleep, and is counted once', async () => {
    const { writeSleep, connect, nights } = await createStorePhone(platform);
    writeSleep('bed', 'phone', '03-09T22:30', 'inBed', '06:45');
    writeSleep('so far', 'watch', ...EVENING);
    writeSleep('whole', 'watch', ...NIGHT);

    await connect('sleep');

    expect(await nights()).toMatchObject([
      {
        totalMin: 450,
        stages: { deepMin: 90, lightMin: 340, awakeMin: 20 },
        sessions: [{ remMin: 70, source: 'healthStore' }],
      },
    ]);
  });

  test('a night grows, goes with its samples and returns with new ones', async () => {
    const { store, writeSleep, connect, reopen, nights } = await createStorePhone(platform);
    writeSleep('so far', 'watch', ...EVENING);
    await connect('sleep');
    const [{ id }] = (await nights())[0].sessions;

    writeSleep('whole', 'watch', ...NIGHT);
    await reopen();
    expect(await nights()).toMatchObject([{ totalMin: 450, sessions: [{ id }] }]);

    store.remove('sleep', ['so far', 'whole']);
    await reopen();
    expect(await nights()).toEqual([]);

    writeSleep('anew', 'watch', ...NIGHT);
    await reopen();
    expect(await nights()).toMatchObject([{ totalMin: 450, sessions: [{ id }] }]);
  });

  test('a night that the user deleted stays away when the watch reports it too', async () => {
    const { engine, writeSleep, connect, reopen, nights } = await createStorePhone(platform);
    writeSleep('bed', 'phone', '03-09T22:30', 'inBed', '06:45');
    await connect('sleep');
    await engine.sleep.remove((await nights())[0].sessions[0].id);

    writeSleep('whole', 'watch', ...NIGHT);
    await reopen();

    expect(await nights()).toEqual([]);
  });

  test('a night slept in Berlin keeps its times when it is imported in New York', async () => {
    const { clock, writeSleep, connect, nights } = await createStorePhone(platform);
    writeSleep('whole', 'watch', ...NIGHT);
    clock.travelTo('America/New_York');

    await connect('sleep');

    expect((await nights()).map((night) => localTime(wakeMoment(night)))).toEqual(['06:30']);
  });

  test('body fat joins its day’s nearest weight, and leaves it when deleted', async () => {
    const { store, write, connect, reopen, weights } = await createStorePhone(platform);
    write('weight', 'scale', '07:00', 80);
    write('weight', 'scale', '17:00', 81.5);
    write('bodyFat', 'scale', '16:00', 25, { id: 'fat' });

    await connect();
    expect(await weights()).toMatchObject([
      { weightKg: 81.5, fatPct: 25 },
      { weightKg: 80, fatPct: null },
    ]);

    store.remove('bodyFat', ['fat']);
    await reopen();
    expect(await weights()).toMatchObject([{ fatPct: null }, { fatPct: null }]);
  });

  test('body fat without a weight is reported as skipped, and joins a later one', async () => {
    const { write, connect, reopen, weights, status } = await createStorePhone(platform);
    write('weight', 'scale', '03-09T23:55', 80);
    write('bodyFat', 'scale', '00:05', 25);

    await connect();
    expect(await weights()).toMatchObject([{ fatPct: null }]);
    expect((await status()).skippedFat).toBe(1);

    write('weight', 'scale', '07:00', 81);
    await reopen();
    expect(await weights()).toMatchObject([{ weightKg: 81, fatPct: 25 }, { fatPct: null }]);
    expect((await status()).skippedFat).toBe(0);
  });

  test('an impossible value is left out and the rest go on', async () => {
    const { write, connect, weights, readings, steps } = await createStorePhone(platform);
    write('weight', 'scale', '06:00', 4.2);
    write('weight', 'scale', '07:00', 80);
    write('bodyFat', 'scale', '07:00', 0);
    write('pressure', 'cuff', '08:00', 80, { diastolic: 120 });
    write('steps', 'phone', '09:00', 2_000_000);

    await connect();

    expect(await weights()).toMatchObject([{ weightKg: 80, fatPct: null }]);
    expect([await readings(), await steps()]).toEqual([[], {}]);
  });

  test('a deletion in the store removes the record, unless the user has edited it', async () => {
    const { engine, store, write, connect, reopen, weights, readings } =
      await createStorePhone(platform);
    write('weight', 'scale', '03-09T07:00', 80, { id: 'a' });
    write('weight', 'scale', '07:00', 98, { id: 'b' });
    write('pressure', 'cuff', '08:00', 120, { id: 'c', diastolic: 80 });
    await connect();
    await engine.body.edit((await weights())[0].id, { weightKg: 81 });

    store.remove('weight', ['a', 'b']);
    store.remove('pressure', ['c']);
    await reopen();

    expect(await weights()).toMatchObject([{ weightKg: 81, edited: true }]);
    expect(await readings()).toEqual([]);
  });

  test('a pressure reading gets the cuff’s pulse, never the watch’s', async () => {
    const { engine, write, connect, readings } = await createStorePhone(platform);
    write('pressure', 'cuff', '08:00', 120, { diastolic: 80 });
    write('heartRate', 'cuff', '08:00', 64);
    write('pressure', 'cuff', '17:00', 135.4, { diastolic: 84.6 });
    write('heartRate', 'watch', '17:00', 155);

    await connect();

    expect(await readings()).toMatchObject([
      { systolic: 135, diastolic: 85, pulse: null },
      { systolic: 120, diastolic: 80, pulse: 64 },
    ]);
    expect(await engine.heart.pendingWarning()).toBeNull();
  });

  test('a critical pulse that is written after its pressure still warns', async () => {
    const { engine, write, connect, reopen } = await createStorePhone(platform);
    write('heartRate', 'watch', '03-01T12:00', 70);
    write('pressure', 'cuff', '17:59', 120, { diastolic: 80 });
    await connect();

    write('heartRate', 'cuff', '17:59', 35);
    await reopen();

    expect(await engine.heart.pendingWarning()).toMatchObject({ reason: 'lowPulse' });
  });

  test.each([
    ['03-09T18:00', true],
    ['03-09T17:59', false],
  ])('185/95 from %s warns at 18:00 the next day: %s', async (time, warns) => {
    const { engine, write, connect, readings } = await createStorePhone(platform);
    write('pressure', 'cuff', time, 185, { diastolic: 95 });

    await connect('pressure');

    expect(await readings()).toHaveLength(1);
    expect((await engine.heart.pendingWarning()) !== null).toBe(warns);
  });
});

test('a record that Health Connect corrects is revised in place', async () => {
  const { write, connect, reopen, weights } = await createStorePhone('healthConnect');
  write('weight', 'scale', '07:00', 108, { id: 'typo' });
  await connect('weight');
  const [{ id }] = await weights();

  write('weight', 'scale', '01-05T07:00', 80, { id: 'typo' });
  await reopen();

  expect(await weights()).toMatchObject([{ id, weightKg: 80, date: '2027-01-05' }]);
});
