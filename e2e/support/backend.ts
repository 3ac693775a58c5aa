import { backendCommands } from '@abt/dev/src/backend/processes';
import { settings } from '@abt/dev/src/backend/settings';
import { expect } from '@playwright/test';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { createTestDatabase } from '../../test/account/support/database';

const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

export const pointAt = (context, { serverUrl, mailboxUrl }) =>
  context.addInitScript((addresses) => Object.assign(localStorage, addresses), {
    serverUrl,
    mailboxUrl,
  });

/** Runs the real server, with the mail catcher and a database of its own, while `use` lasts. */
export async function withBackend(appUrl, use) {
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
        WEB_REDIRECT_URI: new URL('signed-in.html', appUrl).href,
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
}
