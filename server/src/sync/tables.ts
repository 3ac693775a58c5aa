import {
  COMPANION_LOOKS,
  DEVICE_TYPES,
  HABIT_CATEGORIES,
  SEXES,
  SOURCES,
  UNITS,
  type PROFILE_ID,
  type RecordKind,
  type Stamped,
  type UserHabit,
} from '@abt/core';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { identifier, ownRowsOnly, wholeNumber } from '../database/columns';

// `user_id` has no foreign key, which would cost a lookup per row. Every writer holds the
// account's row lock instead. Instants stay milliseconds, as on the phone.
const recordColumns = () => ({
  userId: uuid().notNull(),
  revision: wholeNumber(),
  id: identifier().notNull(),
  updatedAt: wholeNumber(),
  writerId: text().notNull(),
});

const originColumns = () => ({
  ...recordColumns(),
  source: text({ enum: SOURCES }).notNull(),
  deviceId: text(),
});

const readingColumns = () => ({
  ...originColumns(),
  edited: boolean().notNull(),
  takenAt: wholeNumber(),
  offsetMin: smallint().notNull(),
  note: text(),
});

const recordKeys = (table: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>) => [
  primaryKey({ columns: [table.userId, table.id] }),
  index().on(table.userId, table.revision),
  ownRowsOnly(),
];

export const profiles = pgTable(
  'profiles',
  {
    ...recordColumns(),
    id: identifier().$type<typeof PROFILE_ID>().notNull(),
    sex: text({ enum: SEXES }).notNull(),
    birthDate: date().notNull(),
    heightCm: doublePrecision().notNull(),
    units: text({ enum: UNITS }).notNull(),
    stepGoal: integer().notNull(),
    weightGoalKg: doublePrecision(),
    weightGoalStartKg: doublePrecision(),
    companionName: text(),
    companionLook: text({ enum: COMPANION_LOOKS }).notNull(),
    createdAt: wholeNumber(),
  },
  recordKeys,
);

export const devices = pgTable(
  'devices',
  { ...recordColumns(), type: text({ enum: DEVICE_TYPES }).notNull(), name: text().notNull() },
  recordKeys,
);

export const activityDays = pgTable(
  'activity_days',
  {
    ...originColumns(),
    date: date().notNull(),
    steps: integer().notNull(),
    hourlySteps: integer().array(),
    countedAt: wholeNumber(),
  },
  recordKeys,
);

export const sleepSessions = pgTable(
  'sleep_sessions',
  {
    ...originColumns(),
    edited: boolean().notNull(),
    start: wholeNumber(),
    startOffsetMin: smallint().notNull(),
    end: wholeNumber(),
    endOffsetMin: smallint().notNull(),
    deepMin: smallint(),
    lightMin: smallint(),
    awakeMin: smallint(),
    remMin: smallint(),
  },
  recordKeys,
);

export const bodyMeasurements = pgTable(
  'body_measurements',
  {
    ...readingColumns(),
    weightKg: doublePrecision().notNull(),
    fatPct: doublePrecision(),
    musclePct: doublePrecision(),
    boneKg: doublePrecision(),
    waterPct: doublePrecision(),
  },
  recordKeys,
);

export const pressureReadings = pgTable(
  'pressure_readings',
  {
    ...readingColumns(),
    systolic: smallint().notNull(),
    diastolic: smallint().notNull(),
    pulse: smallint(),
    irregularPulse: boolean().notNull(),
  },
  recordKeys,
);

export const heartRateDays = pgTable(
  'heart_rate_days',
  {
    ...originColumns(),
    date: date().notNull(),
    minBpm: doublePrecision().notNull(),
    meanBpm: doublePrecision().notNull(),
    maxBpm: doublePrecision().notNull(),
  },
  recordKeys,
);

export const userHabits = pgTable(
  'user_habits',
  {
    ...recordColumns(),
    habitId: text().notNull(),
    ownTitle: text(),
    ownCategory: text({ enum: HABIT_CATEGORIES }),
    startedOn: date().notNull(),
    removedOn: date(),
    plans: jsonb().$type<UserHabit['plans']>().notNull(),
    pauses: jsonb().$type<UserHabit['pauses']>().notNull(),
  },
  recordKeys,
);

export const habitChecks = pgTable(
  'habit_checks',
  {
    ...recordColumns(),
    habitId: text().notNull(),
    date: date().notNull(),
    madeOn: date().notNull(),
  },
  recordKeys,
);

export const sleepAlarms = pgTable(
  'sleep_alarms',
  { ...recordColumns(), time: text().notNull(), weekdays: smallint().array().notNull() },
  recordKeys,
);

export const measuringWeeks = pgTable(
  'measuring_weeks',
  {
    ...recordColumns(),
    startDate: date().notNull(),
    stoppedOn: date(),
    morningTime: text().notNull(),
    eveningTime: text().notNull(),
  },
  recordKeys,
);

/** An id has a row in its kind's table or here, never both. */
export const tombstones = pgTable(
  'tombstones',
  { ...recordColumns(), kind: identifier().$type<RecordKind>().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index().on(table.userId, table.revision),
    ownRowsOnly(),
  ],
);

/** The tags that an account had before its present one, with its revision at the time. */
export const pastTags = pgTable(
  'past_tags',
  { userId: uuid().notNull(), tag: identifier().notNull(), revision: wholeNumber() },
  (table) => [
    primaryKey({ columns: [table.userId, table.tag] }),
    index().on(table.userId, table.revision),
    ownRowsOnly(),
  ],
);

const tables = {
  profile: profiles,
  device: devices,
  activityDay: activityDays,
  sleepSession: sleepSessions,
  bodyMeasurement: bodyMeasurements,
  pressureReading: pressureReadings,
  heartRateDay: heartRateDays,
  userHabit: userHabits,
  habitCheck: habitChecks,
  sleepAlarm: sleepAlarms,
  measuringWeek: measuringWeeks,
};

type Row<Kind extends RecordKind> = Stamped<Kind> & { userId: string; revision: number };

/** Does not compile if a table has more, fewer or other fields than its record's schema. */
export const recordTables = tables satisfies {
  [Kind in RecordKind]: Row<Kind> extends (typeof tables)[Kind]['$inferSelect']
    ? { $inferSelect: Row<Kind> }
    : never;
};
