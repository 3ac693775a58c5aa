import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it gets. It refuses mail for the domain `refused.example`. */
export async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      const body = message.slice(message.indexOf('\r\n\r\n'));
      mails.push({ to: envelope.rcptTo[0].address, body, code: /\d{8}/.exec(body)[0] });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    sentTo: (email) => mails.filter(({ to }) => to === email),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
