import { expect, test } from './support/test';

test('steps are checked, saved once for any date, shown on touch, edited, deleted and brought back', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.add('Steps', { Steps: '100.001' });
  await expect(phone.text('Enter a whole number from 0 to 100,000.')).toBeVisible();
  await expect(phone.field('Steps')).toHaveValue('100.001');

  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.fill({ Steps: '10.000' });
  await phone.tap('Date, Today');
  await phone.sheet.getByText('2', { exact: true }).click();
  await phone.tap('Save');

  await phone.open('Activity');
  await expect(phone.text('No entries in this period.')).toBeVisible();
  await phone.tap('Earlier');
  await phone.app.getByRole('img', { name: /From 10,000 to 10,000 a day/ }).click();
  await expect(phone.app.getByRole('status')).toHaveText(/10,000\ssteps.*Tue\s2\sMar/);

  await phone.tap('All entries');
  await phone.open('10,000');
  await phone.fill({ Steps: 9000 });
  await phone.tap('Save');
  await phone.open('9,000');
  await phone.tap('Delete');
  await expect(phone.heading('No entries')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.row('9,000')).toContainText('Tue 2 Mar · Typed');
});
