import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sleepFault } from '../sleep/sleepSession';
import { HOUR_MS } from '../time/calendar';
import { nightsOf } from './nights';

const hours = (start, end) => ({ start: start * HOUR_MS, end: end * HOUR_MS });
const part = (writer, stage, start, end) => ({ writer, stage, ...hours(start, end) });
const NO_STAGES = { deepMin: null, lightMin: null, remMin: null, awakeMin: null };

test('stages win over the plain sleep that they overlap', () => {
  const parts = [part('a', 'asleep', 0, 8), part('a', 'deep', 1, 2), part('a', 'awake', 4, 4.5)];
  expect(nightsOf(parts)).toEqual([
    { ...hours(0, 8), deepMin: 60, lightMin: 390, awakeMin: 30, remMin: null },
  ]);
});

test('time in bed gives the bounds, and is time awake where no sleep covers it', () => {
  expect(nightsOf([part('a', 'inBed', 0, 8), part('a', 'asleep', 1, 7.5)])).toEqual([
    { ...hours(0, 8), ...NO_STAGES, awakeMin: 90 },
  ]);
});

test('time in bed alone is a night without stages, and lying awake alone is none', () => {
  expect(nightsOf([part('phone', 'inBed', 0, 8)])).toEqual([{ ...hours(0, 8), ...NO_STAGES }]);
  expect(nightsOf([part('watch', 'awake', 0, 1)])).toEqual([]);
});

test('a watch’s stages win, unless its battery died early', () => {
  const mat = part('mat', 'asleep', 0, 8);
  expect(nightsOf([mat, part('watch', 'light', 1, 7)])).toMatchObject([hours(1, 7)]);
  expect(nightsOf([mat, part('watch', 'light', 1, 2)])).toMatchObject([hours(0, 8)]);
});

test('a gap of more than an hour starts another session, also from another writer', () => {
  const parts = [part('a', 'light', 0, 3), part('a', 'light', 4, 7), part('b', 'asleep', 14, 15)];
  expect(nightsOf(parts)).toMatchObject([{ ...hours(0, 7), awakeMin: 60 }, hours(14, 15)]);
});

test('time in bed that never ended does not cost the night', () => {
  const parts = [part('a', 'inBed', 0, 20), part('a', 'asleep', 1, 8)];
  expect(nightsOf(parts)).toMatchObject([hours(1, 8)]);
});

test('however intervals overlap, the stages fit the night', () => {
  const interval = fc
    .record({
      writer: fc.constantFrom('a', 'b'),
      stage: fc.constantFrom('deep', 'rem', 'light', 'awake', 'asleep', 'inBed'),
      start: fc.nat(8 * HOUR_MS),
      length: fc.nat(4 * HOUR_MS),
    })
    .map(({ length, ...rest }) => ({ ...rest, end: rest.start + length }));
  fc.assert(
    fc.property(fc.array(interval), (intervals) => {
      for (const night of nightsOf(intervals)) {
        expect(sleepFault(night)).toBeNull();
        expect(Math.min(night.awakeMin, night.lightMin - night.remMin)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
