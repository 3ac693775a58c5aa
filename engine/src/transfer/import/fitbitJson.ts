import { KG_PER_LB, MINUTE_MS, wallClockOf } from '@abt/core';
import { z } from 'zod';
import { wholeText, type Content } from '../files/content';
import { FileRefusal } from '../files/limits';
import { forEachPaced, type Task } from '../task';
import { weightAlone } from './drafts';
import { placeInTime } from './fileTime';
import type { Job } from './job';
import { parseTime } from './spelling/times';

const localTime = (text: string, job: Job) => placeInTime(parseTime(text), job, 'monthFirst');

/** The result says whether the entry had the schema's shape. */
const entryReader =
  <Entry>(schema: z.ZodType<Entry>, read: (entry: Entry, number: number, job: Job) => void) =>
  (entry: unknown, number: number, job: Job) => {
    const parsed = schema.safeParse(entry);
    if (parsed.success) read(parsed.data, number, job);
    return parsed.success;
  };

const stage = z.object({ minutes: z.number() }).default({ minutes: 0 });

const readSleep = entryReader(
  z.object({
    startTime: z.string(),
    endTime: z.string(),
    minutesAwake: z.number().default(0),
    levels: z
      .object({ summary: z.object({ deep: stage, light: stage, rem: stage }).prefault({}) })
      .prefault({}),
  }),
  ({ startTime, endTime, minutesAwake, levels: { summary } }, number, job) =>
    job.findings.addSleep(number, localTime(startTime, job), localTime(endTime, job), {
      deep: summary.deep.minutes,
      light: summary.light.minutes,
      rem: summary.rem.minutes,
      awake: minutesAwake,
    }),
);

/** In pounds, whatever the account shows. */
const readWeight = entryReader(
  z.object({
    date: z.string(),
    time: z.string(),
    weight: z.coerce.number(),
    fat: z.coerce.number().optional(),
  }),
  ({ date, time, weight, fat }, number, job) =>
    job.findings.addWeight(number, localTime(`${date} ${time}`, job), {
      ...weightAlone(weight * KG_PER_LB),
      fatPct: fat || null,
    }),
);

/** An entry a minute, in UTC. */
const readSteps = entryReader(
  z.object({ dateTime: z.string(), value: z.coerce.number().min(0) }),
  ({ dateTime, value }, number, job) => {
    if (value === 0) return;
    const written = parseTime(dateTime);
    const time = placeInTime(written && { ...written, offsetMin: 0 }, job, 'monthFirst');
    if (!time) {
      job.findings.skip(number, 'unreadableTime');
      return;
    }
    job.findings.stepsOn(number, time).addInterval('Fitbit', wallClockOf(time), MINUTE_MS, value);
  },
);

function parseList(text: string): unknown[] {
  try {
    return [JSON.parse(text) as unknown].flat();
  } catch {
    throw new FileRefusal('jsonDamaged');
  }
}

function readerFor(text: string, fileName: string) {
  if (text.includes('"dateOfSleep"')) return readSleep;
  if (text.includes('"logId"') && text.includes('"weight"')) return readWeight;
  // Distance and calories look the same inside.
  if (/^steps/i.test(fileName) && text.includes('"dateTime"')) return readSteps;
  throw new FileRefusal('fileUnknown');
}

export async function readFitbitJson(content: Content, job: Job, task: Task) {
  const text = await wholeText(content, task.part(0, 0.1));
  const read = readerFor(text, job.fileName);
  let number = 0;
  await forEachPaced(task.part(0.1, 1), parseList(text), (entry) => {
    if (!read(entry, ++number, job)) job.findings.skip(number, 'unreadableNumber');
  });
  job.findings.apps.add('Fitbit');
}
