import type { HealthStorePorts } from '@abt/engine';
import { Linking, PermissionsAndroid, type Permission } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnect } from './healthConnect';

/** For Android. On iOS, Metro takes `index.ios.ts`. */
export const createHealthStorePorts = (): HealthStorePorts => ({
  healthStore: createHealthConnect(HealthConnect, {
    openUrl: (url) => Linking.openURL(url),
    // React Native passes any name on to Android, but its types list only the common ones.
    hasPermission: (name) => PermissionsAndroid.check(name as Permission),
    now: Date.now,
  }),
});
