import { BluetoothError, createListeners, type Bluetooth, type BluetoothState } from '@abt/engine';
import { openConnection } from './connection';
import type { Peripheral } from './peripheral';

/** The phone's Bluetooth and the air around it. */
export function createRadio() {
  const peripherals = new Map<string, Peripheral>();
  const settings = { isOn: true, isAllowed: true };
  const stateListeners = createListeners<() => void>();
  const listeners = createListeners<() => void>();
  let scanCount = 0;

  const changed = () => listeners.all().forEach((listener) => listener());
  const state = (): BluetoothState =>
    !settings.isAllowed ? 'denied' : settings.isOn ? 'on' : 'off';

  /** Resolves once `isDone` holds or `signal` aborts. It is asked again after every change. */
  const until = (isDone: () => boolean, signal: AbortSignal) =>
    new Promise<void>((resolve) => {
      const stopListening = listeners.add(check);
      function check() {
        if (!signal.aborted && !isDone()) return;
        stopListening();
        resolve();
      }
      signal.addEventListener('abort', check);
      check();
    });

  const port: Bluetooth = {
    requestAccess: () => Promise.resolve(state()),
    state: () => Promise.resolve(state()),
    onStateChange: stateListeners.add,

    /** Every device in range shows, as if it were in pairing mode. */
    async scan(onAdvert, signal) {
      scanCount++;
      changed();
      await until(() => {
        if (state() !== 'on') return true;
        for (const {
          bleId,
          name,
          advert,
          state: { isInRange },
        } of peripherals.values()) {
          if (!isInRange) continue;
          onAdvert({ bleId, name, services: [], serviceData: {}, companyId: null, ...advert });
        }
        return false;
      }, signal);
      if (!signal.aborted) throw new BluetoothError('disconnected');
    },

    /** A sleeping device answers a direct attempt, as if its button had been pressed. */
    async connect(bleId, { patient, signal }) {
      const device = peripherals.get(bleId);
      if (!device) throw new BluetoothError('failed');
      const answers = () =>
        device.state.isInRange && (device.state.isAwake || !device.sleeps || !patient);
      await until(() => state() !== 'on' || answers(), signal);
      if (signal.aborted || state() !== 'on') throw new BluetoothError('disconnected');
      const { connection, hangUp } = openConnection(device);
      void until(() => state() !== 'on' || !device.state.isInRange, signal).then(hangUp);
      return connection;
    },
  };

  function set(changes: Partial<typeof settings>) {
    Object.assign(settings, changes);
    changed();
    for (const listener of stateListeners.all()) listener();
  }

  return {
    port,
    add<Device extends Peripheral>(device: Device) {
      peripherals.set(device.bleId, device);
      device.onChange(changed);
      return device;
    },
    setOn: (isOn: boolean) => set({ isOn }),
    setAllowed: (isAllowed: boolean) => set({ isAllowed }),
    scanCount: () => scanCount,
    onChange: listeners.add,
  };
}
