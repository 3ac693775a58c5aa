import { nextRing, type AlarmPlan, type Moment, type SleepAlarm } from '@abt/core';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Transaction } from '../writes/commit';
import { deleteWithUndo, requireRecord, saveRecords } from '../writes/edit';
import { ringsOf, switchedAlarms, switchOff, switchOn } from './alarmSwitches';
import type { Notifications } from './notifications';
import { askPermission } from './permission';
import { alarmObstacle } from './plan';
import type { Scheduler } from './scheduler';

/** Eight daily alarms. It leaves the phone room for a day's reminders. */
const MOST_RINGS = 56;

export interface AlarmStatus extends SleepAlarm {
  /** Null while it is off. An alarm is on only once the phone holds every one of its days. */
  nextRing: Moment | null;
  /** It was switched on, and stays off until the trouble is mended. */
  isHeldUp: boolean;
}

/** `notAccepted`: the phone failed to take an alarm although everything is allowed. */
export type NotificationTrouble = 'denied' | 'blocked' | 'inexact' | 'muted' | 'notAccepted';

export function createAlarms(context: Context, notifications: Notifications, scheduler: Scheduler) {
  const { db, commit, time, randomId } = context;

  async function overview() {
    const access = await notifications.access();
    const pending = await scheduler.pendingIds();
    const now = time.now();
    const obstacle = alarmObstacle(access);
    const alarms = (await switchedAlarms(db, now)).map((alarm): AlarmStatus => {
      const isOn = alarm.isWanted && !obstacle && ringsOf(alarm).every(({ id }) => pending.has(id));
      return {
        ...alarm,
        nextRing: isOn ? nextRing(alarm, now, time.timeZone()) : null,
        isHeldUp: alarm.isWanted && !isOn,
      };
    });

    function trouble(): NotificationTrouble | null {
      if (alarms.some(({ isHeldUp }) => isHeldUp)) return obstacle ?? 'notAccepted';
      if (access.permission === 'denied') return 'denied';
      return access.permission === 'granted' && access.alarms !== 'audible' ? access.alarms : null;
    }
    return { alarms, trouble: trouble(), now };
  }

  async function arm(tx: Transaction, alarm: SleepAlarm) {
    await switchOn(tx, alarm, time.timeZone());
    const wanted = (await switchedAlarms(tx.db, tx.now)).filter(({ isWanted }) => isWanted);
    if (wanted.flatMap(ringsOf).length > MOST_RINGS) throw new Refusal('tooManyAlarms');
  }

  return {
    overview,

    /** Adds or changes an alarm, and switches it on, as a phone's own clock does. */
    async save({ id = randomId(), ...plan }: AlarmPlan & { id?: string }) {
      await askPermission(context, notifications);
      await commit(async (tx) => {
        await saveRecords(tx, 'sleepAlarm', [{ id, ...plan }]);
        await arm(tx, { id, ...plan });
      });
      return id;
    },

    async setOn(id: string, isOn: boolean) {
      if (!isOn) return commit((tx) => switchOff(tx, id));
      await askPermission(context, notifications);
      return commit(async (tx) => arm(tx, await requireRecord(tx, 'sleepAlarm', id)));
    },

    remove: (id: string) => deleteWithUndo(commit, 'sleepAlarm', id),
  };
}
