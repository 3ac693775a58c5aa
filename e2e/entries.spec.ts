import { expect, test } from './support/test';

test('a table goes to a date, and stays there through an edit and a deletion', async ({
  phone,
}) => {
  const firstRow = phone.row('[\\d,]+\\ssteps').first();
  await phone.operate('Load 90 days');
  await phone.open('Activity');
  await phone.tap('All entries');

  await phone.tap('Go to date');
  for (const label of ['2027', '2026', 'Dec', '20']) {
    await phone.sheet.getByText(label, { exact: true }).click();
  }
  await expect(phone.text('Up to 20 Dec 2026')).toBeVisible();
  await expect(firstRow).toContainText('20 Dec 2026');

  await firstRow.click();
  await phone.tap('Delete');
  await expect(phone.row('.*20\\sDec')).toHaveCount(0);
  await phone.open('.*19\\sDec');
  await phone.fill({ Steps: 33_333 });
  await phone.tap('Save');
  await expect(phone.row('33,333')).toBeInViewport();
  await expect(phone.row('.*Yesterday')).toHaveCount(0);

  await phone.tap('Show latest');
  await expect(phone.row('.*Yesterday')).toBeInViewport();
});

test('a table that was scrolled down shows an added entry', async ({ phone }) => {
  await phone.operate('Load 90 days');
  await phone.open('Heart');
  await phone.tap('All entries');
  await expect(phone.heading('All entries')).toBeVisible();
  await phone.row('.*Yesterday').first().hover();
  await phone.page.mouse.wheel(0, 3000);
  await expect(phone.row('.*Yesterday').first()).not.toBeInViewport();

  await phone.tap('Add reading');
  await phone.fill({ Systolic: 163, Diastolic: 61 });
  await phone.tap('Save');

  await expect(phone.row('163/61')).toBeInViewport();
});
