import { FileRefusal } from '../../files/limits';
import { columnOf, readTogether } from './columns';
import type { TableFormat } from './formats';
import { hasDigit, isDate, isMeasurementRow, startsWithDigit } from './rowKinds';
import { cellAt, getCells, type Row, type Table } from './rows';
import { byPosition, SAMPLE_ROW_COUNT, type Section } from './sections';

/** Text in the first cell alone is a title or a month's name. */
function isHeaderRow(row: Row): boolean {
  const cells = getCells(row);
  return cells.slice(1).some(Boolean) && !cells.some(startsWithDigit) && !cells.some(isDate);
}

/** Treats all of `table` as one section. `firstDateIndex` is the column of the first valid date. */
export function createUntitledSection({ rows, delimiter }: Table, format: TableFormat) {
  const firstValidRow = rows.slice(0, SAMPLE_ROW_COUNT).find(isMeasurementRow);
  if (!firstValidRow) throw new FileRefusal('fileUnknown');

  const headerIndex = rows.slice(0, rows.indexOf(firstValidRow)).findLastIndex(isHeaderRow);
  const header = rows[headerIndex];
  const isTitled = header !== undefined && header.cells.length >= firstValidRow.cells.length;
  // Invalid rows before `firstValidRow` belong to the body, so that they are reported as skipped.
  const body = rows.slice(headerIndex + 1).filter(hasDigit);

  // Between commas, an extra cell may be the decimals of an unquoted `81,4`.
  const sampleRows = delimiter === ',' ? [firstValidRow] : body.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(
    isTitled ? header.cells.length : 0,
    ...sampleRows.map(({ cells }) => cells.length),
  );
  const columns = Array.from({ length: columnCount }, (_, index) =>
    columnOf(isTitled ? cellAt(header, index) : '', index),
  );

  const section: Section = {
    line: firstValidRow.line,
    columns: byPosition(readTogether(columns), format.positions),
    rows: body,
  };
  return { section, firstDateIndex: getCells(firstValidRow).findIndex(isDate) };
}
