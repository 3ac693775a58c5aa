import { PROTOCOL_WEEK } from '../test/measuring-week/protocolWeek';
import { measurePressure, pairCuff } from './support/devices';
import { typeSittingReading } from './support/measuringWeek';
import { scheduledNotifications } from './support/reminders';
import { listedReadings, printReport } from './support/report';
import { expect, test } from './support/test';

/** From Today, and back there. */
async function startWeek(phone) {
  await phone.open('Heart');
  await phone.open('Measuring week');
  await phone.tap('Start a measuring week');
  await phone.tap('Start');
  await expect(phone.text('A result needs 12 more readings.')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
}

test('a week on a two-user cuff ends in a report with the protocol mean', async ({ phone }) => {
  // Forty-two measurements, each through the simulated cuff.
  test.slow();
  await phone.onboard();
  await phone.setClock('2027-03-11T06:50');
  await pairCuff(phone);
  await phone.tab('Today');
  await startWeek(phone);

  for (const [index, { at, systolic, diastolic }] of PROTOCOL_WEEK.entries()) {
    await phone.setClock(`${at}:30`);
    if (index % 2 === 0) await measurePressure(phone, { user: 2, systolic: 171, diastolic: 103 });
    await measurePressure(phone, { user: 1, systolic, diastolic });
    await expect(phone.row('Heart')).toContainText(`${systolic}/${diastolic}`);
  }

  await phone.open('Your measuring week is over');
  await expect(phone.app).toContainText(
    /134\/84\smmHg\s?Mean of 24 readings, under.*Morning138\/87Evening130\/81Home limit135\/85/,
  );
  await phone.tap('Report for your doctor');
  const { pages } = await printReport(phone);

  expect(pages[0]).toContain('The mean of 134/84 mmHg is under the home limit of 135/85.');
  expect(pages[0]).toContain('Overall 134/84 66 24 Morning 138/87 66 12 Evening 130/81 66 12');
  expect(pages[0]).toContain('4 readings of day 1');
  expect(listedReadings(pages)).toEqual(
    PROTOCOL_WEEK.map(
      ({ at, systolic, diastolic }) =>
        `${at.slice(8, 10)} Mar 2027 ${at.slice(11)} ${systolic}/${diastolic}`,
    ),
  );
  expect(pages.join()).not.toContain('171/103');
});

test('a sitting is guided, a missed one ends nothing, and a past week stays', async ({ phone }) => {
  const timer = phone.app.getByRole('timer');
  await phone.onboard();
  await startWeek(phone);
  await expect(scheduledNotifications(phone)).toHaveCount(13);

  await phone.open('Evening readings are due');
  await expect(timer).toHaveText(/^4:5/);
  await phone.operate('+5 min');
  await typeSittingReading(phone, 138, 88);
  await expect(timer).toHaveText(/^0:5/);
  await phone.tap('Skip the wait');
  await typeSittingReading(phone, 134, 86);
  await expect(phone.heading('Both readings are in')).toBeVisible();
  await expect(scheduledNotifications(phone)).toHaveCount(12);
  await phone.tap('Done');
  await expect(phone.row('Measuring week')).toContainText('Next readings: Tomorrow 07:00');

  await phone.setClock('2027-03-12T14:00');
  await phone.open('Measuring week, day.3');
  await expect(phone.text('Missed')).toHaveCount(3);
  await phone.tap('End the week early');
  await phone.tap('End the week');
  await expect(
    phone.text('Too few readings for a result. It takes 12 on at least 3 days.'),
  ).toBeVisible();
  await expect(scheduledNotifications(phone)).toHaveCount(0);

  await phone.tap('Start a new week');
  await phone.tap('Start');
  await phone.open('10 Mar – 12 Mar');
  await expect(phone.app.getByRole('group', { name: 'Evening · 138/88 · 134/86' })).toBeVisible();
});
