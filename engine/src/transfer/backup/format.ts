import { calendarDateSchema, RECORD_KINDS, stampSchema, tombstoneSchema } from '@abt/core';
import { z } from 'zod';

// JSON Lines: a header, a line for each record, deletion and setting, then a checksum.

export const BACKUP_FORMAT = 'activity-body-tracker-backup';
/** Raise it with every change that an older app would misread or drop. */
export const BACKUP_VERSION = 1;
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
  z.object({ type: z.literal('end'), crc32: z.int() }),
]);
