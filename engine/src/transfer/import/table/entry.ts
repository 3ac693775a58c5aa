import { momentAt } from '@abt/core';
import { placeInTime, type FileTime } from '../fileTime';
import type { Job } from '../job';
import { isBlank } from '../spelling/amounts';
import type { DateOrder, WrittenDate } from '../spelling/dates';
import {
  parseMillisecondOffset,
  parseOffset,
  parseTimeCell,
  type WrittenTime,
} from '../spelling/times';
import type { Layout } from './layouts';
import { cellAt, type Row } from './rows';
import type { Field } from './vocabulary';

/** A row, seen through a layout. */
export interface TableEntry {
  line: number;
  layout: Layout;
  /** Empty where the value or its column is missing. */
  text: (field: Field) => string;
  note: string | null;
  date: WrittenDate | null;
  time: FileTime | null;
  /** Puts another time of this row into the row's zone. */
  place: (time: WrittenTime | null) => FileTime | null;
}

function isZoneName(name: string): boolean {
  try {
    return name.includes('/') && Boolean(momentAt(0, name));
  } catch {
    return false;
  }
}

/** Call the result with the rows in order: one that has only a time of day takes the date above. */
export function createEntryReader(layout: Layout, order: DateOrder, job: Job) {
  const usualClockMs = (layout.systolic ?? layout.pressure ?? layout.weight)?.clockMs ?? null;
  let dateAbove: WrittenDate | null = null;

  function writtenTime(texts: string[]): WrittenTime | null {
    const parts = texts.filter(Boolean).map(parseTimeCell);
    const date = parts.find((part) => part?.date)?.date;
    if (date || parts.includes(null)) dateAbove = date ?? null;
    if (parts.length === 0 || parts.includes(null)) return null;
    const timed = parts.findLast((part) => part?.clockMs !== null);
    return {
      date: dateAbove,
      clockMs: timed?.clockMs ?? usualClockMs,
      offsetMin: timed?.offsetMin ?? null,
    };
  }

  /** Beside `UTC-0300`, `time` is in UTC. Beside milliseconds, as in older files, it is local. */
  function resolveSamsungTime(time: WrittenTime, offsetText: string): FileTime | null {
    const namedOffsetMin = parseOffset(offsetText);
    const offsetMin = namedOffsetMin ?? parseMillisecondOffset(offsetText);
    if (offsetMin === null) return null;
    const writtenOffsetMin = time.offsetMin ?? (namedOffsetMin === null ? offsetMin : 0);
    const fileTime = placeInTime({ ...time, offsetMin: writtenOffsetMin }, job, order);
    return fileTime && { ...fileTime, offsetMin };
  }

  return (row: Row): TableEntry => {
    function text(field: Field) {
      const cell = layout[field] ? cellAt(row, layout[field].index) : '';
      return isBlank(cell) ? '' : cell;
    }

    function place(time: WrittenTime | null): FileTime | null {
      if (!time) return null;
      if (text('zoneFromUtc')) return resolveSamsungTime(time, text('zoneFromUtc'));
      const zone = text('zone');
      const offsetMin = parseOffset(zone) ?? (parseMillisecondOffset(zone) || null);
      const where = isZoneName(zone) ? { now: job.now, timeZone: zone } : job;
      return placeInTime({ ...time, offsetMin: time.offsetMin ?? offsetMin }, where, order);
    }

    const clock = /\d$/.test(text('time'))
      ? text('time') + text('halfOfDay')
      : text('time') || text('halfOfDay');
    const written = writtenTime(
      layout.date || layout.time ? [text('date'), clock] : [text('day') || text('start')],
    );
    const date = written?.date ?? null;
    return {
      line: row.line,
      layout,
      text,
      note: (layout.note && text('note') && row.cells[layout.note.index]) || null,
      date,
      time: place(layout.day ? { date, clockMs: null, offsetMin: null } : written),
      place,
    };
  };
}
