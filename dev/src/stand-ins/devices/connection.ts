import { BluetoothError, type GattAttribute, type GattConnection } from '@abt/engine';
import type { Peripheral } from './peripheral';

const PACKET_INTERVAL_MS = 15;

const keyOf = ({ service, characteristic }: GattAttribute) => `${service}/${characteristic}`;

/** Carries bytes between the app and a simulated device. */
export function openConnection(device: Peripheral) {
  const subscribers = new Map<string, (bytes: Uint8Array) => void>();
  const ending = new AbortController();
  const hangUp = () => ending.abort();
  const closed = new Promise<void>((resolve) =>
    ending.signal.addEventListener('abort', () => resolve()),
  );

  async function notify(attribute: GattAttribute, bytes: ArrayLike<number>) {
    await new Promise((resolve) => setTimeout(resolve, PACKET_INTERVAL_MS));
    const subscriber = subscribers.get(keyOf(attribute));
    if (ending.signal.aborted || !subscriber) return false;
    const { packetsUntilDrop } = device.state;
    if (packetsUntilDrop === 0) {
      device.update({ packetsUntilDrop: null, isInRange: false });
      return false;
    }
    if (packetsUntilDrop !== null) device.update({ packetsUntilDrop: packetsUntilDrop - 1 });
    subscriber(Uint8Array.from(bytes));
    return true;
  }

  const characteristics = device.accept({ notify, hangUp });
  const find = (attribute: GattAttribute) =>
    characteristics.find((each) => keyOf(each) === keyOf(attribute));

  function offered<Operation>(operation: Operation | undefined) {
    if (ending.signal.aborted) return Promise.reject(new BluetoothError('disconnected'));
    return operation ? Promise.resolve(operation) : Promise.reject(new BluetoothError('failed'));
  }
  const write = async (attribute: GattAttribute, bytes: Uint8Array) =>
    void (await offered(find(attribute)?.write))(bytes);

  const connection: GattConnection = {
    attributes: characteristics,
    closed,
    read: async (attribute) => Uint8Array.from((await offered(find(attribute)?.read))()),
    write,
    writeWithoutResponse: write,
    async monitor(attribute, onValue) {
      subscribers.set(keyOf(attribute), onValue);
      (await offered(find(attribute))).onSubscribe?.();
      await closed;
      throw new BluetoothError('disconnected');
    },
  };
  return { connection, hangUp };
}
