import {
  newEmail,
  prepareDeletion,
  setAirplaneMode,
  signInFromSettings,
  test as testWithServer,
} from './support/account';
import { bluetoothPanel, operateDevice, pairDevice } from './support/devices';
import { adoptHabit, expectHabit } from './support/habits';
import { addAlarm, deliveredNotifications, scheduledNotifications } from './support/reminders';
import { expect, test } from './support/test';

test('1. a fresh install shows the waiting companion and no data on every tile', async ({
  phone,
}) => {
  await phone.onboard();

  await expect(phone.app.getByTestId('companion-waiting')).toBeVisible();
  await expect(phone.text('Pip is waiting')).toBeVisible();
  for (const tile of ['Activity', 'Sleep', 'Body', 'Heart']) {
    await expect(phone.row(tile)).toContainText('No data yet – add or connect');
  }
});

test('2. 10,000 steps at 180 cm are 7.47 km', async ({ phone }) => {
  await phone.onboard({ heightCm: 180 });
  await phone.add('Steps', { Steps: '10,000' });

  await phone.open('Activity');
  await expect(phone.text(/^Distance7\.47\skm/).last()).toBeVisible();
});

test('3. 81 kg at 180 cm is a BMI of 25.0 and overweight', async ({ phone }) => {
  await phone.onboard({ heightCm: 180 });
  await phone.add('Weight', { 'Weight, kg': 81 });
  await expect(phone.row('Body')).toContainText('BMI 25.0');

  await phone.open('Body');
  await expect(phone.row('BMI')).toHaveText(/^BMI\s25\.0Overweight$/);
});

test('4. 185/95 opens the full-screen warning and is coloured as crisis', async ({ phone }) => {
  await phone.onboard();
  await phone.add('Blood pressure', { Systolic: 185, Diastolic: 95 });

  const warning = phone.app.getByRole('alertdialog', { name: 'This reading is very high' });
  await expect(warning).toContainText(/185\/95.*Today 18:0\d.*chest or back pain.*measure again/);
  expect(await warning.boundingBox()).toEqual(await phone.app.boundingBox());
  await expect(phone.button('Add entry')).toHaveCount(0);
  await phone.tap('Call 112');
  await expect(phone.panel).toContainText('Dial 112');
  await phone.tap('I have read this');

  await phone.open('Heart');
  await expect(phone.row('185/95')).toContainText('Very high');
  await expect(phone.app.locator('path[fill="#A51D2D"]')).toBeVisible();
});

test('5. 110/120 is not saved, and the form says why', async ({ phone }) => {
  await phone.onboard();
  await phone.add('Blood pressure', { Systolic: 110, Diastolic: 120 });

  await expect(phone.sheet.getByRole('alert')).toHaveText('Diastolic must be lower than systolic.');
  await expect(phone.field('Diastolic')).toHaveValue('120');
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.row('Heart')).toContainText('No data yet');
});

test('6. a tracker’s 8,200 steps check "Walk 8,000 steps"', async ({ phone }) => {
  await phone.onboard();
  await adoptHabit(phone, 'Walk 8,000 steps');
  await expectHabit(phone, 'Walk 8,000 steps', { checked: false, streak: 0 });

  await operateDevice(phone, 'ring', 'Walk', { Steps: 8200 });
  await pairDevice(phone, 'Colmi R02 5A1C', 'Pair');

  await phone.tab('Today');
  await expectHabit(phone, 'Walk 8,000 steps', { checked: true, streak: 1 });
});

test('7. without permission, "Add device" explains and does not scan', async ({ phone }) => {
  await phone.onboard();
  await bluetoothPanel(phone).getByLabel('Bluetooth is allowed').uncheck();

  await phone.tab('Devices');
  await phone.tap('Add device');

  await expect(phone.text('Bluetooth is not allowed')).toBeVisible();
  await phone.tap('Open settings');
  await expect(phone.panel).toContainText('Open the phone’s settings');
  await expect(bluetoothPanel(phone)).toContainText('Scans: 0');

  await bluetoothPanel(phone).getByLabel('Bluetooth is allowed').check();
  await expect(bluetoothPanel(phone)).toContainText('Scans: 1');
});

test('8. in airplane mode a weight is saved and charted without an error', async ({
  phone,
  context,
}) => {
  await phone.onboard();
  await phone.add('Weight', { 'Weight, kg': 81, Time: '7:00' });
  await phone.open('Body');
  await setAirplaneMode(phone, true);
  await context.setOffline(true);

  await phone.tap('Add weight');
  await phone.fill({ 'Weight, kg': 80.4 });
  await phone.tap('Save');

  await expect(
    phone.app.getByRole('img', { name: /Lowest 80\.4\skg, highest 81\.0\skg/ }),
  ).toBeVisible();
  await expect(phone.row('80.4')).toBeVisible();
  await expect(phone.app.getByRole('alert')).toHaveCount(0);
});

testWithServer(
  '9. a reading added offline reaches the server after reconnecting',
  async ({ phone, backend }) => {
    const email = newEmail();
    await phone.onboard();
    await signInFromSettings(phone, email);
    await phone.tab('Today');

    await setAirplaneMode(phone, true);
    await phone.add('Blood pressure', { Systolic: 124, Diastolic: 79 });
    await expect(phone.button('Not synced')).toBeVisible();
    expect(await backend.rowsOf(email, 'pressure_readings')).toEqual([]);

    await setAirplaneMode(phone, false);
    await expect(phone.button('Not synced')).toBeHidden();
    expect(await backend.rowsOf(email, 'pressure_readings')).toMatchObject([
      { systolic: 124, diastolic: 79 },
    ]);
  },
);

testWithServer(
  '10. a deletion request erases the account and returns to onboarding',
  async ({ phone, backend }) => {
    const email = newEmail();
    await phone.operate('Load 90 days');
    await signInFromSettings(phone, email);
    const accountId = await backend.accountIdOf(email);
    expect(await backend.rowsOf(email, 'body_measurements')).toHaveLength(90);

    await prepareDeletion(phone);
    await phone.tap('Delete all my data');

    await expect(phone.button('Use locally')).toBeVisible();
    expect(await backend.tablesMentioning(email, accountId)).toEqual([]);
  },
);

test('11. an alarm set for tomorrow 07:00 fires at 07:00', async ({ phone }) => {
  await phone.onboard();
  await addAlarm(phone, '7:00');
  await expect(phone.app.getByRole('switch')).toBeChecked();
  await expect(phone.text(/^Tomorrow\s· in 1[23]\sh/)).toBeVisible();

  await phone.setClock('2027-03-11T06:59');
  await expect(scheduledNotifications(phone)).toHaveCount(1);
  await expect(deliveredNotifications(phone)).toHaveCount(0);

  await phone.setClock('2027-03-11T07:00');
  await expect(deliveredNotifications(phone)).toContainText('2027-03-11 07:00 Time to wake up');
  await expect(phone.app.getByRole('switch')).not.toBeChecked();
});

test('12. sleep from 23:00 to 06:30 with 90 deep and 20 awake is 7 h 30 min with 340 min light', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.add('Sleep', {
    'Bed time': '2300',
    'Wake time': '630',
    'Deep sleep, min': 90,
    'Awake, min': 20,
  });
  await expect(phone.row('Sleep')).toContainText('7 h 30 min');

  await phone.open('Sleep');
  await expect(phone.app).toContainText('Last night7 h 30 min');
  await expect(phone.text(/^Light340\smin$/)).toBeVisible();
  await expect(phone.text('23:00–06:30 · 7 h 10 min asleep')).toBeVisible();
});
