import { createCuff } from '@abt/dev/src/stand-ins/devices/cuff';
import { BluetoothError, gattUuid } from '@abt/engine';
import { expect, test, vi } from 'vitest';
import { createPhoneAmongDevices } from './support';

const measure = (phone) => phone.cuff.measure({ systolic: 120, diastolic: 80 });

test('Bluetooth is not touched until the user adds a device', async () => {
  const phone = await createPhoneAmongDevices();
  const state = vi.spyOn(phone.ports.bluetooth, 'state');
  await (await phone.restart()).runInBackground();
  expect(state).not.toHaveBeenCalled();
});

test('a search lists supported devices that are not paired, and ends after 20 s', async () => {
  const phone = await createPhoneAmongDevices();
  phone.bluetooth.add({ ...phone.watch, bleId: 'other', name: 'Headphones' });
  await phone.pair(phone.cuff);
  const search = phone.search();
  await phone.settle(20_000);

  expect(search.phase).toBe('ended');
  expect(Object.fromEntries(search.found.map(({ name, driver }) => [name, driver]))).toEqual({
    'Beurer BM85': 'bloodPressure',
    BLESmart_00007C2E: 'bloodPressure',
    'Basic BPM': 'bloodPressure',
    'A&D_UC-352BLE': 'standardScale',
    BF720: 'standardScale',
    MI_SCALE: 'miScaleV1',
    MIBFS: 'miScaleV2',
    R02_5A1C: 'colmiRing',
    InfiniTime: 'pineTime',
  });
});

test.each([
  ['denied', 'setAllowed'],
  ['off', 'setOn'],
])('no scan starts while Bluetooth is %s, and one does once that is mended', async (phase, set) => {
  const phone = await createPhoneAmongDevices();
  phone.bluetooth[set](false);
  const search = phone.search();
  await phone.settle();
  expect([search.phase, phone.bluetooth.scanCount()]).toEqual([phase, 0]);

  phone.bluetooth[set](true);
  await phone.settle(0);
  expect([search.phase, phone.bluetooth.scanCount()]).toEqual(['searching', 1]);
  phone.bluetooth[set](false);
  await phone.settle(0);
  expect(search).toMatchObject({ phase, found: [] });
});

test('the connection, not the advertisement, has the last word on the driver', async () => {
  const phone = await createPhoneAmongDevices();
  const renamed = phone.bluetooth.add({ ...phone.miScaleV1, name: 'Bathroom' });
  const impostor = phone.bluetooth.add({ ...phone.ring, accept: () => [] });
  await phone.pair(renamed);

  await expect(phone.pair(impostor)).rejects.toThrow('deviceUnsupported');
  expect(await phone.engine.devices.paired()).toMatchObject([{ driver: 'miScaleV1' }]);
});

test('a nameless Xiaomi is told from a standard scale by its maker and data', async () => {
  const phone = await createPhoneAmongDevices();
  const advert = {
    ...phone.miScaleV2.advert,
    name: null,
    serviceData: { [gattUuid(0x181b)]: new Uint8Array(13) },
  };
  phone.bluetooth.add({ ...phone.miScaleV2, advert });
  expect((await phone.find(phone.miScaleV2)).driver).toBe('miScaleV2');
});

test('a device that has gone to sleep before pairing is refused', async () => {
  const phone = await createPhoneAmongDevices();
  const found = await phone.find(phone.cuff);
  phone.cuff.setInRange(false);

  await expect(phone.settled(phone.engine.devices.pair(found), 20_000)).rejects.toThrow(
    'deviceUnreachable',
  );
  expect(await phone.engine.devices.paired()).toEqual([]);
});

test('a device out of range is unreachable after 20 s, and syncs when it is back', async () => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  phone.cuff.setInRange(false);
  measure(phone);
  const syncing = phone.engine.devices.sync(phone.cuff.bleId);
  await phone.settle(19_900);
  expect((await phone.pairing(phone.cuff)).status).toBe('syncing');
  expect(await phone.settled(syncing, 100)).toBe('unreachable');

  phone.cuff.setInRange(true);
  await phone.settle();
  expect((await phone.pairing(phone.cuff)).status).toBe('paired');
  expect(await phone.readings()).toHaveLength(1);
});

test.each([
  [2, 'paired'],
  [3, 'unreachable'],
])('after %i failures to connect, as Android has them, the device is %s', async (count, status) => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  const connect = vi.spyOn(phone.ports.bluetooth, 'connect');
  while (count-- > 0) connect.mockRejectedValueOnce(new BluetoothError('disconnected'));

  expect(await phone.sync(phone.cuff)).toBe(status);
});

test('paired devices wait while permission is withdrawn', async () => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  phone.bluetooth.setAllowed(false);
  measure(phone);
  expect(await phone.sync(phone.cuff)).toBe('denied');
  expect([await phone.engine.devices.bluetoothState(), await phone.readings()]).toEqual([
    'denied',
    [],
  ]);

  phone.bluetooth.setAllowed(true);
  await phone.settle();
  expect(await phone.readings()).toHaveLength(1);
});

test.each([
  [1, 'paired', 1],
  [2, 'notBonded', 0],
])('after %i refusals for want of a bond, the device is %s', async (refusals, status, count) => {
  const phone = await createPhoneAmongDevices();
  const cuff = phone.addDevice(createCuff, { name: 'SBM69', layout: 'oneUser', clock: null });
  const clock = cuff.clockAt();
  function read() {
    if (refusals-- > 0) throw new BluetoothError('notBonded');
    return clock.read();
  }
  phone.bluetooth.add({
    ...cuff,
    accept: (central) => [...cuff.accept(central), { ...clock, read }],
  });
  cuff.measure({ systolic: 120, diastolic: 80 });
  await phone.pair(cuff);

  expect((await phone.pairing(cuff)).status).toBe(status);
  expect(await phone.readings()).toHaveLength(count);
});

test.each([
  ['and stays connected wants a bond', false, 'notBonded', 0],
  ['as it falls asleep is waited for again', true, 'paired', 1],
])('a cuff that turns a subscription down %s', async (_, fallsAsleep, status, count) => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  let refusals = fallsAsleep ? 1 : 2;
  phone.bluetooth.add({
    ...phone.cuff,
    accept(central) {
      const [measurement, ...others] = phone.cuff.accept(central);
      function onSubscribe() {
        if (refusals-- <= 0) return measurement.onSubscribe();
        if (fallsAsleep) setTimeout(central.hangUp, 50);
        throw new BluetoothError('notSubscribed');
      }
      return [{ ...measurement, onSubscribe }, ...others];
    },
  });
  await phone.sync(phone.cuff);
  measure(phone);
  await phone.settle();

  expect((await phone.pairing(phone.cuff)).status).toBe(status);
  expect(await phone.readings()).toHaveLength(count);
});

test.each([
  ['forgetting it', ({ engine, cuff }) => engine.devices.forget(cuff.bleId), 1],
  ['a wipe', ({ engine }) => engine.wipe(), 0],
])('a device keeps its new readings to itself after %s', async (_, end, kept) => {
  const phone = await createPhoneAmongDevices();
  measure(phone);
  await phone.pair(phone.cuff);
  await phone.settled(end(phone));
  phone.cuff.measure({ systolic: 130, diastolic: 85 });
  await phone.settle();

  expect(await phone.engine.devices.paired()).toEqual([]);
  expect(await phone.readings()).toHaveLength(kept);
  expect(phone.cuff.state.records).toHaveLength(1);
});

const removeBondFromDevice = (phone) =>
  vi.spyOn(phone.ports.bluetooth, 'connect').mockRejectedValue(new BluetoothError('notBonded'));

test('a paired device that has lost its bond is notBonded, not unreachable', async () => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.cuff);
  removeBondFromDevice(phone);

  expect(await phone.sync(phone.cuff)).toBe('notBonded');
});

test('pairing a device that has lost its bond is refused with deviceNotBonded', async () => {
  const phone = await createPhoneAmongDevices();
  removeBondFromDevice(phone);

  await expect(phone.pair(phone.cuff)).rejects.toMatchObject({ code: 'deviceNotBonded' });
});
