import { randomUUID } from 'node:crypto';
import { pointAt, withBackend } from './backend';
import { drivePhone } from './phone';
import { expect, test as base } from './test';

/** Its phones reach the real server. */
export const test = base.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from the pattern
    ({}, use, { project }) => withBackend(project.use.baseURL, use),
    { scope: 'worker' },
  ],

  context: async ({ context, backend }, use) => {
    await pointAt(context, backend);
    await use(context);
  },

  secondPhone: async ({ browser, backend }, use) => {
    const context = await browser.newContext();
    await pointAt(context, backend);
    const phone = drivePhone(await context.newPage());
    await phone.launch();
    await use(phone);
    await context.close();
  },
});

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

export const setAirplaneMode = (phone, isOn) =>
  phone.panel.getByLabel('Airplane mode').setChecked(isOn);

/** Taps the button, and returns the window in which the server's page has opened. */
export async function openSignInPage(phone, button = 'Sign in') {
  const [page] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(button)]);
  await page.getByLabel('E-mail address').waitFor();
  return page;
}

/** The panel polls the mailbox, so it can still show an address's previous code. */
const previousCodeByEmail = new Map();

/** Asks for a code, reads it off the developer panel, and enters it. */
export async function passSignInPage(phone, page, email) {
  await page.getByLabel('E-mail address').fill(email);
  for (const box of await page.getByRole('checkbox').all()) await box.check();
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await phone.panel
    .getByText(`Code mailed to ${email}`)
    .getByRole('strong')
    .filter({ hasNotText: previousCodeByEmail.get(email) })
    .textContent();
  previousCodeByEmail.set(email, code);
  await page.getByLabel('Code').fill(code);
  // `click` still needs the page after the event, and the app may have closed it by then.
  await Promise.all([page.waitForEvent('close'), page.getByRole('button').dispatchEvent('click')]);
}

export const signIn = async (phone, email, button?) =>
  passSignInPage(phone, await openSignInPage(phone, button), email);

/** Leaves the last button to be tapped. */
export async function prepareDeletion(phone) {
  await phone.tab('Settings');
  await phone.open('Request deletion of all my data');
  await phone.fill({ 'Type DELETE to confirm': 'delete' });
}

export async function signInFromSettings(phone, email) {
  await phone.tab('Settings');
  await signIn(phone, email);
  await expect(phone.text(/^Today \d\d:\d\d$/)).toBeVisible();
}
