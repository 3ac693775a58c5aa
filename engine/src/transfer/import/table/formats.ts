import type { Unit } from '../spelling/amounts';
import type { ColumnNames, Field } from './vocabulary';

/** How an app's tables differ from a home-made one. */
export interface TableFormat {
  app?: string;
  /** Each is found in the file's name, or in its first lines. */
  marks: RegExp[];
  /** Names of its own. They beat the common vocabulary. */
  columns?: ColumnNames;
  /** The common vocabulary would misread its other columns. */
  onlyOwnColumns?: true;
  /** Its first columns, whose titles are translated into more languages than the vocabulary has. */
  positions?: (Field | null)[];
  /** Where neither title nor cell names one. */
  units?: Partial<Record<Field, Unit>>;
  /** Each row with steps is one device's total for the day. */
  hasDailyTotals?: true;
  /** Only a change of weight is a weigh-in. */
  repeatsLastWeight?: true;
}

const withings = (file: string, positions: Field[]): TableFormat => ({
  app: 'Withings',
  marks: [
    new RegExp(`^${file}( ?\\(\\d+\\))?\\.csv`, 'i'),
    /^"?\d{4}-\d\d-\d\d[ T]\d\d:\d\d:\d\d/m,
  ],
  positions,
});

const samsung = (table: string, columns: ColumnNames): TableFormat => ({
  app: 'Samsung Health',
  marks: [new RegExp(`com\\.samsung\\.s?health\\.${table}\\b`, 'i')],
  columns: { zoneFromUtc: 'time_offset', note: 'comment', ...columns },
  onlyOwnColumns: true,
  units: { weight: 'kg', water: 'kg' },
  hasDailyTotals: true,
});

export const HOME_MADE: TableFormat = { marks: [] };

export const TABLE_FORMATS: TableFormat[] = [
  samsung('weight', {
    date: 'start_time',
    weight: 'weight',
    fat: 'body_fat',
    muscle: 'skeletal_muscle',
    water: 'total_body_water',
  }),
  samsung('blood_pressure', {
    date: 'start_time',
    systolic: 'systolic',
    diastolic: 'diastolic',
    pulse: 'pulse',
  }),
  samsung('sleep', { start: 'start_time', end: 'end_time', sleepId: 'datauuid' }),
  samsung('sleep_stage', {
    start: 'start_time',
    end: 'end_time',
    sleepId: 'sleep_id',
    stage: 'stage',
  }),
  samsung('step_daily_trend', { day: 'day_time', steps: 'count', counter: 'source_type' }),
  samsung('tracker.pedometer_day_summary', { day: 'day_time', steps: 'step_count' }),

  { app: 'Google Fit', marks: [/step.?count|schrittzahl/i, /heart.?points|kardiopunkte/i] },
  {
    app: 'Fitbit',
    marks: [
      /^"?(body|körper|activities|aktivitäten|sleep|schlaf)\W*$/im,
      /^\W*dat(e|um)\W+(weight|gewicht)\W+bmi\W+(fat|fett)\W*$|minutes.?sedentary|minuten.?im.?sitzen|minutes.?asleep|minuten.?geschlafen/im,
    ],
    repeatsLastWeight: true,
  },
  { app: 'Fitbit', marks: [/weight.?grams/i] },

  { app: 'Zepp Life', marks: [/run.?distance/i] },
  {
    app: 'Zepp Life',
    marks: [/shallow.?sleep.?time/i],
    columns: {
      deep: 'deepSleepTime',
      light: 'shallowSleepTime',
      awake: 'wakeTime',
      rem: 'REMTime',
    },
  },
  {
    app: 'Zepp Life',
    marks: [/muscle.?rate/i],
    columns: { fat: 'fatRate', water: 'bodyWaterRate', muscle: 'muscleRate', person: 'height' },
    units: { weight: 'kg', muscle: 'kg' },
  },

  { app: 'Garmin Connect', marks: [/weight\W+change\W+bmi|gewicht\W+veränderung\W+bmi/i] },
  { app: 'OMRON connect', marks: [/IHB.?detection/i] },
  {
    app: 'OMRON connect',
    marks: [/TruRead/i],
    positions: ['date', 'time', 'systolic', 'diastolic', 'pulse'],
  },
  { app: 'beurer', marks: [/^(user.?details|benutzerangaben)/im] },
  { app: 'Renpho', marks: [/subcutaneous.?fat/i, /metabolic.?age/i] },
  { app: 'openScale', marks: [/visceral.?fat/i, /\blbm\b/i], units: { weight: 'kg' } },
  {
    app: 'openScale',
    marks: [/^openScale.*\n"?\d\d\.\d\d\.\d{4} /i],
    positions: ['date', 'weight', 'fat', 'water', 'muscle', null, 'bone'],
    units: { weight: 'kg' },
  },
  {
    app: 'Blood pressure monitor',
    marks: [/timestamp.?unix.?ms/i],
    columns: { date: 'timestampUnixMs' },
    units: { weight: 'kg' },
  },

  withings('weight', ['date', 'weight', 'fat', 'bone', 'muscle', 'water', 'note']),
  withings('bp', ['date', 'pulse', 'systolic', 'diastolic', 'note']),
  withings('sleep', ['start', 'end', 'light', 'deep', 'rem', 'awake']),
  {
    app: 'Withings',
    marks: [/^aggregates_steps/i],

    positions: ['date', 'steps'],
  },
];
