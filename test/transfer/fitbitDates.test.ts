import { DAY_MS } from '@abt/core';
import { expect, test } from 'vitest';
import { read } from './support';

const formatJson = (entries) => JSON.stringify(entries, null, 2);

const buildStepsJson = (...dates) =>
  formatJson(dates.map((date) => ({ dateTime: `${date} 12:00:00`, value: '60' })));

const getDates = ({ steps }) => steps.map(([date]) => date);

test.each(['04/07/26', '07/04/26', '07.04.2026', '07-04-26', '26/04/07', '26.04.07'])(
  'the date in the file name makes %s the 7th of April',
  async (date) => {
    const result = await read(buildStepsJson(date), { name: 'steps-2026-04-08.json' });

    expect(getDates(result)).toEqual(['2026-04-07']);
  },
);

test.each([
  ['04/07/26', '04/13/26'],
  ['07/04/2026', '13/04/2026'],
])('a field above 12 gives the order of %s and %s', async (...dates) => {
  const result = await read(buildStepsJson(...dates), { name: 'steps.json' });

  expect(getDates(result)).toEqual(['2026-04-07', '2026-04-13']);
});

test.each(['04/07/26', '07/04/26'])('logId makes %s the 7th of April', async (date) => {
  const logId = Date.parse('2026-04-07T07:30Z');
  const json = formatJson([{ logId, weight: 176.37, date, time: '07:30:00' }]);

  const { weights } = await read(json, { name: 'weight.json' });

  expect(weights).toEqual([{ at: '2026-04-07 07:30 +120', weightKg: 80 }]);
});

test('dateOfSleep gives the order of a night’s dates', async () => {
  const json = formatJson([
    { dateOfSleep: '2026-04-07', startTime: '06/04/26 23:00', endTime: '07/04/26 06:30' },
  ]);

  const { sleep } = await read(json, { name: 'sleep.json' });

  expect(sleep).toMatchObject([{ bed: '2026-04-06 23:00 +120', minutes: 450 }]);
});

test('an export of a single day asks nothing on any day of a year', async () => {
  for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
    const isoDate = new Date(Date.UTC(2026, 0) + dayIndex * DAY_MS).toISOString().slice(0, 10);
    const [, month, day] = isoDate.split('-');

    const result = await read(buildStepsJson(`${month}/${day}/26`), {
      name: `steps-${isoDate}.json`,
    });

    expect(getDates(result)).toEqual([isoDate]);
  }
});

test('a file without evidence asks for the order, and names the line', async () => {
  const result = await read(buildStepsJson('04/04/2026', '07/04/2026'), {
    name: 'steps.json',
    answers: ['dayFirst'],
  });

  expect(result.questions).toMatchObject([
    { topic: 'dateOrder', line: 7, example: '07/04/2026 12:00:00' },
  ]);
  expect(getDates(result)).toEqual(['2026-04-04', '2026-04-07']);
});

test('without evidence, a leading field above 12 may be a day or a two-digit year', async () => {
  const result = await read(buildStepsJson('26/04/07'), {
    name: 'steps.json',
    answers: ['yearFirst'],
  });

  expect(result.questions).toMatchObject([{ options: ['dayFirst', 'yearFirst'] }]);
  expect(getDates(result)).toEqual(['2026-04-07']);
});

test('a date that contradicts the others asks for the order', async () => {
  const result = await read(buildStepsJson('04/07/26', '25/04/26'), {
    name: 'steps-2026-04-01.json',
    answers: ['monthFirst'],
  });

  expect(result).toMatchObject({
    questions: [{ topic: 'dateOrder' }],
    steps: [['2026-04-07', 60]],
    skipped: [['unreadableTime', 2]],
  });
});
