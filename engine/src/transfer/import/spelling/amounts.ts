import { KG_PER_LB, parseWholeNumber } from '@abt/core';
import { dictionary, keyOf } from './words';

// Every parser gives null for a missing value and NaN for one that cannot be read.

export const LB_PER_STONE = 14;
const KG_PER = { kg: 1, lb: KG_PER_LB, st: LB_PER_STONE * KG_PER_LB, g: 0.001 };
const MINUTES_PER = { h: 60, min: 1, s: 1 / 60, ms: 1 / 60_000 };

export type MassUnit = keyof typeof KG_PER;
type TimeUnit = keyof typeof MINUTES_PER;
export type Unit = MassUnit | TimeUnit | '%' | 'plain';

export const UNIT_WORDS = dictionary<Unit>({
  kg: 'kg, kgs, kilo, kilograms, kilogramm',
  lb: 'lb, lbs, pounds',
  st: 'st, stone, stones',
  g: 'g, grams, gramm',
  '%': '%, percent, percentage, pct, prozent',
  h: 'h, hr, hrs, hours, std, stunden',
  min: 'min, mins, minutes, minuten',
  s: 's, sec, seconds, sekunden',
  ms: 'ms',
  plain: 'mmHg, bpm, ppm',
});

export const isMassUnit = (unit?: Unit): unit is MassUnit => unit !== undefined && unit in KG_PER;
const isTimeUnit = (unit?: Unit): unit is TimeUnit => unit !== undefined && unit in MINUTES_PER;

export const isBlank = (text: string): boolean => /^([-–—]*|null|n\/?a)$/i.test(text);

export interface Amount {
  value: number;
  unit?: Unit;
}

const decimal = (digits: string) => Number(digits.replace(',', '.'));

/** A unit beside the number beats `unit`. Apps write 0 for what they did not measure. */
export function parseAmount(text: string, unit?: Unit): Amount | null {
  const isCountedInThousands = unit === 'g' || unit === 's' || unit === 'ms';
  const whole = isCountedInThousands ? parseWholeNumber(text) : null;
  if (whole) return { value: whole, unit };
  const [, digits, suffix] = /^(\d+(?:[.,]\d*)?(?:e[+-]?\d+)?)\s*(\D*)$/i.exec(text) ?? [];
  if (digits !== undefined) {
    const value = decimal(digits);
    if (value === 0) return null;
    if (!suffix) return { value, unit };
    const written = UNIT_WORDS.get(keyOf(suffix));
    return { value: written ? value : NaN, unit: written };
  }
  const [, stones, pounds] = /^(\d+) ?st ?(\d+(?:[.,]\d+)?)(?: ?lbs?)?$/i.exec(text) ?? [];
  if (stones && pounds)
    return { value: LB_PER_STONE * Number(stones) + decimal(pounds), unit: 'lb' };
  return isBlank(text) ? null : { value: NaN };
}

export const inKg = ({ value, unit }: Amount): number =>
  isMassUnit(unit) ? value * KG_PER[unit] : NaN;

/** `11.745` and `11,745` are thousands. `11.74` is what a spreadsheet leaves of `11.740`. */
export function parseCount(text: string): number | null {
  const digits = text.replace(/[.,]00?$/, '');
  const isFraction = /^(\d{4,}[.,]\d+|\d+[.,]\d{4,}|[\d.,]+e\+?\d+)$/i.test(digits);
  return isFraction ? Math.round(decimal(digits)) : parseWholeNumber(digits);
}

export function parseSteps(text: string): number | null {
  if (isBlank(text)) return null;
  const steps = parseCount(text.replace(/ ?(steps|schritte)$/i, ''));
  return steps === 0 ? null : steps;
}

/** Takes `90`, `1:30` and `1 h 30 min`. */
export function parseMinutes(text: string, unit: Unit): number | null {
  const [, hours, minutes] =
    /^(\d+) ?(?::|h|std\.?) ?(\d\d?)(?::\d\d| ?[a-z]+\.?)?$/i.exec(text) ?? [];
  if (hours) return 60 * Number(hours) + Number(minutes);
  const amount = parseAmount(text, unit);
  return amount && amount.value * (isTimeUnit(amount.unit) ? MINUTES_PER[amount.unit] : NaN);
}
