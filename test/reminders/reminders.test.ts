import { describe, expect, test, vi } from 'vitest';
import { bootPhone } from '../support/bootPhone';
import { pressure, reported, sleep } from '../support/entries';
import { createTestPhone } from '../support/testPhone';
import { changeAccess, delivered, pending } from './schedule';

// The clock starts on Wednesday 10 March at 18:00 in Berlin.

async function remindOf({ engine }, habitId, time = '19:00') {
  const userHabitId = await engine.habits.adopt(habitId);
  await engine.reminders.setHabitReminder(userHabitId, time);
  return userHabitId;
}

const next = async (phone) => (await pending(phone))[0];

describe('a habit’s reminder', () => {
  test('is silent once the habit is done, paused, not due or removed', async () => {
    const phone = await createTestPhone();
    const { habits } = phone.engine;
    await remindOf(phone, 'take-stairs');
    expect(await next(phone)).toBe('03-10 19:00 habit');

    await habits.check('take-stairs');
    expect(await next(phone)).toBe('03-11 19:00 habit');
    await habits.uncheck('take-stairs');
    expect(await next(phone)).toBe('03-10 19:00 habit');

    await habits.pause('take-stairs');
    expect(await pending(phone)).toEqual([]);
    await habits.resume('take-stairs');

    await habits.change('take-stairs', { weekdays: [6] });
    expect(await pending(phone)).toEqual(['03-13 19:00 habit', '03-20 19:00 habit']);

    await habits.remove('take-stairs');
    expect(await pending(phone)).toEqual([]);
  });

  test('is silent once data has done the habit, and when it is taken away', async () => {
    const phone = await createTestPhone();
    const userHabitId = await remindOf(phone, 'walk-8000');

    await phone.engine.activity.setSteps({ date: '2027-03-10', steps: 8200 });
    expect(await next(phone)).toBe('03-11 19:00 habit');

    await phone.engine.reminders.setHabitReminder(userHabitId, null);
    expect(await pending(phone)).toEqual([]);
    expect(await phone.engine.reminders.habitReminders()).toEqual([]);
  });

  test('of sleep comes on the evening before each planned morning, however good last night was', async () => {
    const phone = await createTestPhone();
    const userHabitId = await remindOf(phone, 'sleep-7h', '22:00');
    await phone.engine.sleep.add(sleep('2027-03-10', '23:00', '07:00'));
    expect(await next(phone)).toBe('03-10 22:00 habit');

    await phone.engine.habits.change('sleep-7h', { weekdays: [1] });
    expect(await next(phone)).toBe('03-14 22:00 habit');

    // After a night shift, sleep ends on the day it begins.
    await phone.engine.reminders.setHabitReminder(userHabitId, '08:00');
    expect(await next(phone)).toBe('03-15 08:00 habit');
  });

  test('does not sound for a time that has just passed, and goes on through background runs', async () => {
    const phone = await createTestPhone();
    await remindOf(phone, 'take-stairs', '17:59');
    expect(await delivered(phone)).toEqual([]);

    phone.setTime('2027-04-20T12:00');
    await phone.engine.runInBackground();
    expect(await next(phone)).toBe('04-20 17:59 habit');
  });

  test('follows a change of language', async () => {
    const phone = await createTestPhone();
    await remindOf(phone, 'take-stairs');
    await phone.engine.idle();

    await phone.engine.preferences.update({ language: 'de' });
    await phone.engine.idle();

    const languages = phone.notifications.state().pending.map(({ language }) => language);
    expect(new Set(languages)).toEqual(new Set(['de']));
  });
});

test('the phone never holds more than 64: all alarms, then the soonest reminders', async () => {
  const phone = await createTestPhone();
  const { reminders } = phone.engine;
  let most = 0;
  phone.notifications.watch(
    () => (most = Math.max(most, phone.notifications.state().pending.length)),
  );
  await remindOf(phone, 'take-stairs');
  await remindOf(phone, 'walk-8000', '20:00');

  for (let hour = 1; hour <= 8; hour++) {
    await reminders.alarms.save({ time: `0${hour}:00`, weekdays: [1, 2, 3, 4, 5, 6, 7] });
  }
  await reminders.remindToMeasureAgain();

  const lines = await pending(phone);
  expect(most).toBe(64);
  expect(lines[0]).toBe('03-10 18:05 measureAgain');
  expect(lines.filter((line) => line.endsWith('alarm'))).toHaveLength(56);
  expect(lines.findLast((line) => line.endsWith('habit'))).toBe('03-13 19:00 habit');
});

test('a measuring week reminds of each sitting that still lacks a reading', async () => {
  const phone = await createTestPhone();
  const { engine, moment } = phone;
  const week = await engine.measuringWeek.start({
    startDate: '2027-03-11',
    morningTime: '07:15',
    eveningTime: '20:00',
  });
  await engine.reminders.askPermission();
  expect(await pending(phone)).toHaveLength(14);

  phone.setTime('2027-03-11T06:45');
  await engine.heart.add(pressure(moment('2027-03-11T06:40'), 130, 80));
  expect(await next(phone)).toBe('03-11 07:15 sitting');
  await engine.heart.add(pressure(moment('2027-03-11T06:42'), 128, 80));
  expect(await next(phone)).toBe('03-11 20:00 sitting');

  await engine.reminders.setRemindsOfSittings(false);
  expect(await pending(phone)).toEqual([]);
  await engine.reminders.setRemindsOfSittings(true);
  expect(await pending(phone)).toHaveLength(13);

  await engine.measuringWeek.stop(week.id);
  expect(await pending(phone)).toEqual([]);
});

describe('measuring again', () => {
  test('sets one reminder, five minutes after the last request, and it outlives a restart', async () => {
    const phone = await createTestPhone();
    await phone.engine.reminders.remindToMeasureAgain();
    phone.setTime('2027-03-10T18:02');
    await phone.engine.reminders.remindToMeasureAgain();
    await phone.restart();

    phone.setTime('2027-03-10T18:30');
    await phone.restart();

    expect(await delivered(phone)).toEqual(['03-10 18:07 measureAgain']);
  });

  test('is refused where no reminder would come', async () => {
    const phone = await createTestPhone();
    const { reminders } = phone.engine;
    await changeAccess(phone, { permission: 'denied' });
    await expect(reminders.remindToMeasureAgain()).rejects.toThrow('notificationsDenied');

    await changeAccess(phone, { permission: 'granted' });
    vi.spyOn(phone.ports.notifications, 'schedule').mockResolvedValue('dropped');
    await expect(reminders.remindToMeasureAgain()).rejects.toThrow('notificationNotAccepted');
  });
});

describe('a critical reading', () => {
  const arrive = ({ engine }, systolic) =>
    engine.ingest({
      pressureReading: [reported('device', pressure(engine.time.moment(), systolic, 95))],
    });

  test('notifies at once in an app that was woken without screens, and once per sync', async () => {
    const phone = await bootPhone();
    phone.notifications.setAccess({ permission: 'granted' });
    phone.appState.setActive(false);
    const schedule = vi.spyOn(phone.ports.notifications, 'schedule');

    await arrive(phone, 150);
    expect(await delivered(phone)).toEqual([]);

    for (const systolic of [185, 190, 182]) await arrive(phone, systolic);
    expect(await delivered(phone)).toEqual(['03-10 18:00 warning']);
    expect(schedule).toHaveBeenCalledOnce();

    phone.setTime('2027-03-10T18:05');
    await arrive(phone, 188);
    expect(await delivered(phone)).toEqual(['03-10 18:05 warning']);
  });

  test('needs no notification while the app is open', async () => {
    const phone = await createTestPhone();
    await changeAccess(phone, { permission: 'granted' });
    phone.appState.setActive(false);
    await arrive(phone, 185);
    expect(await delivered(phone)).toHaveLength(1);

    phone.appState.setActive(true);
    await arrive(phone, 190);

    expect(await delivered(phone)).toEqual([]);
  });
});
