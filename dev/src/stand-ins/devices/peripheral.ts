import { momentAt, wallClockOf, type WallClock } from '@abt/core';
import {
  createListeners,
  gattAttribute,
  packets,
  type Advert,
  type GattAttribute,
} from '@abt/engine';
import type { Surroundings } from '../surroundings';

export interface Characteristic extends GattAttribute {
  read?: () => number[];
  write?: (bytes: Uint8Array) => unknown;
  onSubscribe?: () => unknown;
}

/** A connection, as the device sees it. */
export interface Central {
  /** False if the packet did not get through. */
  notify: (attribute: GattAttribute, bytes: ArrayLike<number>) => Promise<boolean>;
  hangUp: () => void;
}

interface Basics {
  isInRange: boolean;
  isAwake: boolean;
  batteryPct: number;
  clockAheadMs: number;
  /** How many more packets get through before the connection drops, once. */
  packetsUntilDrop: number | null;
}

const FACTORY_TIME = Date.UTC(2021, 0, 1);

export function dateTimeBytes(wallClock: WallClock) {
  const [year = 0, ...rest] = new Date(wallClock).toISOString().split(/\D/, 6).map(Number);
  return [...packets.u16Bytes(year), ...rest];
}

/** What all simulated devices have: a memory that outlasts the app, a clock and a battery. */
export function createHardware<Memory>(
  { clock, storage }: Surroundings,
  name: string,
  emptyMemory: Memory,
) {
  const key = `device ${name}`;
  const state: Memory & Basics = {
    ...emptyMemory,
    isInRange: true,
    isAwake: false,
    batteryPct: 86,
    clockAheadMs: wallClockOf(momentAt(clock.now(), clock.timeZone())) - clock.now(),
    packetsUntilDrop: null,
    ...(JSON.parse(storage.getItem(key) ?? '{}') as object),
  };
  const listeners = createListeners<() => void>();

  function update(changes: Partial<Memory> | Partial<Basics>) {
    Object.assign(state, changes);
    storage.setItem(key, JSON.stringify(state));
    for (const listener of listeners.all()) listener();
  }
  const time = () => clock.now() + state.clockAheadMs;
  const setTime = (to: WallClock | null) => update({ clockAheadMs: (to ?? time()) - clock.now() });

  return {
    name,
    bleId: `address of ${name}`,
    state,
    update,
    onChange: listeners.add,
    time,
    setTime,
    setInRange: (isInRange: boolean) => update({ isInRange }),
    dropAfter: (packetCount: number | null) => update({ packetsUntilDrop: packetCount }),
    changeBatteries() {
      update({ batteryPct: 100 });
      setTime(FACTORY_TIME);
    },
    battery: { ...gattAttribute(0x180f, 0x2a19), read: () => [state.batteryPct] },
    clockAt: (attribute = gattAttribute(0x1805, 0x2a2b)): Characteristic => ({
      ...attribute,
      read: () => dateTimeBytes(time()),
      write: (bytes) => setTime(packets.decodeClock(bytes)),
    }),
  };
}

export interface Peripheral extends ReturnType<typeof createHardware<object>> {
  /** Whether the radio is off between measurements. */
  sleeps: boolean;
  advert: Partial<Advert>;
  accept: (central: Central) => Characteristic[];
}
