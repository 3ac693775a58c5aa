import { drizzle } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays. */
  values: (sql: string, params: readonly SqlValue[]) => Promise<SqlValue[][]>;
}

const drizzleOver = (driver: SqlDriver) =>
  drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await driver.values(sql, params);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });

export type Db = Omit<ReturnType<typeof drizzleOver>, 'transaction' | 'batch'>;

/** Drizzle, and the bare driver for bulk work. */
export interface Connection {
  db: Db;
  sql: SqlDriver;
}

export interface Store extends Connection {
  /** Use only the connection handed to `work`: the outer one waits until `work` has ended. */
  transaction: <T>(work: (connection: Connection) => Promise<T>) => Promise<T>;
}

/** Queues all access. Otherwise a statement would join whichever transaction is open. */
export function createStore(driver: SqlDriver): Store {
  let tail: Promise<unknown> = Promise.resolve();
  const inTurn = <T>(work: () => Promise<T>) => {
    const result = tail.then(work);
    tail = Promise.allSettled([result]);
    return result;
  };
  const queued: SqlDriver = { values: (sql, params) => inTurn(() => driver.values(sql, params)) };
  const direct = { db: drizzleOver(driver), sql: driver };

  return {
    db: drizzleOver(queued),
    sql: queued,
    transaction: (work) =>
      inTurn(async () => {
        await driver.values('BEGIN IMMEDIATE', []);
        try {
          const result = await work(direct);
          await driver.values('COMMIT', []);
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and this fails too.
          await Promise.allSettled([driver.values('ROLLBACK', [])]);
          throw error;
        }
      }),
  };
}
