import type { Context } from '../context';
import type { BasePorts } from '../ports';
import { Refusal } from '../refusal';
import { DRIVERS, findDriver, traitsOf } from './drivers';
import { claimReading, dateReading, declineReadings } from './held';
import { isFault } from './link';
import { addPairing, removePairing, updatePairing, type DeviceUser } from './pairings';
import type { DevicesPorts } from './port';
import { allHeldReadings, allPairings, findPairing } from './queries';
import { searchDevices, type DeviceSearch, type NearbyDevice } from './search';
import { bindSlot, listSlotOptions } from './slotBinding';
import { devices } from './tables';
import { createWatchers } from './watchers';

export * as packets from './decoders';
export { SCALE_CONSENT_LIMITS } from './drivers/scaleUsers';
export { gattAttribute, gattUuid } from './gatt';
export * from './port';
export type { BluetoothObstacle } from './search';
export type { SlotOption } from './slotBinding';
export type { HeldReading } from './tables';
export type { DeviceStatus } from './watcher';
export type { DeviceSearch, DeviceUser, NearbyDevice };

export function createDevices(
  context: Context,
  ports: DevicesPorts & Pick<BasePorts, 'reportError'>,
) {
  const { db, commit } = context;
  const watchers = createWatchers(context, ports);

  /** Undefined while Bluetooth is off or not allowed. */
  async function findWatcher(bleId: string) {
    const pairing = (await watchers.reachablePairings()).find((each) => each.bleId === bleId);
    return pairing && watchers.watcherOf(pairing);
  }

  /** Omits the readings of a running transfer, which may still release them. */
  const getHeldReadings = async () =>
    (await allHeldReadings(db)).filter(({ id, bleId }) => !watchers.isSettling(bleId, id));

  async function getSlotOptions(bleId: string) {
    const pairing = await findPairing(db, bleId);
    return pairing ? listSlotOptions(context, pairing, await getHeldReadings()) : [];
  }

  return {
    /** Every device that a record may name, paired with this phone or not. */
    known: () => db.select().from(devices).all(),

    paired: async () =>
      (await allPairings(db)).map(({ memory, correctedClock, ...pairing }) => ({
        ...pairing,
        ...traitsOf(pairing),
        status: watchers.statusOf(pairing.bleId),
      })),
    /** As last seen for the sake of the paired devices. */
    bluetoothState: () => Promise.resolve(watchers.radio()),

    search: (onUpdate: (search: DeviceSearch) => void) =>
      searchDevices(context, ports.bluetooth, onUpdate),

    /** Resolves once the device is paired. Its first sync runs on from there. */
    async pair(device: NearbyDevice, user: Partial<DeviceUser> = {}) {
      const { bleId } = device;
      const link = await watchers.connect(bleId, { patient: false }).catch((error: unknown) => {
        throw isFault(error, 'notBonded') ? new Refusal('deviceNotBonded') : error;
      });
      if (!link) throw new Refusal('deviceUnreachable');
      let watcher;
      try {
        const driver = DRIVERS[device.driver].fits(link)
          ? device.driver
          : findDriver(({ fits }) => fits(link));
        if (!driver) throw new Refusal('deviceUnsupported');
        await commit((tx) => addPairing(tx, { ...device, driver }, user));
        watcher = await findWatcher(bleId);
      } finally {
        if (watcher) watcher.start(link);
        else await link.close();
      }
    },

    /** Call after `pair`. Waits for the first transfer only if that can reveal a slot to bind. */
    async waitForSlotOptions(bleId: string) {
      const pairing = await findPairing(db, bleId);
      if (pairing?.slot === null && DRIVERS[pairing.driver].mayReportSlots) {
        await watchers.watcherOf(pairing).waitForSync();
      }
      return getSlotOptions(bleId);
    },
    getSlotOptions,
    bindSlot: (bleId: string, slot: number) => bindSlot(commit, bleId, slot),

    /** Resolves with the device's status afterwards, or with what is wrong with Bluetooth. */
    sync: async (bleId: string) => (await findWatcher(bleId))?.syncNow() ?? watchers.radio(),

    async changeUser(bleId: string, user: DeviceUser) {
      await commit((tx) => updatePairing(tx, bleId, user));
      (await findWatcher(bleId))?.start('now');
    },

    /** The device's readings stay. */
    async forget(bleId: string) {
      await (await findWatcher(bleId))?.stop();
      await commit((tx) => removePairing(tx, bleId));
      await watchers.drop(bleId);
    },

    held: getHeldReadings,
    claim: (id: string) => commit((tx) => claimReading(tx, id)),
    date: (id: string, when: Parameters<typeof dateReading>[2]) =>
      commit((tx) => dateReading(tx, id, when)),
    decline: (ids: readonly string[]) => declineReadings(commit, ids),
  };
}

export type PairedDevice = Awaited<ReturnType<ReturnType<typeof createDevices>['paired']>>[number];
