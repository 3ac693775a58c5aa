import { expect, test } from 'vitest';
import { read } from './support';

const NOON = '2027-03-01 12:00 +60';

test('tables side by side keep their own dates and times', async () => {
  const months = await read('Datum;Gewicht;;Datum;Gewicht\n13.01.2027;81,4;;13.02.2027;80,1');
  expect(months.weights).toEqual([
    { at: '2027-01-13 12:00 +60', weightKg: 81.4 },
    { at: '2027-02-13 12:00 +60', weightKg: 80.1 },
  ]);
  expect(await read('Date,Steps,,Date,Weight\n2027-02-20,9000,,2027-03-01,81.4')).toEqual({
    steps: [['2027-02-20', 9000]],
    weights: [{ at: NOON, weightKg: 81.4 }],
  });
  expect(await read('Date,Time,kg,Time,Sys,Dia\n2027-03-01,07:00,81.4,20:00,130,80')).toEqual({
    weights: [{ at: '2027-03-01 07:00 +60', weightKg: 81.4 }],
    pressures: [{ at: '2027-03-01 20:00 +60', systolic: 130, diastolic: 80 }],
  });
});

test.each(['12,7', '12.5,175', '12.5,'])('stones and pounds in two columns: %s', async (cells) => {
  expect(await read(`Date,Stone,Pounds\n2027-03-01,${cells}`)).toEqual({
    weights: [{ at: NOON, weightKg: 79.38 }],
  });
});

test('the pounds of a weight in stones are not added to its kilograms', async () => {
  const { weights } = await read('Date,kg,st,lb\n2027-03-01,81.4,12,11.5');
  expect(weights).toEqual([{ at: NOON, weightKg: 81.4 }]);
});

test('a gym log’s weights are not taken for the body’s without asking', async () => {
  const found = await read('Date,Exercise,Weight,Reps\n2027-03-01,Squat,60,8', {
    answers: ['other', 'other'],
  });
  expect(found.weights).toBeUndefined();
});

test('AM and PM in a column of their own', async () => {
  const { pressures } = await read(
    'Date,Time,AM/PM,BP\n2027-03-01,7:30,AM,135/85\n2027-03-01,8:15,PM,128/80\n2027-03-02,,PM,126/80',
  );
  expect(pressures.map(({ at }) => at.slice(11, 16))).toEqual(['07:30', '20:15', '20:00']);
});

test('bed times on a twelve-hour clock', async () => {
  const { sleep } = await read(
    'Date,Bedtime,Wake time\n2027-03-02,11:00,6:30\n2027-03-03,12:30,7:00\n2027-03-04,9:00,15:00',
  );
  expect(sleep).toEqual([
    { bed: '2027-03-01 23:00 +60', minutes: 450 },
    { bed: '2027-03-03 00:30 +60', minutes: 390 },
    { bed: '2027-03-04 09:00 +60', minutes: 360 },
  ]);
});

test('numbered readings count, and goals and means do not', async () => {
  const table = `Date,Sys 1,Dia 1,Sys 2,Dia 2,Sys (average),Dia (average),Weight (goal)
2027-03-01,135,85,131,83,133,84,75`;
  expect(await read(table)).toEqual({
    pressures: [
      { at: NOON, systolic: 135, diastolic: 85 },
      { at: NOON, systolic: 131, diastolic: 83 },
    ],
    unread: ['Sys (average)', 'Dia (average)', 'Weight (goal)'],
  });
});

test.each([
  ['Carbs,Fat,Water', '220,55,64'],
  ['Fat (g),Water (oz)', '55,64'],
  ['Wasser', '2.5'],
])('food and drink are no part of the body: %s', async (titles, cells) => {
  const { weights } = await read(`Date,kg,${titles}\n2027-03-01,81.4,${cells}`);
  expect(weights).toEqual([{ at: NOON, weightKg: 81.4 }]);
});

test('a couple’s table asks whose columns are whose', async () => {
  const below = await read(
    ';Ana;;;Ben\nDatum;Sys;Dia;Puls;Sys;Dia;Puls\n01.03.2027;118;76;60;150;95;80',
    {
      answers: ['other', 'other', 'other', 'systolic', 'diastolic', 'pulse'],
    },
  );
  expect(below.questions[0].column).toBe('Sys (Ana)');
  expect(below.pressures).toEqual([{ at: NOON, systolic: 150, diastolic: 95, pulse: 80 }]);

  const beside = await read('Datum;Gewicht Ana;Gewicht Ben;Schritte\n01.03.2027;61,4;88;9000', {
    answers: ['weight', 'other'],
  });
  expect(beside).toMatchObject({ weights: [{ weightKg: 61.4 }], unread: ['Gewicht Ben'] });
});

test('a German title in Pfund is not taken for kilograms', async () => {
  const { weights } = await read('Datum;Gewicht (Pfund)\n01.03.2027;175', { answers: ['lb'] });
  expect(weights).toEqual([{ at: NOON, weightKg: 79.38 }]);
});

test('a skipped line counts once, however many values it has', async () => {
  const { skipped } = await read('Datum;Gewicht;Schritte\n01.03.2027;81;9000\nMittel;81;9000');
  expect(skipped).toEqual([['unreadableTime', 3]]);
});

test.each([
  'Date,Type,Value,Unit\n@,Weight,179.456,lb\n@,Steps,9000,count\n@,Sys,130,mmHg\n@,Dia,80,mmHg\n@,Pulse,64,bpm',
  'Datum;Art;Wert\n@;Puls;64\n@;Gewicht;81,4\n@;Schritte;9.000\n@;Blutdruck;130/80',
  '@,kg,81.4,Weight\n@,,9000,Steps\n@,mmHg,130/80,BP\n@,bpm,64,Pulse',
])('each row of a long table is read by its type: %#', async (table) => {
  expect(await read(table.replaceAll('@', '2027-03-01'))).toEqual({
    steps: [['2027-03-01', 9000]],
    weights: [{ at: NOON, weightKg: 81.4 }],
    pressures: [{ at: NOON, systolic: 130, diastolic: 80, pulse: 64 }],
  });
});

test('a long table asks about each unknown type, and lists the rows that it leaves out', async () => {
  const table = 'Date,Type,Value\n@,Scale,81.4\n@,Glucose,95\n@,Pulse,64\n@,Scale,81,9';
  const found = await read(table.replaceAll('@', '2027-03-01'), { answers: ['weight', 'other'] });
  expect(found.questions.map(({ column }) => column)).toEqual(['Scale', 'Glucose']);
  expect(found.weights).toEqual([{ at: NOON, weightKg: 81.4 }]);
  expect(found.skipped).toContainEqual(['noMeasurement', 3, 4]);
  expect(found.skipped).toContainEqual(['extraCells', 5]);
});

test('a long table is read by type even if its values are titled as a weight', async () => {
  const { weights } = await read('Date,Type,kg\n2027-03-01,Weight,80\n2027-03-01,Muscle,32');
  expect(weights).toEqual([{ at: NOON, weightKg: 80, musclePct: 40 }]);
});

test('a long table with two value columns asks which one to read', async () => {
  const table = 'Date,Type,Plan,Actual\n2027-03-01,Weight,75,81\n2027-03-01,Steps,8000,6400';
  expect(await read(table, { answers: ['Actual'] })).toMatchObject({
    questions: [{ options: ['Plan', 'Actual'], examples: ['75 · 8000', '81 · 6400'] }],
    weights: [{ weightKg: 81 }],
    steps: [['2027-03-01', 6400]],
    unread: ['Plan'],
  });
});

test('two weight columns with one title are offered by their numbers', async () => {
  const table = 'Date,Weight,Weight\n2027-03-01,61,88';
  expect(await read(table, { answers: ['Weight (3)'] })).toMatchObject({
    questions: [{ options: ['Weight (2)', 'Weight (3)'] }],
    weights: [{ weightKg: 88 }],
  });
});

test('a text column that names measures does not make a wide table long', async () => {
  const table = 'Date,kg,Steps,Focus\n2027-03-01,81,9000,Weight\n2027-03-02,80,8000,Steps';
  expect(await read(table)).toMatchObject({
    weights: [{ weightKg: 81 }, { weightKg: 80 }],
    unread: ['Focus'],
  });
});

test('sleep stages that can be hours raise a question about their unit', async () => {
  const table = 'Date,Bedtime,Wake time,Deep,Awake\n2027-03-02,23:00,06:30,1.5,0.25';
  const { sleep } = await read(table, { answers: ['h'] });
  expect(sleep).toMatchObject([{ deepMin: 90, awakeMin: 15 }]);
});

test('beside deep sleep in hours, a stage with a value above 12 is in minutes', async () => {
  const table = 'Date,Bedtime,Wake time,Deep,REM,Awake\n2027-03-02,23:00,06:30,1.5,80,20';
  const { sleep } = await read(table, { answers: ['h'] });
  expect(sleep).toMatchObject([{ deepMin: 90, remMin: 80, awakeMin: 20 }]);
});

test.each([
  { cells: '1.5,5', answers: ['h', 'min'], expectedAwakeMin: 5 },
  { cells: '1.5,1', answers: ['h', 'h'], expectedAwakeMin: 60 },
  { cells: '90,0.5', answers: ['h'], expectedAwakeMin: 30 },
])(
  'deep sleep and time awake of $cells raise a question about the unit of the time awake',
  async ({ cells, answers, expectedAwakeMin }) => {
    const table = `Date,Bedtime,Wake time,Deep,Awake\n2027-03-02,23:00,06:30,${cells}`;
    const { sleep, questions } = await read(table, { answers });
    expect(questions.at(-1).topic).toBe('awakeUnit');
    expect(sleep).toMatchObject([{ deepMin: 90, awakeMin: expectedAwakeMin }]);
  },
);

test('a value without a date is reported as skipped', async () => {
  const { skipped } = await read('Date,kg\n2027-03-01,81\n,80.5');
  expect(skipped).toEqual([['unreadableTime', 3]]);
});

test('an unreadable pulse is reported, and its pressure reading is kept', async () => {
  expect(await read('Date,Sys,Dia,Pulse\n2027-03-01,130,80,6o')).toEqual({
    pressures: [{ at: NOON, systolic: 130, diastolic: 80 }],
    skipped: [['valueLeftOut', 2]],
  });
});

test('a serial date without a fraction is taken as noon', async () => {
  expect(await read('Date,kg\n46447,81')).toEqual({ weights: [{ at: NOON, weightKg: 81 }] });
});

test.each([
  'Year,Month,Day,Weight\n2027,3,1,81.4\n2027,2,30,80',
  'Year,Month,Day,Weight\n2027,3,2027-03-01,81.4\n2027,3,Mon,80',
  'Month,Day,Year,Weight\n03,01,27,81.4\n03,02,,80',
  'Tag;Monat;Jahr;Gewicht\n1.;März;2027;81,4\n2;;2027;80',
  'Year,Month,Day,Type,Value\n2027,3,1,Weight,81.4\n2027,13,1,Weight,80',
])('year, month and day in a column each: %#', async (table) => {
  expect(await read(table)).toEqual({
    weights: [{ at: NOON, weightKg: 81.4 }],
    skipped: [['unreadableTime', 3]],
  });
});

test('a second table is recognised although one of its titles starts with a digit', async () => {
  const table = [
    'Date,Weight (kg)',
    '2027-03-01,80',
    'Date,Systolic,Diastolic,7-day average',
    '2027-03-02,128,82,126',
  ].join('\n');

  expect(await read(table)).toMatchObject({
    weights: [{ weightKg: 80 }],
    pressures: [{ systolic: 128, diastolic: 82 }],
  });
});

test('a row without a bare number is data, although its note could be a title', async () => {
  const table = 'Date,Weight,Note\n1 March 2027,80 kg,Start\n2 March 2027,79 kg,';

  expect((await read(table)).weights).toMatchObject([{ weightKg: 80 }, { weightKg: 79 }]);
});
