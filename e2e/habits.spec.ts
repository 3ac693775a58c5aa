import AxeBuilder from '@axe-core/playwright';
import { adoptHabit, checkbox, expectHabit } from './support/habits';
import { expect, test } from './support/test';

const WALK = 'Walk 8,000 steps';
const STAIRS = 'Take the stairs once';

const suggestions = (phone) => phone.app.getByRole('group', { name: /^Suggestion: / });
const answer = (phone, title, name) =>
  suggestions(phone).filter({ hasText: title }).getByRole('button', { name, exact: true }).click();

/** The screen in front. Other tabs stay in the page, hidden. */
async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page })
    .include('main.phone')
    .exclude('[aria-hidden=true]')
    .analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
}

test('typed steps check "Walk 8,000 steps" and raise its streak by one', async ({ phone }) => {
  await phone.onboard();
  await adoptHabit(phone, WALK);
  await expectHabit(phone, WALK, { checked: false, streak: 0 });

  await phone.add('Steps', { Steps: 8200 });
  await expectHabit(phone, WALK, { checked: true, streak: 1 });

  await phone.operate('+1 day');
  await expectHabit(phone, WALK, { checked: false, streak: 1 });
  await phone.add('Steps', { Steps: 8000 });
  await expectHabit(phone, WALK, { checked: true, streak: 2 });
});

test('a suggestion is sized from the person’s steps, and its target can be changed', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.open('Pick your first habit');
  await expect(suggestions(phone)).toHaveCount(3);
  await answer(phone, STAIRS, 'No, thanks');
  await expect(suggestions(phone)).toHaveCount(2);

  await phone.tab('Today');
  await phone.add('Steps', { Steps: 4200 });
  await phone.tab('Habits');
  await expect(suggestions(phone).first()).toContainText('about 4,200 steps a day');
  await answer(phone, 'Walk 5,000 steps', 'Add');

  await phone.open('Walk 5,000 steps');
  await phone.tap('Edit habit');
  await phone.fill({ 'Steps a day': 400 });
  await phone.tap('Save');
  await expect(phone.text('Enter a whole number from 1,000 to 50,000.')).toBeVisible();
  await phone.fill({ 'Steps a day': '4.000' });
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tab('Today');
  await checkbox(phone, 'Walk 4,000 steps').click();
  await expect(phone.text('This check follows your entries')).toBeVisible();
  await expectHabit(phone, 'Walk 4,000 steps', { checked: true, streak: 1 });
});

test('a habit of one’s own is written, caught up on, paused, removed and brought back', async ({
  phone,
}) => {
  const title = 'Read <b>{{streak}}</b> & $t(habits.tip)';
  await phone.onboard();
  await phone.tab('Habits');
  await phone.tap('Write your own habit');
  await phone.fill({ 'What will you do?': title });
  await checkbox(phone, 'Thursday').click();
  await phone.tap('Save');
  await phone.tab('Today');
  await checkbox(phone, title).click();
  await expectHabit(phone, title, { checked: true, streak: 1 });

  await phone.operate('+1 day');
  await expect(phone.row('No habits due today')).toBeVisible();

  await phone.setClock('2027-03-13T09:00');
  await expectHabit(phone, title, { checked: false, streak: 0 });
  await phone.open('Details: Read');
  await checkbox(phone, 'Friday 12 March, not done').click();
  await expect(phone.text('Done on 2 of 2 days')).toBeVisible();
  await checkbox(phone, 'Wednesday 10 March, done').click();
  await expect(phone.text('A check can only be undone on the day it was made.')).toBeVisible();

  await phone.tap('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await phone.setClock('2027-04-05T09:00');
  await phone.tap('Resume');
  await phone.tap('Previous month');
  await expect(checkbox(phone, 'Saturday 13 March, paused')).toBeVisible();
  await expect(phone.button('Previous month')).toBeDisabled();

  await phone.tap('Remove habit');
  await expect(phone.row('Pick your first habit')).toBeVisible();
  await phone.tap('Undo');
  await expectHabit(phone, title, { checked: false, streak: 2 });
});

test('"Learn more" opens its address, and is hidden without a record', async ({ phone }) => {
  const opened = [];
  await phone.page.exposeFunction('noteOpened', (url) => opened.push(url));
  await phone.page.evaluate('void (window.open = window.noteOpened)');
  await phone.onboard();
  await phone.open('Tip of the day');
  await phone.tap('Learn more');
  await phone.tap('Read on');
  await expect
    .poll(() => opened)
    .toEqual(['https://www.who.int/news-room/fact-sheets/detail/healthy-diet']);

  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tab('Habits');
  await phone.choose('Library');
  await phone.open('Stretch for two minutes');
  await expect(phone.heading('Background')).toBeVisible();
  await expect(phone.button('Learn more')).toHaveCount(0);
});

test('by roles and names alone: check a habit, enter 185/95, dismiss the warning', async ({
  phone,
}) => {
  await phone.onboard();
  await adoptHabit(phone, STAIRS);
  await checkbox(phone, STAIRS).press('Enter');
  await expectHabit(phone, STAIRS, { checked: true, streak: 1 });
  await expect(phone.row('100 / 100 Pip is thriving')).toBeVisible();

  await phone.add('Blood pressure', { Systolic: 185, Diastolic: 95 });
  await expect(phone.heading('This reading is very high')).toBeVisible();
  await phone.tap('I have read this');
  await phone.open('Heart');
  await expect(phone.app.getByRole('img', { name: /highest systolic is 185/ })).toBeVisible();
  await phone.tap('Back');

  await phone.tab('Habits');
  await phone.choose('Mine');
  await expect(checkbox(phone, 'Wednesday 10 March, done')).toBeChecked();
  await expectAccessible(phone);
  await phone.open(STAIRS);
  await expect(phone.text('Current streak')).toBeVisible();
  await expectAccessible(phone);
});
