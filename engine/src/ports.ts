import type { Instant } from '@abt/core';
import type { AccountPorts } from './account';
import type { DevicesPorts } from './devices';
import type { HealthStorePorts } from './health-store';
import type { RemindersPorts } from './reminders';
import type { SqlDriver } from './store/store';
import type { TransferPorts } from './transfer';

export interface Clock {
  now: () => Instant;
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: () => string;
}

export interface AppState {
  isActive: () => boolean;
  /** Returns the function that stops listening. */
  onChange: (listener: (isActive: boolean) => void) => () => void;
}

/** The phone services that every part of the engine needs. */
export interface BasePorts {
  sql: SqlDriver;
  clock: Clock;
  appState: AppState;
  randomId: () => string;
  /** Hears of failures in work that nobody waits for. */
  reportError: (error: unknown) => void;
}

export interface Ports
  extends BasePorts, RemindersPorts, DevicesPorts, HealthStorePorts, AccountPorts, TransferPorts {}
