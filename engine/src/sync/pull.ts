import { countRows, isRecordKind, readBatch, type PullReply } from '@abt/core';
import { profiles } from '../profile/tables';
import type { Transaction } from '../writes/commit';
import { mergeVersions } from '../writes/merge';
import { storedCheckpoint, updateCheckpoint } from './checkpoint';
import { overlap } from './overlap';
import { ServerFailure, type SyncClient } from './ports';
import type { Run } from './run';

/** A page and its cursor are stored together. To skip an unreadable row would lose it for good. */
async function storePage(tx: Transaction, { rows, since, more }: PullReply) {
  const { adoptsProfile } = await storedCheckpoint.read(tx.db);
  for (const batch of rows) {
    const { kind } = batch;
    if (!isRecordKind(kind)) throw new ServerFailure('outdated');
    const { versions, invalidIds } = readBatch(kind, batch);
    if (invalidIds.length > 0) throw new ServerFailure('outdated');

    if (kind === 'profile' && adoptsProfile) {
      await tx.db.delete(profiles);
      await updateCheckpoint(tx, { adoptsProfile: false });
    }
    await mergeVersions(tx, kind, versions, { dirty: false });
  }
  await updateCheckpoint(tx, more ? { since } : { since, hasReadAll: true, adoptsProfile: false });
}

export async function pull(run: Run, client: SyncClient): Promise<void> {
  const { since } = await storedCheckpoint.read(run.db);
  const store = (page: PullReply) => run.commit((tx) => storePage(tx, page));

  let page = await client.pull(since, run.signal);
  let done = 0;
  while (page.more) {
    const current = page;
    done += countRows(current.rows);
    run.report({ progress: { direction: 'down', done, total: done + current.remaining } });
    [page] = await overlap(client.pull(current.since, run.signal), () => store(current));
  }
  if (page.since !== since) await store(page);
}
