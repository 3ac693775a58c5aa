import { createHttpClients, type AccountPorts, type AppState } from '@abt/engine';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { createAuthBrowser } from './authBrowser';
import { createKeychain } from './keychain';
import { createNetwork } from './network';
import { secureServerUrl } from './serverUrl';

export function createAccountPorts(appState: AppState): AccountPorts {
  return {
    ...createHttpClients({
      serverUrl: secureServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
      fetch,
      keychain: createKeychain(SecureStore),
    }),
    authBrowser: createAuthBrowser(WebBrowser, Linking, appState),
    network: createNetwork(Network),
  };
}
