import {
  DEVICE_TYPES,
  type BodyMeasurement,
  type ClockCheck,
  type PressureReading,
} from '@abt/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, recordColumns } from '../store/columns';
import type { DriverId, DriverMemory } from './drivers/driver';

export const devices = sqliteTable('devices', {
  ...recordColumns(),
  type: text({ enum: DEVICE_TYPES }).notNull(),
  name: text().notNull(),
});

// The tables below belong to this phone and never sync.

interface PairingMemory extends DriverMemory {
  /** The slots of readings that arrived while no slot was bound, and were already in the diary. */
  slotsByRecordId?: Record<string, number>;
}

export const pairings = sqliteTable('pairings', {
  bleId: text().primaryKey(),
  deviceId: text().notNull(),
  name: text().notNull(),
  driver: text().$type<DriverId>().notNull(),
  /** The user's slot, on a device that has several. */
  slot: integer(),
  consentCode: integer(),
  correctedClock: text({ mode: 'json' }).$type<ClockCheck>(),
  memory: text({ mode: 'json' }).$type<PairingMemory>().notNull(),
  batteryPct: integer(),
  lastSyncAt: integer(),
});
export type Pairing = typeof pairings.$inferSelect;

/** Readings that wait for the user's word. They are no records yet, so nothing counts them. */
export const heldReadings = sqliteTable('held_readings', {
  id: text().primaryKey(),
  bleId: text().notNull(),
  slot: integer(),
  record: text({ mode: 'json' }).$type<BodyMeasurement | PressureReading>().notNull(),
  /** The record's time is merely when it arrived. */
  isUndated: flag(),
  /** It may be someone else's. */
  isUnclaimed: flag(),
});
export type HeldReading = typeof heldReadings.$inferSelect;

/** Held readings that the user turned down, so that a device cannot bring them up again. */
export const declinedReadings = sqliteTable('declined_readings', { id: text().primaryKey() });
