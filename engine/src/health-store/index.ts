import type { Context } from '../context';
import type { BasePorts } from '../ports';
import { Refusal } from '../refusal';
import { setToggles, updateConnection } from './connection';
import { readCursors } from './cursors';
import { createImporter } from './importer';
import type { HealthStore, HealthType } from './port';
import { readStatus } from './status';

export * from './port';
export type { HealthStoreStatus } from './status';

export interface HealthStorePorts {
  healthStore: HealthStore;
}

export function createHealthStore(
  context: Context,
  { healthStore: store, reportError }: HealthStorePorts & Pick<BasePorts, 'reportError'>,
) {
  const { db, commit, spawn } = context;
  const importer = createImporter(context, store, reportError);

  async function armWakeUp() {
    const readsPressure = (await readCursors(db)).some(({ type }) => type === 'pressure');
    await store.wakeOnPressure?.(readsPressure ? () => spawn(importer.run()) : null);
  }

  function restart() {
    importer.callOff();
    spawn(importer.run());
    spawn(armWakeUp());
  }

  async function askFor(types: readonly HealthType[]) {
    try {
      await store.requestAccess(types);
      return (await store.access(types)).allowed ?? types;
    } catch (error) {
      reportError(error);
      throw new Refusal('healthStoreUnreachable');
    }
  }

  context.onOpen(() => importer.run());
  context.onBackgroundRun(() => importer.run());
  context.onWipe({
    before: () => Promise.resolve().then(importer.callOff),
    after: () => Promise.resolve().then(restart),
  });
  // Not on opening: iOS may launch the app for a new reading with no screen at all.
  spawn(armWakeUp());

  return {
    status: () => readStatus(context, store),

    /** Asks for the types. Those that are allowed are switched on, imported and returned. */
    async enable(types: readonly HealthType[]) {
      const allowed = await askFor(types);
      await commit(async (tx) => {
        await setToggles(tx, types, 'on');
        const refused = types.filter((type) => !allowed.includes(type));
        await setToggles(tx, refused, 'refused');
      });
      restart();
      return allowed;
    },
    async disable(type: HealthType) {
      importer.callOff();
      await commit((tx) => setToggles(tx, [type], 'off'));
      restart();
    },
    importNow: () => importer.run({ isAskedFor: true }),
    dismissRefusal: () => commit((tx) => updateConnection(tx, { refused: [] })),
    openSettings: () => store.openSettings(),
  };
}
