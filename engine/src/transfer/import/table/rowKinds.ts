import { parseTime } from '../spelling/times';
import { cellAt, getCells, type Row } from './rows';

export const startsWithDigit = (cell: string) => /^\s*\d/.test(cell);
export const isDate = (cell: string) => Boolean(parseTime(cell)?.date);
export const isNumber = (cell: string) => startsWithDigit(cell) && !parseTime(cell);

export const hasDigit = (row: Row): boolean =>
  row.cells.some((_, index) => /\d/.test(cellAt(row, index)));

export function isMeasurementRow(row: Row): boolean {
  const cells = getCells(row);
  return cells.some(isDate) && cells.some(isNumber);
}

/** More numbers than a date has: `01.03.2027 80,5` is a measurement that lacks its delimiter. */
const hasMergedValues = (cell: string) =>
  (cell.match(/\d+/g) ?? []).length > 3 && parseTime(cell) === null;

/** Such as a month's name, or the date above a day's rows. */
export function isHeading(row: Row): boolean {
  const filledCells = row.cells.filter((cell) => cell.trim());
  return filledCells.length < 2 ? !getCells(row).some(hasMergedValues) : !hasDigit(row);
}
