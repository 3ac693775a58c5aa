import { DAY_MS, HOUR_MS, MINUTE_MS } from '@abt/core';
import { parseCount } from './amounts';
import { certainDate, midnightOf, parseDate, type WrittenDate } from './dates';
import { dictionary, keyOf } from './words';

/** A date, a time of day or both, as far as a cell gives them. */
export interface WrittenTime {
  date: WrittenDate | null;
  /** Since midnight. */
  clockMs: number | null;
  offsetMin: number | null;
}

const MAX_LENGTH = 80;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** With or without its separators. */
const ISO =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d):?(\d\d)(?::?(\d\d(?:\.\d+)?))? ?(Z|[+-]\d\d:?\d\d)?)?$/;
/** Such as `0001-01-01`, which would otherwise be read as a two-digit year. */
const ZERO_PADDED_YEAR = /^00\d\d[-./]\d\d?[-./]/;
const CLOCK =
  /(?:^|[\sT,])(\d\d?):(\d\d?)(?::(\d\d?(?:\.\d+)?))?(?![\d.:])\s*(?:([ap])\.?\s?m\b\.?|uhr|h\b)?\s*(Z|(?:UTC|GMT)?[+-]\d\d?(?::?\d\d)?|UTC|GMT)?/i;
const TYPED_CLOCK = /^(\d\d?)(?:[.,h]?(\d\d))?\s*(?:([ap])\.?m\.?|uhr|h)?$/i;

const DAY_PART_HOURS = { morning: 8, noon: 12, afternoon: 16, evening: 20 };
const DAY_PARTS = dictionary<keyof typeof DAY_PART_HOURS>({
  morning: 'morning, am, morgens, morgen, früh, vormittags',
  noon: 'noon, midday, mittags, mittag',
  afternoon: 'afternoon, nachmittags',
  evening: 'evening, pm, abends, abend',
});

/** The hour that stands for a word such as "morning". */
export function dayPartMs(word: string): number | undefined {
  const part = DAY_PARTS.get(word);
  return part && DAY_PART_HOURS[part] * HOUR_MS;
}

/** Takes `Z`, `+0100` and `UTC-03:00`. */
export function parseOffset(text = ''): number | null {
  const [, sign, hours, minutes = 0] = /^(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?$/i.exec(text) ?? [];
  if (!sign) return /^(Z|UTC|GMT)$/i.test(text) ? 0 : null;
  const offsetMin = 60 * Number(hours) + Number(minutes);
  return sign === '-' ? 0 - offsetMin : offsetMin;
}

/** Takes an offset in milliseconds, such as `-14400000` or `3,600,000`, and returns minutes. */
export function parseMillisecondOffset(text: string): number | null {
  const unsignedText = text.replace(/^[-−]/, '');
  const minutes = (parseCount(unsignedText) ?? NaN) / MINUTE_MS;
  if (!Number.isInteger(minutes)) return null;
  return unsignedText === text ? minutes : 0 - minutes;
}

function clockMsOf(hours = '', minutes = '0', seconds = '0', half?: string): number | null {
  const [hour, minute, second] = [Number(hours), Number(minutes), Number(seconds)];
  if (hour > 24 || minute > 59 || second >= 60 || (hour === 24 && minute > 0)) return null;
  const hour24 = half && hour <= 12 ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return hour24 * HOUR_MS + minute * MINUTE_MS + Math.round(second * 1000);
}

const fromMs = (ms: number, offsetMin: number | null): WrittenTime => ({
  date: certainDate(ms - (ms % DAY_MS)),
  clockMs: ms % DAY_MS,
  offsetMin,
});

export function parseTime(text: string): WrittenTime | null {
  if (ZERO_PADDED_YEAR.test(text)) return null;
  const iso = ISO.exec(text);
  if (iso) {
    const date = certainDate(midnightOf(Number(iso[1]), Number(iso[2]), Number(iso[3])));
    const clockMs = iso[4] ? clockMsOf(iso[4], iso[5], iso[6]) : null;
    if (!date || (iso[4] && clockMs === null)) return null;
    return { date, clockMs, offsetMin: parseOffset(iso[7]) };
  }
  if (text.length > MAX_LENGTH) return null;
  if (/^\d{10}(\d{3})?(\.\d+)?$/.test(text)) {
    const sinceEpoch = Number(text);
    return fromMs(Math.round(sinceEpoch < 1e10 ? sinceEpoch * 1000 : sinceEpoch), 0);
  }

  const clock = CLOCK.exec(text);
  const rest = clock ? text.replace(CLOCK, ' ').trim() : text;
  const date = parseDate(rest);
  if (!clock) return date && { date, clockMs: null, offsetMin: null };
  const clockMs = clockMsOf(clock[1], clock[2], clock[3], clock[4]);
  if (clockMs === null || (rest !== '' && !date)) return null;
  return { date, clockMs, offsetMin: parseOffset(clock[5]) };
}

/** Also takes what only a column's title makes a time: `45364`, `7.30`, `7 pm`, `morning`. */
export function parseTimeCell(text: string): WrittenTime | null {
  const time = parseTime(text);
  if (time) return time;
  if (/^[345]\d{4}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    const serialTime = fromMs(SPREADSHEET_EPOCH + seconds * 1000, null);
    return /[.,]/.test(text) ? serialTime : { ...serialTime, clockMs: null };
  }
  const typed = TYPED_CLOCK.exec(text);
  const clockMs = typed ? clockMsOf(typed[1], typed[2], '0', typed[3]) : dayPartMs(keyOf(text));
  return typeof clockMs === 'number' ? { date: null, clockMs, offsetMin: null } : null;
}
