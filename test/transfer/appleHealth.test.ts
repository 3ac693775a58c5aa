import { expect, test } from 'vitest';
import { createTestPhone } from '../support/testPhone';
import { importFile, read, zipBytes } from './support';

const record = (
  type,
  start,
  value,
  { end = start, source = 'Watch', unit = '', version = '11.2' } = {},
) =>
  ` <Record sourceName="${source}" sourceVersion="${version}" device="&lt;HKDevice>" unit="${unit}" startDate="${start}:00 +0100" endDate="${end}:00 +0100" value="${value}" type="HK${type === 'SleepAnalysis' ? 'Category' : 'Quantity'}TypeIdentifier${type}"/>`;

/** Its DTD is malformed as iOS 16.0 wrote it. The first record is in line 5. */
const exportOf = (...records) => `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [ <!ATTLIST Record type CDATA #REQUIRED <!ELEMENT Me EMPTY> >
]>
<HealthData locale="de_DE">
${records.join('\n')}
</HealthData>
`;

const steps = (from, to, count, by) =>
  record('StepCount', `2027-03-01 ${from}`, count, { end: `2027-03-01 ${to}`, ...by });

test('phone and watch are never added: each hour takes the larger, also under one name', async () => {
  const { engine } = await createTestPhone();
  const phone = { version: '18.2' };
  await importFile(
    engine,
    exportOf(
      steps('08:00', '08:10', 600),
      steps('08:10', '08:20', 400),
      steps('08:02', '08:20', 900, phone),
      steps('17:50', '18:10', 500, phone),
    ),
  );
  const [{ counted }] = await engine.activity.daysWithin({ from: '2027-03-01', to: '2027-03-01' });
  expect(counted.steps).toBe(1500);
  expect([8, 17, 18].map((hour) => counted.hourlySteps[hour])).toEqual([1000, 250, 250]);
});

test('another app’s total for the day competes with the hours', async () => {
  const xml = exportOf(
    steps('00:00', '23:59', 8000, { source: 'Connect' }),
    steps('08:00', '08:30', 3000),
  );
  expect((await read(xml)).steps).toEqual([['2027-03-01', 8000]]);
});

test('overlapping sleep of phone and watch is one night with the watch’s stages', async () => {
  const sample = (from, to, value, source?) =>
    record('SleepAnalysis', `2027-03-01 ${from}`, `HKCategoryValueSleepAnalysis${value}`, {
      end: `2027-03-01 ${to}`,
      source,
    });
  const xml = exportOf(
    sample('00:00', '07:00', 'InBed', 'iPhone'),
    sample('00:30', '02:00', 'AsleepDeep'),
    sample('02:00', '02:10', 'Awake'),
    sample('02:10', '05:00', 'AsleepCore'),
    sample('05:00', '06:00', 'AsleepREM'),
    sample('14:00', '14:30', 'AsleepUnspecified'),
  );
  expect((await read(xml)).sleep).toEqual([
    {
      bed: '2027-03-01 00:00 +60',
      minutes: 420,
      deepMin: 90,
      lightMin: 230,
      remMin: 60,
      awakeMin: 10,
    },
    { bed: '2027-03-01 14:00 +60', minutes: 30 },
  ]);
});

test('weights, fat, pressure and heart rate come from a zip, whatever the file is called', async () => {
  const halves = [
    record('BloodPressureDiastolic', '2027-03-01 08:00', 82),
    record('BloodPressureSystolic', '2027-03-01 08:00', 128),
  ];
  const xml = exportOf(
    record('BodyFatPercentage', '2027-03-02 07:30', 0.21),
    record('BodyFatPercentage', '2027-03-01 07:31', 0.255),
    record('BodyMass', '2027-03-01 07:30', 12.5, { unit: 'st', source: 'Waage\u000B' }),
    record('BodyMass', '2026-07-01 06:30', 80, { unit: 'kg' }),
    ...halves,
    `<Correlation type="HKCorrelationTypeIdentifierBloodPressure">${halves.join('')}</Correlation>`,
    ...[50, 60, 160].map((bpm) => record('HeartRate', '2027-03-01 09:00', bpm)),
    `<WorkoutStatistics type="HKQuantityTypeIdentifierStepCount" startDate="2027-03-01 09:00:00 +0100" sum="900"/>`,
  );
  const zip = zipBytes({
    'apple_health_export/export_cda.xml': '<ClinicalDocument/>',
    'apple_health_export/导出.xml': xml,
  });
  expect(await read(zip)).toEqual({
    apps: ['Apple Health'],
    weights: [
      { at: '2027-03-01 07:30 +60', weightKg: 79.38, fatPct: 25.5 },
      // Written with the winter's offset, and shown in summer time.
      { at: '2026-07-01 07:30 +120', weightKg: 80 },
    ],
    pressures: [{ at: '2027-03-01 08:00 +60', systolic: 128, diastolic: 82 }],
    heartRates: [{ date: '2027-03-01', minBpm: 50, meanBpm: 90, maxBpm: 160 }],
    skipped: [['fatWithoutWeight', 5]],
  });
});

test('times keep their season on the day that the clocks change, also in the early spelling', async () => {
  const weights = ['01:30', '02:30'].map((time) =>
    record('BodyMass', `2026-03-29 ${time}`, 80, { unit: 'kg' }),
  );
  const early = weights[0].replaceAll('2026-03-29 01:30:00 +0100', '20140104084300-0800');
  expect((await read(exportOf(...weights, early))).weights.map(({ at }) => at)).toEqual([
    '2026-03-29 01:30 +60',
    '2026-03-29 03:30 +120',
    '2014-01-04 08:43 -480',
  ]);
});

test('no record is lost between the pieces of a stream, and a cut-off file says where it ends', async () => {
  const xml = exportOf(
    ...Array.from({ length: 5000 }, () => steps('08:00', '08:01', 2, { source: 'Jörgs Uhr ⌚' })),
  );
  expect((await read(zipBytes({ 'export.xml': xml }))).steps).toEqual([['2027-03-01', 10_000]]);
  expect(await read(xml.slice(0, -100))).toMatchObject({
    steps: [['2027-03-01', 9998]],
    skipped: [['cutOff', 5004]],
  });
});

test.each(['\n', '\r\n', '\r'])('skipped lines are numbered with line end %j', async (lineEnd) => {
  const validRecords = Array.from({ length: 1000 }, () => steps('08:00', '08:01', 2));
  const xml = exportOf(...validRecords, steps('09:00', '09:01', 'many'));

  const { skipped } = await read(xml.replaceAll('\n', lineEnd));

  expect(skipped).toEqual([['unreadableNumber', 1005]]);
});

test('a date that does not start with its year is skipped, not guessed', async () => {
  const xml = exportOf(record('BodyMass', '03/01/2027 07:30', 80, { unit: 'kg' }));

  expect(await read(xml)).toEqual({ apps: ['Apple Health'], skipped: [['unreadableTime', 5]] });
});

const buildWeightExport = (startDate) =>
  exportOf(
    `<Record type="HKQuantityTypeIdentifierBodyMass" unit="kg" startDate="${startDate}" value="80"/>`,
  );

test.each(['\u202F', '\u00A0'])('a 12-hour time is read with %j before "PM"', async (space) => {
  const { weights } = await read(buildWeightExport(`2027-03-01 7:30:00${space}PM +0100`));

  expect(weights).toEqual([{ at: '2027-03-01 19:30 +60', weightKg: 80 }]);
});

test.each(['2027-03-01 29:30:00 +0100', '0009-03-01 07:30:00 +0900'])(
  '%s is skipped, not moved to another date',
  async (startDate) => {
    const { skipped } = await read(buildWeightExport(startDate));

    expect(skipped).toEqual([['unreadableTime', 5]]);
  },
);
