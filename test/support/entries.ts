import { activityDayId, deriveId, sleepSpanOn } from '@abt/core';

// Builders for what a person types and what a source reports.

const reading = ({ at, offsetMin }) => ({ takenAt: at, offsetMin, note: null });

export const pressure = (moment, systolic, diastolic, pulse = null) => ({
  ...reading(moment),
  systolic,
  diastolic,
  pulse,
  irregularPulse: false,
});

export const weight = (moment, weightKg, composition = {}) => ({
  ...reading(moment),
  weightKg,
  fatPct: null,
  musclePct: null,
  boneKg: null,
  waterPct: null,
  ...composition,
});

export const sleep = (date, bedTime, wakeTime, { timeZone = 'Europe/Berlin', ...stages } = {}) => ({
  ...sleepSpanOn({ date, bedTime, wakeTime }, timeZone),
  deepMin: null,
  lightMin: null,
  awakeMin: null,
  remMin: null,
  ...stages,
});

/** Turns an entry into a source's draft. */
export const reported = (source, entry, id = deriveId(source, JSON.stringify(entry))) => ({
  ...entry,
  id,
  source,
  deviceId: null,
  edited: false,
});

export function reportedSteps(
  source,
  date,
  steps,
  { countedAt = 0, deviceId = null, hourlySteps = null } = {},
) {
  return {
    id: activityDayId({ date, source, deviceId }),
    source,
    deviceId,
    date,
    steps,
    hourlySteps,
    countedAt,
  };
}

export const FIRST_PAGE = { offset: 0, limit: 100 };
