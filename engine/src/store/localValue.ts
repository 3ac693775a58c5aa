import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Transaction } from '../writes/commit';
import type { Db } from './store';
import { localValues } from './tables';

/** A setting or a piece of state that belongs to this phone and never syncs. */
export function localValue<T>(key: string, schema: z.ZodType<T>, initial: NoInfer<T>) {
  return {
    key,
    schema,
    async read(db: Db): Promise<T> {
      const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
      return row ? schema.parse(row.value) : initial;
    },
    async write(tx: Transaction, value: T): Promise<void> {
      await tx.db
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
      tx.touchLocal(key);
    },
  };
}
