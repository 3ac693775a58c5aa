import { addDays, localDate, momentAt } from '@abt/core';
import type { Context } from '../context';
import { storedConnection, type StoreConnection } from './connection';
import { readCursors, type Cursor } from './cursors';
import { historyProgress } from './history';
import { skippedFatCount } from './ledger';
import type { HealthStore } from './port';
import { reportingWatches } from './watches';

/** What Health Connect shares without its history permission, counted from the first grant. */
const DEFAULT_HISTORY_DAYS = 30;

/** Where the store does not say, any older record proves that the history is allowed. */
function isHistoryLimited(
  { history, firstImportAt }: StoreConnection,
  cursors: readonly Cursor[],
  timeZone: string,
) {
  if (history !== 'unknown' || firstImportAt === null) return history === 'limited';
  const limit = addDays(localDate(momentAt(firstImportAt, timeZone)), -DEFAULT_HISTORY_DAYS - 1);
  const dates = cursors.flatMap(({ earliestDate }) => earliestDate ?? []);
  return dates.length > 0 && dates.every((date) => date >= limit);
}

export async function readStatus({ db, time }: Context, store: HealthStore) {
  const [availability, connection, cursors, watches, skippedFat] = await Promise.all([
    store.availability(),
    storedConnection.read(db),
    readCursors(db),
    reportingWatches(db, time.now()),
    skippedFatCount(db),
  ]);
  const enabled = cursors.map(({ type }) => type);
  const isOn = enabled.length > 0;
  const hasFailed = isOn && connection.hasFailed;
  const isStarting = cursors.some(({ token }) => token === null);
  const progress = isStarting ? 0 : historyProgress(cursors, time.today());
  const isSettled = isOn && progress === null;
  const moment = (at: number) => momentAt(at, time.timeZone());

  return {
    name: store.name,
    availability,
    enabled,
    refused: connection.refused,
    /** Switched on, and the store shows nothing. On iOS that is also what a refusal looks like. */
    empty: cursors.flatMap(({ type, token, earliestDate }) =>
      token !== null && earliestDate === null ? type : [],
    ),
    /** From 0 to 1 while history is left to read. */
    progress,
    hasFailed,
    lastImport: connection.lastImportAt === null ? null : moment(connection.lastImportAt),
    isHistoryLimited: isSettled && isHistoryLimited(connection, cursors, time.timeZone()),
    lacksBackground: isOn && !connection.inBackground,
    skippedFat: isSettled && enabled.includes('bodyFat') ? skippedFat : 0,
    watches: (isOn ? watches : []).map(({ name, lastReportAt }) => ({
      name,
      lastReport: moment(lastReportAt),
    })),
  };
}

export type HealthStoreStatus = Awaited<ReturnType<typeof readStatus>>;
