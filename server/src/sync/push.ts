import { isRecordKind, readBatch, type Batch, type PushReply } from '@abt/core';
import { asUser, type Database } from '../database/connect';
import { Refusal } from '../refusal';
import { cursorText, moveHead, requireKnown, selectHead, type Cursor } from './cursor';
import { storeVersions } from './versions';

function sortOut(batches: Batch[]) {
  const rejected: PushReply['rejected'] = [];
  const accepted = batches.flatMap((batch) => {
    const { kind } = batch;
    const read = isRecordKind(kind) ? { kind, ...readBatch(kind, batch) } : null;
    for (const id of read?.invalidIds ?? batch.columns.id) rejected.push({ kind, id });
    return read ?? [];
  });
  return { accepted, rejected };
}

/** Stores all valid rows or none. Sending the same rows again changes nothing. */
export function push(
  db: Database,
  userId: string,
  since: Cursor | undefined,
  batches: Batch[],
): Promise<PushReply> {
  const { accepted, rejected } = sortOut(batches);

  return asUser(db, userId, async (tx) => {
    // Under this lock, revisions are committed in the order in which they were given.
    const [head] = await selectHead(tx, userId).for('no key update');
    if (!head) throw new Refusal('erased');
    await requireKnown(tx, userId, head, since);

    let { revision } = head;
    for (const { kind, versions } of accepted) {
      revision = await storeVersions(tx, { userId, revision }, kind, versions);
    }
    const { tag } = revision === head.revision ? head : await moveHead(tx, userId, head, revision);

    // A phone that had read everything need not fetch its own rows back.
    const read = since?.revision ?? 0;
    return {
      since: cursorText({ revision: read === head.revision ? revision : read, tag }),
      rejected,
    };
  });
}
