import { z } from 'zod';
import { activityDaySchema } from '../activity/activityDay';
import { bodyMeasurementSchema } from '../body/bodyMeasurement';
import { deviceSchema } from '../devices/device';
import { habitCheckSchema } from '../habits/habitCheck';
import { userHabitSchema } from '../habits/userHabit';
import { heartRateDaySchema } from '../heart/heartRateDay';
import { pressureReadingSchema } from '../heart/pressureReading';
import { measuringWeekSchema } from '../measuring-week/measuringWeek';
import { profileSchema } from '../profile/profile';
import { sleepAlarmSchema } from '../reminders/sleepAlarm';
import { sleepSessionSchema } from '../sleep/sleepSession';
import type { Stamp } from './stamp';

/** Everything that syncs and goes into a backup. What belongs to one phone is not a record. */
export const recordSchemas = {
  profile: profileSchema,
  device: deviceSchema,
  activityDay: activityDaySchema,
  sleepSession: sleepSessionSchema,
  bodyMeasurement: bodyMeasurementSchema,
  pressureReading: pressureReadingSchema,
  heartRateDay: heartRateDaySchema,
  userHabit: userHabitSchema,
  habitCheck: habitCheckSchema,
  sleepAlarm: sleepAlarmSchema,
  measuringWeek: measuringWeekSchema,
};

export type RecordKind = keyof typeof recordSchemas;
export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

type FieldsByKind = { [Kind in RecordKind]: z.infer<(typeof recordSchemas)[Kind]> };
export type Fields<Kind extends RecordKind> = FieldsByKind[Kind];
export type Stamped<Kind extends RecordKind> = Fields<Kind> & { id: string } & Stamp;

type SchemasByKind = { [Kind in RecordKind]: z.ZodType<Fields<Kind>> };
const schemasByKind: SchemasByKind = recordSchemas;
const compiledSchemas: Partial<SchemasByKind> = {};

/** Compiled, because sync and import validate every row. Compiling on first use spares the launch. */
export function getRecordSchema<Kind extends RecordKind>(kind: Kind): z.ZodType<Fields<Kind>> {
  const schema = compiledSchemas[kind] ?? z.compile(schemasByKind[kind]);
  compiledSchemas[kind] = schema;
  return schema;
}
