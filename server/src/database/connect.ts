import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

/**
 * Superusers and a table's owner pass through row-level security. This built-in role is neither,
 * and both a superuser and the database's owner may take it, so no role has to be created.
 */
export const CONFINED_ROLE = 'pg_database_owner';

const CASING = { casing: 'snake_case' } as const;

export function connect(databaseUrl: string) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 60_000,
    // An instance that vanishes must not keep an account's row locked.
    idle_in_transaction_session_timeout: 30_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it
    onConnect: (client) => client.query(`SET ROLE ${CONFINED_ROLE}`),
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would also end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return drizzle(pool, CASING);
}

export type Database = ReturnType<typeof connect>;
export type Queries = PgDatabase<NodePgQueryResultHKT>;

/** Drizzle's own `transaction` never gives a connection back to the pool if BEGIN fails. */
export async function transaction<T>(
  db: Database,
  work: (tx: Queries) => Promise<T>,
  config?: PgTransactionConfig,
): Promise<T> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client, CASING).transaction(work, config);
  } finally {
    client.release();
  }
}

/** A transaction that can reach this user's rows. Outside one, the tables of records look empty. */
export const asUser = <T>(
  db: Database,
  userId: string,
  work: (tx: Queries) => Promise<T>,
  config?: PgTransactionConfig,
) =>
  transaction(
    db,
    async (tx) => {
      await tx.execute(sql`SELECT set_config('app.user_id', ${userId}, true)`);
      return work(tx);
    },
    config,
  );
