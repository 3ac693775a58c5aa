import { z } from 'zod';

export const isLoopback = (url: string): boolean =>
  /^(localhost|127\.0\.0\.1|\[::1\])$/.test(new URL(url).hostname);

const text = (error: string) => z.string({ error });
const url = (protocol: RegExp, error: string) => z.url({ protocol, error, abort: true });
const secureUrl = (error: string) =>
  url(/^https?$/, error).refine((value) => value.startsWith('https:') || isLoopback(value), error);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const isProxyList = (list: string) =>
  list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success);

const settingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'the postgres:// address of the database'),
  SMTP_URL: url(/^smtps?$/, 'the smtp:// or smtps:// address of the mail server'),
  PUBLIC_URL: secureUrl('the https:// address under which phones reach this server'),
  SECRET: text('at least 32 random characters, the same on every instance').min(32),
  OPERATOR_NAME: text('who runs this server, for the privacy notice'),
  OPERATOR_ADDRESS: text('the operator’s postal address'),
  OPERATOR_EMAIL: z.email({ error: 'the operator’s e-mail address' }),
  MAIL_FROM: z.email({ error: 'the e-mail address that sends the codes' }).optional(),
  HOST: text('the interface to listen on').optional(),
  PORT: z.coerce.number({ error: 'the port to listen on' }).int().min(0).max(65_535),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyList, 'IP addresses or ranges, with commas between them')
    .default('loopback'),
  WEB_REDIRECT_URI: secureUrl('the page that ends a sign-in in a browser build').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Ends the process with a list of all that is missing or wrong. Never repeats a value. */
export function readSettingsOrExit(): Settings {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;

  console.error('The server cannot start:');
  for (const { path, message } of error.issues) {
    const name = String(path[0]);
    console.error(`  ${name} is ${name in given ? 'not valid' : 'missing'}. Set it to ${message}.`);
  }
  process.exit(1);
}
