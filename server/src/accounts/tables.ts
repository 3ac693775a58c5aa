import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { identifier, serverTime, wholeNumber } from '../database/columns';

export const accounts = pgTable('accounts', {
  userId: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  consentedAt: serverTime(),
  consentVersion: text().notNull(),
  /** With `tag`, the cursor of a phone that has everything. */
  revision: wholeNumber().default(0),
  tag: identifier().notNull(),
});

/** One per signed-in phone. Each of its tokens starts with the session's key. */
export const sessions = pgTable(
  'sessions',
  {
    keyHash: identifier().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => accounts.userId),
    accessHash: text().notNull(),
    accessExpiresAt: serverTime(),
    /** The refresh token that was used last, then those that were issued for it. */
    refreshHashes: text().array().notNull(),
    expiresAt: serverTime(),
  },
  (table) => [index().on(table.userId)],
);

/** All that remains of an erased account: enough to tell its phones so. */
export const erasedSessions = pgTable('erased_sessions', { keyHash: identifier().primaryKey() });
