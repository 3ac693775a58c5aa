import { SYNC_PAGE_ROWS, toBatch } from '@abt/core';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { asUser } from '../../server/src/database/connect';
import { writeEveryKind } from '../account/support/everyKind';
import { backend, signedIn, syncInTurn, useBackend, weigh } from '../account/support/scene';
import { reported, weight } from '../support/entries';

useBackend();

async function apiOf(phone) {
  const { accessToken } = JSON.parse(await phone.keychain.read());
  return async (method, path, body, headers = {}) => {
    const response = await fetch(backend.urls[0] + path, {
      method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body?.rows ? JSON.stringify(body) : body,
    });
    return { status: response.status, ...(await response.json()) };
  };
}

const stones = (count) =>
  toBatch(
    'device',
    true,
    Array.from({ length: count }, (_, index) => ({ id: `d${index}`, updatedAt: 1, writerId: 'w' })),
  );

test('two users with the same ids never see or change each other’s rows', async () => {
  const [[anna], [ben]] = [await signedIn({ profile: { heightCm: 165 } }), await signedIn({})];
  const id = await weigh(anna, 60);
  await anna.sync();
  const before = await anna.versions();
  const annasId = await backend.accountIdOf(anna.email);
  const { since } = await (await apiOf(anna))('GET', '/sync');
  const asBen = await apiOf(ben);

  const batch = toBatch('bodyMeasurement', true, [{ id, updatedAt: 9e12, writerId: 'ben' }]);
  Object.assign(batch.columns, { userId: [annasId], user_id: [annasId] });
  expect(await asBen('POST', '/sync', { rows: [batch] })).toMatchObject({ status: 200 });
  expect(await asBen('GET', `/sync?since=${since}`)).toEqual({
    status: 409,
    error: 'unknownCursor',
  });
  await syncInTurn(ben, anna);
  expect(await ben.engine.profile.get()).toMatchObject({ heightCm: 180 });
  await ben.engine.account.requestDeletion('en');

  expect(await anna.versions()).toEqual(before);
  expect(await backend.rowsOf(anna.email, 'body_measurements')).toMatchObject([{ weight_kg: 60 }]);
});

test('requests that arrive together are each answered for their own session', async () => {
  const heights = [160, 170, 180];
  const phones = await Promise.all(heights.map((heightCm) => signedIn({ profile: { heightCm } })));
  const apis = await Promise.all(phones.flat().map(apiOf));
  const tenTimes = (items) => Array(10).fill(items).flat();

  const replies = await Promise.all(tenTimes(apis).map((api) => api('GET', '/sync')));

  expect(replies.flatMap(({ rows }) => rows[0].columns.heightCm)).toEqual(tenTimes(heights));
});

test('row-level security holds for a query without a filter, though the server logs in as a superuser', async () => {
  const [[anna], [ben]] = [await signedIn({}), await signedIn({})];
  await writeEveryKind(anna);
  await anna.sync();
  const [annasId, bensId] = [
    await backend.accountIdOf(anna.email),
    await backend.accountIdOf(ben.email),
  ];
  const { db } = backend.services;
  const run = (userId, statement) => asUser(db, userId, (tx) => tx.execute(statement));

  expect(
    (await db.execute('SELECT rolsuper FROM pg_roles WHERE rolname = session_user')).rows,
  ).toEqual([{ rolsuper: true }]);
  for (const table of await backend.userTables()) {
    const annas = `FROM ${table} t WHERE user_id = '${annasId}'`;
    const [{ row }] = (await run(annasId, `SELECT to_json(t)::text AS row ${annas}`)).rows;

    expect((await db.execute(`SELECT FROM ${table}`)).rowCount).toBe(0);
    expect((await run(bensId, `SELECT ${annas}`)).rowCount).toBe(0);
    expect((await run(bensId, `DELETE ${annas}`)).rowCount).toBe(0);
    expect(
      (await run(bensId, `UPDATE ${table} SET revision = 0 WHERE user_id = '${annasId}'`)).rowCount,
    ).toBe(0);
    await expect(
      run(
        bensId,
        `INSERT INTO ${table} SELECT * FROM json_populate_record(null::${table}, '${row}')`,
      ),
    ).rejects.toMatchObject({ cause: { code: '42501' } });
  }
});

test('nothing is served without a valid access token', async () => {
  const [phone] = await signedIn({});
  const api = await apiOf(phone);
  const { accessToken, refreshToken } = JSON.parse(await phone.keychain.read());

  for (const token of ['', 'a.b', refreshToken, accessToken.slice(0, -1)]) {
    for (const [method, path] of [
      ['GET', '/sync'],
      ['POST', '/sync'],
      ['DELETE', '/account'],
    ]) {
      expect(await api(method, path, undefined, { authorization: `Bearer ${token}` })).toEqual({
        status: 401,
        error: 'unauthorized',
      });
    }
  }
});

test('what is malformed or too large is refused whole, and an unknown kind alone', async () => {
  const [phone] = await signedIn({});
  const api = await apiOf(phone);
  const gzip = { 'content-encoding': 'gzip' };
  const ragged = { ...stones(2), columns: { id: ['a', 'b'], updatedAt: [1] } };
  const [tooLarge, malformed] = [
    { status: 413, error: 'tooLarge' },
    { status: 400, error: 'malformed' },
  ];

  expect(await api('POST', '/sync', { rows: [stones(SYNC_PAGE_ROWS + 1)] })).toEqual(tooLarge);
  expect(await api('POST', '/sync', gzipSync(Buffer.alloc(9 * 2 ** 20, ' ')), gzip)).toEqual(
    tooLarge,
  );
  expect(await api('POST', '/sync', 'not gzip', gzip)).toEqual(malformed);
  expect(await api('POST', '/sync', '['.repeat(100_000))).toEqual(malformed);
  expect(await api('POST', '/sync', { rows: [ragged] })).toEqual(malformed);
  expect(await api('GET', '/sync?since=2027-01-01')).toEqual(malformed);
  expect(await backend.rowsOf(phone.email, 'tombstones')).toEqual([]);

  expect(
    await api('POST', '/sync', { rows: [{ ...stones(1), kind: 'constructor' }, stones(2)] }),
  ).toMatchObject({ status: 200, rejected: [{ kind: 'constructor', id: 'd0' }] });
  expect(await backend.rowsOf(phone.email, 'tombstones')).toHaveLength(2);
});

test('a full page of the longest notes fits, and of one id twice the newer is kept', async () => {
  const [phone] = await signedIn({});
  const rows = Array.from({ length: SYNC_PAGE_ROWS }, (_, index) => ({
    ...reported(
      'file',
      weight({ at: index, offsetMin: 0 }, 80, { note: '\ud83d'.repeat(500) }),
      `w${index || 1}`,
    ),
    updatedAt: SYNC_PAGE_ROWS - index,
    writerId: 'w',
  }));

  await (
    await apiOf(phone)
  )('POST', '/sync', { rows: [toBatch('bodyMeasurement', false, rows)] });

  const stored = await backend.rowsOf(phone.email, 'body_measurements');
  expect(stored).toHaveLength(SYNC_PAGE_ROWS - 1);
  expect(stored.find(({ id }) => id === 'w1')).toMatchObject({
    taken_at: '0',
    note: '\uFFFD'.repeat(500),
  });
});

test.for(['pagesPerAccount', 'rowsPerAccount'])(
  'an account over its limit of %s is told to wait',
  async (name) => {
    const [phone] = await signedIn({});
    await backend.query('UPDATE rate_limits SET points = 2000000 WHERE key LIKE $1', [`${name}:%`]);

    expect(await (await apiOf(phone))('POST', '/sync', { rows: [stones(1)] })).toEqual({
      status: 429,
      error: 'tooMany',
    });
  },
);

test('the log holds no health value, address, code or token, also when a query fails', async () => {
  const [phone] = await signedIn({});
  await backend.query("ALTER TABLE body_measurements ADD CHECK (note <> 'felt dizzy')");
  await weigh(phone, 93.21, { note: 'felt dizzy' });
  await phone.sync();
  await fetch(`${backend.urls[0]}/${phone.email}`);

  const log = backend.logs.filter((line) => !line.includes('listening')).join('');
  const tokens = Object.values(JSON.parse(await phone.keychain.read()));
  expect(log).toMatch(/"route":"\/sync","status":500.*"message":"23514"/);
  for (const secret of [
    '93.21',
    'dizzy',
    phone.email,
    backend.mail.sentTo(phone.email)[0].code,
    ...tokens,
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(/\d+\.\d+\.\d+\.\d+/);
});
