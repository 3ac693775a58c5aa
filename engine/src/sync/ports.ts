import type { Batch, PullReply, PushReply } from '@abt/core';

/** `unreachable` covers timeouts and server errors. `outdated` is a reply that this app cannot read. */
export class ServerFailure extends Error {
  constructor(
    readonly reason: 'unreachable' | 'unauthorized' | 'unknownCursor' | 'erased' | 'outdated',
    readonly retryAfterMs = 0,
  ) {
    super(reason);
  }
}

export const failedWith = (error: unknown, reason: ServerFailure['reason']): boolean =>
  error instanceof ServerFailure && error.reason === reason;

/** Each call can be repeated safely, and can fail with a `ServerFailure`. */
export interface SyncClient {
  push: (since: string | null, rows: Batch[], signal: AbortSignal) => Promise<PushReply>;
  pull: (since: string | null, signal: AbortSignal) => Promise<PullReply>;
  deleteAccount: (signal: AbortSignal) => Promise<void>;
}

export interface Network {
  isOnline: () => Promise<boolean>;
  /** Returns the function that stops listening. */
  onChange: (listener: () => void) => () => void;
}
