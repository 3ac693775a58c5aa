import {
  datesIn,
  lastDays,
  REVIEW_TOPICS,
  topicComparisons,
  weekComparisons,
  withTrend,
} from '@abt/core';
import { randomLcg, randomNormal } from 'd3-random';
import { expect, test } from 'vitest';

const WEEK = lastDays(7, '2027-03-07');
const DATES = datesIn(lastDays(35, WEEK.to));
const PEOPLE = 300;

/**
 * `carryOver` is a day's correlation with the day before. Real changes are in units of the daily
 * scatter: `shift` for the last week, `drift` for every week.
 */
function simulatedDays(random, life) {
  const { carryOver = 0, recorded = 1, weekend = 0, shift = 0, drift = 0 } = life;
  const { diaryDays = DATES.length, weighsEvery = 1, scatterKg = 0.5 } = life;
  const normal = randomNormal.source(random)();
  function deviations() {
    let noise = normal();
    return DATES.map((date, day) => {
      noise = carryOver * noise + Math.sqrt(1 - carryOver ** 2) * normal();
      const change = (date >= WEEK.from ? shift : 0) + (drift * day) / 7;
      return { date, z: noise + (day % 7 >= 5 ? weekend : 0) + change };
    })
      .slice(-diaryDays)
      .filter(() => random() < recorded);
  }
  const series = (valueOf, days = deviations()) =>
    days.map(({ date, z }) => ({ date, value: valueOf(z) }));
  const pressure = deviations();
  return {
    steps: series((z) => 7000 * Math.exp(0.4 * z)),
    asleepMin: series((z) => 420 + 55 * z),
    weightKg: withTrend(
      series((z) => 80 + scatterKg * z).filter((_, day) => day % weighsEvery === 0),
    ),
    systolic: series((z) => 128 + 8 * z, pressure),
    diastolic: series((z) => 82 + 4 * z + 3 * normal(), pressure),
    habitsDonePct: series((z) => 50 * [-1, 0].filter((effort) => z > effort).length),
  };
}

/** For each topic, the share of the compared people whose change was one of `changes`. */
function sharesCalled(changes, life) {
  const random = randomLcg(7);
  const reviews = Array.from({ length: PEOPLE }, () =>
    topicComparisons(weekComparisons(simulatedDays(random, life), WEEK)),
  );
  return REVIEW_TOPICS.map((topic) => {
    const called = reviews.flatMap((review) => review[topic].change ?? []);
    return [topic, called.filter((change) => changes.includes(change)).length / called.length];
  });
}

test.each([
  ['independent days', {}],
  ['days that resemble the day before', { carryOver: 0.5 }],
  ['different weekends', { carryOver: 0.3, weekend: 1.5 }],
  ['half of the days missing', { carryOver: 0.3, recorded: 0.5 }],
  ['one uneven weight a week', { carryOver: 0.3, weighsEvery: 7, scatterKg: 0.8 }],
  ['a diary of two weeks', { carryOver: 0.5, diaryDays: 14, scatterKg: 0.7 }],
])('with %s and no real change, a measure is called changed at most one time in ten', (_, life) => {
  for (const [topic, share] of sharesCalled(['lower', 'higher'], life)) {
    expect(share, topic).toBeLessThanOrEqual(0.1);
  }
});

test.each([
  ['higher', { shift: 2 }, ['steps', 'sleep', 'pressure']],
  ['lower', { shift: -2 }, ['steps', 'sleep', 'pressure', 'habits']],
  ['lower', { drift: -0.7 }, ['weight']],
])('a real change is mostly called %s: %j in %j', (change, life, topics) => {
  const shares = Object.fromEntries(sharesCalled([change], life));
  for (const topic of topics) expect(shares[topic], topic).toBeGreaterThan(0.8);
});
