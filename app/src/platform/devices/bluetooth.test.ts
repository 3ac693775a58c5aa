import { gattAttribute, gattUuid } from '@abt/engine';
import type { BleManager } from 'react-native-ble-plx';
import { describe, expect, test, vi } from 'vitest';
import { createBlePermission } from './blePermission';
import { createBluetooth } from './bluetooth';

const MEASUREMENT = gattAttribute(0x1810, 0x2a35);

const bleError = (errorCode, more = {}) =>
  Object.assign(new Error(), { errorCode, attErrorCode: null, androidErrorCode: null, ...more });

/** Behaves as the source of react-native-ble-plx 3.5.1 and its native modules does. */
function setUp({ OS = 'ios', Version = 0, state = 'PoweredOn', grants = true } = {}) {
  const listeners = { state: new Set(), disconnect: new Set(), value: new Set(), scan: new Set() };
  const emit = (event, ...values) => [...listeners[event]].forEach((each) => each(...values));
  function listen(event, listener) {
    listeners[event].add(listener);
    return { remove: () => void listeners[event].delete(listener) };
  }
  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return listen('state', listener);
    },
    startDeviceScan: vi.fn(async (_uuids, _options, listener) => void listen('scan', listener)),
    stopDeviceScan: async () => listeners.scan.clear(),
    connectToDevice: vi.fn(async (id) => ({ id })),
    cancelDeviceConnection: vi.fn(() => Promise.reject(bleError(205))),
    onDeviceDisconnected: (_, listener) => listen('disconnect', listener),
    discoverAllServicesAndCharacteristicsForDevice: vi.fn(async (id) => ({ id })),
    servicesForDevice: async () => [{ uuid: gattUuid(0x180a) }, { uuid: MEASUREMENT.service }],
    characteristicsForDevice: async (_, serviceUUID) =>
      serviceUUID === MEASUREMENT.service
        ? [{ serviceUUID, uuid: MEASUREMENT.characteristic.toUpperCase() }]
        : [],
    readCharacteristicForDevice: vi.fn(async () => ({ value: '/wCA' })),
    writeCharacteristicWithResponseForDevice: vi.fn(async () => ({})),
    writeCharacteristicWithoutResponseForDevice: vi.fn(async () => ({})),
    monitorCharacteristicForDevice: (_id, _service, _uuid, listener) => listen('value', listener),
  } satisfies Partial<Record<keyof BleManager, unknown>>;

  const granted = new Set();
  const android = {
    check: async (permission) => granted.has(permission),
    requestMultiple: vi.fn(async (all) => all.forEach((each) => grants && granted.add(each))),
  };
  const createManager = vi.fn(() => manager);
  const bluetooth = createBluetooth(createManager, createBlePermission({ OS, Version }, android));
  const controller = new AbortController();
  const connect = (patient = false) =>
    bluetooth.connect('id', { patient, signal: controller.signal });
  return {
    bluetooth,
    manager,
    createManager,
    android,
    granted,
    listeners,
    emit,
    controller,
    connect,
  };
}

describe('access', () => {
  test('iOS is not prompted before the first use, which sets up restoration', async () => {
    const { bluetooth, createManager, android } = setUp();
    bluetooth.onStateChange(() => {});
    expect(createManager).not.toHaveBeenCalled();

    expect([await bluetooth.requestAccess(), await bluetooth.state()]).toEqual(['on', 'on']);
    expect(createManager).toHaveBeenCalledExactlyOnceWith({
      restoreStateIdentifier: 'paired-devices',
      restoreStateFunction: expect.any(Function),
    });
    expect(android.requestMultiple).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('waits out the iOS prompt, and reads %s as %s', async (native, state) => {
    const { bluetooth, emit, listeners } = setUp({ state: 'Unknown' });
    const onChange = vi.fn();
    bluetooth.onStateChange(onChange);
    const answer = bluetooth.requestAccess();
    await vi.waitFor(() => expect(listeners.state.size).toBe(2), { interval: 1 });
    emit('state', native);

    expect(await answer).toBe(state);
    expect(onChange).toHaveBeenCalledOnce();
  });

  test.each([
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    [30, ['ACCESS_FINE_LOCATION']],
  ])(
    'Android at API level %i asks once for %j, and notices a revocation',
    async (Version, names) => {
      const { bluetooth, android, granted } = setUp({ OS: 'android', Version });
      expect([await bluetooth.requestAccess(), await bluetooth.requestAccess()]).toEqual([
        'on',
        'on',
      ]);
      granted.delete(`android.permission.${names[0]}`);

      expect(await bluetooth.state()).toBe('denied');
      expect(android.requestMultiple).toHaveBeenCalledExactlyOnceWith(
        names.map((name) => `android.permission.${name}`),
      );
    },
  );

  test('a refusal on Android is "denied", although the radio is on', async () => {
    const { bluetooth } = setUp({ OS: 'android', Version: 34, grants: false });
    expect(await bluetooth.requestAccess()).toBe('denied');
  });
});

describe('a scan', () => {
  test('translates full and empty advertisements until it is aborted', async () => {
    const { bluetooth, emit, controller, listeners } = setUp();
    const adverts = [];
    const uuid = gattUuid(0x181b);
    const empty = {
      id: 'b',
      name: null,
      localName: null,
      serviceUUIDs: null,
      serviceData: null,
      manufacturerData: null,
    };
    const scanning = bluetooth.scan((advert) => adverts.push(advert), controller.signal);
    emit('scan', null, {
      id: 'a',
      name: 'cached',
      localName: 'MIBFS',
      serviceUUIDs: [uuid.toUpperCase()],
      serviceData: { [uuid]: '/wCA' },
      manufacturerData: 'VwEA',
    });
    emit('scan', null, empty);
    controller.abort();
    await scanning;

    expect(adverts).toEqual([
      {
        bleId: 'a',
        name: 'MIBFS',
        services: [uuid],
        serviceData: { [uuid]: Uint8Array.of(255, 0, 128) },
        companyId: 0x0157,
      },
      { bleId: 'b', name: null, services: [], serviceData: {}, companyId: null },
    ]);
    expect(listeners.scan.size).toBe(0);
  });

  test.each([
    [601, 'locationOff'],
    [600, 'failed'],
  ])('stops on error %i with "%s"', async (code, fault) => {
    const { bluetooth, emit, controller, listeners } = setUp();
    const scanning = bluetooth.scan(() => {}, controller.signal);
    emit('scan', bleError(code), null);

    await expect(scanning).rejects.toMatchObject({ fault });
    expect(listeners.scan.size).toBe(0);
  });
});

describe('a connection', () => {
  test('carries bytes, not text, and takes an empty value', async () => {
    const { connect, manager } = setUp();
    const connection = await connect();
    const bytes = await connection.read(MEASUREMENT);
    await connection.write(MEASUREMENT, bytes);
    await connection.writeWithoutResponse(MEASUREMENT, bytes.subarray(1));
    manager.readCharacteristicForDevice.mockResolvedValue({ value: null });

    const target = ['id', MEASUREMENT.service, MEASUREMENT.characteristic];
    expect(connection.attributes).toEqual([MEASUREMENT]);
    expect(bytes).toEqual(Uint8Array.of(255, 0, 128));
    expect(manager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
      ...target,
      '/wCA',
    );
    expect(manager.writeCharacteristicWithoutResponseForDevice).toHaveBeenCalledWith(
      ...target,
      'AIA=',
    );
    expect(await connection.read(MEASUREMENT)).toHaveLength(0);
  });

  test('delivers indications until the device hangs up, then lets go of everything', async () => {
    const { connect, emit, listeners, controller, manager } = setUp();
    const connection = await connect();
    const received = [];
    const monitoring = connection.monitor(MEASUREMENT, (bytes) => received.push([...bytes]));
    for (const value of ['AQ==', null, 'Ag==']) emit('value', null, { value });
    emit('disconnect', null, { id: 'id' });

    await expect(monitoring).rejects.toMatchObject({ fault: 'disconnected' });
    controller.abort();
    expect(received).toEqual([[1], [2]]);
    expect(listeners.value.size + listeners.disconnect.size).toBe(0);
    expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  test('that is patient has no timeout, and is cancelled by its signal', async () => {
    const { connect, manager, controller } = setUp();
    manager.connectToDevice.mockReturnValue(new Promise(() => {}));
    const connecting = connect(true);
    controller.abort();

    await expect(connecting).rejects.toMatchObject({ fault: 'disconnected' });
    expect(manager.connectToDevice).toHaveBeenCalledWith('id', { autoConnect: true });
    expect(manager.cancelDeviceConnection).toHaveBeenCalledOnce();
  });

  test('is closed if it was aborted before Android had started connecting', async () => {
    const { connect, manager, controller } = setUp({ OS: 'android', Version: 34 });
    let isConnected = false;
    manager.connectToDevice.mockImplementation(async () => {
      // The library's `isDeviceConnected` round trip.
      await Promise.resolve();
      isConnected = true;
    });
    manager.cancelDeviceConnection.mockImplementation(async () => {
      if (!isConnected) throw bleError(205);
      isConnected = false;
    });

    const connecting = connect(true);
    controller.abort();

    await expect(connecting).rejects.toMatchObject({ fault: 'disconnected' });
    expect(manager.connectToDevice).toHaveResolved();
    await expect.poll(() => isConnected).toBe(false);
  });

  test('is closed again if discovery fails', async () => {
    const { connect, manager } = setUp();
    manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(bleError(300));

    await expect(connect()).rejects.toMatchObject({ fault: 'failed' });
    expect(manager.cancelDeviceConnection).toHaveBeenCalledOnce();
  });

  test('reads the iOS connection error for a removed pairing as "notBonded"', async () => {
    const { connect, manager } = setUp();
    manager.connectToDevice.mockRejectedValue(bleError(200, { iosErrorCode: 14 }));

    await expect(connect()).rejects.toMatchObject({ fault: 'notBonded' });
  });

  test.each([
    [402, { attErrorCode: 5 }, 'notBonded'],
    [403, { attErrorCode: 15 }, 'notBonded'],
    [401, { androidErrorCode: 137 }, 'notBonded'],
    [403, {}, 'notSubscribed'],
    [201, { androidErrorCode: 133 }, 'disconnected'],
    [102, {}, 'disconnected'],
    [401, { attErrorCode: 3 }, 'failed'],
  ])('reads error %i with %j as "%s"', async (code, details, fault) => {
    const { connect, manager, emit } = setUp();
    const connection = await connect();
    manager.readCharacteristicForDevice.mockRejectedValue(bleError(code, details));
    const monitoring = connection.monitor(MEASUREMENT, () => {});
    emit('value', bleError(code, details), null);

    await expect(monitoring).rejects.toMatchObject({ fault });
    await expect(connection.read(MEASUREMENT)).rejects.toMatchObject({ fault });
  });
});
