import { groupBy } from '@abt/core';
import { forEachPaced, type Task } from '../../task';
import type { Job } from '../job';
import { COLUMN_CHOICES } from '../questions';
import { UNIT_WORDS } from '../spelling/amounts';
import { keyOf } from '../spelling/words';
import { columnOf, type Column } from './columns';
import { isHeading } from './rowKinds';
import { cellAt, type Row } from './rows';
import type { Section } from './sections';
import { PRESSURE_FIELDS, type Field } from './vocabulary';

// A long table, such as `Date, Type, Value, Unit`, has one value a row and names its kind beside it.

export const MAX_QUESTIONS = 12;

interface LongColumns {
  type: Column;
  value: Column;
  unit?: Column;
}

export function namesMeasure(text: string): boolean {
  const { field, rank } = columnOf(text, 0);
  const isMeasure = COLUMN_CHOICES.some((choice) => choice === field);
  return isMeasure && rank < Infinity && !UNIT_WORDS.has(keyOf(text));
}

/** Each type as if it were a column's title. Too many unknown ones are left out, not asked for. */
async function settleTypes(rows: Row[], { type, value }: LongColumns, job: Job) {
  const byType = groupBy(
    rows.filter((row) => !isHeading(row) && cellAt(row, type.index)),
    (row) => cellAt(row, type.index),
  );
  const known = [...byType.keys()].filter(namesMeasure);
  const types = new Map(known.map((title) => [title, columnOf(title, 0)]));
  if (byType.size - types.size > MAX_QUESTIONS) return types;
  for (const [title, [first]] of byType) {
    if (types.has(title)) continue;
    const field = await job.ask({
      topic: 'column',
      line: first.line,
      column: title,
      example: cellAt(first, value.index),
      options: COLUMN_CHOICES,
    });
    if (field !== 'other') types.set(title, { ...columnOf(title, 0), field });
  }
  return types;
}

const recordOf = (field: Field) =>
  PRESSURE_FIELDS.includes(field) ? 'pressure' : field === 'steps' ? field : 'weight';

/** Gives each measure a column in front, and joins the rows that make up one measurement. */
export async function widen(section: Section, long: LongColumns, job: Job, task: Task) {
  const types = await settleTypes(section.rows, long, job);
  const added = [...groupBy([...types.values()], ({ field }) => field).values()].map(
    ([{ title, field }], index): Column => ({ index, title, field, rank: 0 }),
  );
  const kept = section.columns.map((column) =>
    Object.values(long).includes(column) ? { ...column, title: '', field: undefined } : column,
  );
  const shared = kept.filter(({ field }) => field && field !== 'note');
  const note = kept.find(({ field }) => field === 'note');
  const joined = new Map<string, Row>();
  const counts = new Map<string, number>();

  await forEachPaced(task, section.rows, (row) => {
    const wide = { line: row.line, cells: [...added.map(() => ''), ...row.cells] };
    const { field, unit = long.value.unit ?? '' } = types.get(cellAt(row, long.type.index)) ?? {};
    if (!field) {
      joined.set(String(row.line), wide);
      return;
    }
    const when = shared.map(({ index }) => cellAt(row, index));
    const record = [recordOf(field), ...when, ...row.cells.slice(kept.length)].join();
    const nth = counts.get(field + record) ?? 0;
    counts.set(field + record, nth + 1);
    const target = joined.get(`${nth} ${record}`) ?? wide;
    joined.set(`${nth} ${record}`, target);

    if (note) target.cells[added.length + note.index] ||= cellAt(row, note.index);
    const value = cellAt(row, long.value.index);
    const needsUnit = recordOf(field) === 'weight' && /^[\d.,]+$/.test(value);
    const suffix = needsUnit ? cellAt(row, long.unit?.index ?? -1) || unit : '';
    target.cells[added.findIndex((column) => column.field === field)] = `${value} ${suffix}`;
  });

  const moved = kept.map((column) => ({ ...column, index: column.index + added.length }));
  return { line: section.line, columns: [...moved, ...added], rows: [...joined.values()] };
}
