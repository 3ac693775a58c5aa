import { expect, test } from './support/test';

const toggle = ({ app }, name) => app.getByRole('switch', { name, exact: true });

async function store(phone, kind, value) {
  await phone.panel.getByLabel('Kind of store record').selectOption(kind);
  await phone.panel.getByLabel('Value of the store record').fill(value);
  await phone.operate('Store it');
}

test('Health Connect fills the diary, and an import carries on after a reload', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.operate('Store 400 days');
  await phone.panel.getByLabel('Allow older history').uncheck();
  await phone.panel.getByLabel('Allow body fat').uncheck();
  await phone.tab('Devices');

  await phone.tap('Import everything');
  await expect(phone.text(/Last import: Today 18:/)).toBeVisible();
  await expect(phone.text(/shares only the 30 days/)).toBeVisible();
  await expect(phone.text(/Switched off: Body fat/)).toBeVisible();
  await expect(toggle(phone, 'Body fat')).not.toBeChecked();
  await expect(phone.text('Google Pixel Watch 3')).toBeVisible();

  await phone.panel.getByLabel('Allow older history').check();
  await phone.panel.getByLabel('Store is slow').check();
  await phone.operate('Reopen the app');
  await expect(phone.text(/\d\d% done/)).toBeVisible();
  await phone.launch();
  await phone.panel.getByLabel('Store is slow').uncheck();
  await phone.tab('Devices');
  await expect(phone.button('Import now')).toBeVisible({ timeout: 60_000 });
  await expect(phone.text(/shares only the 30 days/)).toBeHidden();

  await phone.tab('Today');
  await expect(phone.text('No data yet')).toHaveCount(0);
  await phone.open('Heart');
  await phone.choose('All');
  await expect(
    phone.app.getByRole('img', { name: /^Heart rate, 4\sFeb\s2026 – 10\sMar/ }),
  ).toBeVisible();

  await phone.tap('Show all days');
  await phone.text(/^Yesterday\s· Health store$/).click();
  await phone.fill({ 'Lowest, bpm': 45, 'Mean, bpm': 200, 'Highest, bpm': 150 });
  await phone.tap('Save');
  await expect(phone.text('Must lie between the lowest and the highest.')).toBeVisible();
  await phone.fill({ 'Mean, bpm': 70 });
  await phone.tap('Save');
  await expect(phone.row('45–150')).toContainText('Typed');
});

test('Apple Health hides a refusal, and a critical reading from the background warns', async ({
  phone,
}) => {
  await phone.onboard();
  await Promise.all([
    phone.page.waitForEvent('load'),
    phone.panel.getByLabel('Kind of health store').selectOption('Apple Health'),
  ]);
  await phone.tab('Devices');
  await store(phone, 'Watch steps', '6900');
  await store(phone, 'Phone steps', '5766');
  await phone.panel.getByLabel('Allow steps').uncheck();

  await toggle(phone, 'Steps').click();
  await expect(phone.text(/iOS does not tell apps what you refused/)).toBeVisible();
  await expect(toggle(phone, 'Steps')).toBeChecked();

  await phone.panel.getByLabel('Allow steps').check();
  await phone.tap('Import now');
  await expect(phone.text('No data found')).toBeHidden();
  await toggle(phone, 'Blood pressure').click();
  await expect(phone.text('No data found')).toBeVisible();
  await phone.tab('Today');
  await expect(phone.row('Activity')).toContainText('6,900');
  await phone.open('Activity');
  await phone.open('6,900');
  await expect(phone.sheet).toContainText('Source: Health store');
  await expect(phone.button('Date, Today')).toBeHidden();
  await phone.tap('Close');

  await phone.panel.getByLabel('App is in the background').check();
  await store(phone, 'Pressure, pulse', '185/95 72');
  await phone.operate('Run the background task');
  await phone.panel.getByLabel('App is in the background').uncheck();
  await expect(phone.heading('This reading is very high')).toBeVisible();
});
