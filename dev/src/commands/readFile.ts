import { en } from '@abt/app/src/features/transfer/texts';
import {
  bedMoment,
  MINUTE_MS,
  pressureCategory,
  RECORD_KINDS,
  getRecordSchema,
  sleepStages,
  takenMoment,
  wakeMoment,
  wallClockOf,
  type Fields,
  type Moment,
  type RecordKind,
} from '@abt/core';
import { FileRefusal, readFile, type Question } from '@abt/engine';
import { openDiskFile } from './diskFile';

const fill = (text: string, values: object) =>
  text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(Reflect.get(values, name)));

function ask(question: Question): never {
  const { title, message } = en.questions[question.topic];
  throw new Error(fill(`${title} ${message} (${question.options.join(', ')})`, question));
}

function iso({ at, offsetMin }: Moment) {
  const wallClock = new Date(wallClockOf({ at, offsetMin }))
    .toISOString()
    .replace(/(\.000)?Z$/, '');
  const offset = new Date(Math.abs(offsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${offsetMin < 0 ? '-' : '+'}${offset}`;
}

const NO_STAGES = { deepMin: 0, lightMin: 0, awakeMin: 0 };

type PrintedKind = 'activityDay' | 'sleepSession' | 'bodyMeasurement' | 'pressureReading';

function describeRecords(records: { [Kind in PrintedKind]: Fields<Kind>[] }) {
  return {
    activityDays: records.activityDay.map(({ date, steps }) => ({ date, steps })),
    sleepSessions: records.sleepSession.map((session) => ({
      start: iso(bedMoment(session)),
      end: iso(wakeMoment(session)),
      ...(sleepStages(session) ?? NO_STAGES),
    })),
    bodyMeasurements: records.bodyMeasurement.map((weight) => {
      const { weightKg, fatPct, musclePct, boneKg, waterPct, note } = weight;
      return {
        takenAt: iso(takenMoment(weight)),
        weightKg,
        fatPct,
        musclePct,
        boneKg,
        waterPct,
        note,
      };
    }),
    bloodPressureReadings: records.pressureReading.map((reading) => {
      const { systolic, diastolic, pulse, note } = reading;
      const category = pressureCategory(reading);
      return { takenAt: iso(takenMoment(reading)), systolic, diastolic, pulse, category, note };
    }),
  };
}

async function describeFile(path: string | undefined) {
  if (!path) throw new Error('Usage: npm run -s read-file -- FILE');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { found, backup } = await readFile(openDiskFile(path), {
    now: Date.now(),
    timeZone,
    units: 'metric',
    ask,
  });
  if (backup) {
    const saved = <Kind extends RecordKind>(kind: Kind) =>
      getRecordSchema(kind)
        .array()
        .parse(backup.versions.get(kind)?.records ?? []);
    const counts = RECORD_KINDS.map((kind) => [kind, saved(kind).length] as const);
    return {
      ...describeRecords({
        activityDay: saved('activityDay'),
        sleepSession: saved('sleepSession'),
        bodyMeasurement: saved('bodyMeasurement'),
        pressureReading: saved('pressureReading'),
      }),
      skipped: [],
      backup: {
        madeOn: backup.madeOn,
        ...Object.fromEntries(counts),
        heldReading: backup.heldReadings.length,
      },
    };
  }

  const { records, skipped } = found;
  if (Object.values(records).every((list) => list.length === 0)) {
    const reasons = skipped.map(
      ({ reason, lines }) =>
        `${en.skipReasons[reason]}: ${fill(lines.length > 1 ? en.lines_other : en.lines_one, { lines: lines.join(', ') })}`,
    );
    throw new Error([en.nothingFound, ...reasons].join('\n'));
  }
  return { ...describeRecords(records), skipped };
}

function explain(error: Error): string {
  if (!(error instanceof FileRefusal)) return error.message;
  const { fault, place } = error;
  return [place.file, place.line && fill(en.lines_one, { lines: place.line }), en.refusals[fault]]
    .filter(Boolean)
    .join(': ');
}

describeFile(process.argv[2]).then(
  (description) => console.log(JSON.stringify(description, null, 2)),
  (error: unknown) => {
    if (error instanceof TypeError || error instanceof RangeError) throw error;
    console.error(explain(error as Error));
    process.exitCode = 2;
  },
);
