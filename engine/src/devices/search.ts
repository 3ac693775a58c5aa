import type { Context } from '../context';
import { findDriver, traitsOf } from './drivers';
import type { DriverId } from './drivers/driver';
import { isFault } from './link';
import type { Advert, Bluetooth, BluetoothState } from './port';
import { allPairings } from './queries';
import { abortIfSlow, childController } from '../waiting';

const SEARCH_MS = 20_000;

export interface NearbyDevice extends ReturnType<typeof traitsOf> {
  bleId: string;
  name: string;
  driver: DriverId;
}

export type BluetoothObstacle = Exclude<BluetoothState, 'on'> | 'locationOff' | 'failed';

export interface DeviceSearch {
  phase: 'asking' | 'searching' | 'ended' | BluetoothObstacle;
  found: NearbyDevice[];
}

function nearbyDevice(advert: Advert): NearbyDevice | undefined {
  const driver = findDriver(({ matches }) => matches(advert));
  const name = advert.name ?? '';
  return driver && { bleId: advert.bleId, name, driver, ...traitsOf({ driver, name }) };
}

/**
 * Looks for supported devices that are not paired yet. Behind an obstacle it waits, and begins once
 * the user has removed it. Returns the function that ends the search.
 */
export function searchDevices(
  { db, appState }: Context,
  bluetooth: Bluetooth,
  onUpdate: (search: DeviceSearch) => void,
) {
  const search = new AbortController();
  const found = new Map<string, NearbyDevice>();
  let phase: DeviceSearch['phase'] = 'asking';

  function show(next: DeviceSearch['phase']) {
    phase = next;
    if (!search.signal.aborted) onUpdate({ phase, found: [...found.values()] });
  }

  async function scan() {
    show('searching');
    const paired = new Set((await allPairings(db)).map(({ bleId }) => bleId));
    function add(advert: Advert) {
      // The name often comes in a later packet than the services.
      const known = found.get(advert.bleId);
      if (paired.has(advert.bleId) || (known && (known.name || !advert.name))) return;
      const device = nearbyDevice(advert);
      if (!device) return;
      found.set(device.bleId, device);
      show('searching');
    }
    const scanning = childController(search.signal);
    await abortIfSlow(bluetooth.scan(add, scanning.signal), SEARCH_MS, scanning);
    show('ended');
  }

  async function attempt(checking: Promise<BluetoothState>) {
    try {
      const state = await checking;
      if (state !== 'on') show(state);
      else if (phase !== 'searching') await scan();
    } catch (error) {
      found.clear();
      const state = await bluetooth.state().catch(() => 'failed' as const);
      if (state !== 'on') show(state);
      else show(isFault(error, 'locationOff') ? 'locationOff' : 'failed');
    }
  }

  function recheck() {
    if (['off', 'denied', 'locationOff'].includes(phase)) void attempt(bluetooth.state());
  }

  void attempt(bluetooth.requestAccess());
  const stoppers = [bluetooth.onStateChange(recheck), appState.onChange(recheck)];
  return () => {
    search.abort();
    for (const stop of stoppers) stop();
  };
}
