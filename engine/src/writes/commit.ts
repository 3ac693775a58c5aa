import type { CalendarDate, Instant, RecordKind } from '@abt/core';
import { createListeners } from '../listeners';
import type { AppState } from '../ports';
import type { Connection, Store } from '../store/store';
import type { Time } from '../time';
import { createBulkWriteGate } from './bulkWriteGate';

/** What one commit changed. */
export interface Change {
  /** For each kind, the local dates that its changed records had before and have now. */
  records: Map<RecordKind, Set<CalendarDate>>;
  /** Names of changed state that belongs to this phone. */
  local: Set<string>;
  /** Written by `commitBulk`. */
  isBulk: boolean;
}

export interface Transaction extends Connection {
  now: Instant;
  today: CalendarDate;
  writerId: string;
  touch: (kind: RecordKind, dates: readonly CalendarDate[]) => void;
  touchLocal: (name: string) => void;
}

export type Commit = <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;

/** The one way to write: a queued transaction, what follows from it, then one change event. */
export function createCommit(store: Store, time: Time, appState: AppState, writerId: string) {
  const followUps = createListeners<(tx: Transaction, change: Change) => Promise<void>>();
  const listeners = createListeners<(change: Change) => void>();
  const { pauseBulkWrites, waitUntilResumed } = createBulkWriteGate(appState);

  function publish(change: Change) {
    for (const listener of listeners.all()) listener(change);
  }

  async function runTransaction<T>(
    work: (tx: Transaction) => Promise<T>,
    { isBulk }: Pick<Change, 'isBulk'>,
  ) {
    const change: Change = { records: new Map(), local: new Set(), isBulk };
    const hasChanged = () => change.records.size + change.local.size > 0;

    const result = await store.transaction(async (connection) => {
      const tx: Transaction = {
        ...connection,
        now: time.now(),
        today: time.today(),
        writerId,
        touch(kind, dates) {
          const touched = change.records.get(kind) ?? new Set();
          for (const date of dates) touched.add(date);
          change.records.set(kind, touched);
        },
        touchLocal: (name) => change.local.add(name),
      };
      const outcome = await work(tx);
      if (hasChanged()) for (const followUp of followUps.all()) await followUp(tx, change);
      return outcome;
    });

    if (hasChanged()) publish(change);
    return result;
  }

  const commit: Commit = (work) => runTransaction(work, { isBulk: false });
  const commitBulk: Commit = async (work) => {
    await waitUntilResumed();
    return runTransaction(work, { isBulk: true });
  };

  return {
    commit,
    /** For sync and the health store, which write in many transactions that no screen waits for. */
    commitBulk,
    pauseBulkWrites,
    /** Runs inside every transaction that changed something, for rows that follow from others. */
    beforeCommit: followUps.add,
    onChange: listeners.add,
  };
}
