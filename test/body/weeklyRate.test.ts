import { addDays, weeklyRate } from '@abt/core';
import { cross, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { expect, test } from 'vitest';

const DATES = range(29).map((dayIndex) => addDays('2027-02-08', dayIndex));
const DIARY_COUNT = 1000;
const WEEKDAYS_BY_FREQUENCY = { 1: [0], 2: [0, 3], 3: [0, 2, 4], 7: range(7) };

/** `autocorrelation` is that of the noise on consecutive days. */
function simulateDiary(normal, { weighingsPerWeek, spanDays, sdKg, autocorrelation, kgPerWeek }) {
  let noise = normal();
  return DATES.slice(0, spanDays + 1)
    .map((date, dayIndex) => {
      noise = autocorrelation * noise + Math.sqrt(1 - autocorrelation ** 2) * normal();
      return { date, value: 70 + (kgPerWeek * dayIndex) / 7 + sdKg * noise };
    })
    .filter((_, dayIndex) => WEEKDAYS_BY_FREQUENCY[weighingsPerWeek].includes(dayIndex % 7));
}

function measureDirectionShare(directions, scenario) {
  const normal = randomNormal.source(randomLcg(7))();
  const rates = range(DIARY_COUNT).map(() =>
    weeklyRate(simulateDiary(normal, scenario), DATES[scenario.spanDays]),
  );
  return rates.filter(({ direction }) => directions.includes(direction)).length / DIARY_COUNT;
}

test.each(cross([1, 2, 3, 7], [14, 28]))(
  'a constant weight, taken %i times a week for %i days, shows a direction in under a tenth of diaries',
  (weighingsPerWeek, spanDays) => {
    for (const [sdKg, autocorrelation] of cross([0.3, 0.6, 1], [0, 0.5])) {
      const scenario = { weighingsPerWeek, spanDays, sdKg, autocorrelation, kgPerWeek: 0 };
      const share = measureDirectionShare(['up', 'down'], scenario);
      expect(share, JSON.stringify(scenario)).toBeLessThan(0.1);
    }
  },
);

test.each([
  { sdKg: 0.3, minimumShare: 0.99 },
  { sdKg: 0.6, minimumShare: 0.95 },
  { sdKg: 1, minimumShare: 0.7 },
])(
  'four weeks of daily weights with an SD of $sdKg kg show a loss of 0.5 kg a week',
  ({ sdKg, minimumShare }) => {
    const scenario = {
      weighingsPerWeek: 7,
      spanDays: 28,
      sdKg,
      autocorrelation: 0,
      kgPerWeek: -0.5,
    };
    expect(measureDirectionShare(['down'], scenario)).toBeGreaterThan(minimumShare);
  },
);
