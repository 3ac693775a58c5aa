import type { AppState } from '../ports';
import { isSameAttribute } from './gatt';
import { createInbox, type Inbox } from './inbox';
import { BluetoothError, type Bluetooth, type GattAttribute, type GattConnection } from './port';
import { abortIfSlow, childController, delay, delayWhileOpen } from '../waiting';

const UNREACHABLE_AFTER_MS = 20_000;
/** Long enough for the user to type a code into the system's pairing dialog. */
const STALLED_AFTER_MS = 60_000;
const RETRY_AFTER_MS = 2000;
const CONNECT_RETRIES = 2;

export const isFault = (error: unknown, fault: BluetoothError['fault']) =>
  error instanceof BluetoothError && error.fault === fault;

export const mayWantBond = (error: unknown) =>
  isFault(error, 'notBonded') || isFault(error, 'notSubscribed');

function createLink(connection: GattConnection, controller: AbortController, appState: AppState) {
  const closed = connection.closed.then(() => controller.abort());
  const pause = (ms: number) => delayWhileOpen(ms, controller.signal, appState);

  /** The first touch of a protected attribute makes the system bond, and may itself fail. */
  const bonded = <T>(step: () => Promise<T>) =>
    step().catch(async (error: unknown) => {
      if (!mayWantBond(error)) throw error;
      await pause(RETRY_AFTER_MS);
      if (!controller.signal.aborted) return step();
      // A device that gave no reason and hung up was just going to sleep.
      throw isFault(error, 'notBonded') ? error : new BluetoothError('failed', { cause: error });
    });
  const request = <T>(step: () => Promise<T>) =>
    abortIfSlow(bonded(step), STALLED_AFTER_MS, controller);

  return {
    has: (wanted: GattAttribute) =>
      connection.attributes.some((attribute) => isSameAttribute(attribute, wanted)),
    read: (attribute: GattAttribute) => request(() => connection.read(attribute)),
    write: (attribute: GattAttribute, bytes: ArrayLike<number>) =>
      request(() => connection.write(attribute, Uint8Array.from(bytes))),
    writeWithoutResponse: (attribute: GattAttribute, bytes: Uint8Array) =>
      request(() => connection.writeWithoutResponse(attribute, bytes)),

    /** One inbox for all the attributes, in order of arrival. */
    subscribe(...attributes: GattAttribute[]): Inbox {
      const inbox = createInbox();
      for (const from of attributes) {
        bonded(() => connection.monitor(from, (bytes) => inbox.add({ from, bytes }))).catch(
          (error: unknown) =>
            inbox.end(isFault(error, 'disconnected') ? undefined : (error as BluetoothError)),
        );
      }
      return inbox;
    },
    pause,
    close() {
      controller.abort();
      return closed;
    },
  };
}

/** A connection as a driver sees it. */
export type Link = ReturnType<typeof createLink>;

export function createConnector(bluetooth: Bluetooth, appState: AppState) {
  /** Android often fails a first attempt for no reason (GATT error 133). */
  async function insist(bleId: string, signal: AbortSignal) {
    for (let retries = CONNECT_RETRIES; ; retries--) {
      try {
        return await bluetooth.connect(bleId, { patient: false, signal });
      } catch (error) {
        if (retries === 0 || signal.aborted) throw error;
        await delay(RETRY_AFTER_MS, signal);
      }
    }
  }

  /**
   * Null if the device was not reached, and rejects with `notBonded` if it refused the phone's bond.
   * Only a `patient` attempt waits for more than 20 s.
   */
  return async (bleId: string, { patient, signal }: { patient: boolean; signal?: AbortSignal }) => {
    const controller = signal ? childController(signal) : new AbortController();
    try {
      const connection = await (patient
        ? bluetooth.connect(bleId, { patient, signal: controller.signal })
        : abortIfSlow(insist(bleId, controller.signal), UNREACHABLE_AFTER_MS, controller));
      return createLink(connection, controller, appState);
    } catch (error) {
      controller.abort();
      if (error instanceof BluetoothError && !isFault(error, 'notBonded')) return null;
      throw error;
    }
  };
}

export type Connect = ReturnType<typeof createConnector>;
