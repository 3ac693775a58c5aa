import { datesIn, lastDays } from '@abt/core';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../support/sqlite';
import { createTestPhone } from '../support/testPhone';
import { eachEvening, habitOf, streaksOf } from './helpers';

const STAIRS = 'take-stairs';

/** Checked from Monday 1 February to the evening of Wednesday the 10th. */
async function phoneWithStreakOfTen(options = {}) {
  const phone = await createTestPhone({ now: '2027-02-01T08:00', ...options });
  await phone.engine.habits.adopt(STAIRS);
  await eachEvening(phone, '2027-02-01', '2027-02-10', () => phone.engine.habits.check(STAIRS));
  return { ...phone, habits: phone.engine.habits, streaks: () => streaksOf(phone.engine, STAIRS) };
}

test('an unfinished today breaks no streak, a missed day does, and a late check repairs it', async () => {
  const { habits, setTime, streaks } = await phoneWithStreakOfTen();

  setTime('2027-02-11T23:59');
  expect(await streaks()).toEqual([10, 10]);
  setTime('2027-02-12T00:00');
  expect(await streaks()).toEqual([0, 10]);
  await habits.check(STAIRS, ['2027-02-11']);
  expect(await streaks()).toEqual([11, 11]);
});

test('only days from adoption to today can be checked', async () => {
  const { habits } = await phoneWithStreakOfTen();

  await expect(habits.check(STAIRS, ['2027-01-31'])).rejects.toThrow('beforeAdoption');
  await expect(habits.check(STAIRS, ['2027-02-11'])).rejects.toThrow('inFuture');
  await expect(habits.check('lunch-walk')).rejects.toThrow('gone');
});

test('a check can be undone on the day it was made, whichever day it is for', async () => {
  const { habits, setTime, streaks } = await phoneWithStreakOfTen();
  setTime('2027-02-12T09:00');
  await habits.check(STAIRS, ['2027-02-10', '2027-02-11']);

  await habits.uncheck(STAIRS, '2027-02-11');
  await expect(habits.uncheck(STAIRS, '2027-02-10')).rejects.toThrow('checkIsFinal');
  expect(await streaks()).toEqual([0, 10]);
});

test('paused days neither count nor break the streak', async () => {
  const { habits, setTime, streaks } = await phoneWithStreakOfTen();

  await habits.pause(STAIRS);
  expect(await streaks()).toEqual([10, 10]);
  expect(await habits.today()).toEqual([]);

  setTime('2027-03-20T09:00');
  await habits.pause(STAIRS);
  await habits.check(STAIRS, ['2027-03-01']);
  await habits.resume(STAIRS);
  expect(await habits.today()).toMatchObject([{ method: null, streak: 10 }]);
  await habits.check(STAIRS);
  expect(await streaks()).toEqual([11, 11]);
});

test('undoing the check of the day on which a pause began keeps the rest of the streak', async () => {
  const { habits, setTime, streaks } = await phoneWithStreakOfTen();
  await habits.pause(STAIRS);
  await habits.uncheck(STAIRS);

  setTime('2027-02-15T09:00');
  expect(await streaks()).toEqual([9, 9]);
});

test('a pause that ends on its first day leaves that day due', async () => {
  const { habits, setTime } = await phoneWithStreakOfTen();
  setTime('2027-02-11T09:00');
  await habits.pause(STAIRS);
  await habits.resume(STAIRS);

  expect(await habits.today()).toMatchObject([{ kind: 'due', pauses: [] }]);
});

test('removal can be undone, but adopting again starts at 0', async () => {
  const { habits, streaks } = await phoneWithStreakOfTen();

  const undo = await habits.remove(STAIRS);
  expect(await habits.list()).toEqual([]);
  await undo();
  await habits.adopt(STAIRS);
  expect(await streaks()).toEqual([10, 10]);

  await habits.remove(STAIRS);
  await habits.adopt(STAIRS);
  expect(await streaks()).toEqual([0, 0]);
});

test('new weekdays apply from that day on', async () => {
  const { habits, setTime, streaks } = await phoneWithStreakOfTen();
  await habits.change(STAIRS, { weekdays: [3, 1] });

  setTime('2027-02-14T09:00');
  expect(await habits.today()).toEqual([]);
  setTime('2027-02-15T09:00');
  await habits.check(STAIRS);
  expect(await streaks()).toEqual([11, 11]);
  await expect(habits.change(STAIRS, { weekdays: [] })).rejects.toThrow('habitWithoutDays');
});

test('a habit that the person wrote can be renamed and keeps its streak', async () => {
  const { engine } = await createTestPhone();
  const own = { ownTitle: 'Read a page', ownCategory: 'wellbeing' };
  const habitId = await engine.habits.createOwn({ ...own, from: '2027-03-09' });
  await engine.habits.check(habitId, ['2027-03-09', '2027-03-10']);
  await engine.habits.change(habitId, { ownTitle: 'Read {target} pages' });

  expect(await habitOf(engine, habitId)).toMatchObject({
    title: { en: 'Read {target} pages', de: 'Read {target} pages' },
    streak: 2,
  });
  await expect(engine.habits.createOwn({ ...own, from: '1999-12-31' })).rejects.toThrow(
    'habitStart',
  );
});

test('a flight from Berlin to Los Angeles ends no streak', async () => {
  const { habits, clock, setTime, streaks } = await phoneWithStreakOfTen();

  clock.travelTo('America/Los_Angeles');
  setTime('2027-02-11T18:00');
  expect(await streaks()).toEqual([10, 10]);
  await habits.check(STAIRS);
  expect(await streaks()).toEqual([11, 11]);
});

test('after ten years, a check and a pause take the same statements and rows as after a month', async () => {
  async function workAfter(days) {
    const database = await openTestDatabase();
    let work = { statements: 0, rows: 0 };
    const values = async (statement, params) => {
      const rows = await database.values(statement, params);
      work = { statements: work.statements + 1, rows: work.rows + rows.length };
      return rows;
    };
    const { engine } = await createTestPhone({ sql: { values } });
    const past = lastDays(days, '2027-03-09');
    await engine.habits.adopt(STAIRS, { from: past.from });
    await engine.habits.check(STAIRS, datesIn(past));
    await engine.habits.today();
    await engine.idle();

    work = { statements: 0, rows: 0 };
    await engine.habits.check(STAIRS);
    expect(await engine.habits.today()).toMatchObject([{ streak: days + 1 }]);
    await engine.habits.pause(STAIRS);
    await engine.habits.list();
    await engine.idle();
    return work;
  }

  expect(await workAfter(3650)).toEqual(await workAfter(30));
});

test('the last week is whole when a recount’s year ends in the middle of it', async () => {
  const { engine } = await createTestPhone();
  const past = lastDays(368, '2027-03-10');
  await engine.habits.adopt(STAIRS, { from: past.from });
  await engine.habits.check(STAIRS, datesIn(past));

  const week = datesIn(lastDays(7, past.to)).map((date) => ({ date, method: 'manual' }));
  expect(await engine.habits.list()).toMatchObject([{ streak: 368, week }]);
});
