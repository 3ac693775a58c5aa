import { instantSchema, nextRing, type Instant, type SleepAlarm } from '@abt/core';
import { z } from 'zod';
import type { Context } from '../context';
import { localValue } from '../store/localValue';
import type { Db } from '../store/store';
import type { Transaction } from '../writes/commit';
import { planned, type Planned } from './planned';
import { sleepAlarms } from './tables';

/** The alarms that were switched on on this phone, and when each that rings once is due. */
const alarmSwitches = localValue(
  'reminders.alarmSwitches',
  z.array(z.object({ alarmId: z.string(), onceAt: instantSchema.nullable() })),
  [],
);

export interface SwitchedAlarm extends SleepAlarm {
  /** False again once an alarm that rings once has rung. */
  isWanted: boolean;
  onceAt: Instant | null;
}

/** Earliest time of day first. */
export async function switchedAlarms(db: Db, now: Instant): Promise<SwitchedAlarm[]> {
  const { id, time, weekdays } = sleepAlarms;
  const [alarms, switches] = await Promise.all([
    db.select({ id, time, weekdays }).from(sleepAlarms).orderBy(time, id),
    alarmSwitches.read(db),
  ]);
  return alarms.map((alarm) => {
    const on = switches.find(({ alarmId }) => alarmId === alarm.id);
    const onceAt = on?.onceAt ?? null;
    return { ...alarm, onceAt, isWanted: on !== undefined && (onceAt ?? Infinity) > now };
  });
}

export function ringsOf({ id, time, weekdays, isWanted, onceAt }: SwitchedAlarm): Planned[] {
  if (onceAt !== null) return [planned({ kind: 'alarm' }, { at: onceAt }, id)];
  return isWanted
    ? weekdays.map((weekday) => planned({ kind: 'alarm' }, { weekday, time }, id))
    : [];
}

const dueOnce = (alarm: SleepAlarm, now: Instant, timeZone: string) =>
  alarm.weekdays.length === 0 ? nextRing(alarm, now, timeZone).at : null;

const otherSwitches = async ({ db }: Transaction, id: string) =>
  (await alarmSwitches.read(db)).filter(({ alarmId }) => alarmId !== id);

export async function switchOn(tx: Transaction, alarm: SleepAlarm, timeZone: string) {
  const on = { alarmId: alarm.id, onceAt: dueOnce(alarm, tx.now, timeZone) };
  await alarmSwitches.write(tx, [...(await otherSwitches(tx, alarm.id)), on]);
}

export const switchOff = async (tx: Transaction, id: string) =>
  alarmSwitches.write(tx, await otherSwitches(tx, id));

/** Moves the alarms that ring once after a journey, or after an edit on another phone. */
export async function followWallClock({ db, commit, time }: Context) {
  async function outdated(within: Db) {
    const now = time.now();
    return (await switchedAlarms(within, now)).filter(
      (alarm) => alarm.isWanted && alarm.onceAt !== dueOnce(alarm, now, time.timeZone()),
    );
  }
  if ((await outdated(db)).length === 0) return;
  await commit(async (tx) => {
    for (const alarm of await outdated(tx.db)) await switchOn(tx, alarm, time.timeZone());
  });
}
