import { adoptHabit, checkbox } from './support/habits';
import { addAlarm, deliveredNotifications, scheduledNotifications } from './support/reminders';
import { expect, test } from './support/test';

test.beforeEach(({ phone }) => phone.onboard());

test('an alarm is off, with a way on, whenever the phone would not ring it on time', async ({
  phone,
}) => {
  const alarm = phone.app.getByRole('switch', { name: 'Alarm at 06:45, Mon–Wed' });
  await phone.panel.getByLabel('Deny exact alarms').check();
  await addAlarm(phone, '645', ['Wednesday', 'Monday', 'Tuesday']);
  await expect(phone.text('Android could ring up to an hour late')).toBeVisible();
  await expect(alarm).not.toBeChecked();

  await phone.tap('Open settings');
  await expect(alarm).toBeChecked();
  await expect(scheduledNotifications(phone)).toContainText(['03-15 06:45', '03-16', '03-17']);

  await phone.tap('Test the alarm');
  await expect(deliveredNotifications(phone)).toContainText('Test alarm');

  await phone.panel.getByLabel('Deny notifications').check();
  await expect(alarm).not.toBeChecked();
  await alarm.click();
  await phone.tap('Open settings');
  await expect(phone.panel).toContainText('Open the phone’s settings');
  await expect(phone.text('Notifications are off')).toBeVisible();
  await expect(alarm).not.toBeChecked();

  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.heading('Today')).toBeVisible();
  await expect(phone.text('Notifications are off')).toBeVisible();

  await phone.tab('Settings');
  await phone.open('Alarm');
  await phone.tap('Leave off');
  await phone.panel.getByLabel('Deny notifications').uncheck();
  await expect(phone.text('Notifications are off')).toBeHidden();
  await expect(scheduledNotifications(phone)).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.row('Alarm')).toContainText('Off');
});

test('“Measure again” closes the warning, and its reminder opens the form from a cold start', async ({
  phone,
}) => {
  await phone.add('Blood pressure', { Systolic: 185, Diastolic: 95 });
  await phone.tap('Measure again in 5 minutes');
  await expect(phone.heading('Today')).toBeVisible();
  await expect(scheduledNotifications(phone)).toHaveText([/Time to measure again/]);

  await phone.operate('+5 min');
  await phone.panel.getByRole('button', { name: 'Tap with the app closed' }).click();

  await expect(phone.field('Systolic')).toBeVisible({ timeout: 60_000 });
  await phone.tap('Close');
  await expect(phone.heading('Heart')).toBeVisible();
});

test('a habit’s reminder skips the day that is done, speaks the user’s language and opens the habit', async ({
  phone,
}) => {
  const next = scheduledNotifications(phone).first();
  await adoptHabit(phone, 'Take the stairs once');
  await phone.open('Details: Take the stairs once');
  await phone.open('Reminder');
  await expect(phone.field('Time')).toHaveValue('15:00');
  await phone.fill({ Time: '1930' });
  await phone.tap('Save');
  await expect(next).toHaveText('2027-03-10 19:30 Take the stairs once');

  await phone.tap('Back');
  await checkbox(phone, 'Take the stairs once').click();
  await expect(next).toContainText('2027-03-11 19:30');

  await phone.tab('Settings');
  await expect(phone.row('Take the stairs once')).toContainText('19:30');
  await phone.choose('Deutsch');
  await expect(next).toContainText('Treppe');

  await phone.operate('Move the clock to the next');
  await deliveredNotifications(phone).getByRole('button', { name: 'Tap', exact: true }).click();
  await expect(phone.row('Erinnerung')).toContainText('19:30');
});
