import { expect, test } from 'vitest';
import { newEmail } from '../account/support/phones';
import { newPhone, useBackend, weightsOn } from '../account/support/scene';
import { reported, weight } from '../support/entries';
import { importFile } from './support';

// The CSV export keeps record ids, so an imported row shares its id with the original record.

useBackend();

const readSharedFile = async (phone) => new Uint8Array(await phone.sharedFile().arrayBuffer());

/** `original` has one weight from a scale, and `other` has imported it from the CSV export. */
async function importExportOnOtherPhone() {
  const [original, other] = [await newPhone(), await newPhone()];
  const drafts = {
    bodyMeasurement: [reported('device', weight(original.moment('2027-03-09T07:00'), 80))],
  };
  await original.engine.ingest(drafts);
  await original.engine.transfer.exportCsv('bodyMeasurement', 'en');
  const csv = await readSharedFile(original);
  await importFile(other.engine, csv);
  return { original, other, drafts, csv };
}

test('undo removes the imported rows from every phone of the account', async () => {
  const { other } = await importExportOnOtherPhone();
  const third = await newPhone();
  await other.signIn(newEmail());
  await third.signIn(other.email);
  expect(await weightsOn(third)).toEqual([80]);

  await other.engine.transfer.undoImport();
  await other.sync();
  await third.sync();

  expect(await weightsOn(third)).toEqual([]);
});

test('a backup restores the originals after their import was undone twice', async () => {
  const { original, other, csv } = await importExportOnOtherPhone();
  await other.engine.transfer.undoImport();
  await importFile(other.engine, csv);
  await other.engine.transfer.undoImport();

  await original.engine.transfer.backUp();
  await importFile(other.engine, await readSharedFile(original));

  expect(await weightsOn(other)).toEqual([80]);
});

test('undo before signing in keeps the originals in the account', async () => {
  const { original, other } = await importExportOnOtherPhone();
  await original.signIn(newEmail());

  await other.engine.transfer.undoImport();
  await other.signIn(original.email);
  await original.sync();

  expect([await weightsOn(original), await weightsOn(other)]).toEqual([[80], [80]]);
});

test('undo after signing in keeps the originals in the account', async () => {
  const { original, other } = await importExportOnOtherPhone();
  await original.signIn(newEmail());
  await other.signIn(original.email);

  await other.engine.transfer.undoImport();
  await other.sync();
  await original.sync();

  expect([await weightsOn(original), await weightsOn(other)]).toEqual([[80], [80]]);
});

test('a device can report a reading again after its import was undone', async () => {
  const { other, drafts } = await importExportOnOtherPhone();
  await other.engine.transfer.undoImport();

  await other.engine.ingest(drafts);

  expect(await weightsOn(other)).toEqual([80]);
});

test.each([
  ['removes a copy', '-000000-9f3c01ab', []],
  ['keeps an original', '9f3c01ab', [80]],
])('undoing an import by an earlier release %s', async (_, writerId, expected) => {
  const { other } = await importExportOnOtherPhone();
  const { sql } = other.ports;
  await sql.values('UPDATE body_measurements SET writerId = ?', [writerId]);
  await sql.values(
    `UPDATE imported_batches
      SET versions = (SELECT json_array(json_object('id', id, 'updatedAt', 0)) FROM body_measurements)`,
    [],
  );

  await other.engine.transfer.undoImport();

  expect(await weightsOn(other)).toEqual(expected);
});
