import { BluetoothError, type Bluetooth, type GattConnection } from '@abt/engine';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import { asBluetoothError, rethrow } from './bleErrors';

async function discover(manager: BleManager, bleId: string) {
  await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
  const services = await manager.servicesForDevice(bleId);
  const characteristics = await Promise.all(
    services.map(({ uuid }) => manager.characteristicsForDevice(bleId, uuid)),
  );
  return characteristics.flat().map(({ serviceUUID, uuid }) => ({
    service: serviceUUID.toLowerCase(),
    characteristic: uuid.toLowerCase(),
  }));
}

export async function connectDevice(
  manager: BleManager,
  ...[bleId, { patient, signal }]: Parameters<Bluetooth['connect']>
): Promise<GattConnection> {
  if (signal.aborted) throw new BluetoothError('disconnected');
  const subscriptions: Subscription[] = [];
  let markClosed: () => void;
  const closed = new Promise<void>((resolve) => (markClosed = resolve)).then(() => {
    signal.removeEventListener('abort', hangUp);
    for (const subscription of subscriptions) subscription.remove();
  });

  /** Cancelling rejects if the device has hung up first, and on iOS if it had not connected yet. */
  function hangUp() {
    void Promise.allSettled([manager.cancelDeviceConnection(bleId)]);
    markClosed();
  }

  /** So that nothing waits on a connection that is gone. */
  const whileOpen = <T>(call: Promise<T>) =>
    Promise.race([
      call.catch(rethrow),
      closed.then(() => rethrow(new BluetoothError('disconnected'))),
    ]);

  async function connectUnlessAborted() {
    // iOS always waits until the device appears. Android does so with `autoConnect`.
    await manager.connectToDevice(bleId, { autoConnect: patient });
    // On Android the library awaits `isDeviceConnected` first. An abort in that gap cancels nothing.
    if (signal.aborted) hangUp();
  }

  async function open() {
    await whileOpen(connectUnlessAborted());
    subscriptions.push(manager.onDeviceDisconnected(bleId, () => markClosed()));
    return whileOpen(discover(manager, bleId));
  }

  signal.addEventListener('abort', hangUp);
  const attributes = await open().catch(async (error: unknown) => {
    if (!signal.aborted) hangUp();
    await closed;
    throw error;
  });

  return {
    attributes,
    closed,
    async read({ service, characteristic }) {
      const { value } = await whileOpen(
        manager.readCharacteristicForDevice(bleId, service, characteristic),
      );
      return fromBase64(value ?? '');
    },
    async write({ service, characteristic }, bytes) {
      const value = toBase64(bytes);
      await whileOpen(
        manager.writeCharacteristicWithResponseForDevice(bleId, service, characteristic, value),
      );
    },
    async writeWithoutResponse({ service, characteristic }, bytes) {
      const value = toBase64(bytes);
      await whileOpen(
        manager.writeCharacteristicWithoutResponseForDevice(bleId, service, characteristic, value),
      );
    },
    monitor: ({ service, characteristic }, onValue) =>
      whileOpen(
        new Promise<never>((_, reject) => {
          subscriptions.push(
            manager.monitorCharacteristicForDevice(
              bleId,
              service,
              characteristic,
              (error, sent) => {
                if (error) reject(asBluetoothError(error));
                else if (sent?.value) onValue(fromBase64(sent.value));
              },
            ),
          );
        }),
      ),
  };
}
