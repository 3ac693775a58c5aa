import type { RecordKind, Stamped } from '@abt/core';
import { activityDays } from '../activity/tables';
import { bodyMeasurements } from '../body/tables';
import { devices } from '../devices/tables';
import { habitChecks, userHabits } from '../habits/tables';
import { heartRateDays, pressureReadings } from '../heart/tables';
import { measuringWeeks } from '../measuring-week/tables';
import { profiles } from '../profile/tables';
import { sleepAlarms } from '../reminders/tables';
import { sleepSessions } from '../sleep/tables';

export const recordTables = {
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
} satisfies { [Kind in RecordKind]: { $inferSelect: Stamped<Kind> } };
