import { DAY_MS, dateOfDayNumber, MINUTE_MS, SOURCES } from '@abt/core';
import fc from 'fast-check';
import { reported, reportedSteps } from '../support/entries';

const int = (min, max) => fc.integer({ min, max });
const real = (min, max) => fc.double({ min, max, noNaN: true });
const offsetMin = fc.constantFrom(-720, -210, 0, 60, 345, 840);
const note = fc.option(
  fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.string({ unit: fc.constantFrom(...'=+-@\'",; \t\n1/a'), minLength: 1 }),
  ),
);
const reading = { takenAt: int(0, DAY_MS / 4), offsetMin, note };

/** Each record has a day of its own, so that none hides another. */
const onePerDay = (fields, build) =>
  fc
    .array(fc.tuple(fc.constantFrom(...SOURCES), fc.record(fields)), { maxLength: 6 })
    .map((list) => list.map(([source, values], index) => build(source, values, 20_000 + index)));

const buildReading = (source, values, day) =>
  reported(source, { ...values, takenAt: day * DAY_MS + values.takenAt });

/** Drafts of every kind of measurement, from every source and up to the limits. */
export const anyMeasurements = fc.record({
  activityDay: onePerDay(
    {
      steps: int(1, 100_000),
      hourlySteps: fc.option(fc.array(int(0, 4000), { minLength: 24, maxLength: 24 })),
    },
    (source, { steps, hourlySteps }, day) =>
      reportedSteps(source, dateOfDayNumber(day), steps, {
        hourlySteps,
        deviceId: source === 'device' ? '0123e4' : null,
      }),
  ),
  sleepSession: onePerDay(
    {
      start: int(0, 60 * MINUTE_MS),
      end: int(400 * MINUTE_MS, 900 * MINUTE_MS),
      startOffsetMin: offsetMin,
      endOffsetMin: offsetMin,
      ...Object.fromEntries(
        ['deepMin', 'lightMin', 'awakeMin', 'remMin'].map((stage) => [
          stage,
          fc.option(int(0, 100)),
        ]),
      ),
    },
    (source, values, day) =>
      reported(source, {
        ...values,
        start: day * DAY_MS + values.start,
        end: day * DAY_MS + values.end,
      }),
  ),
  bodyMeasurement: onePerDay(
    {
      ...reading,
      weightKg: real(20, 300),
      fatPct: fc.option(real(1, 80)),
      musclePct: fc.option(real(1, 95)),
      waterPct: fc.option(real(1, 80)),
      boneKg: fc.option(real(0.5, 8)),
    },
    buildReading,
  ),
  pressureReading: onePerDay(
    {
      ...reading,
      systolic: int(140, 320),
      diastolic: int(20, 139),
      pulse: fc.option(int(20, 300)),
      irregularPulse: fc.boolean(),
    },
    buildReading,
  ),
  heartRateDay: onePerDay(
    { minBpm: int(30, 60), meanBpm: real(60, 90), maxBpm: int(90, 220) },
    (source, values, day) => reported(source, { ...values, date: dateOfDayNumber(day) }),
  ),
});
