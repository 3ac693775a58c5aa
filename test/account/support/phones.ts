import { APP_REDIRECT_URI } from '@abt/core';
import { createEngine } from '@abt/engine';
import { randomUUID } from 'node:crypto';
import { recordTables } from '../../../engine/src/store/recordTables';
import { selectRows } from '../../../engine/src/store/rows';
import { tombstones } from '../../../engine/src/store/tables';
import { bootPhone } from '../../support/bootPhone';
import { newClient, passSignInPage } from './signInPage';

export const newEmail = () => `${randomUUID()}@example.org`;

/**
 * A phone that reaches the backend's instances in turn. Its app is not open, so it syncs only when
 * told to. A test can set `wire` to come between it and the server, and `browse` to be its user.
 */
export async function connectPhone({ urls, mail }, options = {}) {
  const client = newClient();
  const handles = {
    requests: [],
    wire: (_route, send) => send(),
    browse: (url) => passSignInPage({ client, mail, email: phone.email }, url),
  };

  function fetch(url, request) {
    const route = `${request.method} ${new URL(url).pathname}`;
    const instance = urls[phone.requests.push(route) % urls.length];
    return phone.wire(route, () => client(url.replace(urls[0], instance), request), request);
  }
  const authBrowser = {
    redirectUri: APP_REDIRECT_URI,
    open: (url) => phone.browse(url),
    onRedirect: (listener) => (handles.openLink = listener),
  };

  const phone = Object.assign(
    handles,
    await bootPhone({ serverUrl: urls[0], fetch, authBrowser, ...options }),
    {
      async signIn(email) {
        phone.email = email;
        await phone.engine.account.signIn('en');
        await phone.engine.idle();
      },
      sync: () => phone.engine.account.sync(),
      status: () => phone.engine.account.status(),

      /** Launches the app anew, waits until it is at rest, and closes it. */
      async relaunch() {
        phone.engine = await createEngine(phone.ports);
        const stop = phone.engine.start();
        await phone.engine.idle();
        stop();
      },

      /** `handle` takes the next request to that route, in place of the network. */
      once(route, handle) {
        const usual = phone.wire;
        phone.wire = (asked, send, request) => {
          if (asked !== route) return usual(asked, send, request);
          phone.wire = usual;
          return handle(send, request);
        };
      },

      /** Every record and tombstone, by kind and id. */
      async versions() {
        const versions = {};
        for (const [name, table] of Object.entries({ ...recordTables, tombstones })) {
          for (const { kind = name, dirty, ...version } of await selectRows(
            phone.ports.sql,
            table,
            '',
            [],
          )) {
            const key = `${kind} ${version.id}`;
            if (key in versions) throw new Error(`${key} is both a record and a tombstone`);
            versions[key] = version;
          }
        }
        return versions;
      },
    },
  );
  return phone;
}

export const loseRequest = () => Promise.reject(new TypeError('The request was lost'));

export async function loseReply(send) {
  await (await send()).text();
  throw new TypeError('The reply was lost');
}
