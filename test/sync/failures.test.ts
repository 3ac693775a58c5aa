import { DAY_MS, MINUTE_MS } from '@abt/core';
import { expect, test } from 'vitest';
import { loseReply } from '../account/support/phones';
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
import { FIRST_PAGE, pressure, reported, reportedSteps, weight } from '../support/entries';

useBackend();

// Ways in which plain last-write-wins with a timestamp for a cursor loses data.

const DAY = { from: '2027-03-09', to: '2027-03-09' };

const addPressure = ({ engine, moment }) =>
  engine.heart.add(pressure(moment('2027-03-01T08:00'), 120, 80));

test('what an offline phone wrote long ago reaches a phone that has synced since', async () => {
  const [away, home] = await signedIn({ now: '2027-03-02T08:00' }, {});
  await weigh(away, 80);
  await weigh(home, 81);

  await syncInTurn(home, away, home);

  expect(await weightsOn(home)).toEqual([80, 81]);
});

test('a slow push is not skipped for a quicker one that started later', async () => {
  const [slow, quick, reader] = await signedIn({}, {}, {});
  await addPressure(slow);
  await weigh(quick, 81);

  const release = await backend.lock('pressure_readings');
  const pushes = [slow.sync()];
  await backend.untilWaiting(1);
  pushes.push(quick.sync());
  await backend.untilWaiting(2);
  await reader.sync();
  await release();
  await Promise.all(pushes);
  await reader.sync();

  expect(await reader.engine.heart.entries(FIRST_PAGE)).toHaveLength(1);
  expect(await weightsOn(reader)).toEqual([81]);
});

test('a push that commits in the middle of a pull comes with the next pull', async () => {
  const [writer, reader] = await signedIn({}, {});
  const id = await weigh(writer, 80);
  await writer.sync();

  const release = await backend.lock('sleep_alarms', 'ACCESS EXCLUSIVE');
  const pulling = reader.sync();
  await backend.untilWaiting(1);
  await writer.engine.body.edit(id, { weightKg: 79 });
  await addPressure(writer);
  await writer.sync();
  await release();
  await pulling;
  expect(await weightsOn(reader)).toEqual([80]);

  await reader.sync();
  expect(await reader.versions()).toEqual(await writer.versions());
});

test('a correction beats the typo, also on a phone whose clock is slow', async () => {
  const [right, slow] = await signedIn({}, {});
  slow.clock.advance(-5 * MINUTE_MS);
  const id = await weigh(right, 180);
  await syncInTurn(right, slow);

  await slow.engine.body.edit(id, { weightKg: 80 });
  await syncInTurn(slow, right);

  expect([await weightsOn(right), await weightsOn(slow)]).toEqual([[80], [80]]);
});

test('a row from a clock that is a year fast can be deleted, and hides no later row', async () => {
  const [right, fast] = await signedIn({}, {});
  fast.clock.advance(365 * DAY_MS);
  const id = await weigh(fast, 90);
  await syncInTurn(fast, right);

  await right.engine.body.remove(id);
  await weigh(right, 80);
  await syncInTurn(right, fast);

  expect(await weightsOn(fast)).toEqual([80]);
});

test('equal timestamps: both phones pick the same winner, and no other row is skipped', async () => {
  const [a, b] = await signedIn({}, {});
  const id = await weigh(a, 80);
  await syncInTurn(a, b);

  await a.engine.body.edit(id, { weightKg: 81 });
  await b.engine.body.edit(id, { weightKg: 82 });
  await weigh(a, 70);
  await weigh(b, 71);
  await syncInTurn(a, b, a);

  expect(await weightsOn(a)).toEqual([70, 71, expect.toBeOneOf([81, 82])]);
  expect(await a.versions()).toEqual(await b.versions());
});

test('an edit made while its row is being pushed goes with the next push', async () => {
  const [phone] = await signedIn({});
  const id = await weigh(phone, 80);
  phone.once('POST /sync', (send) => phone.engine.body.edit(id, { weightKg: 81 }).then(send));

  await phone.sync();
  expect(await phone.engine.account.countUnsynced()).toBe(1);

  await phone.sync();
  expect(await weightsOf(phone.email)).toEqual([81]);
});

test('two phones that create the same day share one row per source, and the tracker counts', async () => {
  const [a, b] = await signedIn({}, {});
  const fromStore = reportedSteps('healthStore', DAY.from, 9000);
  await a.engine.ingest({ activityDay: [fromStore, reportedSteps('device', DAY.from, 8200)] });
  await b.engine.ingest({ activityDay: [fromStore] });

  await syncInTurn(a, b);

  expect(await backend.rowsOf(a.email, 'activity_days')).toHaveLength(2);
  expect(await b.engine.activity.daysWithin(DAY)).toMatchObject([{ steps: 8200 }]);
});

test('a new phone’s defaults and imports neither reset the goal nor revive what was deleted', async () => {
  const [old] = await signedIn({});
  const imported = reported('healthStore', weight(old.moment('2027-03-01T07:00'), 99));
  await old.engine.profile.update({ stepGoal: 12_000 });
  await old.engine.ingest({ bodyMeasurement: [imported] });
  await old.engine.body.remove(imported.id);
  await old.sync();

  const fresh = await newPhone({ now: '2027-06-01T12:00' });
  await fresh.engine.ingest({ bodyMeasurement: [imported] });
  await weigh(fresh, 80);
  await fresh.signIn(old.email);
  await old.sync();

  expect(await fresh.engine.profile.get()).toMatchObject({ stepGoal: 12_000 });
  expect(await weightsOn(fresh)).toEqual([80]);
  expect(await old.versions()).toEqual(await fresh.versions());
});

test('after a restore from a backup, phones send again what the server has lost', async () => {
  const [a, b] = await signedIn({}, {});
  const restore = await backend.backUp(a.email);
  await weigh(a, 80);
  await a.sync();

  await restore();
  // This takes the server's counter past the first phone's cursor.
  await weigh(b, 81);
  await weigh(b, 82);
  await syncInTurn(b, a, b);

  expect(await weightsOf(a.email)).toEqual([80, 81, 82]);
  expect(await a.versions()).toEqual(await b.versions());
});

test('a push whose reply was lost is sent again and stored once', async () => {
  const [phone] = await signedIn({});
  await weigh(phone, 80);
  phone.once('POST /sync', loseReply);

  await phone.sync();
  expect(phone.engine.account.activity().problem).toBe('unreachable');
  await phone.sync();

  expect(phone.engine.account.activity().problem).toBeNull();
  expect(await phone.engine.account.countUnsynced()).toBe(0);
  expect(await backend.rowsOf(phone.email, 'body_measurements')).toMatchObject([{ revision: '2' }]);
});

test('cutting the server’s database connections in the middle of a push loses nothing', async () => {
  const [phone] = await signedIn({});
  await weigh(phone, 80);
  await addPressure(phone);

  const release = await backend.lock('pressure_readings');
  const pushing = phone.sync();
  await backend.untilWaiting(1);
  await backend.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND application_name <> 'test'`);
  await release();
  await pushing;

  expect(phone.engine.account.activity().problem).toBe('unreachable');
  expect(await weightsOf(phone.email)).toEqual([]);
  expect(await phone.engine.account.countUnsynced()).toBe(2);

  await phone.sync();
  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(await backend.rowsOf(phone.email, 'pressure_readings')).toHaveLength(1);
});
