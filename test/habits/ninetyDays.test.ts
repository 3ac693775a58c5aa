import { isoWeekday } from '@abt/core';
import { expect, test } from 'vitest';
import { reported, reportedSteps, sleep } from '../support/entries';
import { createTestPhone } from '../support/testPhone';
import { eachEvening, streaksOf } from './helpers';

// Each runs from Monday 4 January to Saturday 3 April 2027. Europe's clocks go forward on 28 March.
const NINETY_DAYS = { from: '2027-01-04', to: '2027-04-03' };

const startPhone = () => createTestPhone({ now: '2027-01-04T08:00' });
const track = (engine, date, steps) =>
  engine.ingest({ activityDay: [reportedSteps('device', date, steps)] });

test('a beginner starts small, lapses for twelve days and comes back', async () => {
  const phone = await startPhone();
  const { engine } = phone;
  const live = (from, to, { steps, bedTime, drinks = false }) =>
    eachEvening(phone, from, to, async (date) => {
      await engine.activity.setSteps({ date, steps });
      await engine.sleep.add(sleep(date, bedTime, '06:00'));
      if (drinks) await engine.habits.check('morning-water');
    });
  const goodDay = { steps: 6000, bedTime: '23:00', drinks: true };
  expect(await engine.companion.state()).toMatchObject({ score: null, mood: 'waiting' });

  await live('2027-01-04', '2027-01-10', { steps: 4200, bedTime: '00:00' });
  expect(await engine.companion.state()).toMatchObject({ score: 64, mood: 'ok' });

  phone.setTime('2027-01-11T07:00');
  const [{ habit, target }] = await engine.habits.suggestions();
  expect([habit.id, target]).toEqual(['walk-8000', 5000]);
  await engine.habits.adopt(habit.id, { target });
  await engine.habits.adopt('morning-water');
  await live('2027-01-11', '2027-02-09', goodDay);
  expect(await streaksOf(engine, 'walk-8000')).toEqual([30, 30]);
  expect(await engine.companion.state()).toMatchObject({
    score: 92,
    mood: 'thriving',
    habits: { due: 14, checked: 14, checkedToday: [{ streak: 30 }, { streak: 30 }] },
  });

  await live('2027-02-10', '2027-02-21', { steps: 2000, bedTime: '01:00' });
  expect(await streaksOf(engine, 'morning-water')).toEqual([0, 30]);
  expect(await engine.companion.state()).toMatchObject({
    score: 25,
    mood: 'tired',
    habits: { due: 12, checked: 0, openToday: 2 },
    nextStep: { kind: 'checkHabit' },
  });

  await live('2027-02-22', '2027-04-03', goodDay);
  expect(await streaksOf(engine, 'walk-8000')).toEqual([41, 41]);
  expect(await engine.sleep.daysWithin(NINETY_DAYS)).toHaveLength(90);
  expect(await engine.companion.state()).toMatchObject({
    score: 92,
    habits: { checkedToday: [{ streak: 41 }, { streak: 41 }] },
  });
  expect(await streaksOf(await phone.restart(), 'morning-water')).toEqual([41, 41]);
});

test('a nurse on night shifts sleeps by day and keeps her streaks', async () => {
  const phone = await startPhone();
  const { engine } = phone;
  const SHIFT_ENDS = [2, 3, 4, 5];
  await engine.habits.adopt('sleep-7h');
  await engine.habits.adopt('take-stairs', { weekdays: SHIFT_ENDS });

  const scoresOnShift = new Set();
  await eachEvening(phone, NINETY_DAYS.from, NINETY_DAYS.to, async (date) => {
    const isShift = SHIFT_ENDS.includes(isoWeekday(date));
    if (isShift) {
      phone.setTime(`${date}T00:30`);
      await engine.habits.check('take-stairs');
      scoresOnShift.add((await engine.companion.state()).score);
      phone.setTime(`${date}T20:00`);
    }
    const times = isShift ? ['07:30-11:00', '11:30-14:00', '18:00-19:00'] : ['23:30-08:00'];
    await engine.ingest({
      sleepSession: times.map((span) => reported('device', sleep(date, ...span.split('-')))),
    });
  });

  const days = await engine.sleep.daysWithin(NINETY_DAYS);
  const dayOf = (date) => days.find((day) => day.date === date);
  expect(days).toHaveLength(90);
  expect(dayOf('2027-04-02')).toMatchObject({
    asleepMin: 420,
    night: { totalMin: 360 },
    naps: [{ totalMin: 60 }],
  });
  expect(dayOf('2027-03-28').asleepMin).toBe(450);
  expect(await streaksOf(engine, 'sleep-7h')).toEqual([90, 90]);
  expect(await streaksOf(engine, 'take-stairs')).toEqual([52, 52]);
  expect([...scoresOnShift]).toEqual([100]);
  expect(await engine.companion.state()).toMatchObject({
    mood: 'thriving',
    habits: { due: 11, checked: 11, openToday: 0 },
  });
});

test('a journey to New Zealand and back loses one date, repeats another and keeps every streak', async () => {
  const phone = await startPhone();
  const { engine, clock, setTime } = phone;
  const HABITS = ['walk-8000', 'sleep-7h', 'morning-water'];
  const streaks = () => Promise.all(HABITS.map(async (id) => (await streaksOf(engine, id))[0]));
  function stay(timeZone, from, to) {
    clock.travelTo(timeZone);
    return eachEvening(phone, from, to, async (date) => {
      await track(engine, date, 9000);
      await engine.sleep.add(sleep(date, '23:00', '07:00', { timeZone }));
      await engine.habits.check('morning-water');
    });
  }
  for (const habitId of HABITS) await engine.habits.adopt(habitId);

  await stay('Europe/Berlin', '2027-01-04', '2027-01-31');
  await stay('America/Los_Angeles', '2027-02-01', '2027-02-14');
  expect(await streaks()).toEqual([42, 42, 42]);

  // Westwards over the date line there is no 15 February. A pause bridges it, or a check by hand.
  await engine.habits.pause('walk-8000');
  await engine.habits.pause('sleep-7h');
  clock.travelTo('Pacific/Auckland');
  setTime('2027-02-16T08:00');
  await engine.habits.resume('walk-8000');
  await engine.habits.resume('sleep-7h');
  expect(await streaks()).toEqual([42, 42, 0]);
  await engine.habits.check('morning-water', ['2027-02-15']);
  await stay('Pacific/Auckland', '2027-02-16', '2027-03-01');
  expect(await streaks()).toEqual([56, 56, 57]);

  // Eastwards it is 28 February once more.
  clock.travelTo('Pacific/Honolulu');
  expect(engine.time.today()).toBe('2027-02-28');
  expect(await streaks()).toEqual([56, 56, 57]);
  expect(await engine.companion.state()).toMatchObject({ score: 100, mood: 'thriving' });

  await stay('Pacific/Honolulu', '2027-03-02', '2027-03-10');
  await stay('America/New_York', '2027-03-11', '2027-03-20');
  await stay('Europe/Berlin', '2027-03-21', '2027-04-03');

  const days = await engine.sleep.daysWithin(NINETY_DAYS);
  const shortNights = days.filter(({ asleepMin }) => asleepMin !== 480);
  expect(days).toHaveLength(89);
  expect(shortNights).toMatchObject([
    { date: '2027-03-14', asleepMin: 420 },
    { date: '2027-03-28', asleepMin: 420 },
  ]);
  expect(await streaks()).toEqual([89, 89, 90]);
  expect(await engine.companion.state()).toMatchObject({ score: 100, habits: { due: 21 } });
});
