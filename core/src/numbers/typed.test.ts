import { expect, test } from 'vitest';
import { parseDecimal, parseWholeNumber } from './typed';

test.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  [' 93 ', 93],
  ['', null],
  ['93,5,1', NaN],
  ['1e2', NaN],
  ['-5', NaN],
])('the decimal "%s" is %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each([
  ['10.000', 10000],
  ['10,000', 10000],
  ['10 000', 10000],
  [' ', null],
  ['10.5', NaN],
  ['1.000,000', NaN],
  ['10k', NaN],
])('the whole number "%s" is %s', (text, value) => {
  expect(parseWholeNumber(text)).toBe(value);
});
