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

/** Returns the function that leads through the sign-in page. It gives false if the user cancels. */
export function createSignIn(
  { commit, randomId, spawn }: Context,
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

  authBrowser.onRedirect((redirect) => spawn(finish(redirect)));

  return async (purpose: SignInPurpose, language: SignInRequest['language']): Promise<boolean> => {
    const [state, verifier] = [randomId(), randomId() + randomId()];
    const url = await authClient
      .signInUrl({ state, purpose, language, redirect_uri: authBrowser.redirectUri }, verifier)
      .catch(refuseIfUnavailable(purpose));
    await commit((tx) => storedAttempt.write(tx, { state, verifier, purpose }));

    const redirect = await authBrowser.open(url).catch(() => {
      throw new Refusal(UNAVAILABLE[purpose]);
    });
    return redirect !== null && finish(redirect);
  };
}
