import type { Context } from '../context';
import { storedPreferences } from '../preferences';
import type { Notifications } from './notifications';

/** Shows the phone's prompt if it still has one. Resolves to whether notifications are allowed. */
export async function askPermission({ db, commit }: Context, notifications: Notifications) {
  const permission = async () => (await notifications.access()).permission;
  if ((await permission()) === 'askable') {
    await notifications.requestPermission((await storedPreferences.read(db)).language);
    // The scheduler and the screens learn of the answer as of any other change.
    await commit((tx) => {
      tx.touchLocal('reminders.permission');
      return Promise.resolve();
    });
  }
  return (await permission()) === 'granted';
}
