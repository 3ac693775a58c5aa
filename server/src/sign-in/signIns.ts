import { MINUTE_MS, type SignInRequest } from '@abt/core';
import { and, eq, gt, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { Refusal } from '../refusal';
import { keyedHash, randomSecret, sha256 } from '../secrets';
import type { Services } from '../services';
import { signIns } from './tables';

const CODE_DIGITS = 8;
const CODE_LIFE_MS = 10 * MINUTE_MS;
const MAX_GUESSES = 5;
const GRANT_LIFE_MS = MINUTE_MS;

const isLive = (secret: string, now: number) =>
  and(eq(signIns.secretHash, sha256(secret)), gt(signIns.expiresAt, new Date(now)));

/** Returns the ticket that the code belongs to. It does not look at accounts, so it betrays none. */
export async function sendCode(
  { db, now, settings, codeDelivery }: Services,
  email: string,
  request: SignInRequest,
): Promise<string> {
  const ticket = randomSecret();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await db.insert(signIns).values({
    secretHash: sha256(ticket),
    codeHash: keyedHash(settings.SECRET, ticket + code),
    email,
    request,
    expiresAt: new Date(now() + CODE_LIFE_MS),
  });
  await codeDelivery.send({ to: email, code, language: request.language });
  return ticket;
}

/** A right code gives the address that leads back to the app, with a grant but never a token. */
export async function checkCode(
  { db, now, settings }: Services,
  ticket: string,
  code: string,
): Promise<URL | 'wrongCode' | 'expiredCode'> {
  // Counted before it is judged, so that guesses sent at once cannot pass the limit.
  const [signIn] = await db
    .update(signIns)
    .set({ guesses: sql`${signIns.guesses} + 1` })
    .where(
      and(isLive(ticket, now()), isNotNull(signIns.codeHash), lt(signIns.guesses, MAX_GUESSES)),
    )
    .returning();
  if (!signIn) return 'expiredCode';
  if (signIn.codeHash !== keyedHash(settings.SECRET, ticket + code)) {
    return signIn.guesses < MAX_GUESSES ? 'wrongCode' : 'expiredCode';
  }

  const grant = randomSecret();
  const { rowCount } = await db
    .update(signIns)
    .set({ secretHash: sha256(grant), codeHash: null, expiresAt: new Date(now() + GRANT_LIFE_MS) })
    .where(isLive(ticket, now()));
  if (rowCount === 0) return 'expiredCode';

  const redirect = new URL(signIn.request.redirect_uri);
  redirect.search = new URLSearchParams({ code: grant, state: signIn.request.state }).toString();
  return redirect;
}

/** Works once, and only for the app that began the sign-in (PKCE with S256). */
export async function redeemGrant({ db, now }: Services, grant: string, verifier: string) {
  const [signIn] = await db
    .delete(signIns)
    .where(and(isLive(grant, now()), isNull(signIns.codeHash)))
    .returning();
  if (signIn?.request.code_challenge !== sha256(verifier)) throw new Refusal('invalidGrant');
  return { email: signIn.email, purpose: signIn.request.purpose };
}
