import { momentAt } from '@abt/core';
import { placeInTime, type FileTime } from '../fileTime';
import type { Job } from '../job';
import { parseTime } from '../spelling/times';

const USUAL_SPELLING = /^\d{4}-\d\d-\d\d (?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d [+-]\d{4}$/;
/** U+202F or U+00A0, as before "PM". The stream has one character for each UTF-8 byte. */
const NO_BREAK_SPACE_BYTES = /\xE2\x80\xAF|\xC2\xA0/g;
const ZERO = '0'.charCodeAt(0);

const twoDigits = (text: string, at: number) =>
  10 * (text.charCodeAt(at) - ZERO) + text.charCodeAt(at + 1) - ZERO;

const clockMsOf = (text: string) =>
  1000 * (3600 * twoDigits(text, 11) + 60 * twoDigits(text, 14) + twoDigits(text, 17));

/**
 * Apple writes every time with the offset of the day of the export. If that is one of this zone's,
 * the zone gives each time the offset of its own season.
 */
export function createTimeReader(job: Job) {
  const year = new Date(job.now).getUTCFullYear();
  const ownOffsets = [0, 6].map((month) => momentAt(Date.UTC(year, month), job.timeZone).offsetMin);

  function parse(text: string): FileTime | null {
    const written = parseTime(text.replace(NO_BREAK_SPACE_BYTES, ' '));
    // Apple writes the year first. A stream is read once, so no other order can be resolved.
    if (written?.date?.mayVary) return null;
    const time = placeInTime(written, job, 'yearFirst');
    if (time && ownOffsets.includes(time.offsetMin)) {
      time.offsetMin = momentAt(time.at, job.timeZone).offsetMin;
    }
    return time;
  }

  // Millions of records come in the order of time, so a day is parsed once unless its clocks change.
  let day: { date: string; offset: string; start: FileTime | null } | undefined;
  function startOfPlainDay(text: string) {
    const date = text.slice(0, 10);
    if (day?.date !== date || !text.endsWith(day.offset)) {
      const offset = text.slice(-5);
      const [start, end] = [parse(`${date} 00:00 ${offset}`), parse(`${date} 24:00 ${offset}`)];
      day = { date, offset, start: start?.offsetMin === end?.offsetMin ? start : null };
    }
    return day.start;
  }

  return (text: string): FileTime | null => {
    const start = USUAL_SPELLING.test(text) && startOfPlainDay(text);
    if (!start) return parse(text);
    const at = start.at + clockMsOf(text);
    return { at, offsetMin: start.offsetMin, written: at };
  };
}
