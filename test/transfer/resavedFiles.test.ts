import { expect, test } from 'vitest';
import { read } from './support';

// Exports that a spreadsheet, a script or a person has changed and saved again.

const buildSamsungWeight = (offsetText) =>
  `com.samsung.health.weight\ntime_offset;start_time;weight\n${offsetText};2027-03-01 07:30:00.000;80`;

const buildSamsungStage = (stageText) =>
  [
    'com.samsung.health.sleep_stage',
    'sleep_id;time_offset;start_time;end_time;stage',
    'night;UTC+0100;2027-03-01 00:00:00.000;2027-03-01 04:00:00.000;40002',
    `night;UTC+0100;2027-03-01 04:00:00.000;2027-03-01 05:30:00.000;${stageText}`,
  ].join('\n');

test.each([
  ['-14400000.0', '-240'],
  ['-14,400,000', '-240'],
  ['−14400000', '-240'],
  ['-1.44E+07', '-240'],
  ['19.800.000', '+330'],
  ['0', '+0'],
])('Samsung’s time_offset %s is %s minutes', async (offsetText, expectedOffset) => {
  const { weights } = await read(buildSamsungWeight(offsetText));

  expect(weights).toEqual([{ at: `2027-03-01 07:30 ${expectedOffset}`, weightKg: 80 }]);
});

test('a Samsung row with an unreadable time_offset is skipped', async () => {
  expect(await read(buildSamsungWeight('#VALUE!'))).toEqual({
    apps: ['Samsung Health'],
    skipped: [['unreadableTime', 3]],
  });
});

test.each(['40,003', '40.003', '40 003'])('Samsung’s stage %s is deep sleep', async (stageText) => {
  const { sleep } = await read(buildSamsungStage(stageText));

  expect(sleep).toMatchObject([{ deepMin: 90, lightMin: 240 }]);
});

test('an unknown Samsung stage is reported', async () => {
  const { skipped } = await read(buildSamsungStage('4.00E+04'));

  expect(skipped).toEqual([['valueLeftOut', 4]]);
});

test('Fitbit’s sleep minutes can be strings', async () => {
  const night = {
    dateOfSleep: '2027-03-01',
    startTime: '2027-02-28T23:00:00.000',
    endTime: '2027-03-01T06:30:00.000',
    minutesAwake: '20',
    levels: { summary: { deep: { minutes: '90' }, light: { minutes: '340' } } },
  };

  const { sleep } = await read(JSON.stringify([night]));

  expect(sleep).toMatchObject([{ deepMin: 90, lightMin: 340, awakeMin: 20 }]);
});

test('in the app’s own export, a blank step count is skipped and 0 is kept', async () => {
  const table = 'Date,Steps,Body Tracker ID\n2027-03-01,,a\n2027-03-02,n/a,b\n2027-03-03,0,c';

  expect(await read(table)).toMatchObject({
    steps: [['2027-03-03', 0]],
    skipped: [['unreadableNumber', 2, 3]],
  });
});

test('in the app’s own export, a dash for body fat keeps the weight', async () => {
  const table = 'Date,Time,Weight (kg),Body fat (%),Body Tracker ID\n2027-03-01,07:30,80,-,a';

  expect((await read(table)).weights).toEqual([{ at: '2027-03-01 07:30 +60', weightKg: 80 }]);
});
