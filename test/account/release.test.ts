import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { scripts } from '../../server/package.json';
import { connectPhone, newEmail } from './support/phones';
import { backend, signedIn, useBackend, weigh, weightsOf } from './support/scene';

useBackend();

// The server as it ships: built, and run by plain Node in a folder far from any node_modules.

const run = promisify(execFile);
const home = await mkdtemp(join(tmpdir(), 'abt-server-'));
const cwd = join(home, 'dist');
afterAll(() => rm(home, { recursive: true }));
await run('npm', ['run', 'build', '-w', 'server', '--', cwd]);

test('it refuses to start, and names each setting that is missing or wrong', async () => {
  const env = {
    PUBLIC_URL: 'http://sync.example.org',
    SECRET: 'hunter2',
    TRUSTED_PROXIES: '10.0.0.0/8, nginx',
  };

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
    'TRUSTED_PROXIES is not valid',
  ]);
  expect(stderr).toContain('at least 32 random characters');
  expect(stderr).not.toContain('hunter2');
});

test('it serves a phone, and on SIGTERM finishes the push that is under way', async () => {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const env = { ...backend.services.settings, HOST: '127.0.0.1', PORT: String(port) };
  // As npm runs it: through a shell, which is all that npm passes the signal to.
  const server = spawn(scripts.start, { cwd: home, env, shell: true });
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
    .poll(() =>
      fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await release();
  await pushing;

  expect(await phone.engine.account.countUnsynced()).toBe(0);
  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(await exited).toEqual([0, null]);
});

test('the manual’s command erases the accounts in a log, whatever else the log holds', async () => {
  const [[phone], [gone]] = [await signedIn({}), await signedIn({})];
  const [id, goneId] = [
    await backend.accountIdOf(phone.email),
    await backend.accountIdOf(gone.email),
  ];
  await gone.engine.account.requestDeletion('en');
  const byLetter = `erasing account ${id}: done\n`;
  await writeFile(join(cwd, 'server.log'), ['\n> start\n', ...backend.logs, byLetter]);
  const [command] = /^.*xargs.*$/m.exec(await readFile('docs/operating.md', 'utf8'));

  const { stdout } = await run(command, {
    cwd,
    env: { ...backend.services.settings, PORT: '0' },
    shell: true,
  });
  await phone.sync();

  expect(stdout).toBe(`erasing account ${goneId}: not found\n${byLetter}`);
  expect(await backend.tablesMentioning(id, phone.email)).toEqual([]);
  expect(await phone.status()).toMatchObject({ mode: 'erased' });
});
