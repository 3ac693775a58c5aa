import type { SignInRequest } from '@abt/core';
import { jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { identifier, serverTime } from '../database/columns';

/** From mailing a code until the app has fetched its tokens. */
export const signIns = pgTable('sign_ins', {
  /** Of the page's ticket at first, and of the app's grant once the code was right. */
  secretHash: identifier().primaryKey(),
  /** Null once the code was right. */
  codeHash: text(),
  guesses: smallint().notNull().default(0),
  email: text().notNull(),
  request: jsonb().$type<SignInRequest>().notNull(),
  expiresAt: serverTime(),
});
