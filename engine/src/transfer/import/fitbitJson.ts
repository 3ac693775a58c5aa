import { KG_PER_LB, MINUTE_MS, wallClockOf, type Span } from '@abt/core';
import { z } from 'zod';
import { wholeText, type Content } from '../files/content';
import { FileRefusal } from '../files/limits';
import { forEachPaced, type Task } from '../task';
import type { OrderDependentDate } from './dateOrder';
import { weightAlone } from './drafts';
import { placeInTime } from './fileTime';
import {
  findConfirmedOrders,
  getFileSpan,
  getSpanAround,
  parseFitbitTime,
  resolveFitbitDateOrder,
} from './fitbitDateOrder';
import type { Job } from './job';
import type { DateOrder } from './spelling/dates';

/** A valid entry. It can be added once the date order of the whole file is known. */
interface Entry {
  dateTexts: string[];
  /** Where the dates must lie according to another field of the entry. */
  expectedSpan?: Span;
  addFinding: (entryNumber: number, job: Job, order: DateOrder) => void;
}

const stage = z.object({ minutes: z.coerce.number() }).default({ minutes: 0 });

const sleepEntrySchema = z
  .object({
    dateOfSleep: z.iso.date().optional().catch(undefined),
    startTime: z.string(),
    endTime: z.string(),
    minutesAwake: z.coerce.number().default(0),
    levels: z
      .object({ summary: z.object({ deep: stage, light: stage, rem: stage }).prefault({}) })
      .prefault({}),
  })
  .transform(({ dateOfSleep, startTime, endTime, minutesAwake, levels: { summary } }): Entry => ({
    dateTexts: [startTime, endTime],
    expectedSpan: dateOfSleep ? getSpanAround(Date.parse(dateOfSleep)) : undefined,
    addFinding(entryNumber, job, order) {
      const start = placeInTime(parseFitbitTime(startTime), job, order);
      const end = placeInTime(parseFitbitTime(endTime), job, order);
      job.findings.addSleep(entryNumber, start, end, {
        deep: summary.deep.minutes,
        light: summary.light.minutes,
        rem: summary.rem.minutes,
        awake: minutesAwake,
      });
    },
  }));

/** `weight` is in pounds, whatever the account shows. `logId` is the Unix time of the weigh-in. */
const weightEntrySchema = z
  .object({
    logId: z.coerce.number().optional().catch(undefined),
    date: z.string(),
    time: z.string(),
    weight: z.coerce.number(),
    fat: z.coerce.number().optional(),
  })
  .transform(({ logId, date, time, weight, fat }): Entry => ({
    dateTexts: [date],
    expectedSpan: logId ? getSpanAround(logId) : undefined,
    addFinding(entryNumber, job, order) {
      const takenAt = placeInTime(parseFitbitTime(`${date} ${time}`), job, order);
      job.findings.addWeight(entryNumber, takenAt, {
        ...weightAlone(weight * KG_PER_LB),
        fatPct: fat || null,
      });
    },
  }));

/** An entry a minute, in UTC. */
const stepsEntrySchema = z
  .object({ dateTime: z.string(), value: z.coerce.number().min(0) })
  .transform(({ dateTime, value }): Entry | null => {
    if (value === 0) return null;
    return {
      dateTexts: [dateTime],
      addFinding(entryNumber, job, order) {
        const written = parseFitbitTime(dateTime);
        const time = placeInTime(written && { ...written, offsetMin: 0 }, job, order);
        if (!time) {
          job.findings.skip(entryNumber, 'unreadableTime');
          return;
        }
        const tally = job.findings.stepsOn(entryNumber, time);
        tally.addInterval('Fitbit', wallClockOf(time), MINUTE_MS, value);
      },
    };
  });

function parseList(text: string): unknown[] {
  try {
    return [JSON.parse(text) as unknown].flat();
  } catch {
    throw new FileRefusal('jsonDamaged');
  }
}

function selectEntrySchema(text: string, fileName: string): z.ZodType<Entry | null> {
  if (text.includes('"dateOfSleep"')) return sleepEntrySchema;
  if (text.includes('"logId"') && text.includes('"weight"')) return weightEntrySchema;
  // Distance and calories look the same inside.
  if (/^steps/i.test(fileName) && text.includes('"dateTime"')) return stepsEntrySchema;
  throw new FileRefusal('fileUnknown');
}

export async function readFitbitJson(content: Content, job: Job, task: Task) {
  const fileText = await wholeText(content, task.part(0, 0.1));
  const entrySchema = selectEntrySchema(fileText, job.fileName);
  const fileSpan = getFileSpan(job.fileName);
  const entriesByNumber = new Map<number, Entry>();
  const dates: OrderDependentDate[] = [];

  let entryCount = 0;
  await forEachPaced(task.part(0.1, 0.7), parseList(fileText), (value) => {
    const entryNumber = ++entryCount;
    const { success, data: entry } = entrySchema.safeParse(value);
    if (!success) job.findings.skip(entryNumber, 'unreadableNumber');
    if (!entry) return;
    entriesByNumber.set(entryNumber, entry);
    for (const text of entry.dateTexts) {
      const date = parseFitbitTime(text)?.date;
      if (!date?.mayVary) continue;
      const confirmedOrders = findConfirmedOrders(date, [entry.expectedSpan, fileSpan]);
      dates.push({ line: entryNumber, text, date, confirmedOrders });
    }
  });

  const order = await resolveFitbitDateOrder(dates, fileText, job);
  await forEachPaced(task.part(0.7, 1), [...entriesByNumber], ([entryNumber, entry]) =>
    entry.addFinding(entryNumber, job, order),
  );
  job.findings.apps.add('Fitbit');
}
