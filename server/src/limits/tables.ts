import { bigint, integer, pgTable } from 'drizzle-orm/pg-core';
import { identifier } from '../database/columns';

/** The columns, and their order, are rate-limiter-flexible's. */
export const rateLimits = pgTable('rate_limits', {
  key: identifier().primaryKey(),
  points: integer().notNull(),
  expire: bigint({ mode: 'number' }),
});
