import { HOUR_MS } from '@abt/core';
import { expect, test } from 'vitest';
import { PLAN, PROTOCOL_WEEK } from '../measuring-week/protocolWeek';
import { pressure, reported, sleep, weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';
import { writeReport } from './writeReport';

const MARCH = { from: '2027-03-01', to: '2027-03-18' };

async function openDiary(profile = {}) {
  const phone = await createTestPhone({ now: '2027-03-18T18:00', profile });
  return { ...phone, write: (scope, choices?) => writeReport(phone.engine, scope, choices) };
}

test('a week’s report says what it left out and why, and still names a critical reading', async () => {
  const { engine, moment, write } = await openDiary();
  const { id } = await engine.measuringWeek.start(PLAN);
  const entries = PROTOCOL_WEEK.map((each) =>
    pressure(moment(each.at), each.systolic, each.diastolic),
  );
  await engine.ingest({
    pressureReading: [
      ...entries.map((entry) => reported('device', entry)),
      reported('healthStore', entries[9]),
    ],
  });
  await engine.heart.add(pressure(moment('2027-03-13T14:00'), 190, 100));
  await engine.heart.add({
    ...pressure(moment('2027-03-13T19:10'), 125, 78),
    irregularPulse: true,
  });

  const { text, fileName } = await write({ weekId: id });

  expect(fileName).toBe('blood-pressure_2027-03-11_2027-03-17.pdf');
  for (const statement of [
    'The mean of 134/84 mmHg is under the home limit of 135/85. One reading was very high.',
    'Counted: 24 readings on 6 days. Complete sittings: 14 of 14. Sources of all readings: Device (28), Typed (2).',
    'Stage 1 130–139 or 80–89 18 75%',
    'Critical readings: 1',
    '13 Mar 2027, 14:00 190/100',
    'Irregular pulse: 1',
    '4 readings of day 1',
    '1 reading outside the morning and evening hours',
    '1 reading after the first two of a sitting',
    'One copy of a reading that two sources reported',
  ]) {
    expect(text).toContain(statement);
  }
});

test('with too few readings the report gives no verdict and says what one takes', async () => {
  const { engine, moment, write } = await openDiary();
  const { id } = await engine.measuringWeek.start(PLAN);
  await engine.heart.add(pressure(moment('2027-03-11T07:00'), 150, 95));

  for (const scope of [MARCH, { weekId: id }]) {
    const { text, html } = await write(scope);
    expect(text).toContain(
      'Too few readings to compare with the home limit of 135/85: that takes 12',
    );
    expect(html).not.toMatch(/NaN|Infinity|undefined|null/);
  }
});

test('a week that ended early says so', async () => {
  const { engine, moment, write } = await openDiary();
  const { id } = await engine.measuringWeek.start({ ...PLAN, startDate: '2027-03-16' });
  await engine.heart.add(pressure(moment('2027-03-17T07:00'), 150, 95));
  expect((await write({ weekId: id })).text).toContain('(still running)');

  await engine.measuringWeek.stop(id);
  expect((await write({ weekId: id })).text).toContain('(ended early) · 16 Mar 2027 – 18 Mar 2027');
});

test('the first page gives the range of the readings, and says that one was low', async () => {
  const { engine, moment, write } = await openDiary();
  await engine.heart.add(pressure(moment('2027-03-11T07:00'), 150, 95, null));
  expect((await write(MARCH)).text).toContain('systolic 150, diastolic 95. Each reading');

  await engine.heart.add(pressure(moment('2027-03-12T07:00'), 86, 54, 58));
  expect((await write(MARCH)).text).toContain(
    'systolic 86–150, diastolic 54–95, pulse 58. One was low (systolic under 90).',
  );
});

test('in a period, a reading after midnight adds no day from before it', async () => {
  const { engine, moment, write } = await openDiary();
  for (const date of ['2027-03-01', '2027-03-02']) {
    for (const time of ['00:30', '07:00', '10:00', '13:00', '19:00', '22:00']) {
      await engine.heart.add(pressure(moment(`${date}T${time}`), 120, 80));
    }
  }

  expect((await write(MARCH)).text).toMatch(/Too few readings.*Counted: 12 readings on 2 days/);
});

test('a name and a note stay text', async () => {
  const { engine, moment, write } = await openDiary();
  const typed = '</td><script>alert("x")</script> {{count}} $t(heart.title)';
  await engine.heart.add({ ...pressure(moment('2027-03-11T07:00'), 120, 80), note: typed });

  const { html } = await write(MARCH, { name: typed });

  expect(html).not.toContain('<script');
  // The name stands on the first page and over the list.
  expect(html.split('{{count}} $t(heart.title)')).toHaveLength(4);
});

test('weight, sleep and activity are there only on request, in the report’s language', async () => {
  const { engine, moment, write } = await openDiary({ units: 'imperial' });
  await engine.heart.add(pressure(moment('2027-03-11T07:00'), 120, 80));
  await engine.body.add(weight(moment('2027-03-11T07:10'), 81));
  await engine.body.add(weight(moment('2027-03-11T21:00'), 83));
  await engine.sleep.add(sleep('2027-03-11', '23:00', '06:30'));
  await engine.activity.setSteps({ date: '2027-03-11', steps: 6000 });
  await engine.activity.setSteps({ date: '2027-03-12', steps: 10_000 });

  expect((await write(MARCH)).text).not.toContain('Other measurements');
  const { text } = await write(MARCH, { language: 'de', extras: ['weight', 'sleep', 'activity'] });
  expect(text).toContain('Mittel 178,6 lb 7 h 30 min 8.000');
  expect(text).toContain('12. März 2027 – – 10.000');
});

test('a period without readings, or with more than 20,000, is refused', async () => {
  const { engine, write } = await openDiary();
  await expect(write(MARCH)).rejects.toMatchObject({ code: 'reportEmpty' });

  const pressureReading = Array.from({ length: 20_001 }, (_, hours) => {
    const taken = { at: engine.time.now() - hours * HOUR_MS, offsetMin: 60 };
    return reported('file', pressure(taken, 120, 80), `reading-${hours}`);
  });
  await engine.ingest({ pressureReading });
  await expect(write({ ...MARCH, from: '2020-01-01' })).rejects.toMatchObject({
    code: 'reportTooLong',
  });
});
