import { expect, test } from 'vitest';
import { createI18n } from './createI18n';
import { createFormat } from './format';

const TODAY = '2027-03-10';
const { t } = createI18n('en');

/** The pieces between which a line may break, with their no-break spaces as plain ones. */
const splitAtBreaks = (text) => text.split(' ').map((piece) => piece.replaceAll('\u00A0', ' '));

test.each([
  ['en-GB', 'dayMonth', '10 Mar'],
  ['en-GB', 'dayMonthYear', '10 Mar 2027'],
  ['en-GB', 'shortMonthYear', 'Mar 2027'],
  ['en-US', 'weekdayDayMonth', 'Wed, Mar 10'],
  ['en-US', 'dayMonthYear', 'Mar 10, 2027'],
  ['de-DE', 'dayMonthYear', '10. März 2027'],
])('a date in %s and the style %s cannot wrap', (tag, style, expected) => {
  const format = createFormat({ t, tag, today: TODAY });
  expect(splitAtBreaks(format.date(TODAY, style))).toEqual([expected]);
});

test.each([
  ['en-US', ['Wednesday,', 'March 10']],
  ['de-DE', ['Mittwoch,', '10. März']],
])('a full date in %s can wrap only after its weekday', (tag, expected) => {
  const format = createFormat({ t, tag, today: TODAY });
  expect(splitAtBreaks(format.date(TODAY, 'full'))).toEqual(expected);
});

test('a range can wrap only between its dates', () => {
  const format = createFormat({ t, tag: 'en-GB', today: TODAY });
  const text = format.range({ from: '2026-12-28', to: '2027-01-03' });
  expect(splitAtBreaks(text)).toEqual(['28 Dec 2026', '–', '3 Jan 2027']);
});

test('facts can wrap only after their separator', () => {
  const format = createFormat({ t, tag: 'en-GB', today: TODAY });
  expect(splitAtBreaks(format.facts('Today', 'Typed'))).toEqual(['Today ·', 'Typed']);
});
