import type { Keychain } from '@abt/engine';
import type { Surroundings } from '../surroundings';

export function createSimulatedKeychain(storage: Surroundings['storage']): Keychain {
  function write(secret: string) {
    storage.setItem('keychain', secret);
    return Promise.resolve();
  }
  return {
    read: () => Promise.resolve(storage.getItem('keychain') || null),
    write,
    remove: () => write(''),
  };
}
