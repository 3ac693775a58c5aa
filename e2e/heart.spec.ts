import { expect, test } from './support/test';

test('a reading takes ten touches from Today', async ({ phone, page }) => {
  await phone.onboard();
  await phone.tap('Add entry');
  await phone.tap('Blood pressure');
  await expect(phone.field('Systolic')).toBeFocused();
  await page.keyboard.type('1288264');
  await expect(phone.field('Pulse')).toHaveValue('64');
  await phone.tap('Save');
  await expect(phone.row('Heart')).toContainText(/128\/82.*Stage 1/);
});

test('a reading is charted, and can be edited, deleted and restored', async ({ phone }) => {
  await phone.onboard();
  await phone.add('Blood pressure', { Systolic: 128, Diastolic: 82, Pulse: 64 });
  await phone.open('Heart');
  await phone.app.getByRole('img', { name: /^Blood pressure, .* highest systolic is 128/ }).click();
  await expect(phone.app.getByRole('status')).toContainText('128/82 · Stage 1');
  await expect(phone.app.getByRole('img', { name: /^Pulse, .* to 64/ })).toBeVisible();

  await phone.tap('All entries');
  await phone.open('128/82');
  await phone.fill({ Systolic: 270 });
  await phone.tap('Save');
  await expect(phone.sheet.getByRole('alert')).toContainText([
    'Enter a whole number from 60 to 260.',
    'call 112 now if you have chest or back pain',
  ]);
  await phone.fill({ Systolic: 88, Diastolic: 58, 'Note (optional)': 'After the sauna' });
  await phone.tap('Save');
  await expect(phone.row('88/58')).toContainText(/Typed.*Low.*After the sauna.*Normal/);

  await phone.open('88/58');
  await phone.tap('Delete');
  await expect(phone.heading('No entries')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.row('88/58')).toBeVisible();
});

test('categories differ by word and shape, and a warning returns until its dismissal is stored', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.add('Blood pressure', { Systolic: 115, Diastolic: 75, Pulse: 38 });
  await expect(phone.heading('This pulse is very slow')).toBeVisible();
  await phone.panel.getByLabel('Storage is full').check();
  await phone.tap('I have read this');
  await expect(phone.heading('Today')).toBeVisible();
  await phone.reload();
  await phone.panel.getByLabel('Storage is full').uncheck();
  await phone.tap('I have read this');

  const words = {
    115: 'Normal',
    125: 'Elevated',
    135: 'Stage 1',
    145: 'Stage 2',
    185: 'Very high',
  };
  for (const Systolic of Object.keys(words).slice(1)) {
    await phone.add('Blood pressure', { Systolic, Diastolic: 75 });
  }
  await phone.tap('I have read this');
  await phone.open('Heart');
  await phone.tap('All entries');

  const shapes = new Set();
  for (const [systolic, word] of Object.entries(words)) {
    const row = phone.row(`${systolic}/75`);
    await expect(row).toContainText(word);
    const paths = row.locator('svg').first().locator('path');
    shapes.add(await paths.evaluateAll((all) => all.map((path) => path.getAttribute('d')).join()));
  }
  expect(shapes.size).toBe(5);
});
