import {
  dateOfDayNumber,
  deriveId,
  getLocalDayNumber,
  isInLimits,
  MEASURED_PRESSURE_LIMITS,
  wallClockOf,
  type ReportedStage,
} from '@abt/core';
import { streamAscii, type Content } from '../../files/content';
import { forEachPaced, type Task } from '../../task';
import { FROM_FILE, weightAlone } from '../drafts';
import type { FileTime } from '../fileTime';
import type { Job } from '../job';
import { inKg, UNIT_WORDS } from '../spelling/amounts';
import { createTimeReader } from './appleTimes';
import { attributeReader, scanRecords, type RecordReaders } from './scanRecords';

const STAGES: Partial<Record<string, ReportedStage>> = {
  HKCategoryValueSleepAnalysisInBed: 'inBed',
  HKCategoryValueSleepAnalysisAsleepDeep: 'deep',
  HKCategoryValueSleepAnalysisAsleepCore: 'light',
  HKCategoryValueSleepAnalysisAsleepREM: 'rem',
  HKCategoryValueSleepAnalysisAwake: 'awake',
};

const startDate = attributeReader('startDate');
const endDate = attributeReader('endDate');
const value = attributeReader('value');
const unit = attributeReader('unit');
const sourceName = attributeReader('sourceName', 'indexOf');
const earlySourceName = attributeReader('source', 'indexOf');
const sourceVersion = attributeReader('sourceVersion', 'indexOf');

/** Numbers the writers by name and version, since people give phone and watch the same name. */
function createWriterReader() {
  const numbers = new Map<string, string>();
  return (tag: string) => {
    const key = (sourceName(tag) || earlySourceName(tag)) + sourceVersion(tag);
    const number = numbers.get(key) ?? String(numbers.size);
    numbers.set(key, number);
    return number;
  };
}

export async function readAppleHealth(content: Content, job: Job, task: Task) {
  const { findings } = job;
  const writerOf = createWriterReader();
  const timeOf = createTimeReader(job);
  const heartRates = new Map<
    number,
    { line: number; min: number; max: number; total: number; count: number }
  >();
  const pressures = new Map<
    string,
    { line: number; time: FileTime; systolic?: number; diastolic?: number }
  >();

  const quantity =
    (read: (amount: number, time: FileTime, line: number, tag: string) => void) =>
    (tag: string, line: number) => {
      const time = timeOf(startDate(tag));
      const amount = Number(value(tag) || NaN);
      if (!time) findings.skip(line, 'unreadableTime');
      else if (amount >= 0) read(amount, time, line, tag);
      else findings.skip(line, 'unreadableNumber');
    };

  /** Each half appears twice: by itself, and inside a `Correlation`. */
  const pressureHalf = (half: 'systolic' | 'diastolic') =>
    quantity((mmHg, time, line, tag) => {
      const key = [time.at, writerOf(tag)].join();
      pressures.set(key, { line, time, ...pressures.get(key), [half]: mmHg });
    });

  function addHeartRate(bpm: number, time: FileTime, line: number) {
    const day = getLocalDayNumber(time);
    const rates = heartRates.get(day) ?? { line, min: bpm, max: bpm, total: 0, count: 0 };
    heartRates.set(day, rates);
    rates.min = Math.min(rates.min, bpm);
    rates.max = Math.max(rates.max, bpm);
    rates.total += bpm;
    rates.count++;
  }

  const readers: RecordReaders = {
    StepCount: quantity((steps, start, line, tag) => {
      const durationMs = (timeOf(endDate(tag)) ?? start).at - start.at;
      findings
        .stepsOn(line, start)
        .addInterval(writerOf(tag), wallClockOf(start), durationMs, steps);
    }),
    SleepAnalysis: (tag, line) =>
      findings.addSleepSample(line, {
        start: timeOf(startDate(tag)),
        end: timeOf(endDate(tag)),
        stage: STAGES[value(tag)] ?? 'asleep',
        writer: writerOf(tag),
      }),
    BodyMass: quantity((mass, time, line, tag) => {
      const weightKg = inKg({ value: mass, unit: UNIT_WORDS.get(unit(tag)) });
      findings.addWeight(line, time, weightAlone(weightKg));
    }),
    // A fraction, although its unit is "%".
    BodyFatPercentage: quantity((share, time, line) => findings.addFat(line, time, 100 * share)),
    BloodPressureSystolic: pressureHalf('systolic'),
    BloodPressureDiastolic: pressureHalf('diastolic'),
    HeartRate: quantity((bpm, time, line) => {
      if (isInLimits(bpm, MEASURED_PRESSURE_LIMITS.pulse)) addHeartRate(bpm, time, line);
      else findings.skip(line, 'outOfRange');
    }),
  };

  const { lastLine, isComplete } = await scanRecords(streamAscii(content, task), readers);
  if (!isComplete) findings.skip(lastLine, 'cutOff');
  findings.apps.add('Apple Health');

  const atEnd = task.part(1, 1);
  await forEachPaced(
    atEnd,
    [...pressures.values()],
    ({ line, time, systolic = null, diastolic = null }) =>
      findings.addPressure(line, time, {
        systolic,
        diastolic,
        pulse: null,
        irregularPulse: false,
        note: null,
      }),
  );
  await forEachPaced(atEnd, [...heartRates], ([day, { line, min, max, total, count }]) => {
    const date = dateOfDayNumber(day);
    findings.add(line, 'heartRateDay', {
      id: deriveId('file', 'heartRateDay', date),
      ...FROM_FILE,
      date,
      minBpm: min,
      meanBpm: total / count,
      maxBpm: max,
    });
  });
}
