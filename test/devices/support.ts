import { ALL_TIME } from '@abt/core';
import { onTestFinished, vi } from 'vitest';
import { createTestPhone } from '../support/testPhone';

/** Longer than a transfer and the silence that ends it, and shorter than the timeout. */
const SETTLING_MS = 12_000;

/** A test phone whose timers run on virtual time. */
export async function createPhoneAmongDevices(options = {}) {
  const phone = await createTestPhone(options);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  async function settle(ms = SETTLING_MS) {
    await vi.advanceTimersByTimeAsync(ms);
    await phone.engine.idle();
  }
  const settled = async (work, ms?) => (await Promise.all([work, settle(ms)]))[0];

  function search() {
    const seen = { phase: 'asking', found: [] };
    const stop = phone.engine.devices.search((update) => Object.assign(seen, update));
    onTestFinished(stop);
    return Object.assign(seen, { stop });
  }

  async function find({ bleId }) {
    const seen = search();
    await settle(0);
    seen.stop();
    return seen.found.find((device) => device.bleId === bleId);
  }

  return Object.assign(phone, phone.peripherals, {
    settle,
    settled,
    search,
    find,
    addDevice: (create, model) =>
      phone.bluetooth.add(
        create({ ...phone, storage: { getItem: () => null, setItem() {} } }, model),
      ),
    pair: async (device, user?) => settled(phone.engine.devices.pair(await find(device), user)),
    sync: (device, ms?) => settled(phone.engine.devices.sync(device.bleId), ms),
    pairing: async (device) =>
      (await phone.engine.devices.paired()).find(({ bleId }) => bleId === device.bleId),
    readings: () => phone.engine.heart.within(ALL_TIME),
    weights: async () => (await phone.engine.body.entries({ offset: 0, limit: 10_000 })).reverse(),

    /** Lets a device measure with no phone near, then brings it back. */
    async whileAway(device, measure) {
      device.setInRange(false);
      await settle(0);
      measure();
      device.setInRange(true);
      await settle();
    },
  });
}
