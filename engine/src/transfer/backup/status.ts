import { addDays, calendarDateSchema, localDate, momentAt, type CalendarDate } from '@abt/core';
import { accountStatus } from '../../account/state';
import { findProfile } from '../../profile/queries';
import { localValue } from '../../store/localValue';
import type { Db } from '../../store/store';
import type { Time } from '../../time';
import type { Transaction } from '../../writes/commit';

const DAYS_UNTIL_NUDGE = 30;

const lastBackupOn = localValue('lastBackupOn', calendarDateSchema.nullable(), null);
const nudgeDismissedOn = localValue('backupNudgeDismissedOn', calendarDateSchema.nullable(), null);

export async function noteBackup(tx: Transaction, madeOn: CalendarDate) {
  const last = await lastBackupOn.read(tx.db);
  if (last === null || madeOn > last)
    await lastBackupOn.write(tx, madeOn < tx.today ? madeOn : tx.today);
}

export const dismissNudge = (tx: Transaction) => nudgeDismissedOn.write(tx, tx.today);

export async function backupStatus(db: Db, time: Time) {
  const [lastOn, dismissedOn, profile, account] = await Promise.all([
    lastBackupOn.read(db),
    nudgeDismissedOn.read(db),
    findProfile(db),
    accountStatus(db),
  ]);
  const startedOn = localDate(momentAt(profile?.createdAt ?? time.now(), time.timeZone()));
  const aMonthAgo = addDays(time.today(), -DAYS_UNTIL_NUDGE);
  const isOld = [startedOn, lastOn, dismissedOn].every(
    (date) => date === null || date <= aMonthAgo,
  );
  return { lastOn, isDue: isOld && account.mode !== 'cloud' };
}
