import { expect, test } from './support/test';

test('local use makes no request beyond loading the app', async ({ phone, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));
  await phone.page.reload();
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

test('a full disk is reported, and what was typed is kept', async ({ phone }) => {
  await phone.onboard();
  await phone.panel.getByLabel('Storage is full').check();
  await phone.add('Steps', { Steps: 4321 });
  await expect(phone.sheet.getByRole('alert')).toContainText('nothing was changed');

  await phone.panel.getByLabel('Storage is full').uncheck();
  await phone.tap('Save');
  await expect(phone.row('Activity')).toContainText('4,321');
  await phone.page.reload();
  await expect(phone.row('Activity')).toContainText('4,321');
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

test('a second tab says why it cannot open', async ({ phone, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading')).toHaveText('The app is open in another tab');

  await phone.page.close();
  await second.getByRole('button', { name: 'Reload' }).click();
  await expect(second.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
