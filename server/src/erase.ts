import { z } from 'zod';
import { eraseAccount } from './accounts/accounts';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { readSettingsOrExit } from './settings';

// The operator's command: repeats erasures after a restore, or serves a request made by letter.

const { data: accountIds } = z.array(z.uuid()).min(1).safeParse(process.argv.slice(2));
if (!accountIds) {
  console.error('Usage: node erase.mjs ACCOUNT_ID...');
  process.exit(2);
}

const { DATABASE_URL } = readSettingsOrExit();
await migrate(DATABASE_URL);
const db = connect(DATABASE_URL);
for (const id of accountIds) {
  // In the words of the server's log, so that the same search finds both.
  console.log(`erasing account ${id}:`, (await eraseAccount(db, id)) ? 'done' : 'not found');
}
await db.$client.end();
