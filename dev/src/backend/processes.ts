import type { DevSettings } from './settings';

/** The mail catcher and the real server, as commands for `concurrently`. */
export function backendCommands(settings: DevSettings, runner: string) {
  const smtp = new URL(settings.SMTP_URL);
  const mailbox = new URL(settings.MAILBOX_URL);
  const server = new URL(settings.PUBLIC_URL);
  return [
    {
      name: 'mail',
      command: 'maildev --silent --hide-extensions STARTTLS',
      env: {
        MAILDEV_IP: smtp.hostname,
        MAILDEV_SMTP_PORT: smtp.port,
        MAILDEV_WEB_IP: mailbox.hostname,
        MAILDEV_WEB_PORT: mailbox.port,
      },
    },
    {
      name: 'server',
      command: `${runner} server/src/main.ts`,
      env: { ...settings, HOST: server.hostname, PORT: server.port },
    },
  ];
}
