import { MINUTE_MS } from '@abt/core';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loseRequest } from '../account/support/phones';
import {
  newPhone,
  signedIn,
  useBackend,
  weigh,
  weightsOf,
  weightsOn,
} from '../account/support/scene';

useBackend();

async function open({ engine }) {
  onTestFinished(engine.start());
  await engine.idle();
}

/** An open phone with one unsynced weight, under timers that the test moves. Logs its attempts. */
async function phoneFacing(answer) {
  const [phone] = await signedIn({});
  await weigh(phone, 80);
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const attempts = [];
  phone.wire = (_route, _send, request) => {
    attempts.push(Date.now());
    return answer(request);
  };
  onTestFinished(phone.engine.start());
  return { phone, attempts };
}

test('local mode makes no request, whatever happens', async () => {
  const phone = await newPhone();
  await open(phone);
  await weigh(phone, 80);
  phone.network.setAirplaneMode(true);
  await weigh(phone, 81);
  phone.network.setAirplaneMode(false);
  await phone.sync();
  await phone.engine.runInBackground();
  await phone.engine.account.requestDeletion('en');

  expect(phone.requests).toEqual([]);
  expect(phone.engine.account.activity().problem).toBeNull();
});

test('a change goes out by itself, and arrives on opening or in the background', async () => {
  const [writer, opened, pocketed] = await signedIn({}, {}, {});
  await open(writer);
  await weigh(writer, 80);
  await expect.poll(() => weightsOf(writer.email)).toEqual([80]);

  await open(opened);
  await pocketed.engine.runInBackground();

  expect([await weightsOn(opened), await weightsOn(pocketed)]).toEqual([[80], [80]]);
});

test('leaving the app sends a change without the usual pause', async () => {
  const [phone] = await signedIn({});
  await weigh(phone, 80);

  phone.appState.setActive(false);
  await phone.engine.idle();

  expect(await weightsOf(phone.email)).toEqual([80]);
});

test('offline shows at once, and reconnecting sends what has waited', async () => {
  const [phone] = await signedIn({});
  const { account, idle } = phone.engine;
  await open(phone);

  phone.network.setAirplaneMode(true);
  await idle();
  expect(account.activity().problem).toBe('offline');

  await weigh(phone, 80);
  phone.clock.advance(MINUTE_MS);
  phone.network.setAirplaneMode(false);
  await idle();
  expect(account.activity().problem).toBeNull();
  expect(await weightsOf(phone.email)).toEqual([80]);
  expect(await phone.status()).toMatchObject({ lastSyncAt: phone.clock.now() });
});

test('a request is given up after 15 s, and its rows stay dirty', async () => {
  const { phone } = await phoneFacing(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  await vi.advanceTimersByTimeAsync(14_999);
  expect(phone.engine.account.activity()).toMatchObject({ isRunning: true, problem: null });
  await vi.advanceTimersByTimeAsync(1);
  expect(phone.engine.account.activity()).toMatchObject({
    isRunning: false,
    problem: 'unreachable',
  });
  expect(await phone.engine.account.countUnsynced()).toBe(1);
});

test.for([
  ['server errors', async () => new Response('', { status: 503 })],
  ['lost requests', loseRequest],
  ['a hotel’s login page', async () => new Response('<html>')],
])('retries after %s wait longer and longer, up to ten minutes', async ([, answer]) => {
  const { phone, attempts } = await phoneFacing(answer);

  await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);

  const pauses = attempts.slice(1).map((at, index) => at - attempts[index]);
  expect(pauses[0]).toBeLessThan(4100);
  expect(pauses.slice(0, 8)).toEqual(pauses.slice(0, 8).toSorted((a, b) => a - b));
  expect(pauses.at(-1)).toBeGreaterThanOrEqual(5 * MINUTE_MS);
  expect(Math.max(...pauses)).toBeLessThan(10 * MINUTE_MS + 100);
  expect(await phone.status()).toMatchObject({ mode: 'cloud' });
  expect(await phone.engine.account.countUnsynced()).toBe(1);
});

test('a rate limit is waited out, also if more changes come', async () => {
  const { phone, attempts } = await phoneFacing(
    async () => new Response('', { status: 429, headers: { 'retry-after': '60' } }),
  );

  await vi.advanceTimersByTimeAsync(1000);
  await weigh(phone, 81);
  await vi.advanceTimersByTimeAsync(58_000);
  expect(attempts).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(2000);
  expect(attempts).toHaveLength(2);
});

test('a download is stored only once bulk writes are resumed', async () => {
  const [writer, reader] = await signedIn({}, {});
  await weigh(writer, 80);
  await writer.sync();
  const resumeBulkWrites = reader.engine.pauseBulkWrites();

  const syncing = reader.sync();
  await Promise.race([syncing, setTimeout(500)]);
  expect(await weightsOn(reader)).toEqual([]);

  resumeBulkWrites();
  await syncing;
  expect(await weightsOn(reader)).toEqual([80]);
});
