import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { localValue } from '../store/localValue';
import type { Db } from '../store/store';
import { localValues } from '../store/tables';
import type { Commit, Transaction } from '../writes/commit';

const unfinishedFile = localValue('unfinishedImport', z.string().nullable(), null);

async function forget(tx: Transaction) {
  await tx.db.delete(localValues).where(eq(localValues.key, unfinishedFile.key));
  tx.touchLocal(unfinishedFile.key);
}

/** If the app is ended while it stores a file, SQLite rolls back and only this mark is left. */
export function createInterruption(db: Db, commit: Commit) {
  let isStoring = false;

  const storing =
    (fileName: string): Commit =>
    async (work) => {
      isStoring = true;
      try {
        await commit((tx) => unfinishedFile.write(tx, fileName));
        return await commit(async (tx) => {
          await forget(tx);
          return work(tx);
        });
      } catch (error) {
        // On a full disk this fails too.
        await Promise.allSettled([commit(forget)]);
        throw error;
      } finally {
        isStoring = false;
      }
    };

  return {
    storing,
    fileName: async () => {
      const marked = await unfinishedFile.read(db);
      return isStoring ? null : marked;
    },
    dismiss: () => commit(forget),
  };
}
