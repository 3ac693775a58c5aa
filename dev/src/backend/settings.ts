import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

type Address = 'DATABASE_URL' | 'PUBLIC_URL' | 'WEB_REDIRECT_URI' | 'SMTP_URL' | 'MAILBOX_URL';
export type DevSettings = NodeJS.ProcessEnv & Record<Address, string>;

const read = (file: string) => (existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {});

/** The files are in the project's root, where all commands run. */
export const settings = {
  ...read('development.env'),
  ...read('.env'),
  ...process.env,
} as DevSettings;
