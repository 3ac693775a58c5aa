import { BluetoothError } from '@abt/engine';
import type {
  BleATTErrorCode,
  BleAndroidErrorCode,
  BleError,
  BleErrorCode,
} from 'react-native-ble-plx';

/* eslint-disable @typescript-eslint/no-unsafe-enum-assignment -- The library is not imported at
   run time, and the compiler holds each number to its name. */
const ENDED: [
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothUnauthorized,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceNotConnected,
] = [2, 101, 102, 201, 205];
const LOCATION_OFF: BleErrorCode.LocationServicesDisabled = 601;
const PROTECTED: [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientEncryption,
] = [5, 15];
const BONDING_FAILED: BleAndroidErrorCode.AuthFail = 0x89;
/** Android drops the reason when a subscription is turned down. */
const NOT_SUBSCRIBED: BleErrorCode.CharacteristicNotifyChangeFailed = 403;
/* eslint-enable @typescript-eslint/no-unsafe-enum-assignment */

/** A `CBError` that the library's enum lacks. Connecting fails until iOS forgets the device. */
const PEER_REMOVED_PAIRING = 14;

function faultOf({ errorCode, attErrorCode, androidErrorCode, iosErrorCode }: Partial<BleError>) {
  if (
    PROTECTED.some((code) => code === attErrorCode) ||
    androidErrorCode === BONDING_FAILED ||
    Number(iosErrorCode) === PEER_REMOVED_PAIRING
  ) {
    return 'notBonded';
  }
  if (errorCode === NOT_SUBSCRIBED && !attErrorCode) return 'notSubscribed';
  if (ENDED.some((code) => code === errorCode)) return 'disconnected';
  return errorCode === LOCATION_OFF ? 'locationOff' : 'failed';
}

export const asBluetoothError = (cause: unknown) =>
  cause instanceof BluetoothError
    ? cause
    : new BluetoothError(faultOf(cause as Partial<BleError>), { cause });

export function rethrow(cause: unknown): never {
  throw asBluetoothError(cause);
}
