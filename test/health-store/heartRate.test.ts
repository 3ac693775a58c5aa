import { lastDays } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { FIRST_PAGE } from '../support/entries';
import { createStorePhone, PLATFORMS } from './storePhone';

describe.each(PLATFORMS)('%s', (platform) => {
  test('heart rate becomes a daily range, follows a deletion and never warns', async () => {
    const { engine, store, write, connect, reopen } = await createStorePhone(platform);
    const chart = (days) => engine.heartRate.chart(lastDays(days, '2027-03-10'));
    expect(await chart(7)).toBeNull();
    write('heartRate', 'watch', '03-08T12:00', 60);
    write('heartRate', 'watch', '03:00', 38);
    write('heartRate', 'watch', '12:00', 77);
    write('heartRate', 'watch', '17:00', 155, { id: 'run' });

    await connect();

    expect(await chart(7)).toMatchObject({
      columns: [
        { span: { from: '2027-03-08' }, minBpm: 60, maxBpm: 60 },
        { span: { from: '2027-03-10' }, minBpm: 38, meanBpm: 90, maxBpm: 155 },
      ],
      total: { minBpm: 38, meanBpm: 75, maxBpm: 155 },
    });
    expect((await chart(3650)).columns).toMatchObject([{ minBpm: 38, meanBpm: 75, maxBpm: 155 }]);
    expect(await engine.heart.pendingWarning()).toBeNull();

    store.remove('heartRate', ['run']);
    await reopen();
    expect((await chart(7)).total.maxBpm).toBe(77);
  });
});

test('a corrected day stands against the store, and deleting it takes the store’s row too', async () => {
  const { engine, write, connect, reopen } = await createStorePhone('healthConnect');
  const { heartRate } = engine;
  const corrected = { minBpm: 55, meanBpm: 70, maxBpm: 140 };
  write('heartRate', 'watch', '12:00', 240);
  await connect('heartRate');

  await heartRate.correct('2027-03-10', corrected);
  write('heartRate', 'watch', '13:00', 60);
  await reopen();
  const entries = await heartRate.entries(FIRST_PAGE);
  expect(entries).toMatchObject([{ ...corrected, source: 'manual' }]);
  expect((await heartRate.chart(lastDays(7, '2027-03-10'))).total).toEqual(corrected);

  const undo = await heartRate.remove(entries[0].id);
  expect(await heartRate.entries(FIRST_PAGE)).toEqual([]);
  await undo();
  expect(await heartRate.entries(FIRST_PAGE)).toMatchObject([corrected]);
});
