import { localDate, localTime, momentAt } from '@abt/core';

async function listed({ engine, notifications, clock }, list) {
  await engine.idle();
  return notifications.state()[list].map(({ at, topic }) => {
    const moment = momentAt(at, clock.timeZone());
    return `${localDate(moment).slice(5)} ${localTime(moment)} ${topic.kind}`;
  });
}

// Both give lines such as "03-11 07:00 alarm", on the phone's present clock.
export const pending = (phone) => listed(phone, 'pending');
export const delivered = (phone) => listed(phone, 'delivered');

/** The user changes the phone's settings and comes back. */
export async function changeAccess({ notifications, appState, engine }, changes) {
  notifications.setAccess(changes);
  appState.setActive(true);
  await engine.idle();
}
