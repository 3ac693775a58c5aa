import { chunked, SYNC_PAGE_ROWS, toBatch, type PushReply } from '@abt/core';
import { storedCheckpoint, updateCheckpoint } from './checkpoint';
import { listDirty, loadParcels, markSent, type Parcel } from './outbox';
import { overlap } from './overlap';
import type { SyncClient } from './ports';
import type { Run, SyncActivity } from './run';

export async function push(run: Run, client: SyncClient): Promise<void> {
  const dirty = await listDirty(run.sql);
  const pages = chunked(dirty, SYNC_PAGE_ROWS);
  const rejected: SyncActivity['rejected'] = [];

  const confirm = ({ parcels, reply }: { parcels: Parcel[]; reply: PushReply }) =>
    run.commit(async (tx) => {
      for (const parcel of parcels) {
        const { kind, rows } = parcel;
        const badIds = new Set(
          reply.rejected.filter((row) => row.kind === kind).map(({ id }) => id),
        );
        await markSent(
          tx.sql,
          parcel,
          rows.filter(({ id }) => !badIds.has(id)),
        );
        for (const row of rows) if (badIds.has(row.id)) rejected.push({ kind, row });
      }
      await updateCheckpoint(tx, { since: reply.since });
    });

  let { since } = await storedCheckpoint.read(run.db);
  let parcels = await loadParcels(run.sql, pages[0] ?? []);
  let sent: Parameters<typeof confirm>[0] | undefined;

  for (const index of pages.keys()) {
    if (pages.length > 1) {
      run.report({
        progress: { direction: 'up', done: index * SYNC_PAGE_ROWS, total: dirty.length },
      });
    }
    const batches = parcels.map(({ kind, deleted, rows }) => toBatch(kind, deleted, rows));
    const [reply, next] = await overlap(client.push(since, batches, run.signal), async () => {
      if (sent) await confirm(sent);
      return loadParcels(run.sql, pages[index + 1] ?? []);
    });
    sent = { parcels, reply };
    since = reply.since;
    parcels = next;
  }
  if (sent) await confirm(sent);
  run.report({ rejected });
}
