import { hasAny, type Column } from './columns';
import { MEASURE_FIELDS, type Field } from './vocabulary';

/** The columns that make up one entry of a row. */
export type Layout = Partial<Record<Field, Column>>;

const SHARED_FIELDS: readonly Field[] = ['date', 'time', 'halfOfDay', 'zone', 'weightUnit', 'note'];

/** Cuts wherever `field` comes again after a measurement, as in `Date, Weight, Date, Steps`. */
function blocksOf(columns: readonly Column[], field: 'date' | 'time'): Column[][] {
  let open: Column[] = [];
  const blocks = [open];
  for (const [place, column] of columns.entries()) {
    const opener = open.findIndex((other) => other.field === field && other.rank === column.rank);
    const startsBlock =
      column.field === field &&
      opener >= 0 &&
      !hasAny(open.slice(0, opener), MEASURE_FIELDS) &&
      hasAny(open, MEASURE_FIELDS) &&
      hasAny(columns.slice(place), MEASURE_FIELDS);
    if (startsBlock) blocks.push((open = []));
    open.push(column);
  }
  return blocks;
}

/** A diary can have several readings side by side, such as the morning's and the evening's. */
function readingsOf(columns: readonly Column[]): Layout[] {
  const isReading = ({ field }: Column) => field === 'systolic' || field === 'pressure';
  const isTimedWeight = ({ field, clockMs }: Column) => field === 'weight' && clockMs;
  const count = Math.max(1, columns.filter(isReading).length, columns.filter(isTimedWeight).length);

  return Array.from({ length: count }, (_, nth) => {
    const layout: Layout = {};
    for (const field of new Set(columns.flatMap((column) => column.field ?? []))) {
      const all = columns.filter((column) => column.field === field);
      if (count > 1 && all.length > 1 && field !== 'date') layout[field] = all[nth];
      else if (nth === 0 || SHARED_FIELDS.includes(field)) {
        layout[field] = all.reduce((best, next) => (next.rank < best.rank ? next : best));
      }
    }
    return layout;
  });
}

export const layoutsOf = (columns: readonly Column[]): Layout[] =>
  blocksOf(
    columns.filter(({ field }) => field),
    'date',
  ).flatMap((ofDate) =>
    blocksOf(ofDate, 'time').flatMap((ofTime) => {
      const lacking = SHARED_FIELDS.filter((field) => !hasAny(ofTime, [field]));
      return readingsOf([...ofTime, ...ofDate.filter((column) => hasAny([column], lacking))]);
    }),
  );
