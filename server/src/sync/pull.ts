import { RECORD_KINDS, SYNC_PAGE_ROWS } from '@abt/core';
import { sql, type SQL } from 'drizzle-orm';
import { asUser, type Database, type Queries } from '../database/connect';
import { Refusal } from '../refusal';
import { cursorText, requireKnown, selectHead, type Cursor } from './cursor';
import { recordTables, tombstones } from './tables';
import { syncedColumns, type VersionTable } from './versions';

const unionOf = (selects: SQL[]) =>
  sql.join(
    selects.map((select) => sql`(${select})`),
    sql` UNION ALL `,
  );

/** The revision of a full page's last row. Rows that were replaced have left gaps. */
async function findPageEnd(tx: Queries, userId: string, after: number) {
  const revisions = [...Object.values(recordTables), tombstones].map(
    (table) => sql`SELECT revision FROM ${table} WHERE user_id = ${userId} AND revision > ${after}
      ORDER BY revision LIMIT ${SYNC_PAGE_ROWS}`,
  );
  const { rows } = await tx.execute<{ revision: string }>(
    sql`${unionOf(revisions)} ORDER BY revision OFFSET ${SYNC_PAGE_ROWS - 1} LIMIT 1`,
  );
  return rows[0] && Number(rows[0].revision);
}

/** PostgreSQL writes the batches as JSON, and the server passes the text on. */
async function readBatches(tx: Queries, userId: string, after: number, until: number) {
  const batchesOf = (table: VersionTable, kind: SQL) => {
    const lists = syncedColumns(table)
      .filter(([name]) => name !== 'kind')
      .map(([name, column]) => sql`${sql.raw(`'${name}'`)}, json_agg(${column})`);
    return sql`SELECT json_build_object(
        'kind', ${kind},
        'deleted', ${table === tombstones}::boolean,
        'columns', json_build_object(${sql.join(lists, sql`, `)})
      )::text AS batch
      FROM ${table} WHERE user_id = ${userId} AND revision > ${after} AND revision <= ${until}`;
  };
  const { rows } = await tx.execute<{ batch: string }>(
    unionOf([
      ...RECORD_KINDS.map(
        (kind) => sql`${batchesOf(recordTables[kind], sql`${kind}::text`)} HAVING count(*) > 0`,
      ),
      sql`${batchesOf(tombstones, sql`kind`)} GROUP BY kind`,
    ]),
  );
  return rows.map(({ batch }) => batch);
}

/** A `PullReply` as JSON. */
export function pullReply(batches: string[], until: number, head: Cursor): string {
  const since = cursorText({ revision: until, tag: head.tag });
  const remaining = head.revision - until;
  return `{"rows":[${batches.join()}],"since":"${since}","more":${String(remaining > 0)},"remaining":${remaining}}`;
}

/** Reads all tables in one snapshot, or the cursor could pass a row of a table already read. */
export const pull = (db: Database, userId: string, since: Cursor | undefined): Promise<string> =>
  asUser(
    db,
    userId,
    async (tx) => {
      const [head] = await selectHead(tx, userId);
      if (!head) throw new Refusal('erased');
      await requireKnown(tx, userId, head, since);

      const after = since?.revision ?? 0;
      const isShort = head.revision - after <= SYNC_PAGE_ROWS;
      const until = (isShort ? undefined : await findPageEnd(tx, userId, after)) ?? head.revision;
      return pullReply(await readBatches(tx, userId, after, until), until, head);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
