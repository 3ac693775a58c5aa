import { z } from 'zod';

/** Where the sign-in page sends the phone's browser when it is done. */
export const APP_REDIRECT_URI = 'de.activitybodytracker.app://signed-in';

/** Signing in to `erase` an account asks for no consent, and creates none. */
export const signInPurposeSchema = z.enum(['sync', 'erase']);
export type SignInPurpose = z.infer<typeof signInPurposeSchema>;

/** The query of the sign-in page. */
export const signInRequestSchema = z.object({
  code_challenge: z.base64url().length(43),
  state: z.string().regex(/^[\w-]{16,128}$/),
  redirect_uri: z.string(),
  purpose: signInPurposeSchema,
  language: z.enum(['en', 'de']).catch('en'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const exchangeReplySchema = z.object({
  email: z.string(),
  /** Null if the purpose was to erase an account, and the address has none. */
  session: tokensSchema.extend({ accountId: z.string() }).nullable(),
});
export type ExchangeReply = z.infer<typeof exchangeReplySchema>;
