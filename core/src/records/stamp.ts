import { z } from 'zod';
import type { Instant } from '../time/moment';
import { idSchema } from './id';

export const stampSchema = z.object({ updatedAt: z.int().min(0), writerId: idSchema });
export type Stamp = z.infer<typeof stampSchema>;

/** All that remains of a deleted record. */
export const tombstoneSchema = z.compile(stampSchema.extend({ id: idSchema }));
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Last write wins. The writer breaks ties, so that every phone picks the same winner. */
export const isNewer = (a: Stamp, b: Stamp): boolean =>
  a.updatedAt === b.updatedAt ? a.writerId > b.writerId : a.updatedAt > b.updatedAt;

/** A person's change beats the version that it replaces, even on a phone whose clock is slow. */
export const stampOfEdit = (now: Instant, previous: Stamp | undefined): number =>
  Math.max(now, previous ? previous.updatedAt + 1 : 0);

/** What a source reports counts up from 0, so that any edit or deletion by a person beats it. */
export const stampOfReport = (previous: Stamp | undefined): number =>
  previous ? previous.updatedAt + 1 : 0;

/** Above the largest step count. */
const WITHDRAWAL_STAMP_INTERVAL = 2 ** 17;

/** Rounded up, because a report's stamp can equal its step count and tombstones hold no values. */
export const getWithdrawalStamp = ({ updatedAt }: Stamp): number =>
  (Math.floor(updatedAt / WITHDRAWAL_STAMP_INTERVAL) + 1) * WITHDRAWAL_STAMP_INTERVAL;

/** A source's stamps count up from 0, while a person's are timestamps. */
export const isEditStamp = ({ updatedAt }: Stamp): boolean => updatedAt >= Date.UTC(1971, 0);
