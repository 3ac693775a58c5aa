import { ALL_TIME, findHigherCount } from '@abt/core';
import { expect, test } from 'vitest';
import { FIRST_PAGE, reportedSteps, weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const date = '2027-03-10';

async function stepCounter() {
  const phone = await createTestPhone();
  const { engine, clock } = phone;
  const day = async () => (await engine.activity.daysWithin(ALL_TIME))[0];
  async function report(source, steps, deviceId = null) {
    clock.advance(1000);
    if (source === 'manual') await engine.activity.setSteps({ date, steps });
    else
      await engine.ingest({
        activityDay: [reportedSteps(source, date, steps, { countedAt: clock.now(), deviceId })],
      });
    return (await day())?.steps;
  }
  return { ...phone, day, report };
}

test('sources are ranked and never added, and an automatic 0 is missing', async () => {
  const { report, day } = await stepCounter();
  expect(await report('device', 0)).toBeUndefined();
  expect(await report('file', 9000)).toBe(9000);
  expect(await report('healthStore', 7000)).toBe(7000);
  expect(await report('device', 3000, 'ring')).toBe(3000);
  expect(await report('device', 2000, 'watch')).toBe(3000);
  expect((await day()).higher).toMatchObject({ source: 'file', steps: 9000 });
});

test('a typed total stands until a tracker has a new count or the health store a higher one', async () => {
  const { report } = await stepCounter();
  await report('device', 2000);
  await report('healthStore', 9000);
  expect(await report('manual', 6000)).toBe(6000);
  expect(await report('device', 2000)).toBe(6000);
  expect(await report('healthStore', 5000)).toBe(6000);
  expect(await report('healthStore', 6500)).toBe(6500);
  expect(await report('device', 2100)).toBe(2100);
});

/** The tracker has 3,000 steps on 9 and 10 March; the health store has `storeSteps` on 9 March. */
async function createTwoDayDiary(storeSteps) {
  const { engine } = await createTestPhone();
  await engine.ingest({
    activityDay: [
      reportedSteps('healthStore', '2027-03-09', storeSteps),
      reportedSteps('device', '2027-03-09', 3000),
      reportedSteps('device', '2027-03-10', 3000),
    ],
  });
  return engine.activity;
}

test('an earlier day’s count is offered when it is 1,000 steps higher', async () => {
  const activity = await createTwoDayDiary(4000);
  const higher = findHigherCount(await activity.daysWithin(ALL_TIME));
  expect(higher).toMatchObject({ date: '2027-03-09', steps: 4000 });
});

test('a slightly higher count is offered only on the last day of the range', async () => {
  const activity = await createTwoDayDiary(3999);
  const days = await activity.daysWithin(ALL_TIME);
  expect(findHigherCount(days)).toBeNull();
  expect(findHigherCount(days.slice(0, 1))).toMatchObject({ steps: 3999 });
});

test('no count is offered for an earlier day with a typed total', async () => {
  const activity = await createTwoDayDiary(9000);
  await activity.setSteps({ date: '2027-03-09', steps: 5000 });
  expect(findHigherCount(await activity.daysWithin(ALL_TIME))).toBeNull();
});

test('kcal use the last weight by that date, or else an estimate', async () => {
  const { engine, moment } = await createTestPhone();
  for (const day of ['05', '06', '09'])
    await engine.activity.setSteps({ date: `2027-03-${day}`, steps: 10_000 });
  const energy = async (range = ALL_TIME) =>
    (await engine.activity.daysWithin(range)).map(
      ({ kcal, isKcalEstimated }) => `${isKcalEstimated ? '~' : ''}${Math.round(kcal)}`,
    );
  expect(await energy()).toEqual(['~471', '~471', '~471']);

  await engine.body.add(weight(moment('2027-03-06T23:30'), 100));
  await engine.body.add(weight(moment('2027-03-07T00:30'), 90));

  expect(await energy()).toEqual(['~672', '672', '605']);
  expect(await energy({ from: '2027-03-09', to: date })).toEqual(['605']);
});

test('a typed total can move to another date, but not into the future', async () => {
  const { engine, report } = await stepCounter();
  await report('manual', 4000);
  const moveTo = (to) => engine.activity.setSteps({ date: to, steps: 4000, movedFrom: date });

  await expect(moveTo('2027-03-11')).rejects.toThrow('inFuture');
  await moveTo('2027-03-09');

  expect(await engine.activity.entries(FIRST_PAGE)).toMatchObject([{ id: '2027-03-09' }]);
});
