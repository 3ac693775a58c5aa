import { expect, test } from './support/test';

test('Today offers the review once, a tap takes its step, and Habits keeps the way to it', async ({
  phone,
}) => {
  await phone.operate('Load 90 days');
  await phone.tap('See review');
  await expect(phone.text('1 Mar – 7 Mar')).toBeVisible();
  await expect(phone.text('What went well')).toBeVisible();
  await expect(phone.app.getByRole('group', { name: 'Weight trend' })).toContainText('Lower');

  await expect(phone.text('Raise your walking habit to 6,500 steps')).toBeVisible();
  await phone.tap('Let’s do that');
  await expect(phone.text('Accepted')).toBeVisible();
  await phone.tap('Earlier');
  await expect(phone.text('22 Feb – 28 Feb')).toBeVisible();
  await expect(phone.text('A small next step')).toHaveCount(0);

  await phone.tap('Back');
  await expect(phone.text('Walk 6,500 steps')).toBeVisible();
  await expect(phone.button('See review')).toHaveCount(0);
  await phone.tab('Habits');
  await phone.open('Weekly review');
  await expect(phone.text('Accepted')).toBeVisible();
});
