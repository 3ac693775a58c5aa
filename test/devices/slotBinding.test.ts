import { DAY_MS, HOUR_MS } from '@abt/core';
import { createCuff } from '@abt/dev/src/stand-ins/devices/cuff';
import { gattAttribute, packets } from '@abt/engine';
import { expect, test } from 'vitest';
import { createPhoneAmongDevices } from './support';

const getSystolics = async (phone) => (await phone.readings()).map(({ systolic }) => systolic);

function measurePressure(phone, user, systolic) {
  phone.clock.advance(HOUR_MS);
  phone.omronCuff.measure({ user, systolic, diastolic: 80 });
}

/** The cuff's memory holds 121 and 122 in slot 1, and 150 in slot 2. */
async function pairCuffWithTwoUsers() {
  const phone = await createPhoneAmongDevices();
  measurePressure(phone, 1, 121);
  measurePressure(phone, 1, 122);
  measurePressure(phone, 2, 150);
  await phone.pair(phone.omronCuff);
  return { phone, devices: phone.engine.devices, bleId: phone.omronCuff.bleId };
}

test('each slot is offered with its newest reading and its reading count', async () => {
  const { devices, bleId } = await pairCuffWithTwoUsers();

  expect(await devices.getSlotOptions(bleId)).toMatchObject([
    { slot: 2, readingCount: 1, newestReading: { record: { systolic: 150 } } },
    { slot: 1, readingCount: 2, newestReading: { record: { systolic: 122 } } },
  ]);
});

test('waitForSlotOptions resolves with the slots of the whole first transfer', async () => {
  const phone = await createPhoneAmongDevices();
  const { devices } = phone.engine;
  measurePressure(phone, 1, 121);
  measurePressure(phone, 2, 150);
  const cuff = await phone.find(phone.omronCuff);

  const options = devices.pair(cuff).then(() => devices.waitForSlotOptions(cuff.bleId));

  expect(await phone.settled(options)).toMatchObject([{ slot: 2 }, { slot: 1 }]);
});

test('a cuff without user ids offers no slot', async () => {
  const phone = await createPhoneAmongDevices();
  phone.cuff.measure({ systolic: 120, diastolic: 80 });
  await phone.pair(phone.cuff);

  expect(await phone.engine.devices.getSlotOptions(phone.cuff.bleId)).toEqual([]);
});

test.each([0, 1])('an empty cuff offers slot %i with its first reading', async (slot) => {
  const phone = await createPhoneAmongDevices();
  await phone.pair(phone.omronCuff);

  measurePressure(phone, slot, 121);
  await phone.settle();

  expect(await phone.engine.devices.getSlotOptions(phone.omronCuff.bleId)).toMatchObject([
    { slot },
  ]);
  expect(await phone.readings()).toEqual([]);
});

test('binding stores the readings of that slot and leaves none held', async () => {
  const { phone, devices, bleId } = await pairCuffWithTwoUsers();

  await devices.bindSlot(bleId, 1);

  expect(await getSystolics(phone)).toEqual([121, 122]);
  expect(await devices.held()).toEqual([]);
});

test('after binding, only new readings of that slot are stored', async () => {
  const { phone, devices, bleId } = await pairCuffWithTwoUsers();
  await devices.bindSlot(bleId, 1);

  measurePressure(phone, 2, 151);
  measurePressure(phone, 1, 123);
  await phone.settle();

  expect(await getSystolics(phone)).toEqual([121, 122, 123]);
  expect(await devices.held()).toEqual([]);
});

test.each([
  [1, [121, 122]],
  [2, [150]],
])('after undoing a binding to slot 2, slot %i can be bound', async (slot, expectedSystolics) => {
  const { phone, devices, bleId } = await pairCuffWithTwoUsers();
  const undo = await devices.bindSlot(bleId, 2);

  await undo();
  await devices.bindSlot(bleId, slot);

  expect(await getSystolics(phone)).toEqual(expectedSystolics);
});

test('undo offers the same slots again', async () => {
  const { devices, bleId } = await pairCuffWithTwoUsers();
  const expectedOptions = await devices.getSlotOptions(bleId);
  const undo = await devices.bindSlot(bleId, 2);

  await undo();

  expect(await devices.getSlotOptions(bleId)).toEqual(expectedOptions);
});

test('a critical reading warns as unclaimed while no slot is bound', async () => {
  const { phone } = await pairCuffWithTwoUsers();

  measurePressure(phone, 2, 201);
  await phone.settle();

  expect(await phone.engine.heart.pendingWarning()).toMatchObject({
    reading: { systolic: 201, isUnclaimed: true },
  });
});

test('an undated reading of the bound slot stays held for its date', async () => {
  const phone = await createPhoneAmongDevices();
  const cuff = phone.addDevice(createCuff, { name: 'No clock', layout: 'users', clock: null });
  cuff.changeBatteries();
  cuff.measure({ systolic: 121, diastolic: 80 });
  phone.clock.advance(DAY_MS);
  cuff.measure({ systolic: 122, diastolic: 80 });
  await phone.pair(cuff);

  await phone.engine.devices.bindSlot(cuff.bleId, 1);

  expect(await getSystolics(phone)).toEqual([122]);
  expect(await phone.engine.devices.held()).toMatchObject([
    { isUndated: true, isUnclaimed: false, record: { systolic: 121 } },
  ]);
});

test('a scale that reports slots without user consent is bound the same way', async () => {
  const phone = await createPhoneAmongDevices();
  const measurement = gattAttribute(0x181d, 0x2a9d);
  const encodeWeight = (kg, slot) => [0x04, ...packets.u16Bytes(kg * 200), slot];
  const scale = phone.bluetooth.add({
    ...phone.scale,
    accept: ({ notify }) => [
      {
        ...measurement,
        async onSubscribe() {
          await notify(measurement, encodeWeight(80, 1));
          await notify(measurement, encodeWeight(78, 2));
        },
      },
    ],
  });
  await phone.pair(scale);

  await phone.engine.devices.bindSlot(scale.bleId, 2);

  expect(await phone.weights()).toMatchObject([{ weightKg: 78 }]);
});
