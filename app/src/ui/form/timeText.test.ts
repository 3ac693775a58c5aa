import { expect, test } from 'vitest';
import { parseTime } from './timeText';

test.each([
  ['7', null, '07:00'],
  ['23', null, '23:00'],
  ['730', null, '07:30'],
  ['2300', null, '23:00'],
  ['6.30', null, '06:30'],
  ['11:00', 'pm', '23:00'],
  ['12:05', 'am', '00:05'],
  ['23:00', 'am', '23:00'],
  ['24:00', null, null],
  ['7:60', null, null],
  ['7:3', null, null],
  ['', null, null],
])('"%s" (%s) is %s', (text, half, time) => {
  expect(parseTime(text, half)).toBe(time);
});
