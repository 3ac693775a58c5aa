import { createEngine, type Engine } from '@abt/engine';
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
import { openSqlite } from './sqlite';
import { createTransferPorts } from './transfer';

const ports = {
  clock: createClock(Localization, Date.now),
  appState: createAppState(AppState),
  randomId: randomUUID,
  reportError: console.error,
  ...createRemindersPorts(),
  ...createDevicesPorts(),
  ...createHealthStorePorts(),
  ...createAccountPorts(),
  ...createTransferPorts(),
};

let opening: Promise<Engine> | undefined;

/** The screens and background work share one engine. After a failure, the next call tries again. */
export function openEngine(): Promise<Engine> {
  opening ??= openSqlite(Sqlite)
    .then((sql) => createEngine({ ...ports, sql }))
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
