import { FileRefusal } from '../../files/limits';
import type { Job } from '../job';
import { COLUMN_CHOICES } from '../questions';
import { isBlank } from '../spelling/amounts';
import { parseTime } from '../spelling/times';
import { columnOf, hasAny, withoutRivals, type Column } from './columns';
import type { TableFormat } from './formats';
import { cellAt, type Row } from './rows';
import { byPosition, startsWithDigit, type Section } from './sections';
import { MEASURE_FIELDS } from './vocabulary';

const ROWS_TO_JUDGE_BY = 100;
const MAX_QUESTIONS = 12;

const isDate = (text: string) => Boolean(parseTime(text.trim())?.date);
const isClock = (text: string) => parseTime(text)?.date === null;
const countsRows = (values: string[]) =>
  values.every((value, index) => Number(value) === index + 1);

/** For a table whose titles are missing or unknown: finds its dates, and asks about its numbers. */
export async function askForColumns(rows: Row[], format: TableFormat, job: Job): Promise<Section> {
  const firstIndex = rows
    .slice(0, ROWS_TO_JUDGE_BY)
    .findIndex(
      ({ cells }) =>
        cells.some(isDate) &&
        cells.some((cell) => startsWithDigit(cell) && !parseTime(cell.trim())),
    );
  const first = rows[firstIndex];
  if (!first) throw new FileRefusal('fileUnknown');

  const above = rows[firstIndex - 1];
  const isTitled = above?.cells.length === first.cells.length && !above.cells.some(startsWithDigit);
  const columns = byPosition(
    withoutRivals(
      first.cells.map((_, index) => columnOf(isTitled ? cellAt(above, index) : '', index)),
    ),
    format.positions,
  );
  const body = rows.slice(firstIndex);
  const section = { line: first.line, columns, rows: body };
  if (format.positions && hasAny(columns, MEASURE_FIELDS)) return section;

  const valuesOf = ({ index }: Column) =>
    body
      .slice(0, ROWS_TO_JUDGE_BY)
      .map((row) => cellAt(row, index))
      .filter((text) => !isBlank(text));
  const unnamedWith = (test: (text: string) => boolean) =>
    columns.filter(
      (column) =>
        !column.field && 2 * valuesOf(column).filter(test).length > valuesOf(column).length,
    );

  const [date] = unnamedWith(isDate);
  if (date && !hasAny(columns, ['date'])) date.field = 'date';
  const [time] = unnamedWith(isClock);
  if (time && !hasAny(columns, ['time'])) time.field = 'time';

  const numbers = unnamedWith((text) => startsWithDigit(text) && !parseTime(text)).filter(
    (column) => !countsRows(valuesOf(column)),
  );
  if (numbers.length > MAX_QUESTIONS) throw new FileRefusal('fileUnknown');
  for (const column of numbers) {
    const answer = await job.ask({
      topic: 'column',
      line: first.line,
      column: column.title || String(column.index + 1),
      example: valuesOf(column).slice(0, 3).join(' · '),
      options: COLUMN_CHOICES,
    });
    if (answer !== 'other') column.field = answer;
  }
  return section;
}
