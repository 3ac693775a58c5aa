import { expect, test } from './support/test';

const NIGHT = { 'Bed time': '2300', 'Wake time': '630', 'Deep sleep, min': 90, 'Awake, min': 20 };

test.beforeEach(({ phone }) => phone.onboard());

test('the form names each fault and keeps what was typed', async ({ phone }) => {
  const fault = phone.sheet.getByRole('alert');
  await phone.add('Sleep', { 'Bed time': '12:00', 'Wake time': '6:30' });
  await expect(fault).toHaveText('Sleep can last at most 16 h. Check both times.');

  await phone.fill({ 'Bed time': '17:00' });
  await expect(fault).toBeHidden();

  await phone.fill({ 'Wake time': '19:00' });
  await expect(fault).toContainText('still to come');

  await phone.fill({ ...NIGHT, 'Deep sleep, min': 440 });
  await phone.tap('Save');
  await expect(fault).toHaveText('Deep and awake can add up to at most 450 min.');

  await phone.fill({ 'Deep sleep, min': 90 });
  await expect(phone.text('The other 340 min count as light sleep.')).toBeVisible();
  await phone.tap('Save');

  await phone.add('Sleep', { 'Bed time': '6:00', 'Wake time': '8:00' });
  await expect(fault).toContainText('You have already entered sleep for part of this time.');
  await expect(phone.field('Wake time')).toHaveValue('08:00');
});

test('a night and a nap are read, corrected abroad, deleted and brought back', async ({
  phone,
}) => {
  await phone.add('Sleep', NIGHT);
  await phone.add('Sleep', { 'Bed time': '14:00', 'Wake time': '14:25' });
  await expect(phone.row('Sleep')).toContainText('7 h 10 min asleep · +25 min nap');

  await phone.open('Sleep');
  await phone.app.getByRole('img', { name: /^Sleep, 4\sMar – 10\sMar/ }).click();
  await expect(phone.app.getByRole('status')).toContainText('7 h 35 min asleep');

  await phone.panel.getByLabel('Time zone').selectOption('America/New_York');
  await phone.operate('+1 week');
  await expect(phone.text('No entries in this period.')).toBeVisible();
  await phone.tap('Earlier');
  await expect(phone.text('Nap · 14:00–14:25')).toBeVisible();

  await phone.tap('All entries');
  await phone.open('7\\sh\\s30');
  await phone.fill({ 'Wake time': '7' });
  await phone.tap('Save');
  await expect(phone.row('8\\sh')).toContainText('10 Mar · 23:00–07:00 · Typed');

  await phone.open('8\\sh');
  await expect(phone.field('Deep sleep, min')).toHaveValue('90');
  await phone.tap('Delete');
  await expect(phone.row('8\\sh')).toBeHidden();
  await phone.tap('Undo');
  await expect(phone.row('8\\sh')).toBeVisible();
});
