import {
  bluetoothPanel,
  deviceCard,
  measurePressure,
  operateDevice,
  pairCuff,
  pairDevice,
} from './support/devices';
import { deliveredNotifications } from './support/reminders';
import { expect, test } from './support/test';

test('a critical reading in the background notifies, and warns on opening', async ({ phone }) => {
  await phone.onboard();
  await pairCuff(phone);
  const isAway = phone.panel.getByLabel('App is in the background');

  await isAway.check();
  await measurePressure(phone, { user: 2, systolic: 200, diastolic: 110 });
  await measurePressure(phone, { systolic: 185, diastolic: 95 });
  await expect(deliveredNotifications(phone)).toHaveText([/A reading needs your attention/]);

  await phone.reload();
  await phone.tap('I have read this');
  await expect(phone.row('Heart')).toContainText('185/95');
});

test('pairing a cuff with two users asks which reading is the user’s', async ({ phone }) => {
  await phone.onboard();
  await operateDevice(phone, 'omronCuff', 'Take a reading', { User: 1, Systolic: 150 });
  await phone.tab('Devices');
  await phone.tap('Add device');
  await phone.open('Omron 7C2E');
  await phone.tap('None of these');
  await expect(phone.heading('Take a reading now')).toBeVisible();

  await operateDevice(phone, 'omronCuff', 'Take a reading', { User: 2, Systolic: 121 });
  await phone.open('121/79');

  await phone.tab('Today');
  await expect(phone.row('Heart')).toContainText('121/79');
});

test('doubtful readings count only once the user has decided', async ({ phone }) => {
  await phone.onboard();
  await pairDevice(phone, 'Xiaomi Mi Scale');
  await pairDevice(phone, 'Basic BPM');
  await phone.tab('Today');

  await operateDevice(phone, 'miScaleV1', 'Step on', { kg: 100 });
  await expect(phone.row('Body')).toContainText('100.0');
  await operateDevice(phone, 'miScaleV1', 'Step on', { kg: 62 });
  await expect(phone.text('Is 62.0 kg yours?').first()).toBeVisible();
  await phone.tap('Not mine');
  await expect(phone.row('Body')).toContainText('100.0');

  await operateDevice(phone, 'basicCuff', 'New batteries (resets the clock)');
  await bluetoothPanel(phone).getByLabel('In range').uncheck();
  await operateDevice(phone, 'basicCuff', 'Take a reading', { Systolic: 190 });
  await operateDevice(phone, 'basicCuff', 'Take a reading', { Systolic: 118 });
  await bluetoothPanel(phone).getByLabel('In range').check();
  await phone.tap('I have read this');
  await expect(phone.row('Heart')).toContainText('118/79');

  await phone.operate('+1 hour');
  await operateDevice(phone, 'miScaleV1', 'Step on', { kg: 93 });
  await phone.tap('Review');
  await phone.tap('Mine');
  await phone.tap('Set time');
  await phone.tap('Save');
  await phone.tap('Done');
  await expect(phone.row('Body')).toContainText('93.0');
  await expect(phone.row('Heart')).toContainText('190/79');
});

test('a toast leaves the main action of a tab uncovered', async ({ phone }) => {
  await phone.onboard();
  await pairDevice(phone, 'Basic BPM');
  const mainAction = await phone.button('Add device').boundingBox();

  // Measured inside the page, so that the toast's timeout cannot come first.
  const [toastBottom] = await Promise.all([
    phone.page.waitForFunction(
      () => document.querySelector('main.phone [role=status]')?.getBoundingClientRect().bottom,
    ),
    phone.tap('Sync now'),
  ]);

  expect(await toastBottom.jsonValue()).toBeLessThanOrEqual(mainAction.y);
});

test('a device goes out of reach, comes back and is forgotten', async ({ phone }) => {
  await phone.onboard();
  await pairDevice(phone, 'BF720', 'Create a new user');
  const card = deviceCard(phone, 'BF720');
  const controls = bluetoothPanel(phone);
  await expect(card).toContainText('Battery 86%');

  await controls.getByLabel('Bluetooth is on').uncheck();
  await expect(phone.text('Bluetooth is off')).toBeVisible();
  await controls.getByLabel('Bluetooth is on').check();

  await phone.page.clock.install();
  await operateDevice(phone, 'analysingScale', 'Drain the battery');
  await controls.getByLabel('In range').uncheck();
  await phone.tap('Sync now');
  await expect(card).toContainText('Syncing');
  await phone.page.clock.fastForward(20_000);
  await expect(card).toContainText('Unreachable');
  await controls.getByLabel('In range').check();
  await phone.tap('Try again');
  await expect(card).toContainText('Battery low, 9%');

  await phone.open('BF720');
  await phone.tap('Forget this device');
  await phone.tap('Forget');
  await expect(phone.heading('Readings without typing')).toBeVisible();
});
