import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesIn } from '../time/calendar';
import {
  chartSpans,
  compareWithHomeLimit,
  criticalReason,
  isCompleteNumber,
  isLowPressure,
  meanPressure,
  MEASURED_PRESSURE_LIMITS,
  MOST_CHART_COLUMNS,
  PRESSURE_LIMITS,
  pressureCategory,
  summarisePressure,
} from '.';

test.each([
  [119, 79, 'normal'],
  [120, 79, 'elevated'],
  [129, 79, 'elevated'],
  [130, 60, 'stage1'],
  [110, 80, 'stage1'],
  [125, 80, 'stage1'],
  [139, 89, 'stage1'],
  [140, 70, 'stage2'],
  [118, 90, 'stage2'],
  [179, 119, 'stage2'],
  [180, 70, 'crisis'],
  [150, 120, 'crisis'],
])('%i/%i is %s', (systolic, diastolic, category) => {
  expect(pressureCategory({ systolic, diastolic })).toBe(category);
});

test('a systolic value under 90 is low, and its category stays normal', () => {
  const low = { systolic: 89, diastolic: 55 };
  expect([isLowPressure(low), pressureCategory(low)]).toEqual([true, 'normal']);
  expect(isLowPressure({ ...low, systolic: 90 })).toBe(false);
});

test.each([
  [120, null, null],
  [120, 39, 'lowPulse'],
  [120, 40, null],
  [120, 130, null],
  [120, 131, 'highPulse'],
  [185, 140, 'pressure'],
])('%i/75 with pulse %s is critical for: %s', (systolic, pulse, reason) => {
  expect(criticalReason({ systolic, diastolic: 75, pulse })).toBe(reason);
});

test.each(['systolic', 'diastolic'])('a %s value is complete at its last digit alone', (name) => {
  for (
    let value = PRESSURE_LIMITS[name].min;
    value <= MEASURED_PRESSURE_LIMITS[name].max;
    value++
  ) {
    const withoutLastDigit = Math.floor(value / 10);
    expect([withoutLastDigit, value].filter((typed) => isCompleteNumber(name, typed))).toEqual([
      value,
    ]);
  }
});

test('a reading without a pulse does not lower the mean pulse', () => {
  const summary = summarisePressure([
    { systolic: 134, diastolic: 80, pulse: 70 },
    { systolic: 135, diastolic: 82, pulse: null },
  ]);
  expect(meanPressure(summary)).toEqual({ count: 2, systolic: 135, diastolic: 81, pulse: 70 });
  expect(meanPressure(summarisePressure([]))).toBeNull();
});

test.each([
  [134, 84, 12, 3, 'under'],
  [135, 70, 12, 3, 'reached'],
  [120, 85, 12, 3, 'reached'],
  [150, 95, 11, 6, null],
  [150, 95, 20, 2, null],
])(
  'a mean of %i/%i from %i readings on %i days: %s',
  (systolic, diastolic, count, days, verdict) => {
    expect(compareWithHomeLimit({ systolic, diastolic, count, pulse: null }, days)).toBe(verdict);
  },
);

test('the spans of a chart hold each date once, and fit the chart', () => {
  const range = fc
    .tuple(fc.nat(1500), fc.oneof(fc.nat(500), fc.nat(8000)))
    .map(([start, days]) => ({
      from: addDays('2000-01-01', start),
      to: addDays('2000-01-01', start + days),
    }));
  fc.assert(
    fc.property(range, (range) => {
      const { spans } = chartSpans(range);
      expect(spans.flatMap(datesIn).join()).toBe(datesIn(range).join());
      // A range can begin and end in the middle of a unit.
      expect(spans.length).toBeLessThanOrEqual(MOST_CHART_COLUMNS + 1);
    }),
    { seed: 1, numRuns: 50 },
  );
});
