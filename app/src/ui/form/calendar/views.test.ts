import { expect, test } from 'vitest';
import { hasNextPage, listMonths, listYears } from './views';

const TODAY = '2028-03-10';
const getEnds = (dates) => [dates[0], dates.at(-1)];

test('the months run from January to December', () => {
  expect(getEnds(listMonths('2026-08-01'))).toEqual(['2026-01-01', '2026-12-01']);
});

test.each([
  ['2028-03-01', ['2017-03-01', '2028-03-01']],
  ['2017-08-01', ['2017-08-01', '2028-08-01']],
  ['2016-08-01', ['2005-08-01', '2016-08-01']],
])('the years around %s are paged back from the current year', (month, expected) => {
  expect(getEnds(listYears(month, TODAY))).toEqual(expected);
});

test.each([
  ['days', '2028-02-01', '2028-03-01'],
  ['months', '2027-12-01', '2028-01-01'],
  ['years', '2016-12-01', '2017-01-01'],
])('the %s have a next page at %s, and none at %s', (view, earlierMonth, lastPageMonth) => {
  expect(hasNextPage(view, earlierMonth, TODAY)).toBe(true);
  expect(hasNextPage(view, lastPageMonth, TODAY)).toBe(false);
});
