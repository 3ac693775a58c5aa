import type { BasePorts, Ports } from '@abt/engine';
import { createAccountStandIns, type AccountSetup } from './account';
import { createDevicesStandIns } from './devices';
import { createFaultyDisk } from './disk';
import { createHealthStoreStandIns } from './health-store';
import { createRemindersStandIns } from './reminders';
import type { Surroundings } from './surroundings';
import { createTransferStandIns, type TransferSetup } from './transfer';

type Setup = Surroundings & AccountSetup & TransferSetup & Pick<BasePorts, 'sql' | 'reportError'>;

/** All the engine's ports, and the handles that operate them. It runs in Node and in the browser. */
export function createSimulatedPhone(setup: Setup) {
  const { clock, appState, reportError } = setup;
  const disk = createFaultyDisk(setup.sql, setup.storage);
  const { ports: remindersPorts, ...reminders } = createRemindersStandIns(setup);
  const { ports: devicesPorts, ...devices } = createDevicesStandIns(setup);
  const { ports: healthStorePorts, ...healthStore } = createHealthStoreStandIns(setup);
  const { ports: accountPorts, ...account } = createAccountStandIns(setup);
  const { ports: transferPorts, ...transfer } = createTransferStandIns(setup);

  const ports: Ports = {
    sql: disk.sql,
    clock,
    appState,
    reportError,
    randomId: () => crypto.randomUUID(),
    ...remindersPorts,
    ...devicesPorts,
    ...healthStorePorts,
    ...accountPorts,
    ...transferPorts,
  };
  return {
    ports,
    clock,
    appState,
    disk,
    ...reminders,
    ...devices,
    ...healthStore,
    ...account,
    ...transfer,
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
