import { MINUTE_MS, momentAt } from '@abt/core';
import { placeInTime, type FileTime } from '../fileTime';
import type { Job } from '../job';
import { parseTime } from '../spelling/times';

const USUAL_SPELLING = /^\d{4}-\d\d-\d\d [0-2]\d:[0-5]\d:[0-5]\d [+-]\d{4}$/;
const ZERO = '0'.charCodeAt(0);

const twoDigits = (text: string, at: number) =>
  10 * (text.charCodeAt(at) - ZERO) + text.charCodeAt(at + 1) - ZERO;

const clockMsOf = (text: string) =>
  (60 * twoDigits(text, 11) + twoDigits(text, 14)) * MINUTE_MS + 1000 * twoDigits(text, 17);

/**
 * Apple writes every time with the offset of the day of the export. If that is one of this zone's,
 * the zone gives each time the offset of its own season.
 */
export function createTimeReader(job: Job) {
  const year = new Date(job.now).getUTCFullYear();
  const ownOffsets = [0, 6].map((month) => momentAt(Date.UTC(year, month), job.timeZone).offsetMin);

  // Millions of records come in the order of time, so each day is parsed once.
  let day: { date: string; offset: string; start: FileTime | null } | undefined;
  function startOfDay(text: string) {
    if (!day || !text.startsWith(day.date) || !text.endsWith(day.offset)) {
      const [date, offset] = [text.slice(0, 10), text.slice(-5)];
      day = { date, offset, start: placeInTime(parseTime(`${date} 00:00 ${offset}`), job) };
    }
    return day.start;
  }

  return (text: string): FileTime | null => {
    const isUsual = USUAL_SPELLING.test(text);
    const base = isUsual ? startOfDay(text) : placeInTime(parseTime(text), job);
    if (!base) return null;
    const at = base.at + (isUsual ? clockMsOf(text) : 0);
    const { offsetMin } = ownOffsets.includes(base.offsetMin) ? momentAt(at, job.timeZone) : base;
    return { at, offsetMin, written: at };
  };
}
