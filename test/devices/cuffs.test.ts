import { DAY_MS, HOUR_MS, MINUTE_MS, wallClockOf } from '@abt/core';
import { createCuff } from '@abt/dev/src/stand-ins/devices/cuff';
import { createEngine } from '@abt/engine';
import { describe, expect, test, vi } from 'vitest';
import { createPhoneAmongDevices } from './support';

const systolics = async (phone) => (await phone.readings()).map(({ systolic }) => systolic);

/** Measures each value in turn, `gapMs` apart. */
const series = (phone, cuff, values, gapMs = HOUR_MS) =>
  phone.whileAway(cuff, () => {
    for (const systolic of values) {
      phone.clock.advance(gapMs);
      cuff.measure({ systolic, diastolic: 80 });
    }
  });

test('measuring is enough for a reading to arrive', async () => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  phone.setTime('2027-03-10T19:30');

  phone.cuff.measure({ systolic: 128, diastolic: 82, pulse: 61, irregularPulse: true });
  await phone.settle();

  const [device] = await phone.engine.devices.known();
  const takenAt = phone.clock.now();
  expect(device).toMatchObject({ type: 'bpMonitor', name: 'A&D UA-651BLE' });
  expect(await phone.readings()).toMatchObject([
    { systolic: 128, diastolic: 82, pulse: 61, irregularPulse: true, takenAt, deviceId: device.id },
  ]);
  expect(await phone.pairing(phone.cuff)).toMatchObject({
    status: 'paired',
    batteryPct: 86,
    lastSyncAt: takenAt,
  });
});

test('three readings 30 s apart are three rows and one warning', async () => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  await series(phone, phone.cuff, [182, 171, 165], 30_000);

  expect(await systolics(phone)).toEqual([182, 171, 165]);
  expect((await phone.engine.heart.pendingWarning()).readingIds).toHaveLength(1);
});

test('a failed measurement and a malformed packet are skipped, and the rest go on', async () => {
  const phone = await createPhoneAmongDevices();
  phone.cuff.failMeasurement();
  phone.cuff.store([1, 2, 3]);
  phone.cuff.measure({ systolic: 120, diastolic: 80 });
  await phone.pair(phone.cuff);

  expect(await systolics(phone)).toEqual([120]);
  expect(await phone.engine.heart.pendingWarning()).toBeNull();
});

test('a real 270/130 is kept and warns', async () => {
  const phone = await createPhoneAmongDevices();
  phone.cuff.measure({ systolic: 270, diastolic: 130 });
  await phone.pair(phone.cuff);

  expect((await phone.engine.heart.pendingWarning()).reading.systolic).toBe(270);
});

test('an Omron gets the time only after it has sent its own', async () => {
  const phone = await createPhoneAmongDevices();
  const cuff = phone.addDevice(createCuff, { name: 'BLEsmart_01', layout: 'oneUser', clock: null });
  const steps = [];
  const clockOf = ({ notify }, clock = cuff.clockAt()) => ({
    ...clock,
    onSubscribe: () => notify(clock, clock.read()).then(() => steps.push('sent')),
    write: () => steps.push('set'),
  });
  phone.bluetooth.add({
    ...cuff,
    accept: (central) => [...cuff.accept(central), clockOf(central)],
  });
  await series(phone, cuff, [121, 122]);
  await phone.pair(cuff);

  expect([steps, await systolics(phone)]).toEqual([
    ['sent', 'set'],
    [121, 122],
  ]);
});

test('a second phone gives a reading and its device the same ids', async () => {
  const ids = [];
  for (const bleId of ['an address', 'another address']) {
    const phone = await createPhoneAmongDevices();
    phone.cuff.measure({ systolic: 120, diastolic: 80 });
    await phone.pair(phone.bluetooth.add({ ...phone.cuff, bleId }));
    const [{ id, deviceId }] = await phone.readings();
    ids.push({ id, deviceId });
  }
  expect(ids[1]).toEqual(ids[0]);
});

describe('a cuff that sends its whole memory every time', () => {
  test('leaves 30 rows and one warning, across a change of zone', async () => {
    const phone = await createPhoneAmongDevices();
    const { engine, sharedCuff } = phone;
    await series(
      phone,
      sharedCuff,
      Array.from({ length: 30 }, (_, index) => 155 + index),
    );
    await phone.pair(sharedCuff, { slot: 0 });
    const first = await phone.readings();
    await engine.heart.dismissWarning(await engine.heart.pendingWarning());

    phone.clock.travelTo('America/New_York');
    expect([await phone.sync(sharedCuff), await phone.sync(sharedCuff)]).toEqual([
      'paired',
      'paired',
    ]);

    expect(first).toHaveLength(30);
    expect(await phone.readings()).toEqual(first);
    expect(await engine.heart.pendingWarning()).toBeNull();
  });

  test('undoes no edit or deletion, even when paired anew', async () => {
    const phone = await createPhoneAmongDevices();
    const { engine, basicCuff } = phone;
    await series(phone, basicCuff, [121, 122, 123]);
    await phone.pair(basicCuff);
    const [edited, deleted] = await phone.readings();
    await engine.heart.edit(edited.id, { systolic: 111 });
    await engine.heart.remove(deleted.id);

    await engine.devices.forget(basicCuff.bleId);
    await phone.pair(basicCuff);

    expect(await systolics(phone)).toEqual([111, 123]);
  });
});

describe('a cuff that sends each record once', () => {
  test('loses none when the connection drops', async () => {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone.cuff);
    phone.cuff.dropAfter(2);
    await series(phone, phone.cuff, [121, 122, 123, 124]);
    expect(await systolics(phone)).toEqual([121, 122]);

    phone.cuff.setInRange(true);
    await phone.settle();
    expect(await systolics(phone)).toEqual([121, 122, 123, 124]);
  });

  test.each(['before', 'during'])(
    'loses none when storage fills up %s a transfer',
    async (when) => {
      const phone = await createPhoneAmongDevices();
      await phone.pair(phone.cuff);
      phone.disk.setFull(when === 'before');
      const stop = phone.engine.onChange(({ records }) => records.size && phone.disk.setFull(true));
      await series(phone, phone.cuff, [121, 122, 123]);
      expect((await phone.pairing(phone.cuff)).status).toBe('notSaved');
      expect(await systolics(phone)).toEqual(when === 'before' ? [] : [121]);
      expect(phone.errors.splice(0)).not.toEqual([]);

      stop();
      phone.disk.setFull(false);
      await phone.settle(MINUTE_MS);
      expect(await systolics(phone)).toEqual([121, 122, 123]);
    },
  );
});

describe('a shared cuff', () => {
  test('never gives user 2’s memory to user 1', async () => {
    const phone = await createPhoneAmongDevices();
    phone.sharedCuff.measure({ user: 2, systolic: 190, diastolic: 100 });
    phone.sharedCuff.measure({ user: 1, systolic: 120, diastolic: 80, pulse: 63 });
    const { userQuestion } = await phone.find(phone.sharedCuff);
    await phone.pair(phone.sharedCuff, { slot: userQuestion.slots[0] });

    expect(await phone.readings()).toMatchObject([{ systolic: 120, pulse: 63 }]);
    expect(await phone.engine.devices.held()).toEqual([]);
    expect(await phone.engine.heart.pendingWarning()).toBeNull();
  });

  test('of an unknown model is bound by the first reading that the user claims', async () => {
    const phone = await createPhoneAmongDevices();
    const { devices } = phone.engine;
    const cuff = phone.addDevice(createCuff, {
      name: 'BLESmart_01',
      layout: 'users',
      clock: 'currentTime',
    });
    cuff.measure({ user: 1, systolic: 150, diastolic: 90 });
    phone.clock.advance(HOUR_MS);
    cuff.measure({ user: 2, systolic: 121, diastolic: 80 });
    await phone.pair(cuff);
    expect(await phone.readings()).toEqual([]);

    const [mine, onWrongSlot] = await devices.held();
    await devices.claim(mine.id);
    await devices.claim(onWrongSlot.id);
    phone.clock.advance(HOUR_MS);
    cuff.measure({ user: 1, systolic: 151, diastolic: 90 });
    cuff.measure({ user: 2, systolic: 122, diastolic: 80 });
    await phone.settle();

    expect(await systolics(phone)).toEqual([150, 121, 122]);
    expect(await devices.held()).toEqual([]);
  });
});

describe('a wrong clock that can be read', () => {
  test.each([
    ['years behind', -2000 * DAY_MS],
    ['decades ahead', 25_000 * DAY_MS],
    ['on winter time', -HOUR_MS],
    ['on summer time', HOUR_MS],
  ])('is corrected when %s, also in the rest of a broken transfer', async (_, errorMs) => {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone.cuff);
    const start = phone.clock.now();
    phone.cuff.setTime(phone.cuff.time() + errorMs);
    phone.cuff.dropAfter(1);
    await series(phone, phone.cuff, [121, 122, 123], DAY_MS);
    phone.cuff.setInRange(true);
    await phone.settle();
    await series(phone, phone.cuff, [124], DAY_MS);

    const days = (await phone.readings()).map(({ takenAt }) => (takenAt - start) / DAY_MS);
    expect(days).toEqual([1, 2, 3, 4]);
    expect(phone.cuff.time()).toBe(wallClockOf(phone.engine.time.moment()));
  });

  test('is not held against a later reading when the clock has merely drifted', async () => {
    const phone = await createPhoneAmongDevices();
    phone.cuff.setTime(Date.UTC(2094, 0));
    await phone.pair(phone.cuff);
    phone.cuff.setTime(phone.cuff.time() + 90_000);
    await series(phone, phone.cuff, [121], DAY_MS);

    expect(await systolics(phone)).toEqual([121]);
  });

  test('leaves readings from before a change of batteries their time', async () => {
    const phone = await createPhoneAmongDevices();
    const start = phone.clock.now();
    await series(phone, phone.cuff, [121], DAY_MS);
    phone.cuff.changeBatteries();
    await series(phone, phone.cuff, [122], DAY_MS);
    await phone.pair(phone.cuff);

    const days = (await phone.readings()).map(({ takenAt }) => (takenAt - start) / DAY_MS);
    expect(days).toEqual([1, 2]);
  });
});

describe('a wrong clock that cannot be read', () => {
  async function phoneWithResetCuff() {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone.basicCuff);
    phone.basicCuff.changeBatteries();
    return phone;
  }

  test('gives the newest record its arrival time and holds the rest until they are dated', async () => {
    const phone = await phoneWithResetCuff();
    const { devices } = phone.engine;
    await series(phone, phone.basicCuff, [121, 122, 123], DAY_MS);
    expect(await phone.readings()).toMatchObject([{ systolic: 123, takenAt: phone.clock.now() }]);
    const [second, first] = await devices.held();
    expect([first, second]).toMatchObject([{ isUndated: true }, { record: { systolic: 122 } }]);

    const { at: takenAt, offsetMin } = phone.moment('2027-03-12T08:00');
    await devices.date(second.id, { takenAt, offsetMin });
    await devices.decline([first.id]);
    await phone.sync(phone.basicCuff);

    expect(await phone.readings()).toMatchObject([{ systolic: 122, takenAt }, { systolic: 123 }]);
    expect(await devices.held()).toEqual([]);
  });

  test('takes the date back from a record that only seemed the newest', async () => {
    const phone = await phoneWithResetCuff();
    phone.basicCuff.dropAfter(1);
    await series(phone, phone.basicCuff, [121, 122, 123], DAY_MS);
    phone.basicCuff.setInRange(true);
    await phone.settle();

    expect(await systolics(phone)).toEqual([123]);
    expect(await phone.engine.devices.held()).toHaveLength(2);
  });

  test('does not keep an undated critical reading from warning, once', async () => {
    const phone = await phoneWithResetCuff();
    const { devices, heart } = phone.engine;
    await series(phone, phone.basicCuff, [195, 123], DAY_MS);
    const warning = await heart.pendingWarning();
    expect(warning.reading.systolic).toBe(195);

    await heart.dismissWarning(warning);
    await devices.date(warning.reading.id, { takenAt: phone.clock.now() - DAY_MS, offsetMin: 60 });
    expect(await systolics(phone)).toEqual([195, 123]);
    expect(await heart.pendingWarning()).toBeNull();
  });

  test('tells equal packets without any time apart by their arrival', async () => {
    const phone = await createPhoneAmongDevices();
    const packet = [0x00, 120, 0, 80, 0, 93, 0];
    await phone.pair(phone.cuff);
    for (const gapMs of [0, 5000, DAY_MS]) {
      phone.clock.advance(gapMs);
      phone.cuff.store(packet);
      await phone.settle();
    }

    expect(await systolics(phone)).toEqual([120, 120]);
  });
});

describe('in the background', () => {
  async function phoneInPocket() {
    const phone = await createPhoneAmongDevices();
    phone.notifications.setAccess({ permission: 'granted' });
    await phone.pair(phone.cuff);
    phone.appState.setActive(false);
    await phone.settle();
    return phone;
  }

  test('critical readings notify once, and the warning waits for the next opening', async () => {
    const phone = await phoneInPocket();
    const schedule = vi.spyOn(phone.ports.notifications, 'schedule');
    await series(phone, phone.cuff, [185, 190, 188], 30_000);

    expect(schedule.mock.calls.filter(([{ topic }]) => topic.kind === 'warning')).toHaveLength(1);
    expect(phone.notifications.state().delivered).toMatchObject([{ topic: { kind: 'warning' } }]);
    phone.appState.setActive(true);
    expect((await (await phone.restart()).heart.pendingWarning()).reading.systolic).toBe(188);
  });

  test('a reading waits for none of the engine’s timers, which stand still on Android', async () => {
    const phone = await phoneInPocket();
    const timeOnAirMs = 20;
    for (const systolic of [121, 122]) {
      phone.cuff.measure({ systolic, diastolic: 80 });
      await phone.settle(timeOnAirMs);
    }
    expect(await systolics(phone)).toEqual([121, 122]);
  });

  test('an engine that the system launches without screens receives and notifies', async () => {
    const phone = await phoneInPocket();
    phone.engine.start()();
    await phone.settle();
    phone.cuff.measure({ systolic: 185, diastolic: 95 });
    await phone.settle();
    expect(await phone.readings()).toEqual([]);

    phone.engine = await createEngine(phone.ports);
    await phone.settle();

    expect(await systolics(phone)).toEqual([185]);
    expect(phone.notifications.state().delivered).toMatchObject([{ topic: { kind: 'warning' } }]);
  });
});
