import { datesIn, momentOn } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { FIRST_PAGE, pressure, reported, reportedSteps, sleep, weight } from '../support/entries';
import { openTestDatabase } from '../support/sqlite';
import { createTestPhone } from '../support/testPhone';

const DATES = datesIn({ from: '2020-02-26', to: '2020-03-03' });
const MAX_DATE = '2020-02-29';

const DAILY_LISTS = [
  {
    subject: 'activity',
    kind: 'activityDay',
    createDraft: (date) => reportedSteps('file', date, 5000),
  },
  {
    subject: 'heartRate',
    kind: 'heartRateDay',
    createDraft: (date) => reported('file', { date, minBpm: 50, meanBpm: 70, maxBpm: 120 }),
  },
];

const TIMED_LISTS = [
  {
    subject: 'sleep',
    kind: 'sleepSession',
    createDraft: (date, time, timeZone) =>
      reported('file', sleep(date, '22:00', time, { timeZone })),
  },
  {
    subject: 'body',
    kind: 'bodyMeasurement',
    createDraft: (date, time, timeZone) =>
      reported('file', weight(momentOn(date, time, timeZone), 80)),
  },
  {
    subject: 'heart',
    kind: 'pressureReading',
    createDraft: (date, time, timeZone) =>
      reported('file', pressure(momentOn(date, time, timeZone), 120, 80)),
  },
];

/** Stores one entry on each of `dates`, and returns a function that reads the dates of a page. */
async function fillList(
  { subject, kind, createDraft },
  { dates = DATES, time = '07:00', timeZone = 'Europe/Berlin' } = {},
) {
  const { engine } = await createTestPhone();
  await engine.ingest({ [kind]: dates.map((date) => createDraft(date, time, timeZone)) });
  return async (page) => {
    const entries = await engine[subject].entries({ ...FIRST_PAGE, ...page });
    // Steps and sleep are grouped by date, which is then the id.
    return entries.map(({ date, id }) => date ?? id);
  };
}

describe.each([...DAILY_LISTS, ...TIMED_LISTS])('the entries of $subject', (list) => {
  test('start at maxDate, newest first', async () => {
    const readDates = await fillList(list);
    expect(await readDates({ maxDate: MAX_DATE, limit: 2 })).toEqual([MAX_DATE, '2020-02-28']);
  });

  test('count their offset from maxDate', async () => {
    const readDates = await fillList(list);
    expect(await readDates({ maxDate: MAX_DATE, offset: 2 })).toEqual(['2020-02-27', '2020-02-26']);
  });

  test('start at the next earlier entry if maxDate has none', async () => {
    const readDates = await fillList(list, { dates: ['2019-05-01', '2020-03-01'] });
    expect(await readDates({ maxDate: MAX_DATE })).toEqual(['2019-05-01']);
  });

  test('are empty if maxDate precedes them all', async () => {
    const readDates = await fillList(list);
    expect(await readDates({ maxDate: '2020-02-25' })).toEqual([]);
  });

  test('seek maxDate in an index, without a scan or a sort', async () => {
    const database = await openTestDatabase();
    const queries = [];
    const values = (sql, params) => {
      queries.push({ sql, params });
      return database.values(sql, params);
    };
    const { engine } = await createTestPhone({ sql: { values } });
    queries.length = 0;

    await engine[list.subject].entries({ ...FIRST_PAGE, maxDate: MAX_DATE });

    const [{ sql, params }] = queries;
    const steps = await database.values(`EXPLAIN QUERY PLAN ${sql}`, params);
    const plan = steps.map((step) => step[3]).join('\n');
    expect(plan).toMatch(/SEARCH \w+ USING .*INDEX \w+ \(\w+<\?\)/);
    expect(plan).not.toMatch(/SCAN|B-TREE FOR .*ORDER BY/);
  });
});

describe.each(TIMED_LISTS)('maxDate for $subject is the local date', (list) => {
  test.each([
    { time: '23:59', timeZone: 'Pacific/Pago_Pago' },
    { time: '00:00', timeZone: 'Pacific/Kiritimati' },
  ])('at $time in $timeZone', async (when) => {
    const readDates = await fillList(list, when);
    expect(await readDates({ maxDate: MAX_DATE, limit: 1 })).toEqual([MAX_DATE]);
  });
});
