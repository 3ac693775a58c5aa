import { DAY_MS, MINUTE_MS } from '@abt/core';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test('cancelling stays local, and an unreachable server is said so before any page opens', async () => {
  const phone = await newPhone();
  let pagesOpened = 0;
  phone.browse = async () => {
    pagesOpened++;
    return null;
  };

  expect(await phone.engine.account.signIn('en')).toBe(false);
  phone.wire = loseRequest;
  await expect(phone.engine.account.signIn('en')).rejects.toMatchObject({
    code: 'signInUnavailable',
  });

  expect(pagesOpened).toBe(1);
  expect(await phone.status()).toMatchObject({ mode: 'local', hasAccount: false });
});

/** Completes the sign-in page and returns its redirect, which the app has not received. */
async function captureSignInRedirect(phone) {
  const { browse } = phone;
  let redirect;
  phone.browse = async (url) => {
    redirect = await browse(url);
    return null;
  };
  await phone.signIn(newEmail());
  return redirect;
}

test('a sign-in finishes after the system has ended the app, but not by a link with another state', async () => {
  const phone = await newPhone();
  const redirect = await captureSignInRedirect(phone);
  await phone.relaunch();

  phone.openLink(redirect.replace(/state=.*/, 'state=another'));
  await phone.engine.idle();
  expect(await phone.status()).toMatchObject({ mode: 'local' });

  phone.openLink(redirect);
  phone.openLink(redirect);
  await phone.engine.idle();
  expect(await phone.status()).toMatchObject({ mode: 'cloud', email: phone.email });
  expect(phone.requests.filter((route) => route === 'POST /session')).toHaveLength(1);
});

test('a page that stayed open still signs in after a second tap on "Sign in"', async () => {
  const phone = await newPhone();
  const { browse } = phone;
  let firstPageUrl;
  phone.browse = async (url) => {
    firstPageUrl = url;
    return null;
  };
  await phone.signIn(newEmail());

  phone.browse = () => browse(firstPageUrl);
  await phone.signIn(phone.email);

  expect(await phone.status()).toMatchObject({ mode: 'cloud', email: phone.email });
});

test('a finished sign-in shares neither state nor code challenge with the next', async () => {
  const phone = await newPhone();
  const browse = vi.spyOn(phone, 'browse');
  await phone.signIn(newEmail());
  await phone.engine.account.signOut();
  await phone.engine.idle();
  await phone.signIn(phone.email);

  const [first, second] = browse.mock.calls.map(([url]) => new URL(url).searchParams);
  expect(second.get('state')).not.toBe(first.get('state'));
  expect(second.get('code_challenge')).not.toBe(first.get('code_challenge'));
});

test('a phone without a profile keeps the token of a redirect that launched the app', async () => {
  const phone = await newPhone({ profile: null });
  const redirect = await captureSignInRedirect(phone);

  // The screens mount after the token is stored and before the mode changes.
  const { authClient } = phone.ports;
  const { startSession } = authClient;
  authClient.startSession = async (...args) => {
    const identity = await startSession(...args);
    onTestFinished(phone.engine.start());
    await phone.status();
    await phone.status();
    return identity;
  };
  phone.openLink(redirect);
  await phone.engine.idle();
  await phone.sync();

  expect(await phone.status()).toMatchObject({ mode: 'cloud', email: phone.email });
});

test('an expired access token is refreshed, also when the reply is lost the first time', async () => {
  const [phone] = await signedIn({});
  await weigh(phone, 80);
  backend.advance(15 * MINUTE_MS);
  phone.once('POST /session/refresh', loseReply);

  await phone.sync();
  expect(await weightsOf(phone.email)).toEqual([]);
  await phone.sync();

  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(await phone.status()).toMatchObject({ mode: 'cloud' });
});

test('after half a year the user must sign in again, and loses no change made meanwhile', async () => {
  const [phone] = await signedIn({});
  backend.advance(180 * DAY_MS);
  await phone.sync();
  expect(await phone.status()).toMatchObject({ mode: 'expired' });

  await weigh(phone, 80);
  await phone.engine.profile.update({ stepGoal: 9000 });
  await phone.signIn(phone.email);

  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(await backend.rowsOf(phone.email, 'profiles')).toMatchObject([{ step_goal: 9000 }]);
});

test('a locked keychain is not taken for being signed out', async () => {
  const [phone] = await signedIn({});
  phone.keychain.read = () => Promise.reject(new Error('User interaction is not allowed'));

  await expect(phone.sync()).rejects.toThrow();

  expect(await phone.status()).toMatchObject({ mode: 'cloud' });
});

test('signing out removes a token that cannot be read', async () => {
  const [phone] = await signedIn({});
  const readError = new Error('Could not decrypt the value');
  vi.spyOn(phone.keychain, 'read').mockRejectedValueOnce(readError);

  await phone.engine.account.signOut();
  await phone.engine.idle();

  expect(await phone.keychain.read()).toBeNull();
  expect(phone.errors.splice(0)).toEqual([readError]);
});

test('signing out revokes the session and keeps the records; signing in again sends only what is new', async () => {
  const [phone] = await signedIn({});
  await weigh(phone, 80);
  await phone.sync();

  await phone.engine.account.signOut();
  await phone.engine.idle();
  phone.requests.length = 0;
  await phone.relaunch();

  expect(phone.requests).toEqual([]);
  expect(await phone.keychain.read()).toBeNull();
  expect(await backend.rowsOf(phone.email, 'sessions')).toEqual([]);
  expect([await weightsOn(phone), await weightsOf(phone.email)]).toEqual([[80], [80]]);

  await phone.signIn(phone.email);
  expect(phone.requests).not.toContain('POST /sync');
});

test('a wipe in the middle of a pull leaves the phone empty and the account whole', async () => {
  const [a, b] = await signedIn({}, {});
  await weigh(a, 80);
  await a.sync();
  b.once('GET /sync', async (send) => {
    const reply = new Response(await (await send()).text());
    await b.engine.wipe();
    return reply;
  });

  await b.sync();
  await b.engine.idle();

  expect(await b.versions()).toEqual({});
  expect(await b.keychain.read()).toBeNull();
  expect(await b.status()).toMatchObject({ mode: 'local', hasAccount: false, lastSyncAt: null });
  expect(await backend.rowsOf(a.email, 'sessions')).toHaveLength(1);
  expect(await weightsOf(a.email)).toEqual([80]);
});

test('a token that has outlived its database is removed at the first launch', async () => {
  const phone = await newPhone({ profile: null });
  await phone.keychain.write('from before the app was removed');

  await phone.relaunch();

  expect(await phone.keychain.read()).toBeNull();
});

test.for([
  [
    'upload',
    ({ account }) => account.decide('upload'),
    { onPhone: [60, 90], inAccount: [60, 90], heightCm: 190 },
  ],
  [
    'wipe',
    ({ account }) => account.decide('wipe'),
    { onPhone: [90], inAccount: [90], heightCm: 190 },
  ],
  ['cancel', ({ account }) => account.signOut(), { onPhone: [60], inAccount: [90], heightCm: 180 }],
])(
  'another account on the same phone gets nothing until the user chooses: %s',
  async ([, choose, outcome]) => {
    const [[phone], [other]] = [
      await signedIn({}),
      await signedIn({ now: '2027-03-02T08:00', profile: { heightCm: 190 } }),
    ];
    await weigh(phone, 60);
    await weigh(other, 90);
    await Promise.all([phone.sync(), other.sync()]);
    await phone.engine.account.signOut();

    await phone.signIn(other.email);
    await phone.relaunch();
    expect(await phone.status()).toMatchObject({ mode: 'undecided', newcomerEmail: other.email });
    expect(await weightsOf(other.email)).toEqual([90]);

    await choose(phone.engine);
    await phone.engine.idle();
    expect({
      onPhone: await weightsOn(phone),
      inAccount: await weightsOf(other.email),
      heightCm: (await phone.engine.profile.get()).heightCm,
    }).toEqual(outcome);
    expect(await phone.engine.account.countUnsynced()).toBe(0);
  },
);
