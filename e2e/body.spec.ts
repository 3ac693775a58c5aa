import { expect, test } from './support/test';

const chart = (phone, measure = 'Weight') =>
  phone.app.getByRole('img', { name: new RegExp(`^${measure}, `) });
const drawn = (phone, selector) => chart(phone).locator('..').locator(selector);
const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));

test('a weight takes a comma, and an edit in pounds leaves untouched values alone', async ({
  phone,
}) => {
  const showTableIn = async (units) => {
    await phone.tab('Settings');
    await phone.app.getByRole('radio', { name: units }).click();
    await phone.tab('Today');
    await phone.open('Body');
    await phone.tap('All entries');
  };
  await phone.onboard();
  await phone.add('Weight', { 'Weight, kg': '93,5,1', 'Fat, %': 81 });
  await expect(phone.sheet.getByRole('alert')).toHaveText([
    'Enter a number from 20 to 300 kg.',
    'Enter a number from 1 to 80 %.',
  ]);
  await expect(phone.field('Weight, kg')).toHaveValue('93,5,1');
  // 3.34 kg is shown as 7.4 lb, which would come back as 3.4 kg.
  await phone.fill({ 'Weight, kg': '93,5', 'Fat, %': '24.5', 'Bone, kg': '3,34' });
  await phone.tap('Save');

  await showTableIn('Imperial');
  await phone.open('206.1');
  await expect(phone.field('Bone, lb')).toHaveValue('7.4');
  await phone.fill({ 'Weight, lb': 700 });
  await phone.tap('Save');
  await expect(phone.sheet.getByRole('alert')).toHaveText('Enter a number from 44.1 to 661.3 lb.');
  await phone.fill({ 'Weight, lb': 206.1, 'Fat, %': '', 'Note (optional)': '<b>New scale' });
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tap('Back');

  await showTableIn('Metric');
  const row = phone.row('93.5');
  await expect(row).toHaveAccessibleName(/Typed\s· BMI\s28\.9\s· Bone\s3\.3\skg\s· <b>New scale$/);
  await row.click();
  await phone.tap('Delete');
  await expect(phone.heading('No entries')).toBeVisible();
  await phone.tap('Undo');
  await expect(row).toBeVisible();
});

test('at 320 px one weight is drawn, a few fill the chart, and norms differ by word and shape', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await phone.onboard({ sex: 'Female', birthYear: 1980 });
  await phone.add('Weight', {
    'Weight, kg': 79.2,
    Time: '7:00',
    'Fat, %': 34,
    'Muscle, %': 30,
    'Water, %': 44,
  });
  await phone.open('Body');
  const dots = drawn(phone, 'path:not([fill=none])').last();
  await expect(dots).toBeVisible();
  await expect(phone.text('Weigh in on 2 more days, once on 17 Mar or later')).toBeVisible();

  await phone.tap('Add weight');
  await phone.fill({ 'Weight, kg': 82.4 });
  await phone.tap('Save');
  await expect(chart(phone)).toHaveAccessibleName(/highest 82\.4/);
  const grid = (await boxesOf(drawn(phone, 'line'))).map(({ y }) => y);
  expect((await dots.boundingBox()).height).toBeGreaterThan(
    (Math.max(...grid) - Math.min(...grid)) / 2,
  );
  const labels = await boxesOf(drawn(phone, 'text'));
  const overlap = (a, b) =>
    a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(labels.length).toBeGreaterThan(4);
  expect(labels.filter((a) => labels.some((b) => overlap(a, b)))).toEqual([]);

  await expect(phone.row('Fat')).toContainText('Above normalfor women aged 40–59');
  await expect(phone.row('Muscle')).toContainText('Normalfor women aged 40–59');
  await expect(phone.row('Water')).toContainText('Below normalfor women');
  const shapes = ['Fat', 'Muscle', 'Water'].map((name) =>
    phone.row(name).locator('path').getAttribute('d'),
  );
  expect(new Set(await Promise.all(shapes)).size).toBe(3);
  await phone.open('Fat');
  await expect(
    phone.text('Above the reference range for women aged 40–59: 23.0–33.9 %.'),
  ).toBeVisible();
  await expect(chart(phone, 'Body fat')).toBeVisible();
});

test('three months show a trend, a goal with its arrival, and values on touch', async ({
  phone,
}) => {
  await phone.operate('Load 90 days');
  await expect(phone.row('Body')).toContainText(/↓\s0\.\d\skg\/wk/);
  await phone.open('Body');
  await phone.open('Set a weight goal');
  await phone.fill({ 'Goal, kg': 55 });
  await phone.tap('Save');
  await expect(phone.sheet.getByRole('alert')).toContainText('Please choose 61.2 kg or more.');
  await phone.fill({ 'Goal, kg': 78 });
  await phone.tap('Save');
  await expect(
    phone.text(/^Down 0\.\d\skg a week\. Goal in about \d+ (weeks|months)\.$/),
  ).toBeVisible();
  await expect(phone.row('Goal')).toContainText(/arrive around \w+ 2027.*0 of \d milestones/);

  await phone.choose('All');
  await expect(phone.text(/kg less than on 11\sDec\s2026\.$/)).toBeVisible();
  await phone.choose('Year');
  await expect(phone.text('Apr 2026 – Mar 2027')).toBeVisible();
  await chart(phone).click();
  await expect(phone.text(/Dec\s2026\s· Mean 8\d\.\d\skg$/)).toBeVisible();
});
