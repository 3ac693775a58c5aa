import { describe, expect, test } from 'vitest';
import { read } from './support';

const getWeights = ({ weights }) => weights.map(({ weightKg }) => weightKg);

describe('a table without a header', () => {
  const VALID_ROWS = '02.03.2027;80,1\n03.03.2027;80,2';

  test.each([
    ['date', '０１.０３.２０２７;80,5'],
    ['value', '01.03.2027;８０,５'],
  ])('keeps a first row with full-width digits in its %s', async (_, firstRow) => {
    const result = await read(`${firstRow}\n${VALID_ROWS}`, { answers: ['weight'] });

    expect(getWeights(result)).toEqual([80.5, 80.1, 80.2]);
  });

  test.each([
    ['01.03..2027;80,5', ['unreadableTime', 1]],
    ['gestern;80,5', ['unreadableTime', 1]],
    [';80,5', ['unreadableTime', 1]],
    ['Februar\n27.02.;80,5\n28.02.;80,4\nMärz', ['unreadableTime', 2, 3]],
    ['Mo 01.03.2027;ca. 80', ['unreadableNumber', 1]],
  ])('reports the invalid first rows %j', async (firstRows, expectedSkip) => {
    const result = await read(`${firstRows}\n${VALID_ROWS}`, { answers: ['weight'] });

    expect(getWeights(result)).toEqual([80.1, 80.2]);
    expect(result.skipped).toEqual([expectedSkip]);
  });

  test.each(['Gewicht in kg;', 'Blutdruck;;;', 'Gewicht 2027;'])(
    'ignores the title %j',
    async (title) => {
      const result = await read(`${title}\n${VALID_ROWS}`, { answers: ['weight'] });

      expect(getWeights(result)).toEqual([80.1, 80.2]);
      expect(result.skipped).toBeUndefined();
    },
  );

  test('asks about a column that the first row lacks', async () => {
    const { pressures } = await read('01.03.2027;120;80\n02.03.2027;125;82;61', {
      answers: ['systolic', 'diastolic', 'pulse'],
    });

    expect(pressures).toMatchObject([{ systolic: 120 }, { systolic: 125, pulse: 61 }]);
  });

  test('reports an unquoted decimal comma between commas', async () => {
    const result = await read('2027-03-01,80\n2027-03-02,80,5', { answers: ['weight'] });

    expect(getWeights(result)).toEqual([80]);
    expect(result.skipped).toEqual([['extraCells', 2]]);
  });
});

test('unknown column titles are found above a month’s name', async () => {
  const { questions } = await read('Datum;Anna;Ben\nMärz;;\n01.03.2027;60,5;80', {
    answers: ['weight', 'other'],
  });

  expect(questions).toMatchObject([{ column: 'Anna' }, { column: 'Ben' }]);
});

test('measurements above the header are reported', async () => {
  const result = await read('01.03.2027;80,5\n02.03.2027;80,4\nDatum;Gewicht\n03.03.2027;80,2');

  expect(getWeights(result)).toEqual([80.2]);
  expect(result.skipped).toEqual([['aboveHeader', 1, 2]]);
});

test.each(['01.03.2027 80,5', '01.03.2027,80.5'])(
  'the row %j, which lacks the table’s delimiter, is reported',
  async (row) => {
    const result = await read(`Datum;Gewicht\n${row}\n02.03.2027;80,1`);

    expect(getWeights(result)).toEqual([80.1]);
    expect(result.skipped).toEqual([['unreadableTime', 2]]);
  },
);

test('a row without its time is reported, not read one column to the left', async () => {
  const { pressures, skipped } = await read(
    'Datum;Uhrzeit;Sys;Dia;Puls\n01.03.2027;07:00;120;80;60\n02.03.2027;135;92;61',
  );

  expect(pressures).toMatchObject([{ systolic: 120 }]);
  expect(skipped).toEqual([['unreadableTime', 3]]);
});

test('a typo that only fits month first raises a question about dotted dates', async () => {
  const { questions, weights, skipped } = await read(
    'Datum;Gewicht\n01.02.2026;80,1\n01.30.2026;80,2\n01.04.2026;80,3',
    { answers: ['dayFirst'] },
  );

  expect(questions).toMatchObject([{ topic: 'dateOrder', options: ['dayFirst', 'monthFirst'] }]);
  expect(weights.map(({ at }) => at.slice(0, 10))).toEqual(['2026-02-01', '2026-04-01']);
  expect(skipped).toEqual([['unreadableTime', 3]]);
});

const createWeightTable = (dates) =>
  ['Date,Weight (kg)', ...dates.map((date) => `${date},80`)].join('\n');

test.each([
  [['01/02/2026', '02/02/2026', '03/22/2026', '04/02/2026']],
  [['01/03/2026', '02/03/2026', '04/03/2026', '03/22/2026', '03/23/2026']],
  [['01/02/2026', '01/30/2026', '01/04/2026']],
  [['02/01/2026', '02/02/2026', '22/03/2026', '02/04/2026']],
])('stray dates that would scatter the others raise a question: %j', async (dates) => {
  const { questions } = await read(createWeightTable(dates), { answers: ['dayFirst'] });

  expect(questions).toMatchObject([{ topic: 'dateOrder', options: ['dayFirst', 'monthFirst'] }]);
});

test.each([
  [['03/11/2026', '03/12/2026', '03/13/2026']],
  [['11/03/2026', '12/03/2026', '13/03/2026']],
])('a single date that continues the others decides the order: %j', async (dates) => {
  const { questions, weights } = await read(createWeightTable(dates));

  expect(questions).toBeUndefined();
  expect(weights.map(({ at }) => at.slice(5, 10))).toEqual(['03-11', '03-12', '03-13']);
});

test('the question about the date order does not take the typo as its example', async () => {
  const table = createWeightTable(['02/22/2026', '01/03/2026', '02/03/2026', '04/03/2026']);

  const { questions } = await read(table, { answers: ['dayFirst'] });

  expect(questions).toMatchObject([{ example: '01/03/2026' }]);
});
