import { RECORD_KINDS } from '@abt/core';
import { createListeners } from '../listeners';
import type { BasePorts } from '../ports';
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

export function createWipe(
  store: Store,
  commit: Commit,
  { reportError }: Pick<BasePorts, 'reportError'>,
) {
  const subjects = createListeners<WipeSteps>();

  async function wipe(): Promise<void> {
    for (const { check } of subjects.all()) await check?.();
    for (const { before } of subjects.all()) await before?.();
    await commit(async ({ sql, touch }) => {
      const tables = await sql.values("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
      for (const [name] of tables) await sql.values(`DELETE FROM "${String(name)}"`, []);
      for (const kind of RECORD_KINDS) touch(kind, []);
    });
    // The diary is gone, so a step that fails now neither fails the wipe nor stops the others.
    for (const { after } of subjects.all()) await after?.().catch(reportError);
    await store.sql.values('VACUUM', []).catch(reportError);
  }

  return { wipe, onWipe: subjects.add };
}
