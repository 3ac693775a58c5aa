import { sql } from 'drizzle-orm';
import { bigint, customType, pgPolicy, timestamp } from 'drizzle-orm/pg-core';

/** Text that is only ever compared byte by byte, which keeps its index quick. */
export const identifier = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const wholeNumber = () => bigint({ mode: 'number' }).notNull();

export const serverTime = () => timestamp({ withTimezone: true }).notNull();

/** Row-level security: a transaction reaches only the rows of the user that `asUser` named. */
export const ownRowsOnly = () =>
  pgPolicy('own_rows', {
    using: sql`user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid)`,
  });
