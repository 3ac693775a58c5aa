import { DAY_MS, HOUR_MS, MAX_SLEEP_MIN, MINUTE_MS, type ReportedStage } from '@abt/core';
import type { Findings } from '../findings';
import {
  inKg,
  LB_PER_STONE,
  parseAmount,
  parseCount,
  parseMinutes,
  UNIT_WORDS,
  type Unit,
} from '../spelling/amounts';
import { DATE_ORDERS } from '../spelling/dates';
import { parseTimeCell, type WrittenTime } from '../spelling/times';
import { keyOf } from '../spelling/words';
import type { TableEntry } from './entry';
import type { StageUnits } from './stageUnits';
import type { Field } from './vocabulary';

// Each function takes one kind of measurement from an entry, and says whether it had any.

export function readWeight(entry: TableEntry, massUnit: Unit | undefined, findings: Findings) {
  const { line, layout, text, time, note } = entry;
  const amount = (field: Field, unit?: Unit) =>
    parseAmount(text(field), layout[field]?.unit ?? unit);
  const rowUnit = layout.weightUnit && UNIT_WORDS.get(keyOf(text('weightUnit')));
  const weight = amount('weight', rowUnit ?? massUnit);
  const pounds = weight?.unit === 'st' ? amount('pounds') : null;
  // From a stone on, the pounds are the whole weight once more.
  const restKg = !pounds || pounds.value >= LB_PER_STONE ? 0 : inKg(pounds);
  const weightKg = weight ? inKg(weight) + restKg : NaN;

  function share(field: Field) {
    if (!text(field)) return null;
    const part = amount(field, /mass/i.test(layout[field]?.title ?? '') ? weight?.unit : '%');
    if (part?.unit !== '%') return part && (100 * inKg(part)) / weightKg;
    // A spreadsheet keeps 22 % as 0.22.
    return part.value < 1 ? 100 * part.value : part.value;
  }

  const fatPct = share('fat');
  if (!weight) {
    if (fatPct !== null) findings.addFat(line, time, fatPct);
    return fatPct !== null;
  }
  const bone = amount('bone', weight.unit);
  findings.addWeight(line, time, {
    weightKg,
    fatPct,
    musclePct: share('muscle'),
    waterPct: share('water'),
    boneKg: bone && (bone.unit === '%' ? (weightKg * bone.value) / 100 : inKg(bone)),
    note,
  });
  return true;
}

export const isYes = (text: string) =>
  /^(1|x|y|yes|true|ja|wahr|s[ií]|detected|detectado|erkannt|festgestellt)$/i.test(text);

export function readPressure({ line, text, time, note }: TableEntry, findings: Findings) {
  const together = text('pressure') ? text('pressure').split(/\s*(?:\/|zu|over)\s*/, 3) : [];
  const [systolic = text('systolic'), diastolic = text('diastolic'), pulse = text('pulse')] =
    together;
  if (!systolic && !diastolic) return false;
  const number = (cell: string) => parseAmount(cell.replace(/\/min$/, ''))?.value ?? null;
  findings.addPressure(line, time, {
    systolic: number(systolic),
    diastolic: number(diastolic),
    pulse: number(pulse),
    irregularPulse: isYes(text('irregularPulse')),
    note,
  });
  return true;
}

const SAMSUNG_STAGES: Partial<Record<number, ReportedStage>> = {
  40001: 'awake',
  40002: 'light',
  40003: 'deep',
  40004: 'rem',
};

/** `11:00` to `6:30` can only be a night on a twelve-hour clock. */
function bedClockOf(bedMs: number, wakeMs: number): number {
  const isTooLong = (wakeMs - bedMs + DAY_MS) % DAY_MS > MAX_SLEEP_MIN * MINUTE_MS;
  const isLateEvening = bedMs >= 8 * HOUR_MS && bedMs < 13 * HOUR_MS;
  return isTooLong && isLateEvening ? (bedMs + DAY_MS / 2) % DAY_MS : bedMs;
}

/** With bare times of day, the row's date is the one of waking up. */
function sleepSpan({ date, place }: TableEntry, bed: WrittenTime | null, wake: WrittenTime | null) {
  if (!bed || !wake || bed.clockMs === null || wake.clockMs === null)
    return { start: null, end: null };
  const bedClockMs = bed.date ? bed.clockMs : bedClockOf(bed.clockMs, wake.clockMs);
  const overnightMs = bedClockMs > wake.clockMs ? DAY_MS : 0;
  const moved = (from: WrittenTime['date'], ms: number) =>
    from && {
      ...from,
      ...Object.fromEntries(DATE_ORDERS.map((order) => [order, from[order] + ms])),
    };
  const wakeDate = wake.date ?? moved(bed.date, overnightMs) ?? date;
  return {
    start: place({ ...bed, clockMs: bedClockMs, date: bed.date ?? moved(wakeDate, -overnightMs) }),
    end: place({ ...wake, date: wakeDate }),
  };
}

export function readSleep(entry: TableEntry, stageUnits: StageUnits, findings: Findings) {
  const { line, layout, text } = entry;
  const bed = text('start') || text('bedTime');
  const wake = text('end') || text('wakeTime');
  if (!/\d/.test(bed + wake)) {
    const hasSleep = entry.date !== null && Boolean(text('asleep') || text('deep'));
    if (hasSleep) findings.skip(line, 'sleepWithoutTimes');
    return hasSleep;
  }
  const { start, end } = sleepSpan(entry, parseTimeCell(bed), parseTimeCell(wake));
  const minutes = (field: keyof StageUnits) =>
    parseMinutes(text(field), layout[field]?.unit ?? stageUnits[field]) ?? 0;
  if (text('sleepId')) {
    const stage = SAMSUNG_STAGES[parseCount(text('stage')) ?? NaN] ?? 'inBed';
    if (text('stage') && stage === 'inBed') findings.skip(line, 'valueLeftOut');
    findings.addSleepSample(line, { start, end, stage, writer: 'Samsung', night: text('sleepId') });
  } else {
    findings.addSleep(line, start, end, {
      deep: minutes('deep'),
      light: minutes('light'),
      rem: minutes('rem'),
      awake: minutes('awake'),
    });
  }
  return true;
}
