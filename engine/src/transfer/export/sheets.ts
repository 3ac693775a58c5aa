import {
  ageOn,
  bedMoment,
  bmi,
  bmiCategory,
  distanceIn,
  elapsedMin,
  massIn,
  measuredDays,
  MINUTE_MS,
  pressureCategory,
  roundToTenths,
  sleepStages,
  takenMoment,
  wakeMoment,
  wallClockOf,
  weekResult,
  type CalendarDate,
  type Moment,
  type RecordKind,
  type Stamped,
} from '@abt/core';
import { walkedDaysWithin } from '../../activity/walkedDays';
import { weightsWithin } from '../../body/queries';
import { habitHistories } from '../../habits/queries';
import { readingsWithin } from '../../heart/queries';
import { allWeeks } from '../../measuring-week/queries';
import { findProfile } from '../../profile/queries';
import { recordTables } from '../../store/recordTables';
import { selectRows } from '../../store/rows';
import type { Connection } from '../../store/store';
import type { CsvRow } from './csv';
import { MOMENT_HEADERS, type CsvLanguage, type Header } from './headers';
import { readAllDates, readVisibleSessions } from './queries';

export interface Diary extends Connection {
  now: Moment;
  today: CalendarDate;
  language: CsvLanguage;
}

interface Sheet {
  name: Record<CsvLanguage, string>;
  headers: Header[];
  rows: (diary: Diary) => Promise<CsvRow[]>;
}

function momentCells(name: keyof typeof MOMENT_HEADERS, { at, offsetMin }: Moment): CsvRow {
  const { date, time, zone, ms } = MOMENT_HEADERS[name];
  const wallClock = new Date(wallClockOf({ at, offsetMin })).toISOString();
  const offset = new Date(Math.abs(offsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return {
    [date]: wallClock.slice(0, 10),
    [time]: wallClock.slice(11, 19),
    [zone]: `UTC${offsetMin < 0 ? '-' : '+'}${offset}`,
    [ms]: at % 1000,
  };
}

const stored = <Kind extends RecordKind>(
  { sql }: Diary,
  kind: Kind,
  orderedBy: keyof Stamped<Kind> & string,
) => selectRows<Stamped<Kind>>(sql, recordTables[kind], `ORDER BY "${orderedBy}"`, []);

const toHundredths = (value: number) => Math.round(value * 100) / 100;

const ORIGIN: Header[] = ['source', 'deviceId', 'id'];
const READING_END: Header[] = ['note', 'zone', 'ms', 'edited', ...ORIGIN];
const SLEEP_TIMES: Header[] = [
  'bedDate',
  'bedTime',
  'wakeDate',
  'wakeTime',
  'totalMin',
  'asleepMin',
];
const SLEEP_STAGES: Header[] = ['deepMin', 'shownLightMin', 'remMin', 'awakeMin', 'lightMin'];
const SLEEP_END: Header[] = ['bedZone', 'wakeZone', 'bedMs', 'wakeMs', 'edited', ...ORIGIN];
const WEIGHT: Header[] = ['date', 'time', 'weightKg', 'weightLb', 'bmi', 'category'];
const PRESSURE: Header[] = ['date', 'time', 'systolic', 'diastolic', 'pulse'];

/** A table for each kind of record. Like the screens, they leave hidden duplicates out. */
export const SHEETS: Record<RecordKind, Sheet> = {
  profile: {
    name: { en: 'profile', de: 'profil' },
    headers: [
      'sex',
      'birthDate',
      'heightCm',
      'units',
      'stepGoal',
      'weightGoalKg',
      'companionName',
      'id',
    ],
    rows: (diary) => stored(diary, 'profile', 'id'),
  },
  device: {
    name: { en: 'devices', de: 'geraete' },
    headers: ['name', 'type', 'id'],
    rows: (diary) => stored(diary, 'device', 'name'),
  },
  activityDay: {
    name: { en: 'steps', de: 'schritte' },
    headers: [
      'date',
      'steps',
      'distanceKm',
      'distanceMi',
      'kcal',
      'isKcalEstimated',
      'hourlySteps',
      ...ORIGIN,
    ],
    rows: ({ db }) =>
      readAllDates(db, recordTables.activityDay.date, async (chunk) =>
        (await walkedDaysWithin(db, chunk)).map(
          ({ counted, distanceM, kcal, isKcalEstimated }) => ({
            ...counted,
            distanceKm: toHundredths(distanceIn('metric', distanceM)),
            distanceMi: toHundredths(distanceIn('imperial', distanceM)),
            kcal: Math.round(kcal),
            isKcalEstimated,
          }),
        ),
      ),
  },
  sleepSession: {
    name: { en: 'sleep', de: 'schlaf' },
    headers: [...SLEEP_TIMES, ...SLEEP_STAGES, ...SLEEP_END],
    rows: ({ db }) =>
      readAllDates(db, recordTables.sleepSession.end, async (chunk) =>
        (await readVisibleSessions(db, chunk)).map((session) => ({
          ...session,
          ...momentCells('bed', bedMoment(session)),
          ...momentCells('wake', wakeMoment(session)),
          totalMin: elapsedMin(session),
          asleepMin: elapsedMin(session) - (session.awakeMin ?? 0),
          shownLightMin: sleepStages(session)?.lightMin,
        })),
      ),
  },
  bodyMeasurement: {
    name: { en: 'weight', de: 'gewicht' },
    headers: [...WEIGHT, 'fatPct', 'musclePct', 'waterPct', 'boneKg', ...READING_END],
    async rows({ db }) {
      const profile = await findProfile(db);
      return readAllDates(db, recordTables.bodyMeasurement.date, async (chunk) =>
        (await weightsWithin(db, chunk)).map((weight) => {
          const value = profile && bmi({ weightKg: weight.weightKg, heightCm: profile.heightCm });
          const person = profile && {
            sex: profile.sex,
            age: ageOn(profile.birthDate, weight.date),
          };
          return {
            ...weight,
            ...momentCells('taken', takenMoment(weight)),
            weightLb: roundToTenths(massIn('imperial', weight.weightKg)),
            bmi: value,
            category: value && person && bmiCategory(value, person),
          };
        }),
      );
    },
  },
  pressureReading: {
    name: { en: 'blood-pressure', de: 'blutdruck' },
    headers: [...PRESSURE, 'category', 'irregularPulse', ...READING_END],
    rows: ({ db }) =>
      readAllDates(db, recordTables.pressureReading.date, async (chunk) =>
        (await readingsWithin(db, chunk)).map((reading) => ({
          ...reading,
          ...momentCells('taken', takenMoment(reading)),
          category: pressureCategory(reading),
        })),
      ),
  },
  heartRateDay: {
    name: { en: 'heart-rate', de: 'herzfrequenz' },
    headers: ['date', 'minBpm', 'meanBpm', 'maxBpm', ...ORIGIN],
    rows: (diary) => stored(diary, 'heartRateDay', 'date'),
  },
  userHabit: {
    name: { en: 'habits', de: 'gewohnheiten' },
    headers: [
      'habit',
      'category',
      'status',
      'startedOn',
      'endedOn',
      'weekdays',
      'target',
      'streak',
      'bestStreak',
      'id',
    ],
    rows: async ({ db, today, language }) =>
      (await habitHistories(db, today)).map((habit) => ({
        ...habit,
        habit: habit.title[language],
        endedOn: habit.removedOn,
      })),
  },
  habitCheck: {
    name: { en: 'habit-checks', de: 'gewohnheiten-erledigt' },
    headers: ['date', 'habit', 'method', 'id'],
    rows: async ({ db, today, language }) =>
      (await habitHistories(db, today)).flatMap(({ id, title, checks }) =>
        checks.map((check) => ({ ...check, id, habit: title[language] })),
      ),
  },
  sleepAlarm: {
    name: { en: 'alarms', de: 'wecker' },
    headers: ['time', 'weekdays', 'id'],
    rows: (diary) => stored(diary, 'sleepAlarm', 'time'),
  },
  measuringWeek: {
    name: { en: 'measuring-weeks', de: 'messwochen' },
    headers: [
      'startedOn',
      'endedOn',
      'morningTime',
      'eveningTime',
      'readings',
      'systolic',
      'diastolic',
      'id',
    ],
    rows: async ({ db, now }) =>
      (await allWeeks(db, now)).toReversed().map((progress) => {
        const { from, to } = measuredDays(progress.week);
        const { counted, means } = weekResult(progress);
        return {
          ...progress.week,
          ...means.overall,
          startedOn: from,
          endedOn: to,
          readings: counted.length,
        };
      }),
  },
};
