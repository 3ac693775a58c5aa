import { keyOf, wordsOf } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date's midnight in UTC under each order, or NaN where that order makes no date of it. */
export type WrittenDate = Record<DateOrder, number> & { mayVary: boolean };

// English, German, Spanish, French, Italian, Dutch and Portuguese.
const MONTHS = [
  'january januar jänner enero janvier gennaio januari janeiro',
  'february februar febrero février febbraio februari fevereiro',
  'march märz mrz marzo mars maart mrt março',
  'april abril avril aprile',
  'may mai mayo maggio mei maio',
  'june juni junio juin giugno junho',
  'july juli julio juillet luglio julho',
  'august agosto août augustus',
  'september septiembre septembre settembre setembro',
  'october oktober octubre octobre ottobre outubro',
  'november noviembre novembre novembro',
  'december dezember diciembre décembre dicembre dezembro',
];

const MONTH_BY_ABBREVIATION = new Map(
  MONTHS.flatMap((names, index) =>
    names
      .split(' ')
      .map(keyOf)
      .flatMap((name) => Array.from({ length: name.length - 2 }, (_, n) => name.slice(0, n + 3)))
      .map((abbreviation) => [abbreviation, index + 1] as const),
  ),
);

export function midnightOf(year: number, month: number, day: number): number {
  const fullYear = year < 100 ? year + (year < 70 ? 2000 : 1900) : year;
  const midnight = Date.UTC(fullYear, month - 1, day);
  const exists = month >= 1 && month <= 12 && day >= 1 && midnight < Date.UTC(fullYear, month);
  return exists && fullYear >= 1970 && fullYear < 3000 ? midnight : NaN;
}

export const certainDate = (midnight: number): WrittenDate | null =>
  Number.isNaN(midnight)
    ? null
    : { dayFirst: midnight, monthFirst: midnight, yearFirst: midnight, mayVary: false };

/** Weekdays and other words around the date are passed over. */
export function parseDate(text: string): WrittenDate | null {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = NaN, second = NaN, third = NaN] = numbers;
  if (numbers.length === 2) {
    const months = wordsOf(text).flatMap((word) => MONTH_BY_ABBREVIATION.get(word) ?? []);
    const [year, day] = first > 31 ? [first, second] : [second, first];
    return certainDate(midnightOf(year, months.at(-1) ?? NaN, day));
  }

  const separator = /\d([-./ ]) ?\d+\1 ?\d/.exec(text)?.[1];
  if (numbers.length !== 3 || !separator) return null;
  if (first > 31) return certainDate(midnightOf(first, second, third));
  const date = {
    mayVary: true,
    dayFirst: midnightOf(third, second, first),
    monthFirst: midnightOf(third, first, second),
    yearFirst: separator === '-' ? midnightOf(first, second, third) : NaN,
  };
  return DATE_ORDERS.some((order) => date[order] >= 0) ? date : null;
}
