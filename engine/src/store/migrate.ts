import type { Store } from './store';

/** The database could not be brought up to date, and is as it was. */
export class MigrationError extends Error {
  constructor(
    readonly reason: 'failed' | 'newerDatabase',
    options?: ErrorOptions,
  ) {
    super(`Database not migrated: ${reason}`, options);
  }
}

/** Applies all pending migrations, each a list of statements, or none of them. */
export async function migrate(store: Store, migrations: readonly (readonly string[])[]) {
  const [row] = await store.sql.values('PRAGMA user_version', []);
  const applied = Number(row?.[0]);
  if (applied === migrations.length) return;
  if (applied > migrations.length) throw new MigrationError('newerDatabase');
  try {
    await store.transaction(async ({ sql }) => {
      for (const statement of migrations.slice(applied).flat()) await sql.values(statement, []);
      await sql.values(`PRAGMA user_version = ${migrations.length}`, []);
    });
  } catch (cause) {
    throw new MigrationError('failed', { cause });
  }
}
