import { expect, test } from 'vitest';
import { emergencyNumber } from './emergencyNumber';

test.each([
  ['DE', 'Europe/Berlin', '112'],
  ['GB', 'Europe/London', '999'],
  ['NO', 'Europe/Oslo', '113'],
  ['US', 'America/New_York', '911'],
  ['AR', 'America/Argentina/Buenos_Aires', '911'],
  ['BR', 'America/Bahia', '192'],
  ['MX', 'America/Bahia_Banderas', '911'],
  ['KR', 'Asia/Seoul', '119'],
])('at home in %s, %s calls %s', (region, timeZone, number) => {
  expect(emergencyNumber(region, timeZone)).toBe(number);
});

test.each([
  ['US', 'Europe/Berlin', '112'],
  ['GB', 'Atlantic/Canary', '112'],
  ['GB', 'Australia/Sydney', '000'],
  ['IL', 'America/New_York', '911'],
  ['CN', 'Africa/Johannesburg', '112'],
  ['DE', 'Asia/Tokyo', '119'],
])('a phone from %s that is in %s calls %s', (region, timeZone, number) => {
  expect(emergencyNumber(region, timeZone)).toBe(number);
});

test('the region decides where the time zone names no place', () => {
  expect(emergencyNumber('US', 'Etc/GMT+5')).toBe('911');
  expect(emergencyNumber(null, 'UTC')).toBe('112');
});
