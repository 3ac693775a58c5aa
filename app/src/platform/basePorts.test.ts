import { momentAt } from '@abt/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAppState } from './appState';
import { createClock } from './clock';
import { openSqlite } from './sqlite';

test('a system dialog does not count as leaving the app, and the background does', () => {
  let report;
  const listener = vi.fn();
  createAppState({
    currentState: 'active',
    addEventListener: (_, handler) => (report = handler),
  }).onChange(listener);

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) report(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the clock follows the phone into another zone, and keeps it while the phone names none', () => {
  let now = 0;
  const zones = ['Europe/Berlin', 'America/New_York', null];
  const clock = createClock({ getCalendars: () => [{ timeZone: zones.shift() }] }, () => now);
  const zoneAt = (time) => {
    now = time;
    return clock.timeZone();
  };

  expect([0, 1, 5000, 10_000].map(zoneAt)).toEqual([
    'Europe/Berlin',
    'Europe/Berlin',
    'America/New_York',
    'America/New_York',
  ]);
});

/** Like Hermes on iOS, accepts an unlisted `systemTimeZone` only after it was resolved as the default. */
function stubAppleDateTimeFormat(systemTimeZone) {
  const { DateTimeFormat } = Intl;
  const validTimeZones = new Set(['UTC']);
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (!options?.timeZone) validTimeZones.add(systemTimeZone);
    else if (!validTimeZones.has(options.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
  onTestFinished(() => spy.mockRestore());
}

test('Intl accepts a system time zone that iOS does not list', () => {
  stubAppleDateTimeFormat('Asia/Kolkata');
  const clock = createClock({ getCalendars: () => [{ timeZone: 'Asia/Kolkata' }] }, () => 0);

  expect(momentAt(clock.now(), clock.timeZone()).offsetMin).toBe(330);
});

async function openFakeDatabase(execute, finalize) {
  const statements = [];
  async function prepareAsync(text) {
    statements.push({ text, executeForRawResultAsync: execute, finalizeAsync: vi.fn(finalize) });
    return statements.at(-1);
  }
  const sql = await openSqlite({
    openDatabaseAsync: async () => ({ prepareAsync }),
  });
  const finalised = () => statements.filter(({ finalizeAsync }) => finalizeAsync.mock.lastCall);
  return { sql, statements, finalised };
}

test('a failed statement is finalised, reports its own error and is not used again', async () => {
  const { sql, finalised } = await openFakeDatabase(
    () => Promise.reject(new Error('disk is full')),
    () => Promise.reject(new Error('finalize')),
  );

  await expect(sql.values('DELETE FROM profiles', [])).rejects.toThrow('disk is full');
  await expect(sql.values('DELETE FROM profiles', [])).rejects.toThrow('disk is full');
  expect(finalised()).toHaveLength(2);
});

test('a frequent statement is prepared once, and a rare one makes room', async () => {
  const { sql, statements, finalised } = await openFakeDatabase(async () => ({
    getAllAsync: async () => [],
  }));

  for (let rare = 1; rare <= 101; rare++) {
    await sql.values('SELECT 0', []);
    await sql.values(`SELECT ${rare}`, []);
  }

  expect(statements).toHaveLength(102);
  expect(finalised()).toMatchObject([{ text: 'SELECT 1' }, { text: 'SELECT 2' }]);
});
