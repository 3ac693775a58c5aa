import { APP_REDIRECT_URI } from '@abt/core';
import { createHttpClients, type AccountPorts, type AuthBrowser, type Fetch } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createSimulatedKeychain } from './keychain';
import { LOCAL_CLIENTS } from './localClients';
import { createSimulatedNetwork } from './network';

export interface AccountSetup {
  /** Without one, signing in is unavailable. */
  serverUrl?: string;
  fetch?: Fetch;
  authBrowser?: AuthBrowser;
}

const CLOSED_AT_ONCE: AuthBrowser = {
  redirectUri: APP_REDIRECT_URI,
  open: () => Promise.resolve(null),
  onRedirect: () => undefined,
};

/** With a `serverUrl`, the clients are the real ones and talk to that server. */
export function createAccountStandIns(setup: Surroundings & AccountSetup) {
  const network = createSimulatedNetwork(setup.storage, setup.fetch ?? fetch);
  const keychain = createSimulatedKeychain(setup.storage);
  const clients = setup.serverUrl
    ? createHttpClients({ serverUrl: setup.serverUrl, fetch: network.fetch, keychain })
    : LOCAL_CLIENTS;
  const ports: AccountPorts = {
    ...clients,
    authBrowser: setup.authBrowser ?? CLOSED_AT_ONCE,
    network,
  };
  return { ports, network, keychain };
}
