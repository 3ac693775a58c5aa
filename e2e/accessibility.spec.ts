import { PROTOCOL_WEEK } from '../test/measuring-week/protocolWeek';
import {
  newEmail,
  prepareDeletion,
  setAirplaneMode,
  signIn,
  signInFromSettings,
  test as testWithServer,
} from './support/account';
import { auditScreen } from './support/audit';
import { bluetoothPanel, operateDevice, pairDevice } from './support/devices';
import { typeSittingReading } from './support/measuringWeek';
import { emulateSystemSettings, ENGLISH_LIGHT, GERMAN_DARK } from './support/systemSettings';
import { expect, test } from './support/test';
import { chooseFile, downloadWith } from './support/transfer';

// Audits every screen and sheet for screen readers, contrast, small phones, tablets and large text.

test.describe.configure({ timeout: 600_000 });

const BACK = '(Back|Close)$';

const waitUntilCovered = ({ page }, elementHandle) =>
  page.waitForFunction(
    (element) => !element.isConnected || element.closest('[inert]'),
    elementHandle,
  );

/** Taps each button in turn, and waits until the screen or sheet that it is on has left the front. */
async function navigate(phone, ...buttonNames) {
  for (const name of buttonNames) {
    const heading = await phone.app.getByRole('heading').first().elementHandle();
    await phone.open(name);
    await waitUntilCovered(phone, heading);
  }
}

/** Follows the buttons ever deeper, and audits each destination. */
async function auditPath(phone, ...buttonNames) {
  for (const name of buttonNames) {
    await navigate(phone, name);
    await auditScreen(phone);
  }
}

/** Audits the destination of each button, and returns from it. */
async function auditEach(phone, ...buttonNames) {
  for (const name of buttonNames) {
    await auditPath(phone, name);
    await navigate(phone, BACK);
  }
}

/** For a sheet that gets its texts as props: they keep the language in which it was opened. */
async function auditOpenedInGerman(phone, buttonName) {
  const button = await phone.row(buttonName).first().elementHandle();
  await emulateSystemSettings(phone.page, GERMAN_DARK);
  await button.click();
  await waitUntilCovered(phone, button);
  await expect(phone.button('Schließen')).toBeVisible();
  await emulateSystemSettings(phone.page, ENGLISH_LIGHT);
  await auditScreen(phone);
  await navigate(phone, BACK);
}

async function auditWhenVisible(phone, locator) {
  await expect(locator).toBeVisible();
  await auditScreen(phone);
}

async function auditTab(phone, name) {
  await phone.tab(name);
  await auditWhenVisible(phone, phone.heading(name));
}

async function openTab(phone, name) {
  await phone.tab(name);
  await expect(phone.heading(name)).toBeVisible();
}

async function loadSampleData(phone) {
  await phone.operate('Load 90 days');
  await expect(phone.row('Details: ')).toHaveCount(5);
}

test('onboarding, empty screens, entry forms and the warning', async ({ phone }) => {
  await auditScreen(phone);
  await auditEach(phone, 'Privacy', 'Use locally');
  await phone.onboard();
  await auditScreen(phone);
  await auditEach(phone, 'Sleep', 'Body', 'Heart');
  await auditPath(phone, 'Activity', 'All entries');
  await navigate(phone, 'Connect a device');
  await expect(phone.heading('Devices')).toBeVisible();
  await openTab(phone, 'Today');

  await auditPath(phone, 'Add entry', 'Steps', 'Date');
  await navigate(phone, BACK, BACK, 'Add entry');
  await auditEach(phone, 'Sleep');
  await navigate(phone, 'Add entry');
  await auditEach(phone, 'Weight');

  await navigate(phone, 'Add entry', 'Blood pressure');
  await phone.fill({ Systolic: 185, Diastolic: 999 });
  await phone.tap('Save');
  await auditWhenVisible(phone, phone.sheet.getByRole('alert').first());
  await auditEach(phone, 'Close');
  await phone.fill({ Diastolic: 125 });
  await phone.tap('Save');
  await auditWhenVisible(phone, phone.button('I have read this'));
  await auditPath(phone, 'I have read this');
});

test('Today, the companion, activity, sleep and alarms', async ({ phone }) => {
  await loadSampleData(phone);
  await auditScreen(phone);
  await auditPath(phone, '\\d+.*Pip', 'Name and look');
  await navigate(phone, BACK, BACK);
  await auditPath(phone, 'Activity');
  await navigate(phone, 'All entries');
  await auditPath(phone, 'Go to date');
  await phone.sheet.getByText('2', { exact: true }).click();
  await auditWhenVisible(phone, phone.button('Show latest'));
  await navigate(phone, BACK, BACK);
  await auditPath(phone, 'Sleep');
  await auditEach(phone, 'All entries');
  await auditPath(phone, 'Alarm', 'Add alarm');
  await navigate(phone, 'Save');
  await auditWhenVisible(phone, phone.app.getByRole('switch'));
});

test('body and heart', async ({ phone }) => {
  await loadSampleData(phone);
  await auditPath(phone, 'Body');
  await auditEach(phone, 'All entries', 'BMI', 'Fat', '.*goal');
  await navigate(phone, BACK);
  await auditPath(phone, 'Heart');
  await auditEach(phone, 'All entries', 'What the categories', 'Report');
});

test('a new, a running, a finished and an earlier measuring week', async ({ phone }) => {
  await phone.onboard();
  await navigate(phone, 'Heart');
  await auditPath(phone, 'Measuring week', 'Start a measuring week');
  await navigate(phone, 'Start');
  await auditWhenVisible(phone, phone.button('Measure now'));
  await auditOpenedInGerman(phone, 'End the week early');
  await auditPath(phone, 'Measure now');
  await phone.tap('Skip the wait');
  await auditWhenVisible(phone, phone.button('Type the reading'));
  await typeSittingReading(phone, 138, 88);
  await phone.tap('Skip the wait');
  await typeSittingReading(phone, 134, 86);
  await auditWhenVisible(phone, phone.heading('Both readings are in'));
  await navigate(phone, BACK, BACK, BACK);

  await phone.setClock('2027-03-18T12:00');
  const rows = PROTOCOL_WEEK.map(({ at, systolic, diastolic }) => [at, systolic, diastolic].join());
  await openTab(phone, 'Settings');
  await navigate(phone, 'Import a file');
  await chooseFile(phone, 'pressure.csv', ['Date,Sys,Dia', ...rows].join('\n'));
  await phone.tap(/^Import \d+/);
  await phone.tap('Done');
  await openTab(phone, 'Today');
  await auditPath(phone, 'Your measuring week is over');
  await navigate(phone, 'Start a new week', 'Start');
  await auditPath(phone, '10\\sMar');
});

test('habits, tips and the weekly review', async ({ phone }) => {
  await loadSampleData(phone);
  await auditEach(phone, 'Tip of the day');
  await auditPath(phone, 'Details: Walk');
  await auditEach(phone, 'Reminder', '(Days|Target)');
  await auditOpenedInGerman(phone, 'Learn more');
  await navigate(phone, BACK);
  await auditTab(phone, 'Habits');
  await auditEach(phone, 'Write your own habit', 'Weekly review');
  await phone.choose('Tips');
  await auditWhenVisible(phone, phone.row('Eat fruit'));
  await phone.choose('Library');
  await auditWhenVisible(phone, phone.row('Walk during').first());
  await auditPath(phone, 'Walk during');
});

test('pairing a device', async ({ phone }) => {
  await phone.onboard();
  await operateDevice(phone, 'omronCuff', 'Take a reading', { User: 1 });
  await auditTab(phone, 'Devices');
  await navigate(phone, 'Add device');
  await auditWhenVisible(phone, phone.row('BF720'));
  await auditEach(phone, 'Beurer BM85');
  await auditOpenedInGerman(phone, 'Colmi');
  await auditPath(phone, 'BF720', 'Use my existing user');
  await navigate(phone, BACK, BACK);
  await auditPath(phone, 'Omron 7C2E');
  await phone.tap('None of these');
  await auditWhenVisible(phone, phone.heading('Take a reading now'));

  await operateDevice(phone, 'omronCuff', 'Take a reading', { User: 2, Systolic: 121 });
  await navigate(phone, '121/79', 'Omron 7C2E');
  await auditOpenedInGerman(phone, 'You on this device');
});

test('a paired device and the health store', async ({ phone }) => {
  await phone.onboard();
  await pairDevice(phone, 'Basic BPM');
  await phone.operate('Store 400 days');
  await phone.panel.getByLabel('Allow older history').uncheck();
  await phone.tap('Import everything');
  await auditWhenVisible(phone, phone.text(/Last import/));
  await auditPath(phone, 'Basic BPM');
  await auditOpenedInGerman(phone, 'Forget this device');
  await navigate(phone, BACK);
  await openTab(phone, 'Today');

  await operateDevice(phone, 'basicCuff', 'New batteries (resets the clock)');
  await bluetoothPanel(phone).getByLabel('In range').uncheck();
  for (const Systolic of [128, 118, 121]) {
    await operateDevice(phone, 'basicCuff', 'Take a reading', { Systolic });
  }
  await bluetoothPanel(phone).getByLabel('In range').check();
  await auditPath(phone, 'Review', 'Set time');
  await navigate(phone, BACK, BACK);
  await auditPath(phone, 'Heart', 'Show all days', '\\d+–');
});

test('settings, backup, import, and a task that fails or is under way', async ({ phone }) => {
  await phone.onboard();
  await auditTab(phone, 'Settings');
  await auditEach(phone, 'Profile', 'Step goal', 'Export as CSV', 'Delete all local');
  await auditPath(phone, 'Save a backup');
  const backup = await downloadWith(phone, 'Choose where to save it');
  await auditWhenVisible(phone, phone.button('Yes, it is saved'));
  await navigate(phone, BACK);
  await auditPath(phone, 'Restore a backup');
  await chooseFile(phone, backup.name, backup.bytes);
  await auditWhenVisible(phone, phone.button('Restore'));
  await phone.tap('Restore');
  await auditWhenVisible(phone, phone.heading('Backup restored'));
  await navigate(phone, BACK);

  await auditPath(phone, 'Import a file');
  await chooseFile(phone, 'diary.csv', 'Date,Steps\n01/02/2027,9120\nsoon,1');
  await auditWhenVisible(phone, phone.button(/Day first/));
  await phone.tap(/Day first/);
  await auditWhenVisible(phone, phone.button(/^Import 1/));
  await phone.tap(/^Import 1/);
  await auditWhenVisible(phone, phone.button('Done'));

  await navigate(phone, BACK, 'Undo the last import');
  await phone.panel.getByLabel('Storage is full').check();
  await phone.tap('Undo import');
  await auditWhenVisible(phone, phone.sheet.getByRole('alert'));
  await phone.panel.getByLabel('Storage is full').uncheck();
  await phone.panel.getByLabel('Saving hangs').check();
  await phone.tap('Undo import');
  await auditWhenVisible(phone, phone.sheet.getByRole('progressbar'));
});

test('a crashed sheet, a crashed screen and a failure at startup', async ({ phone }) => {
  const crashHeading = phone.heading('This could not be shown');
  await phone.onboard();
  await openTab(phone, 'Settings');
  await phone.panel.getByLabel('Reading fails').check();

  await navigate(phone, 'Delete all local data');
  await auditWhenVisible(phone, crashHeading);
  await navigate(phone, BACK);
  await phone.tab('Habits');
  await auditWhenVisible(phone, crashHeading);
  await phone.launch();
  await auditWhenVisible(phone, phone.text('Nothing was deleted'));
});

testWithServer('the account', async ({ phone, secondPhone }) => {
  const email = newEmail();
  await phone.onboard();
  await signInFromSettings(phone, newEmail());
  await auditScreen(phone);
  await auditOpenedInGerman(phone, 'Sign out');
  await navigate(phone, 'Sign out');
  await phone.tap('Sign out');
  await signIn(phone, email);
  await auditWhenVisible(phone, phone.heading('Whose diary is this?'));
  await auditOpenedInGerman(phone, 'Remove it from this phone');
  await navigate(phone, 'Upload this diary');
  await expect(phone.text(/^Today \d\d:\d\d$/)).toBeVisible();

  await signIn(secondPhone, email);
  await prepareDeletion(secondPhone);
  await auditScreen(secondPhone);
  await setAirplaneMode(secondPhone, true);
  await secondPhone.tap('Delete all my data');
  await auditWhenVisible(secondPhone, secondPhone.button('Withdraw'));
  await auditOpenedInGerman(secondPhone, 'Withdraw');

  await setAirplaneMode(phone, true);
  await openTab(phone, 'Today');
  await auditEach(phone, 'Not synced');

  await setAirplaneMode(secondPhone, false);
  await expect(secondPhone.button('Use locally')).toBeVisible();
  await setAirplaneMode(phone, false);
  await auditWhenVisible(phone, phone.heading('Your account was deleted'));
});
