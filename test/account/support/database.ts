import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { administer, provideDatabase } from '@abt/dev/src/backend/database';

/** An empty PostgreSQL database, and a view of it that row-level security does not narrow. */
export async function createTestDatabase() {
  const name = `abt_test_${randomBytes(6).toString('hex')}`;
  const url = await provideDatabase(name);
  const pool = new pg.Pool({ connectionString: url, application_name: 'test' });
  const query = async (statement, values = []) => (await pool.query(statement, values)).rows;

  /** From the catalogue, so that a new table cannot be forgotten. */
  const tables = () =>
    query(`SELECT table_name AS name, bool_or(column_name = 'user_id') AS "hasUser"
      FROM information_schema.columns WHERE table_schema = 'public' GROUP BY 1 ORDER BY 1`);

  return {
    url,
    pool,
    query,
    tables,

    /** Those that hold what a user has synced. */
    userTables: async () =>
      (await tables())
        .filter(({ name, hasUser }) => hasUser && !['accounts', 'sessions'].includes(name))
        .map(({ name }) => name),

    /** The tables in which any column of any row contains one of the texts. */
    async tablesMentioning(...texts) {
      const found = [];
      for (const { name } of await tables()) {
        const rows = await query(`SELECT FROM ${name} t WHERE t::text LIKE ANY($1) LIMIT 1`, [
          texts.map((text) => `%${text}%`),
        ]);
        if (rows.length > 0) found.push(name);
      }
      return found;
    },

    accountIdOf: async (email) =>
      (await query('SELECT user_id FROM accounts WHERE email = $1', [email]))[0]?.user_id,

    rowsOf: (email, table) =>
      query(`SELECT t.* FROM ${table} t JOIN accounts a USING (user_id) WHERE a.email = $1`, [
        email,
      ]),

    async drop() {
      pool.on('error', () => undefined);
      await pool.end();
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
