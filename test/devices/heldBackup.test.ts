import { DAY_MS, HOUR_MS } from '@abt/core';
import { expect, test } from 'vitest';
import { weight } from '../support/entries';
import { importFile, preview } from '../transfer/support';
import { createPhoneAmongDevices } from './support';

async function createBackup(phone) {
  await phone.settled(phone.engine.transfer.backUp());
  return new Uint8Array(await phone.sharedFile().arrayBuffer());
}

const restoreBackup = (phone, backup) => phone.settled(importFile(phone.engine, backup));

function measureTwoUsers(phone) {
  phone.omronCuff.measure({ user: 1, systolic: 121, diastolic: 80 });
  phone.clock.advance(HOUR_MS);
  phone.omronCuff.measure({ user: 2, systolic: 190, diastolic: 80 });
}

/** The phone holds 121 in slot 1 and 190 in slot 2. */
async function createBackupOfHeldReadings() {
  const phone = await createPhoneAmongDevices();
  measureTwoUsers(phone);
  await phone.pair(phone.omronCuff);
  return { phone, devices: phone.engine.devices, backup: await createBackup(phone) };
}

test('backup, wipe and restore keep unclaimed and undated readings', async () => {
  const phone = await createPhoneAmongDevices();
  const { engine, basicCuff, miScaleV1 } = phone;
  await engine.body.add(weight(phone.moment('2027-03-10T07:00'), 100));
  await phone.pair(miScaleV1);
  miScaleV1.weigh({ weightKg: 62 });
  await phone.pair(basicCuff);
  await phone.whileAway(basicCuff, () => {
    basicCuff.changeBatteries();
    basicCuff.measure({ systolic: 121, diastolic: 80 });
    phone.clock.advance(DAY_MS);
    basicCuff.measure({ systolic: 122, diastolic: 80 });
  });
  const expected = await engine.devices.held();
  expect(expected).toMatchObject([{ isUndated: true }, { isUnclaimed: true }]);
  const backup = await createBackup(phone);
  await phone.settled(engine.wipe());

  await restoreBackup(phone, backup);

  expect(await engine.devices.held()).toEqual(expected);
});

test('the preview counts the held readings', async () => {
  const { phone, backup } = await createBackupOfHeldReadings();

  const backupPreview = await phone.settled(preview(phone.engine, backup));

  expect(backupPreview.heldReadingCount).toBe(2);
});

test('a restored reading can be claimed without its device', async () => {
  const { backup } = await createBackupOfHeldReadings();
  const newPhone = await createPhoneAmongDevices({ now: '2027-03-11T18:00' });
  await restoreBackup(newPhone, backup);
  const { id } = (await newPhone.engine.devices.held()).find(({ slot }) => slot === 1);

  await newPhone.engine.devices.claim(id);

  expect(await newPhone.readings()).toMatchObject([{ systolic: 121 }]);
  expect(await newPhone.engine.devices.held()).toMatchObject([{ slot: 2 }]);
});

test('a restored critical reading does not warn', async () => {
  const { backup } = await createBackupOfHeldReadings();
  const newPhone = await createPhoneAmongDevices({ now: '2027-03-11T18:00' });

  await restoreBackup(newPhone, backup);

  expect(await newPhone.engine.heart.pendingWarning()).toBeNull();
});

test('a cuff that repeats restored readings under another bleId offers their slots', async () => {
  const { backup } = await createBackupOfHeldReadings();
  const newPhone = await createPhoneAmongDevices();
  measureTwoUsers(newPhone);
  const cuff = newPhone.bluetooth.add({ ...newPhone.omronCuff, bleId: 'other-address' });
  await restoreBackup(newPhone, backup);

  await newPhone.pair(cuff);

  expect(await newPhone.engine.devices.getSlotOptions('other-address')).toMatchObject([
    { slot: 2, readingCount: 1 },
    { slot: 1, readingCount: 1 },
  ]);
});

test('readings that were declined after the backup are not restored', async () => {
  const { phone, devices, backup } = await createBackupOfHeldReadings();
  await devices.decline((await devices.held()).map(({ id }) => id));

  await restoreBackup(phone, backup);

  expect(await devices.held()).toEqual([]);
});

test('a slot that was bound after the backup leaves nothing to restore', async () => {
  const { phone, devices, backup } = await createBackupOfHeldReadings();
  await devices.bindSlot(phone.omronCuff.bleId, 1);

  await restoreBackup(phone, backup);

  expect(await devices.held()).toEqual([]);
});
