import { describe, expect, test } from 'vitest';
import { read } from './support';

const TABLE = `Datum,Uhrzeit,Gewicht,Körperfett,Schritte,Notiz
2027-02-13,07:30,81.4,22.5,10432,Frühstück
2027-03-02,19:05,80.9,,9120,`;

const RECORDS = {
  steps: [
    ['2027-02-13', 10_432],
    ['2027-03-02', 9120],
  ],
  weights: [
    { at: '2027-02-13 07:30 +60', weightKg: 81.4, fatPct: 22.5, note: 'Frühstück' },
    { at: '2027-03-02 19:05 +60', weightKg: 80.9 },
  ],
};

const GERMAN = TABLE.replaceAll(',', ';').replaceAll('.', ',');
const withDates = (first, second) =>
  GERMAN.replace('2027-02-13', first).replace('2027-03-02', second);

test.each(
  Object.entries({
    'as it is': TABLE,
    'semicolons and decimal commas': GERMAN,
    'tabs and old Mac line ends': TABLE.replaceAll(',', '\t').replaceAll('\n', '\r'),
    'a title above the header': `sep=;\nMein Gewicht, seit Februar, täglich\nDatum;10. März 2027\n\n${GERMAN}`,
    'empty rows and a month’s heading': `${GERMAN.replace('\n2027-03', '\n\n;;;;;\nMärz;;;;;\n2027-03')}\n \n`,
    'a row of units': GERMAN.replace('\n', '\n;;kg;%;;\n'),
    'other letter case': TABLE.replace(/.*/, (header) => header.toUpperCase()),
    'no umlauts in the header': TABLE.replace('Körper', 'Koerper'),
    'units and grouping in the cells': GERMAN.replace('81,4', '81,4 kg')
      .replace('22,5', '22,5%')
      .replace('10432', '10.432'),
    'a share as a fraction': TABLE.replace('22.5', '0.225'),
    'typed times': GERMAN.replace('07:30', '7.30 Uhr').replace('19:05', '7:05 p.m.'),
    'German dates': withDates('13.02.2027', '2.3.27'),
    'British dates': withDates('13/02/2027', '02/03/2027'),
    'American dates': withDates('2/13/27', '3/2/27'),
    'month names': withDates('Samstag, 13.Februar 2027', 'March 2nd, 2027'),
    'spreadsheet serial numbers': withDates('46431', '46448'),
    'UTF-16': Buffer.from(`\uFEFF${GERMAN}`, 'utf16le'),
    'UTF-16, big-endian': Buffer.from(`\uFEFF${GERMAN}`, 'utf16le').swap16(),
    'Windows-1252': Buffer.from(GERMAN.replaceAll('\n', '\r\n'), 'latin1'),
  }),
)('the same table gives the same records: %s', async (_, content) => {
  expect(await read(content)).toEqual(RECORDS);
});

test('a first umlaut far down the file and a note over several lines are read, and lines counted', async () => {
  const rows = '2027-03-01,80,"one\ntwo"\n'.repeat(12_000);
  const { weights, skipped } = await read(`Date,kg,Note\n${rows}2027-03-02,81,müde\nsoon,82,`);
  expect(new Set(weights.map(({ note }) => note))).toEqual(new Set(['one\ntwo', 'müde']));
  expect([weights.length, skipped]).toEqual([12_001, [['unreadableTime', 24_003]]]);
});

test('pressure diaries: both numbers in one cell, two readings side by side, a date written once', async () => {
  const pressures = [
    { at: '2027-03-01 08:00 +60', systolic: 128, diastolic: 82 },
    { at: '2027-03-01 20:00 +60', systolic: 135, diastolic: 88 },
  ];
  for (const table of [
    'Date,BP morning,BP evening\n2027-03-01,128/82,135 / 88',
    'Datum;Zeit;Sys;Dia;Zeit;Sys;Dia\n01.03.2027;8:00;128;82;20:00;135;88',
    ';Morgens;;Abends;\nDatum;Sys;Dia;Sys;Dia\n01.03.2027;128;82;135;88',
    'Nr;Datum;Tageszeit;Blutdruck;\n;;;sys;dia\n1;01.03.2027;morgens;128;82\n2;;abends;135;88',
  ]) {
    expect((await read(table)).pressures, table).toEqual(pressures);
  }
});

test('a night with bare times ends on its row’s date', async () => {
  expect(
    await read('Date,Bed time,Wake time,Deep sleep\n2027-03-01,23:00,6:30,1:30'),
  ).toMatchObject({
    sleep: [{ bed: '2027-02-28 23:00 +60', minutes: 450, deepMin: 90 }],
  });
});

test('today’s weight without a time can be imported before noon', async () => {
  const { weights } = await read('Date,kg\n2027-03-10,80', {
    now: Date.parse('2027-03-10T08:15+01:00'),
  });
  expect(weights).toEqual([{ at: '2027-03-10 08:15 +60', weightKg: 80 }]);
});

test('what is skipped is listed with its reason and line', async () => {
  const table = [
    'Date,Weight (kg),Fat,Mood',
    '2027-02-30,80,,',
    '2027-03-01,heavy,,',
    '2027-03-02,800,,',
    '2027-03-11,80,,',
    '2027-03-03,81,4,22,fine',
    '2027-03-04,80,99,',
    '2027-03-05,,,fine',
  ];
  expect(await read(table.join('\n'))).toEqual({
    weights: [{ at: '2027-03-04 12:00 +60', weightKg: 80 }],
    unread: ['Mood'],
    skipped: [
      ['extraCells', 6],
      ['unreadableTime', 2],
      ['unreadableNumber', 3],
      ['outOfRange', 4],
      ['inFuture', 5],
      ['valueLeftOut', 7],
      ['noMeasurement', 8],
    ],
  });
});

describe('asks and never guesses', () => {
  test('day or month first', async () => {
    expect(
      await read('Date,kg\n01/01/2027,81\n02/03/2027,80', { answers: ['monthFirst'] }),
    ).toMatchObject({
      questions: [
        {
          topic: 'dateOrder',
          line: 3,
          meanings: { dayFirst: '2027-03-02', monthFirst: '2027-02-03' },
        },
      ],
      weights: [{}, { at: '2027-02-03 12:00 +60' }],
    });
  });

  test.each([
    ['metric', 80, [], 80],
    ['metric', 130, ['lb'], 58.97],
    ['imperial', 130, ['kg'], 130],
    ['imperial', 180, [], 81.65],
    [null, 80, ['kg'], 80],
    ['metric', 12.5, ['st'], 79.38],
  ])('kg or lb, with %s units and a bare %d', async (units, value, answers, weightKg) => {
    const { weights, questions = [] } = await read(`Date,Weight\n2027-03-01,${value}`, {
      units,
      answers,
    });
    expect([weights[0].weightKg, questions.length]).toEqual([weightKg, answers.length]);
  });

  test('unknown columns', async () => {
    const table = '1\tMontag, 01.März 2027\t80,5\t92\n2\tDienstag, 02.März 2027\t80,1\t91';
    expect(await read(table, { answers: ['weight', 'other'] })).toMatchObject({
      questions: [{ topic: 'column', column: '3', example: '80,5 · 80,1' }, { column: '4' }],
      weights: [{ weightKg: 80.5 }, { weightKg: 80.1 }],
    });
  });

  test('two weights side by side, and half a pressure', async () => {
    const shared = await read('Datum;Gewicht (Ana);Gewicht (Ben)\n01.03.2027;60;85', {
      answers: ['other', 'weight'],
    });
    expect(shared.weights).toMatchObject([{ weightKg: 85 }]);
    const half = await read('Date,Sys,Low\n2027-03-01,128,82', { answers: ['diastolic'] });
    expect(half.pressures).toMatchObject([{ systolic: 128, diastolic: 82 }]);
  });

  test('several people', async () => {
    const table = 'Date,User,kg\n2027-03-01,Ana,60\n2027-03-01,Ben,85\n2027-03-02,Ana,61';
    expect(await read(table, { answers: ['Ben'] })).toMatchObject({
      questions: [{ topic: 'person', options: ['Ana', 'Ben', '*'] }],
      weights: [{ weightKg: 85 }],
      skipped: [['otherPerson', 2, 4]],
    });
  });

  test('parts of a day or rival totals', async () => {
    const table = 'Date,Steps\n2027-03-01 09:00,3000\n2027-03-01 18:00,5000';
    expect((await read(table, { answers: ['add'] })).steps).toEqual([['2027-03-01', 8000]]);
    expect((await read(table, { answers: ['largest'] })).steps).toEqual([['2027-03-01', 5000]]);
  });

  test('sleep or workouts', async () => {
    const table = 'Start,End\n2027-03-01 13:00,2027-03-01 14:00';
    expect((await read(table, { answers: ['sleep'] })).sleep).toHaveLength(1);
    expect((await read(table, { answers: ['other'] })).sleep).toBeUndefined();
  });
});
