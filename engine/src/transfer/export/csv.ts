import { chunked } from '@abt/core';
import Papa from 'papaparse';
import type { Task } from '../task';
import { HEADERS, type CsvLanguage, type Header } from './headers';

type Value = string | number | boolean | readonly number[] | null | undefined;
export type CsvRow = Partial<Record<Header, Value>>;

const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.', yes: 'yes', no: 'no' },
  de: { delimiter: ';', decimalMark: ',', yes: 'ja', no: 'nein' },
};

/** Without it, Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_PIECE = 500;
export const LIST_SEPARATOR = '|';

const FREE_TEXT: readonly Header[] = ['note', 'habit', 'name', 'companionName', 'id', 'deviceId'];
const LOOKS_LIKE_NO_TEXT = /^[=+\-@'\s]|^[\d\s.,:/%e$€()+-]+([ap]m)?$|^(true|false|wahr|falsch)$/i;
/** A month name and digits, such as "Jan 5" or "3. März 2027". */
const MONTH_NAME_DATE =
  /^(?=.*\d)[\d\s./-]*(jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[ln]|aug|sep|o[ck]t|nov|de[cz])[a-z]*[\d\s.,:/-]*$/i;

/** An apostrophe keeps a spreadsheet from running text as a formula or turning it into a date. */
const guardText = (text: string) =>
  LOOKS_LIKE_NO_TEXT.test(text) || MONTH_NAME_DATE.test(text) ? `'${text}` : text;
export const unguardText = (cell: string) => cell.replace(/^'/, '');

export async function* csvPieces(
  headers: readonly Header[],
  rows: readonly CsvRow[],
  language: CsvLanguage,
  task: Task,
) {
  const { delimiter, decimalMark, yes, no } = DIALECTS[language];
  // The other dialect's delimiter is quoted too, for a spreadsheet that splits at both.
  const quotes = (cell: string, index: number) =>
    /[,;\t]/.test(cell) && FREE_TEXT.some((header) => header === headers[index]);
  const lines = (cells: string[][]) => `${Papa.unparse(cells, { delimiter, quotes })}\r\n`;

  function cellOf(header: Header, value: Value): string {
    if (typeof value === 'string') return FREE_TEXT.includes(header) ? guardText(value) : value;
    if (typeof value === 'number') return String(value).replace('.', decimalMark);
    if (typeof value === 'boolean') return value ? yes : no;
    return value?.join(LIST_SEPARATOR) ?? '';
  }

  yield BYTE_ORDER_MARK + lines([headers.map((header) => HEADERS[header][language])]);
  const pieces = chunked(rows, ROWS_PER_PIECE);
  for (const [index, piece] of pieces.entries()) {
    yield lines(piece.map((row) => headers.map((header) => cellOf(header, row[header]))));
    await task.pace((index + 1) / pieces.length);
  }
}
