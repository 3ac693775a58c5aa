import type { SqlDriver } from '@abt/engine';
import type { Surroundings } from './surroundings';

const fail = (message: string) => () => Promise.reject(new Error(message));
const claimVersion = (version: number) => ({
  strikes: /^pragma user_version$/i,
  answer: () => Promise.resolve([[version]]),
});

const FAULTS = {
  full: {
    strikes: /^\s*(insert|update|delete|create|alter|vacuum)/i,
    answer: fail('database or disk is full'),
  },
  unreadable: { strikes: /^\s*(select|with)/i, answer: fail('disk I/O error') },
  hanging: { strikes: /^commit/i, answer: () => new Promise<never>(() => undefined) },
  // The first migration runs again, and meets its own tables.
  failingMigration: claimVersion(0),
  newerDatabase: claimVersion(Number.MAX_SAFE_INTEGER),
};

export type DiskFault = keyof typeof FAULTS;

/** Real SQLite on a disk that can be given faults. They last through a restart. */
export function createFaultyDisk(driver: SqlDriver, storage: Surroundings['storage']) {
  const faults = new Set(JSON.parse(storage.getItem('diskFaults') ?? '[]') as DiskFault[]);

  function set(fault: DiskFault, isPresent: boolean) {
    if (isPresent) faults.add(fault);
    else faults.delete(fault);
    storage.setItem('diskFaults', JSON.stringify([...faults]));
  }

  const sql: SqlDriver = {
    values(statement, params) {
      const fault = [...faults].find((name) => FAULTS[name].strikes.test(statement));
      return fault ? FAULTS[fault].answer() : driver.values(statement, params);
    },
  };
  return {
    sql,
    set,
    has: (fault: DiskFault) => faults.has(fault),
    setFull: (isFull: boolean) => set('full', isFull),
  };
}
