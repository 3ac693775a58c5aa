import { createHealthConnect } from '@abt/app/src/platform/health-store/healthConnect';
import { createHealthKit } from '@abt/app/src/platform/health-store/healthKit';
import type { HealthStore, HealthStorePorts, HealthType } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createContents } from './contents';
import { simulateHealthConnect } from './healthConnectLibrary';
import { simulateHealthKit } from './healthKitLibrary';
import { historyOf, type HistoryRecipe, type NewRecord } from './history';
import { createStoreSystem } from './system';

/** Ten years of records outgrow the browser's storage, so it keeps what was done instead. */
type Operation =
  | { kind: 'fill'; recipe: HistoryRecipe }
  | { kind: 'write'; records: NewRecord[]; timeZone: string }
  | { kind: 'remove'; type: HealthType; ids: string[] };

const KEY = 'healthStoreJournal';

/** A health store behind each native library's own interface, so that the real adapters run. */
export function createHealthStoreStandIns(surroundings: Surroundings) {
  const { storage, clock } = surroundings;
  const contents = createContents();
  const system = createStoreSystem(surroundings, contents);
  const healthKit = simulateHealthKit(system);
  const libraries = {
    healthConnect: simulateHealthConnect(system),
    appleHealth: healthKit.library,
  };

  function put(records: readonly NewRecord[], timeZone: string) {
    for (const record of records) {
      contents.put({ id: `record-${contents.revision()}`, end: record.start, timeZone, ...record });
    }
  }
  function apply(operation: Operation) {
    if (operation.kind === 'fill') put(historyOf(operation.recipe), operation.recipe.timeZone);
    else if (operation.kind === 'write') put(operation.records, operation.timeZone);
    else for (const id of operation.ids) contents.remove(operation.type, id);
  }
  const journal = JSON.parse(storage.getItem(KEY) ?? '[]') as Operation[];
  journal.forEach(apply);
  function perform(operation: Operation) {
    apply(operation);
    journal.push(operation);
    storage.setItem(KEY, JSON.stringify(journal));
  }

  const services = {
    now: clock.now,
    openUrl: () => Promise.resolve(),
    hasPermission: () => Promise.resolve(system.settings().allowsHistory),
  };
  const adapters = {
    healthConnect: createHealthConnect(libraries.healthConnect, services),
    appleHealth: createHealthKit(libraries.appleHealth, services),
  };
  const ports: HealthStorePorts = {
    healthStore: new Proxy(adapters.healthConnect, {
      get: (_, member: keyof HealthStore) => adapters[system.settings().platform][member],
    }),
  };

  const { settings, configure, reads, hooks } = system;
  const healthStore = {
    settings,
    configure,
    reads,
    hooks,
    libraries,
    /** Earliest first. */
    records: (type: HealthType) => contents.within(type),
    fill: (days: number) =>
      perform({ kind: 'fill', recipe: { days, until: clock.now(), timeZone: clock.timeZone() } }),
    /** A record with a known id replaces the old one, as only Health Connect allows. */
    write(...records: NewRecord[]) {
      perform({ kind: 'write', records, timeZone: clock.timeZone() });
      if (records.some(({ type }) => type === 'pressure')) healthKit.announcePressure();
    },
    remove: (type: HealthType, ids: string[]) => perform({ kind: 'remove', type, ids }),
  };
  return { ports, healthStore };
}
