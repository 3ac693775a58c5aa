import { DAY_MS, HOUR_MS, MINUTE_MS } from '@abt/core';
import { expect, test } from 'vitest';
import { ignoreFullDiskErrors } from '../support/fullDisk';
import { createPhoneAmongDevices } from './support';

const getSystolics = async (phone) => (await phone.readings()).map(({ systolic }) => systolic);

/** Pairs `deviceKey`, then fills the disk. */
async function createPhoneWithFullDisk(deviceKey = 'cuff', user?) {
  const phone = await createPhoneAmongDevices();
  await ignoreFullDiskErrors(phone);
  phone.notifications.setAccess({ permission: 'granted' });
  await phone.pair(phone[deviceKey], user);
  phone.disk.setFull(true);
  return phone;
}

async function measurePressure(phone, cuff, systolic, user = 1) {
  phone.clock.advance(HOUR_MS);
  cuff.measure({ user, systolic, diastolic: 85 });
  await phone.settle();
}

async function freeDisk(phone) {
  phone.disk.setFull(false);
  await phone.settle(MINUTE_MS);
}

test('a critical reading warns before it is saved', async () => {
  const phone = await createPhoneWithFullDisk();

  await measurePressure(phone, phone.cuff, 190);

  expect(await phone.readings()).toEqual([]);
  expect(await phone.engine.heart.pendingWarning()).toMatchObject({
    reason: 'pressure',
    reading: { systolic: 190, takenAt: phone.clock.now(), isUnclaimed: false },
  });
});

test('the warning’s time is corrected by the offset of the cuff’s clock', async () => {
  const phone = await createPhoneWithFullDisk();
  phone.cuff.setTime(phone.cuff.time() - 30 * DAY_MS);

  await measurePressure(phone, phone.cuff, 190);

  expect((await phone.engine.heart.pendingWarning()).reading.takenAt).toBe(phone.clock.now());
});

test('in the background it notifies without a timer, also after several failed saves', async () => {
  const phone = await createPhoneWithFullDisk();
  const transferDurationMs = 20;
  phone.appState.setActive(false);

  for (const systolic of [121, 122, 123, 124, 190]) {
    phone.cuff.measure({ systolic, diastolic: 85 });
    await phone.settle(transferDurationMs);
  }

  expect(phone.notifications.state().delivered).toMatchObject([{ topic: { kind: 'warning' } }]);
});

test('an unread warning is stored with its reading', async () => {
  const phone = await createPhoneWithFullDisk();
  await measurePressure(phone, phone.cuff, 190);

  await freeDisk(phone);

  const [{ id }] = await phone.readings();
  expect((await phone.engine.heart.pendingWarning()).readingIds).toEqual([id]);
  expect((await (await phone.restart()).heart.pendingWarning()).readingIds).toEqual([id]);
});

test('a dismissed warning neither returns nor notifies when its reading is saved', async () => {
  const phone = await createPhoneWithFullDisk();
  const { heart } = phone.engine;
  await measurePressure(phone, phone.cuff, 190);
  await heart.dismissWarning(await heart.pendingWarning());
  phone.appState.setActive(false);

  await freeDisk(phone);

  expect(await getSystolics(phone)).toEqual([190]);
  expect(await heart.pendingWarning()).toBeNull();
  expect(phone.notifications.state().delivered).toEqual([]);
});

test.each(['saved', 'unsaved'])('a repeated reading (%s) does not warn again', async (state) => {
  const phone = await createPhoneWithFullDisk('basicCuff');
  const { heart } = phone.engine;
  await measurePressure(phone, phone.basicCuff, 190);
  await heart.dismissWarning(await heart.pendingWarning());
  if (state === 'saved') await freeDisk(phone);
  phone.disk.setFull(true);

  await measurePressure(phone, phone.basicCuff, 120);

  expect(await heart.pendingWarning()).toBeNull();
});

test('a critical reading of another slot does not warn', async () => {
  const phone = await createPhoneWithFullDisk('sharedCuff', { slot: 0 });

  await measurePressure(phone, phone.sharedCuff, 190, 2);

  expect(await phone.engine.heart.pendingWarning()).toBeNull();
});

test('a wipe removes the warning of an unsaved reading', async () => {
  const phone = await createPhoneWithFullDisk();
  await measurePressure(phone, phone.cuff, 190);
  phone.disk.setFull(false);

  await phone.settled(phone.engine.wipe());

  expect(await phone.engine.heart.pendingWarning()).toBeNull();
  expect(await phone.readings()).toEqual([]);
});

test('a scale keeps its records until they can be saved', async () => {
  const phone = await createPhoneWithFullDisk('scale');
  phone.scale.weigh({ weightKg: 80 });
  await phone.settle();
  expect(phone.scale.state.frames).toHaveLength(1);

  await freeDisk(phone);

  expect(await phone.weights()).toMatchObject([{ weightKg: 80 }]);
});
