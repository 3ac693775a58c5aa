import pg from 'pg';
import { settings } from './settings';

/** Runs one statement in the database that DATABASE_URL names. Nothing is ever stored there. */
export async function administer<Row extends object>(statement: string, values: string[] = []) {
  const client = new pg.Client({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database of our own beside that one, unless it exists. Returns its address. */
export async function provideDatabase(name: string): Promise<string> {
  const found = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.length === 0) {
    await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  return Object.assign(new URL(settings.DATABASE_URL), { pathname: name }).href;
}

export function databaseAdvice(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  const reason = message || String(code);
  return `PostgreSQL is not usable (${reason}): start it, or set DATABASE_URL in the environment or in .env.`;
}
