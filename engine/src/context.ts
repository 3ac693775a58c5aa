import type { UnsavedWarnings } from './heart/warnings';
import { createLifecycle } from './lifecycle';
import type { BasePorts } from './ports';
import { migrate } from './store/migrate';
import migrations from './store/migrations.json';
import { applyPragmas } from './store/pragmas';
import { watchRoom } from './store/room';
import { createStore } from './store/store';
import { createTime } from './time';
import { createCommit } from './writes/commit';
import { createWipe } from './writes/wipe';

/** Opens the database and builds what all subjects share. */
export async function createContext(ports: BasePorts) {
  const { sql, storage } = watchRoom(ports.sql);
  const store = createStore(sql);
  await applyPragmas(store.sql);
  await migrate(store, migrations);
  const time = createTime(ports.clock);
  // Only ties between equal stamps depend on the writer, so it need not outlive the process.
  const writes = createCommit(store, time, ports.appState, ports.randomId().slice(0, 8));
  const unsavedWarnings: UnsavedWarnings = new Map();
  return {
    db: store.db,
    sql: store.sql,
    storage,
    unsavedWarnings,
    time,
    appState: ports.appState,
    randomId: ports.randomId,
    ...writes,
    ...createWipe(store, writes.commit, ports),
    ...createLifecycle(ports),
  };
}

export type Context = Awaited<ReturnType<typeof createContext>>;
