import { RECORD_KINDS } from '@abt/core';
import { createListeners } from '../listeners';
import type { Store } from '../store/store';
import type { Commit } from './commit';

/** A subject's part in "Delete all local data". */
interface WipeSteps {
  /** Throws a `Refusal` to prevent the wipe. */
  check?: () => Promise<unknown>;
  /** Ends work that could write again. */
  before?: () => Promise<unknown>;
  /** Removes what is kept outside the database. */
  after?: () => Promise<unknown>;
}

export function createWipe(store: Store, commit: Commit) {
  const subjects = createListeners<WipeSteps>();

  async function wipe(): Promise<void> {
    for (const { check } of subjects.all()) await check?.();
    for (const { before } of subjects.all()) await before?.();
    await commit(async ({ sql, touch }) => {
      const tables = await sql.values("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
      for (const [name] of tables) await sql.values(`DELETE FROM "${String(name)}"`, []);
      for (const kind of RECORD_KINDS) touch(kind, []);
    });
    for (const { after } of subjects.all()) await after?.();
    // Deleted rows stay readable in the file's free pages until it is rebuilt.
    await store.sql.values('VACUUM', []);
  }

  return { wipe, onWipe: subjects.add };
}
