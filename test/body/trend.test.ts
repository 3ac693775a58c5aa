import { addDays, goalProgress, massIn, roundToTenths, weeklyRate, withTrend } from '@abt/core';
import { expect, test } from 'vitest';

const TODAY = '2027-03-10';
const weighed = (...pairs) =>
  pairs.map(([daysAgo, value]) => ({ date: addDays(TODAY, -daysAgo), value }));
const trends = (days) => withTrend(days).map(({ trend }) => roundToTenths(trend));

test('the trend moves a tenth of the way each day: 173.2 with 171.5 gives 173.0', () => {
  expect(trends(weighed([1, 173.2], [0, 171.5]))).toEqual([173.2, 173]);
});

test('missed days are filled and not returned: 90, then 85 after 30 days, gives 86.4', () => {
  expect(trends(weighed([30, 90], [0, 85]))).toEqual([90, 86.4]);
});

test('after more than 30 days the trend starts afresh', () => {
  expect(trends(weighed([31, 90], [0, 85]))).toEqual([90, 85]);
});

test('the rate is right from the first fortnight, and for someone who weighs in weekly', () => {
  const daily = weighed(...Array.from({ length: 14 }, (_, day) => [13 - day, 90 - day / 10]));
  expect(weeklyRate(daily, TODAY)).toEqual({ direction: 'down', kgPerWeek: expect.closeTo(-0.7) });
  const weekly = weighed([60, 99], [28, 60], [21, 60.5], [14, 61], [7, 61.5], [0, 62]);
  expect(weeklyRate(weekly, TODAY)).toEqual({ direction: 'up', kgPerWeek: expect.closeTo(0.5) });
});

test('three weights that happen to line up, or never change, are steady', () => {
  expect(weeklyRate(weighed([8, 80.4], [4, 80.2], [0, 80]), TODAY).direction).toBe('steady');
  expect(weeklyRate(weighed([8, 80], [4, 80], [0, 80]), TODAY).direction).toBe('steady');
});

test.each([
  [weighed([40, 80]), 3, '2027-03-17'],
  [weighed([0, 80]), 2, '2027-03-17'],
  [weighed([2, 80], [1, 80], [0, 80]), 1, '2027-03-15'],
  [weighed([20, 80], [0, 80]), 1, '2027-02-25'],
])('with too few weights the rate says what it needs (%#)', (days, missingDays, from) => {
  expect(weeklyRate(days, TODAY)).toEqual({ direction: null, missingDays, from });
});

const LOSING = { direction: 'down', kgPerWeek: -0.5 };
const progress = (startKg, goalKg, trendKg, rate = LOSING, units = 'metric') =>
  goalProgress({ startKg, goalKg }, { trendKg, rate }, { units, today: TODAY });

test('milestones are round weights, and the arrival follows from the rate', () => {
  const { milestones, arrival, remainingKg } = progress(86.3, 78, 81);
  expect(milestones.map(({ kg, share }) => `${kg}: ${share}`)).toEqual([
    '84: 1',
    '82: 1',
    '80: 0.5',
    '78: 0',
  ]);
  expect({ remainingKg, ...arrival }).toEqual({ remainingKg: 3, weeks: 6, date: '2027-04-21' });
});

test('a goal to gain has its milestones in round pounds', () => {
  const { milestones, arrival } = progress(
    60,
    68,
    62,
    { direction: 'up', kgPerWeek: 0.2 },
    'imperial',
  );
  expect(milestones.map(({ kg }) => roundToTenths(massIn('imperial', kg)))).toEqual([
    135, 140, 145, 149.9,
  ]);
  expect(milestones.map(({ isReached }) => isReached)).toEqual([true, false, false, false]);
  expect(arrival.weeks).toBe(30);
});

test.each([
  ['points away', { direction: 'up', kgPerWeek: 0.5 }],
  ['is steady', { direction: 'steady', kgPerWeek: -0.2 }],
  ['is unknown', { direction: null }],
  ['would take years', { direction: 'down', kgPerWeek: -0.06 }],
])('there is no arrival date while the trend %s', (_, rate) => {
  expect(progress(90, 78, 88, rate)).toMatchObject({ isReached: false, arrival: null });
});

test('a goal is reached once nothing is shown as left, and beyond', () => {
  expect([78.1, 78.04, 70].map((kg) => progress(86, 78, kg).isReached)).toEqual([
    false,
    true,
    true,
  ]);
  expect(progress(86, 78, 70)).toMatchObject({ remainingKg: 0, arrival: null });
  expect(progress(80, 80, 81).milestones).toEqual([{ kg: 80, isReached: false, share: 0 }]);
});
