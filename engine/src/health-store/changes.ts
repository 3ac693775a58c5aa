import {
  chunked,
  clusters,
  dateOfDayNumber,
  datesIn,
  dayNumber,
  lastDays,
  type DateRange,
} from '@abt/core';
import { DAYS_PER_STEP, moveCursor } from './cursors';
import { readDays } from './days';
import {
  HISTORY_START,
  isDailyType,
  type DailyType,
  type HealthType,
  type StoreChanges,
} from './port';
import { dateIn, type Run } from './run';
import { takeSamples } from './samples';

/** A deletion of steps or heart rate has no date. These days are read again at once. */
const DAYS_CHECKED_ON_DELETION = 30;

function touchedRanges(run: Run, { written }: StoreChanges<DailyType>): DateRange[] {
  const days = written.map(({ start, startOffsetMin, end, endOffsetMin }) => ({
    start: dayNumber(dateIn(run, start, startOffsetMin)),
    end: Math.min(dayNumber(dateIn(run, end, endOffsetMin)), dayNumber(run.today)),
  }));
  return clusters(days, 2)
    .map(({ start, end }) => datesIn({ from: dateOfDayNumber(start), to: dateOfDayNumber(end) }))
    .flatMap((dates) => chunked(dates, DAYS_PER_STEP))
    .map((dates) => ({ from: dates[0] ?? run.today, to: dates.at(-1) ?? run.today }));
}

async function readPage<Type extends HealthType>({ store }: Run, type: Type, token: string) {
  const page = await store.changes(type, token);
  return page && { ...page, written: page.written.filter(({ start }) => start >= HISTORY_START) };
}

async function takeDailyPage(run: Run, type: DailyType, token: string) {
  const page = await readPage(run, type, token);
  if (!page) return null;
  for (const range of touchedRanges(run, page)) {
    await run.commit(await readDays(run, type, range, 'change'));
  }
  const hasDeletion = page.deletedIds.length > 0;
  if (hasDeletion) {
    const recent = lastDays(DAYS_CHECKED_ON_DELETION, run.today);
    await run.commit(await readDays(run, type, recent, 'deletion'));
  }
  const moved = { token: page.token, ...(hasDeletion && { hasUndatedDeletion: true }) };
  await run.commit((tx) => moveCursor(tx, type, moved));
  return page;
}

async function takePage(run: Run, type: HealthType, token: string) {
  if (isDailyType(type)) return takeDailyPage(run, type, token);
  const page = await readPage(run, type, token);
  if (!page) return null;
  const write = await takeSamples(run, type, page);
  await run.commit(async (tx) => {
    await write(tx);
    await moveCursor(tx, type, { token: page.token });
  });
  return page;
}

/** Takes what has changed since the token. The token moves only once its page is saved. */
export async function takeChanges(run: Run, type: HealthType, token: string) {
  let hasNews = false;
  for (let page = await takePage(run, type, token); page;) {
    hasNews ||= page.written.length > 0;
    if (!page.hasMore) return hasNews ? 'news' : 'nothingNew';
    page = await takePage(run, type, page.token);
  }
  return 'expired';
}
