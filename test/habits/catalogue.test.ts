import { CATALOGUE_HABITS, datesIn, HABIT_CATEGORIES, lastDays, tipOfDay, TIPS } from '@abt/core';
import { expect, test } from 'vitest';
import { createTestPhone } from '../support/testPhone';

const ARTICLES = [...CATALOGUE_HABITS, ...TIPS];

const perCategory = (articles) =>
  HABIT_CATEGORIES.map((name) => articles.filter(({ category }) => category === name).length);

test('habits and tips are spread evenly, most habits are short, and each metric has one', () => {
  expect(perCategory(CATALOGUE_HABITS)).toEqual([12, 12, 12]);
  expect(perCategory(TIPS)).toEqual([8, 8, 8]);
  expect(CATALOGUE_HABITS.filter(({ minutes }) => minutes <= 5).length).toBeGreaterThan(24);
  expect(new Set(CATALOGUE_HABITS.flatMap(({ metric }) => metric ?? []))).toEqual(
    new Set(['steps', 'sleep', 'weighIn', 'bpReading']),
  );
});

test('no id and no text occurs twice, in either language', () => {
  const all = ARTICLES.flatMap(({ id, texts }) => [
    id,
    ...Object.values(texts).flatMap(Object.values),
  ]);
  expect(new Set(all).size).toBe(7 * ARTICLES.length);
});

test('every info code has a record in both languages, and an unknown one has none', async () => {
  const { learnMore } = (await createTestPhone()).engine.habits;
  for (const infoCode of ARTICLES.flatMap((article) => article.infoCode ?? [])) {
    expect(learnMore.find(infoCode, 'en')?.url).toMatch(/^https:\/\//);
    expect(learnMore.find(infoCode, 'de')).toMatchObject({ infoCode });
  }
  expect(learnMore.find('unknown', 'en')).toBeUndefined();
});

test('an adult sees every tip in 24 days, and a teenager none about weight', () => {
  const seenAt = (age) => datesIn(lastDays(24, '2027-03-10')).map((date) => tipOfDay(date, age));

  expect(new Set(seenAt(18))).toEqual(new Set(TIPS));
  expect(new Set(seenAt(17.9))).toEqual(new Set(TIPS.filter((tip) => tip.infoCode !== 'weight')));
});

test('a teenager aims at eight hours of sleep and cannot adopt daily weighing', async () => {
  const { habits } = (await createTestPhone({ profile: { birthDate: '2012-01-01' } })).engine;
  await habits.adopt('sleep-7h');

  await expect(habits.adopt('weigh-in')).rejects.toThrow('habitNotOffered');
  expect(await habits.list()).toMatchObject([{ title: { en: 'Sleep 8 hours' } }]);
});
