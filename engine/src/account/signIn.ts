import { signInPurposeSchema, type SignInPurpose, type SignInRequest } from '@abt/core';
import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { localValue } from '../store/localValue';
import { ServerFailure } from '../sync/ports';
import type { AccountPorts, Identity } from './ports';

/** Stored, because Android may end the app while its user fetches the code from their mail. */
const storedAttempt = localValue(
  'signInAttempt',
  z.object({ state: z.string(), verifier: z.string(), purpose: signInPurposeSchema }).nullable(),
  null,
);

const UNAVAILABLE = { sync: 'signInUnavailable', erase: 'deletionUnavailable' };

const refuseIfUnavailable = (purpose: SignInPurpose) => (error: unknown) => {
  throw error instanceof ServerFailure ? new Refusal(UNAVAILABLE[purpose]) : error;
};

export function createSignIn(
  { db, commit, randomId, spawn }: Context,
  { authClient, authBrowser }: AccountPorts,
  onSignedIn: Record<SignInPurpose, (identity: Identity) => Promise<void>>,
) {
  async function finish(redirect: string): Promise<boolean> {
    const { searchParams } = new URL(redirect);
    const attempt = await commit(async (tx) => {
      const waiting = await storedAttempt.read(tx.db);
      if (waiting?.state !== searchParams.get('state')) return null;
      await storedAttempt.write(tx, null);
      return waiting;
    });
    if (!attempt) return false;

    const identity = await authClient
      .startSession(searchParams.get('code') ?? '', attempt.verifier)
      .catch(refuseIfUnavailable(attempt.purpose));
    await onSignedIn[attempt.purpose](identity);
    return true;
  }

  let pendingRedirects: Promise<unknown> = Promise.resolve();
  authBrowser.onRedirect((redirect) => {
    const result = finish(redirect);
    pendingRedirects = Promise.allSettled([pendingRedirects, result]);
    spawn(result);
  });

  /**
   * Android reports the page as closed when the user switches back to the app, but keeps it open in
   * a task of its own. Reusing the unfinished attempt keeps that page's redirect valid.
   */
  async function getOrCreateAttempt(purpose: SignInPurpose) {
    const unfinished = await storedAttempt.read(db);
    if (unfinished?.purpose === purpose) return unfinished;
    return { state: randomId(), verifier: randomId() + randomId(), purpose };
  }

  /** Leads through the sign-in page. Resolves to false if the user cancels. */
  async function signIn(purpose: SignInPurpose, language: SignInRequest['language']) {
    const { state, verifier } = await getOrCreateAttempt(purpose);
    const url = await authClient
      .signInUrl({ state, purpose, language, redirect_uri: authBrowser.redirectUri }, verifier)
      .catch(refuseIfUnavailable(purpose));
    await commit((tx) => storedAttempt.write(tx, { state, verifier, purpose }));

    const redirect = await authBrowser.open(url).catch(() => {
      throw new Refusal(UNAVAILABLE[purpose]);
    });
    return redirect !== null && finish(redirect);
  }

  return { signIn, waitForRedirects: () => pendingRedirects };
}
