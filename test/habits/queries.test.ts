import { expect, test } from 'vitest';
import {
  dailyHabitTallies,
  habitHistories,
  habitTallyWithin,
  openHabitDays,
} from '../../engine/src/habits/queries';
import { createStore } from '../../engine/src/store/store';
import { createTestPhone } from '../support/testPhone';

test('a removed habit stays in past tallies and histories, and leaves the companion and reminders', async () => {
  const { engine, ports } = await createTestPhone();
  const { db } = createStore(ports.sql);
  const today = '2027-03-10';
  const range = { from: '2027-03-08', to: '2027-03-11' };
  for (const habitId of ['take-stairs', 'morning-water']) {
    await engine.habits.adopt(habitId, { from: range.from });
    await engine.habits.check(habitId, ['2027-03-09']);
  }
  await engine.habits.check('morning-water');
  await engine.habits.remove('take-stairs');
  await engine.idle();

  const daily = await dailyHabitTallies(db, range, today);
  expect(daily.map(({ checked, due }) => `${checked}/${due}`)).toEqual([
    '0/2',
    '2/2',
    '1/1',
    '0/0',
  ]);
  expect(await habitTallyWithin(db, range, today)).toEqual({ due: 5, checked: 3 });
  expect(await habitHistories(db, today)).toMatchObject([
    { status: 'active', streak: 2 },
    { status: 'removed', streak: 1, checks: [{ date: '2027-03-09', method: 'manual' }] },
  ]);
  expect((await engine.companion.state()).habits).toMatchObject({ due: 3, checked: 2 });
  expect(await openHabitDays(db, { ...range, from: today })).toMatchObject([
    { habitId: 'morning-water', openDates: ['2027-03-11'] },
  ]);
});
