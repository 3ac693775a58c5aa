import { MINUTE_MS, momentAt, type TimeOfDay } from '@abt/core';
import type { Context } from '../context';
import { adoptedHabits } from '../habits/queries';
import { Refusal } from '../refusal';
import type { Change } from '../writes/commit';
import { createAlarms } from './alarms';
import type { Notifications } from './notifications';
import { askPermission } from './permission';
import { planned } from './planned';
import { createScheduler } from './scheduler';
import { countdowns, habitReminderTimes, remindsOfSittings, type Countdown } from './settings';
import { notifyOfUnseenWarnings } from './warningNotification';

export type { AlarmStatus, NotificationTrouble } from './alarms';
export * from './notifications';

export interface RemindersPorts {
  notifications: Notifications;
}

/** Long enough to lock the phone. */
const TEST_DELAY_MS = 5000;

const affectsPlan = ({ records, local }: Change) =>
  records.size > 0 ||
  [...local].some((name) => name === 'preferences' || name.startsWith('reminders.'));

export function createReminders(context: Context, { notifications }: RemindersPorts) {
  const { db, commit, time } = context;
  const scheduler = createScheduler(context, notifications);
  const ask = () => askPermission(context, notifications);

  context.onChange((change) => {
    if (affectsPlan(change)) context.spawn(scheduler.update());
  });
  context.onOpen(scheduler.renew);
  context.onBackgroundRun(scheduler.renew);
  context.onWipe({ after: () => scheduler.update().then(notifications.dismissAll) });
  notifyOfUnseenWarnings(context, notifications);

  /** Resolves to its end, and only once the phone has taken it. */
  async function startCountdown(kind: Countdown, ms: number) {
    if (!(await ask())) throw new Refusal('notificationsDenied');
    const at = time.now() + ms;
    await commit(async (tx) =>
      countdowns.write(tx, { ...(await countdowns.read(tx.db)), [kind]: at }),
    );
    const pending = await scheduler.pendingIds();
    if (!pending.has(planned({ kind }, { at }).id)) throw new Refusal('notificationNotAccepted');
    return momentAt(at, time.timeZone());
  }

  return {
    access: notifications.access,
    askPermission: ask,
    openExactAlarmSettings: notifications.openExactAlarmSettings,
    onTap: notifications.onTap,
    renew: scheduler.renew,

    alarms: createAlarms(context, notifications, scheduler),
    testAlarm: () => startCountdown('alarmTest', TEST_DELAY_MS),
    remindToMeasureAgain: () => startCountdown('measureAgain', 5 * MINUTE_MS),

    async habitReminders() {
      const times = await habitReminderTimes.read(db);
      return (await adoptedHabits(db, time.today())).flatMap(({ id, title, status }) =>
        times[id] ? { userHabitId: id, title, status, time: times[id] } : [],
      );
    },
    /** Null takes the reminder away. */
    async setHabitReminder(userHabitId: string, timeOfDay: TimeOfDay | null) {
      if (timeOfDay) await ask();
      await commit(async (tx) => {
        const times = await habitReminderTimes.read(tx.db);
        await habitReminderTimes.write(tx, { ...times, [userHabitId]: timeOfDay });
      });
    },

    remindsOfSittings: () => remindsOfSittings.read(db),
    async setRemindsOfSittings(isOn: boolean) {
      if (isOn) await ask();
      await commit((tx) => remindsOfSittings.write(tx, isOn));
    },
  };
}
