import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { assetPath } from '../assets';
import { CONFINED_ROLE } from './connect';

/** Instances that start together take turns. The lock ends with the connection. */
export async function migrate(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await applyMigrations(drizzle(client), { migrationsFolder: assetPath('migrations') });
    await client.query(
      `GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${CONFINED_ROLE}`,
    );
  } finally {
    await client.end();
  }
}
