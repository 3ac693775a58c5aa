import { createHttpClients, type AccountPorts } from '@abt/engine';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';
import { createAuthBrowser } from './authBrowser';
import { createKeychain } from './keychain';
import { createNetwork } from './network';
import { secureServerUrl } from './serverUrl';

export function createAccountPorts(): AccountPorts {
  return {
    ...createHttpClients({
      serverUrl: secureServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
      fetch,
      keychain: createKeychain(SecureStore),
    }),
    authBrowser: createAuthBrowser(WebBrowser, Linking),
    network: createNetwork(Network),
  };
}
