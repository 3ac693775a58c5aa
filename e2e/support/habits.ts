import { expect } from '@playwright/test';

export const checkbox = (phone, name) => phone.app.getByRole('checkbox', { name, exact: true });

/** From any tab, by the habit's title in the library. Ends on Today. */
export async function adoptHabit(phone, title) {
  await phone.tab('Habits');
  await phone.choose('Library');
  await phone.open(title);
  await phone.tap('Add to my habits');
  await expect(phone.text('Current streak')).toBeVisible();
  await phone.tap('Back');
  await phone.tab('Today');
}

/** On Today. */
export async function expectHabit(phone, title, { checked, streak }) {
  await expect(checkbox(phone, title)).toBeChecked({ checked });
  const streakText = streak === 0 ? 'No streak yet' : `${streak}-day streak`;
  await expect(phone.button(`Details: ${title}, ${streakText}`)).toBeVisible();
}
