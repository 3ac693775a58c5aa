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

function createRememberedClock() {
  const remembered = JSON.parse(localStorage.getItem('clock') ?? 'null') as ClockSetting | null;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const clock = createMovableClock(Date.now, remembered ?? { aheadMs: 0, timeZone });
  clock.onMove((setting) => localStorage.setItem('clock', JSON.stringify(setting)));
  return clock;
}

export async function openBrowserPhone() {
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

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;
