import {
  activityDayId,
  BODY_LIMITS,
  COMPOSITION_MEASURES,
  dateOfDayNumber,
  getLocalDayNumber,
  isInLimits,
  joinBodyFat,
  localDate,
  momentAt,
  getRecordSchema,
  type Fields,
} from '@abt/core';
import { isPossible, type MeasurementKind } from '../../writes/ingest';
import { FILE_LIMITS, FileRefusal } from '../files/limits';
import { forEachPaced, type Task } from '../task';
import {
  FROM_FILE,
  pressureDraft,
  sleepDraft,
  weightDraft,
  type Weighing,
  type WrittenPressure,
} from './drafts';
import type { FileTime } from './fileTime';
import type { Situation } from './job';
import { createSkipList, type SkipReason } from './skipped';
import { sessionsOf, stagesOf, type SleepSample, type StageMinutes } from './sleepSamples';
import { createStepTally, type StepTally } from './stepTally';

type FoundRecords = { [Kind in MeasurementKind]: Fields<Kind>[] };

type Time = FileTime | null;
type Placed<T> = T & { file: string; line: number };

/** Collects what the readers find in the files of one import. */
export function createFindings({ now, timeZone }: Situation) {
  const today = localDate(momentAt(now, timeZone));
  const records: FoundRecords = {
    activityDay: [],
    sleepSession: [],
    bodyMeasurement: [],
    pressureReading: [],
    heartRateDay: [],
  };
  const apps = new Set<string>();
  const unreadColumns = new Set<string>();
  const skipped = createSkipList();
  const tallies = new Map<number, Placed<{ tally: StepTally }>>();
  const samples: Placed<SleepSample & { from: FileTime; to: FileTime }>[] = [];
  const fats: Placed<{ takenAt: number; offsetMin: number; fatPct: number }>[] = [];
  const pressureRepeats = new Map<string, number>();
  let file = '';
  let count = 0;

  const skip = (line: number, reason: SkipReason) => skipped.add(file, line, reason);

  function hold<T>(list: T[], item: T) {
    if (++count > FILE_LIMITS.records) throw new FileRefusal('fileTooLarge');
    list.push(item);
  }

  function add<Kind extends MeasurementKind>(
    line: number,
    kind: Kind,
    draft: Fields<Kind> | SkipReason,
  ) {
    if (typeof draft === 'string') skip(line, draft);
    else if (!isPossible({ now, today }, draft)) skip(line, 'inFuture');
    else if (!getRecordSchema(kind).safeParse(draft).success) skip(line, 'outOfRange');
    else hold(records[kind], draft);
  }

  function addWeight(line: number, time: Time, weighing: Weighing) {
    const draft = time ? weightDraft(time, weighing) : 'unreadableTime';
    add(line, 'bodyMeasurement', draft);
    if (typeof draft === 'string') return;
    if (COMPOSITION_MEASURES.some((each) => draft[each] !== weighing[each]))
      skip(line, 'valueLeftOut');
  }

  function addFat(line: number, time: Time, fatPct: number) {
    if (!time) skip(line, 'unreadableTime');
    else if (!isInLimits(fatPct, BODY_LIMITS.fatPct)) skip(line, 'outOfRange');
    else hold(fats, { file, line, takenAt: time.at, offsetMin: time.offsetMin, fatPct });
  }

  function addPressure(line: number, time: Time, pressure: WrittenPressure) {
    const key = [time?.written, pressure.systolic, pressure.diastolic].join();
    const repeat = pressureRepeats.get(key) ?? 0;
    pressureRepeats.set(key, repeat + 1);
    const draft = time ? pressureDraft(time, pressure, repeat) : 'unreadableTime';
    add(line, 'pressureReading', draft);
    if (typeof draft !== 'string' && Number.isNaN(pressure.pulse)) skip(line, 'valueLeftOut');
  }

  function addSleep(line: number, start: Time, end: Time, stages: StageMinutes) {
    const draft = start && end ? sleepDraft(start, end, stages) : 'unreadableTime';
    add(line, 'sleepSession', draft);
    const hadStages = Object.values(stages).some((minutes) => minutes !== 0);
    if (typeof draft !== 'string' && draft.deepMin === null && hadStages)
      skip(line, 'valueLeftOut');
  }

  function addSleepSample(
    line: number,
    {
      start: from,
      end: to,
      stage,
      writer,
      night,
    }: Pick<SleepSample, 'stage' | 'writer' | 'night'> & { start: Time; end: Time },
  ) {
    if (from && to)
      hold(samples, { stage, writer, night, file, line, from, to, start: from.at, end: to.at });
    else skip(line, 'unreadableTime');
  }

  function stepsOn(line: number, time: FileTime): StepTally {
    const day = getLocalDayNumber(time);
    const ofDay = tallies.get(day) ?? { file, line, tally: createStepTally() };
    tallies.set(day, ofDay);
    return ofDay.tally;
  }

  function enter(fileName: string) {
    file = fileName;
    pressureRepeats.clear();
  }

  /** Puts together what was spread over rows and files. */
  async function finish(task: Task) {
    await forEachPaced(task, [...tallies], ([day, { tally, ...place }]) => {
      const key = { ...FROM_FILE, date: dateOfDayNumber(day) };
      const result = tally.result();
      enter(place.file);
      if (result.steps === 0) return;
      add(place.line, 'activityDay', { id: activityDayId(key), ...key, ...result, countedAt: now });
    });

    await forEachPaced(task, sessionsOf(samples), (night) => {
      const first = night.reduce((a, b) => (b.start < a.start ? b : a));
      const last = night.reduce((a, b) => (b.end > a.end ? b : a));
      enter(first.file);
      addSleep(first.line, first.from, last.to, stagesOf(night));
    });

    const weights = fats.length > 0 ? records.bodyMeasurement : [];
    const { fatOf, withoutWeight } = joinBodyFat(weights, fats);
    for (const weight of weights) weight.fatPct ??= fatOf(weight)?.fatPct ?? null;
    for (const fat of withoutWeight) skipped.add(fat.file, fat.line, 'fatWithoutWeight');

    return { records, skipped: skipped.all(), apps: [...apps], unreadColumns: [...unreadColumns] };
  }

  return {
    apps,
    unreadColumns,
    enter,
    skip,
    add,
    addWeight,
    addFat,
    addPressure,
    addSleep,
    addSleepSample,
    stepsOn,
    finish,
  };
}

export type Findings = ReturnType<typeof createFindings>;
export type Found = Awaited<ReturnType<Findings['finish']>>;
