import { DEVICE_TYPES } from '@abt/core';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from '../store/columns';

export const devices = sqliteTable('devices', {
  ...recordColumns(),
  type: text({ enum: DEVICE_TYPES }).notNull(),
  name: text().notNull(),
});
