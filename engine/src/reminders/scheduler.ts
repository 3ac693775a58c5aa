import { MINUTE_MS, nextRing } from '@abt/core';
import type { Context } from '../context';
import { storedPreferences } from '../preferences';
import { followWallClock } from './alarmSwitches';
import type { LocalNotification, Notifications } from './notifications';
import { planNotifications } from './plan';
import type { Planned } from './planned';

/** iOS counts in whole seconds, and throws at a time that has passed. */
const LEAST_NOTICE_MS = 1000;

/** Some Android phones deliver even exact alarms a few minutes late. */
const ALARM_MOST_LATE_MS = 5 * MINUTE_MS;

/** The one place that makes the phone's pending notifications what the plan says. */
export function createScheduler(context: Context, notifications: Notifications) {
  const { db, time } = context;
  /** What the phone was last given, as JSON. */
  let given = new Set<string>();
  let isRenewalDue = false;
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  /** Setting again what is about to be delivered would lose it, or move it by a week. */
  function isDueAlready({ id, trigger }: Planned, pending: Set<string>): boolean {
    const now = time.now();
    if ('at' in trigger) return trigger.at < now + LEAST_NOTICE_MS;
    const weekly = { time: trigger.time, weekdays: [trigger.weekday] };
    return pending.has(id) && nextRing(weekly, now - ALARM_MOST_LATE_MS, time.timeZone()).at <= now;
  }

  async function reconcile() {
    const givenBefore = isRenewalDue ? new Set() : given;
    given = new Set();
    isRenewalDue = false;

    await followWallClock(context);
    const plan = await planNotifications(context, await notifications.access());
    const { language } = await storedPreferences.read(db);
    const pending = new Set(await notifications.pendingIds());

    async function give(notification: LocalNotification) {
      const json = JSON.stringify(notification);
      const isThere = pending.has(notification.id) && givenBefore.has(json);
      if (!isThere) await notifications.schedule(notification);
      given.add(json);
    }

    const unwanted = [...pending].filter((id) => !plan.some((each) => each.id === id));
    const toCome = plan.filter((each) => !isDueAlready(each, pending));
    const outcomes = [
      ...(await Promise.allSettled(unwanted.map((id) => notifications.cancel(id)))),
      ...(await Promise.allSettled(toCome.map((each) => give({ ...each, language })))),
    ];
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Runs never overlap, and calls that wait for the same run share it. */
  function update(): Promise<void> {
    nextRun ??= lastRun.then(() => {
      nextRun = null;
      return reconcile();
    });
    lastRun = Promise.allSettled([nextRun]);
    return nextRun;
  }

  return {
    update,
    /** Sets everything again: Android lists alarms that a force stop or a journey has spoilt. */
    renew: () => {
      isRenewalDue = true;
      return update();
    },
    /** What the phone holds once the runs that are under way have ended. */
    pendingIds: async () => {
      await lastRun;
      return new Set(await notifications.pendingIds());
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
