import { addDays, datesIn, EVERY_DAY, habitCheckId, isoWeekday, userHabitId } from '@abt/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createContext } from '../../engine/src/context';
import { createHabits } from '../../engine/src/habits';
import { habitHistories } from '../../engine/src/habits/queries';
import { mergeVersions } from '../../engine/src/writes/merge';
import { bootPhone } from '../support/bootPhone';
import { reportedSteps } from '../support/entries';

const WALK = 'walk-8000';
const TODAY = '2027-03-10';
const DATES = datesIn({ from: '2027-02-10', to: TODAY });

/** A phone that takes stamped versions one by one, as from a server, and reads after each. */
async function receivingPhone() {
  const context = await createContext((await bootPhone({ profile: null })).ports);
  const habits = createHabits(context);
  async function receive(versions) {
    for (const { kind, isDeleted, ...version } of versions) {
      const incoming = isDeleted
        ? { records: [], tombstones: [version] }
        : { records: [version], tombstones: [] };
      await context.commit((tx) => mergeVersions(tx, kind, incoming, { dirty: false }));
      await habits.list();
      await context.idle();
    }
  }
  return { habits, receive, histories: () => habitHistories(context.db, TODAY) };
}

const stamp = (updatedAt) => ({ updatedAt, writerId: 'other' });

const adoption = (startedOn, changes = {}, updatedAt = 1) => ({
  kind: 'userHabit',
  id: userHabitId(WALK, startedOn),
  habitId: WALK,
  ownTitle: null,
  ownCategory: null,
  startedOn,
  removedOn: null,
  plans: [{ from: startedOn, weekdays: EVERY_DAY, target: 8000 }],
  pauses: [],
  ...changes,
  ...stamp(updatedAt),
});

const check = (date) => ({
  kind: 'habitCheck',
  id: habitCheckId(WALK, date),
  habitId: WALK,
  date,
  madeOn: date,
  ...stamp(1),
});

const steps = (date, count, updatedAt = 1) => ({
  kind: 'activityDay',
  ...reportedSteps('device', date, count),
  ...stamp(updatedAt),
});

/** What can happen on a day: its versions, and the steps that they amount to in the end. */
const DAYS = {
  nothing: () => [[], 0],
  checked: (date) => [[check(date)], Infinity],
  unchecked: (date) => [[check(date), { ...check(date), isDeleted: true, ...stamp(2) }], 0],
  walked: (date) => [[steps(date, 9000)], 9000],
  corrected: (date) => [[steps(date, 9000), steps(date, 6000, 2)], 6000],
  caughtUp: (date) => [[steps(date, 100), steps(date, 12_000, 2)], 12_000],
};

const anyDate = fc.constantFrom(...DATES);

const histories = fc
  .record({
    startedOn: fc.constantFrom(...DATES.slice(0, 5)),
    pausedOn: anyDate,
    pausedDays: fc.integer({ min: 1, max: 6 }),
    plan: fc.record({
      from: fc.constantFrom(...DATES.slice(5)),
      weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
      target: fc.constantFrom(5000, 10_000),
    }),
    days: fc.tuple(
      ...DATES.map(() => fc.constantFrom(...Object.keys(DAYS), 'checked', 'caughtUp')),
    ),
  })
  .chain(({ startedOn, pausedOn, pausedDays, plan, days }) => {
    const pause = { from: pausedOn, resumedOn: addDays(pausedOn, pausedDays) };
    const first = adoption(startedOn);
    const versions = [
      first,
      adoption(startedOn, { plans: [...first.plans, plan], pauses: [pause] }, 2),
    ];
    // The expected streaks, worked out another way: x for a done day and a space for a missed one.
    const marks = DATES.map((date, index) => {
      const [ofDay, count] = DAYS[days[index]](date);
      versions.push(...ofDay);
      const { weekdays, target } = date < plan.from ? first.plans[0] : plan;
      const isPaused = date >= pause.from && date < pause.resumedOn;
      if (date < startedOn || isPaused || !weekdays.includes(isoWeekday(date))) return '';
      if (count >= target) return 'x';
      return date === TODAY ? '' : ' ';
    });
    const runs = marks
      .join('')
      .split(' ')
      .map((run) => run.length);
    return fc.record({
      expected: fc.constant({ streak: runs.at(-1), bestStreak: Math.max(...runs) }),
      arrivals: fc.shuffledSubarray(versions, { minLength: versions.length }),
    });
  });

test('streaks do not depend on the order in which the same stamped records arrive', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async ({ arrivals, expected }) => {
      const phone = await receivingPhone();
      await phone.receive(arrivals);

      expect(await phone.habits.list()).toMatchObject([expected]);
      expect(await phone.histories()).toMatchObject([expected]);
    }),
    { seed: 3, numRuns: 30 },
  );
});

test.each([
  ['account', (versions) => versions],
  ['new phone', (versions) => versions.toReversed()],
])('a habit adopted on two phones is one, with all its checks (%s first)', async (_, order) => {
  const { habits, receive } = await receivingPhone();
  const ofAccount = [adoption(DATES[0]), ...DATES.slice(0, -1).map(check)];
  await receive(order([...ofAccount, adoption(TODAY, {}, 9), check(TODAY)]));

  expect(await habits.list()).toMatchObject([{ streak: DATES.length }]);
  await habits.remove(WALK);
  expect(await habits.list()).toEqual([]);
});

test('a habit from a later version of the catalogue is left alone', async () => {
  const { habits, receive } = await receivingPhone();
  await receive([adoption(TODAY, { habitId: 'not-written-yet' })]);

  expect(await habits.list()).toEqual([]);
});
