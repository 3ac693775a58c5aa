import { describe, expect, test } from 'vitest';
import { ignoreFullDiskErrors } from '../support/fullDisk';
import { createStorePhone, PLATFORMS } from './storePhone';

/** Connects every type, then fills the disk. */
async function createPhoneWithFullDisk(platform) {
  const phone = await createStorePhone(platform);
  await ignoreFullDiskErrors(phone);
  phone.notifications.setAccess({ permission: 'granted' });
  await phone.connect();
  phone.disk.setFull(true);
  return phone;
}

async function writePressure(phone, time, systolic, diastolic = 95) {
  phone.write('pressure', 'cuff', time, systolic, { diastolic });
  await phone.reopen();
}

async function freeDisk(phone) {
  phone.disk.setFull(false);
  await phone.reopen();
}

const getWarning = ({ engine }) => engine.heart.pendingWarning();
const dismissWarning = async (phone) => phone.engine.heart.dismissWarning(await getWarning(phone));

describe.each(PLATFORMS)('%s on a full disk', (platform) => {
  test('a critical reading warns before it is saved', async () => {
    const phone = await createPhoneWithFullDisk(platform);

    await writePressure(phone, '03-09T18:00', 185);

    expect(await phone.readings()).toEqual([]);
    expect(await getWarning(phone)).toMatchObject({ reading: { systolic: 185 } });
  });

  test.each([
    ['over 24 hours old', '03-09T17:59', 185],
    ['impossible', '17:00', 900],
    ['in the future', '23:00', 185],
  ])('a reading that is %s does not warn', async (_, time, systolic) => {
    const phone = await createPhoneWithFullDisk(platform);

    await writePressure(phone, time, systolic);

    expect(await getWarning(phone)).toBeNull();
  });

  test('a critical pulse warns that is written after its pressure was saved', async () => {
    const phone = await createPhoneWithFullDisk(platform);
    await writePressure(phone, '17:00', 120, 80);
    await freeDisk(phone);
    phone.disk.setFull(true);

    phone.write('heartRate', 'cuff', '17:00', 35);
    await phone.reopen();

    expect(await getWarning(phone)).toMatchObject({ reason: 'lowPulse' });
  });

  test.each(['saved', 'unsaved'])('a dismissed reading (%s) does not warn again', async (state) => {
    const phone = await createPhoneWithFullDisk(platform);
    await writePressure(phone, '17:00', 185);
    await dismissWarning(phone);
    if (state === 'saved') await freeDisk(phone);
    phone.disk.setFull(true);

    await writePressure(phone, '17:30', 120, 80);

    expect(await getWarning(phone)).toBeNull();
  });

  test('an unread warning is stored with its reading', async () => {
    const phone = await createPhoneWithFullDisk(platform);
    await writePressure(phone, '17:00', 185);

    await freeDisk(phone);
    await phone.restart();

    const [{ id }] = await phone.readings();
    expect(await getWarning(phone)).toMatchObject({ readingIds: [id] });
  });

  test('a correction warns again after the dismissed reading was saved', async () => {
    const phone = await createPhoneWithFullDisk(platform);
    await writePressure(phone, '17:00', 185);
    await dismissWarning(phone);
    await freeDisk(phone);
    const [{ id }] = await phone.readings();

    await phone.engine.heart.edit(id, { systolic: 215 });

    expect(await getWarning(phone)).toMatchObject({ reading: { systolic: 215 } });
  });
});

test('a reading that wakes the app notifies although the disk is full', async () => {
  const phone = await createPhoneWithFullDisk('appleHealth');
  phone.appState.setActive(false);

  phone.write('pressure', 'cuff', '17:58', 185, { diastolic: 95 });
  await phone.engine.idle();

  expect(phone.notifications.state().delivered).toMatchObject([{ topic: { kind: 'warning' } }]);
});
