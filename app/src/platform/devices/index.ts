import type { DevicesPorts } from '@abt/engine';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBlePermission } from './blePermission';
import { createBluetooth } from './bluetooth';

export function createDevicesPorts(): DevicesPorts {
  const permission = createBlePermission(Platform, PermissionsAndroid);
  return { bluetooth: createBluetooth((options) => new BleManager(options), permission) };
}
