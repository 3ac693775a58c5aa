import { createListeners, type Advert, type Bluetooth, type BluetoothState } from '@abt/engine';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { BleManager, BleManagerOptions, Device, ScanMode, State } from 'react-native-ble-plx';
import { connectDevice } from './bleConnection';
import { asBluetoothError } from './bleErrors';
import type { BlePermission } from './blePermission';

// eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- imported as a type only
const LOW_LATENCY: ScanMode.LowLatency = 2;

const STATES: Record<`${State}`, BluetoothState | null> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  // On iOS, at launch and for as long as the permission prompt shows.
  Unknown: null,
};

function advertOf(device: Device): Advert {
  const [low, high] = fromBase64(device.manufacturerData ?? '');
  const serviceData = Object.entries(device.serviceData ?? {});
  return {
    bleId: device.id,
    name: device.localName ?? device.name,
    services: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    serviceData: Object.fromEntries(
      serviceData.map(([uuid, value]) => [uuid.toLowerCase(), fromBase64(value)]),
    ),
    companyId: low === undefined || high === undefined ? null : low + high * 0x100,
  };
}

export function createBluetooth(
  createManager: (options: BleManagerOptions) => BleManager,
  permission: BlePermission,
): Bluetooth {
  const stateListeners = createListeners<() => void>();
  let created: BleManager | undefined;

  /** Created on first use, since that is when iOS asks for permission. */
  function manager() {
    if (created) return created;
    created = createManager({
      // With both of these, iOS launches the app when a pending connection comes about. The
      // engine connects to every paired device at launch, which takes a restored one over.
      restoreStateIdentifier: 'paired-devices',
      restoreStateFunction: () => undefined,
    });
    created.onStateChange(() => {
      for (const listener of stateListeners.all()) listener();
    });
    return created;
  }

  async function state(): Promise<BluetoothState> {
    if (!(await permission.has())) return 'denied';
    return new Promise((resolve) => {
      const subscription = manager().onStateChange((reported) => {
        const known = STATES[reported];
        if (!known) return;
        subscription.remove();
        resolve(known);
      }, true);
    });
  }

  async function scan(onAdvert: (advert: Advert) => void, signal: AbortSignal) {
    if (signal.aborted) return;
    try {
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', resolve);
        // Unfiltered, since rings advertise no service. A name can come in a repeated packet.
        const options = { allowDuplicates: true, scanMode: LOW_LATENCY };
        manager()
          .startDeviceScan([], options, (error, device) => {
            if (error) reject(error);
            else if (device) onAdvert(advertOf(device));
          })
          .catch(reject);
      });
    } catch (error) {
      throw asBluetoothError(error);
    } finally {
      await Promise.allSettled([manager().stopDeviceScan()]);
    }
  }

  return {
    async requestAccess() {
      if (!(await permission.has())) await permission.request();
      return state();
    },
    state,
    onStateChange: stateListeners.add,
    scan,
    connect: (bleId, options) => connectDevice(manager(), bleId, options),
  };
}
