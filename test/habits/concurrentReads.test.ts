import { datesIn, lastDays } from '@abt/core';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../support/sqlite';
import { createTestPhone } from '../support/testPhone';
import { streaksOf } from './helpers';

const STAIRS = 'take-stairs';
const HISTORY = lastDays(100, '2027-03-10');
const MISSED_DATE = '2027-01-10';

/** No checkpoint is saved yet. `onChecksRead` runs after each query of the checks by date. */
async function createPhoneWithHistory(onChecksRead) {
  const database = await openTestDatabase();
  let isObserving = false;
  async function values(statement, params) {
    const rows = await database.values(statement, params);
    if (isObserving && statement.includes('from "habit_checks"')) onChecksRead();
    return rows;
  }
  const phone = await createTestPhone({ sql: { values } });
  const checkedDates = datesIn(HISTORY).filter((date) => date !== MISSED_DATE);
  await phone.engine.habits.adopt(STAIRS, { from: HISTORY.from });
  await phone.engine.habits.check(STAIRS, checkedDates);
  await phone.engine.idle();
  isObserving = true;
  return phone;
}

test('concurrent readers and the checkpoint write share one streak count', async () => {
  let readCount = 0;
  const { engine } = await createPhoneWithHistory(() => readCount++);

  await Promise.all([engine.habits.today(), engine.habits.list(), engine.companion.state()]);
  await engine.idle();

  expect(readCount).toBe(1);
});

test('a commit during a streak count leaves no outdated checkpoint', async () => {
  let lateCheck;
  const { engine } = await createPhoneWithHistory(() => {
    lateCheck ??= engine.habits.check(STAIRS, [MISSED_DATE]);
  });

  expect(await streaksOf(engine, STAIRS)).toEqual([59, 59]);
  await lateCheck;
  await engine.idle();

  expect(await streaksOf(engine, STAIRS)).toEqual([100, 100]);
});

test('a reader after a commit does not share a streak count that began before it', async () => {
  let streaksAfterCheck;
  const { engine } = await createPhoneWithHistory(() => {
    streaksAfterCheck ??= engine.habits
      .check(STAIRS, [MISSED_DATE])
      .then(() => streaksOf(engine, STAIRS));
  });

  await engine.habits.list();

  expect(await streaksAfterCheck).toEqual([100, 100]);
});
