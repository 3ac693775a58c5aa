import { expect, test } from 'vitest';
import { importFile } from '../transfer/support';
import { createPhoneAmongDevices } from './support';

const SLOT = 1;

/** Each such phone holds the same packet, and therefore a reading with the same id. */
async function createPhoneWithHeldReading() {
  const phone = await createPhoneAmongDevices();
  phone.omronCuff.measure({ user: SLOT, systolic: 121, diastolic: 80 });
  await phone.pair(phone.omronCuff);
  const [{ id }] = await phone.engine.devices.held();
  return Object.assign(phone, { readingId: id });
}

const bindSlot = (phone) => phone.engine.devices.bindSlot(phone.omronCuff.bleId, SLOT);
const claimReading = (phone) => phone.engine.devices.claim(phone.readingId);

/** `oldPhone` has stored the reading that `newPhone` still holds. */
async function createPhones() {
  const oldPhone = await createPhoneWithHeldReading();
  await bindSlot(oldPhone);
  const newPhone = await createPhoneWithHeldReading();
  newPhone.setTime('2027-03-11T18:00');
  return { oldPhone, newPhone };
}

/** Restoring a backup merges versions by the same rule as a sync. */
async function mergeRecords(source, target) {
  await source.settled(source.engine.transfer.backUp());
  const backup = new Uint8Array(await source.sharedFile().arrayBuffer());
  await target.settled(importFile(target.engine, backup));
}

test.each([
  ['binding its slot', bindSlot],
  ['claiming it', claimReading],
])('an earlier edit wins a merge with a reading released by %s', async (_, release) => {
  const { oldPhone, newPhone } = await createPhones();
  await oldPhone.engine.heart.edit(oldPhone.readingId, { note: 'After coffee' });
  await release(newPhone);

  await mergeRecords(oldPhone, newPhone);

  expect(await newPhone.readings()).toMatchObject([{ note: 'After coffee' }]);
});

test('an earlier deletion wins a merge with a released reading', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await oldPhone.engine.heart.remove(oldPhone.readingId);
  await bindSlot(newPhone);

  await mergeRecords(oldPhone, newPhone);

  expect(await newPhone.readings()).toEqual([]);
});

test('a release keeps an edit that was merged while the reading was held', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await oldPhone.engine.heart.edit(oldPhone.readingId, { note: 'After coffee' });
  await mergeRecords(oldPhone, newPhone);

  await bindSlot(newPhone);

  expect(await newPhone.readings()).toMatchObject([{ note: 'After coffee' }]);
});

test('a release keeps a deletion that was merged while the reading was held', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await oldPhone.engine.heart.remove(oldPhone.readingId);
  await mergeRecords(oldPhone, newPhone);

  await bindSlot(newPhone);

  expect(await newPhone.readings()).toEqual([]);
});

test('undoing a binding keeps a reading that came from the other phone', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await mergeRecords(oldPhone, newPhone);
  const undo = await bindSlot(newPhone);

  await undo();

  expect(await newPhone.readings()).toMatchObject([{ systolic: 121 }]);
});

test('an earlier edit wins a merge with an undone binding', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await oldPhone.engine.heart.edit(oldPhone.readingId, { note: 'After coffee' });
  const undo = await bindSlot(newPhone);
  await undo();

  await mergeRecords(oldPhone, newPhone);

  expect(await newPhone.readings()).toMatchObject([{ note: 'After coffee' }]);
});

test.each([1, 2])('the other phone’s reading survives %i undone bindings', async (undoCount) => {
  const { oldPhone, newPhone } = await createPhones();
  for (let count = 0; count < undoCount; count++) {
    const undo = await bindSlot(newPhone);
    await undo();
  }

  await mergeRecords(newPhone, oldPhone);
  await mergeRecords(oldPhone, newPhone);

  expect(await oldPhone.readings()).toMatchObject([{ systolic: 121 }]);
  expect(await newPhone.readings()).toMatchObject([{ systolic: 121 }]);
});

test('a reading that the other phone never held survives an undone binding', async () => {
  const oldPhone = await createPhoneAmongDevices();
  oldPhone.omronCuff.measure({ user: SLOT, systolic: 121, diastolic: 80 });
  await oldPhone.pair(oldPhone.omronCuff, { slot: SLOT });
  const newPhone = await createPhoneWithHeldReading();
  const undo = await bindSlot(newPhone);
  await undo();

  await mergeRecords(newPhone, oldPhone);

  expect(await oldPhone.readings()).toMatchObject([{ id: newPhone.readingId }]);
});

test('undo keeps a reading that was merged after the binding', async () => {
  const { oldPhone, newPhone } = await createPhones();
  const undo = await bindSlot(newPhone);
  await mergeRecords(newPhone, oldPhone);
  await mergeRecords(oldPhone, newPhone);

  await undo();

  expect(await newPhone.readings()).toMatchObject([{ systolic: 121 }]);
});

test('undo removes a reading from the phones that have it only from that binding', async () => {
  const otherPhone = await createPhoneAmongDevices();
  const phone = await createPhoneWithHeldReading();
  const undo = await bindSlot(phone);
  await mergeRecords(phone, otherPhone);
  expect(await otherPhone.readings()).toHaveLength(1);

  await undo();
  await mergeRecords(phone, otherPhone);

  expect(await otherPhone.readings()).toEqual([]);
});

test('a slot is offered even if the diary already has all its readings', async () => {
  const oldPhone = await createPhoneWithHeldReading();
  await bindSlot(oldPhone);
  const newPhone = await createPhoneAmongDevices();
  await mergeRecords(oldPhone, newPhone);
  newPhone.omronCuff.measure({ user: SLOT, systolic: 121, diastolic: 80 });
  newPhone.setTime('2027-03-11T18:00');
  newPhone.omronCuff.measure({ user: 2, systolic: 150, diastolic: 80 });

  await newPhone.pair(newPhone.omronCuff);

  expect(await newPhone.engine.devices.getSlotOptions(newPhone.omronCuff.bleId)).toMatchObject([
    { slot: 2, readingCount: 1 },
    { slot: SLOT, readingCount: 1, newestReading: { record: { systolic: 121 } } },
  ]);
});

test('a reading that is both held and stored counts once in its slot', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await mergeRecords(oldPhone, newPhone);

  await newPhone.sync(newPhone.omronCuff);

  expect(await newPhone.engine.devices.getSlotOptions(newPhone.omronCuff.bleId)).toMatchObject([
    { slot: SLOT, readingCount: 1 },
  ]);
});
