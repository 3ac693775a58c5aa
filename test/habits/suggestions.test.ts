import { expect, test } from 'vitest';
import { pressure, sleep } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const offers = async (engine) =>
  (await engine.habits.suggestions()).map(({ habit, target, reason }) =>
    [habit.id, target, reason.kind].filter(Boolean).join(' '),
  );

test('with no data there are three starters, and nothing is adopted unasked', async () => {
  const { engine } = await createTestPhone();

  expect(await offers(engine)).toEqual([
    'morning-water starter',
    'take-stairs starter',
    'window-break starter',
  ]);
  expect(await engine.habits.list()).toEqual([]);
});

test.each([
  [300, 1500],
  [4200, 5000],
  [7600, 8000],
])('%i steps a day is offered %i, whatever today has so far', async (steps, target) => {
  const { engine } = await createTestPhone();
  await engine.activity.setSteps({ date: '2027-03-02', steps: steps - 100 });
  await engine.activity.setSteps({ date: '2027-03-09', steps: steps + 100 });
  await engine.activity.setSteps({ date: '2027-03-10', steps: 50 });

  const [first] = await engine.habits.suggestions();
  expect(first).toMatchObject({ habit: { id: 'walk-8000' }, target, reason: { steps } });
});

test('the weakest area comes first, and what was declined stays away', async () => {
  const phone = await createTestPhone();
  const { engine, moment } = phone;
  await engine.activity.setSteps({ date: '2027-03-09', steps: 7000 });
  await engine.sleep.add(sleep('2027-03-10', '01:00', '06:00'));
  await engine.heart.add(pressure(moment('2027-03-10T08:00'), 145, 85));
  expect(await offers(engine)).toEqual([
    'measure-pressure raisedPressure',
    'sleep-7h 330 shortSleep',
    'walk-8000 8000 fewSteps',
  ]);

  await engine.habits.dismissSuggestion('measure-pressure');
  await engine.habits.adopt('sleep-7h');
  expect(await offers(engine)).toEqual(['walk-8000 8000 fewSteps']);

  await engine.habits.remove('sleep-7h');
  expect(await offers(await phone.restart())).toEqual([
    'walk-8000 8000 fewSteps',
    'taste-before-salt raisedPressure',
    'screens-off shortSleep',
  ]);
});

test.each([
  ['1990-04-01', 95, 'lunch-vegetables bmiAbove'],
  ['1990-04-01', 55, 'handful-of-nuts bmiBelow'],
  ['1990-04-01', 75, 'morning-water starter'],
  ['2011-04-01', 95, 'morning-water starter'],
])('born %s and weighing %i kg, the first offer is %s', async (birthDate, weightKg, offer) => {
  const { engine } = await createTestPhone({ profile: { birthDate, weightKg } });

  expect((await offers(engine))[0]).toBe(offer);
});

test.each([
  [
    { weightKg: 95, bedTime: '02:00' },
    'measure-pressure sleep-7h lunch-vegetables walk-8000 taste-before-salt screens-off water-with-dinner walk-and-talk early-caffeine lunch-walk',
  ],
  [
    { weightKg: 55, bedTime: '20:00' },
    'measure-pressure steady-waking handful-of-nuts walk-8000 taste-before-salt morning-daylight pack-a-snack walk-and-talk lunch-walk',
  ],
])('declining each offer for %j leads through every one', async ({ weightKg, bedTime }, ids) => {
  const { engine, moment } = await createTestPhone({ profile: { weightKg } });
  await engine.activity.setSteps({ date: '2027-03-09', steps: 7000 });
  await engine.sleep.add(sleep('2027-03-10', bedTime, '07:00'));
  await engine.heart.add(pressure(moment('2027-03-10T08:00'), 145, 85));

  for (const id of [...ids.split(' '), 'morning-water', 'take-stairs', 'window-break']) {
    expect((await engine.habits.suggestions())[0].habit.id).toBe(id);
    await engine.habits.dismissSuggestion(id);
  }
  expect(await offers(engine)).toEqual([]);
});
