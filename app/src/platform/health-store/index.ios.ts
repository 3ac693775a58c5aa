import type { HealthStorePorts } from '@abt/engine';
import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { createHealthKit } from './healthKit';

export const createHealthStorePorts = (): HealthStorePorts => ({
  healthStore: createHealthKit(HealthKit, {
    openUrl: (url) => Linking.openURL(url),
    now: Date.now,
  }),
});
