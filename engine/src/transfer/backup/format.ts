import { calendarDateSchema, RECORD_KINDS, stampSchema, tombstoneSchema } from '@abt/core';
import { z } from 'zod';
import { heldReadingSchema } from '../../devices/heldBackup';

// JSON Lines: a header, a line for each record, deletion, setting and held reading, then a checksum.

export const BACKUP_FORMAT = 'activity-body-tracker-backup';
/** Raise it with every change that an older app would misread or drop. 2 added held readings. */
export const BACKUP_VERSION = 2;
export const BACKUP_ENTRY = 'backup.jsonl';

export const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});
export const headerSchema = z.object({ madeOn: calendarDateSchema });

const kind = z.enum(RECORD_KINDS);

export const lineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('record'), kind, data: stampSchema.loose() }),
  z.object({ type: z.literal('deletion'), kind, data: tombstoneSchema }),
  z.object({ type: z.literal('setting'), key: z.string(), value: z.unknown() }),
  z.object({ type: z.literal('heldReading'), data: heldReadingSchema }),
  z.object({ type: z.literal('end'), crc32: z.int() }),
]);
