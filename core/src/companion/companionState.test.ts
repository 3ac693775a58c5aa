import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS } from '../time';
import { companionState } from './companionState';

const today = '2027-03-10';
const now = Date.parse(`${today}T12:00Z`);
const ADULT = { birthDate: '1990-04-01', heightCm: 200, stepGoal: 8000 };
const TEENAGER = { profile: { ...ADULT, birthDate: '2012-01-01' } };

const taken = (daysAgo) => ({ takenAt: now - daysAgo * DAY_MS, offsetMin: 0 });
const walked = (...counts) => ({
  stepDays: counts.map((steps, daysAgo) => ({ date: addDays(today, -daysAgo), steps })),
});
const slept = (hours, daysAgo = 0) => ({
  sleep: { date: addDays(today, -daysAgo), asleepMin: hours * 60 },
});
const weighed = (bmi, daysAgo = 0) => ({ weight: { ...taken(daysAgo), weightKg: 4 * bmi } });
const measured = (systolic, daysAgo = 0) => ({
  pressure: { ...taken(daysAgo), systolic, diastolic: 60, pulse: 70 },
});
const checked = (count, due) => ({
  habits: { checked: count, due, checkedToday: [], openToday: 0 },
});
const stateOf = (...inputs) =>
  companionState(
    Object.assign(
      { now, today, profile: ADULT, sleep: null, weight: null, pressure: null },
      walked(),
      checked(0, 0),
      ...inputs,
    ),
  );

test.each([
  ['nothing', [], null, 'waiting'],
  ['steps beyond the goal', [walked(20000)], 100, 'thriving'],
  ['a morning after a good week', [walked(200, 7000, 5000)], 75, 'thriving'],
  ['a mean of 74.5', [walked(5960)], 75, 'thriving'],
  ['five hours of sleep', [slept(5, 1)], 50, 'ok'],
  ['ten hours of sleep', [slept(10)], 75, 'thriving'],
  ['a teenager’s seven hours', [TEENAGER, slept(7), weighed(35)], 75, 'thriving'],
  ['BMI 31.9', [weighed(31.9, 90)], 30, 'tired'],
  ['BMI 14', [weighed(14)], 0, 'unwell'],
  ['stage 2 and 3 of 4 habits', [measured(150, 30), checked(3, 4)], 50, 'ok'],
  ['a low reading', [measured(85)], null, 'waiting'],
  ['inputs that are too old', [slept(8, 2), weighed(22, 91), measured(110, 31)], null, 'waiting'],
  [
    'a critical reading 24 h ago',
    [walked(9000), slept(8), weighed(22), measured(185, 1)],
    75,
    'concerned',
  ],
  ['an older critical reading', [walked(9000), measured(185, 1.01)], 50, 'ok'],
])('%s', (_, inputs, score, mood) => {
  expect(stateOf(...inputs)).toMatchObject({ score, mood });
});

test('the next step is for the weakest area', () => {
  expect(stateOf(walked(7000), slept(8)).nextStep).toEqual({ kind: 'walkToGoal', minutes: 10 });
  expect(stateOf(walked(7000), slept(5)).nextStep).toEqual({ kind: 'earlierNight' });
  expect(stateOf(walked(9000), slept(8)).nextStep).toEqual({ kind: 'keepGoing' });
});

test('a critical reading that is still the latest comes before any other step', () => {
  expect(stateOf(walked(0), measured(185, 1)).nextStep).toEqual({ kind: 'measureAgain' });
  expect(stateOf(walked(0), measured(185, 2)).nextStep).toEqual({ kind: 'newReading' });
  expect(stateOf(walked(0), measured(185, 31)).nextStep).toEqual({ kind: 'shortWalk' });
});

test('improving an input that already counts never lowers the score', () => {
  const scoreAt = ([steps, earlierSteps, sleep, bmi, pressure, habits], side) =>
    stateOf(
      walked(120 * steps, 120 * earlierSteps),
      slept(8 + side * 0.06 * (100 - sleep)),
      weighed(22 + side * 0.12 * (100 - bmi)),
      measured(195 - pressure),
      checked(habits, 100),
    ).score;
  const levels = fc.array(fc.nat(100), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(
      levels,
      fc.nat(5),
      fc.nat(100),
      fc.constantFrom(-1, 1),
      (before, index, gain, side) => {
        const after = before.with(index, Math.min(100, before[index] + gain));
        expect(scoreAt(after, side)).toBeGreaterThanOrEqual(scoreAt(before, side));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
