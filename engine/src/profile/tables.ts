import { COMPANION_LOOKS, PROFILE_ID, SEXES, UNITS } from '@abt/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stampColumns } from '../store/columns';

export const profiles = sqliteTable('profiles', {
  id: text({ enum: [PROFILE_ID] }).primaryKey(),
  ...stampColumns(),
  sex: text({ enum: SEXES }).notNull(),
  birthDate: text().notNull(),
  heightCm: real().notNull(),
  units: text({ enum: UNITS }).notNull(),
  stepGoal: integer().notNull(),
  weightGoalKg: real(),
  weightGoalStartKg: real(),
  companionName: text(),
  companionLook: text({ enum: COMPANION_LOOKS }).notNull(),
  createdAt: integer().notNull(),
});
