import { forEachPaced, type Task } from '../../task';
import { midnightOf } from '../spelling/dates';
import { parseTime } from '../spelling/times';
import { cellAt } from './rows';
import type { Section } from './sections';

const PART_TITLES = [/^(year|jahr)$/i, /^(month|monat)$/i, /^(day|tag)$/i];

/** In a spelling whose order is beyond doubt, or else in one that is no date. */
function dateText([year = '', month = '', day = '']: string[]): string {
  if (!/\d/.test(month)) return year + month + day && `${day} ${month}, ${year}.`;
  const midnight = midnightOf(parseInt(year), Number(month), Number(day));
  return Number.isNaN(midnight) ? '?' : new Date(midnight).toISOString().slice(0, 10);
}

/** Where year, month and day have a column each, writes the whole date into the day's. */
export async function joinDateParts({ columns, rows }: Section, task: Task) {
  const parts = PART_TITLES.flatMap((part) => columns.filter(({ title }) => part.test(title)));
  const [date, rival] = columns.filter(({ field }) => field === 'date');
  if (!date || rival || parts[2] !== date) return;
  await forEachPaced(task, rows, (row) => {
    if (parseTime(cellAt(row, date.index))) return;
    row.cells[date.index] = dateText(parts.map(({ index }) => cellAt(row, index)));
  });
  // Without a title, they are not listed as unread.
  for (const part of parts) part.title = '';
}
