import type { SignInRequest } from '@abt/core';
import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';
import { TEXTS } from './texts';

export interface CodeDelivery {
  send: (message: {
    to: string;
    code: string;
    language: SignInRequest['language'];
  }) => Promise<void>;
}

export function createSmtpDelivery(settings: Settings): CodeDelivery {
  const url = new URL(settings.SMTP_URL);
  // Codes cross a network only under TLS, unless the address itself says otherwise.
  const defaults = {
    requireTLS: !isLoopback(url.href),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 15_000,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  const transport = createTransport(url.href);

  return {
    async send({ to, code, language }) {
      const { appName, mail } = TEXTS[language];
      const signature = `${settings.OPERATOR_NAME}\n${settings.OPERATOR_ADDRESS}`;
      await transport.sendMail({
        from: { name: appName, address: settings.MAIL_FROM ?? settings.OPERATOR_EMAIL },
        to,
        subject: mail.subject,
        text: `${mail.body(code, new URL(settings.PUBLIC_URL).host)}\n\n-- \n${signature}\n`,
      });
    },
  };
}
