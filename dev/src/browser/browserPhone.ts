import { shareAttempt } from '@abt/app/src/platform/shareAttempt';
import { openSqlite } from '@abt/app/src/platform/sqlite';
import { createEngine, type Engine } from '@abt/engine';
import * as Sqlite from 'expo-sqlite';
import { createSimulatedAppState } from '../stand-ins/appState';
import { createMovableClock, type ClockSetting } from '../stand-ins/clock';
import { createSimulatedPhone } from '../stand-ins/simulatedPhone';
import { accountSetup } from './accountSetup';
import { createBrowserShell } from './browserShell';
import { transferSetup } from './transferSetup';

/** A reloading page lets go of its lock a moment after the new one has asked for it. */
const LOCK_PATIENCE_MS = 1500;

/** SQLite's file in the browser serves one tab. The lock is held until the tab closes. */
const claimDatabase = () =>
  new Promise<boolean>((resolve) => {
    const hold = () => new Promise(() => resolve(true));
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, hold)
      .catch(() => resolve(false));
  });

function createRememberedClock() {
  const remembered = JSON.parse(localStorage.getItem('clock') ?? 'null') as ClockSetting | null;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const clock = createMovableClock(Date.now, remembered ?? { aheadMs: 0, timeZone });
  clock.onMove((setting) => localStorage.setItem('clock', JSON.stringify(setting)));
  return clock;
}

/** Null in a second tab. */
export async function openBrowserPhone() {
  if (!(await claimDatabase())) return null;
  const phone = createSimulatedPhone({
    sql: await openSqlite(Sqlite),
    clock: createRememberedClock(),
    appState: createSimulatedAppState(),
    storage: localStorage,
    reportError: console.error,
    ...accountSetup,
    ...transferSetup,
  });
  // The app opens the engine, and again after a failure. The panel waits for the one that starts.
  let onStarted: (engine: Engine) => void;
  const starting = new Promise<Engine>((resolve) => (onStarted = resolve));
  const openEngine = shareAttempt(async () => {
    onStarted(await createEngine(phone.ports));
    return starting;
  });
  return { phone, openEngine, starting, ...createBrowserShell() };
}

export type BrowserPhone = NonNullable<Awaited<ReturnType<typeof openBrowserPhone>>>;
