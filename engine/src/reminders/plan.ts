import { addDays, HOUR_MS, momentOn, sorted } from '@abt/core';
import type { Context } from '../context';
import { openHabitDays } from '../habits/queries';
import { sittingsStillDue } from '../measuring-week/queries';
import { ringsOf, switchedAlarms } from './alarmSwitches';
import type { NotificationAccess } from './notifications';
import { MOST_PENDING, planned, type Planned, type PlannedOnce } from './planned';
import { countdowns, COUNTDOWNS, habitReminderTimes, remindsOfSittings } from './settings';

/** Habit reminders are set date by date, since a repeating one could not skip a day that is done. */
const HABIT_DAYS_AHEAD = 14;

/** Sleep counts on its wake date, so from this time on a reminder of it is for the next day. */
const EVENING_FROM = '17:00';

/** Android may still be about to deliver what was due this long ago. */
const MOST_LATE_MS = HOUR_MS;

/** What keeps every alarm off. One that could be late or unseen is worse than none. */
export function alarmObstacle({ permission, alarms, isExact }: NotificationAccess) {
  if (permission !== 'granted') return 'denied';
  if (alarms === 'blocked') return 'blocked';
  return isExact ? null : 'inexact';
}

async function countdownEnds({ db }: Context): Promise<PlannedOnce[]> {
  const ends = await countdowns.read(db);
  return COUNTDOWNS.flatMap((kind) => (ends[kind] ? planned({ kind }, { at: ends[kind] }) : []));
}

async function sittingReminders({ db, time }: Context): Promise<PlannedOnce[]> {
  if (!(await remindsOfSittings.read(db))) return [];
  return (await sittingsStillDue(db, time.moment())).map(({ part, day, ...due }) =>
    planned(
      { kind: 'sitting', part, day },
      { at: momentOn(due.date, due.time, time.timeZone()).at },
    ),
  );
}

async function habitReminders({ db, time }: Context): Promise<PlannedOnce[]> {
  const times = await habitReminderTimes.read(db);
  if (!Object.values(times).some(Boolean)) return [];
  const range = { from: time.today(), to: addDays(time.today(), HABIT_DAYS_AHEAD) };
  const habits = await openHabitDays(db, range);
  return habits.flatMap(({ userHabitId, habitId, title, metric, openDates }) => {
    const timeOfDay = times[userHabitId];
    if (!timeOfDay) return [];
    const daysEarly = metric === 'sleep' && timeOfDay >= EVENING_FROM ? 1 : 0;
    return openDates.map((date) => {
      const { at } = momentOn(addDays(date, -daysEarly), timeOfDay, time.timeZone());
      return planned({ kind: 'habit', habitId, title }, { at }, userHabitId);
    });
  });
}

/** All that should be pending now: alarms first, then the reminders that are due soonest. */
export async function planNotifications(
  context: Context,
  access: NotificationAccess,
): Promise<Planned[]> {
  if (access.permission !== 'granted') return [];
  const now = context.time.now();
  const [alarms, ends, sittings, habits] = await Promise.all([
    alarmObstacle(access) ? [] : switchedAlarms(context.db, now),
    countdownEnds(context),
    sittingReminders(context),
    habitReminders(context),
  ]);
  const reminders = sorted([...sittings, ...habits], (a, b) => a.trigger.at - b.trigger.at);
  return [...alarms.flatMap(ringsOf), ...ends, ...reminders]
    .filter(({ trigger }) => !('at' in trigger) || trigger.at > now - MOST_LATE_MS)
    .slice(0, MOST_PENDING);
}
