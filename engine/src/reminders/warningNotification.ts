import { MINUTE_MS } from '@abt/core';
import type { Context } from '../context';
import { pendingWarning, WARNING_QUEUED } from '../heart/warnings';
import { storedPreferences } from '../preferences';
import type { Notifications } from './notifications';

const ID = 'warning';

/** A cuff sends its memory one reading at a time, and one sync should sound once. */
const ONE_SYNC_MS = 2 * MINUTE_MS;

/** Notifies at once, past the scheduler's queue: a woken app has only seconds. */
export function notifyOfUnseenWarnings(context: Context, notifications: Notifications) {
  const { db, time, appState, spawn, unsavedWarnings } = context;
  let notifiedAt = -Infinity;

  async function notify() {
    // A reading that is saved late may have been dismissed already.
    if (!(await pendingWarning(db, unsavedWarnings))) return;
    if (Math.abs(time.now() - notifiedAt) <= ONE_SYNC_MS) return;
    notifiedAt = time.now();
    try {
      const { language } = await storedPreferences.read(db);
      await notifications.schedule({ id: ID, topic: { kind: 'warning' }, trigger: null, language });
    } catch (error) {
      notifiedAt = -Infinity;
      throw error;
    }
  }

  context.onChange(({ local }) => {
    if (local.has(WARNING_QUEUED) && !appState.isActive()) spawn(notify());
  });

  // The warning itself is on screen now.
  context.onOpen(() => {
    notifiedAt = -Infinity;
    return notifications.dismiss(ID);
  });
}
