import { createMovableClock } from '@abt/dev/src/stand-ins/clock';
import { expect, test, vi } from 'vitest';
import { createTestPhone } from '../support/testPhone';
import { changeAccess, delivered, pending } from './schedule';

// The clock starts on Wednesday 10 March at 18:00 in Berlin.

const ONCE = { time: '07:00', weekdays: [] };
const WORKDAYS = { time: '07:00', weekdays: [1, 2, 3, 4, 5] };

async function phoneWithAlarm(plan, options = {}) {
  const phone = await createTestPhone(options);
  const id = await phone.engine.reminders.alarms.save(plan);
  await phone.engine.idle();
  return Object.assign(phone, { id, alarms: phone.engine.reminders.alarms });
}

test('an alarm without weekdays rings once, at the next such time, and is then off', async () => {
  const phone = await phoneWithAlarm(ONCE);
  phone.setTime('2027-03-11T06:59');
  expect(await delivered(phone)).toEqual([]);

  phone.setTime('2027-03-11T07:00');
  await phone.restart();

  expect(await delivered(phone)).toEqual(['03-11 07:00 alarm']);
  expect(await pending(phone)).toEqual([]);
  expect((await phone.alarms.overview()).alarms).toMatchObject([
    { nextRing: null, isHeldUp: false },
  ]);

  await phone.engine.reminders.alarms.setOn(phone.id, true);
  expect(await pending(phone)).toEqual(['03-12 07:00 alarm']);
});

test('editing, switching off, deleting and undoing each reach the phone', async () => {
  const phone = await phoneWithAlarm(WORKDAYS);
  const { alarms, id } = phone;

  await alarms.save({ id, time: '08:30', weekdays: [5, 7] });
  expect(await pending(phone)).toEqual(['03-12 08:30 alarm', '03-14 08:30 alarm']);

  const undo = await alarms.remove(id);
  expect(await pending(phone)).toEqual([]);
  await undo();
  expect(await pending(phone)).toHaveLength(2);

  await alarms.setOn(id, false);
  expect(await pending(phone)).toEqual([]);
});

test.each([
  ['2027-03-26T18:00', '2027-03-29T07:00+02:00'],
  ['2027-10-29T18:00', '2027-11-01T07:00+01:00'],
])('set on %s, it rings at 07:00 after the clock change', async (now, monday) => {
  const { alarms, notifications } = await phoneWithAlarm(WORKDAYS, { now });
  expect(notifications.state().pending[0].at).toBe(Date.parse(monday));
  expect((await alarms.overview()).alarms[0].nextRing.at).toBe(Date.parse(monday));
});

test('a time that the clock change skips rings an hour later by the clock', async () => {
  const phone = await phoneWithAlarm({ ...ONCE, time: '02:30' }, { now: '2027-03-27T22:00' });
  expect(await pending(phone)).toEqual(['03-28 03:30 alarm']);
});

test.each([
  ['weekly', 'opening', WORKDAYS],
  ['weekly', 'a background run', WORKDAYS],
  ['single', 'opening', ONCE],
  ['single', 'a background run', ONCE],
])('after a journey, a %s alarm is back at 07:00 local on %s', async (_, occasion, plan) => {
  const phone = await phoneWithAlarm(plan);
  phone.clock.travelTo('America/New_York');
  expect((await pending(phone))[0]).toBe('03-11 01:00 alarm');

  if (occasion === 'opening') phone.appState.setActive(true);
  else await phone.engine.runInBackground();

  expect((await pending(phone))[0]).toBe('03-11 07:00 alarm');
  expect(await pending(phone)).toHaveLength(plan.weekdays.length || 1);
});

test('an alarm that has rung does not come back after a journey west', async () => {
  const phone = await phoneWithAlarm(ONCE);
  phone.setTime('2027-03-11T07:30');
  phone.clock.travelTo('Europe/London');
  phone.appState.setActive(true);
  expect(await pending(phone)).toEqual([]);
});

test.each([
  ['denied', { permission: 'denied' }, { permission: 'granted' }],
  ['inexact', { isExact: false }, { isExact: true }],
  ['blocked', { alarms: 'blocked' }, { alarms: 'audible' }],
])('while %s an alarm stays off, also when that comes later', async (trouble, taken, given) => {
  const phone = await createTestPhone();
  const { alarms } = phone.engine.reminders;
  const heldUp = { trouble, alarms: [{ nextRing: null, isHeldUp: true }] };
  await changeAccess(phone, taken);

  await alarms.save(ONCE);
  expect(await alarms.overview()).toMatchObject(heldUp);
  expect(await pending(phone)).toEqual([]);

  await changeAccess(phone, given);
  expect(await alarms.overview()).toMatchObject({ trouble: null, alarms: [{ isHeldUp: false }] });
  expect(await pending(phone)).toEqual(['03-11 07:00 alarm']);

  await changeAccess(phone, taken);
  expect(await alarms.overview()).toMatchObject(heldUp);
  expect(await pending(phone)).toEqual([]);
});

test('a muted alarm stays on, and says so', async () => {
  const phone = await phoneWithAlarm(ONCE);
  await changeAccess(phone, { alarms: 'muted' });
  expect((await phone.alarms.overview()).trouble).toBe('muted');
  expect(await pending(phone)).toHaveLength(1);
});

test('an alarm that the phone failed to take is not shown as on, and its other days are set', async () => {
  const phone = await createTestPhone();
  const { reminders } = phone.engine;
  await changeAccess(phone, { permission: 'granted' });
  vi.spyOn(phone.ports.notifications, 'schedule').mockRejectedValueOnce(new Error('busy'));

  await reminders.alarms.save(WORKDAYS);
  expect(await reminders.alarms.overview()).toMatchObject({
    trouble: 'notAccepted',
    alarms: [{ nextRing: null }],
  });
  expect(await pending(phone)).toHaveLength(4);
  expect(phone.errors.splice(0)).toContainEqual(new Error('busy'));

  await reminders.renew();
  expect((await reminders.alarms.overview()).trouble).toBeNull();
});

test('a save sets nothing again, and an opening sets everything again', async () => {
  const phone = await phoneWithAlarm(WORKDAYS);
  const schedule = vi.spyOn(phone.ports.notifications, 'schedule');

  await phone.engine.activity.setSteps({ date: '2027-03-10', steps: 4000 });
  await phone.engine.idle();
  expect(schedule).not.toHaveBeenCalled();

  phone.appState.setActive(true);
  await phone.engine.idle();
  expect(schedule).toHaveBeenCalledTimes(5);
});

test.each([ONCE, WORKDAYS])(
  'an opening does not lose %o while Android is late with it',
  async (plan) => {
    let now = Date.parse('2027-03-10T18:00+01:00');
    const clock = createMovableClock(() => now, { aheadMs: 0, timeZone: 'Europe/Berlin' });
    const phone = await phoneWithAlarm(plan, { clock });

    now = Date.parse('2027-03-11T07:02+01:00');
    await phone.restart();
    phone.notifications.deliverDue();

    expect(await delivered(phone)).toEqual(['03-11 07:00 alarm']);
  },
);

test('a ninth daily alarm is refused', async () => {
  const phone = await createTestPhone();
  const { alarms } = phone.engine.reminders;
  const daily = (hour) => alarms.save({ time: `0${hour}:00`, weekdays: [1, 2, 3, 4, 5, 6, 7] });
  for (let hour = 1; hour <= 8; hour++) await daily(hour);

  await expect(daily(9)).rejects.toThrow('tooManyAlarms');

  expect((await alarms.overview()).alarms).toHaveLength(8);
  expect(await pending(phone)).toHaveLength(56);
});

test('a wipe leaves nothing pending and nothing on the screen', async () => {
  const phone = await phoneWithAlarm(WORKDAYS);
  phone.setTime('2027-03-11T07:00');
  await phone.engine.reminders.remindToMeasureAgain();

  await phone.engine.wipe();

  expect(phone.notifications.state()).toMatchObject({ pending: [], delivered: [] });
});
