import type { HealthStore, StoreAvailability } from '@abt/engine';
import type * as HealthConnect from 'react-native-health-connect';
import { RECORD_TYPES } from './healthConnectRecords';

export type AccessLibrary = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'openHealthConnectSettings'
>;

export interface AndroidSystem {
  openUrl: (url: string) => Promise<unknown>;
  hasPermission: (name: string) => Promise<boolean>;
  now: () => number;
}

const AVAILABILITIES: Record<number, StoreAvailability> = { 2: 'needsInstall', 3: 'available' };
const STORE_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const HISTORY_PERMISSION = 'android.permission.health.READ_HEALTH_DATA_HISTORY';
const WIDER_ACCESS: Parameters<AccessLibrary['requestPermission']>[0] = [
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  { accessType: 'read', recordType: 'BackgroundAccessPermission' },
];

export function createHealthConnectAccess(
  library: AccessLibrary,
  system: AndroidSystem,
): Pick<HealthStore, 'availability' | 'requestAccess' | 'access' | 'openSettings'> {
  let dialog: Promise<unknown> = Promise.resolve();
  const availability = async () => AVAILABILITIES[await library.getSdkStatus()] ?? 'unsupported';

  return {
    availability,

    // The library has one channel for all answers, so a request waits for the one before it.
    requestAccess(types) {
      dialog = Promise.allSettled([dialog]).then(async () => {
        await library.initialize();
        const granted = await library.requestPermission(
          types.map((type) => ({ accessType: 'read', recordType: RECORD_TYPES[type] })),
        );
        // Asked apart: Android shows no dialog for what was refused twice, and someone who keeps
        // declining these two must still be able to allow another type.
        if (granted.length > 0) await library.requestPermission(WIDER_ACCESS);
      });
      return dialog;
    },

    // Every import starts here, so this also prepares the client in a background process.
    async access(types) {
      await library.initialize();
      const granted = (await library.getGrantedPermissions())
        .filter(({ accessType }) => accessType === 'read')
        .map(({ recordType }) => recordType);
      return {
        allowed: types.filter((type) => granted.includes(RECORD_TYPES[type])),
        inBackground: granted.includes('BackgroundAccessPermission'),
        // The library never reports this grant, and Android itself knows it only from version 14.
        history: (await system.hasPermission(HISTORY_PERMISSION)) ? 'full' : 'unknown',
        isLocked: false,
      };
    },

    async openSettings() {
      if ((await availability()) === 'available') library.openHealthConnectSettings();
      else await system.openUrl(STORE_PAGE);
    },
  };
}
