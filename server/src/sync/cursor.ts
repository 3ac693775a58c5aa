import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { accounts } from '../accounts/tables';
import type { Queries } from '../database/connect';
import { Refusal } from '../refusal';
import { randomSecret } from '../secrets';
import { pastTags } from './tables';

/** A phone that has missed more changes than this compares everything again. */
const REVISIONS_REMEMBERED = 10_000;

/** How far a phone has read, and the newest push that it knows to be in the account's history. */
export interface Cursor {
  revision: number;
  tag: string;
}

export const newTag = (): string => randomSecret(9);

export const cursorText = ({ revision, tag }: Cursor): string => `${revision}.${tag}`;

export const cursorSchema = z
  .string()
  .regex(/^\d{1,15}\.[\w-]{1,64}$/)
  .transform((text): Cursor => ({ revision: parseInt(text), tag: text.replace(/^\d+\./, '') }));

export const selectHead = (tx: Queries, userId: string) =>
  tx
    .select({ revision: accounts.revision, tag: accounts.tag })
    .from(accounts)
    .where(eq(accounts.userId, userId));

/** After a restore from a backup, a phone's cursor can name a push that the server has lost. */
export async function requireKnown(tx: Queries, userId: string, head: Cursor, since?: Cursor) {
  if (!since) return;
  const isPast = and(eq(pastTags.userId, userId), eq(pastTags.tag, since.tag));
  const isKnown = since.tag === head.tag || (await tx.$count(pastTags, isPast)) > 0;
  if (!isKnown || since.revision > head.revision) throw new Refusal('unknownCursor');
}

export async function moveHead(tx: Queries, userId: string, from: Cursor, revision: number) {
  const head: Cursor = { revision, tag: newTag() };
  await tx.update(accounts).set(head).where(eq(accounts.userId, userId));
  await tx.insert(pastTags).values({ userId, ...from });
  await tx
    .delete(pastTags)
    .where(
      and(eq(pastTags.userId, userId), lt(pastTags.revision, revision - REVISIONS_REMEMBERED)),
    );
  return head;
}
