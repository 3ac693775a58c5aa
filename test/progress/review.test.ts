import { datesIn, lastDays } from '@abt/core';
import { expect, test } from 'vitest';
import { pressure, reported, reportedSteps, sleep, weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const WEEK = { from: '2027-03-01', to: '2027-03-07' };

/** Five weeks up to last Sunday. Each measure is a pair: the four weeks before, and the week. */
async function afterFiveWeeks({ steps, wakeTime, weightKg, systolic }, profile = {}) {
  const phone = await createTestPhone({ profile });
  const daily = (pair, draft) =>
    pair &&
    datesIn(lastDays(35, WEEK.to)).map((date) => draft(date, pair[date < WEEK.from ? 0 : 1]));
  const morning = (date) => phone.moment(`${date}T08:00`);
  await phone.engine.ingest({
    activityDay: daily(steps, (date, count) => reportedSteps('device', date, count)),
    sleepSession: daily(wakeTime, (date, time) => reported('device', sleep(date, '23:00', time))),
    bodyMeasurement: daily(weightKg, (date, kg) => reported('device', weight(morning(date), kg))),
    pressureReading: daily(systolic, (date, top) =>
      reported('file', pressure(morning(date), top, 70)),
    ),
  });
  return { ...phone, progress: phone.engine.progress, habits: phone.engine.habits };
}

test('a week is set against the four before it, and earlier weeks can be read', async () => {
  const { progress, habits } = await afterFiveWeeks({
    steps: [6000, 9000],
    wakeTime: ['06:30', '06:40'],
    weightKg: [80, 82],
    systolic: [138, 128],
  });
  await habits.adopt('take-stairs', { from: '2027-02-01' });
  await habits.check('take-stairs', datesIn({ from: '2027-02-01', to: '2027-02-28' }));

  expect(await progress.review()).toMatchObject({
    week: WEEK,
    firstDate: '2027-02-01',
    highlight: { kind: 'improved', topic: 'steps' },
    comparisons: {
      steps: { value: 9000, usual: 6000, change: 'higher', weeks: [6000, 6000, 6000, 6000, 9000] },
      asleepMin: { value: 460, usual: 450, change: 'steady' },
      weightKg: { usual: 80, change: 'higher' },
      systolic: { value: 128, usual: 138, change: 'lower' },
      habitsDonePct: { value: 0, usual: 100, change: 'lower' },
    },
  });
  expect(await progress.review(4)).toMatchObject({
    week: { from: '2027-02-01' },
    firstDate: '2027-02-01',
    step: null,
    comparisons: {
      steps: { value: 6000, usual: null, change: null, missing: { inWeek: 0, before: 7 } },
    },
  });
});

test('Today offers a week with entries once, from the Monday after it', async () => {
  const { engine, moment, setTime } = await createTestPhone({ now: '2027-03-07T23:59' });
  const { progress } = engine;
  await engine.heart.add(pressure(moment('2027-03-03T08:00'), 120, 80));
  expect(await progress.offeredWeek()).toBeNull();

  setTime('2027-03-08T00:00');
  expect(await progress.offeredWeek()).toEqual(WEEK);
  expect(await progress.review()).toMatchObject({
    highlight: { kind: 'diaryDays', count: 1 },
    comparisons: {
      systolic: { value: 120, change: null, missing: { inWeek: 2 } },
      steps: { value: null },
    },
  });
  await progress.closeOffer();
  await engine.activity.setSteps({ date: '2027-03-08', steps: 4000 });
  expect(await progress.offeredWeek()).toBeNull();

  setTime('2027-03-15T08:00');
  expect(await progress.offeredWeek()).toMatchObject({ from: '2027-03-08' });
});

test.each([
  [9000, 8500],
  [7400, 7500],
  [3000, 7000],
])('%i steps a day move a goal of 8,000 to %i, once', async (steps, stepGoal) => {
  const { engine, progress, setTime } = await afterFiveWeeks({ steps: [steps, steps] });
  const { step } = await progress.review();
  await Promise.all([progress.accept(step), progress.accept(step)]);

  expect(await engine.profile.get()).toMatchObject({ stepGoal });
  expect(await progress.review()).toMatchObject({ step, isStepAccepted: true });
  setTime('2027-03-15T08:00');
  expect(await progress.review(1)).toMatchObject({ step, isStepAccepted: true });
});

test('a habit that was out of reach is eased before anything is raised', async () => {
  const { progress, habits } = await afterFiveWeeks({
    steps: [9000, 9000],
    wakeTime: ['05:00', '05:00'],
  });
  await habits.adopt('sleep-7h', { from: '2027-02-01' });
  await progress.accept((await progress.review()).step);
  expect(await habits.list()).toMatchObject([{ habitId: 'sleep-7h', target: 390 }]);
});

test('with no target to move, the step is a new habit', async () => {
  const { progress, habits } = await afterFiveWeeks({ steps: [8100, 8100] });
  const { step } = await progress.review();
  await progress.accept(step);
  expect(await habits.list()).toMatchObject([{ habitId: step.habitId, status: 'active' }]);
});

test('of many habits, a neglected one is paused, but never one’s own or a measurement', async () => {
  const { progress, habits } = await afterFiveWeeks({ steps: [8100, 8100] });
  const from = '2027-02-01';
  await habits.createOwn({ ownTitle: 'Tablets', ownCategory: 'wellbeing', from });
  for (const id of ['measure-pressure', 'screens-off']) await habits.adopt(id, { from });
  await progress.accept((await progress.review()).step);
  expect((await habits.list()).filter(({ status }) => status === 'paused')).toMatchObject([
    { habitId: 'screens-off' },
  ]);
});

test('a target that was reached on half of the recorded days is not eased', async () => {
  const { engine } = await createTestPhone();
  for (const [index, steps] of [8000, 8000, 3000, 3000].entries()) {
    await engine.activity.setSteps({ date: `2027-03-0${index + 1}`, steps });
  }
  expect((await engine.progress.review()).step.kind).toBe('adoptHabit');
});

test('a very high reading is not lost in a steady week, and no target is raised over it', async () => {
  const { engine, moment, progress } = await afterFiveWeeks({
    steps: [9000, 9000],
    systolic: [125, 125],
  });
  expect(await progress.review()).toMatchObject({ callsForDoctor: false, step: { to: 8500 } });

  await engine.heart.add(pressure(moment('2027-03-03T20:00'), 190, 75));
  expect(await progress.review()).toMatchObject({
    comparisons: { systolic: { change: 'steady' } },
    pressure: { categories: { crisis: 1 } },
    callsForDoctor: true,
    step: null,
  });
});

test('a lower systolic mean is not praised while the diastolic rose', async () => {
  const { engine, moment } = await createTestPhone();
  await engine.ingest({
    pressureReading: datesIn(lastDays(35, WEEK.to)).map((date) =>
      reported(
        'file',
        pressure(moment(`${date}T08:00`), ...(date < WEEK.from ? [145, 80] : [135, 95])),
      ),
    ),
  });
  expect((await engine.progress.review()).highlight.kind).toBe('diaryDays');
});

test('lost weight is praised only on the way to a goal', async () => {
  const { engine, progress } = await afterFiveWeeks({ weightKg: [80, 78] });
  expect((await progress.review()).highlight).toEqual({ kind: 'diaryDays', count: 7 });
  await engine.body.setGoal(75);
  expect((await progress.review()).highlight).toEqual({ kind: 'improved', topic: 'weight' });
});

test.each([
  [[140, 130], 'improved'],
  [[115, 105], 'diaryDays'],
  [[125, 85], 'diaryDays'],
  [[200, 185], 'diaryDays'],
])('a systolic mean that falls %j counts as %s', async (systolic, kind) => {
  const { progress } = await afterFiveWeeks({ systolic });
  expect((await progress.review()).highlight.kind).toBe(kind);
});
