import { expect, test, vi } from 'vitest';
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

test('a failed statement is finalised and reports its own error', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('disk is full')),
    finalizeAsync: vi.fn(() => Promise.reject(new Error('finalize'))),
  };
  const sql = await openSqlite({
    openDatabaseAsync: async () => ({ execAsync: vi.fn(), prepareAsync: async () => statement }),
  });

  await expect(sql.values('DELETE FROM profiles', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledOnce();
});
