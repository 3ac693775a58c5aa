import { createEngine } from '@abt/engine';
import { randomUUID } from 'expo-crypto';
import * as Localization from 'expo-localization';
import * as Sqlite from 'expo-sqlite';
import { AppState } from 'react-native';
import { createAccountPorts } from './account';
import { createAppState } from './appState';
import { createClock } from './clock';
import { createDevicesPorts } from './devices';
import { createHealthStorePorts } from './health-store';
import { createRemindersPorts } from './reminders';
import { shareAttempt } from './shareAttempt';
import { openSqlite } from './sqlite';
import { createTransferPorts } from './transfer';

const appState = createAppState(AppState);

const ports = {
  clock: createClock(Localization, Date.now),
  appState,
  randomId: randomUUID,
  reportError: console.error,
  ...createRemindersPorts(),
  ...createDevicesPorts(),
  ...createHealthStorePorts(),
  ...createAccountPorts(appState),
  ...createTransferPorts(),
};

/** The screens and background work share one engine. */
export const openEngine = shareAttempt(async () =>
  createEngine({ ...ports, sql: await openSqlite(Sqlite) }),
);
