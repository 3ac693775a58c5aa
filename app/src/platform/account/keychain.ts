import type { Keychain } from '@abt/engine';
import type * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export function createKeychain(
  store: Pick<
    typeof SecureStore,
    'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
  >,
): Keychain {
  // By default a locked iPhone refuses to read, and the background task could never sync.
  const options = { keychainAccessible: store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => store.getItemAsync(KEY, options),
    write: (secret) => store.setItemAsync(KEY, secret, options),
    remove: () => store.deleteItemAsync(KEY, options),
  };
}
