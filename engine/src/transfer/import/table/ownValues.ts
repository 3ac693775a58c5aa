import { localDate, type Fields } from '@abt/core';
import type { MeasurementKind } from '../../../writes/ingest';
import { LIST_SEPARATOR, unguardText } from '../../export/csv';
import { MOMENT_HEADERS, type Header } from '../../export/headers';
import { placeInTime } from '../fileTime';
import type { Job } from '../job';
import { isBlank, parseAmount, parseSteps } from '../spelling/amounts';
import type { DateOrder } from '../spelling/dates';
import { parseOffset, parseTimeCell } from '../spelling/times';
import { isYes } from './measures';
import { cellAt, type Row } from './rows';

export function cellsOf(row: Row, headers: (Header | undefined)[], order: DateOrder, job: Job) {
  const cell = (header: Header) => cellAt(row, headers.indexOf(header));
  const number = (header: Header) =>
    isBlank(cell(header)) ? null : (parseAmount(cell(header))?.value ?? 0);

  function moment(name: keyof typeof MOMENT_HEADERS) {
    const { date, time, zone, ms } = MOMENT_HEADERS[name];
    const day = parseTimeCell(cell(date));
    const clock = cell(time) ? parseTimeCell(cell(time)) : day;
    const offsetMin = parseOffset(cell(zone));
    const placed = placeInTime(day && clock && { ...clock, date: day.date, offsetMin }, job, order);
    return (
      placed && { at: placed.at + (number(ms) || 0), offsetMin: offsetMin ?? placed.offsetMin }
    );
  }

  return {
    cell,
    number,
    moment,
    required: (header: Header) => number(header) ?? NaN,
    text: (header: Header) =>
      unguardText(row.cells[headers.indexOf(header)]?.trimStart() ?? '') || null,
  };
}

type Cells = ReturnType<typeof cellsOf>;

function readingOf({ moment, cell, text }: Cells) {
  const taken = moment('taken');
  return (
    taken && {
      takenAt: taken.at,
      offsetMin: taken.offsetMin,
      note: text('note'),
      edited: isYes(cell('edited')),
    }
  );
}

type Values<Kind extends MeasurementKind> = Omit<Fields<Kind>, 'id' | 'source' | 'deviceId'>;

/** Null where the time cannot be read. */
export const VALUE_READERS: {
  [Kind in MeasurementKind]: (cells: Cells, job: Job) => Values<Kind> | null;
} = {
  activityDay({ moment, cell }, { now }) {
    const day = moment('taken');
    const hourlySteps = cell('hourlySteps')
      ? cell('hourlySteps').split(LIST_SEPARATOR).map(Number)
      : null;
    return (
      day && {
        date: localDate(day),
        steps: isBlank(cell('steps')) ? NaN : (parseSteps(cell('steps')) ?? 0),
        hourlySteps,
        countedAt: now,
      }
    );
  },
  sleepSession({ moment, number, cell }) {
    const [bed, wake] = [moment('bed'), moment('wake')];
    if (!bed || !wake) return null;
    return {
      start: bed.at,
      startOffsetMin: bed.offsetMin,
      end: wake.at,
      endOffsetMin: wake.offsetMin,
      deepMin: number('deepMin'),
      lightMin: number('lightMin'),
      awakeMin: number('awakeMin'),
      remMin: number('remMin'),
      edited: isYes(cell('edited')),
    };
  },
  bodyMeasurement(cells) {
    const reading = readingOf(cells);
    if (!reading) return null;
    return {
      ...reading,
      weightKg: cells.required('weightKg'),
      fatPct: cells.number('fatPct'),
      musclePct: cells.number('musclePct'),
      boneKg: cells.number('boneKg'),
      waterPct: cells.number('waterPct'),
    };
  },
  pressureReading(cells) {
    const reading = readingOf(cells);
    if (!reading) return null;
    return {
      ...reading,
      systolic: cells.required('systolic'),
      diastolic: cells.required('diastolic'),
      pulse: cells.number('pulse'),
      irregularPulse: isYes(cells.cell('irregularPulse')),
    };
  },
  heartRateDay({ moment, required }) {
    const day = moment('taken');
    const rates = {
      minBpm: required('minBpm'),
      meanBpm: required('meanBpm'),
      maxBpm: required('maxBpm'),
    };
    return day && { date: localDate(day), ...rates };
  },
};
