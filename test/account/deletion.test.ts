import { DAY_MS } from '@abt/core';
import { expect, test } from 'vitest';
import { writeEveryKind } from './support/everyKind';
import { loseReply, loseRequest, newEmail } from './support/phones';
import {
  backend,
  newPhone,
  signedIn,
  useBackend,
  weigh,
  weightsOf,
  weightsOn,
} from './support/scene';

useBackend();

const requestDeletion = ({ engine }) => engine.account.requestDeletion('en');

/** Returns the function that lists the tables in which the account still shows. */
async function traceOf({ email }) {
  const accountId = await backend.accountIdOf(email);
  return () => backend.tablesMentioning(email, accountId);
}

async function expectWiped(phone) {
  expect(await phone.versions()).toEqual({});
  expect(await phone.keychain.read()).toBeNull();
  expect(await phone.status()).toMatchObject({
    mode: 'local',
    email: null,
    isDeletionPending: false,
  });
}

test('deletion empties every table of the account and the phone, and nobody else’s', async () => {
  const [[phone], [neighbour]] = [await signedIn({}), await signedIn({})];
  for (const each of [phone, neighbour]) {
    await writeEveryKind(each);
    await each.sync();
  }
  const [trace, neighboursTrace] = [await traceOf(phone), await traceOf(neighbour)];
  const tablesOfUsers = (await backend.tables())
    .filter(({ hasUser }) => hasUser)
    .map(({ name }) => name);
  expect(await trace()).toEqual(tablesOfUsers);

  const unfinished = await newPhone();
  unfinished.once('POST /session', loseRequest);
  await expect(unfinished.signIn(phone.email)).rejects.toMatchObject({ code: 'signInUnavailable' });

  expect(await requestDeletion(phone)).toBe('done');

  expect(await trace()).toEqual([]);
  expect(await neighboursTrace()).toEqual(tablesOfUsers);
  await expectWiped(phone);
});

test.for([
  ['a lost request', loseRequest],
  ['a lost reply', loseReply],
  ['a hotel’s login page', async () => new Response('<html>')],
])(
  'after %s the deletion stays pending, bars a wipe, and ends at the next launch',
  async ([, fault]) => {
    const [phone] = await signedIn({});
    const trace = await traceOf(phone);
    await weigh(phone, 80);
    phone.requests.length = 0;
    phone.once('DELETE /account', fault);

    expect(await requestDeletion(phone)).toBe('pending');
    await expect(phone.engine.wipe()).rejects.toMatchObject({ code: 'deletionPending' });
    await expect(phone.engine.account.signOut()).rejects.toMatchObject({ code: 'deletionPending' });
    expect(await weightsOn(phone)).toEqual([80]);

    backend.advance(DAY_MS);
    await phone.relaunch();

    expect(await trace()).toEqual([]);
    expect(phone.requests).not.toContain('POST /sync');
    await expectWiped(phone);
  },
);

test('a phone that could not be wiped after the erasure is wiped at the next launch', async () => {
  const [phone] = await signedIn({});
  phone.once('DELETE /account', (send) => {
    const stop = phone.engine.onChange(() => {
      stop();
      phone.disk.setFull(true);
    });
    return send();
  });
  expect(await requestDeletion(phone)).toBe('pending');
  expect(phone.errors.splice(0)).toHaveLength(1);

  phone.disk.setFull(false);
  phone.network.setAirplaneMode(true);
  await phone.relaunch();

  await expectWiped(phone);
});

test.for(['push', 'deletion'])(
  'no row survives a race between a push and the deletion: %s first',
  async (first) => {
    const [deleting, pushing] = await signedIn({}, {});
    const trace = await traceOf(deleting);
    await weigh(pushing, 80);
    const racers = [pushing.sync, () => requestDeletion(deleting)];

    const release = await backend.lock('body_measurements');
    const running = [];
    for (const start of first === 'push' ? racers : racers.toReversed()) {
      await backend.untilWaiting(running.push(start()));
    }
    await release();
    await Promise.all(running);
    await pushing.sync();

    expect(await trace()).toEqual([]);
    expect(await pushing.status()).toMatchObject({ mode: 'erased' });
  },
);

test('a second phone learns of the deletion, goes local, and uploads nothing unasked', async () => {
  const [first, second] = await signedIn({}, {});
  const trace = await traceOf(first);
  await weigh(second, 80);
  await requestDeletion(first);
  backend.advance(400 * DAY_MS);

  await second.relaunch();
  expect(await second.status()).toMatchObject({ mode: 'erased', hasAccount: false });
  expect(await second.keychain.read()).toBeNull();
  expect(await weightsOn(second)).toEqual([80]);
  expect(await trace()).toEqual([]);

  await second.engine.account.signOut();
  await second.signIn(second.email);
  expect(await second.status()).toMatchObject({ mode: 'undecided' });
  expect(await weightsOf(second.email)).toEqual([]);
});

test.for([
  ['signing out', ({ engine }) => engine.account.signOut()],
  ['the session has expired unnoticed', () => backend.advance(180 * DAY_MS)],
])('after %s, deletion signs in first', async ([, leave]) => {
  const [phone] = await signedIn({});
  const trace = await traceOf(phone);
  await leave(phone);

  expect(await requestDeletion(phone)).toBe('done');

  expect(backend.mail.sentTo(phone.email)).toHaveLength(2);
  expect(await trace()).toEqual([]);
  await expectWiped(phone);
});

test('signing in to delete an account that is gone already creates none', async () => {
  const [first, second] = await signedIn({}, {});
  await second.engine.account.signOut();
  await requestDeletion(first);

  expect(await requestDeletion(second)).toBe('done');

  expect(await backend.tablesMentioning(second.email)).toEqual([]);
  await expectWiped(second);
});

test('signing in with another address, or cancelling, deletes nothing', async () => {
  const [[phone], [other]] = [await signedIn({}), await signedIn({})];
  const { email } = phone;
  await phone.engine.account.signOut();

  for (const wrong of [other.email, newEmail()]) {
    phone.email = wrong;
    await expect(requestDeletion(phone)).rejects.toMatchObject({ code: 'otherAccount' });
  }
  phone.browse = async () => null;
  expect(await requestDeletion(phone)).toBe('cancelled');

  expect(await backend.rowsOf(email, 'profiles')).toHaveLength(1);
  expect(await backend.rowsOf(other.email, 'profiles')).toHaveLength(1);
  expect(await phone.keychain.read()).toBeNull();
  expect(await phone.status()).toMatchObject({ mode: 'local', email, isDeletionPending: false });
});

test('a pending request can be withdrawn', async () => {
  const [phone] = await signedIn({});
  phone.once('DELETE /account', loseRequest);
  await requestDeletion(phone);

  await phone.engine.account.withdrawDeletion();
  await phone.relaunch();

  expect(await backend.rowsOf(phone.email, 'profiles')).toHaveLength(1);
  expect(await phone.status()).toMatchObject({
    mode: 'local',
    hasAccount: true,
    isDeletionPending: false,
  });
});

test('on a phone that never had an account, deletion is the wipe', async () => {
  const phone = await newPhone();

  expect(await requestDeletion(phone)).toBe('done');

  await expectWiped(phone);
});

test('a deletion is pending, not failed, if the disk fills up after the server erased', async () => {
  const [phone] = await signedIn({});
  phone.once('DELETE /account', (send) => {
    phone.disk.setFull(true);
    return send();
  });

  expect(await requestDeletion(phone)).toBe('pending');

  expect(phone.errors.splice(0)).toHaveLength(1);
  phone.disk.setFull(false);
  await phone.relaunch();
  await expectWiped(phone);
});
