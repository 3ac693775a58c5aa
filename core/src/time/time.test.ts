import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, datesIn, localDate, localTime, momentAt, momentOn, rangeOfPeriod } from '.';

test.each([
  ['a winter morning', '2027-01-07', '07:00', 'Europe/Berlin', '2027-01-07T06:00Z', 60],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30Z', 120],
  ['a repeated time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30Z', 120],
  [
    'midnight at a half-hour offset',
    '2027-01-07',
    '00:00',
    'Asia/Kolkata',
    '2027-01-06T18:30Z',
    330,
  ],
  ['the date line', '2027-01-07', '00:30', 'Pacific/Kiritimati', '2027-01-06T10:30Z', 840],
])('places %s', (_, date, time, zone, instant, offsetMin) => {
  expect(momentOn(date, time, zone)).toEqual({ at: Date.parse(instant), offsetMin });
});

test('local dates and times agree with the zone database', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe');
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, zones, (at, timeZone) => {
      const moment = momentAt(at, timeZone);
      expect(`${localDate(moment)} ${localTime(moment)}`).toBe(
        new Date(at).toLocaleString('sv', { timeZone }).slice(0, 16),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['2027-03-28', '2027-10-31'])(
  'the week of the clock change on %s has 7 dates',
  (today) => {
    expect(
      new Set(datesIn(rangeOfPeriod({ length: 'week', pagesBack: 0 }, today, null))).size,
    ).toBe(7);
  },
);

test.each([
  ['day', 1, '2027-03-09', '2027-03-09'],
  ['week', 1, '2027-02-25', '2027-03-03'],
  ['month', 0, '2027-02-09', '2027-03-10'],
  ['year', 1, '2025-04-01', '2026-03-31'],
  ['all', 0, '2020-02-29', '2027-03-10'],
])('%s, %i back, runs from %s to %s', (length, pagesBack, from, to) => {
  expect(rangeOfPeriod({ length, pagesBack }, '2027-03-10', '2020-02-29')).toEqual({ from, to });
});

test('an age turns on the birthday, and on 1 March for a leap day', () => {
  expect(ageOn('2014-03-10', '2027-03-09')).toBeLessThan(13);
  expect(ageOn('2014-03-10', '2027-03-10')).toBe(13);
  expect(ageOn('2008-02-29', '2026-02-28')).toBeLessThan(18);
  expect(ageOn('2008-02-29', '2026-03-01')).toBe(18);
});
