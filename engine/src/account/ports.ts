import type { SignInRequest } from '@abt/core';
import type { Network, SyncClient } from '../sync/ports';

/** Who has signed in. Signing in to erase an account finds none if it is gone already. */
export interface Identity {
  email: string;
  accountId: string | null;
}

/** Holds the session's tokens. What it asks of the server can fail with a `ServerFailure`. */
export interface AuthClient {
  /** Checks that the server answers, since a page that fails to load looks like cancelling. */
  signInUrl: (request: Omit<SignInRequest, 'code_challenge'>, verifier: string) => Promise<string>;
  startSession: (code: string, verifier: string) => Promise<Identity>;
  /** Removes the tokens, and has the server revoke them if it can be reached. */
  endSession: () => Promise<void>;
  /** Removes the tokens without a request. */
  forgetSession: () => Promise<void>;
}

export interface AuthBrowser {
  redirectUri: string;
  /** Shows the page. Gives the redirect that ended it, or null if the user closed it. */
  open: (url: string) => Promise<string | null>;
  /** Redirects that no `open` waits for, as when the system ended the app meanwhile. */
  onRedirect: (listener: (url: string) => void) => void;
}

export interface AccountPorts {
  authClient: AuthClient;
  syncClient: SyncClient;
  authBrowser: AuthBrowser;
  network: Network;
}
