import type { SqlDriver } from '@abt/engine';

/** Real SQLite on a disk that can be made full. */
export function createFillableDisk(driver: SqlDriver) {
  let full = false;
  const sql: SqlDriver = {
    values: (statement, params) =>
      full && /^\s*(insert|update|delete|create|alter)/i.test(statement)
        ? Promise.reject(new Error('database or disk is full'))
        : driver.values(statement, params),
  };
  return {
    sql,
    setFull: (isFull: boolean) => {
      full = isFull;
    },
  };
}
