import type { Permission, PermissionsAndroid } from 'react-native';

export interface BlePermission {
  has: () => Promise<boolean>;
  request: () => Promise<unknown>;
}

const FIRST_WITH_NEARBY_DEVICES = 31;

/** iOS needs none: it prompts by itself, and reports a refusal as the radio's state. */
function neededOn({ OS, Version }: { OS: string; Version: string | number }): Permission[] {
  if (OS !== 'android') return [];
  return Number(Version) >= FIRST_WITH_NEARBY_DEVICES
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export function createBlePermission(
  platform: Parameters<typeof neededOn>[0],
  android: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
): BlePermission {
  const needed = neededOn(platform);
  return {
    has: async () => (await Promise.all(needed.map((each) => android.check(each)))).every(Boolean),
    request: () => android.requestMultiple(needed),
  };
}
