import { ALL_TIME, RECORD_KINDS } from '@abt/core';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { FIRST_PAGE, pressure, reported, reportedSteps, weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';
import { anyMeasurements } from './diaries';
import { dump, hourlyPressureTable, importFile, preview, zipBytes } from './support';

async function backUp({ engine, sharedFile }) {
  await engine.transfer.backUp();
  return new Uint8Array(await sharedFile().arrayBuffer());
}

/** The tables of the records and their tombstones: those with a stamp. */
async function records(phone) {
  const stamped = await phone.ports.sql.values(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND sql LIKE '%writerId%dirty%'",
    [],
  );
  expect(stamped).toHaveLength(RECORD_KINDS.length + 1);
  const tables = await dump(phone);
  return stamped.map(([name]) => [name, tables[name]]);
}

test('empty restore: add a reading, back up at once, wipe, restore, and everything is equal', async () => {
  const phone = await createTestPhone();
  const { engine, moment } = phone;
  await importFile(engine, hourlyPressureTable(1200));
  await engine.preferences.update({ language: 'de', theme: 'dark' });
  await engine.habits.adopt('take-stairs');
  await engine.habits.check('take-stairs');
  await engine.measuringWeek.start({
    startDate: '2027-03-11',
    morningTime: '07:00',
    eveningTime: '20:00',
  });
  await engine.body.remove((await engine.body.add(weight(moment('2027-03-09T07:30'), 80))).id);
  const [, backup] = await Promise.all([
    engine.heart.add(pressure(moment('2027-03-10T17:59'), 185, 95)),
    backUp(phone),
  ]);
  const before = await records(phone);

  await engine.wipe();
  const found = await preview(engine, backup);
  expect(found).toMatchObject({
    type: 'backup',
    madeOn: '2027-03-10',
    counts: { pressureReading: 1201, habitCheck: 1 },
  });
  await found.store();

  expect(await records(phone)).toEqual(before);
  expect(await engine.preferences.get()).toMatchObject({ language: 'de', theme: 'dark' });
  expect(await engine.heart.pendingWarning()).toBeNull();
});

test('backup then restore gives any diary back, and restoring again changes nothing', async () => {
  const phone = await createTestPhone({ profile: null });
  const { engine } = phone;
  await fc.assert(
    fc.asyncProperty(anyMeasurements, async (drafts) => {
      await engine.wipe();
      await engine.ingest(drafts);
      const [before, backup] = [await records(phone), await backUp(phone)];
      await engine.wipe();

      expect(await importFile(engine, backup)).toBe(Object.values(drafts).flat().length);
      expect(await importFile(engine, backup)).toBe(0);
      expect(await records(phone)).toEqual(before);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('restoring keeps the newer of each record, and this phone’s own settings', async () => {
  const [first, second] = [await createTestPhone(), await createTestPhone({ profile: null })];
  const ids = [];
  for (const day of [1, 2, 3, 4])
    ids.push((await first.engine.body.add(weight(first.moment(`2027-03-0${day}T07:30`), 80))).id);
  await importFile(second.engine, await backUp(first));

  first.setTime('2027-03-11T08:00');
  await first.engine.body.edit(ids[0], { weightKg: 81 });
  await first.engine.body.edit(ids[1], { weightKg: 82 });
  await first.engine.body.remove(ids[2]);
  await first.engine.preferences.update({ theme: 'dark' });
  second.setTime('2027-03-12T08:00');
  await second.engine.body.edit(ids[1], { weightKg: 92 });
  await second.engine.body.remove(ids[3]);
  await second.engine.preferences.update({ theme: 'light' });
  await importFile(second.engine, await backUp(first));

  expect(await second.engine.body.entries(FIRST_PAGE)).toMatchObject([
    { weightKg: 92 },
    { weightKg: 81 },
  ]);
  expect(await second.engine.preferences.get()).toMatchObject({ theme: 'light' });
});

test('restoring after onboarding anew: what was typed stays, and defaults give way', async () => {
  const old = await createTestPhone();
  const chosen = {
    stepGoal: 11_000,
    weightGoalKg: 75,
    weightGoalStartKg: 84,
    companionName: 'Pip',
    companionLook: 'ears',
  };
  await old.engine.profile.update(chosen);
  await old.engine.preferences.update({ language: 'en', textSize: 'largest' });
  const { sex, birthDate, createdAt } = await old.engine.profile.get();
  const backup = await backUp(old);

  const phone = await createTestPhone({ profile: null });
  const { profile, preferences } = phone.engine;
  phone.setTime('2027-04-01T09:00');
  const typed = { sex, birthDate, heightCm: 171, units: 'imperial' };
  await profile.create({ ...typed, weightKg: null });
  await profile.update({ companionName: 'Momo' });
  await preferences.update({ language: 'de' });

  expect(await importFile(phone.engine, backup)).toBe(1);
  expect(await profile.get()).toMatchObject({
    ...chosen,
    ...typed,
    companionName: 'Momo',
    createdAt,
  });
  expect(await preferences.get()).toMatchObject({ language: 'de', textSize: 'largest' });

  await profile.update({ weightGoalKg: null, weightGoalStartKg: null });
  expect(await importFile(phone.engine, backup)).toBe(0);
  expect(await profile.get()).toMatchObject({ weightGoalKg: null });
});

test('a backup that is cut off, altered or from a later version is refused and changes nothing', async () => {
  const old = await createTestPhone();
  await old.engine.body.add(weight(old.moment('2027-03-10T07:30'), 80.5));
  const zip = await backUp(old);
  const text = strFromU8(unzipSync(zip)['backup.jsonl']);
  const phone = await createTestPhone({ profile: null });
  const before = await dump(phone);

  for (const [content, fault] of [
    [zip.slice(0, zip.length / 2), 'zipDamaged'],
    [zip.with(100, zip[100] ^ 1), /Damaged/],
    [text.slice(0, -60), 'backupDamaged'],
    [text.replace(/.*\n$/, ''), 'backupDamaged'],
    [text.replace('80.5', '30.5'), 'backupDamaged'],
    [text.replace(/.*weightKg.*\n/, ''), 'backupDamaged'],
    [text.replace('"version":2', '"version":3'), 'backupNewer'],
  ]) {
    await expect(importFile(phone.engine, content)).rejects.toThrow(fault);
  }
  expect(await dump(phone)).toEqual(before);
  expect(await importFile(phone.engine, text.replaceAll('\n', '\r\n'))).toBe(2);
});

test('the nudge comes a month after the start, the last backup or “Later”', async () => {
  const phone = await createTestPhone();
  const { transfer } = phone.engine;
  const statusOn = (date) => {
    phone.setTime(`${date}T09:00`);
    return transfer.backupStatus();
  };
  expect(await statusOn('2027-04-08')).toEqual({ lastOn: null, isDue: false });
  expect(await statusOn('2027-04-09')).toEqual({ lastOn: null, isDue: true });
  await transfer.backUp();
  expect((await transfer.backupStatus()).isDue).toBe(true);
  await transfer.confirmBackupSaved();
  expect(await statusOn('2027-05-08')).toEqual({ lastOn: '2027-04-09', isDue: false });
  expect((await statusOn('2027-05-09')).isDue).toBe(true);
  await transfer.dismissBackupNudge();
  expect((await statusOn('2027-06-07')).isDue).toBe(false);
});

test('a partial step count in a backup does not replace the full count on a new phone', async () => {
  const [oldPhone, newPhone] = [await createTestPhone(), await createTestPhone()];
  const reportSteps = ({ engine }, steps) =>
    engine.ingest({ activityDay: [reportedSteps('healthStore', '2027-03-09', steps)] });
  await reportSteps(oldPhone, 1000);
  await reportSteps(oldPhone, 3000);
  await reportSteps(newPhone, 9000);

  await importFile(newPhone.engine, await backUp(oldPhone));

  expect(await newPhone.engine.activity.daysWithin(ALL_TIME)).toMatchObject([{ steps: 9000 }]);
});

test('a device’s 270/130 survives a backup', async () => {
  const phone = await createTestPhone();
  const { engine, moment } = phone;
  await engine.ingest({
    pressureReading: [reported('device', pressure(moment('2027-03-10T08:00'), 270, 130))],
  });
  const backup = await backUp(phone);
  await engine.wipe();

  await importFile(engine, backup);

  expect(await engine.heart.entries(FIRST_PAGE)).toMatchObject([{ systolic: 270, diastolic: 130 }]);
});

test('a backup that was renamed and zipped again after another file restores', async () => {
  const oldPhone = await createTestPhone();
  await importFile(oldPhone.engine, hourlyPressureTable(3));
  const backupText = strFromU8(unzipSync(await backUp(oldPhone))['backup.jsonl']);
  const newPhone = await createTestPhone({ profile: null });

  await importFile(
    newPhone.engine,
    zipBytes({ 'diary/README.txt': 'From my old phone', 'diary/Backup 2.jsonl': backupText }),
  );

  expect(await records(newPhone)).toEqual(await records(oldPhone));
});

test('a backup of version 1 restores every record, deletion and setting', async () => {
  const phone = await createTestPhone({ profile: null });
  const version1Text = readFileSync(`${import.meta.dirname}/backupVersion1.jsonl`, 'utf8');
  const parseContentLines = (text) =>
    text
      .trim()
      .split('\n')
      .slice(1, -1)
      .map((line) => JSON.parse(line));

  await importFile(phone.engine, version1Text);

  const currentText = strFromU8(unzipSync(await backUp(phone))['backup.jsonl']);
  expect(parseContentLines(currentText)).toEqual(parseContentLines(version1Text));
});
