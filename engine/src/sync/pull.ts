import { countRows, isRecordKind, readBatch, type PullReply } from '@abt/core';
import { profiles } from '../profile/tables';
import type { Transaction } from '../writes/commit';
import { mergeVersions } from '../writes/merge';
import { storedCheckpoint, updateCheckpoint } from './checkpoint';
import { overlap } from './overlap';
import { ServerFailure, type SyncClient } from './ports';
import type { Run } from './run';

/**
 * A transaction's size as a fraction of the pages before it. Each commit rewrites most of the
 * indexes, so transactions of a fixed size would make a first download quadratic.
 */
const TRANSACTION_GROWTH = 0.25;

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
  const checkpoint = await storedCheckpoint.read(run.db);
  let { since } = checkpoint;
  let hasMore = true;
  let pageCount = 0;
  let rowCount = 0;

  /** Fetches the pages of the next transaction. */
  async function fetchPages(): Promise<PullReply[]> {
    const limit = Math.max(1, Math.floor(pageCount * TRANSACTION_GROWTH));
    const pages: PullReply[] = [];
    while (hasMore && pages.length < limit) {
      const page = await client.pull(since, run.signal);
      pages.push(page);
      since = page.since;
      hasMore = page.more;
      pageCount += 1;
      rowCount += countRows(page.rows);
      if (hasMore) {
        run.report({
          progress: { direction: 'down', done: rowCount, total: rowCount + page.remaining },
        });
      }
    }
    return pages;
  }

  const storePages = (pages: readonly PullReply[]) =>
    run.commit(async (tx) => {
      for (const page of pages) await storePage(tx, page);
    });

  let pages = await fetchPages();
  while (pages.at(-1)?.more) {
    const currentPages = pages;
    [pages] = await overlap(fetchPages(), () => storePages(currentPages));
  }
  if (since !== checkpoint.since) await storePages(pages);
}
