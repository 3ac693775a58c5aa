import {
  bmi,
  bmiCategory,
  KG_PER_LB,
  lowestKgWithBmi,
  massToKg,
  normVerdict,
  personAt,
} from '@abt/core';
import { expect, test } from 'vitest';

const MAN = { sex: 'male', age: 30, weightKg: 80 };
const WOMAN = { sex: 'female', age: 30, weightKg: 60 };
const states = (measure, values, person, units = 'metric') =>
  values.map((value) => normVerdict(measure, value, person, units).state);
const AROUND_THE_EDGES = ['below', 'normal', 'normal', 'above'];

test('BMI agrees with whole-number arithmetic for every weight and height', () => {
  const wrong = [];
  for (let heightCm = 100; heightCm <= 250; heightCm++) {
    for (let tenthsKg = 200; tenthsKg <= 3000; tenthsKg++) {
      const tenths = Math.floor((2 * tenthsKg * 10_000 + heightCm ** 2) / (2 * heightCm ** 2));
      if (bmi({ weightKg: tenthsKg / 10, heightCm }) !== tenths / 10)
        wrong.push([heightCm, tenthsKg]);
    }
  }
  expect(wrong).toEqual([]);
  expect(bmi({ weightKg: 64, heightCm: 160 })).toBe(25);
});

test.each([
  ['an adult', MAN, [18.4, 18.5, 24.9, 25, 29.9, 30]],
  ['a boy of 13', { sex: 'male', age: 13 }, [15.8, 15.9, 21.8, 21.9, 26.8, 26.9]],
  ['a boy of 14', { sex: 'male', age: 14 }, [16.3, 16.4, 22.5, 22.6, 27.6, 27.7]],
  ['a girl of 15 and a quarter', { sex: 'female', age: 15.25 }, [17.5, 17.6, 24, 24.1, 29.1, 29.2]],
])('the BMI categories of %s change at their cut-offs', (_, person, values) => {
  expect(values.map((value) => bmiCategory(value, person)).join(' ')).toBe(
    'underweight normal normal overweight overweight obese',
  );
});

test.each(['metric', 'imperial'])(
  'the weight named for a BMI is the first that has it, in %s',
  (units) => {
    for (let heightCm = 140; heightCm <= 210; heightCm++) {
      const weightKg = lowestKgWithBmi(18.5, { heightCm, units });
      expect(bmi({ weightKg, heightCm })).toBe(18.5);
      expect(bmi({ weightKg: weightKg - massToKg(units, 0.1), heightCm })).toBe(18.4);
    }
  },
);

test.each([
  ['fatPct', { ...MAN, age: 39.99 }, [7.9, 8, 19.9, 20]],
  ['fatPct', { ...MAN, age: 40 }, [10.9, 11, 21.9, 22]],
  ['fatPct', WOMAN, [20.94, 20.95, 32.94, 32.95]],
  ['fatPct', { ...WOMAN, age: 60 }, [23.9, 24, 35.9, 36]],
  ['fatPct', { ...MAN, age: 13.9 }, [11.5, 11.6, 22, 22.1]],
  ['fatPct', { ...WOMAN, age: 17.99 }, [15.1, 15.2, 30.1, 30.2]],
  ['musclePct', MAN, [33.2, 33.3, 54, 60]],
  ['musclePct', { ...WOMAN, age: 59 }, [24, 24.1, 36, 36.1]],
  ['waterPct', MAN, [49.9, 50, 65, 65.1]],
  ['waterPct', WOMAN, [44.9, 45, 60, 60.1]],
  ['boneKg', { ...MAN, weightKg: 95 }, [2.7, 2.8, 3.8, 3.9]],
  ['boneKg', { ...MAN, weightKg: 95.1 }, [3, 3.1, 4.2, 4.3]],
  ['boneKg', { ...WOMAN, weightKg: 49.9 }, [1.6, 1.7, 2.2, 2.3]],
])('%s of %j has the edges %j', (measure, person, values) => {
  expect(states(measure, values, person)).toEqual(AROUND_THE_EDGES);
});

test('bone mass in pounds is judged by the pounds that are shown', () => {
  const values = [6.1, 6.2, 8.3, 8.4].map((pounds) => pounds * KG_PER_LB);
  expect(states('boneKg', values, MAN, 'imperial')).toEqual(AROUND_THE_EDGES);
});

test('total muscle, and a teenager’s muscle, water and bone, get no verdict', () => {
  expect(normVerdict('musclePct', 60.1, MAN, 'metric')).toEqual({
    state: null,
    reason: 'totalMuscle',
  });
  for (const measure of ['musclePct', 'waterPct', 'boneKg']) {
    expect(normVerdict(measure, 2, { ...MAN, age: 17 }, 'metric').reason).toBe('underAge');
  }
});

test('the age is that of the day and place of the measurement', () => {
  const profile = { sex: 'male', birthDate: '1987-03-10' };
  const takenAt = Date.parse('2027-03-09T23:30Z');
  expect(personAt({ takenAt, offsetMin: 60 }, profile).age).toBe(40);
  expect(personAt({ takenAt, offsetMin: 0 }, profile).age).toBeLessThan(40);
});
