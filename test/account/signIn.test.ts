import { APP_REDIRECT_URI, MINUTE_MS } from '@abt/core';
import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { sweep } from '../../server/src/database/sweep';
import { newEmail } from './support/phones';
import { backend, signedIn, useBackend } from './support/scene';
import { CONSENT, newClient, visit } from './support/signInPage';

useBackend();

const VERIFIER = 'v'.repeat(43);
const REQUEST = {
  code_challenge: hash('sha256', VERIFIER, 'base64url'),
  state: 's'.repeat(16),
  redirect_uri: APP_REDIRECT_URI,
  purpose: 'sync',
};

const openPage = (query = {}, client = newClient()) =>
  visit(client, `${backend.urls[0]}/sign-in?${new URLSearchParams({ ...REQUEST, ...query })}`);

async function askForCode(email = newEmail(), query = {}) {
  const page = await (await openPage(query)).submit({ email, ...CONSENT });
  return { email, page, code: backend.mail.sentTo(email).at(-1)?.code };
}

async function getGrant() {
  const { page, code } = await askForCode();
  return new URL((await page.submit({ code })).redirect).searchParams.get('code');
}

async function post(path, body, instance = 1) {
  const response = await fetch(backend.urls[instance % 2] + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}
const exchange = (code, instance) => post('/session', { code, verifier: VERIFIER }, instance);
const refresh = ({ refreshToken }) => post('/session/refresh', { refreshToken });

const atOnce = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('no code is mailed without consent, and the page keeps what was typed as text', async () => {
  const page = await openPage();
  const email = newEmail();
  expect(page.html).toContain(backend.services.settings.OPERATOR_ADDRESS);
  expect(page.headers.get('content-security-policy')).toContain("script-src 'none'");

  expect((await page.submit({ email, age: 'on' })).html).toContain('needs your agreement');
  expect((await page.submit({ email, consent: 'on' })).html).toContain('Confirm this');
  expect((await page.submit({ email: '"><script>', ...CONSENT })).html).toContain(
    'value="&quot;&gt;&lt;script&gt;"',
  );
  expect((await page.submit({ email: `${email}\r\nBcc: b@example.org`, ...CONSENT })).status).toBe(
    400,
  );
  expect(backend.mail.sentTo(email)).toEqual([]);
});

test('the page and the mail speak German, and forgive capitals and spaces', async () => {
  const email = newEmail();
  const page = await (
    await openPage({ language: 'de' })
  ).submit({ email: ` ${email.toUpperCase()} `, ...CONSENT });
  const [{ body, code }] = backend.mail.sentTo(email);

  expect(page.html).toContain('Schau in dein Postfach');
  expect(body).toContain('Dein Code lautet');
  expect((await page.submit({ code: ` ${code.slice(0, 4)} ${code.slice(4)}` })).redirect).toMatch(
    new RegExp(`^${APP_REDIRECT_URI}\\?code=[\\w-]{43}&state=${REQUEST.state}$`),
  );
});

test('an address may have an umlaut in its domain', async () => {
  const { page, code } = await askForCode('kim@müller.example');
  const grant = new URL((await page.submit({ code })).redirect).searchParams.get('code');

  expect(await exchange(grant)).toMatchObject({ email: 'kim@xn--mller-kva.example' });
});

test('the page leads back only to the app', async () => {
  const elsewhere = { redirect_uri: 'other.app://signed-in' };

  expect((await openPage(elsewhere)).status).toBe(400);
  expect(
    (await (await openPage()).submit({ email: newEmail(), ...CONSENT, ...elsewhere })).status,
  ).toBe(400);
});

test('the reply is the same whether or not the address has an account', async () => {
  const [{ email: known }] = await signedIn({});
  const replyFor = async (address) => {
    const { page, email } = await askForCode(address);
    return [
      page.status,
      page.html.replaceAll(email, '').replace(/name="ticket" value="[^"]+"/, ''),
    ];
  };

  expect(await replyFor(known)).toEqual(await replyFor(newEmail()));
});

test('a code works once, for ten minutes', async () => {
  const [once, late] = [await askForCode(), await askForCode()];

  const replies = await atOnce(4, (index) =>
    once.page.submit({ code: once.code }, { origin: backend.urls[index % 2] }),
  );
  expect(countOf(replies, 303)).toBe(1);

  backend.advance(10 * MINUTE_MS);
  expect((await late.page.submit({ code: late.code })).html).toContain('has expired');
  await sweep(backend.services);
  expect(await backend.tablesMentioning(late.email)).toEqual([]);
});

test('of thirty guesses at once only five are judged, and then the code is spent', async () => {
  const { email, page, code } = await askForCode();

  await atOnce(30, (index) =>
    page.submit({ code: String(index) }, { origin: backend.urls[index % 2] }),
  );

  expect(await backend.query('SELECT guesses FROM sign_ins WHERE email = $1', [email])).toEqual([
    { guesses: 5 },
  ]);
  expect((await page.submit({ code })).redirect).toBeNull();
});

test('a mailbox gets five codes an hour, from however many clients, instances and spellings', async () => {
  const page = await openPage();
  const email = newEmail();

  const replies = await atOnce(12, (index) =>
    page.submit(
      { email: email.replace('@', `+${index}@`), ...CONSENT },
      { from: newClient(), origin: backend.urls[index % 2] },
    ),
  );

  expect([countOf(replies, 200), countOf(replies, 429)]).toEqual([5, 7]);
});

test('a client gets thirty codes an hour, from whichever address of its IPv6 network', async () => {
  const page = await openPage();

  const replies = await atOnce(32, (index) =>
    page.submit(
      { email: newEmail(), ...CONSENT },
      { from: newClient(`2001:db8::${index + 1}`), origin: backend.urls[index % 2] },
    ),
  );

  expect([countOf(replies, 200), countOf(replies, 429)]).toEqual([30, 2]);
});

test('a mail that cannot be sent is said so, without its address in the log', async () => {
  const { page } = await askForCode('somebody@refused.example');

  expect(page.html).toContain('not possible just now');
  expect(backend.logs.join()).toContain('EENVELOPE');
  expect(backend.logs.join()).not.toContain('somebody');
});

test('a grant works once, for a minute, and only with its verifier', async () => {
  const [raced, stolen, late] = [await getGrant(), await getGrant(), await getGrant()];
  const [, ticket] = /name="ticket" value="([^"]+)"/.exec((await askForCode()).page.html);

  expect(countOf(await atOnce(20, (index) => exchange(raced, index)), 200)).toBe(1);
  expect(await post('/session', { code: stolen, verifier: 'x'.repeat(43) })).toEqual({
    status: 400,
    error: 'invalidGrant',
  });
  expect(await exchange(ticket)).toMatchObject({ status: 400 });
  backend.advance(MINUTE_MS);
  expect(await exchange(late)).toMatchObject({ status: 400 });
});

test('codes, grants and tokens are stored only as hashes', async () => {
  const { code } = await askForCode();
  const grant = await getGrant();
  const { session } = await exchange(await getGrant());

  expect(await backend.tablesMentioning(session.accountId)).toEqual(['accounts', 'sessions']);
  expect(
    await backend.tablesMentioning(
      code,
      grant,
      ...session.accessToken.split('.'),
      ...session.refreshToken.split('.'),
    ),
  ).toEqual([]);
});

test('a refresh token holds until a successor is used; sent after that, it ends the session', async () => {
  const { session } = await exchange(await getGrant());
  const [arrived, lost] = [await refresh(session), await refresh(session)];

  const current = await refresh(arrived);
  expect([lost.status, current.status]).toEqual([200, 200]);

  expect(await refresh(session)).toEqual({ status: 401, error: 'unauthorized' });
  expect(await refresh(current)).toMatchObject({ status: 401 });
});

test('a thief who refreshed first is found out by the next refresh', async () => {
  const { session } = await exchange(await getGrant());
  const [thief, owner] = [await refresh(session), await refresh(session)];

  const stolen = await refresh(thief);

  expect(await refresh(owner)).toMatchObject({ status: 401 });
  expect(await refresh(stolen)).toMatchObject({ status: 401 });
});
