import { HOUR_MS } from '@abt/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStorePhone, PLATFORMS } from './storePhone';

const VALUES = { steps: 500, sleep: 0, weight: 80, bodyFat: 20, pressure: 120 };

const event = fc.record({
  type: fc.constantFrom(...Object.keys(VALUES)),
  writer: fc.constantFrom('phone', 'watch'),
  stage: fc.constantFrom('asleep', 'deep', 'awake'),
  hoursAgo: fc.integer({ min: 4, max: 70 }),
  deletes: fc.option(fc.nat(), { freq: 2 }),
  thenOpens: fc.boolean(),
});

async function diaryAfter(platform, events, { followsAlong }) {
  const phone = await createStorePhone(platform);
  const { store, clock } = phone;
  if (followsAlong) await phone.connect();
  for (const [n, { type, writer, stage, hoursAgo, deletes, thenOpens }] of events.entries()) {
    const known = store.records(type);
    if (deletes !== null && known.length > 0) {
      store.remove(type, [known[deletes % known.length].id]);
    } else {
      const start = clock.now() - hoursAgo * HOUR_MS + n * 1000;
      const span = { start, end: type === 'sleep' ? start + 3 * HOUR_MS : start };
      const stages = [{ ...span, stage }];
      store.write({ ...span, type, writer, value: VALUES[type] + n, diastolic: 80, stages });
    }
    if (followsAlong && thenOpens) await phone.reopen();
  }
  await phone.connect();

  return {
    steps: await phone.steps(),
    nights: (await phone.nights()).map(({ sessions, ...night }) => night),
    weights: (await phone.weights()).map(({ id, weightKg, fatPct }) => [id, weightKg, fatPct]),
    readings: (await phone.readings()).map(({ id, systolic }) => [id, systolic]),
    skippedFat: (await phone.status()).skippedFat,
  };
}

test.each(PLATFORMS)(
  'following %s change by change ends where one import does',
  async (platform) => {
    await fc.assert(
      fc.asyncProperty(fc.array(event, { minLength: 20, maxLength: 40 }), async (events) => {
        expect(await diaryAfter(platform, events, { followsAlong: true })).toEqual(
          await diaryAfter(platform, events, { followsAlong: false }),
        );
      }),
      { seed: 1, numRuns: 4 },
    );
  },
);
