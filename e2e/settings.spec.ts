import { expect, test } from './support/test';

test('onboarding names the allowed ranges in the chosen units', async ({ phone }) => {
  await phone.tap('Use locally');
  await phone.choose('Imperial');
  await phone.choose('Female');
  await phone.fill({
    'Date of birth, Day': 11,
    'Date of birth, Month': 3,
    'Date of birth, Year': 2014,
    'Height, ft': 9,
    'Weight (optional), lb': 44,
  });
  await phone.tap('Get started');
  await expect(phone.app.getByRole('alert')).toHaveText([
    'The app is for ages 13 to 120.',
    'Enter a height from 3 ft 4 in to 8 ft 2 in.',
    'Enter a number from 44.1 to 661.3 lb.',
  ]);

  await phone.fill({
    'Date of birth, Day': 10,
    'Height, ft': 5,
    'Height, in': 2,
    'Weight (optional), lb': '101,3',
  });
  await phone.tap('Get started');
  await expect(phone.row('Body')).toContainText('101.3 lb');
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('the month comes first, quick typing loses no digit, and times have AM and PM', async ({
    phone,
  }) => {
    await phone.tap('Use locally');
    await phone.choose('Female');
    await phone.app.getByRole('textbox').first().click();
    await phone.page.keyboard.type('04111960');
    await phone.fill({ 'Height, ft': 5, 'Height, in': 9 });
    await phone.tap('Get started');

    await phone.add('Sleep', { 'Bed time': 1030, 'Wake time': 6 });
    await expect(phone.row('Sleep')).toContainText(/7\sh\s30\smin/);
    await phone.tab('Settings');
    await expect(phone.row('Profile')).toContainText('born Apr 11, 1960');
  });
});

test('saving the profile in other units leaves an untouched height alone', async ({ phone }) => {
  await phone.onboard({ heightCm: 180 });
  await phone.tab('Settings');
  await phone.choose('Imperial');
  await expect(phone.row('Profile')).toContainText('5 ft 11 in');
  await phone.open('Profile');
  await phone.tap('Save');
  await phone.choose('Metric');
  await expect(phone.row('Profile')).toContainText('180 cm');
});

test('settings survive a reload, until a typed word deletes everything', async ({ phone }) => {
  await phone.operate('Load 90 days');
  await phone.tab('Settings');
  await phone.choose('Deutsch');
  await expect(phone.heading('Einstellungen')).toBeVisible();
  await phone.reload();

  await phone.tab('Einstellungen');
  await phone.tap('Alle lokalen Daten löschen');
  await phone.tap('Alles löschen');
  await expect(phone.sheet.getByRole('alert')).toHaveText('Tippe zur Bestätigung LÖSCHEN');
  await phone.fill({ 'Tippe zur Bestätigung LÖSCHEN': 'löschen' });
  await phone.tap('Alles löschen');

  await phone.onboard();
  await expect(phone.text('No data yet')).toHaveCount(4);
});
