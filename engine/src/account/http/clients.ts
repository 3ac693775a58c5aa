import {
  erasureReplySchema,
  exchangeReplySchema,
  pullReplySchema,
  pushReplySchema,
  tokensSchema,
  type Tokens,
} from '@abt/core';
import { toBase64url } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';
import { failedWith, ServerFailure, type SyncClient } from '../../sync/ports';
import type { AuthClient } from '../ports';
import { gzipJson } from './gzipJson';
import { readReply, send, type Fetch, type HttpRequest } from './send';

/** One secret in the phone's secure store. */
export interface Keychain {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  remove: () => Promise<void>;
}

interface Setup {
  /** Null in a build that has no server. */
  serverUrl: string | null;
  fetch: Fetch;
  keychain: Keychain;
}

const JSON_TYPE = { 'content-type': 'application/json' };

const syncPath = (since: string | null) =>
  since === null ? '/sync' : `/sync?since=${encodeURIComponent(since)}`;

/** The two clients of our server. They share the session, and only they see its tokens. */
export function createHttpClients({ serverUrl, fetch, keychain }: Setup) {
  function urlOf(path: string) {
    if (serverUrl === null) throw new ServerFailure('unreachable');
    return serverUrl.replace(/\/$/, '') + path;
  }
  const post = async (path: string, body: object, signal?: AbortSignal) =>
    send(fetch, urlOf(path), {
      method: 'POST',
      headers: JSON_TYPE,
      body: JSON.stringify(body),
      signal,
    });

  async function readTokens(): Promise<Tokens | null> {
    const stored = await keychain.read();
    return stored === null ? null : tokensSchema.parse(JSON.parse(stored));
  }

  async function refresh({ refreshToken }: Tokens, signal: AbortSignal) {
    const tokens = readReply(
      tokensSchema,
      await post('/session/refresh', { refreshToken }, signal),
    );
    // The user has signed out meanwhile, and the tokens must not come back.
    if (signal.aborted) throw new ServerFailure('unauthorized');
    await keychain.write(JSON.stringify(tokens));
    return tokens;
  }

  async function inSession(path: string, request: HttpRequest & { signal: AbortSignal }) {
    const sendWith = ({ accessToken }: Tokens) =>
      send(fetch, urlOf(path), {
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
      });
    const tokens = await readTokens();
    if (!tokens) throw new ServerFailure('unauthorized');
    try {
      return await sendWith(tokens);
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
      return sendWith(await refresh(tokens, request.signal));
    }
  }

  const authClient: AuthClient = {
    async signInUrl(request, verifier) {
      await send(fetch, urlOf('/health'), { method: 'GET' });
      const code_challenge = toBase64url(sha256(strToU8(verifier)));
      return urlOf(`/sign-in?${new URLSearchParams({ ...request, code_challenge }).toString()}`);
    },
    async startSession(code, verifier) {
      const { email, session } = readReply(
        exchangeReplySchema,
        await post('/session', { code, verifier }),
      );
      if (!session) return { email, accountId: null };
      const { accountId, ...tokens } = session;
      await keychain.write(JSON.stringify(tokens));
      return { email, accountId };
    },
    async endSession() {
      const tokens = await readTokens().finally(keychain.remove);
      if (!tokens) return;
      await Promise.allSettled([post('/session/revoke', { refreshToken: tokens.refreshToken })]);
    },
    forgetSession: keychain.remove,
  };

  const syncClient: SyncClient = {
    async push(since, rows, signal) {
      const headers = { ...JSON_TYPE, 'content-encoding': 'gzip' };
      const body = await gzipJson({ rows });
      const request = { method: 'POST', headers, body, signal } as const;
      return readReply(pushReplySchema, await inSession(syncPath(since), request));
    },
    pull: async (since, signal) =>
      readReply(pullReplySchema, await inSession(syncPath(since), { method: 'GET', signal })),
    async deleteAccount(signal) {
      readReply(erasureReplySchema, await inSession('/account', { method: 'DELETE', signal }));
    },
  };

  return { authClient, syncClient };
}
