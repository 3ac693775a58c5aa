import { localDate, localTime, MINUTE_MS } from '@abt/core';
import { pickedBlob } from '@abt/dev/src/stand-ins/transfer';
import { readFile } from '@abt/engine';
import { strToU8, zipSync } from 'fflate';

export const fileOf = (content, name = 'table.csv') => pickedBlob(name, new Blob([content]));

export const zipBytes = (files: Record<string, string>, options = {}) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])),
    options,
  );

/** Gives the answers in turn, and fails at a question too many. */
function answering(answers) {
  const questions = [];
  async function ask(question) {
    if (questions.push(question) > answers.length)
      throw new Error(`Asked ${JSON.stringify(question)}`);
    return answers[questions.length - 1];
  }
  return { ask, questions };
}

export const SITUATION = {
  now: Date.parse('2027-03-10T18:00+01:00'),
  timeZone: 'Europe/Berlin',
  units: 'metric',
};

/** Such as `2027-03-01 07:30 +60`. */
const shown = (at, offsetMin) =>
  `${localDate({ at, offsetMin })} ${localTime({ at, offsetMin })} ${offsetMin < 0 ? '' : '+'}${offsetMin}`;

const rounded = (value) => (typeof value === 'number' ? Math.round(value * 100) / 100 : value);

const present = (record, fields) =>
  Object.fromEntries(
    fields
      .filter((field) => record[field] !== null && record[field] !== false)
      .map((field) => [field, rounded(record[field])]),
  );

/** What the readers find, in short: empty lists and missing values are left out. */
export async function read(content, { name, answers = [], ...situation } = {}) {
  const { ask, questions } = answering(answers);
  const { found } = await readFile(fileOf(content, name), { ...SITUATION, ...situation, ask });
  const { activityDay, sleepSession, bodyMeasurement, pressureReading, heartRateDay } =
    found.records;
  const lists = {
    steps: activityDay.map(({ date, steps }) => [date, steps]),
    sleep: sleepSession.map((session) => ({
      bed: shown(session.start, session.startOffsetMin),
      minutes: (session.end - session.start) / MINUTE_MS,
      ...present(session, ['deepMin', 'lightMin', 'remMin', 'awakeMin']),
    })),
    weights: bodyMeasurement.map((weight) => ({
      at: shown(weight.takenAt, weight.offsetMin),
      ...present(weight, ['weightKg', 'fatPct', 'musclePct', 'waterPct', 'boneKg', 'note']),
    })),
    pressures: pressureReading.map((reading) => ({
      at: shown(reading.takenAt, reading.offsetMin),
      ...present(reading, ['systolic', 'diastolic', 'pulse', 'irregularPulse', 'note']),
    })),
    heartRates: heartRateDay.map((day) => present(day, ['date', 'minBpm', 'meanBpm', 'maxBpm'])),
    skipped: found.skipped.map(({ reason, lines }) => [reason, ...lines]),
    apps: found.apps,
    unread: found.unreadColumns,
    questions,
  };
  return Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length > 0));
}

export const preview = (engine, content, { name, answers = [], ...options } = {}) =>
  engine.transfer.preview(fileOf(content, name), { ...options, ask: answering(answers).ask });

export const importFile = async (engine, content, options?) =>
  (await preview(engine, content, options)).store();

/** Every row of every table, to tell that nothing changed. */
export async function dump({ ports: { sql } }) {
  const tables = {};
  for (const [name] of await sql.values(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )) {
    tables[name] = await sql.values(`SELECT * FROM "${name}" ORDER BY 1`, []);
  }
  return tables;
}

export const hourlyPressureTable = (rows) =>
  ['Date,Systolic,Diastolic']
    .concat(
      Array.from({ length: rows }, (_, hour) => {
        const time = new Date(Date.UTC(2022, 0, 1, hour)).toISOString();
        return `${time},${hour === 100 ? '185,95' : '118,76'}`;
      }),
    )
    .join('\n');
