import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import { localValue } from '../store/localValue';
import type { Transaction } from '../writes/commit';
import { HEALTH_STORE } from './cursors';
import { HEALTH_TYPES, type HealthType } from './port';
import { storeCursors } from './tables';

const connectionSchema = z.object({
  firstImportAt: z.number().nullable(),
  lastImportAt: z.number().nullable(),
  hasFailed: z.boolean(),
  /** Switched off because the store refused them, until the user has seen that. */
  refused: z.array(z.enum(HEALTH_TYPES)),
  inBackground: z.boolean(),
  history: z.enum(['full', 'limited', 'unknown']),
});
export type StoreConnection = z.infer<typeof connectionSchema>;

export const storedConnection = localValue(HEALTH_STORE, connectionSchema, {
  firstImportAt: null,
  lastImportAt: null,
  hasFailed: false,
  refused: [],
  inBackground: true,
  history: 'full',
});

export async function updateConnection(tx: Transaction, changes: Partial<StoreConnection>) {
  const before = await storedConnection.read(tx.db);
  const after = { ...before, ...changes };
  if (JSON.stringify(after) !== JSON.stringify(before)) await storedConnection.write(tx, after);
}

/** Switching off drops the cursor and keeps the records. Switching on again reads all anew. */
export async function setToggles(
  tx: Transaction,
  types: readonly HealthType[],
  position: 'on' | 'off' | 'refused',
) {
  if (types.length === 0) return;
  if (position === 'on') {
    const cursors = types.map((type) => ({ type }));
    await tx.db.insert(storeCursors).values(cursors).onConflictDoNothing();
  } else {
    await tx.db.delete(storeCursors).where(inArray(storeCursors.type, types));
  }
  const { refused } = await storedConnection.read(tx.db);
  await updateConnection(tx, {
    refused: HEALTH_TYPES.filter((type) =>
      types.includes(type) ? position === 'refused' : refused.includes(type),
    ),
  });
  tx.touchLocal(HEALTH_STORE);
}
