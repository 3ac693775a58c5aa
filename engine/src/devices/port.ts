export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

/** All UUIDs have 128 bits and are in lower case. */
export interface Advert {
  /** The device's address on this phone. */
  bleId: string;
  name: string | null;
  services: string[];
  serviceData: Record<string, Uint8Array>;
  companyId: number | null;
}

export interface GattAttribute {
  service: string;
  characteristic: string;
}

export class BluetoothError extends Error {
  constructor(
    /** `notSubscribed`: turned down with no reason given, as for a missing bond or a fading link. */
    readonly fault: 'disconnected' | 'notBonded' | 'notSubscribed' | 'locationOff' | 'failed',
    options?: ErrorOptions,
  ) {
    super(`Bluetooth: ${fault}`, options);
  }
}

export interface GattConnection {
  attributes: GattAttribute[];
  read: (attribute: GattAttribute) => Promise<Uint8Array>;
  write: (attribute: GattAttribute, bytes: Uint8Array) => Promise<void>;
  writeWithoutResponse: (attribute: GattAttribute, bytes: Uint8Array) => Promise<void>;
  /** Settles only by rejecting, when the subscription fails or the connection ends. */
  monitor: (attribute: GattAttribute, onValue: (bytes: Uint8Array) => void) => Promise<never>;
  /** Resolves once either side has ended the connection. */
  closed: Promise<void>;
}

/** Whatever fails here or on a connection rejects with a `BluetoothError`. */
export interface Bluetooth {
  /** Shows the system's permission prompt if it is due. */
  requestAccess: () => Promise<BluetoothState>;
  /** Call only after access has been requested once: on iOS the first use prompts. */
  state: () => Promise<BluetoothState>;
  /** Returns the function that stops listening. */
  onStateChange: (listener: () => void) => () => void;
  /** Runs until `signal` aborts. */
  scan: (onAdvert: (advert: Advert) => void, signal: AbortSignal) => Promise<void>;
  /**
   * A `patient` attempt saves power and waits for as long as the device is away, also in the
   * background. `signal` ends the attempt, or the connection that came of it.
   */
  connect: (
    bleId: string,
    options: { patient: boolean; signal: AbortSignal },
  ) => Promise<GattConnection>;
}

export interface DevicesPorts {
  bluetooth: Bluetooth;
}
