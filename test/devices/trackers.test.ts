import { ALL_TIME, DAY_MS, MINUTE_MS, wallClockOf } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { createPhoneAmongDevices } from './support';

const days = (phone) => phone.engine.activity.daysWithin({ from: '2027-01-01', to: '2027-12-31' });
const steps = async (phone) => (await days(phone)).map((day) => day.steps);
const nights = async (phone) =>
  (await phone.engine.sleep.daysWithin(ALL_TIME)).flatMap(({ night }) => night.sessions);

describe('a Colmi ring', () => {
  test('checks "Walk 8,000 steps" with 8,200 steps', async () => {
    const phone = await createPhoneAmongDevices();
    await phone.engine.habits.adopt('walk-8000');
    phone.ring.walk(8200);
    await phone.pair(phone.ring);

    expect(await phone.engine.habits.today()).toMatchObject([{ method: 'auto', streak: 1 }]);
  });

  test('brings a week of hourly steps, nights with stages and its battery, and gets the time', async () => {
    const phone = await createPhoneAmongDevices();
    phone.ring.walk(4000, { daysAgo: 7 });
    phone.ring.walk(1200, { hour: 8 });
    phone.ring.walk(300, { hour: 17 });
    phone.ring.sleep();
    phone.ring.setTime(phone.ring.time() - 7 * MINUTE_MS);
    await phone.pair(phone.ring);

    expect(await steps(phone)).toEqual([4000, 1500]);
    expect({ ...(await days(phone))[1].counted.hourlySteps }).toMatchObject({ 8: 1200, 17: 300 });
    expect(await nights(phone)).toMatchObject([
      {
        start: phone.moment('2027-03-09T23:15').at,
        end: phone.moment('2027-03-10T06:45').at,
        deepMin: 110,
        lightMin: 320,
        remMin: 90,
        awakeMin: 20,
      },
    ]);
    expect((await phone.pairing(phone.ring)).batteryPct).toBe(86);
    expect(phone.ring.time()).toBe(wallClockOf(phone.engine.time.moment()));
  });

  test('leaves a night where it was slept after a journey', async () => {
    const phone = await createPhoneAmongDevices();
    phone.ring.sleep();
    await phone.pair(phone.ring);
    const before = await nights(phone);

    phone.clock.travelTo('America/New_York');
    await phone.sync(phone.ring);
    expect(await nights(phone)).toEqual(before);
  });

  test.each([
    ['only the older request', 7, 1],
    ['no request', 0, 0],
  ])('syncs its steps when it answers %s for sleep', async (_, sleepRequestLength, nightCount) => {
    const phone = await createPhoneAmongDevices();
    phone.ring.update({ sleepRequestLength });
    phone.ring.walk(500);
    phone.ring.sleep();
    await phone.pair(phone.ring);
    await phone.settle();

    expect([await steps(phone), (await nights(phone)).length]).toEqual([[500], nightCount]);
    expect((await phone.pairing(phone.ring)).status).toBe('paired');
  });

  test('never replaces a day with a part of it', async () => {
    const phone = await createPhoneAmongDevices();
    for (const hour of [8, 9, 10]) phone.ring.walk(1000, { hour });
    await phone.pair(phone.ring);
    phone.ring.walk(1000);
    phone.ring.dropAfter(5);

    expect([await phone.sync(phone.ring), await steps(phone)]).toEqual(['interrupted', [3000]]);
    phone.ring.setInRange(true);
    await phone.settle();
    expect(await steps(phone)).toEqual([4000]);
  });

  test('syncs every five minutes, on opening and in the background task', async () => {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone.ring);
    phone.ring.walk(100);
    await phone.settle(5 * MINUTE_MS);
    phone.appState.setActive(false);
    phone.ring.walk(100);
    await phone.settle(10 * MINUTE_MS);
    expect(await steps(phone)).toEqual([100]);

    await phone.settled(phone.engine.runInBackground());
    expect(await steps(phone)).toEqual([200]);
    phone.ring.walk(100);
    phone.clock.advance(3 * DAY_MS);
    phone.appState.setActive(true);
    await phone.settle();
    expect(await steps(phone)).toEqual([300]);
  });
});

test('a PineTime neither lowers the day by restarting nor carries it past midnight', async () => {
  const phone = await createPhoneAmongDevices();
  const { watch } = phone;
  watch.walk(6000);
  await phone.pair(watch);
  phone.setTime('2027-03-11T00:10');
  await phone.sync(watch);
  expect(await steps(phone)).toEqual([6000]);

  watch.walk(900);
  await phone.sync(watch);
  watch.restart();
  watch.walk(40);
  await phone.sync(watch);
  expect(await steps(phone)).toEqual([6000, 900]);
});
