import { createListeners } from '../listeners';
import type { SqlDriver } from './store';

/** Notices that the storage is full. That cannot be stored, and unasked work has nobody to tell. */
export function watchRoom(driver: SqlDriver) {
  const listeners = createListeners<() => void>();
  let isFull = false;
  let hasWritten = false;

  function setFull(next: boolean) {
    if (next === isFull) return;
    isFull = next;
    for (const listener of listeners.all()) listener();
  }

  /** A transaction that only reads also commits on a full disk. */
  function awaitWrite(statement: string) {
    if (statement.startsWith('BEGIN')) hasWritten = false;
    else if (/^\s*(insert|update)/i.test(statement)) hasWritten = true;
    else if (statement === 'COMMIT' && hasWritten) setFull(false);
  }

  const sql: SqlDriver = {
    async values(statement, params) {
      try {
        const rows = await driver.values(statement, params);
        if (isFull) awaitWrite(statement);
        return rows;
      } catch (error) {
        if (String(error).includes('disk is full')) setFull(true);
        throw error;
      }
    },
  };

  return {
    sql,
    storage: { isFull: () => isFull, onChange: listeners.add, dismiss: () => setFull(false) },
  };
}
