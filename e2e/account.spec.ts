import AxeBuilder from '@axe-core/playwright';
import {
  newEmail,
  openSignInPage,
  passSignInPage,
  prepareDeletion,
  setAirplaneMode,
  signIn,
  signInFromSettings,
  test,
} from './support/account';
import { expect } from './support/test';

test('a second phone gets the diary, and learns of a deletion that began offline', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const email = newEmail();
  await phone.onboard();
  await phone.add('Steps', { Steps: 7531 });
  await signInFromSettings(phone, email);

  await signIn(secondPhone, email);
  await expect(secondPhone.row('Activity')).toContainText('7,531');

  await setAirplaneMode(phone, true);
  await prepareDeletion(phone);
  await phone.tap('Delete all my data');
  await expect(phone.text('Not deleted yet')).toBeVisible();
  await phone.reload();
  await expect(phone.text('Deletion pending')).toBeVisible();
  await phone.tab('Settings');
  await phone.open('Delete all local data');
  await expect(phone.sheet).toContainText('This has to wait until your deletion request');
  await expect(phone.button('Delete everything')).toBeHidden();
  await setAirplaneMode(phone, false);
  await expect(phone.button('Use locally')).toBeVisible();

  await secondPhone.add('Steps', { Steps: 9000 });
  await expect(secondPhone.heading('Your account was deleted')).toBeVisible();
  await secondPhone.tap('Keep it on this phone');
  await expect(secondPhone.row('Activity')).toContainText('9,000');
  expect(await backend.tablesMentioning(email)).toEqual([]);
});

test('signing in at the start: unavailable, cancelled, without consent, and at last', async ({
  phone,
}) => {
  await setAirplaneMode(phone, true);
  await phone.tap('Sign in');
  await expect(phone.text('Sign-in unavailable, continue locally')).toBeVisible();
  await setAirplaneMode(phone, false);
  await (await openSignInPage(phone)).close();

  const page = await openSignInPage(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await page.getByText('Privacy notice').click();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
  await passSignInPage(phone, page, newEmail());

  await phone.tap('Continue');
  await expect(phone.heading('About you')).toBeVisible();
});

test('another account is asked about the diary, and can be deleted after signing out', async ({
  phone,
  backend,
}) => {
  const [first, second] = [newEmail(), newEmail()];
  await phone.onboard();
  await signInFromSettings(phone, first);
  await backend.query('DELETE FROM sessions WHERE user_id = $1', [
    await backend.accountIdOf(first),
  ]);
  await phone.tap('Sync now');

  await signIn(phone, second, 'Sign in again');
  await expect(phone.heading('Whose diary is this?')).toBeVisible();
  expect(await backend.rowsOf(second, 'profiles')).toEqual([]);
  await phone.open('Upload this diary');
  await expect.poll(() => backend.rowsOf(second, 'profiles')).toHaveLength(1);

  await phone.choose('Local');
  await phone.tap('Sign out');
  await prepareDeletion(phone);
  await signIn(phone, second, 'Delete all my data');

  await expect(phone.button('Use locally')).toBeVisible();
  expect(await backend.tablesMentioning(second)).toEqual([]);
});

test('making room for another account warns of unsynced changes, and leads on', async ({
  phone,
}) => {
  await phone.onboard();
  await signInFromSettings(phone, newEmail());
  await phone.choose('Local');
  await phone.tap('Sign out');
  await phone.tab('Today');
  await phone.add('Steps', { Steps: 5000 });
  await phone.tab('Settings');
  await signIn(phone, newEmail());

  await phone.open('Remove it from this phone');
  await expect(phone.text('1 change is not synced yet, and will be lost.')).toBeVisible();
  await phone.fill({ 'Type DELETE to confirm': 'delete' });
  await phone.tap('Delete everything');

  await phone.tap('Continue');
  await expect(phone.heading('About you')).toBeVisible();
});
