import { expect, test } from 'vitest';
import { FIRST_PAGE, pressure, reported } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const dismiss = async ({ heart }) => heart.dismissWarning(await heart.pendingWarning());

test('a warning waits through a restart until it is dismissed', async () => {
  const phone = await createTestPhone();
  await phone.engine.heart.add(pressure(phone.moment('2027-03-10T17:55'), 185, 95));

  const reopened = await phone.restart();
  expect(await reopened.heart.pendingWarning()).toMatchObject({
    reason: 'pressure',
    reading: { systolic: 185 },
  });

  await dismiss(reopened);
  expect(await (await phone.restart()).heart.pendingWarning()).toBeNull();
});

test('three cuff readings 30 s apart are three rows and one warning, also when sent again', async () => {
  const { engine, moment } = await createTestPhone();
  const pressureReading = [
    pressure(moment('2027-03-10T08:00:00'), 182, 100),
    pressure(moment('2027-03-10T08:00:30'), 171, 96),
    pressure(moment('2027-03-10T08:01:00'), 165, 94),
  ].map((entry) => reported('device', entry));
  await engine.ingest({ pressureReading });
  expect(await engine.heart.pendingWarning()).toMatchObject({ reading: { systolic: 182 } });

  await dismiss(engine);
  await engine.ingest({ pressureReading });

  expect(await engine.heart.entries(FIRST_PAGE)).toHaveLength(3);
  expect(await engine.heart.pendingWarning()).toBeNull();
});

test.each([
  ['device', '2022-05-01T08:00', true],
  ['healthStore', '2027-03-09T18:00', true],
  ['healthStore', '2027-03-09T17:59', false],
  ['file', '2027-03-10T17:59', false],
])('185/95 from a %s, taken %s, warns: %s', async (source, takenAt, warns) => {
  const { engine, moment } = await createTestPhone({ now: '2027-03-10T18:00' });
  await engine.ingest({ pressureReading: [reported(source, pressure(moment(takenAt), 185, 95))] });

  expect((await engine.heart.pendingWarning()) !== null).toBe(warns);
});

test('a watch’s 155 during a run does not warn, and a cuff’s does', async () => {
  const { engine, moment } = await createTestPhone();
  const run = { date: '2027-03-10', minBpm: 52, meanBpm: 80, maxBpm: 155 };
  await engine.ingest({ heartRateDay: [reported('healthStore', run)] });
  expect(await engine.heart.pendingWarning()).toBeNull();

  await engine.heart.add(pressure(moment('2027-03-10T17:00'), 120, 75, 155));
  expect(await engine.heart.pendingWarning()).toMatchObject({ reason: 'highPulse' });
});

test('one warning stands for several readings, and pressure goes before pulse', async () => {
  const { engine, moment } = await createTestPhone();
  await engine.heart.add(pressure(moment('2027-03-10T08:00'), 190, 100));
  await engine.heart.add(pressure(moment('2027-03-10T09:00'), 120, 75, 35));
  expect(await engine.heart.pendingWarning()).toMatchObject({ reason: 'pressure' });

  await dismiss(engine);
  expect(await engine.heart.pendingWarning()).toBeNull();
});

test('dismissing a warning leaves one that has arrived since it was shown', async () => {
  const { engine, moment } = await createTestPhone();
  await engine.heart.add(pressure(moment('2027-03-10T17:00'), 185, 95));
  const shown = await engine.heart.pendingWarning();
  await engine.heart.add(pressure(moment('2027-03-10T17:05'), 205, 110));

  await engine.heart.dismissWarning(shown);

  expect(await engine.heart.pendingWarning()).toMatchObject({ reading: { systolic: 205 } });
});

test('a corrected number warns again, and a new note does not', async () => {
  const { engine, moment } = await createTestPhone();
  const { id } = await engine.heart.add(pressure(moment('2027-03-10T17:00'), 181, 95));
  await dismiss(engine);

  await engine.heart.edit(id, { note: 'After the stairs' });
  expect(await engine.heart.pendingWarning()).toBeNull();

  await engine.heart.edit(id, { systolic: 218 });
  expect(await engine.heart.pendingWarning()).toMatchObject({ reading: { systolic: 218 } });
});

test('a normal pulse that a health store adds later does not repeat the warning', async () => {
  const { engine, moment } = await createTestPhone();
  const reading = reported('healthStore', pressure(moment('2027-03-10T17:00'), 185, 95));
  await engine.ingest({ pressureReading: [reading] });
  await engine.heart.dismissWarning(await engine.heart.pendingWarning());

  await engine.ingest({ pressureReading: [{ ...reading, pulse: 72 }] });

  expect(await engine.heart.latest()).toMatchObject({ pulse: 72 });
  expect(await engine.heart.pendingWarning()).toBeNull();
});

test('270/130 cannot be typed, but a cuff’s is kept, warns and takes a note', async () => {
  const { engine, moment } = await createTestPhone();
  const entry = pressure(moment('2027-03-10T17:00'), 270, 130);
  await expect(engine.heart.add(entry)).rejects.toMatchObject({ code: 'pressureLimits' });

  const fromCuff = reported('device', entry);
  await engine.ingest({ pressureReading: [fromCuff] });
  await engine.heart.edit(fromCuff.id, { note: 'Called the doctor' });

  expect(await engine.heart.pendingWarning()).toMatchObject({
    reading: { systolic: 270, note: 'Called the doctor' },
  });
});

test('a failed measurement is no reading and no warning', async () => {
  const { engine, moment } = await createTestPhone();
  const failed = pressure(moment('2027-03-10T17:00'), NaN, NaN);
  await engine.ingest({ pressureReading: [reported('device', failed)] });

  expect(await engine.heart.latest()).toBeNull();
  expect(await engine.heart.pendingWarning()).toBeNull();
});

test('a typed critical reading warns although the disk is full', async () => {
  const { engine, moment, disk } = await createTestPhone();
  disk.setFull(true);

  const saving = engine.heart.add(pressure(moment('2027-03-10T17:55'), 185, 95));

  await expect(saving).rejects.toThrow('disk is full');
  expect(await engine.heart.pendingWarning()).toMatchObject({ reading: { systolic: 185 } });
});

test('dismissing the warning of a failed edit does not silence the next edit', async () => {
  const { engine, moment, disk } = await createTestPhone();
  const { id } = await engine.heart.add(pressure(moment('2027-03-10T17:00'), 128, 95));
  disk.setFull(true);
  await expect(engine.heart.edit(id, { systolic: 182 })).rejects.toThrow('disk is full');
  await dismiss(engine);
  disk.setFull(false);

  await engine.heart.edit(id, { systolic: 218 });

  expect(await engine.heart.pendingWarning()).toMatchObject({ readingIds: [id] });
});

test('a typed reading that is refused does not warn', async () => {
  const { engine, moment } = await createTestPhone();

  const saving = engine.heart.add(pressure(moment('2027-03-11T17:55'), 185, 95));

  await expect(saving).rejects.toMatchObject({ code: 'inFuture' });
  expect(await engine.heart.pendingWarning()).toBeNull();
});
