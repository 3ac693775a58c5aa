import { z } from 'zod';
import { sum } from '../numbers/statistics';
import { batchSchema, type Batch } from './batches';

/** The most rows in one push or pull. */
export const SYNC_PAGE_ROWS = 2000;

export const countRows = (batches: readonly Batch[]): number =>
  sum(batches.map(({ columns }) => columns.id.length));

export const pushSchema = z.object({ rows: z.array(batchSchema).max(64) });

export const pushReplySchema = z.object({
  since: z.string(),
  rejected: z.array(z.object({ kind: z.string(), id: z.string() })),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  rows: z.array(batchSchema),
  since: z.string(),
  more: z.boolean(),
  /** At most this many rows follow. */
  remaining: z.int(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const erasureReplySchema = z.object({ erased: z.literal(true) });
