import { RECORD_KINDS, SYNC_PAGE_ROWS } from '@abt/core';
import { expect, test } from 'vitest';
import { writeEveryKind } from '../account/support/everyKind';
import { loseRequest, newEmail } from '../account/support/phones';
import {
  backend,
  newPhone,
  signedIn,
  syncInTurn,
  useBackend,
  weigh,
  weightsOf,
  weightsOn,
} from '../account/support/scene';
import { FIRST_PAGE, pressure, reported } from '../support/entries';

useBackend();

test('a new phone gets the profile and every kind of record, page by page, through a lost connection', async () => {
  const first = await newPhone();
  await writeEveryKind(first, 450);
  const progress = [];
  first.engine.account.onActivity(() => progress.push(first.engine.account.activity().progress));
  await first.signIn(newEmail());
  const versions = await first.versions();
  const total = Object.keys(versions).length;

  expect(new Set(Object.keys(versions).map((key) => key.split(' ')[0]))).toEqual(
    new Set(RECORD_KINDS),
  );
  expect(progress).toContainEqual({ direction: 'up', done: 2 * SYNC_PAGE_ROWS, total });
  expect(
    first.requests.filter((route) => route.endsWith('/sync')).map((route) => route.split(' ')[0]),
  ).toEqual(['GET', 'POST', 'POST', 'POST', 'GET']);

  const second = await newPhone({ profile: null });
  let pulls = 0;
  second.wire = (route, send) => (route === 'GET /sync' && ++pulls === 2 ? loseRequest() : send());
  await second.signIn(first.email);
  expect(Object.keys(await second.versions())).toHaveLength(SYNC_PAGE_ROWS);
  await second.sync();

  expect(await second.versions()).toEqual(versions);
  expect(second.requests).not.toContain('POST /sync');
});

test('a birth date is the same day in every zone', async () => {
  const [west, ...others] = await signedIn(
    {
      timeZone: 'America/Los_Angeles',
      now: '2027-01-10T23:30',
      profile: { birthDate: '1990-04-01' },
    },
    { timeZone: 'Europe/Athens', profile: null },
    { timeZone: 'Pacific/Kiritimati', profile: null },
  );
  for (const phone of [...others, west]) {
    await phone.sync();
    await phone.engine.profile.update({ heightCm: 181 });
    await phone.sync();
    expect(await phone.engine.profile.get()).toMatchObject({ birthDate: '1990-04-01' });
  }
});

test('a cuff’s 270/130 reaches the other phone, and does not warn there', async () => {
  const [a, b] = await signedIn({}, {});
  await a.engine.ingest({
    pressureReading: [reported('device', pressure(a.moment('2027-03-10T17:59'), 270, 130))],
  });

  await syncInTurn(a, b);

  expect(await b.engine.heart.latest()).toMatchObject({ systolic: 270, diastolic: 130 });
  expect(await b.engine.heart.pendingWarning()).toBeNull();
});

test('notes stay text, and what PostgreSQL cannot hold costs one character', async () => {
  const [a, b] = await signedIn({}, {});
  const plain = `'); DROP TABLE accounts; -- "ü" 😀 \\u0000 \\\\ud800 $1 {a,b}\n\t<b>`;
  await weigh(a, 80, { note: plain });
  await weigh(a, 81, { note: 'nul \\\0 in between' });

  await syncInTurn(a, b);

  expect((await b.engine.body.entries(FIRST_PAGE)).map(({ note }) => note).sort()).toEqual([
    plain,
    'nul \\\uFFFD in between',
  ]);
});

test('a deleted record leaves no value on the server, and undo brings it back', async () => {
  const [a, b] = await signedIn({}, {});
  const id = await weigh(a, 87.65, { note: 'after the holidays' });
  await a.sync();
  expect(await backend.tablesMentioning('after the holidays')).toEqual(['body_measurements']);

  const undo = await a.engine.body.remove(id);
  await syncInTurn(a, b);
  expect(await backend.tablesMentioning('87.65', 'after the holidays')).toEqual([]);

  await undo();
  await syncInTurn(a, b);
  expect(await weightsOn(b)).toEqual([87.65]);
  expect(await backend.rowsOf(a.email, 'tombstones')).toEqual([]);
});

test('a bad row is rejected alone, is shown, and goes once it is corrected', async () => {
  const [phone] = await signedIn({});
  await weigh(phone, 80);
  const id = await weigh(phone, 81);
  await phone.ports.sql.values('UPDATE body_measurements SET weightKg = 810 WHERE id = ?', [id]);

  await phone.sync();
  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(phone.engine.account.activity()).toMatchObject({
    problem: null,
    rejected: [{ kind: 'bodyMeasurement', row: { id } }],
  });

  await phone.engine.body.edit(id, { weightKg: 81 });
  await phone.sync();
  expect(await weightsOf(phone.email)).toEqual([80, 81]);
  expect(phone.engine.account.activity().rejected).toEqual([]);
});

test('a row that this app cannot read is not skipped, and its own rows still go out', async () => {
  const [newer, older] = await signedIn({}, {});
  const id = await weigh(newer, 80);
  await newer.sync();
  const setSource = (source) =>
    backend.query('UPDATE body_measurements SET source = $1 WHERE id = $2', [source, id]);

  await setSource('implant');
  await weigh(older, 81);
  await older.sync();
  expect(older.engine.account.activity().problem).toBe('outdated');
  expect(await weightsOf(older.email)).toEqual([80, 81]);

  await setSource('manual');
  await older.sync();
  expect(await weightsOn(older)).toEqual([80, 81]);
});

test('a full disk stops a pull without moving its cursor', async () => {
  const [a, b] = await signedIn({}, {});
  await weigh(a, 80);
  await a.sync();

  b.disk.setFull(true);
  await expect(b.sync()).rejects.toThrow();
  expect(b.engine.account.activity().problem).toBe('failed');

  b.disk.setFull(false);
  await b.sync();
  expect(await weightsOn(b)).toEqual([80]);
});

test('uploading the profile does not change the profile that the screens read', async () => {
  const phone = await newPhone();
  const profileBeforeUpload = await phone.engine.profile.get();

  await phone.signIn(newEmail());

  expect(await phone.engine.profile.get()).toEqual(profileBeforeUpload);
});
