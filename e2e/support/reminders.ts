/** Adds an alarm on the alarm screen, from Today. */
export async function addAlarm(phone, time, weekdays = []) {
  await phone.open('Sleep');
  await phone.open('Alarm');
  await phone.tap('Add alarm');
  await phone.fill({ Time: time });
  for (const name of weekdays) await phone.sheet.getByRole('checkbox', { name }).click();
  await phone.tap('Save');
}

export const scheduledNotifications = ({ panel }) =>
  panel.getByRole('list', { name: 'Scheduled notifications' }).getByRole('listitem');

/** Newest first. */
export const deliveredNotifications = ({ panel }) =>
  panel.getByRole('article', { name: 'Delivered notification' });
