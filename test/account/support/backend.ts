import { expect } from 'vitest';
import { settings as devSettings } from '@abt/dev/src/backend/settings';
import { connect } from '../../../server/src/database/connect';
import { migrate } from '../../../server/src/database/migrate';
import { buildServer } from '../../../server/src/server';
import { createSmtpDelivery } from '../../../server/src/sign-in/codeDelivery';
import { createTestDatabase } from './database';
import { startMailServer } from './mailServer';

/** Two instances of the real server, started together on one new database. */
export async function startBackend() {
  const database = await createTestDatabase();
  const mail = await startMailServer();
  const logs = [];
  let aheadMs = 0;
  const settings = {
    ...devSettings,
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    TRUSTED_PROXIES: 'loopback',
  };

  async function startInstance() {
    await migrate(database.url);
    const services = {
      db: connect(database.url),
      codeDelivery: createSmtpDelivery(settings),
      now: () => Date.now() + aheadMs,
      settings,
    };
    const server = await buildServer(services, { write: (line) => logs.push(line) });
    server.addHook('onClose', () => services.db.$client.end());
    return { server, services, url: await server.listen({ host: '127.0.0.1', port: 0 }) };
  }
  const instances = await Promise.all([startInstance(), startInstance()]);

  async function begin(statement) {
    const client = await database.pool.connect();
    await client.query(statement);
    return { client, commit: () => client.query('COMMIT').finally(() => client.release()) };
  }

  return {
    ...database,
    urls: instances.map(({ url }) => url),
    services: instances[0].services,
    mail,
    logs,
    advance: (ms) => (aheadMs += ms),

    async stop() {
      for (const { server } of instances) server.server.closeAllConnections();
      await Promise.all([mail.close(), ...instances.map(({ server }) => server.close())]);
      await database.drop();
    },

    /** Holds up whoever needs the table in that way. Returns the function that lets them go on. */
    lock: async (table, mode = 'EXCLUSIVE') =>
      (await begin(`BEGIN; LOCK ${table} IN ${mode} MODE`)).commit,

    untilWaiting: (count) =>
      expect
        .poll(
          () =>
            database.query(`SELECT FROM pg_stat_activity
              WHERE datname = current_database() AND wait_event_type = 'Lock'`),
          { interval: 10 },
        )
        .toHaveLength(count),

    /** Copies an account's rows. Returns the function that puts the copy in their place. */
    async backUp(email) {
      const userId = await database.accountIdOf(email);
      const copies = [];
      const reading = await begin('BEGIN ISOLATION LEVEL REPEATABLE READ');
      for (const table of ['accounts', ...(await database.userTables())]) {
        const { rows } = await reading.client.query(
          `SELECT json_agg(t)::text AS json FROM ${table} t WHERE user_id = $1`,
          [userId],
        );
        copies.push({ table, json: rows[0].json });
      }
      await reading.commit();
      const [{ revision, tag }] = JSON.parse(copies.shift().json);

      return async () => {
        const { client, commit } = await begin('BEGIN');
        await client.query('UPDATE accounts SET revision = $2, tag = $3 WHERE user_id = $1', [
          userId,
          revision,
          tag,
        ]);
        for (const { table, json } of copies) {
          await client.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
          await client.query(
            `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
            [json],
          );
        }
        await commit();
      };
    },
  };
}
