import type { Context } from '../context';
import type { BasePorts } from '../ports';
import { DRIVERS } from './drivers';
import { createConnector } from './link';
import { DEVICES_CHANGED } from './pairings';
import type { BluetoothState, DevicesPorts } from './port';
import { allPairings } from './queries';
import type { Pairing } from './tables';
import { createWatcher, type Watcher } from './watcher';

/** Runs a watcher for each paired device whenever the radio and the app's state allow it. */
export function createWatchers(
  context: Context,
  { bluetooth, reportError }: DevicesPorts & Pick<BasePorts, 'reportError'>,
) {
  const { db, appState, spawn } = context;
  const connect = createConnector(bluetooth, appState);
  const watchers = new Map<string, Watcher>();
  let radio: BluetoothState = 'on';
  let isStopped = false;

  /** Statuses live in memory, and screens learn of them as they do of any other change. */
  const announce = () =>
    spawn(context.commit((tx) => Promise.resolve(DEVICES_CHANGED).then(tx.touchLocal)));

  function watcherOf(pairing: Pairing) {
    const watcher =
      watchers.get(pairing.bleId) ??
      createWatcher(context, { connect, announce, reportError }, pairing);
    watchers.set(pairing.bleId, watcher);
    return watcher;
  }

  /** Bluetooth is left alone until something is paired, since its first use prompts on iOS. */
  async function reachablePairings() {
    if ((await allPairings(db)).length === 0) return [];
    const state = await bluetooth.state();
    if (state !== radio) announce();
    radio = state;
    const pairings = await allPairings(db);
    return radio === 'on' && !isStopped ? pairings : [];
  }

  const stopAll = () => Promise.all([...watchers.values()].map((watcher) => watcher.stop()));

  async function follow() {
    for (const pairing of await reachablePairings()) watcherOf(pairing).follow();
    if (radio !== 'on') void stopAll();
  }

  function resumeWatchers() {
    isStopped = false;
    return follow();
  }

  async function drop(bleId: string) {
    const watcher = watchers.get(bleId);
    watchers.delete(bleId);
    await watcher?.stop();
  }
  const dropAll = () => Promise.all([...watchers.keys()].map(drop));

  // At once and not on opening: iOS launches the app without screens when a device wakes.
  spawn(follow());
  bluetooth.onStateChange(() => spawn(follow()));
  appState.onChange((isActive) => {
    if (!isActive) spawn(follow());
  });
  context.onOpen(resumeWatchers);
  context.onStop(() => {
    isStopped = true;
    void stopAll();
  });
  context.onBackgroundRun(async () => {
    // Android can unmount the screens and keep the process.
    if (isStopped) await resumeWatchers();
    for (const pairing of await reachablePairings()) {
      if (!DRIVERS[pairing.driver].sleeps) spawn(watcherOf(pairing).syncNow());
    }
  });
  context.onWipe({ after: dropAll });

  return {
    connect,
    watcherOf,
    reachablePairings,
    drop,
    radio: () => radio,
    isSettling: (bleId: string, id: string) => watchers.get(bleId)?.isSettling(id) ?? false,
    statusOf: (bleId: string) => watchers.get(bleId)?.status() ?? 'paired',
  };
}
