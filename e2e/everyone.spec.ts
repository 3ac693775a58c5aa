import {
  newEmail,
  prepareDeletion,
  setAirplaneMode,
  signIn,
  signInFromSettings,
  test as testWithServer,
} from './support/account';
import { bluetoothPanel, operateDevice, pairDevice } from './support/devices';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';
import { chooseFile, downloadWith } from './support/transfer';

// Every screen and sheet, inspected for screen readers, contrast, small phones and large text.

test.describe.configure({ timeout: 300_000 });

const BACK = Symbol('back');

/** Opens each named button in turn, and inspects where it leads. */
async function tour(phone, ...steps) {
  for (const step of steps) {
    const front = await phone.app.getByRole('heading').first().elementHandle();
    await (step === BACK ? phone.tap(/^(Back|Close)$/) : phone.open(step));
    await phone.page.waitForFunction(
      (heading) => !heading.isConnected || heading.closest('[inert]'),
      front,
    );
    if (step !== BACK) await inspect(phone);
  }
}

async function inspectTab(phone, name) {
  await phone.tab(name);
  await expect(phone.heading(name)).toBeVisible();
  await inspect(phone);
}

async function inspectOnceShown(phone, locator) {
  await expect(locator).toBeVisible();
  await inspect(phone);
}

test('onboarding, empty screens, forms and the warning', async ({ phone }) => {
  await inspect(phone);
  await tour(phone, 'Privacy', BACK, 'Use locally', BACK);
  await phone.onboard();
  await inspect(phone);
  await tour(phone, 'Activity', 'All entries', BACK, 'Add steps', 'Date', BACK, BACK, BACK);
  await tour(phone, 'Sleep', 'Add sleep', BACK, BACK, 'Body', 'Add weight', BACK, BACK);
  await tour(phone, 'Add entry', 'Blood pressure');
  await phone.fill({ Systolic: 185, Diastolic: 125 });
  await tour(phone, 'Save', 'I have read this');
});

test('activity, sleep, alarms and the companion', async ({ phone }) => {
  await phone.operate('Load 90 days');
  await inspectTab(phone, 'Today');
  await tour(
    phone,
    '\\d+.*Pip',
    'Name and look',
    BACK,
    BACK,
    'Activity',
    'All entries',
    BACK,
    BACK,
  );
  await tour(phone, 'Sleep', 'All entries', BACK, 'Alarm', 'Add alarm', 'Save');
});

test('body, heart and the measuring week', async ({ phone }) => {
  await phone.operate('Load 90 days');
  await tour(phone, 'Body', 'All entries', BACK, 'BMI', BACK, 'Fat', BACK, '.*goal', BACK, BACK);
  await tour(phone, 'Heart', 'All entries', BACK, 'What the categories', BACK, 'Report', BACK);
  await tour(phone, 'Measuring week', 'Start a measuring week', 'Start', 'Measure now');
});

test('habits, tips and the weekly review', async ({ phone }) => {
  await phone.operate('Load 90 days');
  await tour(
    phone,
    'Tip of the day',
    BACK,
    'Details: Walk',
    'Reminder',
    BACK,
    'Learn more',
    BACK,
    '(Days|Target)',
    BACK,
    BACK,
  );
  await inspectTab(phone, 'Habits');
  await tour(phone, 'Write your own habit', BACK, 'Weekly review', BACK);
  await phone.choose('Library');
  await inspect(phone);
});

test('devices and the health store', async ({ phone }) => {
  await phone.onboard();
  await inspectTab(phone, 'Devices');
  await tour(phone, 'Add device', 'BF720', BACK, BACK);
  await pairDevice(phone, 'Basic BPM');
  await phone.operate('Store 400 days');
  await phone.panel.getByLabel('Allow older history').uncheck();
  await phone.tap('Import everything');
  await inspectOnceShown(phone, phone.text(/Last import/));
  await tour(phone, 'Basic BPM', 'Forget this device', BACK, BACK);
  await phone.tab('Today');

  await operateDevice(phone, 'basicCuff', 'New batteries (resets the clock)');
  await bluetoothPanel(phone).getByLabel('In range').uncheck();
  for (const Systolic of [128, 118])
    await operateDevice(phone, 'basicCuff', 'Take a reading', { Systolic });
  await operateDevice(phone, 'basicCuff', 'Take a reading', { Systolic: 121 });
  await bluetoothPanel(phone).getByLabel('In range').check();
  await tour(phone, 'Review', 'Set time', BACK, BACK, 'Heart', 'Show all days', '\\d+–');
});

test('settings, backup and import', async ({ phone }) => {
  await phone.onboard();
  await inspectTab(phone, 'Settings');
  await tour(
    phone,
    'Profile',
    BACK,
    'Step goal',
    BACK,
    'Export as CSV',
    BACK,
    'Delete all local',
    BACK,
    'Save a backup',
  );
  const backup = await downloadWith(phone, 'Choose where to save it');
  await inspectOnceShown(phone, phone.button('Yes, it is saved'));
  await tour(phone, BACK, 'Restore a backup');
  await chooseFile(phone, backup.name, backup.bytes);
  await inspectOnceShown(phone, phone.button('Restore'));

  await tour(phone, BACK, 'Import a file');
  await chooseFile(phone, 'diary.csv', 'Date,Steps\n01/02/2027,9120\nsoon,1');
  await inspectOnceShown(phone, phone.button(/Day first/));
  await phone.tap(/Day first/);
  await inspectOnceShown(phone, phone.button(/^Import 1/));
  await phone.tap(/^Import 1/);
  await inspectOnceShown(phone, phone.button('Done'));
  await tour(phone, BACK, 'Undo the last import');
});

testWithServer('the account', async ({ phone }) => {
  await phone.onboard();
  await signInFromSettings(phone, newEmail());
  await inspect(phone);
  await phone.choose('Local');
  await phone.tap('Sign out');
  await signIn(phone, newEmail());
  await inspectOnceShown(phone, phone.heading('Whose diary is this?'));
  await phone.open('Upload this diary');

  await setAirplaneMode(phone, true);
  await phone.tab('Today');
  await tour(phone, 'Not synced', BACK);
  await prepareDeletion(phone);
  await inspect(phone);
  await phone.tap('Delete all my data');
  await inspectOnceShown(phone, phone.text('Not deleted yet'));
});
