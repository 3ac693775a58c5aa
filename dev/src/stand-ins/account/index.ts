import { APP_REDIRECT_URI } from '@abt/core';
import { createHttpClients, type AccountPorts, type AuthBrowser, type Fetch } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createSimulatedKeychain } from './keychain';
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

/** The clients are the real ones, and talk to a real server. */
export function createAccountStandIns(setup: Surroundings & AccountSetup) {
  const network = createSimulatedNetwork(setup.storage, setup.fetch ?? fetch);
  const keychain = createSimulatedKeychain(setup.storage);
  const ports: AccountPorts = {
    ...createHttpClients({ serverUrl: setup.serverUrl ?? null, fetch: network.fetch, keychain }),
    authBrowser: setup.authBrowser ?? CLOSED_AT_ONCE,
    network,
  };
  return { ports, network, keychain };
}
