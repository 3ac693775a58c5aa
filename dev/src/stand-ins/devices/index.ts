import type { DevicesPorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createCuff } from './cuff';
import { createMiScale } from './miScale';
import { createRadio } from './radio';
import { createRing } from './ring';
import { createScale } from './scale';
import { createWatch } from './watch';

export function createDevicesStandIns(surroundings: Surroundings) {
  const { port, ...bluetooth } = createRadio();
  const peripherals = {
    cuff: createCuff(surroundings, {
      name: 'A&D_UA-651BLE',
      layout: 'oneUser',
      sendsOnce: true,
      clock: 'dateTime',
    }),
    sharedCuff: createCuff(surroundings, {
      name: 'Beurer BM85',
      layout: 'bm85',
      sendsOnce: false,
      clock: 'currentTime',
    }),
    omronCuff: createCuff(surroundings, {
      name: 'BLESmart_00007C2E',
      layout: 'users',
      sendsOnce: true,
      clock: 'currentTime',
    }),
    basicCuff: createCuff(surroundings, {
      name: 'Basic BPM',
      layout: 'oneUser',
      sendsOnce: false,
      clock: null,
    }),
    scale: createScale(surroundings, { name: 'A&D_UC-352BLE', hasUsers: false }),
    analysingScale: createScale(surroundings, { name: 'BF720', hasUsers: true }),
    miScaleV1: createMiScale(surroundings, 'v1'),
    miScaleV2: createMiScale(surroundings, 'v2'),
    ring: createRing(surroundings),
    watch: createWatch(surroundings),
  };
  for (const device of Object.values(peripherals)) bluetooth.add(device);

  const ports: DevicesPorts = { bluetooth: port };
  return { ports, bluetooth, peripherals };
}
