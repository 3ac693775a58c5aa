import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { buildServer } from './server';
import { readSettingsOrExit } from './settings';
import { createSmtpDelivery } from './sign-in/codeDelivery';

const settings = readSettingsOrExit();

const exitBecause = (reason: string) => (error: unknown) => {
  const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
  console.error(`The server cannot start: ${reason} (${message || String(code)}).`);
  process.exit(1);
};

await migrate(settings.DATABASE_URL).catch(
  exitBecause('the database at DATABASE_URL is not usable'),
);

const db = connect(settings.DATABASE_URL);
const server = await buildServer(
  { db, codeDelivery: createSmtpDelivery(settings), now: Date.now, settings },
  process.stdout,
);
server.addHook('onClose', () => db.$client.end());

/** Requests under way are answered first, for as long as a phone would wait. */
function shutDown() {
  server.server.keepAliveTimeout = 1;
  setTimeout(() => server.server.closeAllConnections(), 15_000).unref();
  void server.close();
}
process.once('SIGINT', shutDown).once('SIGTERM', shutDown);

await server
  .listen({ host: settings.HOST, port: settings.PORT })
  .catch(exitBecause('it cannot listen at HOST and PORT'));
