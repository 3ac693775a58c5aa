import { getRecordSchema } from '@abt/core';
import { FileRefusal, readFile } from '@abt/engine';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileOf, read, SITUATION, zipBytes } from './support';

const TABLE =
  'Date,Time,Weight (kg),Sys,Dia,Steps,Note\n2027-03-01,07:30,80.5,128,82,9120,"a, b"\n13/02/2027,7 pm,81,120,80,"1,200",';

/** Changes a field of the zip's directory entry. */
function zipWith(offset, value) {
  const zip = Buffer.from(zipBytes({ 'table.csv': TABLE }));
  zip.writeUInt16LE(value, zip.lastIndexOf('PK\x01\x02') + offset);
  return zip;
}

test.each([
  ['nothing', '', { fault: 'fileEmpty' }],
  ['prose', 'Dear diary,\ntoday I walked a lot.', { fault: 'fileUnknown' }],
  ['other XML', '<gpx></gpx>', { fault: 'fileUnknown' }],
  ['other JSON', '[{"dateTime":"03/01/27 08:00:00","value":"4"}]', { fault: 'fileUnknown' }],
  ['cut-off JSON', '[{"logId":1,"weight":17', { fault: 'jsonDamaged' }],
  ['a workbook', zipBytes({ 'xl/workbook.xml': '<workbook/>' }), { fault: 'fileIsWorkbook' }],
  [
    'an open quote',
    'Date,kg,Note\n2027-03-01,80,"so\n2027-03-02,81,',
    { fault: 'brokenQuote', place: { line: 2 } },
  ],
  [
    'an endless line',
    `Date,kg\n${'8'.repeat(300_000)}\n`,
    { fault: 'lineTooLong', place: { line: 2 } },
  ],
  ['a cut-off zip', zipBytes({ 'table.csv': TABLE }).slice(0, -30), { fault: 'zipDamaged' }],
  ['a zip with a wrong checksum', zipWith(16, 1), { fault: 'zipDamaged' }],
  ['a zip that unpacks to more than it says', zipWith(24, 10), { fault: 'zipDamaged' }],
  ['a zip with a password', zipWith(8, 1), { fault: 'zipLocked' }],
])('%s is refused with its cause', async (_, content, refusal) => {
  await expect(read(content)).rejects.toMatchObject(refusal);
});

test('a table or a file past its limit is refused after one look at most', async () => {
  for (const size of [65 * 2 ** 20, 21 * 2 ** 30]) {
    let furthest = 0;
    async function readPiece(offset, length) {
      furthest = offset;
      return Buffer.alloc(length, TABLE);
    }
    await expect(
      readFile({ name: 'huge.csv', size, read: readPiece }, SITUATION),
    ).rejects.toMatchObject({ fault: 'fileTooLarge' });
    expect(furthest).toBe(0);
  }
});

test('a zip is read although its packed bytes look like the end of an entry', async () => {
  const zip = zipBytes({ 'table.csv': `${TABLE}PK\x07\x08PK\x05\x06PK\x03\x04` }, { level: 0 });
  expect((await read(zip)).weights).toHaveLength(2);
});

test('a ZIP64 archive is read', async () => {
  // printf 'Date,kg\n2027-03-01,80\n' > a.csv && zip -X -fz a.zip a.csv
  const zip = Buffer.from(
    'UEsDBC0AAAAAAHu3J14n9XfQ//////////8FABQAYS5jc3YBABAAFgAAAAAAAAAWAAAAAAAAAERhdGUsa2cKMjAyNy0wMy0wMSw4MApQSwECHgMtAAAAAAB7tydeJ/V30BYAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS5jc3YBAAgAFgAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABNAAAAAAAAAFBLBgcAAAAAjAAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==',
    'base64',
  );
  expect((await read(zip)).weights).toMatchObject([{ weightKg: 80 }]);
});

test('arbitrary bytes give valid records or a refusal', async () => {
  const samples = [
    TABLE,
    'Start,End,Deep,Time zone\n2027-03-01 00:10,2027-03-01 07:00,90,Europe/Berlin',
    'Datum;Uhrzeit;Gewicht (kg);Zeitzone;Millisekunden;Quelle;Body Tracker ID\n2027-03-01;07:30:00;80,5;UTC+01:00;5;manual;abc',
    'Date,Steps,Milliseconds,Steps by hour,Source,Body Tracker ID\n2027-03-01,900,1e9,1|2,manual,abc',
    '[{"logId":1,"weight":176.4,"date":"03/01/27","time":"07:30:00"}]',
    '<HealthData><Record type="HKQuantityTypeIdentifierStepCount" startDate="2027-03-01 08:00:00 +0100" value="9"/></HealthData>',
    '{"format":"activity-body-tracker-backup","version":1,"madeOn":"2027-03-01"}\n{"type":"end","crc32":1}',
    zipBytes({ 'a.csv': TABLE, 'b.csv': TABLE }),
  ].map((sample) => [...Buffer.from(sample)]);
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0129e,;."\n-:/')));
  const edit = fc.tuple(fc.nat(), fc.nat(3), fc.array(byte, { maxLength: 3 }));
  const damaged = fc
    .tuple(fc.constantFrom(...samples), fc.array(edit, { maxLength: 4 }))
    .map(([sample, edits]) =>
      Uint8Array.from(
        edits.reduce(
          (bytes, [at, removed, added]) => bytes.toSpliced(at % bytes.length, removed, ...added),
          sample,
        ),
      ),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.uint8Array({ size: 'medium' }), { arbitrary: damaged, weight: 5 }),
      async (bytes) => {
        const ask = async ({ options }) => options[0];
        const result = await readFile(fileOf(bytes), { ...SITUATION, ask }).catch((error) => error);
        if (result instanceof Error && !(result instanceof FileRefusal)) throw result;
        for (const [kind, records] of Object.entries(result.found?.records ?? {})) {
          for (const record of records) getRecordSchema(kind).parse(record);
        }
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
});
