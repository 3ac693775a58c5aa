import { hourlyPressureTable } from '../test/transfer/support';
import { expect, test } from './support/test';
import { chooseFile, clickDuringImport, downloadWith } from './support/transfer';

const TABLE = 'Date,Weight,Steps\n09/03/2027,176.4,9120\n10/03/2027,178.6,4321\nsoon,170,';

test('a table is imported before onboarding, after its questions, and exported again', async ({
  phone,
}) => {
  async function chooseTable() {
    await chooseFile(phone, 'diary.csv', TABLE);
    await expect(phone.heading('Which date is this?')).toBeVisible();
    await phone.tap(/Day first/);
    await phone.tap('Pounds (lb)');
  }
  await phone.tap('Import a file');
  await chooseFile(phone, 'letter.txt', 'Dear diary');
  await expect(phone.app.getByRole('alert')).toContainText('This file was not recognised');
  await chooseTable();
  await expect(phone.text('2 new')).toHaveCount(2);
  await expect(phone.text('Line 4')).toBeVisible();
  await phone.tap('Import 4 entries');
  await expect(phone.heading('4 entries imported')).toBeVisible();
  await phone.tap('Back');
  await phone.onboard();
  await expect(phone.row('Activity')).toContainText('4,321');

  await phone.tab('Settings');
  await phone.open('Import a file');
  await chooseTable();
  await expect(phone.text('This file has nothing new for your diary.')).toBeVisible();
  await phone.tap('Back');

  await phone.open('Export as CSV');
  await phone.choose('Steps');
  await phone.sheet.getByRole('radio', { name: 'German' }).click();
  const { name, bytes } = await downloadWith(phone, 'Export');
  expect(name).toBe('body-tracker-2027-03-10-schritte.csv');
  expect(bytes.toString()).toContain('2027-03-10;4321;3,23;');

  await phone.open('Undo the last import');
  await phone.tap('Undo import');
  await expect(phone.row('Undo the last import')).toBeHidden();
  await phone.tab('Today');
  await expect(phone.row('Activity')).toContainText('No data yet');
});

test.describe('an import of 10,000 rows', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.onboard();
    await phone.add('Steps', { Steps: 4321 });
    await phone.tab('Settings');
    await phone.open('Import a file');
    await chooseFile(phone, 'pressure.csv', hourlyPressureTable(10_000));
  });

  test('can be cancelled, and then stores every row without a warning', async ({ phone }) => {
    await clickDuringImport(phone, 'Cancel');

    await phone.tap('Import 10,000 entries');
    await expect(phone.heading('10,000 entries imported')).toBeVisible({ timeout: 60_000 });
    await phone.tap('Done');
    await phone.tab('Today');
    await expect(phone.row('Heart')).toContainText('118/76');
  });

  test('leaves the diary unchanged after a reload, and says so', async ({ phone }) => {
    await clickDuringImport(phone, 'Saving hangs until a reload');
    await phone.reloadWithoutDiskFaults();

    await expect(phone.text('The import was interrupted')).toBeVisible();
    await expect(phone.row('Activity')).toContainText('4,321');
    await expect(phone.row('Heart')).toContainText('No data yet');
  });
});

test('after a month a nudge leads to a backup, which restores a wiped phone', async ({ phone }) => {
  await phone.onboard();
  await expect(phone.button('Save a backup')).toBeHidden();
  await phone.setClock('2027-04-12T09:00');
  await phone.add('Steps', { Steps: 7654 });
  await phone.tap('Save a backup');
  const { name, bytes } = await downloadWith(phone, 'Choose where to save it');
  await phone.tap('Yes, it is saved');
  await expect(phone.text('Your diary is only on this phone')).toBeHidden();

  await phone.tab('Settings');
  await expect(phone.row('Save a backup')).toContainText('Last backup: Today');
  await phone.open('Delete all local data');
  await phone.sheet.getByRole('textbox').fill('delete');
  await phone.sheet.getByRole('button', { name: /^Delete/ }).click();
  await expect(phone.button('Use locally')).toBeVisible();

  await phone.tap('Restore a backup');
  await chooseFile(phone, name, bytes.subarray(0, -40));
  await expect(phone.app.getByRole('alert')).toContainText('damaged or incomplete');
  await chooseFile(phone, name, bytes);
  await expect(phone.text('Checked and complete')).toBeVisible();
  await phone.tap('Restore');
  await expect(phone.row('Activity')).toContainText('7,654');
});
