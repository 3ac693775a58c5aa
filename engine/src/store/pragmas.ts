import type { SqlDriver } from './store';

const PRAGMAS = [
  // Otherwise deleted rows stay readable in the file's free pages.
  'secure_delete = ON',
  // A large import touches index pages at random, and the default 2 MB would keep rewriting them.
  'cache_size = -64000',
  // Otherwise each multi-row INSERT in a transaction writes its statement journal to a temporary file.
  'temp_store = MEMORY',
];

export async function applyPragmas(sql: SqlDriver): Promise<void> {
  for (const pragma of PRAGMAS) await sql.values(`PRAGMA ${pragma}`, []);
}
