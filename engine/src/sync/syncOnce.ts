import { startOver, storedCheckpoint, updateCheckpoint } from './checkpoint';
import { failedWith, type SyncClient } from './ports';
import { pull } from './pull';
import { push } from './push';
import type { Run } from './run';

async function exchange(run: Run, client: SyncClient) {
  const { hasReadAll } = await storedCheckpoint.read(run.db);
  if (!hasReadAll) await pull(run, client);
  await push(run, client);
  await pull(run, client);
}

export async function syncOnce(run: Run, client: SyncClient): Promise<void> {
  try {
    await exchange(run, client);
  } catch (error) {
    if (!failedWith(error, 'unknownCursor')) throw error;
    await run.commit(startOver);
    await exchange(run, client);
  }
  await run.commit((tx) => updateCheckpoint(tx, { lastSyncAt: tx.now }));
}
