import { PLAN, PROTOCOL_WEEK } from '../test/measuring-week/protocolWeek';
import { writeReport } from '../test/report/writeReport';
import { bootPhone } from '../test/support/bootPhone';
import { pressure, reported } from '../test/support/entries';
import { listedReadings, printPages, printReport } from './support/report';
import { expect, test } from './support/test';

const NOTE = '<b>Dizzy</b> &amp; "tired" </td></table><!-- <script>close()</script>';

test('a long report lists every reading once, and a note with markup as typed', async ({
  phone,
}) => {
  await phone.operate('Load 90 days');
  await phone.add('Blood pressure', { Systolic: 151, Diastolic: 97, 'Note (optional)': NOTE });
  await phone.open('Heart');
  await phone.choose('All');
  // Four readings on each of 89 days, this morning's two, and the typed one.
  await expect(phone.text('Mean of 359 readings')).toBeVisible();
  await phone.open('Report for your doctor');
  await phone.fill({ 'Your name (optional)': 'Zoë O’Brien' });
  await phone.sheet.getByRole('switch', { name: 'With weight' }).click();

  const { pages, size } = await printReport(phone);

  expect(size).toEqual({ width: 595, height: 842 });
  expect(pages.length).toBeGreaterThan(6);
  expect(pages[0]).toMatch(
    /Zoë O’Brien.*Means.*US categories.*Critical readings: 0.*Counted: 359 readings on 90 days.*Left out.*no diagnosis/,
  );
  for (const page of pages) expect(page).toContain('Zoë O’Brien · born');
  const listed = listedReadings(pages);
  expect(listed).toHaveLength(359);
  expect(new Set(listed).size).toBe(359);
  // Where a line breaks is the printer's business.
  expect(pages.join('').replaceAll(' ', '')).toContain(NOTE.replaceAll(' ', ''));
  expect(pages.at(-1)).toMatch(/Other measurements.*Mean \d+\.\d kg/);

  await phone.open('Report for your doctor');
  await phone.choose('Deutsch');
  expect((await printReport(phone)).pages[0]).toContain('Gewertet: 359 Messungen an 90 Tagen.');
});

test('the fullest first page still fits on one sheet, in either language', async ({ page }) => {
  const { engine, moment } = await bootPhone({ now: '2027-03-17T15:00' });
  const { id } = await engine.measuringWeek.start(PLAN);
  const times = [...PROTOCOL_WEEK.map(({ at }) => at), '2027-03-12T07:10', '2027-03-12T14:00'];
  const entries = times.map((at) => ({
    ...pressure(moment(at), 200, 125, 140),
    irregularPulse: true,
    note: 'W'.repeat(500),
  }));
  await engine.ingest({
    pressureReading: [
      ...entries.map((entry, index) =>
        reported(['device', 'healthStore', 'file'][index % 3], entry),
      ),
      reported('file', entries[0]),
    ],
  });

  for (const [language, lastWords] of [
    ['en', 'for single readings.'],
    ['de', 'für Einzelwerte.'],
  ]) {
    const { html } = await writeReport(engine, { weekId: id }, { language, name: 'W'.repeat(60) });
    await page.setContent(html);
    const { pages, pdf } = await printPages(page);
    await test.info().attach(language, { body: pdf, contentType: 'application/pdf' });
    expect(pages[0]).toContain(lastWords);
  }
});
