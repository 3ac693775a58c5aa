import { expect, test } from 'vitest';
import { reactionTo } from './reaction';

const state = (streaks, changes = {}) => ({
  date: '2027-03-10',
  concern: null,
  isStepGoalReached: false,
  habits: {
    checkedToday: Object.entries(streaks).map(([habitId, streak]) => ({ habitId, streak })),
  },
  ...changes,
});
const GOAL = { isStepGoalReached: true };
const milestone = (habitId, streak) => ({ kind: 'milestone', habit: { habitId, streak } });

test.each([
  ['a check', state({}), state({ water: 2 }), { kind: 'check' }],
  ['a check taken back', state({ water: 3 }), state({}), null],
  [
    'a check after a milestone',
    state({ water: 7 }),
    state({ water: 7, walk: 1 }),
    { kind: 'check' },
  ],
  ['a smaller milestone', state({ water: 7 }), state({ water: 7, walk: 3 }), milestone('walk', 3)],
  ['all at once', state({}), state({ water: 3, walk: 100 }, GOAL), milestone('walk', 100)],
  ['the step goal', state({}), state({ walk: 1 }, GOAL), { kind: 'goal' }],
  ['steps beyond the goal', state({}, GOAL), state({}, GOAL), null],
  [
    'the goal on the next day',
    state({}, { ...GOAL, date: '2027-03-09' }),
    state({}, GOAL),
    { kind: 'goal' },
  ],
  ['a milestone during a concern', state({}), state({ water: 3 }, { concern: 'pressure' }), null],
])('the reaction to %s', (_, before, now, reaction) => {
  expect(reactionTo(now, before)).toEqual(reaction);
});
