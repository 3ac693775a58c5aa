import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { connectPhone, newEmail } from './support/phones';
import { backend, signedIn, weigh, weightsOf } from './support/scene';

// The server as it ships: built, and run by plain Node in a folder far from any node_modules.

const run = promisify(execFile);
const cwd = await mkdtemp(join(tmpdir(), 'abt-server-'));
afterAll(() => rm(cwd, { recursive: true }));
await run('npm', ['run', 'build', '-w', 'server', '--', cwd]);

const { settings } = backend.services;

test('it refuses to start, and names each setting that is missing or wrong', async () => {
  const env = { PUBLIC_URL: 'http://sync.example.org', SECRET: 'hunter2' };

  const { code, stderr } = await run(process.execPath, ['main.mjs'], { cwd, env }).catch(
    (error) => error,
  );

  expect(code).toBe(1);
  expect(stderr.match(/\w+ is (missing|not valid)/g)).toEqual([
    'DATABASE_URL is missing',
    'SMTP_URL is missing',
    'PUBLIC_URL is not valid',
    'SECRET is not valid',
    'OPERATOR_NAME is missing',
    'OPERATOR_ADDRESS is missing',
    'OPERATOR_EMAIL is missing',
    'PORT is missing',
  ]);
  expect(stderr).toContain('at least 32 random characters');
  expect(stderr).not.toContain('hunter2');
});

test('it serves a phone, and on SIGTERM finishes the push that is under way', async () => {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const env = { ...settings, HOST: '127.0.0.1', PORT: String(port) };
  const server = spawn(process.execPath, ['main.mjs'], { cwd, env });
  const exited = once(server, 'exit');
  onTestFinished(() => void server.kill('SIGKILL'));
  await once(server.stdout, 'data');

  const phone = await connectPhone({ ...backend, urls: [url] });
  await phone.signIn(newEmail());
  await weigh(phone, 80);
  const release = await backend.lock('body_measurements');
  const pushing = phone.sync();
  await backend.untilWaiting(1);
  server.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      { timeout: 10_000 },
    )
    .toBe(false);
  await release();
  await pushing;

  expect(await phone.engine.account.countUnsynced()).toBe(0);
  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(await exited).toEqual([0, null]);
});

test('the operator can erase an account by its id', async () => {
  const [phone] = await signedIn({});
  const accountId = await backend.accountIdOf(phone.email);

  const { stdout } = await run(process.execPath, ['erase.mjs', accountId, accountId], {
    cwd,
    env: { ...settings, PORT: '0' },
  });
  await phone.sync();

  expect(stdout).toBe(`${accountId} erased\n${accountId} not found\n`);
  expect(await backend.tablesMentioning(accountId, phone.email)).toEqual([]);
  expect(await phone.status()).toMatchObject({ mode: 'erased' });
});
