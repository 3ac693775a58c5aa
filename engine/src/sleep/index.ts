import {
  correctedSession,
  hidesSession,
  overlapMs,
  type DateRange,
  type Entry,
  type SleepSession,
} from '@abt/core';
import type { Context } from '../context';
import { refuseFuture, typedOrigin } from '../readings/commands';
import { Refusal } from '../refusal';
import type { Page } from '../store/page';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import {
  firstSleepDate,
  latestSleepDay,
  sessionsAround,
  sleepDaysWithin,
  sleepEntriesPage,
} from './queries';

export type { SleepEntries } from './queries';

async function save(tx: Transaction, session: SleepSession) {
  refuseFuture(tx, session.end);
  const others = (await sessionsAround(tx.db, session)).filter(({ id }) => id !== session.id);
  const clashes = (other: SleepSession) =>
    other.source === 'manual' && overlapMs(other, session) > 0;
  if (session.source === 'manual' && others.some(clashes)) {
    throw new Refusal('sleepOverlaps');
  }
  await saveRecords(tx, 'sleepSession', [session]);
  return { ...session, isHidden: others.some((other) => hidesSession(other, session)) };
}

async function hiddenBy(tx: Transaction, id: string) {
  const session = await requireRecord(tx, 'sleepSession', id);
  return (await sessionsAround(tx.db, session)).filter((other) => hidesSession(session, other));
}

export function createSleep(context: Context) {
  const { db, commit } = context;
  return {
    daysWithin: (range: DateRange) => sleepDaysWithin(db, range),
    firstDate: () => firstSleepDate(db),
    latestDay: () => latestSleepDay(db),
    entries: (page: Page) => sleepEntriesPage(db, page),

    add: (entry: Entry<SleepSession>) =>
      commit((tx) => save(tx, { ...entry, ...typedOrigin(context) })),
    edit: (id: string, changes: Partial<Entry<SleepSession>>) =>
      commit(async (tx) =>
        save(tx, correctedSession(await requireRecord(tx, 'sleepSession', id), changes)),
      ),
    remove: (id: string) => deleteWithUndo(commit, 'sleepSession', id, hiddenBy),
  };
}
