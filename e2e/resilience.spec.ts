import {
  newEmail,
  prepareDeletion,
  signInFromSettings,
  test as testWithServer,
} from './support/account';
import { measurePressure, pairCuff } from './support/devices';
import { expect, test } from './support/test';

/** Gives the storage one of the panel's faults while `steps` last. */
async function withFault(phone, label, steps) {
  await phone.panel.getByLabel(label).check();
  await steps();
  await phone.panel.getByLabel(label).uncheck();
}

/** Ends the app between the server's work and its reply. Resolves once the app has asked again. */
async function reloadBeforeReply({ page }, method, action) {
  const isAwaited = (traffic) => traffic.request().method() === method;
  let reply;
  await page.route(/\/(sync|account)\b/, async (route) => {
    if (!reply && isAwaited(route)) reply = await route.fetch();
    else await route.fallback();
  });
  await action();
  await expect.poll(() => reply?.ok()).toBe(true);
  await Promise.all([page.waitForResponse(isAwaited), page.reload()]);
}

test('local use makes no request beyond loading the app', async ({ phone, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));
  await phone.reload();
  await expect(phone.heading('Welcome')).toBeVisible();
  expect(new Set(requests.splice(0).map((url) => new URL(url).origin))).toEqual(new Set([baseURL]));

  await phone.onboard();
  await phone.operate('Load 90 days');
  await phone.add('Blood pressure', { Systolic: 128, Diastolic: 82 });
  for (const tile of ['Activity', 'Sleep', 'Body', 'Heart']) {
    await phone.open(tile);
    await phone.tap('Back');
  }
  await phone.operate('+1 day');
  for (const tab of ['Habits', 'Devices', 'Settings']) await phone.tab(tab);
  await expect(phone.row('Profile')).toBeVisible();

  expect(requests).toEqual([]);
});

test('a full disk is reported, and what was typed or measured is kept', async ({ phone }) => {
  await phone.onboard();
  await withFault(phone, 'Storage is full', async () => {
    await phone.add('Steps', { Steps: 4321 });
    await expect(phone.sheet.getByRole('alert')).toContainText('nothing was changed');
  });

  await phone.tap('Save');
  await expect(phone.row('Activity')).toContainText('4,321');
  await pairCuff(phone);
  await withFault(phone, 'Storage is full', async () => {
    await phone.reload();
    await expect(phone.row('Activity')).toContainText('4,321');
    await measurePressure(phone, { systolic: 133, diastolic: 84 });
    await expect(phone.text('storage is full')).toBeVisible();
  });
  await expect(phone.row('Heart')).toContainText('133/84');
  await expect(phone.text('storage is full')).toBeHidden();
});

test.describe('a reload leaves the diary unchanged', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.onboard();
    await phone.add('Steps', { Steps: 4321 });
  });

  test('in the middle of a save', async ({ phone }) => {
    await phone.tap('Add entry');
    await phone.tap('Steps');
    await phone.fill({ Steps: 9999 });
    await phone.panel.getByLabel('Saving hangs').check();
    await phone.tap('Save');
    await expect(phone.sheet).toBeVisible();

    await phone.reloadWithoutDiskFaults();

    await expect(phone.row('Activity')).toContainText('4,321');
  });

  test('in the middle of a wipe', async ({ phone }) => {
    await phone.tab('Settings');
    await phone.open('Delete all local data');
    await phone.fill({ 'Type DELETE to confirm': 'delete' });
    await phone.panel.getByLabel('Saving hangs').check();
    await phone.tap('Delete everything');

    await phone.reloadWithoutDiskFaults();

    await expect(phone.row('Activity')).toContainText('4,321');
  });
});

testWithServer(
  'a sync and a deletion that a reload cuts short are finished afterwards',
  async ({ phone, backend }) => {
    const email = newEmail();
    await phone.onboard();
    await signInFromSettings(phone, email);
    await phone.tab('Today');

    await reloadBeforeReply(phone, 'POST', () => phone.add('Steps', { Steps: 4321 }));
    await expect(phone.row('Activity')).toContainText('4,321');
    expect(await backend.rowsOf(email, 'activity_days')).toHaveLength(1);

    await prepareDeletion(phone);
    await reloadBeforeReply(phone, 'DELETE', () => phone.tap('Delete all my data'));
    await expect(phone.button('Use locally')).toBeVisible();
    expect(await backend.tablesMentioning(email)).toEqual([]);
  },
);

test('a database that cannot be opened is explained, and a retry finds the diary whole', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.add('Steps', { Steps: 4321 });
  await expect(phone.sheet).toBeHidden();

  for (const [fault, explanation] of [
    ['A migration fails', 'It is unchanged, and nothing is lost'],
    ['The database is newer', 'Update the app to open it'],
    ['Reading fails', 'Nothing was deleted'],
  ]) {
    await withFault(phone, fault, async () => {
      await phone.reload();
      await phone.tap('Try again');
      await expect(phone.text(explanation)).toBeVisible();
    });
    await phone.tap('Try again');
    await expect(phone.row('Activity')).toContainText('4,321');
  }
});

test('a screen or a sheet that crashes offers a way back, and a second try', async ({ phone }) => {
  const crash = phone.heading('This could not be shown');
  await phone.onboard();
  await phone.tab('Settings');
  await expect(phone.row('Profile')).toBeVisible();
  await phone.tab('Today');
  await phone.add('Weight', { 'Weight, kg': 80 });
  await expect(phone.row('Body')).toContainText('80.0');

  await withFault(phone, 'Reading fails', async () => {
    await phone.open('Body');
    await expect(crash).toBeVisible();
    await phone.tap('Back');
    await phone.tab('Settings');
    await phone.open('Delete all local data');
    await expect(crash).toBeVisible();
    await phone.tap('Close');
    await phone.tab('Habits');
    await expect(crash).toBeVisible();
  });

  await phone.tap('Try again');
  await expect(phone.heading('Habits')).toBeVisible();
  await phone.tab('Today');
  await phone.open('Body');
  await expect(phone.heading('Body')).toBeVisible();
});

test('Today follows midnight and a journey made in the background', async ({ phone }) => {
  const background = phone.panel.getByLabel('App is in the background');
  await phone.onboard();
  await phone.add('Steps', { Steps: 4321 });
  await expect(phone.row('Activity')).toContainText('4,321');

  await background.check();
  await phone.setClock('2027-03-11T00:30');
  await background.uncheck();
  await expect(phone.row('Activity')).toContainText('No steps yet today');

  await background.check();
  await phone.panel.getByLabel('Time zone').selectOption('America/New_York');
  await background.uncheck();
  await expect(phone.row('Activity')).toContainText('4,321');
});

test('a second tab says why it waits, and starts once the first is closed', async ({
  phone,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading')).toHaveText('The app is open in another tab');

  await phone.page.close();

  await expect(second.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
