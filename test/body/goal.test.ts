import { expect, test } from 'vitest';
import { weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

async function weighing(weightKg, profile = {}) {
  const phone = await createTestPhone({ profile: { weightKg, ...profile } });
  const { body } = phone.engine;
  return { ...phone, body, goal: async () => (await body.overview()).goal };
}

test('a goal below BMI 18.5, under 18 or without a weight is refused', async () => {
  const adult = await weighing(70);
  await adult.body.setGoal(59.8);
  await expect(adult.body.setGoal(59.7)).rejects.toThrow('weightGoalTooLow');
  expect(await adult.goal()).toMatchObject({ goalKg: 59.8 });

  const teenager = await weighing(70, { birthDate: '2009-03-11' });
  await expect(teenager.body.setGoal(68)).rejects.toThrow('weightGoalUnderAge');
  await expect((await weighing(null)).body.setGoal(68)).rejects.toThrow('weightGoalWithoutWeight');
});

test.each([{ heightCm: 190 }, { birthDate: '2012-01-01' }])(
  'correcting the profile to %j withdraws the goal',
  async (changes) => {
    const { engine, body, goal } = await weighing(70);
    await body.setGoal(62);
    await engine.profile.update(changes);
    expect(await goal()).toBeNull();
  },
);

test('moving the goal on keeps its start, turning round does not, and removal can be undone', async () => {
  const { body, goal, moment, setTime } = await weighing(90);
  await body.setGoal(80);
  setTime('2027-06-01T08:00');
  await body.add(weight(moment('2027-06-01T07:00'), 83));

  await body.setGoal(78);
  const undo = await body.removeGoal();
  expect(await goal()).toBeNull();
  await undo();
  expect(await goal()).toMatchObject({ startKg: 90, goalKg: 78, remainingKg: 5 });

  await body.setGoal(85);
  expect(await goal()).toMatchObject({ startKg: 83, isReached: false, remainingKg: 2 });
});
