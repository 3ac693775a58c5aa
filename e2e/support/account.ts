import { backendCommands } from '@abt/dev/src/backend/processes';
import { settings } from '@abt/dev/src/backend/settings';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { createTestDatabase } from '../../test/account/support/database';
import { drivePhone } from './phone';
import { test as base, expect } from './test';

const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

const pointAt = (context, { serverUrl, mailboxUrl }) =>
  context.addInitScript((addresses) => Object.assign(localStorage, addresses), {
    serverUrl,
    mailboxUrl,
  });

/** Its phones reach the real server, with the mail catcher and a database of its own. */
export const test = base.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from the pattern
    async ({}, use, { project }) => {
      const database = await createTestDatabase();
      const address = async (protocol) => `${protocol}://127.0.0.1:${await getPort()}`;
      const [serverUrl, mailboxUrl] = [await address('http'), await address('http')];
      const { commands, result } = concurrently(
        backendCommands(
          {
            ...settings,
            DATABASE_URL: database.url,
            PUBLIC_URL: serverUrl,
            MAILBOX_URL: mailboxUrl,
            SMTP_URL: await address('smtp'),
            WEB_REDIRECT_URI: new URL('signed-in.html', project.use.baseURL).href,
          },
          'tsx',
        ),
        { hide: ['mail'] },
      );
      const ended = Promise.allSettled([result]);
      try {
        for (const url of [`${serverUrl}/health`, mailboxUrl]) {
          await expect.poll(() => answers(url), { timeout: 60_000 }).toBe(true);
        }
        await use({ ...database, serverUrl, mailboxUrl });
      } finally {
        for (const command of commands) command.kill('SIGKILL');
        await ended;
        await database.drop();
      }
    },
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

/** Asks for a code, reads it off the developer panel, and enters it. */
export async function passSignInPage(phone, page, email) {
  const line = phone.panel.getByText(`Code mailed to ${email}`);
  const [earlier = 'none'] = await line.allTextContents();

  await page.getByLabel('E-mail address').fill(email);
  for (const box of await page.getByRole('checkbox').all()) await box.check();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('Code')
    .fill(await line.filter({ hasNotText: earlier }).getByRole('strong').textContent());
  await Promise.all([page.waitForEvent('close'), page.getByRole('button').click()]);
}

export const signIn = async (phone, email, button?) =>
  passSignInPage(phone, await openSignInPage(phone, button), email);

/** Leaves the last button to be tapped. */
export async function prepareDeletion(phone) {
  await phone.tab('Settings');
  await phone.open('Request deletion of all my data');
  await phone.fill({ 'Type DELETE to confirm': 'delete' });
}
