import type { SqlDriver, SqlValue } from '@abt/engine';
import initSqlJs from 'sql.js';

/** An empty SQLite database in memory. */
export async function openTestDatabase(): Promise<SqlDriver> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    values: async (sql, params) =>
      (database.exec(sql, [...params])[0]?.values ?? []) as SqlValue[][],
  };
}
