import type { SqlDriver, SqlValue } from '@abt/engine';
import initSqlJs from 'sql.js';

/** An empty SQLite database in memory. */
export async function openTestDatabase(): Promise<SqlDriver & { file: () => Uint8Array }> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    file: () => database.export(),
    values: async (sql, params) =>
      (database.exec(sql, [...params])[0]?.values ?? []) as SqlValue[][],
  };
}
