import type { Job } from '../job';
import type { SkipReason } from '../skipped';
import { cellAt, type Row } from './rows';
import { getSampleValues, type Section } from './sections';

/** `135` is a systolic pressure, unless the table writes its times without a separator. */
const AMBIGUOUS_TIME = /^[12]\d\d$/;

function findSeparatedTimeColumns(section: Section) {
  return section.columns.filter((column) => {
    const times = column.field === 'time' ? getSampleValues(section, column) : [];
    return times.some((time) => /\d[:.]\d/.test(time));
  });
}

/** Reports and removes the rows in which a cell too many or too few has shifted the later ones. */
export function removeShiftedRows(section: Section, delimiter: string, { findings }: Job): Section {
  const timeColumns = findSeparatedTimeColumns(section);

  function findSkipReason(row: Row): SkipReason | undefined {
    // Between commas, an unquoted `81,4` is two cells.
    const hasExtraCells = row.cells.slice(section.columns.length).some((cell) => cell.trim());
    if (delimiter === ',' && hasExtraCells) return 'extraCells';
    const lacksTime = timeColumns.some(({ index }) => AMBIGUOUS_TIME.test(cellAt(row, index)));
    return lacksTime ? 'unreadableTime' : undefined;
  }

  const rows = section.rows.filter((row) => {
    const skipReason = findSkipReason(row);
    if (skipReason) findings.skip(row.line, skipReason);
    return !skipReason;
  });
  return { ...section, rows };
}
