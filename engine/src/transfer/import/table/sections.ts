import { forEachPaced, type Task } from '../../task';
import { isBlank, parseAmount, UNIT_WORDS } from '../spelling/amounts';
import { parseDate } from '../spelling/dates';
import { dayPartMs, parseTime } from '../spelling/times';
import { keyOf, wordsOf } from '../spelling/words';
import {
  columnOf,
  COMMON_LEXICON,
  createLexicon,
  hasAny,
  readTogether,
  type Column,
} from './columns';
import type { TableFormat } from './formats';
import { startsWithDigit } from './rowKinds';
import { cellAt, type Row } from './rows';
import { MEASURE_FIELDS, TIME_FIELDS } from './vocabulary';

/** A header and the rows below it. A file can hold several. */
export interface Section {
  line: number;
  columns: Column[];
  rows: Row[];
}

export const SAMPLE_ROW_COUNT = 100;

/** Returns the non-blank cells of `column` in the first `SAMPLE_ROW_COUNT` rows. */
export const getSampleValues = ({ rows }: Section, { index }: Column) =>
  rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => cellAt(row, index))
    .filter((text) => !isBlank(text));

export const formatExamples = (section: Section, column: Column) =>
  getSampleValues(section, column).slice(0, 3).join(' · ');

const isBareNumber = (cell: string) => /^\s*\d[^a-z]*$/i.test(cell);

const isValue = (cell: string) =>
  parseTime(cell) !== null || Boolean(parseAmount(cell.trim())?.value);

/** A title can start with a digit too, as "7-day average" does. Bare numbers are the cheap test. */
const isDataRow = ({ cells }: Row) =>
  cells.some(isBareNumber) || (cells.some(startsWithDigit) && cells.some(isValue));

/** Names the columns by their places, unless a title that is understood speaks against it. */
export function byPosition(columns: Column[], positions: TableFormat['positions'] = []): Column[] {
  const fits = positions.every((field, index) => {
    const column = columns[index];
    return column && (column.field ?? field) === field;
  });
  if (!fits) return columns;
  return columns.map((column) => ({ ...column, field: positions[column.index] ?? column.field }));
}

/** "Morning" or "Evening" above the titles holds for the columns from there on. */
function withDayParts(columns: Column[], above: Row | undefined): Column[] {
  let clockMs: number | undefined;
  return columns.map((column) => {
    clockMs = (above && dayPartMs(keyOf(cellAt(above, column.index)))) ?? clockMs;
    return { ...column, clockMs: column.clockMs ?? clockMs };
  });
}

const mayBeName = (label: string) =>
  /^\D+$/.test(label) && !wordsOf(label).some(dayPartMs) && !parseDate(`1 ${label} 2000`);

/** The same title below "Ana" and below "Ben" names neither column. */
function withOwners(columns: Column[], above: Row | undefined): Column[] {
  let label = '';
  const labelled = columns.map((column) => {
    label = (above && cellAt(above, column.index)) || label;
    return { column, owner: mayBeName(label) ? label : '' };
  });
  return labelled.map(({ column, owner }) => {
    const isDisputed =
      owner &&
      hasAny([column], [...MEASURE_FIELDS, 'pulse', 'fat', 'muscle', 'water', 'bone']) &&
      labelled.some(
        (other) => other.owner && other.owner !== owner && other.column.title === column.title,
      );
    return isDisputed
      ? { ...column, title: `${column.title} (${owner})`, field: undefined }
      : column;
  });
}

export async function findSections(rows: readonly Row[], format: TableFormat, task: Task) {
  const ownNames = createLexicon(format.columns ?? {});
  const lexicon = format.onlyOwnColumns ? ownNames : new Map([...COMMON_LEXICON, ...ownNames]);
  const sections: Section[] = [];
  let lastHeading: Row | undefined;

  await forEachPaced(task, rows, (row) => {
    const open = sections.at(-1);
    if (open && isDataRow(row)) {
      open.rows.push(row);
      return;
    }
    const titled = row.cells.map((_, index) => columnOf(cellAt(row, index), index, lexicon));
    const filled = titled.filter(({ title }) => title !== '');
    const hasValues = filled.some(({ title }) => isBareNumber(title));
    const columns = open || hasValues ? titled : byPosition(titled, format.positions);
    const isSubtitle = ({ title, field }: Column) => field ?? UNIT_WORDS.has(keyOf(title));

    if (filled.length > 1 && !hasValues && hasAny(columns, TIME_FIELDS)) {
      sections.push({
        line: row.line,
        columns: readTogether(withOwners(withDayParts(columns, lastHeading), lastHeading)),
        rows: [],
      });
    } else if (open?.rows.length === 0 && filled.some(isSubtitle)) {
      open.columns = open.columns.map((above) => {
        const joined = columnOf(
          `${above.title} (${cellAt(row, above.index)})`,
          above.index,
          lexicon,
        );
        return joined.field ? joined : above;
      });
    } else open?.rows.push(row);
    lastHeading = row;
  });
  return sections;
}
