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
 * indexes, so transactions of a fixed size would make a first download quadratic. It is small,
 * because only one request overlaps with each transaction.
 */
const TRANSACTION_GROWTH = 0.1;

/** Throws on an unreadable row, because skipping it would lose it for good. */
function parsePage({ rows, since, more }: PullReply) {
  const batches = rows.map((batch) => {
    const { kind } = batch;
    if (!isRecordKind(kind)) throw new ServerFailure('outdated');
    const { versions, invalidIds } = readBatch(kind, batch);
    if (invalidIds.length > 0) throw new ServerFailure('outdated');
    return { kind, versions };
  });
  return { batches, since, more };
}

type ParsedPage = ReturnType<typeof parsePage>;

/** A page and its cursor are stored together. */
async function storePage(tx: Transaction, { batches, since, more }: ParsedPage) {
  const { adoptsProfile } = await storedCheckpoint.read(tx.db);
  for (const { kind, versions } of batches) {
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
  const pendingPages: ParsedPage[] = [];
  let storedPageCount = 0;

  async function processPage(reply: PullReply) {
    pendingPages.push(parsePage(reply));
    const pagesPerTransaction = Math.floor(storedPageCount * TRANSACTION_GROWTH);
    if (reply.more && pendingPages.length < pagesPerTransaction) return;

    const pages = pendingPages.splice(0);
    await run.commit(async (tx) => {
      for (const page of pages) await storePage(tx, page);
    });
    storedPageCount += pages.length;
  }

  let reply = await client.pull(since, run.signal);
  let rowCount = 0;
  while (reply.more) {
    const currentReply = reply;
    rowCount += countRows(reply.rows);
    run.report({
      progress: { direction: 'down', done: rowCount, total: rowCount + reply.remaining },
    });
    [reply] = await overlap(client.pull(reply.since, run.signal), () => processPage(currentReply));
  }
  if (reply.since !== since) await processPage(reply);
}
