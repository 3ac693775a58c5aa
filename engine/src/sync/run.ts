import type { RecordKind, Stamped, Tombstone } from '@abt/core';
import type { Connection } from '../store/store';
import type { Commit } from '../writes/commit';

export interface SyncActivity {
  isRunning: boolean;
  /** Only of work that takes more than one request. */
  progress: { direction: 'up' | 'down'; done: number; total: number } | null;
  /** Why the phone is not in step. It stands until a sync succeeds. */
  problem: 'offline' | 'unreachable' | 'outdated' | 'failed' | null;
  /** What the server would not take. It stays on the phone, and is offered again with each sync. */
  rejected: { kind: RecordKind; row: Stamped<RecordKind> | Tombstone }[];
}

/** One attempt at talking to the server. Once it is interrupted, it can commit nothing more. */
export interface Run extends Connection {
  commit: Commit;
  signal: AbortSignal;
  report: (news: Partial<SyncActivity>) => void;
}
