import type { CalendarDate, Instant, RecordKind } from '@abt/core';
import { createListeners } from '../listeners';
import type { Connection, Store } from '../store/store';
import type { Time } from '../time';

/** What one commit changed. */
export interface Change {
  /** For each kind, the local dates that its changed records had before and have now. */
  records: Map<RecordKind, Set<CalendarDate>>;
  /** Names of changed state that belongs to this phone. */
  local: Set<string>;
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
export function createCommit(store: Store, time: Time, writerId: string) {
  const followUps = createListeners<(tx: Transaction, change: Change) => Promise<void>>();
  const listeners = createListeners<(change: Change) => void>();

  function publish(change: Change) {
    for (const listener of listeners.all()) listener(change);
  }

  const commit: Commit = async (work) => {
    const change: Change = { records: new Map(), local: new Set() };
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
  };

  return {
    commit,
    /** Runs inside every transaction that changed something, for rows that follow from others. */
    beforeCommit: followUps.add,
    onChange: listeners.add,
  };
}
